import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, Column, Row } from '../../../shared/components';
import { formatDate } from '../../../shared/utils/dates';
import { capitalizeText, joinDetails } from '../../../shared/utils/text';
import { colors, spacing } from '../../../theme';
import type { EmployeeDay, EmployeeWeek } from '../employeeWeeks';
import type { Selection } from '../hooks/useSelection';
import { describeOccupancy, formatEmployeeOccupancy, sumWorkloads } from '../occupancy';
import { OccupancyBar, OccupancyText } from './OccupancyBar';
import { SelectableAssignment } from './SelectableAssignment';

const COLLAPSED_CARD_COUNT = 3;

interface Props {
  week: EmployeeWeek;
  selection: Selection;
}

/** One employee's week. It starts collapsed, so that several employees fit on the screen. */
export function WeekGridRow({ week, selection }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [week.employeeId]);
  const workload = sumWorkloads(week.days.flatMap(day => day.occupancy ?? []));
  return (
    <Card style={styles.card}>
      <Row padding="sm" style={styles.title}>
        <AppText role="heading" variant="strong">
          {week.employeeName}
        </AppText>
        <OccupancyText workload={workload}>{describeOccupancy(workload)}</OccupancyText>
      </Row>
      <View style={styles.cells}>
        {week.days.map((day, index) => (
          <Column key={day.date} stretch style={index > 0 && styles.divider}>
            <WeekGridCell
              day={day}
              selection={selection}
              isExpanded={isExpanded}
              onExpand={() => setIsExpanded(true)}
            />
          </Column>
        ))}
      </View>
    </Card>
  );
}

interface CellProps {
  day: EmployeeDay;
  selection: Selection;
  isExpanded: boolean;
  onExpand(): void;
}

function WeekGridCell({
  day: { date, occupancy, assignments },
  selection,
  isExpanded,
  onExpand,
}: CellProps): ReactElement {
  const { t } = useTranslation();
  const shownAssignments = isExpanded ? assignments : assignments.slice(0, COLLAPSED_CARD_COUNT);
  const hiddenCount = assignments.length - shownAssignments.length;
  return (
    <Column gap="xs" padding="xs">
      {occupancy && (
        <Column gap="xxs" padding="xs">
          <OccupancyText workload={occupancy}>
            {joinDetails(
              capitalizeText(formatDate(date, 'weekdayShort')),
              formatEmployeeOccupancy(occupancy),
            )}
          </OccupancyText>
          <OccupancyBar workload={occupancy} />
        </Column>
      )}
      {shownAssignments.map(assignment => (
        <SelectableAssignment
          key={assignment.id}
          isInGrid
          assignment={assignment}
          isSelected={selection.selected?.has(assignment.id)}
          onToggle={selection.toggleAssignment}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={t('planning.more', { count: hiddenCount })}
          onPress={onExpand}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  title: { backgroundColor: colors.inset },
  cells: { flexDirection: 'row' },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
