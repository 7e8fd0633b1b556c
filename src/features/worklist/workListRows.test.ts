import { buildAssignment } from '../../../dev/memoryApi/builders/assignments';
import { findFoldableIds } from './workListRows';

const CLOSED_VISITS = [
  buildAssignment({ id: 'latest', status: 'done', updatedAt: '2027-01-08T09:00:00Z' }),
  buildAssignment({ id: 'earlier', status: 'skipped', updatedAt: '2027-01-08T08:00:00Z' }),
];

test('the visit that was closed last stays visible, wherever it is in the route', () => {
  expect(findFoldableIds([...CLOSED_VISITS, buildAssignment()])).toEqual(new Set(['earlier']));
});

test('nothing folds when no work remains', () => {
  expect(findFoldableIds(CLOSED_VISITS)).toEqual(new Set());
});
