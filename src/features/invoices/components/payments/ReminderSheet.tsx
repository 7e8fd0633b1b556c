import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendPaymentRemindersMutation, type Invoice } from '../../../../services/api';
import {
  ActionRow,
  BottomSheet,
  Button,
  Card,
  ListItem,
  SendButton,
  TitledSection,
  useSnackbar,
} from '../../../../shared/components';
import { FailureBanner } from '../../../../shared/forms';
import { joinDetails } from '../../../../shared/utils/text';
import { describeLastReminder, describeOpenInvoice } from '../../invoiceText';

const MAX_LISTED_COUNT = 4;

interface Props {
  invoices: Invoice[];
  onSent(): void;
  onClose(): void;
}

/** Asks for confirmation, sends the reminders, and then names the invoices that got none. */
export function ReminderSheet({ invoices, onSent, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const [sendReminders, { data: result, isLoading, error }] = useSendPaymentRemindersMutation();

  const recipientCount = invoices.filter(({ relationEmail }) => relationEmail).length;

  async function submitReminders(): Promise<void> {
    const { data } = await sendReminders({
      paymentReminderInput: { invoiceIds: invoices.map(({ id }) => id) },
    });
    if (data?.skipped.length === 0) {
      showSnackbar({ text: t('invoices.reminder.sent', { count: data.queuedCount }) });
      onSent();
    }
  }

  function editTemplate(): void {
    onClose();
    navigation.navigate('PaymentReminderTemplate');
  }

  function editRelation({ relationId }: Invoice): void {
    onClose();
    navigation.navigate('RelationEditor', { relationId });
  }

  if (result && result.skipped.length > 0) {
    return (
      <BottomSheet
        isVisible
        title={t('invoices.reminder.sent', { count: result.queuedCount })}
        onClose={onSent}
      >
        <TitledSection icon="email-off-outline" title={t('invoices.reminder.skipped')}>
          {result.skipped.map(({ invoiceId, relationName, reason }) => (
            <ListItem
              key={invoiceId}
              title={relationName}
              subtitle={t(`invoices.reminder.skipReasons.${reason}`)}
            />
          ))}
        </TitledSection>
        <Button label={t('invoices.done')} onPress={onSent} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      isVisible
      title={t('invoices.reminder.title')}
      subtitle={t('invoices.reminder.explanation')}
      onClose={onClose}
    >
      <Card>
        {invoices.slice(0, MAX_LISTED_COUNT).map(invoice => (
          <ListItem
            key={invoice.id}
            title={invoice.relationName}
            subtitle={joinDetails(
              describeOpenInvoice(invoice),
              invoice.relationEmail ? describeLastReminder(invoice) : t('invoices.noEmailAddress'),
            )}
            onPress={invoice.relationEmail ? undefined : () => editRelation(invoice)}
          />
        ))}
        {invoices.length > MAX_LISTED_COUNT && (
          <ListItem
            title={t('invoices.reminder.more', { count: invoices.length - MAX_LISTED_COUNT })}
          />
        )}
        <ActionRow
          icon="pencil-outline"
          label={t('invoices.reminder.editTemplate')}
          onPress={editTemplate}
        />
      </Card>
      <FailureBanner error={error} />
      <SendButton
        label={t('invoices.reminder.submit', { count: recipientCount })}
        disabled={recipientCount === 0}
        isLoading={isLoading}
        onPress={submitReminders}
      />
    </BottomSheet>
  );
}
