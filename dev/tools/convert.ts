import { runConvertCommand } from './convertCommand';

process.exitCode = runConvertCommand(process.argv.slice(2), console.error);
