const SLICE_DURATION_MS = 30;

/** Awaited between units of work. Rejects with an error named `AbortError` after cancellation. */
export type Checkpoint = () => Promise<void>;

/** The checkpoint returns to the event loop once per time slice, so that input is handled. */
export function createCheckpoint(signal: AbortSignal): Checkpoint {
  let sliceStartMs = Date.now();
  return async () => {
    if (Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
    if (signal.aborted) {
      throw Object.assign(new Error('The signal was aborted.'), { name: 'AbortError' });
    }
  };
}
