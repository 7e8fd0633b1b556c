import notifee, { AlarmType, AuthorizationStatus, EventType } from '@notifee/react-native';
import { createNotifeeNotifications } from './notifeeNotifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  default: {
    cancelTriggerNotifications: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(),
    isChannelBlocked: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    requestPermission: jest.fn(async () => ({})),
  },
}));

const library = jest.mocked(notifee);
const PRESS = { type: EventType.PRESS, detail: {} };

function buildReminder(offsetMs: number) {
  return { timestamp: Date.now() + offsetMs, title: '2 overdue', body: 'Tap' };
}

beforeEach(() => jest.clearAllMocks());

test('only future reminders replace the scheduled ones, as inexact alarms', async () => {
  const future = buildReminder(60_000);

  await createNotifeeNotifications().replaceReminders([buildReminder(-1), future], 'Overdue');

  expect(library.cancelTriggerNotifications).toHaveBeenCalledTimes(1);
  expect(library.createTriggerNotification.mock.calls).toMatchObject([
    [
      { title: '2 overdue', android: { channelId: library.createChannel.mock.calls[0][0].id } },
      { timestamp: future.timestamp, alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
    ],
  ]);
});

test('permission is requested once per run', async () => {
  const notifications = createNotifeeNotifications();

  await notifications.requestPermission();
  await notifications.requestPermission();

  expect(library.requestPermission).toHaveBeenCalledTimes(1);
});

test.each([
  [AuthorizationStatus.DENIED, false, true],
  [AuthorizationStatus.AUTHORIZED, true, true],
  [AuthorizationStatus.AUTHORIZED, false, false],
])(
  'status %i with a blocked channel %s gives isBlocked %s',
  async (authorizationStatus, isChannelBlocked, expected) => {
    library.getNotificationSettings.mockResolvedValue({ authorizationStatus } as never);
    library.isChannelBlocked.mockResolvedValue(isChannelBlocked);

    expect(await createNotifeeNotifications().isBlocked()).toBe(expected);
  },
);

test('a press reaches the listener', async () => {
  const listener = jest.fn();
  createNotifeeNotifications().subscribeToPresses(listener);
  await jest.advanceTimersByTimeAsync(0);

  library.onForegroundEvent.mock.calls[0][0](PRESS);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('the press that launched the app is reported once', async () => {
  const listener = jest.fn();
  const notifications = createNotifeeNotifications();
  await library.onBackgroundEvent.mock.calls[0][0](PRESS);
  library.getInitialNotification.mockResolvedValueOnce({ notification: {} } as never);

  notifications.subscribeToPresses(listener);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenCalledTimes(1);
});
