import type { Settings } from '../../settings';

export type StoreVerifiers = Record<string, never>;

export function createStoreVerifiers(_settings: Settings): StoreVerifiers {
  return {};
}
