import { convertRgbToHex, createPatternFromCommands, createThread } from '@tambour/pattern';
import {
  BLUE,
  createSquare,
  createSquareBlocks,
  RED,
} from '../../../../dev/fixtures/writerFixtures';
import { readDesign } from '../reading/readDesign';
import { listExportFormats } from './exportFormats';
import { listExportWarnings } from './exportWarnings';
import { writeDesign } from './writeDesign';

const ASSUMED = createThread('#336699', { isAssumed: true });
const NAMED = createThread('#123456', { brand: 'Madeira', code: '1147', name: 'Christmas Red' });

const listThreadWarnings = (threads, ...target) =>
  listExportWarnings(createSquareBlocks(threads), ...target);

/** The assumed thread raises no color warning in DST, EXP or U01. */
const listCommandWarnings = (commands, formatId, metadata) =>
  listExportWarnings(createPatternFromCommands(commands, [ASSUMED], metadata), formatId);

describe('colors', () => {
  test.each(['dst', 'exp', 'u01'])('%s loses known colors', (formatId) => {
    expect(listThreadWarnings([RED], formatId)).toEqual([{ kind: 'colorsLost' }]);
  });

  test('assumed colors are no loss', () => {
    expect(listThreadWarnings([ASSUMED], 'dst')).toEqual([]);
  });

  test.each(['pes', 'jef', 'vp3'])('%s writes assumed colors', (formatId) => {
    expect(listThreadWarnings([ASSUMED], formatId)).toEqual([{ kind: 'assumedColorsWritten' }]);
  });

  test('counts each distinct color that is not in the palette', () => {
    const green = createThread('#12A034');
    expect(listThreadWarnings([green, RED, green], 'pes')).toEqual([
      { kind: 'colorsSnapped', count: 1 },
    ]);
  });

  test('reports consecutive colors that snap to one palette color', () => {
    expect(listThreadWarnings([RED, createThread('#EE171F')], 'pec')).toContainEqual({
      kind: 'colorsMerged',
      count: 1,
    });
  });

  test('reports more colors than needles', () => {
    const threads = Array.from({ length: 16 }, (_, red) => ({
      ...ASSUMED,
      hex: convertRgbToHex([red, 0, 0]),
    }));
    expect(listThreadWarnings(threads.slice(1), 'u01')).toEqual([]);
    expect(listThreadWarnings(threads, 'u01')).toEqual([
      { kind: 'needlesReused', needleCount: 15 },
    ]);
  });
});

describe('thread names', () => {
  test('XXX keeps the color but loses the name', () => {
    expect(listThreadWarnings([NAMED], 'xxx')).toEqual([{ kind: 'threadNamesLost' }]);
  });

  test('PES version 6 and VP3 keep both', () => {
    expect(listThreadWarnings([NAMED], 'pes', { pesVersion: 6 })).toEqual([]);
    expect(listThreadWarnings([NAMED], 'vp3')).toEqual([]);
  });

  test('PES version 6 loses a name in another script', () => {
    expect(listThreadWarnings([{ ...NAMED, name: 'Красный' }], 'pes', { pesVersion: 6 })).toEqual([
      { kind: 'threadNamesLost' },
    ]);
  });
});

describe('machine commands', () => {
  test('DST writes a stop as a color change', () => {
    expect(listThreadWarnings([ASSUMED, ASSUMED], 'dst')).toEqual([
      { kind: 'stopsBecomeColorChanges', count: 1 },
    ]);
  });

  test('U01 keeps a stop', () => {
    expect(listThreadWarnings([ASSUMED, ASSUMED], 'u01')).toEqual([]);
  });

  test('only Brother formats keep appliqué steps', () => {
    const threads = [{ ...NAMED, machineFunction: 'appliquePosition' }, BLUE];
    expect(listThreadWarnings(threads, 'pes')).toEqual([]);
    expect(listThreadWarnings(threads, 'vp3')).toEqual([
      { kind: 'machineFunctionsLost', count: 1 },
    ]);
  });

  test('counts lost sequins', () => {
    const pattern = { ...createSquareBlocks([ASSUMED]), sequinCount: 4 };
    expect(listExportWarnings(pattern, 'dst')).toEqual([{ kind: 'sequinsLost', count: 4 }]);
  });

  test('counts only the stitches above the maximum length', () => {
    expect(
      listCommandWarnings(
        [
          [0, 0],
          [121, 0],
          [243, 0],
        ],
        'dst',
      ),
    ).toEqual([{ kind: 'stitchesSplit', count: 1, maxLengthMm: 12.1 }]);
  });

  test.each([
    [363, []],
    [364, [{ kind: 'trimsAdded', count: 1 }]],
  ])('an untrimmed jump of %d units in DST gives %j', (length, expected) => {
    expect(
      listCommandWarnings(
        [
          [0, 0],
          ['jump', length, 0],
          [length, 0],
        ],
        'dst',
      ),
    ).toEqual(expected);
  });

  test('a long trimmed jump adds no trim', () => {
    expect(listCommandWarnings([[0, 0], 'trim', ['jump', 900, 0], [900, 0]], 'dst')).toEqual([]);
  });
});

describe('metadata', () => {
  test('lists the fields that the format lacks', () => {
    expect(listCommandWarnings(createSquare(), 'dst', { name: 'Rose', author: 'Ada' })).toEqual([
      { kind: 'metadataLost', keys: ['author'] },
    ]);
  });

  test('lists the fields that are altered to fit', () => {
    expect(listCommandWarnings(createSquare(), 'dst', { name: 'Rosé' })).toEqual([
      { kind: 'metadataChanged', keys: ['name'] },
    ]);
  });
});

describe('size', () => {
  const hoopWarning = { kind: 'hoopCodeUnknown', maxSideMm: 200 };

  test('JEF warns above 200 mm, but not at 200 mm', () => {
    expect(
      listCommandWarnings(
        [
          [0, 0],
          [2000, 2000],
        ],
        'jef',
      ),
    ).not.toContainEqual(hoopWarning);
    expect(
      listCommandWarnings(
        [
          [0, 0],
          [2000, 2001],
        ],
        'jef',
      ),
    ).toContainEqual(hoopWarning);
  });

  test('JEF warns when an uncentered design leaves the largest hoop', () => {
    const pattern = createPatternFromCommands(createSquare(950, 0), [RED]);
    expect(listExportWarnings(pattern, 'jef', { isCentered: false })).toContainEqual(hoopWarning);
  });

  test('a refusal is the only entry', () => {
    expect(
      listCommandWarnings(
        [
          [0, 0],
          [4100, 0],
        ],
        'pes',
      ),
    ).toEqual([{ kind: 'limitExceeded', limit: { name: 'sideMm', maximum: 409, actual: 410 } }]);
  });
});

test.each(listExportFormats())(
  'a $label file loses nothing in its own format',
  ({ formatId, options }) => {
    const bytes = writeDesign(createSquareBlocks([NAMED, BLUE]), formatId, options);
    const { pattern } = readDesign(bytes, `squares.${formatId}`);
    expect(listExportWarnings(pattern, formatId, options)).toEqual([]);
  },
);
