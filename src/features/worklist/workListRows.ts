import type { Assignment } from '../../services/api';
import { isUnfinished } from '../assignments';
import type { VisitSection } from './visitSections';

export type VisitVariant = 'closed' | 'collapsed' | 'expanded';

export type WorkListRow =
  | { type: 'heading'; key: string }
  | { type: 'foldToggle'; key: string; count: number; isUnfolded: boolean }
  | { type: VisitVariant; key: string; visit: Assignment; routeNumber: number; isPending: boolean };

/** While work remains, closed visits fold away, except the latest, which keeps its Undo in reach. */
export function findFoldableIds(visits: Assignment[]): Set<string> {
  const closedVisits = visits
    .filter(visit => !isUnfinished(visit))
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
  const hasOpenVisits = closedVisits.length < visits.length;
  return new Set(hasOpenVisits ? closedVisits.slice(1).map(visit => visit.id) : []);
}

function getVariant(visit: Assignment, expandedId: string | undefined): VisitVariant {
  if (!isUnfinished(visit)) {
    return 'closed';
  }
  return visit.id === expandedId ? 'expanded' : 'collapsed';
}

interface RowOptions {
  expandedId: string | undefined;
  hiddenIds: Set<string>;
  pendingIds: Set<string>;
  hasHeadings: boolean;
}

/**
 * A visit's key includes its variant. After Done the list then reuses the expanded card for the next
 * visit, which is faster than mounting another.
 */
export function buildRows(
  sections: VisitSection[],
  { expandedId, hiddenIds, pendingIds, hasHeadings }: RowOptions,
): WorkListRow[] {
  return sections.flatMap(({ key, visits }): WorkListRow[] => {
    const rows = visits
      .map((visit, index) => {
        const type = getVariant(visit, expandedId);
        return {
          type,
          key: `${type}:${visit.id}`,
          visit,
          routeNumber: index + 1,
          isPending: pendingIds.has(visit.id),
        };
      })
      .filter(row => !hiddenIds.has(row.visit.id));
    return hasHeadings && rows.length > 0 ? [{ type: 'heading', key }, ...rows] : rows;
  });
}
