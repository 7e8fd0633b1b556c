import { getLocales } from 'react-native-localize';
import type { DeviceServices } from '../types';
import { crashlyticsReporter } from './crashlyticsReporter';
import { keychainTokenStorage } from './keychainTokenStorage';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeFiles } from './nativeFiles';
import { NativePdfView } from './NativePdfView';

export const nativeDeviceServices: DeviceServices = {
  tokenStorage: keychainTokenStorage,
  files: nativeFiles,
  crashReporter: crashlyticsReporter,
  PdfView: NativePdfView,
  DatePicker: NativeDatePicker,
  getPreferredLanguages: () => getLocales().map(locale => locale.languageCode),
};
