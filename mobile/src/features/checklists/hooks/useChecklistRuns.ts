import { CHECKLIST_PHASES, findLatestChecklistRun } from '@vencejo/core';
import type { ChecklistPhase, ChecklistRun } from '@vencejo/core';
import { useFlightChecklistRuns } from '../../../store';

export function useChecklistRuns(flightId: string): Partial<Record<ChecklistPhase, ChecklistRun>> {
  const runs = useFlightChecklistRuns(flightId);
  return Object.fromEntries(
    CHECKLIST_PHASES.map(phase => [phase, findLatestChecklistRun(runs, phase)]),
  );
}
