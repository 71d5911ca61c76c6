import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { describeDesign, readOrRefuse } from './corpus/describeDesign';

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error('Usage: npm run -s inspect -- FILE...');
  process.exitCode = 2;
}

for (const path of paths) {
  try {
    const result = readOrRefuse(readFileSync(path), basename(path));
    console.log(JSON.stringify({ path, ...describeDesign(result) }));
  } catch (error) {
    console.error(`Cannot inspect ${path}: ${String(error)}`);
    process.exitCode = 1;
  }
}
