import { listBlockPoints, readHexes, readPattern } from '../../../../../dev/drivers/readerDriver';
import { SAMPLE_BLOCKS, SAMPLE_FILES } from '../../../../../dev/fixtures/formats/sampleFiles';
import { listFormats } from '../../registry/formats';
import { readDesign } from '../readDesign';

const ONE_COLOR_IDS = ['max', 'spx'];
const stitchFormats = listFormats().filter((format) => !format.isPreviewOnly);
const listIds = (isIncluded) => stitchFormats.filter(isIncluded).map((format) => format.id);

test.each(listIds(() => true))('the %s sample is detected as an undamaged design', (id) => {
  expect(readDesign(SAMPLE_FILES[id], `rose.${id}`)).toMatchObject({
    formatId: id,
    outcome: 'design',
  });
});

test.each(listIds(({ id }) => ![...ONE_COLOR_IDS, 'gt'].includes(id)))(
  'the %s sample has the expected needle points in each block',
  (id) => {
    expect(listBlockPoints(readPattern(SAMPLE_FILES[id], id))).toEqual(SAMPLE_BLOCKS);
  },
);

test.each(ONE_COLOR_IDS)('the %s sample has the expected needle points in one block', (id) => {
  expect(listBlockPoints(readPattern(SAMPLE_FILES[id], id))).toEqual([SAMPLE_BLOCKS.flat()]);
});

test('GT coordinates are divided by 1.13 and stay fractional', () => {
  const { bounds } = readPattern(SAMPLE_FILES.gt, 'gt');
  expect([bounds.maxX, bounds.minY]).toEqual([Math.fround(40 / 1.13), Math.fround(-20 / 1.13)]);
});

test.each(listIds(({ id, colorSupport }) => colorSupport === 'rgb' && id !== 'pes'))(
  'the %s sample has its stored colors',
  (id) => {
    expect(readHexes(SAMPLE_FILES[id], id)).toEqual(['#FF0000', '#0000FF']);
  },
);

test.each([
  ['pes', ['Red', 'Blue']],
  ['pec', ['Red', 'Blue']],
  ['phb', ['Red', 'Blue']],
  ['phc', ['Red', 'Blue']],
  ['jef', ['Black', 'White']],
  ['jef+', ['Black', 'White']],
  ['sew', ['Black', 'White']],
  ['hus', ['Black', 'Blue']],
  ['shv', ['Black', 'Blue']],
  ['pcm', ['Black', 'Navy']],
])('the %s sample has the threads of its machine palette', (id, expectedNames) => {
  expect(readPattern(SAMPLE_FILES[id], id).threads.map(({ name }) => name)).toEqual(expectedNames);
});

test.each(listIds(({ colorSupport }) => colorSupport === 'none'))(
  'the %s sample has a distinct assumed color for each block',
  (id) => {
    const { threads } = readPattern(SAMPLE_FILES[id], id);
    const assumedHexes = new Set(
      threads.filter((thread) => thread.isAssumed).map(({ hex }) => hex),
    );
    expect(assumedHexes.size).toBe(threads.length);
  },
);

test.each([
  ['pec', { brand: 'Brother', code: '800', name: 'Red' }],
  ['vp3', { brand: 'Sulky', code: '1147', name: 'Grün' }],
  ['vp4', { brand: null, code: null, name: 'Red' }],
  ['zhs', { brand: 'Sulky', code: '12', name: 'Red' }],
])('the %s sample names its first thread', (id, expectedThread) => {
  expect(readPattern(SAMPLE_FILES[id], id).threads[0]).toMatchObject(expectedThread);
});

test.each(['dst', 'dsb', 'dsz', 'gt', 'tbf', 'pes', 'pec', 'shv'])(
  'the %s sample has its label as the name',
  (id) => {
    expect(readPattern(SAMPLE_FILES[id], id).metadata).toEqual({ name: 'Rose' });
  },
);
