import { ByteCursor, hasTag, parseOrNull, readUint32At } from '../reading/byteCursor';
import { ArchiveError } from './archiveError';
import { assertArchiveLimit, MAX_ENTRY_COUNT } from './archiveLimits';
import { decodeEntryName } from './entryName';

const LOCAL_HEADER_TAG = 'PK\x03\x04';
const CENTRAL_HEADER_TAG = 'PK\x01\x02';
const END_RECORD_TAG = 'PK\x05\x06';
const ZIP64_LOCATOR_TAG = 'PK\x06\x07';
const END_RECORD_LENGTH = 22;
const MAX_COMMENT_LENGTH = 0xffff;
const ZIP64_LOCATOR_LENGTH = 20;
const ZIP64_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENCRYPTED_FLAG = 1;

export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc32: number;
  /** As the header declares it; `inflateEntry` verifies it. */
  declaredByteSize: number;
  /** A view of the archive. */
  compressedBytes: Uint8Array;
}

export function isZipArchive(bytes: Uint8Array): boolean {
  return hasTag(bytes, LOCAL_HEADER_TAG) || hasTag(bytes, END_RECORD_TAG);
}

/**
 * Reads the central directory and inflates nothing. fflate's own listing omits the encryption flag,
 * the CRC and the data offset, which `inflateEntry` needs.
 * @throws ArchiveError with code `truncated` or `tooManyEntries`.
 */
export function readZipDirectory(bytes: Uint8Array): ZipEntry[] {
  const entries = parseOrNull(() => {
    const { entryCount, directoryOffset } = readEndRecord(bytes);
    assertArchiveLimit('tooManyEntries', entryCount, MAX_ENTRY_COUNT);
    const cursor = new ByteCursor(bytes, directoryOffset);
    return cursor.readList(entryCount, () => readCentralHeader(cursor));
  });
  if (entries === null) throw new ArchiveError('truncated', 'The central directory is malformed.');
  return entries;
}

function findEndRecordOffset(bytes: Uint8Array): number {
  const lastOffset = bytes.length - END_RECORD_LENGTH;
  const firstOffset = Math.max(0, lastOffset - MAX_COMMENT_LENGTH);
  for (let offset = lastOffset; offset >= firstOffset; offset--) {
    if (hasTag(bytes, END_RECORD_TAG, offset)) return offset;
  }
  throw new ArchiveError('truncated', 'The end of central directory record is missing.');
}

function readEndRecord(bytes: Uint8Array): { entryCount: number; directoryOffset: number } {
  const endOffset = findEndRecordOffset(bytes);
  const locatorOffset = endOffset - ZIP64_LOCATOR_LENGTH;
  if (hasTag(bytes, ZIP64_LOCATOR_TAG, locatorOffset)) {
    const cursor = new ByteCursor(bytes, readUint32At(bytes, locatorOffset + 8) + 32);
    const entryCount = readUint64(cursor);
    cursor.skip(8); // directory size
    return { entryCount, directoryOffset: readUint64(cursor) };
  }
  const cursor = new ByteCursor(bytes, endOffset + 10);
  const entryCount = cursor.readUint16();
  cursor.skip(4); // directory size
  return { entryCount, directoryOffset: cursor.readUint32() };
}

function readCentralHeader(cursor: ByteCursor): ZipEntry {
  cursor.expectTag(CENTRAL_HEADER_TAG);
  cursor.skip(4); // versions
  const isEncrypted = (cursor.readUint16() & ENCRYPTED_FLAG) !== 0;
  const compressionMethod = cursor.readUint16();
  cursor.skip(4); // modification time
  const [crc32, compressedSize32, declaredSize32] = cursor.readList(3, () => cursor.readUint32());
  const [nameLength, extraLength, commentLength] = cursor.readList(3, () => cursor.readUint16());
  cursor.skip(8); // disk number and attributes
  const headerOffset32 = cursor.readUint32();
  const name = decodeEntryName(cursor.readBytes(nameLength));
  const [declaredByteSize, compressedByteSize, headerOffset] = resolveZip64Values(
    [declaredSize32, compressedSize32, headerOffset32],
    cursor.readBytes(extraLength),
  );
  cursor.skip(commentLength);
  const compressedBytes = skipLocalHeader(cursor.bytes, headerOffset).readBytes(compressedByteSize);
  return { name, isEncrypted, compressionMethod, crc32, declaredByteSize, compressedBytes };
}

/** Replaces each placeholder with the next value of the ZIP64 extra field. */
function resolveZip64Values(values: number[], extraBytes: Uint8Array): number[] {
  if (!values.includes(ZIP64_PLACEHOLDER)) return values;
  const cursor = new ByteCursor(extraBytes);
  while (cursor.readUint16() !== ZIP64_FIELD_ID) cursor.skip(cursor.readUint16());
  cursor.skip(2); // field length
  return values.map((value) => (value === ZIP64_PLACEHOLDER ? readUint64(cursor) : value));
}

function skipLocalHeader(bytes: Uint8Array, headerOffset: number): ByteCursor {
  const cursor = new ByteCursor(bytes, headerOffset);
  cursor.expectTag(LOCAL_HEADER_TAG);
  cursor.skip(22); // repeats the central header
  cursor.skip(cursor.readUint16() + cursor.readUint16()); // name and extra field
  return cursor;
}

function readUint64(cursor: ByteCursor): number {
  return cursor.readUint32() + cursor.readUint32() * 2 ** 32;
}
