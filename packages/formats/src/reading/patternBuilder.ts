import { CommandKind, createPattern, type PatternMetadata } from '@tambour/pattern';

import { assignAssumedColors, type ThreadEntry } from '../palettes/assumedColors';
import { MalformedDataError } from './byteCursor';
import { allocateCommands, compactCommands, growCommands } from './commandBuffer';
import { MAX_BLOCK_COUNT } from './limits';
import type { ReaderResult } from './readerResult';

/**
 * What implies a trim in a file that has no explicit one. `jumpRun`: three or more jumps after a
 * stitch. `jumpRunOrZeroJump`: also a shorter run that holds a zero-length jump.
 */
export type TrimInference = 'none' | 'jumpRun' | 'jumpRunOrZeroJump';

export interface HeaderFields {
  /** Indexed by thread slot. A slot without an entry gets an assumed color. */
  threads?: readonly (ThreadEntry | undefined)[];
  metadata?: PatternMetadata;
}

const TRIM_JUMP_COUNT = 3;

export function assertBlockCount(blockCount: number): void {
  if (blockCount > MAX_BLOCK_COUNT) {
    throw new MalformedDataError(`blockCount is ${blockCount}; the limit is ${MAX_BLOCK_COUNT}.`);
  }
}

/**
 * Collects decoded commands, in 0.1 mm with y down, and applies the rules that all formats share:
 * no empty color block, at most one trim between two stitches, and the command limit.
 *
 * Each block records a thread slot, which `build` resolves. The first slot is 0.
 */
export class PatternBuilder {
  private positionX = 0;
  private positionY = 0;
  private x: Float32Array;
  private y: Float32Array;
  private kinds: Uint8Array;
  private capacity: number;
  private commandCount = 0;
  /** The index after the last stitch, which is where the current travel starts. */
  private travelStartIndex = 0;
  private blockStartIndex = 0;
  private lastTrimIndex = -1;
  /** The `travelStartIndex` of the last travel that needs no further trim inference. */
  private classifiedTravelIndex = 0;
  private sequinCount = 0;
  private threadSlot = 0;
  private readonly closedBlockSlots: number[] = [];
  private readonly impliedTrimIndexes: number[] = [];
  private readonly trimInference: TrimInference;

  constructor(estimatedRecordCount: number, trimInference: TrimInference = 'none') {
    const { x, y, kinds } = allocateCommands(estimatedRecordCount);
    this.x = x;
    this.y = y;
    this.kinds = kinds;
    this.capacity = kinds.length;
    this.trimInference = trimInference;
  }

  /** The hot path of every reader. It writes no kind, because `CommandKind.stitch` is 0. */
  stitchBy(dx: number, dy: number): void {
    const index = this.commandCount;
    if (index === this.capacity) this.grow();
    this.x[index] = this.positionX += dx;
    this.y[index] = this.positionY += dy;
    this.travelStartIndex = this.commandCount = index + 1;
  }

  stitchTo(x: number, y: number): void {
    this.positionX = x;
    this.positionY = y;
    this.stitchBy(0, 0);
  }

  jumpBy(dx: number, dy: number): void {
    this.jumpTo(this.positionX + dx, this.positionY + dy);
    if (this.trimInference !== 'none') this.inferTrim(dx === 0 && dy === 0);
  }

  jumpTo(x: number, y: number): void {
    this.positionX = x;
    this.positionY = y;
    this.append(CommandKind.jump);
  }

  /** Applies the displacement of a trim or color-change record, which is usually zero. */
  moveBy(dx: number, dy: number): void {
    if (dx !== 0 || dy !== 0) this.jumpBy(dx, dy);
  }

  /** A sequin drop is stored as a jump that never implies a trim. */
  dropSequinBy(dx: number, dy: number): void {
    this.classifiedTravelIndex = this.travelStartIndex;
    this.sequinCount++;
    this.jumpBy(dx, dy);
  }

  /** True when a stitch was made since the block's start and since the last trim. */
  isThreadAttached(): boolean {
    return this.hasBlockStitch() && this.lastTrimIndex < this.travelStartIndex;
  }

  trim(): void {
    if (!this.isThreadAttached()) return;
    this.lastTrimIndex = this.commandCount;
    this.append(CommandKind.trim);
  }

  /** Advances to the next slot, also when the current block is empty. */
  changeColor(): void {
    this.selectThread(this.threadSlot + 1);
  }

  /** Starts a block with the same thread. */
  stop(): void {
    this.selectThread(this.threadSlot);
  }

  /** Starts a block with the thread of `threadSlot`, such as a needle number. */
  selectThread(threadSlot: number): void {
    if (this.hasBlockStitch()) {
      assertBlockCount(this.closedBlockSlots.push(this.threadSlot));
      this.append(CommandKind.colorChange);
      this.blockStartIndex = this.commandCount;
    }
    this.threadSlot = threadSlot;
  }

  build({
    isDamaged,
    threads = [],
    metadata,
  }: HeaderFields & { isDamaged: boolean }): ReaderResult {
    if (this.travelStartIndex === 0) return isDamaged ? null : { outcome: 'empty' };

    const isLastBlockEmpty = !this.hasBlockStitch();
    const slots = [...this.closedBlockSlots, ...(isLastBlockEmpty ? [] : [this.threadSlot])];
    const commands = compactCommands(
      { x: this.x, y: this.y, kinds: this.kinds },
      isLastBlockEmpty ? this.blockStartIndex - 1 : this.commandCount,
      this.lastTrimIndex === -1 ? this.impliedTrimIndexes : [],
    );
    const pattern = createPattern({
      ...commands,
      threads: assignAssumedColors(slots.map((slot) => threads[slot] ?? `slot ${slot}`)),
      metadata,
      sequinCount: this.sequinCount,
    });
    return { outcome: isDamaged ? 'damaged' : 'design', pattern };
  }

  private hasBlockStitch(): boolean {
    return this.travelStartIndex > this.blockStartIndex;
  }

  private inferTrim(isZeroLength: boolean): void {
    const { travelStartIndex } = this;
    if (travelStartIndex === this.classifiedTravelIndex || !this.hasBlockStitch()) return;
    if (
      this.commandCount - travelStartIndex >= TRIM_JUMP_COUNT ||
      (isZeroLength && this.trimInference === 'jumpRunOrZeroJump')
    ) {
      this.impliedTrimIndexes.push(travelStartIndex);
      this.classifiedTravelIndex = travelStartIndex;
    }
  }

  private append(kind: CommandKind): void {
    const index = this.commandCount++;
    if (index === this.capacity) this.grow();
    this.x[index] = this.positionX;
    this.y[index] = this.positionY;
    this.kinds[index] = kind;
  }

  private grow(): void {
    const { x, y, kinds } = growCommands({ x: this.x, y: this.y, kinds: this.kinds });
    this.x = x;
    this.y = y;
    this.kinds = kinds;
    this.capacity = kinds.length;
  }
}
