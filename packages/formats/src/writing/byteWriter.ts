import { encodeWindows1252 } from './headerText';

/** Collects header fields and record arrays. Integer methods take signed and unsigned values. */
export class ByteWriter {
  length = 0;
  private readonly chunks: ArrayLike<number>[] = [];
  private readonly isLittleEndian: boolean;

  constructor(byteOrder: 'littleEndian' | 'bigEndian' = 'littleEndian') {
    this.isLittleEndian = byteOrder === 'littleEndian';
  }

  writeBytes(bytes: ArrayLike<number>): this {
    this.chunks.push(bytes);
    this.length += bytes.length;
    return this;
  }

  /** One byte per character. */
  writeText(text: string): this {
    return this.writeBytes(encodeWindows1252(text));
  }

  writeInt16(...values: number[]): this {
    return this.writeNumbers(values, 2, 'setInt16');
  }

  writeInt32(...values: number[]): this {
    return this.writeNumbers(values, 4, 'setInt32');
  }

  writeFloat32(...values: number[]): this {
    return this.writeNumbers(values, 4, 'setFloat32');
  }

  writeZeros(byteCount: number): this {
    return this.writeBytes(new Uint8Array(byteCount));
  }

  padTo(length: number, value = 0): this {
    return this.writeBytes(new Uint8Array(length - this.length).fill(value));
  }

  toBytes(): Uint8Array {
    const bytes = new Uint8Array(this.length);
    let offset = 0;
    for (const chunk of this.chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return bytes;
  }

  private writeNumbers(
    values: number[],
    byteWidth: number,
    setter: 'setInt16' | 'setInt32' | 'setFloat32',
  ): this {
    const view = new DataView(new ArrayBuffer(values.length * byteWidth));
    values.forEach((value, index) => view[setter](index * byteWidth, value, this.isLittleEndian));
    return this.writeBytes(new Uint8Array(view.buffer));
  }
}
