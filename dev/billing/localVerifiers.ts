import type { StoreVerifiers } from '../../server/src/providers/stores';

export function createLocalVerifiers(): StoreVerifiers {
  return {};
}
