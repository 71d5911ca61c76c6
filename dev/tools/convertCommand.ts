import { mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parseArgs } from 'node:util';

import {
  isWritableFormatId,
  listExportFormats,
  listExportWarnings,
  readDesign,
  parseFileName,
  verifyExport,
  writeDesign,
  type ExportWarning,
  type FormatId,
} from '@tambour/formats';

const USAGE = 'Usage: npm run -s convert -- --format ID --output-directory DIR FILE...';

interface ConvertArguments {
  formatId: FormatId;
  outputDirectory: string;
  inputPaths: string[];
}

/** Returns the exit code: 0, 1 when a file was not converted, or 2 for invalid arguments. */
export function runConvertCommand(args: string[], printMessage: (line: string) => void): number {
  let parsedArguments: ConvertArguments;
  try {
    parsedArguments = parseArguments(args);
  } catch (error) {
    printMessage(`${(error as Error).message}\n${USAGE}`);
    return 2;
  }

  const { formatId, outputDirectory, inputPaths } = parsedArguments;
  // The inputs, and the outputs written so far.
  const protectedFileIds = new Set(inputPaths.map(getFileId));
  let exitCode = 0;
  for (const inputPath of inputPaths) {
    try {
      const { baseName } = parseFileName(basename(inputPath));
      const outputPath = join(outputDirectory, `${baseName}.${formatId}`);
      const outputFileId = getFileId(outputPath);
      if (outputFileId !== null && protectedFileIds.has(outputFileId)) {
        throw new Error(`${outputPath} is an input or an earlier output of this command.`);
      }
      const { bytes, warnings } = convertFile(inputPath, formatId, baseName);
      mkdirSync(outputDirectory, { recursive: true });
      writeFileSync(outputPath, bytes);
      protectedFileIds.add(getFileId(outputPath));
      for (const warning of warnings)
        printMessage(`${inputPath}: warning ${JSON.stringify(warning)}`);
    } catch (error) {
      printMessage(`Cannot convert ${inputPath}: ${(error as Error).message}`);
      exitCode = 1;
    }
  }
  return exitCode;
}

function parseArguments(args: string[]): ConvertArguments {
  const { values, positionals } = parseArgs({
    args,
    options: { format: { type: 'string' }, 'output-directory': { type: 'string' } },
    allowPositionals: true,
  });
  const formatId = values.format?.toLowerCase() ?? '';
  const outputDirectory = values['output-directory'];
  if (!isWritableFormatId(formatId)) {
    const formatIds = new Set(listExportFormats().map((format) => format.formatId));
    throw new Error(`--format is "${formatId}"; expected one of ${[...formatIds].join(', ')}.`);
  }
  if (!outputDirectory) throw new Error('--output-directory is required.');
  if (positionals.length === 0) throw new Error('At least one FILE is required.');
  return { formatId, outputDirectory, inputPaths: positionals };
}

/** Identifies a file through links and case-insensitive names; null when it cannot be reached. */
function getFileId(path: string): string | null {
  try {
    const { dev, ino } = statSync(path, { bigint: true });
    return `${dev}:${ino}`;
  } catch {
    return null;
  }
}

function convertFile(
  inputPath: string,
  formatId: FormatId,
  defaultName: string,
): { bytes: Uint8Array; warnings: ExportWarning[] } {
  const result = readDesign(readFileSync(inputPath), basename(inputPath));
  if (result.outcome === 'previewOnly') throw new Error('Its stitches are encrypted.');
  if (result.outcome === 'damaged')
    throw new Error('The file is damaged; its design is incomplete.');
  const bytes = writeDesign(result.pattern, formatId, { defaultName });
  const mismatches = verifyExport(bytes, result.pattern, formatId);
  if (mismatches.length > 0) {
    throw new Error(`The output fails the read-back check: ${JSON.stringify(mismatches)}`);
  }
  return { bytes, warnings: listExportWarnings(result.pattern, formatId, { defaultName }) };
}
