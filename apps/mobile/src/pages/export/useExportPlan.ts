import { useDeferredValue, useMemo } from 'react';

import {
  createExportPlan,
  type ExportChoices,
  type ExportPlan,
  type ExportSource,
} from './exportPlan';

interface DeferredPlan {
  /** Null until the first plan is ready. */
  plan: ExportPlan | null;
  /** True while `plan` lags behind the arguments. */
  isPending: boolean;
}

/** Planning encodes every stitch, so it runs after a new choice is drawn. `source` must be memoized. */
export function useExportPlan(
  source: ExportSource,
  { format, isCentered, usesMatchedThreads, forcesPesVersion1 }: ExportChoices,
): DeferredPlan {
  const input = useMemo(
    () => ({ source, choices: { format, isCentered, usesMatchedThreads, forcesPesVersion1 } }),
    [source, format, isCentered, usesMatchedThreads, forcesPesVersion1],
  );
  const deferredInput = useDeferredValue<typeof input | null>(input, null);
  const plan = useMemo(
    () => deferredInput && createExportPlan(deferredInput.source, deferredInput.choices),
    [deferredInput],
  );
  return { plan, isPending: deferredInput !== input };
}
