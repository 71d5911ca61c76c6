import fc from 'fast-check';

import { getOutcome, readCommands, readPattern } from '../../../../dev/drivers/readerDriver';
import { encodeLatin1, joinBytes } from '../../../../dev/fixtures/formats/buildBytes';
import { buildDst, buildJef, buildPec } from '../../../../dev/fixtures/formats/buildFiles';
import { SAMPLE_FILES } from '../../../../dev/fixtures/formats/sampleFiles';
import { listFormats } from '../registry/formats';
import { MAX_COMMAND_COUNT, MAX_FILE_BYTE_SIZE } from './limits';
import { readDesign } from './readDesign';

const SIGNATURE_IDS =
  'pes pec phb phc dst dsb dsz tbf jef jef+ vp3 vp4 hus vip csd emd stx max spx zhs emb';
/** These have no end record, so appended bytes are records. */
const UNTERMINATED_IDS = ['exp', 'stx', 'shv', 'spx', 'pcs', 'pcm'];

describe('file names', () => {
  test.each(SIGNATURE_IDS.split(' '))(
    '%s is recognized under a wrong or missing extension',
    (id) => {
      const formatIds = ['rose.exp', 'rose'].map(
        (name) => readDesign(SAMPLE_FILES[id], name).formatId,
      );
      expect(formatIds).toEqual([id, id]);
    },
  );

  test.each(['ROSE.EXP', 'Rose (1).Exp.bin', 'Роза 刺繍.exp'])('%s selects EXP', (fileName) => {
    expect(readDesign(SAMPLE_FILES.exp, fileName).formatId).toBe('exp');
  });

  test('a format without a signature is never guessed', () => {
    expect(getOutcome(SAMPLE_FILES.exp, 'rose.bin')).toBe('unsupported');
  });

  test('a color list by itself has its own refusal', () => {
    expect(getOutcome(joinBytes('FF000000'), 'rose.DST.EDR')).toBe('colorSidecar');
  });
});

describe('incomplete and padded files', () => {
  const terminatedIds = listFormats()
    .filter(({ id, isPreviewOnly }) => !isPreviewOnly && !UNTERMINATED_IDS.includes(id))
    .map(({ id }) => id);

  test.each(terminatedIds)('padding after a %s file changes nothing', (id) => {
    for (const paddingByte of [0x00, 0x1a, 0x20, 0xff]) {
      const padded = joinBytes(SAMPLE_FILES[id], new Uint8Array(2048).fill(paddingByte));
      expect(readDesign(padded, `a.${id}`)).toEqual(readDesign(SAMPLE_FILES[id], `a.${id}`));
    }
  });

  test.each([
    ['dst', 4],
    ['pes', 2],
    ['jef', 3],
    ['exp', 1],
    ['vp3', 2],
    ['vp4', 3],
    ['xxx', 15],
    ['tbf', 4],
    ['csd', 4],
    ['shv', 1],
    ['zhs', 4],
  ])('a %s file cut inside its last stitch is damaged and keeps the others', (id, cutByteCount) => {
    const bytes = SAMPLE_FILES[id].subarray(0, -cutByteCount);
    const result = readDesign(bytes, `a.${id}`);
    expect([result.outcome, result.pattern.stitchCount]).toEqual(['damaged', 4]);
  });

  test('a file that is a view into a larger buffer reads like a copy', () => {
    const view = joinBytes('01 02 03', SAMPLE_FILES.vp3, '04').subarray(3, -1);
    expect(readCommands(view, 'vp3')).toEqual(readCommands(SAMPLE_FILES.vp3, 'vp3'));
  });
});

describe('foreign files', () => {
  const noise = Uint8Array.from({ length: 9000 }, (_, index) => (index * index * 31) >> 3);
  const encoder = new TextEncoder();

  test.each([
    ['an empty file', new Uint8Array()],
    ['a file of zeros', new Uint8Array(9000)],
    ['a short text', encoder.encode('Thank you for your order.\r\n')],
    ['a long text', encoder.encode('Hoop the stabilizer, then add the fabric.\n'.repeat(300))],
    ['a text that starts like a DST header', encoder.encode('LA: Los Angeles, sunny\n'.repeat(99))],
    ['a Russian text', encoder.encode('Спасибо за покупку дизайна.\n'.repeat(300))],
    ['a UTF-16 text', joinBytes('FFFE', encodeLatin1('T\0h\0a\0n\0k\0s\0\n\0'.repeat(700)))],
    ['an HTML page', encoder.encode(`<!doctype html>${'<p>404 Not Found</p>\n'.repeat(500)}`)],
    ['a JPEG', joinBytes('FFD8FFE0 0010 4A464946 00', noise)],
    ['a PDF', joinBytes(encodeLatin1('%PDF-1.7\n'), noise)],
    ['a sewing stitch', joinBytes(encodeLatin1('#PMV0001'), SAMPLE_FILES.exp)],
  ])('%s is refused under every extension', (_, bytes) => {
    const acceptedExtensions = listFormats()
      .flatMap((format) => format.extensions)
      .filter((extension) => getOutcome(bytes, `a.${extension}`) !== 'unsupported');
    expect(acceptedExtensions).toEqual([]);
  });
});

describe('random data', () => {
  const randomFiles = fc.sample(
    fc.noBias(fc.uint8Array({ minLength: 300, maxLength: 3000, size: 'max' })),
    {
      seed: 7,
      numRuns: 100,
    },
  );

  test.each(['exp', 'xxx', 'mit', 'new', 'stc', 'tap'])('is refused as %s', (extension) => {
    const outcomes = new Set(randomFiles.map((bytes) => getOutcome(bytes, `a.${extension}`)));
    expect([...outcomes]).toEqual(['unsupported']);
  });
});

describe('limits', () => {
  const buildJefWithStitches = (count) => buildJef(joinBytes(new Uint8Array(count * 2), '8010'));

  test('a file above the byte limit is refused', () => {
    expect(getOutcome(new Uint8Array(MAX_FILE_BYTE_SIZE + 1), 'a.dst')).toBe('fileTooLarge');
  });

  test('a design at the command limit opens', () => {
    const pattern = readPattern(buildJefWithStitches(MAX_COMMAND_COUNT), 'jef');
    expect(pattern.stitchCount).toBe(MAX_COMMAND_COUNT);
  });

  test('a design above the command limit is refused', () => {
    expect(getOutcome(buildJefWithStitches(MAX_COMMAND_COUNT + 1), 'a.jef')).toBe(
      'tooManyCommands',
    );
  });

  test.each([
    [2000, 'design', '0000'],
    [2000.1, 'dimensionsTooLarge', '0100'],
  ])('a width of %d mm gives %s', (_, expectedOutcome, lastStitch) => {
    const records = `0000 ${'87D000'.repeat(10)} ${lastStitch} FF`;
    expect(getOutcome(buildPec(records), 'a.pec')).toBe(expectedOutcome);
  });

  test('more color blocks than any machine stores are refused', () => {
    const bytes = buildDst(`${'000003 0000C3'.repeat(10_001)} 0000F3`);
    expect(getOutcome(bytes, 'a.dst')).toBe('unsupported');
  });

  test('a pattern retains 9 bytes a command', () => {
    const { x, y, kinds } = readPattern(SAMPLE_FILES.pes, 'pes');
    const byteLength = x.buffer.byteLength + y.buffer.byteLength + kinds.buffer.byteLength;
    expect(byteLength).toBe(9 * kinds.length);
  });
});
