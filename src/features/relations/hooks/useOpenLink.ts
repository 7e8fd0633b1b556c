import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useSnackbar } from '../../../shared/components';

/** Returns a function that opens a tel: or mailto: link, and says so when no app can. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return url => {
    Linking.openURL(url).catch(() => showSnackbar({ text: t('relations.noAppForLink') }));
  };
}
