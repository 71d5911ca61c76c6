import type { SkSurface } from '@shopify/react-native-skia';

export type RenderPriority = 'interactive' | 'background';

/**
 * A computation that can be suspended at each `yield`. Cancellation runs its `finally` blocks
 * synchronously, so they are where it disposes its Skia objects.
 */
export type RenderSteps<Result> = Generator<void, Result, void>;

/** Has exclusive use of the surface until it returns. A preempted job is started again. */
export type RenderJob<Result> = (surface: SkSurface) => RenderSteps<Result>;

export interface RenderJobOptions {
  priority: RenderPriority;
  signal?: AbortSignal;
}

interface QueueEntry {
  priority: RenderPriority;
  /** Runs one step, and returns true when the job has settled. */
  runStep(): boolean;
  /** Discards the progress made so far. */
  reset(): void;
}

/** Steps run back to back for this long before the queue returns to the event loop. */
const SLICE_DURATION_MS = 8;

/** Runs jobs one at a time on one lazily created surface; interactive jobs preempt the others. */
export class RenderQueue {
  private surface: SkSurface | null = null;
  private entries: QueueEntry[] = [];
  private activeEntry: QueueEntry | null = null;
  private timer: ReturnType<typeof setTimeout> | null = null;

  constructor(private readonly createSurface: () => SkSurface) {}

  getSurface(): SkSurface {
    this.surface ??= this.createSurface();
    return this.surface;
  }

  /** Rejects with the job's error, or with an error named `AbortError` when `signal` aborts. */
  enqueue<Result>(job: RenderJob<Result>, { priority, signal }: RenderJobOptions): Promise<Result> {
    return new Promise((resolve, reject) => {
      let steps: RenderSteps<Result | undefined> | null = null;
      const removeEntry = () => {
        signal?.removeEventListener('abort', abortEntry);
        this.entries = this.entries.filter((other) => other !== entry);
      };
      const abortEntry = () => {
        removeEntry();
        entry.reset();
        reject(Object.assign(new Error('The render job was aborted.'), { name: 'AbortError' }));
      };
      const entry: QueueEntry = {
        priority,
        reset: () => {
          steps?.return(undefined);
          steps = null;
        },
        runStep: () => {
          try {
            steps ??= job(this.getSurface());
            const step = steps.next();
            if (!step.done) return false;
            resolve(step.value as Result);
          } catch (error) {
            reject(error);
          }
          removeEntry();
          return true;
        },
      };

      if (signal?.aborted) return abortEntry();
      signal?.addEventListener('abort', abortEntry);
      this.entries.push(entry);
      this.scheduleSlice();
    });
  }

  private scheduleSlice(): void {
    if (this.entries.length > 0) this.timer ??= setTimeout(() => this.runSlice(), 0);
  }

  private runSlice(): void {
    this.timer = null;
    if (this.entries.length === 0) return;
    const entry =
      this.entries.find(({ priority }) => priority === 'interactive') ?? this.entries[0];
    if (entry !== this.activeEntry) this.activeEntry?.reset();

    const endTimeMs = Date.now() + SLICE_DURATION_MS;
    let isSettled = entry.runStep();
    while (!isSettled && Date.now() < endTimeMs) isSettled = entry.runStep();
    this.activeEntry = isSettled ? null : entry;
    this.scheduleSlice();
  }
}
