import { useTranslation } from 'react-i18next';
import type { Assignment } from '../../../services/api';
import { enqueueChange, useSyncDispatch, type ProgressPatch } from '../../../services/sync';
import { useSnackbar } from '../../../shared/components';

/** Returns a function that queues a change to visit. It resolves to false when the phone cannot store it. */
export function useReportProgress(visit: Assignment): (patch: ProgressPatch) => Promise<boolean> {
  const { t } = useTranslation();
  const dispatch = useSyncDispatch();
  const showSnackbar = useSnackbar();
  return async patch => {
    try {
      await dispatch(enqueueChange(visit, patch));
      return true;
    } catch {
      showSnackbar({ text: t('worklist.storageFailed') });
      return false;
    }
  };
}
