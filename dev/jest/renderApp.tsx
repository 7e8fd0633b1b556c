import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/app/App';
import { createStore, waitForRehydration, type Runtime } from '../../src/app/store';
import { profileLoaded } from '../../src/services/session';
import type { MemoryApi } from '../memoryApi/MemoryApi';
import { createFakeDevice } from './fakeDevice';

/** Creates the real store over server and waits until it has read what is stored. */
export async function createRuntime(
  server: MemoryApi,
  device = createFakeDevice(),
): Promise<Runtime> {
  globalThis.fetch = server.fetch as typeof fetch;
  const runtime = createStore({ device, apiUrl: 'http://api.test' });
  await waitForRehydration(runtime.persistor);
  return runtime;
}

/** createRuntime, signed in as the profile of server's fixtures. */
export async function createSignedInRuntime(
  server: MemoryApi,
  device = createFakeDevice(),
): Promise<Runtime> {
  await device.tokenStorage.saveTokens({
    accessToken: server.fixtures.accessToken,
    refreshToken: 'refresh-1',
  });
  const runtime = await createRuntime(server, device);
  runtime.store.dispatch(profileLoaded(server.fixtures.profile));
  return runtime;
}

export function renderApp(runtime: Runtime): void {
  render(<App runtime={runtime} />);
}

export async function renderSignedInApp(server: MemoryApi): Promise<Runtime> {
  const runtime = await createSignedInRuntime(server);
  renderApp(runtime);
  return runtime;
}

export async function pressControl(
  role: 'button' | 'tab' | 'radio' | 'checkbox',
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function fillFields(valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), value);
  }
}
