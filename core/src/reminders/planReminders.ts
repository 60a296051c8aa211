import type { Credential, Drone, MaintenanceAction } from '../records';
import { addDays } from '../time';

const LEAD_TIMES_DAYS = [7, 1];

/** Android holds at most 50 pending notifications per app, and iOS 64. */
export const MAX_PENDING_REMINDERS = 50;

type ReminderSubject = { recordId: string; dueDate: string } & (
  | { kind: 'credential'; credential: Credential }
  | { kind: 'maintenance'; action: MaintenanceAction; drone: Drone }
);

interface ReminderDate {
  fireDate: string;
  leadDays: number;
}

/** `id` is stable for a record, a due date and a lead time. */
export type PlannedReminder = ReminderSubject & ReminderDate & { id: string };

export interface ReminderRecords {
  credentials: readonly Credential[];
  actions: readonly MaintenanceAction[];
  drones: readonly Drone[];
}

function listSubjects({ credentials, actions, drones }: ReminderRecords): ReminderSubject[] {
  const subjects: ReminderSubject[] = [];
  for (const credential of credentials) {
    const { id: recordId, expiresOn: dueDate } = credential;
    if (dueDate) subjects.push({ kind: 'credential', recordId, dueDate, credential });
  }
  for (const action of actions) {
    const { id: recordId, dueDate } = action;
    const drone = drones.find(({ id }) => id === action.droneId);
    if (dueDate && action.status === 'open' && drone?.status === 'active')
      subjects.push({ kind: 'maintenance', recordId, dueDate, action, drone });
  }
  return subjects;
}

/** The reminder dates for `dueDate` from `today` onwards, earliest first. */
function listReminderDates(dueDate: string, today: string): ReminderDate[] {
  return LEAD_TIMES_DAYS.map(leadDays => ({
    leadDays,
    fireDate: addDays(dueDate, -leadDays),
  })).filter(({ fireDate }) => fireDate >= today);
}

/** Every reminder from `today` onwards, earliest first. */
export function planReminders(records: ReminderRecords, today: string): PlannedReminder[] {
  return listSubjects(records)
    .flatMap(subject =>
      listReminderDates(subject.dueDate, today).map(date => ({
        ...subject,
        ...date,
        id: `${subject.recordId}:${subject.dueDate}:${date.leadDays}`,
      })),
    )
    .sort((first, second) => Date.parse(first.fireDate) - Date.parse(second.fireDate));
}
