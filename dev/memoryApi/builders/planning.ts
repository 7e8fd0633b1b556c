import type { DayOccupancy } from '../../../src/services/api';
import { getToday } from '../../../src/shared/utils/dates';

/** A working day of the one employee that buildAssignment uses. */
export function buildDayOccupancy({
  date = getToday(),
  plannedMinutes = 0,
  capacityMinutes = 480,
}: Partial<Pick<DayOccupancy, 'date' | 'plannedMinutes' | 'capacityMinutes'>> = {}): DayOccupancy {
  const workload = { plannedMinutes, capacityMinutes };
  return {
    date,
    ...workload,
    assignmentCount: 0,
    doneCount: 0,
    netCents: 0,
    employees: [
      { employeeId: 'user-1', employeeName: 'Marit Kuipers', absent: false, ...workload },
    ],
  };
}
