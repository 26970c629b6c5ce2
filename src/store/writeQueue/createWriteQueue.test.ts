import fc from 'fast-check';
import { createStandInServer, StandInError } from '../../../dev/standIn/standInServer';
import { createTestServices } from '../../../dev/testing/app/createTestServices';
import { connectivityChanged } from '../connectionSlice';
import { createAppStore } from '../createAppStore';
import { sessionExpired, sessionStarted } from '../sessionSlice';
import { replayWrites, submitWrite } from './submitWrite';

beforeEach(() => jest.useFakeTimers());

/** The stand-in refuses a note with each status in `refusalStatuses[name]` before accepting it. */
function createSignedInStore({ isConnected = true, refusalStatuses = {} } = {}) {
  const savedNames = [];
  const server = createStandInServer();
  const services = createTestServices(server);
  const store = createAppStore(services);
  server.addRoute('POST', '/auth/refresh', () => ({
    userId: store.getState().session.userId,
    accessToken: 'token',
  }));
  server.addRoute('PUT', '/notes/:name', ({ params }) => {
    const status = refusalStatuses[params.name]?.shift();
    return status
      ? Promise.reject(new StandInError(status, 'REFUSED'))
      : { count: savedNames.push(params.name) };
  });
  store.dispatch(sessionStarted('user'));
  store.dispatch(connectivityChanged(isConnected));
  return { store, server, services, savedNames };
}

const saveNote = name =>
  submitWrite({ method: 'PUT', path: `/notes/${name}`, label: name, invalidatedTags: [] });

function reconnectStore(store) {
  store.dispatch(connectivityChanged(true));
  return store.dispatch(replayWrites());
}

it('returns the response of a write that is sent at once', async () => {
  const { store } = createSignedInStore();

  expect(await store.dispatch(saveNote('first'))).toEqual({
    status: 'saved',
    response: { count: 1 },
  });
});

it('rejects and keeps nothing when the server refuses at once', async () => {
  const { store } = createSignedInStore({ refusalStatuses: { first: [409] } });

  await expect(store.dispatch(saveNote('first'))).rejects.toMatchObject({ status: 409 });

  expect(store.getState().writeQueue.writes).toEqual([]);
});

it.each([408, 429, 503])('retries after a %i and keeps the order', async status => {
  const { store, savedNames } = createSignedInStore({
    refusalStatuses: { first: [status, status] },
  });
  await store.dispatch(saveNote('first'));
  await store.dispatch(saveNote('second'));

  await jest.runOnlyPendingTimersAsync();

  expect(savedNames).toEqual(['first', 'second']);
});

it('lists a refused replay without blocking the next write', async () => {
  const { store, savedNames } = createSignedInStore({
    isConnected: false,
    refusalStatuses: { first: [403] },
  });
  await store.dispatch(saveNote('first'));
  await store.dispatch(saveNote('second'));

  await reconnectStore(store);

  expect(savedNames).toEqual(['second']);
  expect(store.getState().writeQueue.writes).toMatchObject([
    { label: 'first', error: { status: 403 } },
  ]);
});

it('replays after a restart', async () => {
  const { store, services, savedNames } = createSignedInStore({ isConnected: false });
  await store.dispatch(saveNote('first'));

  const restartedStore = createAppStore(services);
  restartedStore.dispatch(sessionStarted('user'));
  await reconnectStore(restartedStore);

  expect(savedNames).toEqual(['first']);
});

it.each([
  ['user', ['first']],
  ['other', []],
])('replays only the writes of "%s" after signing in again', async (userId, expectedNames) => {
  const { store, savedNames } = createSignedInStore({ isConnected: false });
  await store.dispatch(saveNote('first'));
  store.dispatch(sessionExpired());

  store.dispatch(sessionStarted(userId));
  await reconnectStore(store);

  expect(savedNames).toEqual(expectedNames);
});

it('sends a write once when two instances replay together', async () => {
  const { store, services, savedNames } = createSignedInStore({ isConnected: false });
  const secondStore = createAppStore(services);
  secondStore.dispatch(sessionStarted('user'));
  await store.dispatch(saveNote('first'));

  await Promise.all([reconnectStore(store), reconnectStore(secondStore)]);

  expect(savedNames).toEqual(['first']);
});

/** Queues three writes, then replays them against one entry of `attempts` per request. */
async function replayThroughFailures(attempts) {
  const app = createSignedInStore({ isConnected: false });
  const remainingAttempts = [...attempts];
  const committedNames = [];
  let { store } = app;
  app.server.addRoute('PUT', '/drafts/:name', ({ params }) => {
    const { status, isCommitted } = remainingAttempts.shift() ?? { status: 200 };
    if (status === 200 || isCommitted) {
      committedNames.push(params.name);
    }
    return status === 200 ? {} : Promise.reject(new StandInError(status, 'FAILED'));
  });
  for (const name of ['a', 'b', 'c']) {
    const path = `/drafts/${name}`;
    await store.dispatch(submitWrite({ method: 'PUT', path, label: name, invalidatedTags: [] }));
  }

  for (const { isFollowedByRestart } of attempts) {
    await reconnectStore(store);
    if (isFollowedByRestart) {
      store = createAppStore(app.services);
      store.dispatch(sessionStarted('user'));
    }
  }
  await reconnectStore(store);
  return { commitOrder: committedNames.join(''), writes: store.getState().writeQueue.writes };
}

it('commits every write in order under any sequence of failures and restarts', async () => {
  const anyAttempt = fc.record({
    status: fc.constantFrom(200, 408, 429, 500, 502, 503),
    isCommitted: fc.boolean(),
    isFollowedByRestart: fc.boolean(),
  });
  const property = fc.asyncProperty(fc.array(anyAttempt, { maxLength: 8 }), async attempts => {
    expect(await replayThroughFailures(attempts)).toEqual({
      commitOrder: expect.stringMatching(/^a+b+c+$/),
      writes: [],
    });
  });

  await fc.assert(property, { seed: 1448, numRuns: 50 });
});
