import { parseFileName } from './fileNames';

test.each([
  ['Rose.PES', 'Rose', 'pes'],
  ['Rose (1).PES.bin', 'Rose (1)', 'pes'],
  ['Rose.pes (2)', 'Rose', 'pes'],
  ['scene.jef+', 'scene', 'jef+'],
  ['Rose v1.2.dst', 'Rose v1.2', 'dst'],
  ['Rose.dst.edr', 'Rose', 'edr'],
  ['Rose.pes.dst', 'Rose.pes', 'dst'],
  ['Rose.pes.zip', 'Rose.pes', 'zip'],
  ['Rose.pes.jpg', 'Rose.pes', 'jpg'],
  ['Read me.pdf', 'Read me', 'pdf'],
  ['Größe.刺繍.vp3', 'Größe.刺繍', 'vp3'],
  ['Mrs. Rose', 'Mrs. Rose', ''],
  ['Rose', 'Rose', ''],
  ['.pes', '.pes', ''],
])('%s is parsed as "%s" and "%s"', (fileName, baseName, extension) => {
  expect(parseFileName(fileName)).toEqual({ baseName, extension });
});
