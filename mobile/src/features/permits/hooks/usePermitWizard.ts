import { filedPlanSchema, hasFlightChangedSinceFiling, isPreFlightStatus } from '@vencejo/core';
import type { Flight, PermitApplication } from '@vencejo/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordEditor } from '../../../components/form';
import { useRootNavigation } from '../../../hooks';
import { useRecord, useRecordStore } from '../../../store';
import { toFilingFields, useFilingForm } from './useFilingForm';
import type { FilingForm, FilingValues } from './useFilingForm';
import { useFlightPermits } from './useFlightPermits';

export const WIZARD_STEPS = ['flight', 'review', 'copy', 'sign', 'record'] as const;
export type WizardStep = (typeof WIZARD_STEPS)[number];

export interface PermitWizard {
  step: WizardStep;
  flight: Flight | undefined;
  /** The flight's notice in preparation. */
  permit: PermitApplication | undefined;
  control: FilingForm['control'];
  selectFlight(flightId: string): void;
  openStep(step: WizardStep): void;
  /** Stores the notice with the flight's current plan, then opens `step`. */
  saveAndOpenStep(step: 'copy' | 'sign'): Promise<void>;
  /** Returns to the step shown before, or closes the wizard. */
  goBack(): void;
  close(): void;
  markSubmitted(): Promise<void>;
  deletePermit(): Promise<void>;
}

function getInitialStep(
  flight: Flight | undefined,
  permit: PermitApplication | undefined,
): WizardStep {
  if (!flight) return 'flight';
  const awaitsReference =
    permit?.status === 'ready' && !hasFlightChangedSinceFiling(flight, permit);
  return awaitsReference || !isPreFlightStatus(flight.status) ? 'record' : 'review';
}

export function usePermitWizard(initialFlightId: string | undefined): PermitWizard {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const store = useRecordStore();
  const [flightId, setFlightId] = useState(initialFlightId);
  const flight = useRecord('flight', flightId);
  const { permitInPreparation: permit, finding } = useFlightPermits(flight);
  const [visitedSteps, setVisitedSteps] = useState(() => [getInitialStep(flight, permit)]);
  const form = useFilingForm();
  const editor = useRecordEditor('permitApplication', permit, form.formState.isDirty);

  function openStep(step: WizardStep): void {
    setVisitedSteps(steps => [...steps.filter(visitedStep => visitedStep !== step), step]);
  }

  async function saveProgress(status: 'draft' | 'ready'): Promise<void> {
    // Looking up the details of a flight that needs no further notice starts none.
    if (!flight || (!permit && !finding)) return;
    const fields = { flightId: flight.id, status, filedPlan: filedPlanSchema.parse(flight) };
    if (permit) await store.updateRecord('permitApplication', permit.id, fields);
    else await store.createRecord('permitApplication', fields);
  }

  async function saveFiling(values: FilingValues): Promise<void> {
    if (!flight) return;
    await editor.saveRecord({
      ...toFilingFields(values, new Date().toISOString()),
      flightId: flight.id,
      // The Ministry received the plan that was copied, even if the flight has changed since.
      filedPlan: permit?.filedPlan ?? filedPlanSchema.parse(flight),
    });
    navigation.goBack();
  }

  return {
    step: (flight && visitedSteps.at(-1)) ?? 'flight',
    flight,
    permit,
    control: form.control,
    selectFlight: setFlightId,
    openStep,
    async saveAndOpenStep(step) {
      await saveProgress(step === 'sign' || permit?.status === 'ready' ? 'ready' : 'draft');
      openStep(step);
    },
    goBack() {
      if (visitedSteps.length > 1) setVisitedSteps(visitedSteps.slice(0, -1));
      else navigation.goBack();
    },
    close: navigation.goBack,
    markSubmitted: form.handleSubmit(saveFiling),
    deletePermit: () =>
      editor.deleteRecord({ title: t('permits.deleteTitle'), message: t('permits.deleteMessage') }),
  };
}
