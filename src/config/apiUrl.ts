import { NativeModules } from 'react-native';
import { releaseApiUrl } from '../../app.json';

const DEV_SERVER_PORT = 8080;

/**
 * Returns the server's address for a phone build. A debug build uses the host that served its
 * bundle, which is the right one for an emulator, a simulator and a device alike.
 */
export function getApiUrl(): string {
  if (!__DEV__) {
    return releaseApiUrl;
  }
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  return `http://${new URL(scriptURL).hostname}:${DEV_SERVER_PORT}`;
}
