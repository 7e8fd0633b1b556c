import type {
  AbsenceList,
  Assignment,
  CountedAssignmentList,
  Occupancy,
  PlanningStatus,
  Reschedule,
  RescheduleInput,
  ReschedulePreview,
} from '../../../src/services/api';
import { getToday, listDates } from '../../../src/shared/utils/dates';
import { buildDayOccupancy } from '../builders/planning';
import { buildList, findById, type Routes } from '../routing';

function buildCountedList(assignments: Assignment[]): CountedAssignmentList {
  return { ...buildList(assignments), totalCount: assignments.length };
}

function listOverdue(assignments: Assignment[]): Assignment[] {
  return assignments.filter(({ date, status }) => date < getToday() && status === 'planned');
}

function listSkipped(assignments: Assignment[]): Assignment[] {
  return assignments.filter(({ status }) => status === 'skipped');
}

export const planningRoutes: Routes = {
  'GET /planning-status': (_request, { assignments, relations }): PlanningStatus => ({
    overdueCount: listOverdue(assignments).length,
    replanCount: listSkipped(assignments).length,
    hasCompanyDetails: true,
    hasRelations: relations.length > 0,
    hasAssignments: assignments.length > 0,
  }),
  'GET /occupancy': ({ query: { from = '', to = '' } }): Occupancy => ({
    days: listDates({ from, to }).map(date => buildDayOccupancy({ date })),
  }),
  'GET /overdue-assignments': (_request, { assignments }) =>
    buildCountedList(listOverdue(assignments)),
  'GET /replan-assignments': (_request, { assignments }) =>
    buildCountedList(listSkipped(assignments)),
  'POST /replan-assignments/dismiss': () => undefined,
  'POST /reschedules/preview': ({ body }, { assignments }): ReschedulePreview => {
    const moved = (body as RescheduleInput).assignmentIds.map(id => findById(assignments, id));
    return {
      movedCount: moved.length,
      announcedCustomerCount: moved.filter(({ status }) => status === 'announced').length,
      capacityMinutes: 480,
      plannedMinutesBefore: 0,
      plannedMinutesAfter: 240,
      overbookedEmployeeNames: [],
      unplacedRelationNames: [],
    };
  },
  'POST /reschedules': (): Reschedule => ({ changes: [] }),
  'POST /route-order': () => undefined,
  'GET /absences': (): AbsenceList => buildList([]),
};
