import { isSameValue, MAX_PENDING_REMINDERS, MS_PER_DAY } from '@vencejo/core';
import { Mutex } from 'async-mutex';
import type { Device, ReminderNotification } from '../../device/types';
import { getAccountPath } from '../../store/accountStorage';

/** Longer than a reminder stays in the plan, which is until the end of its day in any time zone. */
const DELIVERY_RETENTION_MS = 2 * MS_PER_DAY;

/** The notifications handed to the system, keyed by id. The system forgets the delivered ones. */
type History = Map<string, ReminderNotification>;

/** Keeps the system's pending notifications equal to one account's reminders. */
export class ReminderScheduler {
  private readonly mutex = new Mutex();
  private readonly historyKey: string;
  private isStopped = false;

  constructor(
    private readonly device: Pick<Device, 'reminders' | 'storage'>,
    userId: string,
  ) {
    this.historyKey = getAccountPath(userId, 'reminders');
  }

  /** `notifications` is the complete list, earliest first. Each id is delivered at most once. */
  setNotifications(notifications: ReminderNotification[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.isStopped) return;
      const stored = await this.device.storage.getItem(this.historyKey);
      const history: History = new Map(JSON.parse(stored ?? '[]'));
      try {
        await this.reconcileNotifications(notifications, history);
      } finally {
        await this.device.storage.setItem(this.historyKey, JSON.stringify([...history]));
      }
    });
  }

  /** Removes every pending and displayed notification, and ignores later calls. */
  stop(): Promise<void> {
    this.isStopped = true;
    return this.mutex.runExclusive(async () => {
      await this.device.reminders.cancelAllNotifications();
      await this.device.storage.removeItem(this.historyKey);
    });
  }

  private async reconcileNotifications(
    notifications: ReminderNotification[],
    history: History,
  ): Promise<void> {
    const { reminders } = this.device;
    const pendingIds = new Set(await reminders.getPendingIds());
    const hasFired = (id: string): boolean => (history.get(id)?.fireAtMs ?? Infinity) <= Date.now();
    const undelivered = notifications
      .filter(({ id }) => pendingIds.has(id) || !hasFired(id))
      .slice(0, MAX_PENDING_REMINDERS);

    const expectedIds = new Set(undelivered.map(({ id }) => id));
    const obsoleteIds = [...pendingIds].filter(id => !expectedIds.has(id));
    if (obsoleteIds.length > 0) await reminders.cancelNotifications(obsoleteIds);
    for (const [id, { fireAtMs }] of history) {
      const isRecentDelivery =
        hasFired(id) && !pendingIds.has(id) && Date.now() - fireAtMs < DELIVERY_RETENTION_MS;
      if (!isRecentDelivery && !expectedIds.has(id)) history.delete(id);
    }

    for (const notification of undelivered) {
      const { id } = notification;
      // Android may fire late. Replacing a notification whose time has passed could show it twice.
      if (hasFired(id) || (pendingIds.has(id) && isSameValue(history.get(id), notification)))
        continue;
      await reminders.scheduleNotification(notification);
      history.set(id, notification);
    }
  }
}
