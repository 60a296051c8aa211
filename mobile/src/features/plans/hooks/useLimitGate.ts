import {
  isCountedStatus,
  isHigherPlan,
  limitViolationSchema,
  PLAN_LIMIT_CODE,
} from '@vencejo/core';
import type { Flight, LimitId } from '@vencejo/core';
import { useEffect, useRef } from 'react';
import { hasErrorCode } from '../../../api/errors';
import { useRootNavigation } from '../../../hooks';
import { useActiveAccount } from '../../../session';
import { getCurrentPlan, hasAllowance } from '../localUsage';

interface LimitGate {
  /** Resolves to true if the plan has room for `amount` more, at once or after an upgrade. */
  ensureAllowance(limit: LimitId, amount?: number): Promise<boolean>;
  /** `ensureAllowance` for submitting `flight`. A flight that was already counted always passes. */
  ensureFlightAllowance(flight: Flight): Promise<boolean>;
  /**
   * Runs a server call, and again after an upgrade if it fails with `plan_limit`. Resolves to null
   * if the pilot does not upgrade.
   */
  runWithinLimit<Result>(action: () => Promise<Result>): Promise<Result | null>;
}

/** The function resolves to true when this screen regains focus, or to false if it unmounts. */
function useWaitForFocus(): () => Promise<boolean> {
  const navigation = useRootNavigation();
  const resolvers = useRef<((isFocused: boolean) => void)[]>([]);

  useEffect(() => {
    function resolveAll(isFocused: boolean): void {
      for (const resolve of resolvers.current.splice(0)) resolve(isFocused);
    }
    const unsubscribe = navigation.addListener('focus', () => resolveAll(true));
    return () => {
      unsubscribe();
      resolveAll(false);
    };
  }, [navigation]);

  return () => new Promise(resolve => resolvers.current.push(resolve));
}

/** At a limit, opens Plans over the calling screen, which stays mounted with its draft. */
export function useLimitGate(): LimitGate {
  const navigation = useRootNavigation();
  const { store, sync } = useActiveAccount();
  const waitForFocus = useWaitForFocus();

  async function offerUpgrade(reason: LimitId, amount: number): Promise<boolean> {
    if (!navigation.isFocused()) return false;
    const previousPlan = getCurrentPlan(store);
    navigation.navigate('Plans', { reason, amount });
    return (await waitForFocus()) && isHigherPlan(getCurrentPlan(store), previousPlan);
  }

  async function ensureAllowance(limit: LimitId, amount = 1): Promise<boolean> {
    if (hasAllowance(store, limit, amount)) return true;
    return (await offerUpgrade(limit, amount)) && hasAllowance(store, limit, amount);
  }

  async function ensureFlightAllowance({ status, planVersion }: Flight): Promise<boolean> {
    // A draft with a plan version was counted when it was sent for approval.
    return isCountedStatus(status) || planVersion > 0 || ensureAllowance('flights');
  }

  async function runWithinLimit<Result>(action: () => Promise<Result>): Promise<Result | null> {
    try {
      const result = await action();
      // The pull delivers the new usage.
      void sync.syncNow();
      return result;
    } catch (error) {
      if (!hasErrorCode(error, PLAN_LIMIT_CODE)) throw error;
      const { limit } = limitViolationSchema.parse(error.details);
      // The phone's copy can predate a downgrade, or usage from another phone.
      await sync.syncNow();
      return (await offerUpgrade(limit, 1)) ? runWithinLimit(action) : null;
    }
  }

  return { ensureAllowance, ensureFlightAllowance, runWithinLimit };
}
