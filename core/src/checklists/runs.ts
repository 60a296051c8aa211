import { getAreaCenter } from '../geometry';
import type { ChecklistPhase, ChecklistRun, ChecklistSubject, Flight } from '../records';
import { isSameValue } from '../sync';
import { MS_PER_HOUR } from '../time';

const PREFLIGHT_VALIDITY_MS = 12 * MS_PER_HOUR;

export function getChecklistSubject({
  droneId,
  geometry,
}: Pick<Flight, 'droneId' | 'geometry'>): ChecklistSubject {
  return { droneId, center: getAreaCenter(geometry) };
}

/** Whether a pre-flight run was completed recently, for the drone and site of `subject`. */
export function isPreflightRunValid(
  run: Pick<ChecklistRun, 'completedAt' | 'subject'>,
  subject: ChecklistSubject,
  nowMs: number,
): boolean {
  return (
    run.completedAt !== null &&
    nowMs - Date.parse(run.completedAt) < PREFLIGHT_VALIDITY_MS &&
    isSameValue(run.subject, subject)
  );
}

/** The run of `phase` that was completed last. Take-off can add a second pre-flight run. */
export function findLatestChecklistRun<Run extends Pick<ChecklistRun, 'phase' | 'completedAt'>>(
  runs: readonly Run[],
  phase: ChecklistPhase,
): Run | undefined {
  return runs
    .filter(run => run.phase === phase)
    .sort((first, second) => (first.completedAt ?? '').localeCompare(second.completedAt ?? ''))
    .at(-1);
}
