import type { ChecklistPhase, ChecklistRun } from '@vencejo/core';
import { useFlightChecklistRuns } from '../../../store';

export function useChecklistRuns(flightId: string): Partial<Record<ChecklistPhase, ChecklistRun>> {
  return Object.fromEntries(useFlightChecklistRuns(flightId).map(run => [run.phase, run]));
}
