import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BatchItemStatus, InvoiceBatchItem } from '../../../../services/api';
import { Badge, ListItem } from '../../../../shared/components';
import { formatCents } from '../../../../shared/utils/money';
import { joinDetails } from '../../../../shared/utils/text';
import type { Tone } from '../../../../theme';

const STATUS_TONES: Record<BatchItemStatus, Tone> = {
  pending: 'neutral',
  emailed: 'success',
  printable: 'info',
  rejected: 'danger',
};

export function BatchItemRow({ item }: { item: InvoiceBatchItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { invoiceId, reason } = item;
  return (
    <ListItem
      title={item.relationName}
      subtitle={
        reason
          ? t([`errors.codes.${reason}`, `errors.reasons.${reason}`], {
              defaultValue: t('errors.codes.internal_error'),
            })
          : joinDetails(item.number, item.totalCents !== null && formatCents(item.totalCents))
      }
      trailing={
        item.deliveryError === null ? (
          <Badge
            tone={STATUS_TONES[item.status]}
            label={t(`invoices.batch.statuses.${item.status}`)}
          />
        ) : (
          <Badge tone="danger" label={t('invoices.delivery.undelivered')} />
        )
      }
      onPress={invoiceId ? () => navigation.navigate('InvoiceDetail', { invoiceId }) : undefined}
    />
  );
}
