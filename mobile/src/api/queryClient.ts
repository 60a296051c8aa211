import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Connectivity } from '../device';
import { ApiError } from './errors';

function shouldRetry(failureCount: number, error: unknown): boolean {
  const isClientError = error instanceof ApiError && error.status !== null && error.status < 500;
  return failureCount < 1 && !isClientError && onlineManager.isOnline();
}

export function createQueryClient(): QueryClient {
  // `always` makes an offline request fail at once, where the default would leave it pending.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: shouldRetry },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Feeds React Query's online and focus managers, which the whole app reads. */
export function connectQueryManagers(connectivity: Connectivity): void {
  onlineManager.setEventListener(setOnline => connectivity.subscribe(setOnline));
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}
