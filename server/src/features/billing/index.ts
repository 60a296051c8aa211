import type { AppContext } from '../../context';
import type { StoreVerifiers } from '../../providers/stores';
import type { ServerFeature } from '../feature';

export function createBillingFeature(
  _context: AppContext,
  _storeVerifiers: StoreVerifiers,
): ServerFeature {
  return {};
}
