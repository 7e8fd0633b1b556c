import { screen, waitFor } from '@testing-library/react-native';
import { pressControl, renderSignedInApp } from '../../../../dev/jest/renderApp';
import { createEmployeeServer } from '../../../../dev/jest/syncHelpers';
import { flushTimers } from '../../../../dev/jest/timers';
import type { Runtime } from '../../../app/store';
import { EMPTY_QUEUE } from '../../../services/sync';
import * as closedVisitModule from '../components/ClosedVisit';
import * as collapsedVisitModule from '../components/CollapsedVisit';
import * as expandedVisitModule from '../components/ExpandedVisit';

const rowSpies = [
  jest.spyOn(closedVisitModule, 'ClosedVisit'),
  jest.spyOn(collapsedVisitModule, 'CollapsedVisit'),
  jest.spyOn(expandedVisitModule, 'ExpandedVisit'),
];

function renderRound(): Promise<Runtime> {
  return renderSignedInApp(createEmployeeServer('Fam. Bos', 'Fam. Kok', 'Fam. Vos', 'Fam. Smit'));
}

/** Returns the names of the rows that render from a press on Done until the list has reloaded. */
async function recordRendersOfDone({ store }: Runtime): Promise<Set<string>> {
  await screen.findByRole('button', { name: 'Done' });
  await flushTimers();
  rowSpies.forEach(spy => spy.mockClear());
  await pressControl('button', 'Done');
  await screen.findByText('Done at 10:00');
  await waitFor(() => expect(store.getState().queue).toEqual(EMPTY_QUEUE));
  return new Set(rowSpies.flatMap(spy => spy.mock.calls.map(([{ visit }]) => visit.relationName)));
}

test('Done in the week renders only its own row', async () => {
  const runtime = await renderRound();
  await pressControl('tab', 'Week');
  await pressControl('button', /Fam. Vos/);

  expect(await recordRendersOfDone(runtime)).toEqual(new Set(['Fam. Vos']));
});

test('Done today renders only its own row and the visit that opens next', async () => {
  const runtime = await renderRound();

  expect(await recordRendersOfDone(runtime)).toEqual(new Set(['Fam. Bos', 'Fam. Kok']));
});

test('a row that only changes its index does not render', async () => {
  const runtime = await renderSignedInApp(
    createEmployeeServer('Fam. Bos', 'Fam. Kok', 'Fam. Vos', 'Fam. Smit', 'Fam. Dam'),
  );
  for (let doneCount = 0; doneCount < 2; doneCount++) {
    await pressControl('button', 'Done');
    await flushTimers();
  }

  // The third Done folds a second visit away, so the rows below it move up.
  expect(await recordRendersOfDone(runtime)).not.toContain('Fam. Dam');
});
