import { TextInput, View } from 'react-native';
import type { DeviceServices, Tokens } from '../../src/services/device';

export function createFakeDevice(): DeviceServices {
  let storedTokens: Tokens | null = null;
  return {
    tokenStorage: {
      loadTokens: async () => storedTokens,
      async saveTokens(tokens) {
        storedTokens = tokens;
      },
      async clearTokens() {
        storedTokens = null;
      },
    },
    files: {
      async downloadFile(request, name) {
        const response = await fetch(request);
        const mimeType = response.headers.get('Content-Type') ?? '';
        return response.ok ? { uri: `file:///${name}`, name, mimeType } : response;
      },
      shareFile: jest.fn(async () => {}),
      pickFile: jest.fn(async () => null),
    },
    crashReporter: { recordError: jest.fn(), setUserId: jest.fn() },
    notifications: {
      requestPermission: jest.fn(async () => {}),
      isBlocked: jest.fn(async () => false),
      openSettings: jest.fn(async () => {}),
      replaceReminders: jest.fn(async () => {}),
      subscribeToPresses: jest.fn(() => () => {}),
    },
    backgroundScheduler: { registerTask: jest.fn(async () => {}) },
    PdfView: ({ label }) => <View aria-label={label} />,
    DatePicker: ({ value, onChange }) => (
      <TextInput testID="date-picker" value={value} onChangeText={onChange} />
    ),
    getPreferredLanguages: () => ['en'],
  };
}
