import { getLocales } from 'react-native-localize';
import type { DeviceServices } from '../types';
import { crashlyticsReporter } from './crashlyticsReporter';
import { keychainTokenStorage } from './keychainTokenStorage';
import { nativeBackgroundFetch } from './nativeBackgroundFetch';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeFiles } from './nativeFiles';
import { NativePdfView } from './NativePdfView';
import { createNotifeeNotifications } from './notifeeNotifications';

export const nativeDeviceServices: DeviceServices = {
  tokenStorage: keychainTokenStorage,
  files: nativeFiles,
  crashReporter: crashlyticsReporter,
  notifications: createNotifeeNotifications(),
  backgroundScheduler: nativeBackgroundFetch,
  PdfView: NativePdfView,
  DatePicker: NativeDatePicker,
  getPreferredLanguages: () => getLocales().map(locale => locale.languageCode),
};
