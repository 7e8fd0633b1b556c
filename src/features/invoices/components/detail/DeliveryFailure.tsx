import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRetryInvoiceDeliveryMutation, type Invoice } from '../../../../services/api';
import { Banner, Column, SendButton } from '../../../../shared/components';
import { useAction } from '../../../../shared/hooks';
import { MissingDetailsSheet } from '../MissingDetailsSheet';

/** Says that the latest e-mail did not arrive, and offers to try again or to correct the address. */
export function DeliveryFailure({ invoice }: { invoice: Invoice }): ReactElement | null {
  const { t } = useTranslation();
  const runAction = useAction();
  const [retryDelivery, { isLoading }] = useRetryInvoiceDeliveryMutation();
  const [isEditingAddress, setIsEditingAddress] = useState(false);
  if (invoice.deliveryError === null) {
    return null;
  }

  function queueEmail(): void {
    setIsEditingAddress(false);
    runAction(() => retryDelivery({ invoiceId: invoice.id }).unwrap());
  }

  return (
    <Column gap="sm">
      <Banner
        tone="danger"
        icon="email-alert-outline"
        text={t(
          invoice.deliveryStatus === 'failed'
            ? 'invoices.delivery.failedMessage'
            : 'invoices.delivery.retryingMessage',
        )}
        actionLabel={t('invoices.delivery.changeAddress')}
        onPress={() => setIsEditingAddress(true)}
      />
      <SendButton
        variant="secondary"
        icon="refresh"
        label={t('invoices.delivery.retry')}
        isLoading={isLoading}
        onPress={queueEmail}
      />
      {isEditingAddress && (
        <MissingDetailsSheet
          relationId={invoice.relationId}
          names={['email']}
          onSaved={queueEmail}
          onClose={() => setIsEditingAddress(false)}
        />
      )}
    </Column>
  );
}
