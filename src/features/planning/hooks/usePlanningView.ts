import { useState } from 'react';
import { useToday } from '../../../shared/hooks';
import { addPeriods, type IsoDate, type PeriodUnit } from '../../../shared/utils/dates';
import { getOpeningDate } from '../period';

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

/** The date is a route param, so that other screens can open the planning at a date. */
export function usePlanningView(
  routeDate: IsoDate | undefined,
  selectDate: (date: IsoDate) => void,
): PlanningView {
  const today = useToday();
  const [unit, selectUnit] = useState<PeriodUnit>('week');
  const [employeeId, selectEmployee] = useState<string>();
  const date = routeDate ?? today;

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
}
