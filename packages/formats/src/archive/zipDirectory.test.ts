import {
  buildHeader,
  encodeInteger,
  encodeLatin1,
  joinBytes,
} from '../../../../dev/fixtures/formats/buildBytes';
import { isZipArchive, readZipDirectory } from './zipDirectory';

const PLACEHOLDER = 'FF FF FF FF';

function encodeUint64(value: number): Uint8Array {
  return joinBytes(encodeInteger(value, 4), '00 00 00 00');
}

it('reads the counts, sizes and offsets of a ZIP64 archive', () => {
  const name = encodeLatin1('a.dst');
  const localEntry = joinBytes(buildHeader(30, { 0: '50 4B 03 04', 26: '05' }), name, '01 02 03');
  const directory = joinBytes(
    buildHeader(46, {
      0: '50 4B 01 02',
      20: PLACEHOLDER,
      24: PLACEHOLDER,
      28: '05 00 21 00',
      42: PLACEHOLDER,
    }),
    name,
    '55 54 01 00 00', // a timestamp field
    '01 00 18 00',
    ...[7, 3, 0].map(encodeUint64),
  );
  const bytes = joinBytes(
    localEntry,
    directory,
    buildHeader(56, { 0: '50 4B 06 06', 32: '01', 48: encodeUint64(localEntry.length) }),
    buildHeader(20, { 0: '50 4B 06 07', 8: encodeUint64(localEntry.length + directory.length) }),
    buildHeader(22, { 0: '50 4B 05 06', 8: PLACEHOLDER, 16: PLACEHOLDER }),
  );

  expect(readZipDirectory(bytes)).toMatchObject([
    { name: 'a.dst', declaredByteSize: 7, compressedBytes: Uint8Array.of(1, 2, 3) },
  ]);
});

it('does not take a text that starts with PK for an archive', () => {
  expect(isZipArchive(encodeLatin1('PK Designs, thank you for your order'))).toBe(false);
});
