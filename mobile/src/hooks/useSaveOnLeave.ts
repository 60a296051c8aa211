import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/** Calls `saveInput` when the app goes to the background and when the component unmounts. */
export function useSaveOnLeave(saveInput: () => void): void {
  const saveLatestInput = useEffectEvent(saveInput);
  useEffect(() => {
    const unsubscribe = focusManager.subscribe(isFocused => {
      if (!isFocused) saveLatestInput();
    });
    return () => {
      unsubscribe();
      saveLatestInput();
    };
  }, []);
}
