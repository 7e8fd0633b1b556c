import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useDeleteAssignmentMutation, type Assignment } from '../../../../services/api';
import { AppText, Card, ChoiceRow, useSnackbar } from '../../../../shared/components';
import { FormSheet, useApiForm } from '../../../../shared/forms';
import { formatDate } from '../../../../shared/utils/dates';
import { joinDetails } from '../../../../shared/utils/text';
import { NotifyCustomerSwitch } from '../NotifyCustomerSwitch';

interface Props {
  assignment: Assignment;
  isRepeating: boolean;
  onDeleted(): void;
  onClose(): void;
}

const SCOPES = ['occurrence', 'following'] as const;

const schema = z.object({ scope: z.enum(SCOPES), notifyCustomer: z.boolean() });

export function DeleteSheet({ assignment, isRepeating, onDeleted, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [deleteAssignment] = useDeleteAssignmentMutation();
  const form = useApiForm({
    schema,
    defaultValues: { scope: 'occurrence', notifyCustomer: true },
    save: values => deleteAssignment({ assignmentId: assignment.id, ...values }).unwrap(),
    onSaved() {
      showSnackbar({ text: t('assignments.deleted') });
      onDeleted();
    },
  });
  const scope = form.watch('scope');
  return (
    <FormSheet
      title={t('assignments.deleteAssignment')}
      subtitle={joinDetails(assignment.relationName, formatDate(assignment.date, 'dayMonth'))}
      submitLabel={t('common.delete')}
      submitVariant="danger"
      form={form}
      confirmsDiscard={false}
      onClose={onClose}
    >
      {isRepeating ? (
        <Card>
          {SCOPES.map(value => (
            <ChoiceRow
              key={value}
              role="radio"
              label={t(`assignments.deleteScope.${value}`)}
              hint={t(`assignments.deleteScopeHint.${value}`)}
              isChecked={value === scope}
              onPress={() => form.setValue('scope', value)}
            />
          ))}
        </Card>
      ) : (
        <AppText color="textOnTrack">{t('assignments.deleteMessage')}</AppText>
      )}
      {(assignment.status === 'announced' || scope === 'following') && (
        <NotifyCustomerSwitch control={form.control} name="notifyCustomer" change="cancelled" />
      )}
    </FormSheet>
  );
}
