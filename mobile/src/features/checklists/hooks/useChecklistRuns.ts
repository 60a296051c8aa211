import type { ChecklistPhase, ChecklistRun } from '@vencejo/core';
import { useMemo } from 'react';
import { useRecords } from '../../../store';

export function useChecklistRuns(flightId: string): Partial<Record<ChecklistPhase, ChecklistRun>> {
  const runs = useRecords('checklistRun');
  return useMemo(
    () =>
      Object.fromEntries(
        runs.filter(run => run.flightId === flightId).map(run => [run.phase, run]),
      ),
    [runs, flightId],
  );
}
