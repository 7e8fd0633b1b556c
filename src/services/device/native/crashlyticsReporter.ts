import { TurboModuleRegistry } from 'react-native';
import type { CrashReporter } from '../types';

type Crashlytics = typeof import('@react-native-firebase/crashlytics');

/** Returns null in a build without Firebase configuration, where the native module is unlinked. */
function loadCrashlytics(): Crashlytics | null {
  return TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')
    ? require('@react-native-firebase/crashlytics')
    : null;
}

export const crashlyticsReporter: CrashReporter = {
  recordError(error) {
    const crashlytics = loadCrashlytics();
    crashlytics?.recordError(crashlytics.getCrashlytics(), error);
  },
  setUserId(userId) {
    const crashlytics = loadCrashlytics();
    crashlytics?.setUserId(crashlytics.getCrashlytics(), userId ?? '');
  },
};
