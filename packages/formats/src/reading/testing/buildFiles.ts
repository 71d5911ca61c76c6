import {
  buildHeader,
  encodeBigEndian,
  encodeInteger,
  encodeLatin1,
  joinBytes,
  packBits,
  type BytePart,
} from './buildBytes';

export function buildDst(records: BytePart, headerText = 'LA:Rose\rPD:******\r\x1A'): Uint8Array {
  return joinBytes(buildHeader(512, { 0: encodeLatin1(headerText) }, 0x20), records);
}

export interface PecOptions {
  colorIndexes?: number[];
  isFromBrother?: boolean;
}

/** The icons have no pixels, so the block ends with its records. */
export function buildPecBlock(records: BytePart, options: PecOptions = {}): Uint8Array {
  const { colorIndexes = [5, 2], isFromBrother = false } = options;
  const fields = {
    0: encodeLatin1('LA:Rose'),
    34: '00 00',
    40: isFromBrother ? '64' : '20',
    48: Uint8Array.of(colorIndexes.length - 1, ...colorIndexes),
    514: encodeInteger(16 + joinBytes(records).length, 3),
  };
  return joinBytes(buildHeader(528, fields, 0x20), records);
}

export function buildPec(records: BytePart, options?: PecOptions): Uint8Array {
  return joinBytes(encodeLatin1('#PEC0001'), buildPecBlock(records, options));
}

/** `editorSection` starts at offset 16. */
export function buildPes(version: string, editorSection: BytePart, pecBlock: BytePart): Uint8Array {
  const pecOffset = encodeInteger(16 + joinBytes(editorSection).length, 4);
  const signature = encodeLatin1(`#PES${version}`);
  return joinBytes(signature, pecOffset, '01 00 30 31', editorSection, pecBlock);
}

export function buildJef(
  records: BytePart,
  colorIndexes = [1, 2],
  extra: BytePart = '',
): Uint8Array {
  const lists = joinBytes(
    ...colorIndexes.map((index) => encodeInteger(index, 4)),
    ...colorIndexes.map(() => '0D 00 00 00'),
    extra,
  );
  const header = buildHeader(0x74, {
    0: encodeInteger(0x74 + lists.length, 4),
    0x18: encodeInteger(colorIndexes.length, 4),
  });
  return joinBytes(header, lists, records);
}

export interface Vp3Block {
  /** In 0.001 mm with y up, relative to the design's center. */
  start: [number, number];
  rgb: string;
  records: string;
}

/** Each design's center is at (`centerX`, 0). Only the record sections have their true length. */
export function buildVp3(...designs: { centerX: number; blocks: Vp3Block[] }[]): Uint8Array {
  const designParts = designs.flatMap(({ centerX, blocks }) => [
    joinBytes('00 03 00 00 00 00 00', encodeBigEndian(centerX, 4), new Uint8Array(59)),
    encodeBigEndian(blocks.length, 2),
    ...blocks.map(buildVp3Block),
  ]);
  return joinBytes(
    encodeLatin1('%vsm%\0\0\0'),
    buildHeader(32, { 0: '00 02 00' }),
    encodeBigEndian(designs.length, 2),
    ...designParts,
  );
}

function buildVp3Block({ start, rgb, records }: Vp3Block): Uint8Array {
  return joinBytes(
    '00 05 00 00 00 00 00',
    ...start.map((coordinate) => encodeBigEndian(coordinate, 4)),
    `01 00 ${rgb} 00 00 00 05 28`,
    encodeLatin1('\0\x041147\0\x05Gr\xC3\xBCn\0\x05Sulky'),
    new Uint8Array(8),
    '00 01 00',
    encodeBigEndian(3 + joinBytes(records).length, 4),
    `0A F6 00 ${records} 00`,
  );
}

export function buildVp4Chunk(tag: string, ...parts: BytePart[]): Uint8Array {
  const content = joinBytes(...parts);
  return joinBytes(encodeLatin1(tag), '00 00 00 00', encodeInteger(content.length, 4), content);
}

export function buildShv(blockTable: string, records: string, banner = 'Viking'): Uint8Array {
  return joinBytes(
    buildHeader(86, { 0: encodeLatin1(banner) }),
    encodeLatin1('\x04Rose'),
    '01 03 00 00 00 00 00 00',
    encodeInteger(joinBytes(blockTable).length / 14, 1),
    buildHeader(18, { 0: 'C4 28' }),
    blockTable,
    records,
  );
}

/** A compressed stream of one block, in which every byte is its own 8-bit code. */
export function buildLiteralStream(listing: string): Uint8Array {
  const bytes = joinBytes(listing);
  const lengthTable = [10, 10] as const;
  const symbolTable = [256, 9] as const;
  const distanceTable = [0, 10] as const;
  const symbols = Array.from(bytes, (byte) => [byte, 8] as const);
  return packBits([[bytes.length, 16], lengthTable, symbolTable, distanceTable, ...symbols]);
}

/** A HUS or VIP file with two colors. `streams` are the commands, dx and dy. */
export function buildHusContainer(
  signature: string,
  colors: string,
  recordCount: number,
  streams: readonly Uint8Array[],
): Uint8Array {
  const commandOffset = 0x2a + joinBytes(colors).length;
  const xOffset = commandOffset + streams[0].length;
  const header = buildHeader(0x2a, {
    0: signature,
    4: encodeInteger(recordCount, 4),
    8: '02',
    0x14: encodeInteger(commandOffset, 4),
    0x18: encodeInteger(xOffset, 4),
    0x1c: encodeInteger(xOffset + streams[1].length, 4),
  });
  return joinBytes(header, colors, ...streams);
}

export function buildXxx(
  records: BytePart,
  headerParts: Record<number, BytePart> = {},
): Uint8Array {
  return joinBytes(buildHeader(0x100, { 0x17: '07', ...headerParts }), records);
}
