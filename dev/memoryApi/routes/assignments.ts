import type { Assignment, AssignmentList } from '../../../src/services/api';
import { buildList, findById, type Routes } from '../routing';

export const assignmentRoutes: Routes = {
  'GET /assignments': ({ query: { from = '', to = '' } }, { assignments }): AssignmentList =>
    buildList(assignments.filter(({ date }) => date >= from && date <= to)),
  'GET /assignments/:id': ({ id }, { assignments }): Assignment => findById(assignments, id),
  'PATCH /assignments/:id': ({ id, body }, { assignments }): Assignment =>
    Object.assign(findById(assignments, id), body),
};
