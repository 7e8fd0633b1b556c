import { useTranslation } from 'react-i18next';
import {
  useRescheduleAssignmentsMutation,
  useUndoRescheduleMutation,
  type RescheduleInput,
} from '../../../services/api';
import { useSnackbar } from '../../../shared/components';
import { useAction } from '../../../shared/hooks';

interface RescheduleAction {
  submit(rescheduleInput: RescheduleInput): Promise<void>;
  isSaving: boolean;
  error: unknown;
}

/** Applies a reschedule and offers Undo. A failure is returned, as a sheet would cover a snackbar. */
export function useReschedule(onMoved: () => void): RescheduleAction {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const runAction = useAction();
  const [rescheduleAssignments, { isLoading, error }] = useRescheduleAssignmentsMutation();
  const [undoReschedule] = useUndoRescheduleMutation();

  async function submit(rescheduleInput: RescheduleInput): Promise<void> {
    const { data: reschedule } = await rescheduleAssignments({ rescheduleInput });
    if (!reschedule) {
      return;
    }
    onMoved();
    showSnackbar({
      text: t('planning.move.moved', { count: reschedule.changes.length }),
      action: {
        label: t('common.undo'),
        onPress: () =>
          runAction(async () => {
            await undoReschedule({ reschedule }).unwrap();
            showSnackbar({ text: t('planning.move.undone') });
          }),
      },
    });
  }

  return { submit, isSaving: isLoading, error };
}
