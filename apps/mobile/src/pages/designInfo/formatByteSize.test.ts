import { formatByteSize } from './formatByteSize';

it.each([
  [999, '999 bytes'],
  [1000, '1 KB'],
  [42_400, '42 KB'],
  [999_500, '1.0 MB'],
  [1_260_000, '1.3 MB'],
])('formats %i bytes as %s', (byteSize, expectedText) => {
  expect(formatByteSize(byteSize)).toBe(expectedText);
});
