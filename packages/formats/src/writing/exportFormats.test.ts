import { listExportFormats } from './exportFormats';

test('lists the targets with their machines, the most used first', () => {
  expect(listExportFormats().map(({ label, machineLabel }) => [label, machineLabel])).toEqual([
    ['PES', 'Brother, Baby Lock'],
    ['PES 6', 'Newer Brother, with exact colors'],
    ['JEF', 'Janome, Elna'],
    ['DST', 'Tajima and most commercial'],
    ['EXP', 'Bernina, Melco'],
    ['VP3', 'Husqvarna Viking, Pfaff'],
    ['XXX', 'Singer'],
    ['PEC', 'Older Brother and Baby Lock'],
    ['U01', 'Barudan'],
  ]);
});

test('only VP3 and PES 6 store thread names', () => {
  const formats = listExportFormats().filter((format) => format.storesThreadNames);
  expect(formats.map(({ label }) => label)).toEqual(['PES 6', 'VP3']);
});
