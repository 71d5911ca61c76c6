import { useState } from 'react';

import { listSameColorIndexes, setOverride } from '../../designs/threadEdits';
import type { DesignThread, ThreadOverride } from '../../types/design';

type RecolorScope = 'step' | 'color';

interface StepEdit {
  /** The steps that had this step's color when editing began. */
  sameColorIndexes: readonly number[];
  /** The steps that a recolor changes. */
  targetIndexes: readonly number[];
  scope: RecolorScope;
  changeScope(scope: RecolorScope): void;
  /** Null restores the file's color. */
  changeOverride(override: ThreadOverride | null): void;
}

/** Every edit starts from `initialThreads`, so narrowing the scope restores the other steps. */
export function useStepEdit(
  initialThreads: readonly DesignThread[],
  threadIndex: number,
  onChange: (threads: DesignThread[]) => void,
): StepEdit {
  const [scope, setScope] = useState<RecolorScope>('step');
  const [selection, setSelection] = useState<{ override: ThreadOverride | null } | null>(null);
  const sameColorIndexes = listSameColorIndexes(initialThreads, threadIndex);
  const listTargetIndexes = (targetScope: RecolorScope): number[] =>
    targetScope === 'color' ? sameColorIndexes : [threadIndex];

  return {
    sameColorIndexes,
    targetIndexes: listTargetIndexes(scope),
    scope,
    changeScope: (nextScope) => {
      setScope(nextScope);
      if (selection === null) return;
      onChange(setOverride(initialThreads, listTargetIndexes(nextScope), selection.override));
    },
    changeOverride: (override) => {
      setSelection({ override });
      onChange(setOverride(initialThreads, listTargetIndexes(scope), override));
    },
  };
}
