import { skipToken } from '@reduxjs/toolkit/query';
import {
  useGetOccupancyQuery,
  useGetPlanningStatusQuery,
  useListAssignmentsQuery,
  type Assignment,
  type DayOccupancy,
  type PlanningStatus,
} from '../../../services/api';
import type { QueryResult } from '../../../shared/components';
import { getPeriodRange } from '../../../shared/utils/dates';
import type { PlanningView } from './usePlanningView';

export interface PlanningData {
  days: DayOccupancy[] | undefined;
  assignments: Assignment[] | undefined;
  /** Defined for a day or a week, the only periods whose assignments are all loaded. */
  skippedCount: number | undefined;
  status: PlanningStatus | undefined;
  /** The state of the view's main request. It fails and reloads together with the other requests. */
  query: QueryResult & { refetch(): PromiseLike<unknown> };
}

/** Loads the period's occupancy. With hasAssignments it also loads the week's or the selected day's work. */
export function usePlanningData(
  { date, unit, employeeId }: PlanningView,
  hasAssignments: boolean,
): PlanningData {
  const isDayOrWeek = unit === 'day' || unit === 'week';
  const status = useGetPlanningStatusQuery();
  const occupancy = useGetOccupancyQuery({
    ...getPeriodRange(date, unit),
    employeeId,
    perEmployee: isDayOrWeek,
  });
  const assignments = useListAssignmentsQuery(
    hasAssignments
      ? { ...getPeriodRange(date, unit === 'week' ? 'week' : 'day'), employeeId }
      : skipToken,
  );
  const queries = hasAssignments ? [assignments, occupancy, status] : [occupancy, status];
  const [mainQuery] = queries;
  return {
    days: occupancy.currentData?.days,
    assignments: assignments.currentData?.items,
    skippedCount: isDayOrWeek
      ? assignments.currentData?.items.filter(item => item.status === 'skipped').length
      : undefined,
    status: status.currentData,
    query: {
      ...mainQuery,
      error: queries.find(query => query.error)?.error,
      refetch: () => Promise.all(queries.map(query => query.refetch())),
    },
  };
}
