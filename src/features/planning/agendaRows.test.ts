import { buildAssignment } from '../../../dev/memoryApi/builders/assignments';
import { buildAgendaRows } from './agendaRows';

const assignments = [
  buildAssignment({ id: 'monday', date: '2027-01-11' }),
  buildAssignment({ id: 'thursday', date: '2027-01-14' }),
];

test('the agenda opens at the selected day and ends with a link to the earlier work', () => {
  const keys = buildAgendaRows(assignments, '2027-01-14').map(row => row.key);

  expect(keys).toEqual(['2027-01-14', 'thursday', 'earlier']);
});

test('only the selected day is listed without work', () => {
  const emptyDays = buildAgendaRows(assignments, '2027-01-12').filter(
    row => row.type === 'emptyDay',
  );

  expect(emptyDays).toMatchObject([{ date: '2027-01-12' }]);
});
