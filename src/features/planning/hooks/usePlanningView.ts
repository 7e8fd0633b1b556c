import { useMemo, useState } from 'react';
import { useToday } from '../../../shared/hooks';
import { addPeriods, type IsoDate, type PeriodUnit } from '../../../shared/utils/dates';
import { getOpeningDate } from '../period';
import { useSelectedDate, type PlanningScreenProps } from './useSelectedDate';

/** What the planning shows, and the functions that change it. */
export interface PlanningView {
  today: IsoDate;
  date: IsoDate;
  unit: PeriodUnit;
  /** Undefined shows everyone. */
  employeeId: string | undefined;
  selectDate(date: IsoDate): void;
  selectUnit(unit: PeriodUnit): void;
  selectEmployee(employeeId: string | undefined): void;
  /** Shows the period of unit that holds date. */
  openPeriod(date: IsoDate, unit: PeriodUnit): void;
  stepPeriod(count: number): void;
}

/** The result keeps its identity until one of its values changes. */
export function usePlanningView(props: PlanningScreenProps): PlanningView {
  const today = useToday();
  const [unit, selectUnit] = useState<PeriodUnit>('week');
  const [employeeId, selectEmployee] = useState<string>();
  const [date = today, selectDate] = useSelectedDate(props);

  return useMemo(() => {
    function openPeriod(periodDate: IsoDate, periodUnit: PeriodUnit): void {
      selectUnit(periodUnit);
      selectDate(getOpeningDate(periodDate, periodUnit, today));
    }

    return {
      today,
      date,
      unit,
      employeeId,
      selectDate,
      selectUnit,
      selectEmployee,
      openPeriod,
      stepPeriod: count => openPeriod(addPeriods(date, count, unit), unit),
    };
  }, [date, employeeId, selectDate, today, unit]);
}
