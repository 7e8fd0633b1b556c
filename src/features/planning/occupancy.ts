import { i18n } from '../../i18n';
import type { DayOccupancy, EmployeeOccupancy } from '../../services/api';
import { groupItems, sumItems } from '../../shared/utils/collections';
import { getPeriodRange, type IsoDate } from '../../shared/utils/dates';
import { calculateOccupancyPercent } from '../../shared/utils/occupancy';
import { formatMinutes, joinDetails } from '../../shared/utils/text';

export type Workload = Pick<DayOccupancy, 'plannedMinutes' | 'capacityMinutes'>;

export type OccupancyTotals = Omit<DayOccupancy, 'date' | 'employees'>;

export function sumWorkloads(workloads: Workload[]): Workload {
  return {
    plannedMinutes: sumItems(workloads, workload => workload.plannedMinutes),
    capacityMinutes: sumItems(workloads, workload => workload.capacityMinutes),
  };
}

export function sumOccupancy(days: DayOccupancy[]): OccupancyTotals {
  return {
    ...sumWorkloads(days),
    assignmentCount: sumItems(days, day => day.assignmentCount),
    doneCount: sumItems(days, day => day.doneCount),
    netCents: sumItems(days, day => day.netCents),
  };
}

export function isOverCapacity({ plannedMinutes, capacityMinutes }: Workload): boolean {
  return plannedMinutes > capacityMinutes;
}

/** Returns the ratio of planned time to capacity, capped at 1. */
export function getFilledFraction(workload: Workload): number {
  return isOverCapacity(workload) ? 1 : workload.plannedMinutes / (workload.capacityMinutes || 1);
}

/** Returns "82%" or "no capacity". */
export function formatOccupancy(workload: Workload): string {
  if (workload.capacityMinutes === 0) {
    return i18n.t('planning.noCapacity');
  }
  return `${calculateOccupancyPercent(workload.plannedMinutes, workload.capacityMinutes)}%`;
}

/** Returns formatOccupancy with the excess time, such as "112% · 2 h 50 over". */
export function describeOccupancy(workload: Workload): string {
  const excessMinutes = workload.plannedMinutes - workload.capacityMinutes;
  return joinDetails(
    formatOccupancy(workload),
    excessMinutes > 0 && i18n.t('planning.over', { time: formatMinutes(excessMinutes) }),
  );
}

export function formatEmployeeOccupancy(employee: EmployeeOccupancy): string {
  return employee.absent ? i18n.t('planning.absent') : formatOccupancy(employee);
}

/** Returns formatEmployeeOccupancy with the excess or the remaining time. */
export function describeEmployeeOccupancy(employee: EmployeeOccupancy): string {
  const freeMinutes = employee.capacityMinutes - employee.plannedMinutes;
  return joinDetails(
    formatEmployeeOccupancy(employee),
    freeMinutes !== 0 &&
      i18n.t(freeMinutes > 0 ? 'planning.free' : 'planning.over', {
        time: formatMinutes(Math.abs(freeMinutes)),
      }),
  );
}

/** Returns the first date of each week whose work from today onward exceeds its capacity. */
export function findOverCapacityWeeks(days: DayOccupancy[], today: IsoDate): IsoDate[] {
  const comingDays = days.filter(day => day.date >= today);
  return [...groupItems(comingDays, day => getPeriodRange(day.date, 'week').from).values()]
    .filter(weekDays => isOverCapacity(sumWorkloads(weekDays)))
    .map(weekDays => weekDays[0].date);
}
