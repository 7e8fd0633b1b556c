import * as crashlytics from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';
import { crashlyticsReporter } from './crashlyticsReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'instance',
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

function setFirebaseLinked(isLinked: boolean): void {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(isLinked ? {} : null);
}

beforeEach(() => jest.clearAllMocks());

test('an error is recorded', () => {
  setFirebaseLinked(true);
  const error = new Error('render failed');

  crashlyticsReporter.recordError(error);

  expect(crashlytics.recordError).toHaveBeenCalledWith('instance', error);
});

test('signing out clears the user id', () => {
  setFirebaseLinked(true);

  crashlyticsReporter.setUserId(null);

  expect(crashlytics.setUserId).toHaveBeenCalledWith('instance', '');
});

test('a build without Firebase reports nothing', () => {
  setFirebaseLinked(false);

  crashlyticsReporter.recordError(new Error('render failed'));

  expect(crashlytics.recordError).not.toHaveBeenCalled();
});
