import { getFitAdvice } from './fitAdvice';
import { createSizeOutline } from './fitOutline';
import { listHoops } from './hoop';

function getHoop(id) {
  return listHoops().find((hoop) => hoop.id === id);
}

function getAdvice(widthMm, heightMm, hoopId, ownedHoopIds = []) {
  const outline = createSizeOutline({ widthMm, heightMm });
  return getFitAdvice(outline, getHoop(hoopId), ownedHoopIds.map(getHoop));
}

test.each([
  [180, true],
  [180.1, false],
])(
  'for a %d × 130 mm design in a 130 × 180 mm hoop, fitsWhenRotated is %s',
  (widthMm, expected) => {
    expect(getAdvice(widthMm, 130, 'brother-130x180').fitsWhenRotated).toBe(expected);
  },
);

test.each([
  [110, 110, '6 × 6 in'],
  [110, 170, '5 × 7 in'],
  [155, 155, '8 × 8 in'],
  [155, 210, '6 × 10 in'],
])(
  'names the hoop of the same brand with the least area for %d × %d mm',
  (width, height, label) => {
    expect(getAdvice(width, height, 'brother-100x100').smallestBrandHoop.label).toBe(label);
  },
);

test('names no hoop when only another brand would fit', () => {
  expect(getAdvice(200, 390, 'brother-100x100').smallestBrandHoop).toBeNull();
});

test('names the smallest owned hoop that fits, of any brand', () => {
  const ownedHoopIds = ['brother-200x200', 'janome-140x140', 'brother-100x100'];
  const advice = getAdvice(110, 110, 'brother-100x100', ownedHoopIds);
  expect(advice.smallestOwnedHoop.id).toBe('janome-140x140');
});

test('does not advise a hoop whose fit is unconfirmed', () => {
  const advice = getAdvice(110, 110, 'brother-100x100', ['commercial-round-15cm']);
  expect(advice.smallestOwnedHoop).toBeNull();
});
