import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import { Linking } from 'react-native';
import { createTaskQueue } from '../../../shared/utils/taskQueue';
import type { Notifications, Reminder } from '../types';

const CHANNEL_ID = 'overdue';
// notifee rejects a trigger that is not in the future when it validates it.
const MIN_LEAD_TIME_MS = 1000;

function scheduleReminder({ timestamp, title, body }: Reminder): Promise<string> {
  return notifee.createTriggerNotification(
    {
      id: `${CHANNEL_ID}-${timestamp}`,
      title,
      body,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // An inexact alarm fires in Doze mode and needs no exact-alarm permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Call once while the bundle loads: notifee accepts one background handler, outside React. */
export function createNotifeeNotifications(): Notifications {
  let pressListener: (() => void) | null = null;
  let hasUnhandledPress = false;
  let permissionRequest: Promise<unknown> | undefined;
  const enqueueReplacement = createTaskQueue();

  async function handleEvent({ type }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      hasUnhandledPress = !pressListener;
      pressListener?.();
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  async function replaceTriggers(reminders: Reminder[], channelName: string): Promise<void> {
    await notifee.cancelTriggerNotifications();
    await notifee.createChannel({ id: CHANNEL_ID, name: channelName });
    const earliestTimestamp = Date.now() + MIN_LEAD_TIME_MS;
    await Promise.all(
      reminders.filter(({ timestamp }) => timestamp > earliestTimestamp).map(scheduleReminder),
    );
  }

  return {
    async requestPermission() {
      // Android would repeat a declined question, so it is asked at most once per run.
      permissionRequest ??= notifee.requestPermission();
      await permissionRequest;
    },

    async isBlocked() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return (
        authorizationStatus === AuthorizationStatus.DENIED || notifee.isChannelBlocked(CHANNEL_ID)
      );
    },

    openSettings: () => Linking.openSettings(),

    replaceReminders(reminders, channelName) {
      // Overlapping replacements would leave triggers of the earlier one behind.
      return enqueueReplacement(() => replaceTriggers(reminders, channelName));
    },

    subscribeToPresses(listener) {
      pressListener = listener;
      // Android reports the press that launched the app only through getInitialNotification.
      notifee.getInitialNotification().then(initialNotification => {
        if (initialNotification || hasUnhandledPress) {
          hasUnhandledPress = false;
          listener();
        }
      });
      return () => {
        pressListener = null;
      };
    },
  };
}
