import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { PaidPlanId, PlanId } from '@vencejo/core';
import { useDevice } from '../../../device';
import { useIsOnline } from '../../../hooks';
import { LOCALES, useLanguage } from '../../../i18n';
import { isOpenOutcome, purchasePlan, restorePurchases } from '../purchases';
import type { PurchaseOutcome, PurchaseScope } from '../purchases';
import { OPEN_PURCHASE_QUERY_KEY, useOpenPurchase, usePurchaseScope } from './useOpenPurchase';

export type CheckoutNotice = PurchaseOutcome | 'noBilling' | 'offline' | 'noPrice';
export type PlanPrices = Partial<Record<PlanId, string>>;

export interface Checkout {
  /** Formatted monthly prices, for the plans that the store offers. */
  prices: PlanPrices;
  notice: CheckoutNotice | null;
  canPurchase: boolean;
  canRestore: boolean;
  onPurchase(planId: PaidPlanId): Promise<unknown>;
  onRestore(): Promise<unknown>;
  /** Asks again for the prices and for the confirmation of a paid purchase. */
  onRetry(): Promise<unknown>;
}

function usePlanPrices(): { prices: PlanPrices; isLoading: boolean; refetch(): Promise<unknown> } {
  const { billing } = useDevice();
  const locale = LOCALES[useLanguage()];
  const {
    data: offers = [],
    isLoading,
    refetch,
  } = useQuery({
    queryKey: ['planPrices'],
    queryFn: billing ? () => billing.getPlans() : skipToken,
  });
  const prices: PlanPrices = {};
  for (const { planId, monthlyPrice, currency } of offers) {
    const priceFormat = new Intl.NumberFormat(locale, { style: 'currency', currency });
    prices[planId] = priceFormat.format(monthlyPrice);
    prices.free = priceFormat.format(0);
  }
  return { prices, isLoading, refetch };
}

/** `selectedPlan` is undefined when the account has no plan to upgrade to. */
export function useCheckout(selectedPlan: PaidPlanId | undefined): Checkout {
  const scope = usePurchaseScope();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const { prices, isLoading, refetch: refetchPrices } = usePlanPrices();
  const openPurchase = useOpenPurchase();
  const operation = useMutation({
    mutationFn: async (run: (scope: PurchaseScope) => Promise<PurchaseOutcome | null>) =>
      scope && run(scope),
  });
  const isPriceMissing = selectedPlan !== undefined && prices[selectedPlan] === undefined;

  function getNotice(): CheckoutNotice | null {
    if (!scope) return selectedPlan ? 'noBilling' : null;
    if (openPurchase.data === 'unconfirmed') return 'unconfirmed';
    if (!isOnline && selectedPlan) return 'offline';
    return operation.data ?? openPurchase.data ?? (isPriceMissing && !isLoading ? 'noPrice' : null);
  }

  /** An open outcome moves to the open-purchase query, which updates it when the purchase completes. */
  function trackOpenOutcome(outcome: PurchaseOutcome): PurchaseOutcome | null {
    if (!isOpenOutcome(outcome)) return outcome;
    queryClient.setQueryData(OPEN_PURCHASE_QUERY_KEY, outcome);
    return null;
  }

  const canRestore = scope !== undefined && isOnline && !operation.isPending;
  return {
    prices,
    notice: getNotice(),
    canPurchase: canRestore && !isPriceMissing,
    canRestore,
    onPurchase: planId =>
      operation.mutateAsync(active => purchasePlan(active, planId).then(trackOpenOutcome)),
    onRestore: () => operation.mutateAsync(restorePurchases).then(() => openPurchase.refetch()),
    onRetry: () => Promise.all([refetchPrices(), openPurchase.refetch()]),
  };
}
