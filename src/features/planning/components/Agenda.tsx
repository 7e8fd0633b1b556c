import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  CardSlice,
  Column,
  ListItem,
  QueryList,
  Tile,
} from '../../../shared/components';
import { getPeriodRange, type IsoDate } from '../../../shared/utils/dates';
import { buildAgendaRows, type AgendaRow } from '../agendaRows';
import type { PlanningData } from '../hooks/usePlanningData';
import type { PlanningView } from '../hooks/usePlanningView';
import type { Selection } from '../hooks/useSelection';
import { DayHeading } from './DayHeading';
import { SelectableAssignment } from './SelectableAssignment';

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
  selection,
  header,
  onOpenDayMenu,
}: AssignmentViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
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

  function renderRow({ item: row }: { item: AgendaRow }): ReactElement {
    switch (row.type) {
      case 'heading':
        return (
          <DayHeading
            date={row.date}
            occupancy={days?.find(day => day.date === row.date)}
            onOpenMenu={() => onOpenDayMenu(row.date)}
          />
        );
      case 'assignment':
        return (
          <CardSlice isFirst={row.isFirst} isLast={row.isLast}>
            <SelectableAssignment
              assignment={row.assignment}
              isSelected={selection.selected?.has(row.key)}
              onToggle={selection.toggleAssignment}
            />
          </CardSlice>
        );
      case 'emptyDay':
        return (
          <Card>
            <ListItem
              leading={<Tile icon="calendar-plus" />}
              title={t('planning.day.empty')}
              subtitle={t('planning.day.plan')}
              onPress={() => navigation.navigate('AssignmentEditor', { date: row.date })}
            />
          </Card>
        );
      case 'earlierDays':
        return (
          <Column padding="sm">
            <Button
              variant="link"
              icon="history"
              label={t('planning.earlierDays', { count: row.assignmentCount })}
              onPress={() => showEarlierDays(row.firstDate)}
            />
          </Column>
        );
    }
  }

  function showEarlierDays(firstDate: IsoDate): void {
    view.selectDate(firstDate);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <QueryList
      ref={listRef}
      query={query}
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      header={header}
    />
  );
}
