import { useRef, useState } from 'react';

import { showMessage } from './messages/showMessage';

interface AsyncAction {
  isRunning: boolean;
  /** Ignored while an earlier call is running. A rejection shows `failureMessage`. */
  run(action: () => Promise<void>, failureMessage: string): void;
}

/** Guards a button's asynchronous work against double taps and unreported failures. */
export function useAsyncAction(): AsyncAction {
  const [isRunning, setIsRunning] = useState(false);
  // State updates too late to stop a second tap in the same frame.
  const isRunningRef = useRef(false);

  function run(action: () => Promise<void>, failureMessage: string): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    action()
      .catch((error: unknown) => {
        console.warn('Action failed.', error);
        showMessage({ tone: 'error', text: failureMessage });
      })
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { isRunning, run };
}
