import type { AssignmentList, OverdueCountList, RefusedWorkList } from '../../../src/services/api';
import { buildList, findById, type Routes } from '../routing';

const removeRefusedWork: Routes[string] = ({ id }, { refusedWork }) => {
  refusedWork.splice(refusedWork.indexOf(findById(refusedWork, id)), 1);
};

export const workListRoutes: Routes = {
  'GET /work-list': (_request, { assignments, profile }): AssignmentList =>
    buildList(assignments.filter(({ employeeId }) => employeeId === profile.id)),
  'GET /overdue-counts': (_request, { overdueCounts }): OverdueCountList =>
    buildList(overdueCounts),
  'GET /refused-work': (_request, { refusedWork }): RefusedWorkList => buildList(refusedWork),
  'POST /refused-work': () => undefined,
  'POST /refused-work/:id/accept': removeRefusedWork,
  'DELETE /refused-work/:id': removeRefusedWork,
};
