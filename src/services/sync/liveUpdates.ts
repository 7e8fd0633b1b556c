import { addTagTypes, api } from '../api';
import type { Environment } from '../device';
import { selectIsActive } from './connectivity';
import { getRetryDelayMs } from './retryDelay';
import type { SyncDispatch, SyncStore } from './types';

const CLOSE_UNAUTHORIZED = 4401;
const ALL_RESOURCES = '*';

type ServerEvent = { type: 'ready' } | { type: 'changed'; resources: string[] };

function invalidateResources(dispatch: SyncDispatch, resources: string[]): void {
  const tags = addTagTypes.filter(
    tag => resources.includes(tag) || resources.includes(ALL_RESOURCES),
  );
  dispatch(api.util.invalidateTags(tags));
}

/** Keeps one socket open, reconnecting with backoff. Returns the function that closes it. */
function connectSocket(dispatch: SyncDispatch, { apiUrl, device }: Environment): () => void {
  let socket: WebSocket;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function sendAccessToken(openedSocket: WebSocket): Promise<void> {
    const tokens = await device.tokenStorage.loadTokens();
    if (openedSocket.readyState === WebSocket.OPEN) {
      openedSocket.send(JSON.stringify({ accessToken: tokens?.accessToken }));
    }
  }

  function handleEvent(event: ServerEvent): void {
    if (event.type === 'changed') {
      invalidateResources(dispatch, event.resources);
    } else if (failureCount > 0) {
      // Events were missed while the socket was down.
      failureCount = 0;
      invalidateResources(dispatch, [ALL_RESOURCES]);
    }
  }

  function scheduleReconnect(closeCode: number | undefined): void {
    if (closeCode === CLOSE_UNAUTHORIZED) {
      // Any request refreshes an expired token, or signs out when the session was revoked.
      dispatch(api.util.prefetch('getProfile', undefined, { force: true }));
    }
    retryTimer = setTimeout(openSocket, getRetryDelayMs(failureCount++));
  }

  function openSocket(): void {
    const newSocket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    newSocket.onopen = () => sendAccessToken(newSocket).catch(() => newSocket.close());
    newSocket.onmessage = message => handleEvent(JSON.parse(message.data));
    newSocket.onclose = event => scheduleReconnect(event.code);
    socket = newSocket;
  }

  openSocket();
  return () => {
    clearTimeout(retryTimer);
    socket.onclose = null;
    socket.close();
  };
}

/**
 * Refetches what others change, while the app is online and in the foreground. RTK Query itself
 * refetches when the app returns to that state. Returns the function that stops it.
 */
export function watchLiveUpdates(store: SyncStore, environment: Environment): () => void {
  let disconnect: (() => void) | null = null;

  function updateConnection(): void {
    if (selectIsActive(store.getState())) {
      disconnect ??= connectSocket(store.dispatch, environment);
    } else {
      disconnect?.();
      disconnect = null;
    }
  }

  const unsubscribe = store.subscribe(updateConnection);
  updateConnection();
  return () => {
    unsubscribe();
    disconnect?.();
  };
}
