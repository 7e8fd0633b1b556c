import type { Assignment } from '../../services/api';
import { groupItems } from '../../shared/utils/collections';
import type { IsoDate } from '../../shared/utils/dates';

export type AgendaRow = { key: string } & (
  | { type: 'heading'; date: IsoDate }
  | { type: 'assignment'; assignment: Assignment; isFirst: boolean; isLast: boolean }
  | { type: 'emptyDay'; date: IsoDate }
  | { type: 'earlierDays'; assignmentCount: number; firstDate: IsoDate }
);

/**
 * Returns the rows of a list that opens at selectedDate: that day, each later day that has work, and
 * a link to the work before it. assignments are in date order.
 */
export function buildAgendaRows(assignments: Assignment[], selectedDate: IsoDate): AgendaRow[] {
  const assignmentsByDate = groupItems(assignments, assignment => assignment.date);
  const laterDates = [...assignmentsByDate.keys()].filter(date => date > selectedDate);
  const rows = [selectedDate, ...laterDates].flatMap(date =>
    buildDayRows(date, assignmentsByDate.get(date) ?? []),
  );
  const assignmentCount = assignments.filter(({ date }) => date < selectedDate).length;
  if (assignmentCount > 0) {
    rows.push({
      type: 'earlierDays',
      key: 'earlier',
      assignmentCount,
      firstDate: assignments[0].date,
    });
  }
  return rows;
}

function buildDayRows(date: IsoDate, assignments: Assignment[]): AgendaRow[] {
  const heading: AgendaRow = { type: 'heading', key: date, date };
  if (assignments.length === 0) {
    return [heading, { type: 'emptyDay', key: `empty-${date}`, date }];
  }
  return [
    heading,
    ...assignments.map((assignment, index): AgendaRow => ({
      type: 'assignment',
      key: assignment.id,
      assignment,
      isFirst: index === 0,
      isLast: index === assignments.length - 1,
    })),
  ];
}
