import { addDays, MAX_PENDING_REMINDERS, planReminders } from '@vencejo/core';
import type { Credential, Language } from '@vencejo/core';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { buildCredentialFields } from '../../core/test/support/records';
import type { ReminderNotification, Reminders } from '../../mobile/src/device/types';
import { createNotification } from '../../mobile/src/features/reminders/createNotification';
import { ReminderScheduler } from '../../mobile/src/features/reminders/ReminderScheduler';
import { createMemoryStorage } from '../support/memoryStorage';

const START_DATE = '2027-03-25';

beforeEach(() => void vi.useFakeTimers({ now: new Date(`${START_DATE}T15:00`) }));
afterEach(() => void vi.useRealTimers());

function buildCredential(daysToExpiry: number, id = randomUUID()): Credential {
  return { ...buildCredentialFields({ expiresOn: addDays(START_DATE, daysToExpiry) }), id };
}

function createPhone() {
  const pending = new Map<string, ReminderNotification>();
  const delivered: ReminderNotification[] = [];
  const reminders: Reminders = {
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    getPendingIds: async () => [...pending.keys()],
    async scheduleNotification(notification) {
      if (notification.fireAtMs <= Date.now()) delivered.push(notification);
      else pending.set(notification.id, notification);
    },
    cancelNotifications: async ids => ids.forEach(id => pending.delete(id)),
    cancelAllNotifications: async () => pending.clear(),
  };
  const storage = createMemoryStorage();
  const createScheduler = () => new ReminderScheduler({ reminders, storage }, 'user');
  let today = START_DATE;

  return {
    delivered,
    createScheduler,
    listPending: () => [...pending.values()],
    /** Uses a new scheduler by default, as after a restart. */
    scheduleReminders(
      credentials: Credential[],
      language: Language = 'en',
      scheduler = createScheduler(),
    ) {
      const plan = planReminders({ credentials, actions: [], drones: [] }, today);
      return scheduler.setNotifications(
        plan.map(reminder => createNotification(reminder, language)),
      );
    },
    advanceDays(dayCount: number) {
      today = addDays(today, dayCount);
      vi.setSystemTime(new Date(`${today}T15:00`));
    },
    deliverDueNotifications() {
      for (const notification of pending.values()) {
        if (notification.fireAtMs > Date.now()) continue;
        pending.delete(notification.id);
        delivered.push(notification);
      }
    },
  };
}

test('reminders fire at 09:00 local time, also after the clock change', async () => {
  const phone = createPhone();
  await phone.scheduleReminders([buildCredential(8)]);
  expect(phone.listPending().map(({ fireAtMs }) => new Date(fireAtMs))).toEqual([
    new Date('2027-03-26T09:00'),
    new Date('2027-04-01T09:00'),
  ]);
});

test('a reminder whose time passed earlier today is delivered once across restarts', async () => {
  const phone = createPhone();
  const credential = buildCredential(7);
  await phone.scheduleReminders([credential]);
  await phone.scheduleReminders([credential]);
  expect(phone.delivered).toMatchObject([
    { title: 'Your licence expires in 7 days', link: `vencejo://credentials/${credential.id}` },
  ]);
});

test('turning reminders off and on does not repeat a delivered one', async () => {
  const phone = createPhone();
  const credential = buildCredential(7);
  for (const credentials of [[credential], [], [credential]])
    await phone.scheduleReminders(credentials);
  expect(phone.delivered).toHaveLength(1);
});

test('a reminder that fired while the app was closed is not repeated', async () => {
  const phone = createPhone();
  const credential = buildCredential(8);
  await phone.scheduleReminders([credential]);
  phone.advanceDays(1);
  phone.deliverDueNotifications();
  await phone.scheduleReminders([credential]);
  expect(phone.delivered).toHaveLength(1);
});

test('a reminder that the system fires late is delivered once', async () => {
  const phone = createPhone();
  const credential = buildCredential(8);
  await phone.scheduleReminders([credential]);
  phone.advanceDays(1);
  await phone.scheduleReminders([credential], 'es');
  phone.deliverDueNotifications();
  expect(phone.delivered).toHaveLength(1);
});

test('a new expiry date replaces the pending reminders', async () => {
  const phone = createPhone();
  const id = randomUUID();
  await phone.scheduleReminders([buildCredential(30, id)]);
  await phone.scheduleReminders([buildCredential(3, id)]);
  expect(phone.listPending()).toMatchObject([{ title: 'Your licence expires tomorrow' }]);
});

test('a change of language rewrites the pending reminders', async () => {
  const phone = createPhone();
  const credential = buildCredential(3);
  await phone.scheduleReminders([credential], 'en');
  await phone.scheduleReminders([credential], 'es');
  expect(phone.listPending()).toMatchObject([{ title: 'Tu licencia caduca mañana' }]);
});

test('deleting a record cancels its reminders', async () => {
  const phone = createPhone();
  await phone.scheduleReminders([buildCredential(30)]);
  await phone.scheduleReminders([]);
  expect(phone.listPending()).toEqual([]);
});

test('80 reminders are each delivered once without exceeding the pending limit', async () => {
  const phone = createPhone();
  const credentials = Array.from({ length: 40 }, (_, index) => buildCredential(10 + index));
  for (let launchCount = 0; launchCount < 5; launchCount++) {
    await phone.scheduleReminders(credentials);
    expect(phone.listPending().length).toBeLessThanOrEqual(MAX_PENDING_REMINDERS);
    phone.advanceDays(10);
    phone.deliverDueNotifications();
  }
  expect(phone.delivered).toHaveLength(80);
  expect(new Set(phone.delivered.map(({ id }) => id)).size).toBe(80);
});

test('a stopped scheduler leaves nothing pending', async () => {
  const phone = createPhone();
  const scheduler = phone.createScheduler();
  await phone.scheduleReminders([buildCredential(30)], 'en', scheduler);
  await scheduler.stop();
  await phone.scheduleReminders([buildCredential(30)], 'en', scheduler);
  expect(phone.listPending()).toEqual([]);
});
