import type { LimitId, PaidPlanId } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';

export interface ReachedLimit {
  limit: LimitId;
  /** The cheapest plan with room, if there is one. */
  liftingPlan: PaidPlanId | undefined;
}

export function LimitReason({
  limit,
  liftingPlan,
  resetDate,
}: ReachedLimit & { resetDate: string }): ReactNode {
  const { t } = useTranslation();
  const advice = liftingPlan
    ? t('plans.reason.upgrade', { plan: t(`common.plan.${liftingPlan}`) })
    : t('plans.reason.noUpgrade');
  // Seats can be lifted only on a plan that has none.
  if (limit === 'seats' && liftingPlan)
    return <Banner tone="warning" title={t('plans.reason.noTeamFeatures')} message={advice} />;

  const remedy = t(`plans.reason.remedies.${limit}`, { date: resetDate });
  return (
    <Banner tone="warning" title={t(`plans.exhausted.${limit}`)} message={`${advice} ${remedy}`} />
  );
}
