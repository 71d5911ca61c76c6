import { hasTag, readUint32At } from './byteCursor';
import { decodeText } from './headerText';

const FOREIGN_SIGNATURES = ['\xFF\xD8\xFF', '%PDF', '\x89PNG', 'GIF8', 'PK\x03\x04'];
/** Brother's sewing-machine stitch, which is not a hoop design. */
const PMV_SIGNATURE = '#PMV';
const TEXT_SAMPLE_LENGTH = 4096;
const MIN_PRINTABLE_SHARE = 0.95;

/** True for a picture, a document, an archive or a sewing stitch. */
export function hasForeignSignature(bytes: Uint8Array): boolean {
  const isBitmap =
    bytes.length >= 6 && hasTag(bytes, 'BM') && readUint32At(bytes, 2) === bytes.length;
  return isBitmap || [...FOREIGN_SIGNATURES, PMV_SIGNATURE].some((tag) => hasTag(bytes, tag));
}

export function isPrintableByte(byte: number): boolean {
  return (byte >= 0x20 && byte <= 0x7e) || byte === 0x09 || byte === 0x0a || byte === 0x0d;
}

/** Pass the record area only: blank padding in a header or a trailer is itself text. */
export function isText(recordBytes: Uint8Array): boolean {
  const sample = recordBytes.subarray(0, TEXT_SAMPLE_LENGTH);
  if (sample.filter(isPrintableByte).length >= sample.length * MIN_PRINTABLE_SHARE) return true;
  if (sample.some(isBinaryControlByte)) return false;
  // The sample may end inside a UTF-8 sequence, which decodes to a final replacement character.
  return !decodeText(sample, 'utf-8').slice(0, -1).includes('\uFFFD');
}

function isBinaryControlByte(byte: number): boolean {
  return byte < 0x20 && !isPrintableByte(byte) && byte !== 0x0c && byte !== 0x1a;
}
