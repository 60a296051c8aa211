import { notifeeModule } from '../support/notifeeDouble';
import { AuthorizationStatus } from '@notifee/react-native';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { createReminders } from '../../src/device/native/reminders';
import { setPlatform } from '../support/platform';

const REMINDER = {
  id: 'insurance-7',
  title: 'Seguro',
  body: 'Caduca en 7 días',
  channelName: 'Recordatorios',
  link: 'vencejo://credentials/1',
};

function createRemindersWithStatus(authorizationStatus: AuthorizationStatus) {
  notifeeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  return createReminders(createMemoryStorage());
}

beforeEach(() => setPlatform('android'));

describe('permission', () => {
  test.each([
    ['android', 33, 'DENIED', 'undetermined'],
    ['android', 32, 'DENIED', 'denied'],
    ['android', 33, 'AUTHORIZED', 'granted'],
    ['ios', 26, 'NOT_DETERMINED', 'undetermined'],
    ['ios', 26, 'DENIED', 'denied'],
  ] as const)(
    'on %s %d, %s before any prompt is %s',
    async (platform, version, status, expected) => {
      setPlatform(platform, version);
      expect(await createRemindersWithStatus(AuthorizationStatus[status]).getPermission()).toBe(
        expected,
      );
    },
  );

  test("stays denied after the user refuses Android's prompt", async () => {
    const reminders = createRemindersWithStatus(AuthorizationStatus.DENIED);
    expect(await reminders.requestPermission()).toBe('denied');
    expect(await reminders.getPermission()).toBe('denied');
  });

  test('is denied when the reminders channel is blocked', async () => {
    notifeeModule.isChannelBlocked.mockResolvedValueOnce(true);
    expect(await createRemindersWithStatus(AuthorizationStatus.AUTHORIZED).getPermission()).toBe(
      'denied',
    );
  });
});

describe('scheduling', () => {
  const reminders = createReminders(createMemoryStorage());

  test('creates a trigger that opens the app and needs no exact alarm', async () => {
    const fireAtMs = Date.now() + 3_600_000;
    await reminders.scheduleNotification({ ...REMINDER, fireAtMs });
    const [notification, trigger] = notifeeModule.createTriggerNotification.mock.lastCall;
    expect(notification).toMatchObject({
      id: REMINDER.id,
      data: { link: REMINDER.link },
      android: { channelId: 'reminders', pressAction: { launchActivity: 'default' } },
    });
    expect(trigger.timestamp).toBe(fireAtMs);
    expect(trigger.alarmManager).toBeUndefined();
  });

  test('displays a notification whose time has passed', async () => {
    await reminders.scheduleNotification({ ...REMINDER, fireAtMs: Date.now() });
    expect(notifeeModule.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: REMINDER.id }),
    );
  });

  test('cancels only the given ids', async () => {
    await reminders.cancelNotifications(['first', 'second']);
    const cancelledIds = notifeeModule.cancelAllNotificationsWithIds.mock.calls.flatMap(
      ([ids]) => ids,
    );
    expect(cancelledIds).toEqual(['first', 'second']);
    expect(notifeeModule.cancelAllNotifications).not.toHaveBeenCalled();
  });
});
