import type { Assignment, DayOccupancy, EmployeeOccupancy } from '../../services/api';
import { groupItems } from '../../shared/utils/collections';
import type { IsoDate } from '../../shared/utils/dates';

export interface EmployeeDay {
  date: IsoDate;
  /** Undefined for a deactivated employee on a day without work. */
  occupancy: EmployeeOccupancy | undefined;
  assignments: Assignment[];
}

export interface EmployeeWeek {
  employeeId: string;
  employeeName: string;
  days: EmployeeDay[];
}

/** Returns a row, by name, for each employee who has capacity, work or an absence in the week. */
export function buildEmployeeWeeks(
  days: DayOccupancy[],
  assignments: Assignment[],
): EmployeeWeek[] {
  const assignmentsByCell = groupItems(assignments, item => `${item.employeeId} ${item.date}`);
  const scheduledEmployees = days
    .flatMap(day => day.employees)
    .filter(employee => employee.capacityMinutes > 0 || employee.absent);
  const namesById = new Map(
    [...scheduledEmployees, ...assignments].map(item => [item.employeeId, item.employeeName]),
  );
  return [...namesById]
    .sort(([, a], [, b]) => a.localeCompare(b))
    .map(([employeeId, employeeName]) => ({
      employeeId,
      employeeName,
      days: days.map(({ date, employees }) => ({
        date,
        occupancy: employees.find(employee => employee.employeeId === employeeId),
        assignments: assignmentsByCell.get(`${employeeId} ${date}`) ?? [],
      })),
    }));
}
