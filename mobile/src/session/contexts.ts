import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { ApiClient } from '../api/client';
import type { ActiveAccount, SessionManager, SessionState } from './SessionManager';

export const SessionContext = createContext<SessionManager | null>(null);
export const ActiveAccountContext = createContext<ActiveAccount | null>(null);

export function useSessionManager(): SessionManager {
  const manager = useContext(SessionContext);
  if (!manager) throw new Error('useSessionManager was called outside SessionContext');
  return manager;
}

export function useSessionState(): SessionState {
  return useStore(useSessionManager().state);
}

export function useActiveAccount(): ActiveAccount {
  const account = useContext(ActiveAccountContext);
  if (!account) throw new Error('useActiveAccount was called while signed out');
  return account;
}

export function useApi(): ApiClient {
  return useActiveAccount().api;
}
