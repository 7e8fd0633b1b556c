import type { ReactElement } from 'react';
import type { DayOccupancy } from '../../../services/api';
import { Card, Row } from '../../../shared/components';
import { getPeriodRange, listDates } from '../../../shared/utils/dates';
import type { PlanningView } from '../hooks/usePlanningView';
import { DayCell } from './DayCell';

interface Props {
  view: PlanningView;
  days: DayOccupancy[] | undefined;
}

export function WeekStrip({ view, days }: Props): ReactElement {
  return (
    <Card>
      <Row gap="xxs" padding="xs">
        {listDates(getPeriodRange(view.date, 'week')).map((date, index) => (
          <DayCell
            // Keyed by weekday, so that another week updates the cells instead of mounting new ones.
            key={index}
            variant="strip"
            date={date}
            occupancy={days?.[index]}
            view={view}
            onPress={view.selectDate}
          />
        ))}
      </Row>
    </Card>
  );
}
