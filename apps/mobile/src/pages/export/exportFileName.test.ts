import {
  findConflictingName,
  findUnusedName,
  getExportFileName,
  getOriginalFileName,
} from './exportFileName';

it.each([
  ['rose.DST', false, 'rose'],
  ['', false, 'design'],
  ['../rose', false, 'rose'],
  ['rose', true, 'rose-partial'],
  ['rose-partial', true, 'rose-partial'],
])('the typed name %p with isDamaged %s gives %p', (typedName, isDamaged, baseName) => {
  expect(getExportFileName(typedName, 'dst', isDamaged)).toEqual({ baseName, extension: 'dst' });
});

it.each([
  ['Rose (1).PES.bin', 'pes', 'Rose (1)', 'pes'],
  ['rose', 'pes', 'rose', 'pes'],
  ['rose.jef', 'pes', 'rose', 'pes'],
  ['rose.u03', 'u01', 'rose', 'u03'],
])('the original %p in format %s is sent as %s.%s', (fileName, formatId, baseName, extension) => {
  expect(getOriginalFileName({ fileName, formatId })).toEqual({ baseName, extension });
});

it('an exact name conflicts before one that differs in letter case', () => {
  expect(findConflictingName(['ROSE.DST', 'rose.dst'], 'rose.dst')).toBe('rose.dst');
});

it('an unused name skips numbers that exist in any letter case', () => {
  const name = { baseName: 'rose', extension: 'dst' };

  expect(findUnusedName(['rose.dst', 'ROSE_2.DST'], name)).toBe('rose_3.dst');
});
