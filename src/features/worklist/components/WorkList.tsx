import type { TFunction } from 'i18next';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, EmptyState, ListHeading, QueryList } from '../../../shared/components';
import { useToday } from '../../../shared/hooks';
import { formatDate, type IsoDate } from '../../../shared/utils/dates';
import { capitalizeText } from '../../../shared/utils/text';
import { isUnfinished } from '../../assignments';
import { useOwnWork } from '../hooks/useOwnWork';
import { useStableValue } from '../hooks/useStableValue';
import { buildSections, OVERDUE_SECTION, type WorkPeriod } from '../visitSections';
import { buildRows, findFoldableIds, type WorkListRow } from '../workListRows';
import { RefusalBanners } from './RefusalBanners';
import { SyncBanner } from './SyncBanner';
import { VisitCard } from './VisitCard';
import { VisitSheets, type VisitSheet } from './VisitSheets';
import { WorkMetrics } from './WorkMetrics';

interface Props {
  period: WorkPeriod;
  periodControl?: ReactNode;
}

function formatHeading(sectionKey: string, today: IsoDate, t: TFunction): string {
  if (sectionKey === OVERDUE_SECTION) {
    return t('common.status.overdue');
  }
  return sectionKey === today
    ? t('common.today')
    : capitalizeText(formatDate(sectionKey, 'weekdayDayMonth'));
}

export function WorkList({ period, periodControl }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const { query, assignments, queue } = useOwnWork();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [isUnfolded, setIsUnfolded] = useState(false);
  const [sheet, setSheet] = useState<VisitSheet | null>(null);

  const sections = buildSections(assignments ?? [], period, today);
  const visits = sections.flatMap(section => section.visits);
  const openVisits = visits.filter(isUnfinished);
  const nextVisit = period === 'day' ? openVisits[0] : undefined;
  const expandedVisit = openVisits.find(visit => visit.id === chosenId) ?? nextVisit;
  const foldableIds = findFoldableIds(visits);
  const visitRows = buildRows(sections, {
    expandedId: expandedVisit?.id,
    hiddenIds: isUnfolded ? new Set() : foldableIds,
    pendingIds: new Set(queue.pending.map(change => change.assignmentId)),
    hasHeadings: period !== 'day' || sections[0]?.key === OVERDUE_SECTION,
  });
  // The list skips a cell while its row and renderRow keep their identity.
  const rows = useStableValue<WorkListRow[]>(
    foldableIds.size > 0
      ? [
          { type: 'foldToggle', key: 'foldToggle', count: foldableIds.size, isUnfolded },
          ...visitRows,
        ]
      : visitRows,
  );

  const renderRow = useCallback(
    ({ item: row }: { item: WorkListRow }): ReactElement => {
      switch (row.type) {
        case 'heading':
          return <ListHeading title={formatHeading(row.key, today, t)} />;
        case 'foldToggle':
          return (
            <Button
              variant="link"
              icon={row.isUnfolded ? 'chevron-up' : 'chevron-down'}
              label={t(row.isUnfolded ? 'worklist.hideEarlier' : 'worklist.showEarlier', {
                count: row.count,
              })}
              onPress={() => setIsUnfolded(!row.isUnfolded)}
            />
          );
        default:
          return (
            <VisitCard
              variant={row.type}
              visit={row.visit}
              routeNumber={row.routeNumber}
              isOverdue={row.visit.date < today}
              isPending={row.isPending}
              onExpand={setChosenId}
              onOpenSheet={setSheet}
            />
          );
      }
    },
    [t, today],
  );

  return (
    <>
      <QueryList
        // Memoized rows hold formatted dates and durations, so another language mounts them again.
        key={i18n.language}
        query={query}
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        header={
          <>
            <WorkMetrics visits={assignments && visits}>{periodControl}</WorkMetrics>
            <RefusalBanners refused={queue.refused} />
            {visits.length > 0 && openVisits.length === 0 && (
              <Banner tone="success" icon="check-all" text={t('worklist.allClosed')} />
            )}
          </>
        }
        staleBanner={<SyncBanner query={query} pendingCount={queue.pending.length} />}
        emptyState={
          <EmptyState
            icon="weather-sunny"
            title={t('worklist.emptyTitle')}
            message={t('worklist.emptyMessage')}
          />
        }
        renderItem={renderRow}
      />
      {sheet && <VisitSheets {...sheet} onClose={() => setSheet(null)} />}
    </>
  );
}
