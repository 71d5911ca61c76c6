import { UNITS_PER_MM, type PatternThread } from '@tambour/pattern';
import { ByteWriter } from '../byteWriter';
import { DEFAULT_LIMITS } from '../defaultLimits';
import type { EncodedDesign, FormatWriter } from '../formatWriter';
import { snapToJefPalette } from '../paletteSnapping';
import { encodeBytePairRecords, type EscapeCodes } from './bytePairRecords';

const FIXED_HEADER_LENGTH = 0x74;
const VERSION = 0x14;
const THREAD_TYPE = 0x0d;
const STOP_INDEX = 0;
const END_RECORD = [0x80, 0x10];
const ZERO_LENGTH_JUMP = [0x80, 0x02, 0x00, 0x00];

const ESCAPE_CODES: EscapeCodes = {
  jump: [0x80, 0x02],
  // JEF has no trim code; machines trim after three jumps.
  trim: [...ZERO_LENGTH_JUMP, ...ZERO_LENGTH_JUMP, ...ZERO_LENGTH_JUMP],
  colorChange: [0x80, 0x01, 0x00, 0x00],
};

interface Hoop {
  code: number;
  widthMm: number;
  heightMm: number;
}

const HOOP_110_BY_110: Hoop = { code: 0, widthMm: 110, heightMm: 110 };
const HOOP_50_BY_50: Hoop = { code: 1, widthMm: 50, heightMm: 50 };
const HOOP_140_BY_200: Hoop = { code: 2, widthMm: 140, heightMm: 200 };
const HOOP_126_BY_110: Hoop = { code: 3, widthMm: 126, heightMm: 110 };
const LARGEST_HOOP: Hoop = { code: 4, widthMm: 200, heightMm: 200 };
const SELECTABLE_HOOPS = [HOOP_50_BY_50, HOOP_126_BY_110, HOOP_140_BY_200];
/** The last one stands for the custom hoop. */
const MARGIN_HOOPS = [HOOP_110_BY_110, HOOP_50_BY_50, HOOP_140_BY_200, HOOP_140_BY_200];

/** The distances from the left, top, right and bottom extents to the hoop; null when one is negative. */
function computeMargins(extents: number[], { widthMm, heightMm }: Hoop): number[] | null {
  const margins = extents.map(
    (extent, side) => ((side % 2 === 0 ? widthMm : heightMm) * UNITS_PER_MM) / 2 - extent,
  );
  return margins.every((margin) => margin >= 0) ? margins : null;
}

/** Machines ignore a change to the same index, so a repeated index is written as a stop. */
function listColorIndexes(threads: readonly PatternThread[]): number[] {
  let previousIndex = STOP_INDEX;
  return snapToJefPalette(threads).map(({ index }) => {
    previousIndex = index === previousIndex ? STOP_INDEX : index;
    return previousIndex;
  });
}

/** `YYYYMMDDhhmmss` in local time. */
function formatTimestamp(date: Date): string {
  const calendarFields = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  const clockFields = [date.getHours(), date.getMinutes(), date.getSeconds()];
  return [...calendarFields, ...clockFields].map((field) => `${field}`.padStart(2, '0')).join('');
}

function writeJef(design: EncodedDesign, createdAt: Date): Uint8Array {
  const { threads, bounds } = design;
  const records = encodeBytePairRecords(design, ESCAPE_CODES);
  const extents = [-bounds.minX, -bounds.minY, bounds.maxX, bounds.maxY].map((extent) =>
    Math.max(extent, 0),
  );
  const hoop = SELECTABLE_HOOPS.find((candidate) => computeMargins(extents, candidate) !== null);
  const margins = MARGIN_HOOPS.flatMap(
    (marginHoop) => computeMargins(extents, marginHoop) ?? [-1, -1, -1, -1],
  );
  return new ByteWriter()
    .writeInt32(FIXED_HEADER_LENGTH + 8 * threads.length, VERSION)
    .writeText(formatTimestamp(createdAt))
    .writeZeros(2)
    .writeInt32(threads.length, (records.length + END_RECORD.length) / 2)
    .writeInt32((hoop ?? LARGEST_HOOP).code, ...extents, ...margins)
    .writeInt32(...listColorIndexes(threads))
    .writeInt32(...threads.map(() => THREAD_TYPE))
    .writeBytes(records)
    .writeBytes(END_RECORD)
    .toBytes();
}

export const JEF_WRITER: FormatWriter = {
  write: writeJef,
  machineLabel: 'Janome, Elna',
  limits: { ...DEFAULT_LIMITS, trimJumpCount: 3, maxBlockCount: 1000 },
  colorStorage: { kind: 'palette', snapThreads: snapToJefPalette },
  threadTextField: null,
  metadataFields: {},
  storesStops: true,
  storesMachineFunctions: false,
  maxHoopSideMm: LARGEST_HOOP.widthMm,
};
