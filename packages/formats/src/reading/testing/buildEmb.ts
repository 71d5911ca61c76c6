import { utils, write } from 'cfb';
import { zlibSync } from 'fflate';

import { buildHeader, encodeInteger, encodeLatin1, joinBytes } from './buildBytes';

export const DESIGN_STREAM_NAME = '\x05WilcomDesignInformationDDD';
export const JPEG_BYTES = joinBytes('FF D8 FF E0 01 02 03 FF D9');

/** Written by the `cfb` package, which is independent of the project's reader. */
export function buildCompoundFile(streams: Record<string, Uint8Array>): Uint8Array {
  const container = utils.cfb_new();
  for (const [name, content] of Object.entries(streams)) {
    utils.cfb_add(container, name, Array.from(content));
  }
  return Uint8Array.from(write(container, { type: 'array' }) as number[]);
}

/** Encodes a number as a double, a string as single-byte text and bytes as a blob. */
export function buildPropertySet(values: Record<number, number | string | Uint8Array>): Uint8Array {
  const entries = Object.entries(values).map(([id, value]) => ({ id, bytes: encodeValue(value) }));
  let valueOffset = 8 + 8 * entries.length;
  const index = entries.map(({ id, bytes }) => {
    const pair = joinBytes(encodeInteger(Number(id), 4), encodeInteger(valueOffset, 4));
    valueOffset += bytes.length;
    return pair;
  });
  const header = buildHeader(56, { 0: 'FE FF', 44: '30', 52: encodeInteger(entries.length, 4) });
  return joinBytes(header, ...index, ...entries.map(({ bytes }) => bytes));
}

function encodeValue(value: number | string | Uint8Array): Uint8Array {
  if (typeof value === 'number') {
    return joinBytes('05 00 00 00', new Uint8Array(Float64Array.of(value).buffer));
  }
  const [type, bytes] = typeof value === 'string' ? [30, encodeLatin1(value)] : [65, value];
  return joinBytes(encodeInteger(type, 4), encodeInteger(bytes.length, 4), bytes);
}

function buildThreadRecord(stitchCount: number, chart: string, rgb: string): Uint8Array {
  return buildHeader(796, {
    8: encodeInteger(stitchCount, 4),
    20: encodeLatin1('Navy'),
    276: encodeLatin1(chart),
    532: encodeLatin1('0670'),
    792: rgb,
  });
}

export function buildImageStream(image: Uint8Array, declaredLength = image.length): Uint8Array {
  return joinBytes(encodeInteger(declaredLength, 4), zlibSync(image));
}

/** A 30 × 20 mm design of 120 stitches in two colors. `streams` replace those of the same name. */
export function buildEmb(streams: Record<string, Uint8Array> = {}): Uint8Array {
  const threadRecords = joinBytes(
    buildThreadRecord(100, 'Isacord 40', '1C 29 3D'),
    buildThreadRecord(20, 'PES', 'FF 00 00'),
  );
  return buildCompoundFile({
    [DESIGN_STREAM_NAME]: buildPropertySet({ 6: 120, 16: 3600, 17: 5400, 18: threadRecords }),
    '\x05SummaryInformation': buildPropertySet({ 2: 'Rose\0' }),
    TRUEVIEW_ICON: buildImageStream(JPEG_BYTES),
    ...streams,
  });
}
