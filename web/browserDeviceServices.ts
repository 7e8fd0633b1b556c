import type { DeviceServices } from '../src/services/device';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { BrowserPdfView } from './BrowserPdfView';
import { cookieTokenStorage } from './cookieTokenStorage';

export const browserDeviceServices: DeviceServices = {
  tokenStorage: cookieTokenStorage,
  files: browserFiles,
  // Crashlytics has no browser SDK.
  crashReporter: { recordError: error => console.error(error), setUserId: () => {} },
  PdfView: BrowserPdfView,
  DatePicker: BrowserDatePicker,
  getPreferredLanguages: () => navigator.languages.map(tag => tag.split('-')[0]),
};
