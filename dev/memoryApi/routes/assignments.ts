import type {
  Assignment,
  AssignmentList,
  RecurrenceRule,
  Series,
  SeriesList,
  SeriesPreview,
} from '../../../src/services/api';
import { buildList, findById, type MemoryRequest, type Routes } from '../routing';

/** Recurrence is the server's job: every rule previews as its start date. */
function previewStartDate({ body }: MemoryRequest): SeriesPreview {
  return {
    dates: [(body as RecurrenceRule).startDate],
    retainedCount: 0,
    deferredWeek53Date: null,
  };
}

export const assignmentRoutes: Routes = {
  'GET /series': ({ query }, { series }): SeriesList =>
    buildList(series.filter(({ relationId }) => relationId === query.relationId)),
  'GET /series/:id': ({ id }, { series }): Series => findById(series, id),
  'PATCH /series/:id': ({ id, body }, { series }): Series =>
    Object.assign(findById(series, id), body),
  'POST /series/preview': previewStartDate,
  'POST /series/:id/preview': previewStartDate,
  'DELETE /assignments/:id': ({ id }, { assignments }): Assignment =>
    assignments.splice(assignments.indexOf(findById(assignments, id)), 1)[0],
  'GET /assignments': ({ query: { from = '', to = '' } }, { assignments }): AssignmentList =>
    buildList(assignments.filter(({ date }) => date >= from && date <= to)),
  'GET /assignments/:id': ({ id }, { assignments }): Assignment => findById(assignments, id),
  'PATCH /assignments/:id': ({ id, body }, { assignments }): Assignment =>
    Object.assign(findById(assignments, id), body),
};
