import { listMachines, writeDesign } from '@tambour/formats';
import { createThread } from '@tambour/pattern';

import { readOutputPattern } from '../../../../../dev/drivers/exportDriver';
import {
  createDesignFile,
  createRectanglePattern,
} from '../../../../../dev/fixtures/designFixtures';
import { parseSource } from '../../storage/parseSource';
import {
  createExportBytes,
  createExportPlan,
  EXPORT_FORMATS,
  getDefaultFormat,
} from './exportPlan';

const NAVY = { hex: '#1C293D', brand: 'Isacord', productLine: '40', code: '0670', name: 'Navy' };
const MATCH = { thread: NAVY, deltaE: 3 };
const PES_1 = { name: 'rose.pes', bytes: writeDesign(createRectanglePattern(), 'pes') };
const PES_6 = createDesignFile('rose.pes');
const VP3 = createDesignFile('rose.vp3');

function createSource({ name, bytes }, { design = {}, thread = {} } = {}) {
  const { content, columns, threads } = parseSource(bytes, name);
  return {
    design: {
      displayName: name,
      fileName: name,
      formatId: columns.format_id,
      parseState: 'parsed',
      rotationDegrees: 0,
      ...design,
    },
    threads: [{ ...threads[0], ...thread }],
    pattern: content.pattern,
    sourceBytes: bytes,
  };
}

function createPlan(source, formatLabel, choices = {}) {
  const format = EXPORT_FORMATS.find(({ label }) => label === formatLabel);
  return createExportPlan(source, {
    format,
    isCentered: true,
    usesMatchedThreads: false,
    ...choices,
  });
}

function exportPattern(source, formatLabel, choices) {
  const plan = createPlan(source, formatLabel, choices);
  const fileName = `output.${plan.format.extension}`;
  return readOutputPattern({ fileName, bytes: createExportBytes(plan) });
}

describe('original bytes', () => {
  it.each([
    ['version 1', 'PES', 'original', PES_1],
    ['version 1', 'PES 6', 'conversion', PES_1],
    ['version 6', 'PES', 'original', PES_6],
    ['version 6', 'PES 6', 'original', PES_6],
  ])('a PES of %s exported as %s takes the %s', (_, formatLabel, expectedKind, file) => {
    expect(createPlan(createSource(file), formatLabel).kind).toBe(expectedKind);
  });

  it('a later PES is converted to version 1 for an older machine', () => {
    const plan = createPlan(createSource(PES_6), 'PES', { forcesPesVersion1: true });

    expect(String.fromCharCode(...createExportBytes(plan).subarray(0, 8))).toBe('#PES0001');
  });

  it.each([
    ['a rotation', { design: { rotationDegrees: 90 } }],
    ['a recolor', { thread: { override: { hex: '#00FF00', chartThread: null } } }],
    ['a sidecar color', { thread: { source: createThread('#00FF00') } }],
    ['damage', { design: { parseState: 'damaged' } }],
  ])('%s forces a conversion', (_, changes) => {
    expect(createPlan(createSource(VP3, changes), 'VP3').kind).toBe('conversion');
  });

  it('a match that is not used is no edit', () => {
    expect(createPlan(createSource(VP3, { thread: { match: MATCH } }), 'VP3').kind).toBe(
      'original',
    );
  });

  it('a lost source copy is replaced by a conversion', () => {
    expect(createPlan({ ...createSource(VP3), sourceBytes: null }, 'VP3').kind).toBe('conversion');
  });
});

describe('conversion', () => {
  it('writes a recolor', () => {
    const source = createSource(VP3, {
      thread: { override: { hex: '#00FF00', chartThread: null } },
    });

    expect(exportPattern(source, 'VP3').threads[0].hex).toBe('#00FF00');
  });

  it('writes sidecar colors', () => {
    const thread = { source: createThread('#123456') };
    const source = createSource(createDesignFile('rose.dst'), { thread });

    expect(exportPattern(source, 'VP3').threads[0].hex).toBe('#123456');
  });

  it('writes the matched threads when chosen', () => {
    const source = createSource(VP3, { thread: { match: MATCH } });

    const [thread] = exportPattern(source, 'VP3', { usesMatchedThreads: true }).threads;

    expect(thread).toMatchObject({ hex: '#1C293D', code: '0670', name: 'Navy' });
  });

  it('ignores the matches for a format without thread names', () => {
    const source = createSource(VP3, { thread: { match: MATCH } });

    const [thread] = exportPattern(source, 'XXX', { usesMatchedThreads: true }).threads;

    expect(thread.hex).toBe('#FF0000');
  });

  it.each([
    [true, -200],
    [false, 0],
  ])('with isCentered %s, the left edge is at %d', (isCentered, expectedMinX) => {
    const source = { ...createSource(VP3), pattern: createRectanglePattern() };

    expect(exportPattern(source, 'DST', { isCentered }).bounds.minX).toBe(expectedMinX);
  });

  it('names a nameless design after its display name', () => {
    const source = createSource(VP3, { design: { displayName: 'Tulip.vp3' } });

    expect(exportPattern(source, 'DST').metadata.name).toBe('Tulip');
  });
});

describe('default format', () => {
  it("is the source's own without a machine", () => {
    expect(getDefaultFormat(createSource(PES_6), undefined).label).toBe('PES 6');
  });

  it("is PES when the source's format cannot be written", () => {
    const source = createSource(VP3, { design: { formatId: 'hus' } });

    expect(getDefaultFormat(source, undefined).label).toBe('PES');
  });

  it('is PES version 1 for a Brother, which every model reads', () => {
    const brother = listMachines().find(({ id }) => id === 'brother');

    expect(getDefaultFormat(createSource(PES_6), brother).label).toBe('PES');
  });
});
