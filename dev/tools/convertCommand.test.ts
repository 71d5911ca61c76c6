import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readDesign, writeDesign } from '@tambour/formats';

import { TWO_BLOCK_PATTERN } from '../fixtures/writerFixtures';
import { runConvertCommand } from './convertCommand';

const UNCENTERED_DST = writeDesign(TWO_BLOCK_PATTERN, 'dst', { isCentered: false });
let directory;
let outputDirectory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'convert-'));
  outputDirectory = join(directory, 'output');
});

afterEach(() => rmSync(directory, { recursive: true }));

function createInput(fileName, bytes = UNCENTERED_DST) {
  writeFileSync(join(directory, fileName), bytes);
  return join(directory, fileName);
}

function convertFiles(formatId, ...inputPaths) {
  const lines = [];
  const args = ['--format', formatId, '--output-directory', outputDirectory, ...inputPaths];
  const exitCode = runConvertCommand(args, (line) => lines.push(line));
  return { exitCode, messages: lines.join('\n') };
}

test('runs the writer even when the input has the target format', () => {
  expect(convertFiles('dst', createInput('Rose (1).DST')).exitCode).toBe(0);
  const { pattern } = readDesign(readFileSync(join(outputDirectory, 'Rose (1).dst')), 'a.dst');
  expect(pattern.bounds.minX).toBe(-150);
});

test('prints the warnings', () => {
  expect(convertFiles('jef', createInput('rose.dst')).messages).toContain('assumedColorsWritten');
});

test('does not overwrite an input that a link leads to', () => {
  const inputPath = createInput('rose.dst');
  symlinkSync(directory, outputDirectory);
  expect(convertFiles('dst', inputPath).exitCode).toBe(1);
  expect(new Uint8Array(readFileSync(inputPath))).toEqual(UNCENTERED_DST);
});

test('refuses a second input with the same base name', () => {
  expect(convertFiles('pes', createInput('rose.dst'), createInput('rose.tmp'))).toEqual({
    exitCode: 1,
    messages: expect.stringMatching(/Cannot convert .*rose\.tmp: .* earlier output/),
  });
});

test('skips a damaged file and converts the others', () => {
  const damagedPath = createInput('cut.dst', UNCENTERED_DST.subarray(0, -8));
  const { exitCode, messages } = convertFiles('pes', damagedPath, createInput('rose.dst'));
  expect(exitCode).toBe(1);
  expect(messages).toContain('The file is damaged');
  expect(readdirSync(outputDirectory)).toEqual(['rose.pes']);
});

test('lists the targets when the format has no writer', () => {
  expect(convertFiles('hus', createInput('rose.dst'))).toEqual({
    exitCode: 2,
    messages: expect.stringContaining('expected one of pes, jef, dst, exp, vp3, xxx, pec, u01'),
  });
});
