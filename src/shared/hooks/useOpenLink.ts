import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useSnackbar } from '../components';

/** Returns a function that opens url in another app, or says that the device has none for it. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return url => {
    Linking.openURL(url).catch(() => showSnackbar({ text: t('common.noAppForLink') }));
  };
}
