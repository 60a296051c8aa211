import { getSubmittedStatus, hasApprovedFieldChanged, requiresNewApproval } from '@vencejo/core';
import type { Flight } from '@vencejo/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../feedback';
import { useDiscardGuard, useSettledValue } from '../../../hooks';
import { useRecord, useUser } from '../../../store';
import { createSubmissionSnapshots, useBriefing } from '../../briefing';
import type { Briefing } from '../../briefing';
import { useLimitGate } from '../../plans';
import { useAutosave } from './useAutosave';
import { useFlightEditor } from './useFlightEditor';
import type { FlightEditor } from './useFlightEditor';
import { useWizardDrone } from './useWizardDrone';

const AIRSPACE_INPUT_FIELDS = ['maxHeightM', 'plannedStart', 'durationMin'] as const;

export interface FlightPlan {
  editor: FlightEditor;
  briefing: Briefing;
  droneError?: string;
  needsApproval: boolean;
  /** The edits would end an approval, so they are stored only by submitting again. */
  hasUnapprovedEdits: boolean;
  /** Resolves to false if a field is invalid. */
  submitFlight(): Promise<boolean>;
}

/** Edits, checks and submits a flight that has not started. */
export function useFlightPlan(flight: Flight): FlightPlan {
  const { t } = useTranslation();
  const user = useUser();
  const { ensureFlightAllowance } = useLimitGate();
  const editor = useFlightEditor(flight);
  useWizardDrone(editor);
  const hasPlanChanged = AIRSPACE_INPUT_FIELDS.some(
    name => flight[name] !== editor.editedFlight[name],
  );
  // The stored verdict is only true for the stored height and time.
  const briefing = useBriefing(
    hasPlanChanged ? { ...editor.editedFlight, airspaceSnapshot: null } : editor.editedFlight,
  );
  const hasActiveDrone = useRecord('drone', editor.editedFlight.droneId)?.status === 'active';
  const [hasTriedSubmit, setHasTriedSubmit] = useState(false);

  const needsApproval = getSubmittedStatus(user) === 'pending_approval';
  const hasUnapprovedEdits = needsApproval && requiresNewApproval(flight, editor.editedFlight);
  const hasNewHits = hasPlanChanged && !briefing.airspace.isLoading;
  const hasStaleSnapshots =
    flight.status !== 'draft' &&
    (hasApprovedFieldChanged(flight, editor.editedFlight) ||
      flight.isUrban !== editor.editedFlight.isUrban);
  useAutosave(editor, {
    isEnabled: !hasUnapprovedEdits,
    extraFields: {
      ...(hasNewHits && briefing.airspace.flightFields),
      ...(hasStaleSnapshots && createSubmissionSnapshots(briefing)),
    },
  });
  useDiscardGuard(editor.hasErrors || hasUnapprovedEdits);

  const waitForChecks = useSettledValue(
    { editor, briefing, user },
    !briefing.airspace.isLoading && !briefing.forecast.isLoading,
  );

  async function storeSubmission(): Promise<void> {
    const latest = await waitForChecks();
    const status = getSubmittedStatus(latest.user);
    await latest.editor.saveEdits({
      ...latest.briefing.airspace.flightFields,
      ...createSubmissionSnapshots(latest.briefing),
      status,
    });
    showToast(t(status === 'planned' ? 'flights.submitted.planned' : 'flights.submitted.pending'));
  }

  async function submitFlight(): Promise<boolean> {
    setHasTriedSubmit(true);
    if (editor.hasErrors || !hasActiveDrone) return false;
    if (await ensureFlightAllowance(flight)) await storeSubmission();
    return true;
  }

  const droneError = hasTriedSubmit && !hasActiveDrone ? t('validation.droneRequired') : undefined;
  return { editor, briefing, droneError, needsApproval, hasUnapprovedEdits, submitFlight };
}
