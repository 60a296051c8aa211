import { getSubmittedStatus, isSameValue, requiresNewApproval } from '@vencejo/core';
import type { Flight } from '@vencejo/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../../../feedback';
import { useSettledValue } from '../../../hooks';
import { useRecordStore, useUser } from '../../../store';
import type { RecordPatch } from '../../../store';
import type { DraftPlan } from '../../../store/useCreateDraftFlight';
import { createSubmissionSnapshots, useBriefing } from '../../briefing';

const PLAN_FIELDS = ['geometry', 'maxHeightM', 'plannedStart', 'durationMin'] as const;

/** Returns a function that stores a plan in `flight`. It resolves to null if the pilot cancels. */
export function useUpdateFlightPlan(flight: Flight): (plan: DraftPlan) => Promise<string | null> {
  const { t } = useTranslation();
  const store = useRecordStore();
  const needsApproval = getSubmittedStatus(useUser()) === 'pending_approval';
  const [briefedFlight, setBriefedFlight] = useState(flight);
  const briefing = useBriefing(briefedFlight);
  const waitForBriefing = useSettledValue(briefing, !briefing.forecast.isLoading);

  /** The snapshots taken at submission describe the previous site and time. */
  async function renewSnapshots(editedFlight: Flight): Promise<RecordPatch<'flight'>> {
    setBriefedFlight(editedFlight);
    return createSubmissionSnapshots(await waitForBriefing());
  }

  function confirmResubmission(): Promise<boolean> {
    return requestConfirmation({
      title: t('planner.resubmit.title'),
      message: t('planner.resubmit.message'),
      confirmLabel: t('planner.resubmit.confirm'),
      cancelLabel: t('common.unsaved.keepEditing'),
    });
  }

  return async plan => {
    if (PLAN_FIELDS.every(name => isSameValue(flight[name], plan[name]))) return flight.id;
    const isUrban = isSameValue(flight.geometry, plan.geometry) ? flight.isUrban : null;
    const editedFlight = { ...flight, ...plan, isUrban };
    const isResubmission = needsApproval && requiresNewApproval(flight, editedFlight);
    if (isResubmission && !(await confirmResubmission())) return null;

    await store.updateRecord('flight', flight.id, {
      ...plan,
      isUrban,
      ...(flight.status !== 'draft' && (await renewSnapshots(editedFlight))),
      ...(isResubmission && { status: 'pending_approval' }),
    });
    return flight.id;
  };
}
