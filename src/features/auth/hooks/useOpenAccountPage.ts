import { Linking } from 'react-native';
import { getLanguage } from '../../../i18n';
import { useEnvironment } from '../../../services/device';
import { useAction } from '../../../shared/hooks';

/** Returns a function that opens one of the server's account pages in the browser. */
export function useOpenAccountPage(): (path: '/signup' | '/forgot-password') => void {
  const { apiUrl } = useEnvironment();
  const runAction = useAction();
  return path => runAction(() => Linking.openURL(`${apiUrl}${path}?lang=${getLanguage()}`));
}
