import { createContext, useContext } from 'react';
import type { AirspaceCache } from '../cache/AirspaceCache';

export const AirspaceCacheContext = createContext<AirspaceCache | null>(null);

export function useAirspaceCache(): AirspaceCache {
  const cache = useContext(AirspaceCacheContext);
  if (!cache) throw new Error('useAirspaceCache was called outside AirspaceProvider');
  return cache;
}
