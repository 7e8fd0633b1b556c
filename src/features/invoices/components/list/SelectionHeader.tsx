import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Invoice } from '../../../../services/api';
import { useIsOnline } from '../../../../services/sync';
import { Button, IconButton, Row, ScreenHeader, SendButton } from '../../../../shared/components';
import { sumItems } from '../../../../shared/utils/collections';
import { formatCents } from '../../../../shared/utils/money';
import { spacing } from '../../../../theme';
import { MarkPaidSheet } from '../payments/MarkPaidSheet';
import { ReminderSheet } from '../payments/ReminderSheet';

interface Props {
  invoices: Invoice[];
  onSelectAll(): void;
  onEnd(): void;
}

/** Replaces the list's header while invoices are being selected. */
export function SelectionHeader({ invoices, onSelectAll, onEnd }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [sheet, setSheet] = useState<'markPaid' | 'remind'>();
  const overdueInvoices = invoices.filter(({ status }) => status === 'overdue');
  const closeSheet = () => setSheet(undefined);
  return (
    <>
      <ScreenHeader
        title={t('invoices.selected', { count: invoices.length })}
        subtitle={t('invoices.state.open', {
          amount: formatCents(sumItems(invoices, invoice => invoice.outstandingCents)),
        })}
        actions={
          <>
            <IconButton
              icon="checkbox-multiple-marked-outline"
              label={t('invoices.selectAll')}
              onPress={onSelectAll}
            />
            <IconButton
              variant="neutral"
              icon="close"
              label={t('invoices.endSelection')}
              onPress={onEnd}
            />
          </>
        }
      >
        <Row gap="sm" style={styles.actions}>
          {isOnline && (
            <Button
              variant="secondary"
              label={t('invoices.reminder.short')}
              disabled={overdueInvoices.length === 0}
              onPress={() => setSheet('remind')}
            />
          )}
          <SendButton
            variant="success"
            label={t('invoices.payment.markPaid')}
            disabled={invoices.length === 0}
            onPress={() => setSheet('markPaid')}
            stretch
          />
        </Row>
      </ScreenHeader>
      {sheet === 'markPaid' && (
        <MarkPaidSheet invoices={invoices} onSaved={onEnd} onClose={closeSheet} />
      )}
      {sheet === 'remind' && (
        <ReminderSheet invoices={overdueInvoices} onSent={onEnd} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingTop: spacing.sm },
});
