import type { Assignment } from '../../services/api';
import { isUnfinished } from '../assignments';
import type { VisitSection } from './visitSections';

export type WorkListRow =
  | { type: 'heading'; key: string }
  | { type: 'visit'; key: string; visit: Assignment; routeNumber: number };

/** Returns the ids of the closed visits before the next open one, except the last, which keeps its Undo. */
export function findFoldableIds(visits: Assignment[]): Set<string> {
  const nextIndex = visits.findIndex(isUnfinished);
  return new Set(visits.slice(0, Math.max(0, nextIndex - 1)).map(visit => visit.id));
}

export function buildRows(
  sections: VisitSection[],
  hiddenIds: Set<string>,
  hasHeadings: boolean,
): WorkListRow[] {
  return sections.flatMap(({ key, visits }): WorkListRow[] => {
    const rows = visits
      .map((visit, index) => ({
        type: 'visit' as const,
        key: visit.id,
        visit,
        routeNumber: index + 1,
      }))
      .filter(row => !hiddenIds.has(row.key));
    return hasHeadings && rows.length > 0 ? [{ type: 'heading', key }, ...rows] : rows;
  });
}
