import type { Flight } from '@vencejo/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { showErrorToast } from '../../../feedback';
import { useDiscardGuard, useRootNavigation } from '../../../hooks';
import { useRecordStore } from '../../../store';
import { useCreateDraftFlight } from '../../../store/useCreateDraftFlight';
import type { DraftPlan } from '../../../store/useCreateDraftFlight';

interface SaveOptions {
  /** The plan with its own airspace hits. Null while its check is running. */
  checkedPlan: DraftPlan | null;
  /** The flight being edited. Without it, saving creates a draft. */
  flight?: Flight;
  template?: Flight;
  placeName?: string;
  hasUnsavedChanges: boolean;
}

/** `savePlan` waits for a running check, stores the plan and leaves the planner. */
export function useSavePlan({
  checkedPlan,
  flight,
  template,
  placeName,
  hasUnsavedChanges,
}: SaveOptions): {
  isSaving: boolean;
  savePlan(): void;
} {
  const navigation = useRootNavigation();
  const store = useRecordStore();
  const createDraftFlight = useCreateDraftFlight();
  const { releaseGuard } = useDiscardGuard(hasUnsavedChanges);
  const [phase, setPhase] = useState<'idle' | 'awaitingCheck' | 'storing'>('idle');

  const storePlan = useEffectEvent(async (plan: DraftPlan) => {
    if (flight) {
      await store.updateRecord('flight', flight.id, plan);
      releaseGuard();
      navigation.goBack();
    } else {
      const flightId = await createDraftFlight(plan, { placeName, template });
      releaseGuard();
      navigation.replace('FlightDetails', { flightId });
    }
  });

  useEffect(() => {
    if (phase !== 'awaitingCheck' || !checkedPlan) return;
    setPhase('storing');
    storePlan(checkedPlan).catch((error: unknown) => {
      setPhase('idle');
      showErrorToast(error);
    });
  }, [phase, checkedPlan]);

  return {
    isSaving: phase !== 'idle',
    savePlan: () => setPhase(current => (current === 'idle' ? 'awaitingCheck' : current)),
  };
}
