import type { Billing, KeyValueStorage, PurchaseResult } from '../../mobile/src/device/types';

export function createLocalBilling(
  _storage: KeyValueStorage,
  _getOutcome: () => PurchaseResult['status'] = () => 'purchased',
): Billing | undefined {
  return undefined;
}
