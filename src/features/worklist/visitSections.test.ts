import { buildAssignment } from '../../../dev/memoryApi/builders/assignments';
import { buildSections, type WorkPeriod } from './visitSections';

const TODAY = '2027-01-08';
const ASSIGNMENTS = [
  buildAssignment({ id: 'overdue', date: '2026-12-29' }),
  buildAssignment({
    id: 'caughtUp',
    date: '2027-01-04',
    status: 'done',
    doneAt: `${TODAY}T08:00:00Z`,
  }),
  buildAssignment({
    id: 'tuesday',
    date: '2027-01-05',
    status: 'done',
    doneAt: '2027-01-05T08:00:00Z',
  }),
  buildAssignment({ id: 'today', date: TODAY }),
  buildAssignment({ id: 'monday', date: '2027-01-11' }),
];

test.each<[WorkPeriod, string[]]>([
  ['day', ['overdue: overdue,caughtUp', '2027-01-08: today']],
  ['week', ['overdue: overdue,caughtUp', '2027-01-05: tuesday', '2027-01-08: today']],
  ['nextWeek', ['2027-01-11: monday']],
])('the sections of period %s', (period, expectedSections) => {
  const sections = buildSections(ASSIGNMENTS, period, TODAY);

  expect(sections.map(({ key, visits }) => `${key}: ${visits.map(visit => visit.id)}`)).toEqual(
    expectedSections,
  );
});
