import { act, screen } from '@testing-library/react-native';
import { FakeWebSocket } from '../../../../dev/jest/FakeWebSocket';
import { pressModalButton } from '../../../../dev/jest/modals';
import { pressControl, renderSignedInApp } from '../../../../dev/jest/renderApp';
import { buildAssignment } from '../../../../dev/memoryApi/builders/assignments';
import { MemoryApi } from '../../../../dev/memoryApi/MemoryApi';
import * as assignmentRowModule from '../../assignments/components/AssignmentRow';

const rowSpy = jest.spyOn(assignmentRowModule, 'AssignmentRow');

async function openPlanning(): Promise<MemoryApi> {
  const server = new MemoryApi();
  server.fixtures.assignments = ['Fam. Bos', 'Fam. Kok', 'Fam. Vos'].map(relationName =>
    buildAssignment({ id: relationName, relationName }),
  );
  await renderSignedInApp(server);
  await screen.findByText('Fam. Vos');
  return server;
}

function listRenderedNames(): string[] {
  return rowSpy.mock.calls.map(([{ assignment }]) => assignment.relationName);
}

test('a cleaner’s Done renders one row once', async () => {
  const server = await openPlanning();
  server.fixtures.assignments[1].status = 'done';
  rowSpy.mockClear();

  act(() =>
    FakeWebSocket.instances[0].receiveEvent({ type: 'changed', resources: ['assignments'] }),
  );

  await screen.findByRole('button', { name: 'Done' });
  expect(listRenderedNames()).toEqual(['Fam. Kok']);
});

test('selecting an assignment renders one row once', async () => {
  await openPlanning();
  await pressControl('button', /^Actions for/);
  await pressModalButton(/^Select/);
  await screen.findByRole('checkbox', { name: /Fam. Kok/ });
  rowSpy.mockClear();

  await pressControl('checkbox', /Fam. Kok/);

  expect(listRenderedNames()).toEqual(['Fam. Kok']);
});
