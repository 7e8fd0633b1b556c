import { FakeWebSocket } from '../../../dev/jest/FakeWebSocket';
import { createSignedInRuntime } from '../../../dev/jest/renderApp';
import { createEmployeeServer, setOnline } from '../../../dev/jest/syncHelpers';
import { api } from '../api';
import { selectProfile } from '../session';
import { watchLiveUpdates } from './liveUpdates';

const RECONNECT_MS = 1100;

async function startConnected() {
  const server = createEmployeeServer('Fam. Mulder');
  const runtime = await createSignedInRuntime(server);
  await runtime.store.dispatch(api.endpoints.listOwnWork.initiate());
  watchLiveUpdates(runtime.store, runtime.environment);
  const [socket] = FakeWebSocket.instances;
  await socket.acceptConnection();
  return { server, runtime, socket };
}

test('the token travels in the first message and not in the address', async () => {
  const { socket } = await startConnected();

  expect(socket.url).toBe('ws://api.test/events');
  expect(socket.sentMessages).toEqual([{ accessToken: 'access-1' }]);
});

test('an event reloads the resources that it names', async () => {
  const { server, socket } = await startConnected();

  socket.receiveEvent({ type: 'changed', resources: ['assignments', 'unknownToThisVersion'] });
  await jest.advanceTimersByTimeAsync(100);

  expect(server.listRequests('GET /work-list')).toHaveLength(2);
});

test('a dropped socket reconnects and reloads what it may have missed', async () => {
  const { server, socket } = await startConnected();

  socket.close(1006);
  await jest.advanceTimersByTimeAsync(RECONNECT_MS);
  await FakeWebSocket.instances[1].acceptConnection();
  await jest.advanceTimersByTimeAsync(100);

  expect(server.listRequests('GET /work-list')).toHaveLength(2);
});

test('a revoked session signs out', async () => {
  const { server, runtime, socket } = await startConnected();
  server.fixtures.accessToken = 'access-2';
  server.failRequests('POST /auth/refresh', { status: 401, code: 'invalid_refresh_token' });

  socket.close(4401);
  await jest.advanceTimersByTimeAsync(100);

  expect(selectProfile(runtime.store.getState())).toBeNull();
});

test('no socket is opened while offline', async () => {
  const { server, runtime } = await startConnected();

  setOnline(server, runtime, false);
  await jest.advanceTimersByTimeAsync(10 * RECONNECT_MS);

  expect(FakeWebSocket.instances).toHaveLength(1);
});
