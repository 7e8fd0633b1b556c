import type { FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CardSlice, Column, QueryList } from '../../../shared/components';
import { getPeriodRange, type IsoDate } from '../../../shared/utils/dates';
import { buildAgendaRows, type AgendaRow } from '../agendaRows';
import type { PlanningData } from '../hooks/usePlanningData';
import type { PlanningView } from '../hooks/usePlanningView';
import type { Selection } from '../hooks/useSelection';
import { DayHeading } from './DayHeading';
import { EmptyDayCard } from './EmptyDayCard';
import { SelectableAssignment } from './SelectableAssignment';

/** Fills a large phone's screen below the overview. */
const FIRST_FRAME_ROW_COUNT = 8;

export interface AssignmentViewProps {
  view: PlanningView;
  data: PlanningData;
  selection: Selection;
  header: ReactNode;
  onOpenDayMenu(date: IsoDate): void;
}

/** The work from the selected day onward, in route order. */
export function Agenda({
  view,
  data: { assignments, days, query },
  selection: { selected, toggleAssignment },
  header,
  onOpenDayMenu,
}: AssignmentViewProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<AgendaRow>>(null);
  const rows = useMemo(
    () => assignments && buildAgendaRows(assignments, view.date),
    [assignments, view.date],
  );

  // The header's arrows stay within reach while the list is scrolled.
  const periodStart = getPeriodRange(view.date, view.unit).from;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0 });
  }, [periodStart]);

  // A new period first renders the rows that fit the screen, and the others after that frame.
  const isNewPeriod = useDeferredValue(periodStart) !== periodStart;

  const renderRow = useCallback(
    ({ item: row }: { item: AgendaRow }): ReactElement => {
      switch (row.type) {
        case 'heading':
          return (
            <DayHeading
              date={row.date}
              occupancy={days?.find(day => day.date === row.date)}
              onOpenMenu={onOpenDayMenu}
            />
          );
        case 'assignment':
          return (
            <CardSlice isFirst={row.isFirst} isLast={row.isLast}>
              <SelectableAssignment
                assignment={row.assignment}
                isSelected={selected?.has(row.key)}
                onToggle={toggleAssignment}
              />
            </CardSlice>
          );
        case 'emptyDay':
          return <EmptyDayCard date={row.date} />;
        case 'earlierDays':
          return (
            <Column padding="sm">
              <Button
                variant="link"
                icon="history"
                label={t('planning.earlierDays', { count: row.assignmentCount })}
                onPress={() => {
                  view.selectDate(row.firstDate);
                  listRef.current?.scrollToOffset({ offset: 0 });
                }}
              />
            </Column>
          );
      }
    },
    [days, onOpenDayMenu, selected, t, toggleAssignment, view],
  );

  return (
    <QueryList
      ref={listRef}
      query={query}
      data={isNewPeriod ? rows?.slice(0, FIRST_FRAME_ROW_COUNT) : rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      header={header}
    />
  );
}
