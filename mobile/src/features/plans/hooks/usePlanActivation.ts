import { isHigherPlan } from '@vencejo/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../feedback';
import { useRecordStore } from '../../../store';
import { useOpenPurchase } from './useOpenPurchase';

/** Completes interrupted purchases and announces each upgrade. Mount it once per session. */
export function usePlanActivation(): void {
  const { t } = useTranslation();
  const store = useRecordStore();
  useOpenPurchase();
  useEffect(
    () =>
      store.state.subscribe(({ account }, previous) => {
        const { plan } = account.user;
        if (isHigherPlan(plan, previous.account.user.plan))
          showToast(t('plans.purchase.planActive', { plan: t(`common.plan.${plan}`) }));
      }),
    [store, t],
  );
}
