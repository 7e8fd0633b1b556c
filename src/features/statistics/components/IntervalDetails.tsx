import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StatisticsPeriod, TurnoverInterval } from '../../../services/api';
import { AppText, Button, Column, IconButton, Row } from '../../../shared/components';
import { formatCents } from '../../../shared/utils/money';
import { colors, radius, spacing } from '../../../theme';
import { SERIES } from '../chartScale';
import { formatInterval, getIntervalUnit } from '../labels';
import { Legend } from './Legend';

interface Props {
  period: StatisticsPeriod;
  intervals: TurnoverInterval[];
  index: number;
  onSelect(index: number): void;
  onOpen(): void;
}

/** The exact values of the selected column. Its arrows reach columns that are too narrow to tap. */
export function IntervalDetails({
  period,
  intervals,
  index,
  onSelect,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation();
  const interval = intervals[index];
  const unit = getIntervalUnit(period);
  return (
    <Column aria-live="polite" style={styles.panel}>
      <Row gap="xs">
        <IconButton
          variant="plain"
          icon="chevron-left"
          label={t(`statistics.previous.${unit}`)}
          disabled={index === 0}
          onPress={() => onSelect(index - 1)}
        />
        <AppText variant="strong" align="center" stretch>
          {formatInterval(interval.from, period)}
        </AppText>
        <IconButton
          variant="plain"
          icon="chevron-right"
          label={t(`statistics.next.${unit}`)}
          disabled={index === intervals.length - 1}
          onPress={() => onSelect(index + 1)}
        />
      </Row>
      {[...SERIES, 'lastYearRealizedCents' as const].map(series => (
        <Row key={series} style={styles.value}>
          <Legend series={series} />
          <AppText variant="label" align="right" tabular stretch>
            {formatCents(interval[series])}
          </AppText>
        </Row>
      ))}
      <Button variant="link" label={t(`statistics.open.${unit}`)} onPress={onOpen} />
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  value: { paddingHorizontal: spacing.md, paddingVertical: spacing.xxs },
});
