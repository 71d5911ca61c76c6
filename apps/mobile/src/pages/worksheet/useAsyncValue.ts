import { useEffect, useState } from 'react';

export type AsyncValue<Value> =
  | { status: 'loading' }
  | { status: 'failed'; retry: () => void }
  | { status: 'ready'; value: Value };

export type Loader<Value> = (signal: AbortSignal) => Promise<Value>;

/** Calls a memoized `load` once it is non-null and enabled, and keeps the result until it changes. */
export function useAsyncValue<Value>(
  load: Loader<Value> | null,
  isEnabled = true,
): AsyncValue<Value> {
  const [settled, setSettled] = useState<{ load: Loader<Value>; result: AsyncValue<Value> } | null>(
    null,
  );
  const result = settled?.load === load ? settled.result : null;
  const shouldLoad = isEnabled && result === null;

  useEffect(() => {
    if (load === null || !shouldLoad) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    load(signal).then(
      (value) => {
        if (!signal.aborted) setSettled({ load, result: { status: 'ready', value } });
      },
      (error: unknown) => {
        if (signal.aborted) return;
        console.warn('Loading failed.', error);
        setSettled({ load, result: { status: 'failed', retry: () => setSettled(null) } });
      },
    );
    return () => controller.abort();
  }, [load, shouldLoad]);

  return result ?? { status: 'loading' };
}
