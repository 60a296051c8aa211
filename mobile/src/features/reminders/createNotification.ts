import { getDroneName } from '@vencejo/core';
import type { Language, PlannedReminder } from '@vencejo/core';
import moment from 'moment';
import type { ReminderNotification } from '../../device/types';
import { i18n } from '../../i18n/i18n';

/** In the phone's time zone. */
const FIRE_HOUR = 9;

export function createNotification(
  reminder: PlannedReminder,
  language: Language,
): ReminderNotification {
  const t = i18n.getFixedT(language);
  const content =
    reminder.kind === 'credential'
      ? {
          body: `${t(`credentials.names.${reminder.credential.type}`)} · ${reminder.credential.number}`,
          link: `vencejo://credentials/${reminder.credential.id}`,
        }
      : {
          body: `${reminder.action.title} · ${getDroneName(reminder.drone)}`,
          link: `vencejo://drones/${reminder.drone.id}`,
        };
  return {
    ...content,
    id: reminder.id,
    title: t(`reminders.${reminder.kind}`, { count: reminder.leadDays }),
    channelName: t('reminders.channelName'),
    fireAtMs: moment(reminder.fireDate).hour(FIRE_HOUR).valueOf(),
  };
}
