import fc from 'fast-check';

import { DesignReadError, isColorSidecarName, readColorSidecar } from '@tambour/formats';

import { findResultFault } from '../../drivers/findResultFault';
import { applyMutations, mutationsArbitrary } from '../../fixtures/formats/mutations';
import { loadCorpus, type CorpusFile } from './corpusManifest';
import { readOrRefuse } from './describeDesign';

// Usage: npx tsx dev/tools/corpus/fuzzCorpus.ts [CASE_COUNT] [SEED]
const [caseCount = 20_000, seed = 1] = process.argv.slice(2).map(Number);

const outcomeCounts = new Map<string, number>();
let slowestCase = { durationMs: 0, path: '' };

function checkMutatedFile({ fileName, path }: CorpusFile, bytes: Uint8Array): void {
  const startTime = performance.now();
  const result = readOrRefuse(bytes, fileName);
  const durationMs = performance.now() - startTime;
  if (durationMs > slowestCase.durationMs) slowestCase = { durationMs, path };

  const outcome = result instanceof DesignReadError ? result.code : result.outcome;
  outcomeCounts.set(outcome, (outcomeCounts.get(outcome) ?? 0) + 1);
  const fault = result instanceof DesignReadError ? null : findResultFault(result);
  if (fault) throw new Error(fault);
  if (isColorSidecarName(fileName)) checkSidecar(bytes, fileName);
}

function checkSidecar(bytes: Uint8Array, fileName: string): void {
  try {
    readColorSidecar(bytes, fileName);
  } catch (error) {
    if (!(error instanceof DesignReadError)) throw error;
  }
}

const filesByPath = new Map(loadCorpus().map((file) => [file.path, file]));
fc.assert(
  fc.property(fc.constantFrom(...filesByPath.keys()), mutationsArbitrary, (path, mutations) => {
    const file = filesByPath.get(path)!;
    checkMutatedFile(file, applyMutations(file.bytes, mutations));
  }),
  { numRuns: caseCount, seed, unbiased: true },
);
console.log(`${caseCount} cases passed with seed ${seed}:`, Object.fromEntries(outcomeCounts));
console.log(`Slowest case: ${slowestCase.durationMs.toFixed(0)} ms, ${slowestCase.path}`);
