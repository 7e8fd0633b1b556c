import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Invoice } from '../../../../services/api';
import { AppText, ChoiceRow, Column, ListItem } from '../../../../shared/components';
import type { IsoDate } from '../../../../shared/utils/dates';
import { formatCents } from '../../../../shared/utils/money';
import { joinDetails } from '../../../../shared/utils/text';
import { describeInvoiceState, describeLastReminder } from '../../invoiceText';
import { InvoiceBadges } from '../InvoiceBadges';

interface Props {
  invoice: Invoice;
  today: IsoDate;
  /** Undefined while the list is not in selection mode. */
  isSelected?: boolean;
  onToggle?(): void;
}

export function InvoiceRow({ invoice, today, isSelected, onToggle }: Props): ReactElement {
  const navigation = useNavigation();
  const isUnpaid = invoice.outstandingCents > 0;
  const details = joinDetails(
    invoice.number,
    describeInvoiceState(invoice, today),
    isUnpaid && describeLastReminder(invoice),
  );
  const amountAndStatus = (
    <Column align="flex-end" gap="xs">
      <AppText variant="strong" tabular>
        {formatCents(invoice.totalCents)}
      </AppText>
      <InvoiceBadges invoice={invoice} />
    </Column>
  );
  if (isSelected !== undefined && onToggle) {
    return (
      <ChoiceRow
        role="checkbox"
        label={invoice.relationName}
        hint={details}
        isChecked={isSelected}
        disabled={!isUnpaid}
        trailing={amountAndStatus}
        onPress={onToggle}
      />
    );
  }
  return (
    <ListItem
      title={invoice.relationName}
      subtitle={details}
      trailing={amountAndStatus}
      detailKey={invoice.id}
      onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
      onLongPress={isUnpaid ? onToggle : undefined}
    />
  );
}
