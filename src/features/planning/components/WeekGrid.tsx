import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Column, QueryList, Row } from '../../../shared/components';
import { getPeriodRange, listDates } from '../../../shared/utils/dates';
import { colors, spacing } from '../../../theme';
import { formatOccupancy } from '../occupancy';
import { formatDayHeading } from '../period';
import { buildEmployeeWeeks } from '../employeeWeeks';
import type { AssignmentViewProps } from './Agenda';
import { DayMenuButton } from './DayHeading';
import { OccupancyBar, OccupancyText } from './OccupancyBar';
import { WeekGridRow } from './WeekGridRow';

/** The wide layout's week: a column for each day and a virtualized row for each employee. */
export function WeekGrid({
  view,
  data: { assignments, days, query },
  selection,
  header,
  onOpenDayMenu,
}: AssignmentViewProps): ReactElement {
  const weeks = useMemo(
    () => assignments && days && buildEmployeeWeeks(days, assignments),
    [assignments, days],
  );
  return (
    <QueryList
      query={{ ...query, currentData: weeks }}
      data={weeks}
      keyExtractor={week => week.employeeId}
      renderItem={({ item }) => <WeekGridRow week={item} selection={selection} />}
      header={
        <>
          {header}
          <Card style={styles.headings}>
            <View style={styles.columns}>
              {listDates(getPeriodRange(view.date, 'week')).map((date, index) => (
                <Column
                  key={date}
                  stretch
                  style={[styles.day, date === view.today && styles.today]}
                >
                  <Row gap="xxs">
                    <Column stretch>
                      <AppText role="heading" variant="label" numberOfLines={1}>
                        {formatDayHeading(date)}
                      </AppText>
                      {days && (
                        <OccupancyText workload={days[index]}>
                          {formatOccupancy(days[index])}
                        </OccupancyText>
                      )}
                    </Column>
                    <View style={styles.menu}>
                      <DayMenuButton date={date} onPress={() => onOpenDayMenu(date)} />
                    </View>
                  </Row>
                  <OccupancyBar workload={days?.[index]} />
                </Column>
              ))}
            </View>
          </Card>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  headings: { marginBottom: -spacing.xs },
  columns: { flexDirection: 'row' },
  day: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  today: { backgroundColor: colors.brandTint },
  menu: { marginRight: -spacing.md, marginLeft: -spacing.sm },
});
