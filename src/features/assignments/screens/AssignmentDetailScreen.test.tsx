import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressModalButton } from '../../../../dev/jest/modals';
import { fillFields, pressControl, renderSignedInApp } from '../../../../dev/jest/renderApp';
import { buildAssignment, buildSeries } from '../../../../dev/memoryApi/builders/assignments';
import { MemoryApi } from '../../../../dev/memoryApi/MemoryApi';
import type { Assignment } from '../../../services/api';
import { getToday } from '../../../shared/utils/dates';

async function openAssignment(overrides: Partial<Assignment> = {}): Promise<MemoryApi> {
  const server = new MemoryApi();
  server.fixtures.series.push(buildSeries());
  server.fixtures.assignments.push(buildAssignment(overrides));
  await renderSignedInApp(server);
  await pressControl('button', /Fam. Mulder/);
  await screen.findByText('Every week on Tuesday');
  return server;
}

test("finished work shows the cleaner's note and the unticked line", async () => {
  await openAssignment({
    status: 'done',
    completionNote: 'Wet paint',
    lines: [{ orderId: 'order-1', description: 'Frames', performed: false }],
  });

  expect(screen.getByText('Wet paint')).toBeOnTheScreen();
  expect(screen.getByText('Unticked by the cleaner')).toBeOnTheScreen();
});

test('finished work shows that it was paid on site', async () => {
  await openAssignment({ status: 'done', onSitePaymentMethod: 'cash' });

  expect(screen.getByText(/paid in cash/)).toBeOnTheScreen();
});

test('waived work that was paid on site can still be invoiced', async () => {
  await openAssignment({
    status: 'done',
    onSitePaymentMethod: 'cash',
    lines: [{ orderId: 'order-1', description: 'Frames', performed: true, waived: true }],
  });

  expect(screen.getByRole('button', { name: 'Create invoice' })).toBeOnTheScreen();
});

test('announced work can move without telling the customer', async () => {
  const server = await openAssignment({ status: 'announced' });
  await pressControl('button', 'Reschedule');

  fireEvent(screen.getByLabelText('Tell the customer'), 'valueChange', false);
  await pressControl('button', /^Move to/);

  await screen.findByText(/^Moved to/);
  expect(server.listRequests('PATCH /assignments/:id')[0].body).toMatchObject({
    notifyCustomer: false,
  });
});

test('undoing the move of skipped work restores its date and reason', async () => {
  const server = await openAssignment({ status: 'skipped', skipReason: 'Rain' });
  await pressControl('button', 'Reschedule');
  await pressControl('button', /^Move to/);
  await screen.findByText(/^Moved to/);

  fireEvent.press(screen.getAllByText('Undo').slice(-1)[0]);

  await waitFor(() =>
    expect(server.listRequests('PATCH /assignments/:id')[1].body).toMatchObject({
      date: getToday(),
      status: 'skipped',
      skipReason: 'Rain',
    }),
  );
});

test('deleting sends the chosen scope', async () => {
  const server = await openAssignment();
  await pressControl('button', 'More actions');
  await pressModalButton('Delete');

  await pressControl('radio', /This and all later visits/);
  await pressControl('button', 'Delete');

  await screen.findByText('Deleted from the planning');
  expect(server.listRequests('DELETE /assignments/:id')[0].query.scope).toBe('following');
});

test('a conflict refreshes the other fields and keeps what was typed', async () => {
  const server = await openAssignment();
  await pressControl('button', /Marit Kuipers/);
  await fillFields({ Note: 'Bring the ladder' });
  Object.assign(server.fixtures.assignments[0], { minutes: 45, updatedAt: '2027-01-02T10:00:00Z' });
  server.failRequests('PATCH /assignments/:id', { status: 409, code: 'edit_conflict' }, 1);

  await pressControl('button', 'Save this visit');

  expect(await screen.findByText(/changed in the meantime/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('45'));
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Bring the ladder');
});
