import { createFakeDevice } from '../../../dev/jest/fakeDevice';
import { createSignedInRuntime } from '../../../dev/jest/renderApp';
import { createEmployeeServer } from '../../../dev/jest/syncHelpers';
import { enqueueChange } from './queueActions';
import { replayQueue } from './queueReplay';
import { loadQueue } from './queueStorage';

const SEED = 20270108;
const CHANGE_COUNT = 500;
const USER_ID = 'user-1';
const DELETED_ID = 'deleted';

/** The Park-Miller generator. */
function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/** Applies each idempotency key once, as the API does, behind a network that fails at random. */
class UnreliableServer {
  readonly appliedNotes: string[] = [];
  /** Called instead of answering: the app dies between the server's commit and the response. */
  onCrash = () => {};
  private readonly seenKeys = new Set<string | null>();

  constructor(private readonly getRandom: () => number) {}

  readonly fetch = async (input: RequestInfo | URL): Promise<Response> => {
    const request = input as Request;
    const roll = this.getRandom();
    if (roll < 0.1) {
      throw new TypeError('request dropped');
    }
    if (roll < 0.2) {
      return Response.json({ code: 'internal_error' }, { status: 503 });
    }
    const response = await this.applyChange(request);
    if (roll < 0.3) {
      throw new TypeError('response lost');
    }
    return roll < 0.35 ? new Promise(() => this.onCrash()) : response;
  };

  private async applyChange(request: Request): Promise<Response> {
    if (request.url.endsWith(DELETED_ID)) {
      return Response.json({ code: 'not_found' }, { status: 404 });
    }
    const key = request.headers.get('Idempotency-Key');
    if (!this.seenKeys.has(key)) {
      this.seenKeys.add(key);
      this.appliedNotes.push((await request.json()).completionNote);
    }
    return Response.json({});
  }
}

test('each of 500 changes is applied once and in order, or flagged, through failures and restarts', async () => {
  const getRandom = createRandom(SEED);
  const memoryApi = createEmployeeServer('Fam. Mulder');
  const server = new UnreliableServer(getRandom);
  const changes = Array.from({ length: CHANGE_COUNT }, (_, index) => ({
    note: `note ${index}`,
    assignmentId: getRandom() < 0.1 ? DELETED_ID : 'existing',
  }));
  let restartCount = 0;
  async function restartApp() {
    const runtime = await createSignedInRuntime(memoryApi, createFakeDevice());
    globalThis.fetch = server.fetch;
    return runtime.store;
  }
  let store = await restartApp();
  async function replayUntilInterrupted(): Promise<void> {
    const crash = new Promise<'crash'>(resolve => (server.onCrash = () => resolve('crash')));
    if ((await Promise.race([store.dispatch(replayQueue(USER_ID)), crash])) === 'crash') {
      store = await restartApp();
      restartCount++;
    }
  }

  for (const { note, assignmentId } of changes) {
    const assignment = { ...memoryApi.fixtures.assignments[0], id: assignmentId };
    await store.dispatch(enqueueChange(assignment, { completionNote: note }));
    if (getRandom() < 0.2) {
      await replayUntilInterrupted();
    }
  }
  while ((await store.dispatch(loadQueue(USER_ID))).pending.length > 0) {
    await replayUntilInterrupted();
  }

  const listNotes = (id: string) =>
    changes.filter(change => change.assignmentId === id).map(change => change.note);
  const { refused } = store.getState().queue;
  expect(server.appliedNotes).toEqual(listNotes('existing'));
  expect(refused.map(change => change.patch.completionNote)).toEqual(listNotes(DELETED_ID));
  expect(restartCount).toBeGreaterThan(10);
});
