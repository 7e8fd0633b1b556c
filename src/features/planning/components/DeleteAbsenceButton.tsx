import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCreateAbsenceMutation,
  useDeleteAbsenceMutation,
  type Absence,
} from '../../../services/api';
import { SendButton, useSnackbar } from '../../../shared/components';
import { useAction } from '../../../shared/hooks';

interface Props {
  absence: Absence;
  onDeleting(): void;
  onDeleted(): void;
}

/** Deletes without a question, because Undo restores the absence. */
export function DeleteAbsenceButton({ absence, onDeleting, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const runAction = useAction();
  const [deleteAbsence, { isLoading }] = useDeleteAbsenceMutation();
  const [createAbsence] = useCreateAbsenceMutation();

  function restoreAbsence(): Promise<Absence> {
    const { employeeId, startDate, endDate, reason } = absence;
    return createAbsence({ absenceInput: { employeeId, startDate, endDate, reason } }).unwrap();
  }

  async function submitDeletion(): Promise<void> {
    onDeleting();
    await deleteAbsence({ absenceId: absence.id }).unwrap();
    onDeleted();
    showSnackbar({
      text: t('planning.absence.deleted'),
      action: { label: t('common.undo'), onPress: () => runAction(restoreAbsence) },
    });
  }

  return (
    <SendButton
      variant="secondaryDanger"
      icon="trash-can-outline"
      label={t('planning.absence.delete')}
      isLoading={isLoading}
      onPress={() => runAction(submitDeletion)}
    />
  );
}
