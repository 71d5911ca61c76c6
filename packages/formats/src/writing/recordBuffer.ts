import { CommandKind } from '@tambour/pattern';
import { MAX_COMMAND_COUNT } from '../reading/limits';
import { assertFormatLimit } from './designWriteError';
import type { RecordArrays } from './formatWriter';

/** Growable parallel arrays of records, up to the number that a reader accepts. */
export class RecordBuffer {
  length = 0;
  private capacity = 0;
  private dx = new Int16Array(0);
  private dy = new Int16Array(0);
  private kinds = new Uint8Array(0);

  constructor(expectedLength: number) {
    this.resize(expectedLength);
  }

  append(kind: CommandKind, dx: number, dy: number): void {
    const index = this.length++;
    if (index === this.capacity) {
      assertFormatLimit('recordCount', this.length, MAX_COMMAND_COUNT);
      this.resize(index * 2);
    }
    this.dx[index] = dx;
    this.dy[index] = dy;
    this.kinds[index] = kind;
  }

  /** Appends a move as `pieceCount` near-equal records that sum to it; all but the last are jumps. */
  appendPieces(lastKind: CommandKind, dx: number, dy: number, pieceCount: number): void {
    const { jump } = CommandKind;
    let coveredX = 0;
    let coveredY = 0;
    for (let piece = 1; piece < pieceCount; piece++) {
      const endX = Math.round((dx * piece) / pieceCount);
      const endY = Math.round((dy * piece) / pieceCount);
      this.append(jump, endX - coveredX, endY - coveredY);
      coveredX = endX;
      coveredY = endY;
    }
    this.append(lastKind, dx - coveredX, dy - coveredY);
  }

  toArrays(): RecordArrays {
    return {
      dx: this.dx.subarray(0, this.length),
      dy: this.dy.subarray(0, this.length),
      kinds: this.kinds.subarray(0, this.length),
    };
  }

  private resize(capacity: number): void {
    const { dx, dy, kinds } = this;
    this.capacity = Math.min(capacity, MAX_COMMAND_COUNT);
    this.dx = new Int16Array(this.capacity);
    this.dy = new Int16Array(this.capacity);
    this.kinds = new Uint8Array(this.capacity);
    this.dx.set(dx);
    this.dy.set(dy);
    this.kinds.set(kinds);
  }
}
