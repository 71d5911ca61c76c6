import { findPaletteThread } from './machinePalettes';

test('a thread is looked up by its stored index, not its position', () => {
  expect(findPaletteThread('pec', 1)).toMatchObject({
    hex: '#0E1F7C',
    brand: 'Brother',
    code: '007',
    name: 'Prussian Blue',
  });
});

test.each([
  ['pec', 0],
  ['jef', 79],
  ['shv', 30],
])('the %s palette has no index %d', (paletteId, index) => {
  expect(findPaletteThread(paletteId, index)).toBeNull();
});

test('only the PEC palette has machine functions', () => {
  const functions = ['pec', 'jef'].map(
    (paletteId) => findPaletteThread(paletteId, 64).machineFunction,
  );
  expect(functions).toEqual(['appliqueTackDown', null]);
});
