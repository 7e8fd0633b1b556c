import { screen, waitFor } from '@testing-library/react-native';
import { pressModalButton } from '../../../../dev/jest/modals';
import { fillFields, pressControl, renderSignedInApp } from '../../../../dev/jest/renderApp';
import { buildAssignment } from '../../../../dev/memoryApi/builders/assignments';
import { buildRelation } from '../../../../dev/memoryApi/builders/relations';
import { MemoryApi } from '../../../../dev/memoryApi/MemoryApi';
import type { Relation } from '../../../services/api';

async function openRelations(...relations: Relation[]): Promise<MemoryApi> {
  const server = new MemoryApi();
  server.fixtures.relations = relations;
  await renderSignedInApp(server);
  await pressControl('tab', 'Relations');
  return server;
}

test('an empty company is told to add or import', async () => {
  await openRelations();

  expect(await screen.findByText('No relations yet.')).toBeOnTheScreen();
  expect(screen.getByText('Add one or import a spreadsheet.')).toBeOnTheScreen();
});

test('a row shows that nothing is planned and what is overdue', async () => {
  await openRelations(buildRelation({ nothingPlanned: true, overdueCents: 60500 }));

  expect(await screen.findByText('Kerkstraat 5 · nothing planned')).toBeOnTheScreen();
  expect(screen.getByText('€ 605 overdue')).toBeOnTheScreen();
});

test.each(['cafe', '06-1234', '8011lw', 'markt 1'])(
  'offline, "%s" is found in the cache',
  async search => {
    const server = await openRelations(
      buildRelation({
        name: 'Café De Zon',
        street: 'Markt 1',
        postcode: '8011 LW',
        phone: '+31612345678',
      }),
      buildRelation({ name: 'Fam. Smit' }),
    );
    await screen.findByText('Fam. Smit');
    server.failRequests('*', 'offline');

    await fillFields({ 'Name, street or postcode': search });

    await waitFor(() => expect(screen.queryByText('Fam. Smit')).toBeNull());
    expect(await screen.findByText('Café De Zon')).toBeOnTheScreen();
  },
);

test('deleting first names the finished work that was not invoiced', async () => {
  const relation = buildRelation();
  const server = await openRelations(relation);
  server.fixtures.assignments = [buildAssignment({ relationId: relation.id, status: 'done' })];
  await pressControl('button', /Fam. Mulder/);
  await screen.findAllByText('€ 0');
  await pressControl('button', 'More actions');

  await pressModalButton('Delete relation');

  expect(await screen.findByText(/1 finished visit that you have not invoiced/)).toBeOnTheScreen();
  expect(server.listRequests('DELETE /relations/:id')).toEqual([]);
});
