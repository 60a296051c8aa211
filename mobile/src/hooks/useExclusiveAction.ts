import { useRef, useState } from 'react';
import { showErrorToast } from '../feedback';

/**
 * Ignores calls while the promise that `action` returned is pending, and reports its rejection in
 * a toast. The lock is a ref, because state would admit a second tap in the same frame.
 */
export function useExclusiveAction(action: () => unknown): {
  runAction(): void;
  isPending: boolean;
} {
  const isLocked = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function runAction(): void {
    if (isLocked.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    isLocked.current = true;
    setIsPending(true);
    void result.catch(showErrorToast).finally(() => {
      isLocked.current = false;
      setIsPending(false);
    });
  }

  return { runAction, isPending };
}
