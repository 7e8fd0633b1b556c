import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { toApiFailure } from '../../services/api';
import { useSnackbar } from '../components';
import { describeFailure } from '../forms/errorMessages';

/** Returns a function that runs a write outside a form and shows its failure, with Retry where that can help. */
export function useAction(): (action: () => Promise<unknown>) => Promise<void> {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return useCallback(
    async function runAction(action: () => Promise<unknown>): Promise<void> {
      try {
        await action();
      } catch (error) {
        const canRetry = toApiFailure(error).kind !== 'refused';
        // The keyboard would cover the snackbar.
        Keyboard.dismiss();
        showSnackbar({
          text: describeFailure(error),
          action: canRetry
            ? { label: t('common.retry'), onPress: () => runAction(action) }
            : undefined,
        });
      }
    },
    [showSnackbar, t],
  );
}
