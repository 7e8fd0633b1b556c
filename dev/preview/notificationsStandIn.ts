import type { Notifications } from '../../src/services/device';

/** Keeps what a phone would schedule in localStorage, where a developer or a test can read it. */
export const notificationsStandIn: Notifications = {
  requestPermission: async () => {},
  isBlocked: async () => localStorage.getItem('preview:notificationsBlocked') !== null,
  openSettings: async () => localStorage.removeItem('preview:notificationsBlocked'),
  replaceReminders: async reminders =>
    localStorage.setItem('preview:reminders', JSON.stringify(reminders)),
  subscribeToPresses(listener) {
    window.addEventListener('preview:reminderPressed', listener);
    return () => window.removeEventListener('preview:reminderPressed', listener);
  },
};
