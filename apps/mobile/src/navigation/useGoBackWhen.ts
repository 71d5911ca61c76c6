import { useEffect } from 'react';

import { useGoBack } from './useGoBack';

/** Closes the page after the render in which `isFinished` is true, when its guard no longer blocks. */
export function useGoBackWhen(isFinished: boolean): void {
  const goBack = useGoBack();
  useEffect(() => {
    if (isFinished) goBack();
  }, [isFinished, goBack]);
}
