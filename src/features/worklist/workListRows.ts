import type { Assignment } from '../../services/api';
import { isUnfinished } from '../assignments';
import type { VisitSection } from './visitSections';

export type WorkListRow =
  | { type: 'heading' | 'foldToggle'; key: string }
  | { type: 'visit'; key: string; visit: Assignment; routeNumber: number };

/** While work remains, closed visits fold away, except the latest, which keeps its Undo in reach. */
export function findFoldableIds(visits: Assignment[]): Set<string> {
  const closedVisits = visits
    .filter(visit => !isUnfinished(visit))
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
  const hasOpenVisits = closedVisits.length < visits.length;
  return new Set(hasOpenVisits ? closedVisits.slice(1).map(visit => visit.id) : []);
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
