import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateSheet, IconButton, ScreenHeader, Segments } from '../../../shared/components';
import { addPeriods, getToday, type IsoDate } from '../../../shared/utils/dates';
import type { StatisticsFilter } from '../hooks/useStatistics';
import { formatPeriod } from '../labels';

interface Props {
  filter: StatisticsFilter;
  onChangeFilter(changes: Partial<StatisticsFilter>): void;
}

const PERIODS = ['day', 'week', 'month', 'year'] as const;

export function PeriodHeader({ filter: { period, date }, onChangeFilter }: Props): ReactElement {
  const { t } = useTranslation();
  const [isPickingDate, setIsPickingDate] = useState(false);

  function selectDate(selectedDate: IsoDate): void {
    setIsPickingDate(false);
    onChangeFilter({ date: selectedDate });
  }

  return (
    <>
      <ScreenHeader
        title={t('statistics.title')}
        subtitle={formatPeriod(date, period)}
        leading="back"
        actions={
          <View style={styles.stepper}>
            <IconButton
              variant="plain"
              icon="chevron-left"
              label={t(`statistics.previous.${period}`)}
              onPress={() => selectDate(addPeriods(date, -1, period))}
            />
            <IconButton
              icon="calendar-outline"
              label={t('common.chooseDate')}
              onPress={() => setIsPickingDate(true)}
            />
            <IconButton
              variant="plain"
              icon="chevron-right"
              label={t(`statistics.next.${period}`)}
              onPress={() => selectDate(addPeriods(date, 1, period))}
            />
          </View>
        }
      >
        <Segments
          label={t('statistics.period')}
          options={PERIODS.map(value => ({ value, label: t(`common.${value}`) }))}
          value={period}
          onChange={value => onChangeFilter({ period: value })}
        />
      </ScreenHeader>
      {isPickingDate && (
        <DateSheet
          title={t('statistics.period')}
          initialDate={date}
          secondaryAction={{ label: t('common.today'), onPress: () => selectDate(getToday()) }}
          onSelect={selectDate}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row' },
});
