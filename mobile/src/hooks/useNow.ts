import { focusManager } from '@tanstack/react-query';
import { MS_PER_MINUTE } from '@vencejo/core';
import { useEffect, useState } from 'react';

/** Epoch milliseconds, updated every `intervalMs` and when the app returns to the foreground. */
export function useNow(intervalMs = MS_PER_MINUTE): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const updateNow = (): void => setNowMs(Date.now());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = focusManager.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);
  return nowMs;
}
