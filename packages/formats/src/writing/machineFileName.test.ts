import { sanitizeMachineFileName } from './machineFileName';

test.each([
  ['cat-60mm', 'cat-60mm'],
  ['Rose (1)', 'Rose_1'],
  ['Größe façade Łódź', 'Grosse_facade_Lodz'],
  ['../..\\a:b*c?\n', 'a_b_c'],
  ['-rf', 'rf'],
  ['刺繍ミシン', 'design'],
  ['', 'design'],
  ['Aux', 'Aux_design'],
  [`${'x'.repeat(31)} tail`, 'x'.repeat(31)],
])('%j becomes %j', (displayName, expected) => {
  expect(sanitizeMachineFileName(displayName)).toBe(expected);
});
