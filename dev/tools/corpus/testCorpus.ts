import { checkConversions } from './checkConversions';
import { loadCorpus, type CorpusFile } from './corpusManifest';
import { describeDesign, readOrRefuse } from './describeDesign';
import { findMismatches } from './findMismatches';

function checkFile({ bytes, fileName, expected }: CorpusFile): string[] {
  try {
    const result = readOrRefuse(bytes, fileName);
    const conversionFailures = 'pattern' in result ? checkConversions(result.pattern) : [];
    return [...findMismatches(describeDesign(result), expected), ...conversionFailures];
  } catch (error) {
    return [`threw ${String(error)}`];
  }
}

const files = loadCorpus();
let failedCount = 0;
for (const file of files) {
  const failures = checkFile(file);
  if (failures.length > 0) failedCount++;
  for (const failure of failures) console.log(`FAIL ${file.path}: ${failure}`);
}
console.log(`${files.length - failedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount > 0 ? 1 : 0;
