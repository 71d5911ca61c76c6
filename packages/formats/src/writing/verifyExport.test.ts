import { createPatternFromCommands } from '@tambour/pattern';
import {
  createSquare,
  createSquareBlocks,
  RED,
  TWO_BLOCK_PATTERN,
} from '../../../../dev/fixtures/writerFixtures';
import { listExportFormats } from './exportFormats';
import { verifyExport } from './verifyExport';
import { writeDesign } from './writeDesign';

const SQUARE = createSquareBlocks([RED]);
const writeCommands = (commands) => writeDesign(createPatternFromCommands(commands, [RED]), 'dst');

test.each(listExportFormats())('accepts a written $label file', ({ formatId, options }) => {
  const bytes = writeDesign(TWO_BLOCK_PATTERN, formatId, options);
  expect(verifyExport(bytes, TWO_BLOCK_PATTERN, formatId)).toEqual([]);
});

test('reports a missing stitch', () => {
  expect(verifyExport(writeCommands(createSquare().slice(1)), SQUARE, 'dst')).toEqual([
    { kind: 'stitchCount', expected: 5, actual: 4 },
  ]);
});

test('reports a size that differs by 0.1 mm', () => {
  expect(
    verifyExport(writeCommands([...createSquare().slice(1), [101, 0]]), SQUARE, 'dst'),
  ).toEqual([{ kind: 'widthMm', expected: 10, actual: 10.1 }]);
});

test('reports a missing color block', () => {
  const bytes = writeCommands([...createSquare(), ...createSquare()]);
  expect(verifyExport(bytes, createSquareBlocks([RED, RED]), 'dst')).toEqual([
    { kind: 'blockCount', expected: 2, actual: 1 },
  ]);
});

test('reports a file that lacks its end record', () => {
  expect(verifyExport(writeDesign(SQUARE, 'jef').subarray(0, -2), SQUARE, 'jef')).toEqual([
    { kind: 'unreadable' },
  ]);
});

test('reports a file of another format', () => {
  expect(verifyExport(writeDesign(SQUARE, 'pes'), SQUARE, 'vp3')).toEqual([{ kind: 'unreadable' }]);
});
