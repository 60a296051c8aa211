import { computeAllowance, rollOverUsage } from '@vencejo/core';
import type { Allowance, LimitId, Usage } from '@vencejo/core';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useNow } from '../../../hooks';
import { useRecordStore, useUser } from '../../../store';
import { computeLocalUsage } from '../localUsage';

export function useLocalUsage(): Usage {
  const store = useRecordStore();
  const nowMs = useNow();
  const used = useStore(
    store.state,
    useShallow(() => computeLocalUsage(store, nowMs)),
  );
  const resetsAt = useStore(
    store.state,
    state => rollOverUsage(state.account.usage, nowMs).resetsAt,
  );
  return { used, resetsAt };
}

/** What the plan leaves of `limit`. It needs no connection. */
export function useAllowance(limit: LimitId): Allowance {
  return computeAllowance(useUser().plan, limit, useLocalUsage().used[limit]);
}
