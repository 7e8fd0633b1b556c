import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  DateSheet,
  IconButton,
  Row,
  ScreenHeader,
  Segments,
} from '../../../shared/components';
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
          <>
            <IconButton
              variant="plain"
              icon="chevron-left"
              label={t(`statistics.previous.${period}`)}
              onPress={() => selectDate(addPeriods(date, -1, period))}
            />
            <IconButton
              variant="plain"
              icon="chevron-right"
              label={t(`statistics.next.${period}`)}
              onPress={() => selectDate(addPeriods(date, 1, period))}
            />
          </>
        }
      >
        <Row gap="xs">
          <Column stretch>
            <Segments
              label={t('statistics.period')}
              options={PERIODS.map(value => ({ value, label: t(`common.${value}`) }))}
              value={period}
              onChange={value => onChangeFilter({ period: value })}
            />
          </Column>
          <IconButton
            icon="calendar-outline"
            label={t('common.chooseDate')}
            onPress={() => setIsPickingDate(true)}
          />
        </Row>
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
