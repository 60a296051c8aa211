import { skipToken, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { MS_PER_MINUTE } from '@vencejo/core';
import { useDevice } from '../../../device';
import { useActiveAccount } from '../../../session';
import { resumePurchase } from '../purchases';
import type { PurchaseOutcome, PurchaseScope } from '../purchases';

export const OPEN_PURCHASE_QUERY_KEY = ['openPurchase'];

/** Undefined in a build without store billing. */
export function usePurchaseScope(): PurchaseScope | undefined {
  const { billing, storage } = useDevice();
  const { api, store, sync } = useActiveAccount();
  return billing && { api, store, sync, billing, storage };
}

/** Resumes the open purchase on mounting, on reconnecting and on returning to the app. */
export function useOpenPurchase(): UseQueryResult<PurchaseOutcome | null> {
  const scope = usePurchaseScope();
  return useQuery({
    queryKey: OPEN_PURCHASE_QUERY_KEY,
    queryFn: scope ? () => resumePurchase(scope) : skipToken,
    refetchInterval: query => query.state.data === 'unconfirmed' && MS_PER_MINUTE,
  });
}
