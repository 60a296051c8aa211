import { useIsFocused } from '@react-navigation/native';
import {
  computeAllowance,
  isHigherPlan,
  isWithinLimit,
  LIMIT_IDS,
  listUpgradePlans,
  MADRID_TIME_ZONE,
} from '@vencejo/core';
import type { PlanId, Usage } from '@vencejo/core';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useFormatter } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { useActiveAccount } from '../../../session';
import { useUser } from '../../../store';
import type { UsageSummary } from '../components/UsageSection';
import { useLocalUsage } from '../hooks/useAllowance';
import { useCheckout } from '../hooks/useCheckout';
import { PlansView } from './PlansScreen.view';

function useUsageSummary({ used, resetsAt }: Usage): UsageSummary {
  const formatter = useFormatter();
  const { sync } = useActiveAccount();
  const { plan, role } = useUser();
  const isCurrent = useStore(sync.status, status => status.error === null);
  useEffect(() => void sync.syncNow(), [sync]);
  const allowances = LIMIT_IDS.map(limit => computeAllowance(plan, limit, used[limit]));
  return {
    plan,
    allowances: allowances.filter(allowance => allowance.max !== 0),
    resetDate: formatter.formatDate(resetsAt, MADRID_TIME_ZONE),
    isPlanFromTeam: plan === 'business' && role !== null && role !== 'owner',
    isCurrent,
  };
}

export function PlansScreen({ navigation, route }: ScreenProps<'Plans'>): ReactNode {
  const { reason, amount = 1 } = route.params ?? {};
  const { plan } = useUser();
  const localUsage = useLocalUsage();
  const usage = useUsageSummary(localUsage);
  const [initialPlan] = useState(plan);
  const [chosenPlan, setChosenPlan] = useState<PlanId>();

  const requiredTotal = reason ? localUsage.used[reason] + amount : 0;
  const isAtLimit = reason !== undefined && !isWithinLimit(plan, reason, requiredTotal);
  // At a limit, a plan that would not lift it is not offered.
  const selectablePlans = listUpgradePlans(plan).filter(
    candidate => !reason || isWithinLimit(candidate, reason, requiredTotal),
  );
  const selectedPlan =
    selectablePlans.find(candidate => candidate === chosenPlan) ?? selectablePlans[0];
  const checkout = useCheckout(selectedPlan);

  const isLimitLifted = reason !== undefined && !isAtLimit && isHigherPlan(plan, initialPlan);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isLimitLifted && isFocused) navigation.goBack();
  }, [isLimitLifted, isFocused, navigation]);

  return (
    <PlansView
      usage={usage}
      reachedLimit={isAtLimit ? { limit: reason, liftingPlan: selectablePlans[0] } : null}
      checkout={checkout}
      selectablePlans={selectablePlans}
      selectedPlan={selectedPlan}
      onSelectPlan={setChosenPlan}
    />
  );
}
