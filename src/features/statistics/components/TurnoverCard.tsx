import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Statistics } from '../../../services/api';
import { AppText, Card, Column, Row, SwitchRow } from '../../../shared/components';
import { formatWholeEuros } from '../../../shared/utils/money';
import { SERIES } from '../chartScale';
import type { StatisticsFilter } from '../hooks/useStatistics';
import { getIntervalUnit } from '../labels';
import { ColumnChart } from './ColumnChart';
import { IntervalDetails } from './IntervalDetails';
import { Legend } from './Legend';

interface Props {
  statistics: Statistics;
  filter: StatisticsFilter;
  onChangeFilter(changes: Partial<StatisticsFilter>): void;
}

/** The period's totals and their course over time. */
export function TurnoverCard({ statistics, filter, onChangeFilter }: Props): ReactElement {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { period } = filter;
  const { intervals, lastYearRealizedCents } = statistics;
  const hasChart =
    intervals.length > 1 && (statistics.relationCount > 0 || lastYearRealizedCents !== 0);

  return (
    <Card>
      <Column padding="md" gap="sm">
        <Row align="flex-start" wrap>
          {SERIES.map(series => (
            <Column key={series} accessible style={styles.total}>
              <Legend series={series} />
              <AppText variant="title">{formatWholeEuros(statistics[series])}</AppText>
            </Column>
          ))}
        </Row>
        <Row gap="xs" wrap style={styles.notes}>
          <AppText variant="caption" color="textSecondary">
            {t('statistics.excludingVat')}
          </AppText>
          {lastYearRealizedCents !== 0 && (
            <Row gap="xs" accessible>
              <Legend series="lastYearRealizedCents" />
              <AppText variant="label">{formatWholeEuros(lastYearRealizedCents)}</AppText>
            </Row>
          )}
        </Row>
        {hasChart && (
          <ColumnChart
            period={period}
            intervals={intervals}
            selectedIndex={selectedIndex}
            onSelect={index => setSelectedIndex(index === selectedIndex ? null : index)}
          />
        )}
        {hasChart && selectedIndex !== null && (
          <IntervalDetails
            period={period}
            intervals={intervals}
            index={selectedIndex}
            onSelect={setSelectedIndex}
            onOpen={() =>
              onChangeFilter({
                period: getIntervalUnit(period),
                date: intervals[selectedIndex].from,
              })
            }
          />
        )}
      </Column>
      <SwitchRow
        label={t('statistics.byWorkDate')}
        hint={t(`statistics.basisHints.${filter.basis}`)}
        value={filter.basis === 'workDate'}
        onChange={isOn => onChangeFilter({ basis: isOn ? 'workDate' : 'invoiceDate' })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, minWidth: '40%' },
  notes: { justifyContent: 'space-between' },
});
