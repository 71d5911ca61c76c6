import { listExportNotices } from './exportNotices';

function listNotices(warnings, context = {}) {
  return listExportNotices(
    { kind: 'conversion', format: { label: 'DST' }, warnings },
    { units: 'mm', isDamaged: false, hoopFitResult: null, ...context },
  );
}

it('a conversion that loses nothing has no notice', () => {
  expect(listNotices([], { hoopFitResult: { verdict: 'fits' } })).toEqual([]);
});

it('a design that exceeds its hoop gets a notice with the excess', () => {
  const hoopFitResult = { verdict: 'exceeds', excessWidthMm: 10, excessHeightMm: 0 };

  expect(listNotices([], { hoopFitResult })).toMatchObject([
    { tone: 'error', title: 'Design exceeds hoop by 10 × 0 mm' },
  ]);
});

it("split stitches are counted, with the limit in the user's unit", () => {
  const warning = { kind: 'stitchesSplit', count: 1200, maxLengthMm: 12.1 };

  expect(listNotices([warning], { units: 'in' })).toMatchObject([
    {
      title: '1,200 long stitches will be split into jumps',
      description: 'DST allows up to 0.48 in a stitch. Your machine may trim the thread there.',
    },
  ]);
});

it('lost text shares one notice, after the warnings about sewing', () => {
  const notices = listNotices([
    { kind: 'threadNamesLost' },
    { kind: 'sequinsLost', count: 1 },
    { kind: 'metadataLost', keys: ['name', 'author'] },
  ]);

  expect(notices).toMatchObject([
    { title: '1 sequin will be left out' },
    { description: 'Thread names and numbers are left out. Not saved: design name, author.' },
  ]);
});

it.each([
  ['blockCount', 'DST holds up to 20 color steps, and this design has 30.'],
  ['originOffsetMm', 'Turn on Center in hoop.'],
])('a refusal for %s says %p', (name, expectedText) => {
  const [notice] = listNotices([
    { kind: 'limitExceeded', limit: { name, maximum: 20, actual: 30 } },
  ]);

  expect(notice.description).toContain(expectedText);
});
