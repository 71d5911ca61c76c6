import { ByteCursor, MalformedDataError, parseOrNull, readUint32At } from '../byteCursor';
import { decodeText } from '../headerText';

export const COMPOUND_FILE_SIGNATURE = '\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1';

const HEADER_FAT_SECTOR_COUNT = 109;
const MINI_SECTOR_LENGTH = 64;
const MINI_STREAM_CUTOFF = 4096;
const DIRECTORY_ENTRY_LENGTH = 128;
const MAX_DIRECTORY_ENTRY_COUNT = 4096;
const STREAM_ENTRY = 2;
const END_OF_CHAIN = 0xfffffffe;

interface DirectoryEntry {
  name: string;
  type: number;
  firstSector: number;
  byteLength: number;
}

/** Equal-sized sectors, and the allocation table that holds the successor of each. */
interface SectorStore {
  sectors: Uint8Array;
  sectorLength: number;
  table: Uint8Array;
}

/** Returns the named stream, or null when it is absent or damaged. */
type StreamReader = (name: string) => Uint8Array | null;

/**
 * Opens an [MS-CFB] container. Streams are copied on demand and no chain can outgrow the file.
 * The `cfb` package offers neither: it follows a cyclic directory until memory runs out, and
 * without Node's Buffer it holds the file as arrays of numbers, at about 20 times its size.
 */
export function openCompoundFile(bytes: Uint8Array): StreamReader {
  const sectorShift = new ByteCursor(bytes, 0x1e).readUint16();
  if (sectorShift !== 9 && sectorShift !== 12) {
    throw new MalformedDataError(`sectorShift is ${sectorShift}; expected 9 or 12.`);
  }
  const sectorLength = 1 << sectorShift;
  const sectors = bytes.subarray(sectorLength);
  const table = joinSectors(sectors, sectorLength, listFatSectors(bytes, sectorLength));
  const store = { sectors, sectorLength, table };
  const entries = parseDirectory(readChain(store, readUint32At(bytes, 0x30)));

  const openMiniStore = (): SectorStore => ({
    // The first entry is the root, whose stream holds the mini sectors.
    sectors: readChain(store, entries[0].firstSector),
    sectorLength: MINI_SECTOR_LENGTH,
    table: readChain(store, readUint32At(bytes, 0x3c)),
  });

  return (name) => {
    const entry = entries.find((other) => other.name === name && other.type === STREAM_ENTRY);
    if (!entry) return null;
    return parseOrNull(() => {
      const entryStore = entry.byteLength < MINI_STREAM_CUTOFF ? openMiniStore() : store;
      return new ByteCursor(readChain(entryStore, entry.firstSector)).readBytes(entry.byteLength);
    });
  };
}

/** The header lists the first FAT sectors. Each DIFAT sector lists more, then names its successor. */
function listFatSectors(bytes: Uint8Array, sectorLength: number): number[] {
  const fatSectorCount = Math.min(readUint32At(bytes, 0x2c), bytes.length / sectorLength);
  const cursor = new ByteCursor(bytes, 0x4c);
  const fatSectors = cursor.readList(HEADER_FAT_SECTOR_COUNT, () => cursor.readUint32());
  cursor.offset = 0x44;
  while (fatSectors.length < fatSectorCount) {
    cursor.offset = (cursor.readUint32() + 1) * sectorLength;
    fatSectors.push(...cursor.readList(sectorLength / 4 - 1, () => cursor.readUint32()));
  }
  return fatSectors.slice(0, fatSectorCount);
}

function readChain({ sectors, sectorLength, table }: SectorStore, firstSector: number): Uint8Array {
  const sectorCount = Math.ceil(sectors.length / sectorLength);
  const chain: number[] = [];
  for (
    let sector = firstSector;
    sector !== END_OF_CHAIN;
    sector = readUint32At(table, sector * 4)
  ) {
    if (sector >= sectorCount || chain.push(sector) > sectorCount) {
      throw new MalformedDataError(`The chain from sector ${firstSector} is cut short or cyclic.`);
    }
  }
  return joinSectors(sectors, sectorLength, chain);
}

function joinSectors(sectors: Uint8Array, sectorLength: number, chain: number[]): Uint8Array {
  const joined = new Uint8Array(chain.length * sectorLength);
  chain.forEach((sector, index) => {
    const offset = sector * sectorLength;
    joined.set(sectors.subarray(offset, offset + sectorLength), index * sectorLength);
  });
  return joined;
}

function parseDirectory(directory: Uint8Array): DirectoryEntry[] {
  const cursor = new ByteCursor(directory);
  const entryCount = Math.min(directory.length / DIRECTORY_ENTRY_LENGTH, MAX_DIRECTORY_ENTRY_COUNT);
  return cursor.readList(entryCount, () => {
    const entry = cursor.readBytes(DIRECTORY_ENTRY_LENGTH);
    return {
      name: decodeText(entry.subarray(0, 0x40), 'utf-16le').split('\0', 1)[0],
      type: entry[0x42],
      firstSector: readUint32At(entry, 0x74),
      byteLength: readUint32At(entry, 0x78),
    };
  });
}
