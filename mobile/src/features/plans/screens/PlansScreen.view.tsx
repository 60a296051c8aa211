import type { PaidPlanId, PlanId } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../../components/common';
import { Button, Text } from '../../../components/ui';
import { CheckoutFooter } from '../components/CheckoutFooter';
import { LimitReason } from '../components/LimitReason';
import type { ReachedLimit } from '../components/LimitReason';
import { PlanComparison } from '../components/PlanComparison';
import { UsageSection } from '../components/UsageSection';
import type { UsageSummary } from '../components/UsageSection';
import type { Checkout } from '../hooks/useCheckout';

interface PlansViewProps {
  usage: UsageSummary;
  reachedLimit: ReachedLimit | null;
  checkout: Checkout;
  selectablePlans: PaidPlanId[];
  selectedPlan: PaidPlanId | undefined;
  onSelectPlan(plan: PlanId): void;
}

export function PlansView({
  usage,
  reachedLimit,
  checkout,
  selectablePlans,
  selectedPlan,
  onSelectPlan,
}: PlansViewProps): ReactNode {
  const { t } = useTranslation();
  const hasFooter = selectedPlan !== undefined || checkout.notice !== null;
  return (
    <Screen
      header={<Header title={t('plans.title')} />}
      footer={hasFooter && <CheckoutFooter checkout={checkout} selectedPlan={selectedPlan} />}
    >
      {reachedLimit ? (
        <LimitReason {...reachedLimit} resetDate={usage.resetDate} />
      ) : (
        <UsageSection {...usage} />
      )}

      <PlanComparison
        prices={checkout.prices}
        currentPlan={usage.plan}
        selectablePlans={selectablePlans}
        highlightedPlan={selectedPlan ?? usage.plan}
        onSelect={onSelectPlan}
      />

      {reachedLimit && <UsageSection {...usage} />}
      <Button
        variant="secondary"
        label={t('plans.purchase.restore')}
        disabled={!checkout.canRestore}
        onPress={checkout.onRestore}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t('plans.purchase.manage')}
      </Text>
    </Screen>
  );
}
