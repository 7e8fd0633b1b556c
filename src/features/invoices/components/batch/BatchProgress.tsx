import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BatchItemStatus, InvoiceBatch } from '../../../../services/api';
import { AppText, Card, Column, Row, Tile } from '../../../../shared/components';
import { sumItems } from '../../../../shared/utils/collections';
import { formatDate, getCompanyDate } from '../../../../shared/utils/dates';
import { formatCents } from '../../../../shared/utils/money';
import { joinDetails } from '../../../../shared/utils/text';
import { colors, radius, sizes } from '../../../../theme';

export function countItems(batch: InvoiceBatch | undefined, status: BatchItemStatus): number {
  return batch?.items.filter(item => item.status === status).length ?? 0;
}

export function BatchProgress({ batch }: { batch: InvoiceBatch }): ReactElement {
  const { t } = useTranslation();
  const totalCount = batch.items.length;
  const processedCount = totalCount - countItems(batch, 'pending');
  const issuedCount = processedCount - countItems(batch, 'rejected');
  const isRunning = processedCount < totalCount;
  const hasProblems = batch.items.some(
    item => item.status === 'rejected' || item.deliveryError !== null,
  );
  const title = isRunning
    ? t('invoices.batch.progress', { processed: processedCount, total: totalCount })
    : t('invoices.batch.issued', { count: issuedCount });
  const resultTile = hasProblems ? (
    <Tile tone="warning" icon="alert-outline" />
  ) : (
    <Tile tone="success" icon="check" />
  );
  return (
    <Card>
      <Column padding="lg" gap="md">
        <Row>
          {isRunning ? <Tile icon="progress-clock" /> : resultTile}
          <Column stretch aria-live="polite">
            <AppText variant="heading">{title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {isRunning
                ? t('invoices.batch.continues')
                : joinDetails(
                    formatCents(sumItems(batch.items, item => item.totalCents ?? 0)),
                    formatDate(getCompanyDate(batch.createdAt), 'dayMonthYear'),
                  )}
            </AppText>
          </Column>
        </Row>
        {isRunning && (
          <View
            role="progressbar"
            aria-label={title}
            aria-valuemin={0}
            aria-valuemax={totalCount}
            aria-valuenow={processedCount}
            style={styles.track}
          >
            <View style={[styles.fill, { width: `${(100 * processedCount) / totalCount}%` }]} />
          </View>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: {
    height: sizes.bar,
    borderRadius: radius.bar,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  fill: { height: sizes.bar, backgroundColor: colors.brand },
});
