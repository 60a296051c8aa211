import { useState } from 'react';
import { useDiscardGuard, useSettledValue } from '../../../hooks';
import type { DraftPlan } from '../../../store/useCreateDraftFlight';

interface SaveOptions {
  /** The plan with its airspace hits. Null while there is no valid area. */
  plan: DraftPlan | null;
  /** While true, the hits in `plan` may be incomplete. */
  isChecking: boolean;
  hasUnsavedChanges: boolean;
  /** Resolves to the flight's id, or to null if the pilot cancelled. */
  storePlan(plan: DraftPlan): Promise<string | null>;
  onSaved(flightId: string): void;
}

/** `savePlan` waits for a running check, so that the stored hits belong to the stored plan. */
export function useSavePlan({
  plan,
  isChecking,
  hasUnsavedChanges,
  storePlan,
  onSaved,
}: SaveOptions): {
  isSaving: boolean;
  savePlan(): Promise<void>;
} {
  const { releaseGuard } = useDiscardGuard(hasUnsavedChanges);
  const waitForCheckedPlan = useSettledValue(plan, !isChecking);
  const [isSaving, setIsSaving] = useState(false);

  async function savePlan(): Promise<void> {
    setIsSaving(true);
    try {
      const checkedPlan = await waitForCheckedPlan();
      const flightId = checkedPlan && (await storePlan(checkedPlan));
      if (!flightId) return;
      releaseGuard();
      onSaved(flightId);
    } finally {
      setIsSaving(false);
    }
  }

  return { isSaving, savePlan };
}
