import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { InvoiceSummary } from '../../../../services/api';
import { AppText, Card, Column, Row } from '../../../../shared/components';
import { useIsNarrowLayout } from '../../../../shared/hooks';
import { formatCents, formatWholeEuros } from '../../../../shared/utils/money';
import type { ColorName } from '../../../../theme';
import { describeBalance, getBalanceLabel } from '../../../relations';

export function BalanceTiles({ summary }: { summary: InvoiceSummary }): ReactElement {
  const { t } = useTranslation();
  const { outstandingCents, overdueCents } = summary;
  const note = describeBalance(summary);
  return (
    <Column gap="sm">
      <Row align="stretch">
        <BalanceTile
          label={getBalanceLabel(outstandingCents)}
          cents={Math.abs(outstandingCents)}
          color="text"
        />
        <BalanceTile
          label={t('common.status.overdue')}
          cents={overdueCents}
          color={overdueCents > 0 ? 'danger' : 'text'}
        />
      </Row>
      {note !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
      )}
    </Column>
  );
}

/** From this amount the cents do not fit in a tile on a small phone. */
const WHOLE_EUROS_FROM_CENTS = 100_000;

function BalanceTile({
  label,
  cents,
  color,
}: {
  label: string;
  cents: number;
  color: ColorName;
}): ReactElement {
  const variant = useIsNarrowLayout() ? 'heading' : 'title';
  return (
    <Card style={styles.tile}>
      <Column accessible padding="md">
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText variant={variant} color={color} numberOfLines={1} adjustsFontSizeToFit>
          {cents < WHOLE_EUROS_FROM_CENTS ? formatCents(cents) : formatWholeEuros(cents)}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
});
