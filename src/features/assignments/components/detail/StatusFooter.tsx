import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Assignment } from '../../../../services/api';
import { useIsOnline } from '../../../../services/sync';
import { Button, FormFooter, SendButton } from '../../../../shared/components';
import { useAction } from '../../../../shared/hooks';
import { isBillable } from '../../assignmentStatus';
import { useAssignmentUpdate } from '../../hooks/useAssignmentUpdate';

interface Props {
  assignment: Assignment;
  onSkip(): void;
  onReschedule(): void;
}

/** The next step for the assignment's status, beside the step back. */
export function StatusFooter({ assignment, onSkip, onReschedule }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const runAction = useAction();
  const [updateAssignment, isSaving] = useAssignmentUpdate(assignment.id);
  const { status, invoiceId, relationId } = assignment;
  const markDone = () => runAction(() => updateAssignment({ status: 'done' }));

  if (invoiceId) {
    return (
      <FormFooter>
        <Button
          icon="file-document-outline"
          label={t('assignments.openInvoice')}
          onPress={() => navigation.navigate('InvoiceDetail', { invoiceId })}
          stretch
        />
      </FormFooter>
    );
  }

  // "Connect to send" needs the full width, and stands for every status change.
  if (!isOnline) {
    return (
      <FormFooter>
        <SendButton label={t('assignments.markDone')} onPress={markDone} stretch />
      </FormFooter>
    );
  }

  if (status === 'done' || status === 'skipped') {
    const canInvoice =
      status === 'done' &&
      (assignment.lines.some(isBillable) || Boolean(assignment.onSitePaymentMethod));
    return (
      <FormFooter>
        <Button
          variant="secondary"
          label={t('assignments.reopen')}
          isLoading={isSaving}
          onPress={() => runAction(() => updateAssignment({ status: 'planned' }))}
          stretch={status === 'done' && !canInvoice}
        />
        {status === 'skipped' && (
          <SendButton label={t('assignments.reschedule')} onPress={onReschedule} stretch />
        )}
        {canInvoice && (
          <SendButton
            label={t('assignments.invoice')}
            onPress={() => navigation.navigate('InvoiceBuilder', { relationId })}
            stretch
          />
        )}
      </FormFooter>
    );
  }

  return (
    <FormFooter>
      <Button variant="secondary" label={t('assignments.skip')} onPress={onSkip} />
      <SendButton
        variant="success"
        icon="check"
        label={t('assignments.markDone')}
        isLoading={isSaving}
        onPress={markDone}
        stretch
      />
    </FormFooter>
  );
}
