import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Assignment, CountedAssignmentList } from '../../../services/api';
import {
  AppText,
  Button,
  CardSlice,
  EmptyState,
  FormFooter,
  ListHeading,
  QueryList,
  Screen,
  ScreenHeader,
  type QueryResult,
} from '../../../shared/components';
import type { Selection } from '../hooks/useSelection';
import { formatDayHeading } from '../period';
import { RescheduleSheet } from './RescheduleSheet';
import { SelectableAssignment } from './SelectableAssignment';
import { SelectionBar } from './SelectionBar';

interface Props {
  kind: 'overdue' | 'replan';
  query: QueryResult<CountedAssignmentList> & { refetch(): PromiseLike<unknown> };
  selection: Selection;
  /** A further button for the selected assignments. */
  selectionAction?: ReactNode;
}

/** A screen with work that needs a new date, grouped by its old one. */
export function BacklogList({ kind, query, selection, selectionAction }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [movingAssignments, setMovingAssignments] = useState<Assignment[] | null>(null);
  const assignments = query.currentData?.items ?? [];

  return (
    <Screen>
      <ScreenHeader
        title={t(`planning.${kind}.title`)}
        subtitle={query.currentData && t('planning.assignmentCount', { count: assignments.length })}
        leading="back"
      />
      <QueryList
        query={query}
        data={assignments}
        keyExtractor={assignment => assignment.id}
        header={
          assignments.length > 0 && (
            <AppText variant="caption" color="textSecondary">
              {t(`planning.${kind}.explanation`)}
            </AppText>
          )
        }
        emptyState={
          <EmptyState
            icon="check-circle-outline"
            tone="success"
            title={t(`planning.${kind}.emptyTitle`)}
            message={t(`planning.${kind}.emptyMessage`)}
          >
            <Button
              variant="secondary"
              label={t('planning.backToPlanning')}
              onPress={navigation.goBack}
            />
          </EmptyState>
        }
        renderItem={({ item, index }) => {
          const isFirst = assignments[index - 1]?.date !== item.date;
          return (
            <>
              {isFirst && <ListHeading title={formatDayHeading(item.date)} />}
              <CardSlice isFirst={isFirst} isLast={assignments[index + 1]?.date !== item.date}>
                <SelectableAssignment
                  assignment={item}
                  isSelected={selection.selected?.has(item.id)}
                  onToggle={selection.toggleAssignment}
                />
              </CardSlice>
            </>
          );
        }}
      />
      {!selection.selected && assignments.length > 0 && (
        <FormFooter>
          <Button
            variant="secondary"
            label={t('planning.selection.select')}
            onPress={() => selection.startSelection()}
          />
          <Button
            label={t('planning.selection.moveAll')}
            onPress={() => setMovingAssignments(assignments)}
            stretch
          />
        </FormFooter>
      )}
      <SelectionBar selection={selection} onMove={setMovingAssignments}>
        {selectionAction}
      </SelectionBar>
      {movingAssignments && (
        <RescheduleSheet
          assignments={movingAssignments}
          onMoved={selection.clearSelection}
          onClose={() => setMovingAssignments(null)}
        />
      )}
    </Screen>
  );
}
