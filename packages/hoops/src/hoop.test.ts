import { listHoops } from './hoop';

test('lists 30 hoops with distinct ids', () => {
  const ids = listHoops().map((hoop) => hoop.id);
  expect(ids).toHaveLength(30);
  expect(new Set(ids).size).toBe(30);
});

test('gives the sewing field rather than the nominal size', () => {
  expect(listHoops()[0]).toEqual({
    id: 'brother-100x100',
    brand: 'Brother / Baby Lock',
    label: '4 × 4 in',
    widthMm: 100,
    heightMm: 100,
    shape: 'rect',
  });
});

test('uses only the two known shapes', () => {
  expect(new Set(listHoops().map((hoop) => hoop.shape))).toEqual(new Set(['rect', 'oval']));
});

test('marks only the Bernina Large Oval as approximate', () => {
  const approximateHoops = listHoops().filter((hoop) => hoop.isApproximate);
  expect(approximateHoops.map((hoop) => hoop.id)).toEqual(['bernina-145x255']);
});
