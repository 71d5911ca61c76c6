import { getPreferredExportFormatId, listMachines } from './machines';

test('every machine has its own id and a preferred export format', () => {
  const entries = listMachines().map((machine) => [
    machine.id,
    getPreferredExportFormatId(machine),
  ]);
  expect(entries).toEqual([
    ['brother', 'pes'],
    ['baby-lock', 'pes'],
    ['janome', 'jef'],
    ['elna', 'jef'],
    ['bernina', 'exp'],
    ['bernette', 'exp'],
    ['husqvarna-viking', 'vp3'],
    ['pfaff', 'vp3'],
    ['singer-legacy', 'xxx'],
    ['singer-se', 'vp3'],
    ['tajima', 'dst'],
    ['melco', 'exp'],
    ['barudan', 'dst'],
    ['happy', 'dst'],
    ['swf', 'dst'],
    ['ricoma', 'dst'],
  ]);
});

test('the preferred export format skips formats without a writer', () => {
  const machine = { id: 'test', brand: 'Test', formatIds: ['vp4', 'vp3', 'dst'], note: null };
  expect(getPreferredExportFormatId(machine)).toBe('vp3');
});
