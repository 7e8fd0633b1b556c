import { screen } from '@testing-library/react-native';
import { createRuntime, pressControl, renderApp } from '../../dev/jest/renderApp';
import { writeStoredFixture } from '../../dev/jest/storedFixtures';
import storedVersion1Admin from '../../dev/jest/storedVersion1Admin.json';
import { MemoryApi } from '../../dev/memoryApi/MemoryApi';
import type { Runtime } from './store';

async function restoreOffline(): Promise<Runtime> {
  await writeStoredFixture(storedVersion1Admin);
  const server = new MemoryApi();
  server.failRequests('*', 'offline');
  return createRuntime(server);
}

describe('an admin’s stored version-1 cache, offline', () => {
  test('restores every response', async () => {
    const { store } = await restoreOffline();

    expect(store.getState().api.retainedQueries).toEqual(
      storedVersion1Admin['persist:api'].queries,
    );
  });

  test('shows the week', async () => {
    renderApp(await restoreOffline());

    expect(await screen.findByText('House · Daan · 30 min')).toBeVisible();
    expect(await screen.findByRole('button', { name: /5 January · 1 visit/ })).toBeVisible();
  });

  test('shows an assignment', async () => {
    renderApp(await restoreOffline());

    await pressControl('button', /Fam. Mulder/);

    expect(await screen.findByText('Windows, outside')).toBeVisible();
  });

  test('shows the relations', async () => {
    renderApp(await restoreOffline());

    await pressControl('tab', 'Relations');

    expect(await screen.findByText('Kerkstraat 5 · today')).toBeVisible();
  });

  test('shows a relation’s orders and series', async () => {
    renderApp(await restoreOffline());

    await pressControl('tab', 'Relations');
    await pressControl('button', /Kerkstraat 5/);

    expect(await screen.findByText('Windows, outside')).toBeVisible();
    expect(await screen.findByText('Once, on 8 January 2027 · Daan')).toBeVisible();
  });

  test('shows the invoices', async () => {
    renderApp(await restoreOffline());

    await pressControl('tab', 'Invoices');

    expect(await screen.findByText('F0001 · due 22 Jan')).toBeVisible();
  });

  test('shows an invoice’s lines', async () => {
    renderApp(await restoreOffline());

    await pressControl('tab', 'Invoices');
    await pressControl('button', /F0001/);

    expect(await screen.findByText('5 Jan · House')).toBeVisible();
  });

  test('shows the statistics', async () => {
    renderApp(await restoreOffline());

    await pressControl('tab', 'More');
    await pressControl('button', /^Statistics/);

    expect(await screen.findByRole('button', { name: /Mulder: realized €\s40/ })).toBeVisible();
  });
});
