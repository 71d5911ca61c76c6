/** Thrown when a structure lies outside the data or contradicts its format. */
export class MalformedDataError extends Error {}

/** Returns the result of `parse`, or null when it throws `MalformedDataError`. */
export function parseOrNull<Result>(parse: () => Result): Result | null {
  try {
    return parse();
  } catch (error) {
    if (error instanceof MalformedDataError) return null;
    throw error;
  }
}

export type ByteOrder = 'littleEndian' | 'bigEndian';

/** Sequential, bounds-checked access for headers. Stitch loops index the bytes directly. */
export class ByteCursor {
  readonly bytes: Uint8Array;
  offset: number;
  readonly isLittleEndian: boolean;
  private readonly view: DataView;

  constructor(bytes: Uint8Array, offset = 0, byteOrder: ByteOrder = 'littleEndian') {
    this.bytes = bytes;
    this.offset = offset;
    this.view = createDataView(bytes);
    this.isLittleEndian = byteOrder === 'littleEndian';
  }

  /** Advances by `byteCount` and returns the offset before the advance. */
  skip(byteCount: number): number {
    const { offset, bytes } = this;
    if (offset < 0 || byteCount < 0 || offset + byteCount > bytes.length) {
      throw new MalformedDataError(
        `Cannot read ${byteCount} bytes at offset ${offset}; the data has ${bytes.length}.`,
      );
    }
    this.offset += byteCount;
    return offset;
  }

  /** Returns a view, not a copy. */
  readBytes(byteCount: number): Uint8Array {
    return this.bytes.subarray(this.skip(byteCount), this.offset);
  }

  readUint8(): number {
    return this.bytes[this.skip(1)];
  }

  readUint16(): number {
    return this.view.getUint16(this.skip(2), this.isLittleEndian);
  }

  readInt16(): number {
    return this.view.getInt16(this.skip(2), this.isLittleEndian);
  }

  readUint32(): number {
    return this.view.getUint32(this.skip(4), this.isLittleEndian);
  }

  readInt32(): number {
    return this.view.getInt32(this.skip(4), this.isLittleEndian);
  }

  readFloat64(): number {
    return this.view.getFloat64(this.skip(8), this.isLittleEndian);
  }

  /** Reads `count` items. Memory grows with the items read, so `count` may be untrusted. */
  readList<Item>(count: number, readItem: () => Item): Item[] {
    const items: Item[] = [];
    while (items.length < count) items.push(readItem());
    return items;
  }

  /** Consumes `tag`, whose character codes are byte values. */
  expectTag(tag: string): void {
    if (!hasTag(this.bytes, tag, this.skip(tag.length))) {
      throw new MalformedDataError(`Expected ${JSON.stringify(tag)} before offset ${this.offset}.`);
    }
  }
}

/** True when the bytes at `offset` equal the character codes of `tag`. */
export function hasTag(bytes: Uint8Array, tag: string, offset = 0): boolean {
  for (let index = 0; index < tag.length; index++) {
    if (bytes[offset + index] !== tag.charCodeAt(index)) return false;
  }
  return true;
}

export function readUint8At(bytes: Uint8Array, offset: number): number {
  return new ByteCursor(bytes, offset).readUint8();
}

/** Little-endian. */
export function readUint16At(bytes: Uint8Array, offset: number): number {
  return new ByteCursor(bytes, offset).readUint16();
}

/** Little-endian. */
export function readUint32At(bytes: Uint8Array, offset: number): number {
  return new ByteCursor(bytes, offset).readUint32();
}

export function createDataView({ buffer, byteOffset, length }: Uint8Array): DataView {
  return new DataView(buffer, byteOffset, length);
}

export function createSignedView({ buffer, byteOffset, length }: Uint8Array): Int8Array {
  return new Int8Array(buffer, byteOffset, length);
}

export function isAllZero(bytes: Uint8Array): boolean {
  return bytes.every((byte) => byte === 0);
}

/** Parses a listing such as `2E 82 E4`. */
export function parseHexBytes(listing: string): Uint8Array {
  return Uint8Array.from(listing.match(/[0-9A-F]{2}/gi) ?? [], (digits) => parseInt(digits, 16));
}
