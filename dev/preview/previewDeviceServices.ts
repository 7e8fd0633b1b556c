import type { DeviceServices } from '../../src/services/device';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { BrowserPdfView } from './BrowserPdfView';

const TOKEN_KEY = 'preview:tokens';

export const previewDeviceServices: DeviceServices = {
  tokenStorage: {
    loadTokens: async () => JSON.parse(localStorage.getItem(TOKEN_KEY) ?? 'null'),
    saveTokens: async tokens => localStorage.setItem(TOKEN_KEY, JSON.stringify(tokens)),
    clearTokens: async () => localStorage.removeItem(TOKEN_KEY),
  },
  files: browserFiles,
  crashReporter: { recordError: error => console.error(error), setUserId: () => {} },
  PdfView: BrowserPdfView,
  DatePicker: BrowserDatePicker,
  getPreferredLanguages: () => navigator.languages.map(tag => tag.split('-')[0]),
};
