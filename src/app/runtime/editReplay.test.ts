import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { setAppState, setDeviceConnected } from '../../../dev/jest/device';
import {
  launchRuntime,
  relaunchRuntime,
  signInUser,
  type TestRuntime,
} from '../../../dev/jest/testRuntime';
import {
  buildTransaction,
  TransactionServer,
} from '../../../dev/jest/transactionFixtures';
import { MAX_BACKOFF_DELAY_MS } from '../../api/backoff';
import {
  editQueued,
  selectEdits,
  selectUnsentEditCount,
  type TransactionChanges,
} from '../../state/editQueueSlice';

const ROW = buildTransaction(0);
const EDIT_PATH = '/transactions/{transaction_id}';

let server: TransactionServer;
let runtime: TestRuntime;

beforeEach(async () => {
  server = new TransactionServer([ROW]);
  runtime = await launchRuntime({ server });
  await signInUser(runtime);
});

afterEach(() => {
  jest.useRealTimers();
});

function queueEdit(changes: TransactionChanges, transactionId = ROW.id) {
  runtime.store.dispatch(
    editQueued({ transactionIds: [transactionId], changes }),
  );
}

const countUnsentEdits = () => selectUnsentEditCount(runtime.store.getState());
const waitForEmptyQueue = () =>
  waitFor(() => expect(countUnsentEdits()).toBe(0));
const listSentNotes = () => server.getEditBodies().map(body => body.note);

it('sends edits made offline in order after reconnecting', async () => {
  await setDeviceConnected(false);
  ['first', 'second', 'third'].forEach(note => queueEdit({ note }));
  expect(listSentNotes()).toEqual([]);

  await setDeviceConnected(true);

  await waitForEmptyQueue();
  expect(listSentNotes()).toEqual(['first', 'second', 'third']);
});

it('increases updated_at when the clock is set back', async () => {
  jest.useFakeTimers({ now: new Date('2026-03-10T12:00:00Z') });
  queueEdit({ note: 'first' });
  jest.setSystemTime(new Date('2026-03-10T11:00:00Z'));
  queueEdit({ note: 'second' });

  await waitForEmptyQueue();
  expect(server.getEditBodies().map(body => body.updated_at)).toEqual([
    '2026-03-10T12:00:00.000Z',
    '2026-03-10T12:00:00.001Z',
  ]);
});

it('writes an edit to storage without waiting for a timer', async () => {
  await setDeviceConnected(false);
  jest.useFakeTimers();

  queueEdit({ note: 'flyers' });

  expect(await AsyncStorage.getItem('persist:editQueue')).toContain('flyers');
});

it('sends queued edits after a restart', async () => {
  await setDeviceConnected(false);
  queueEdit({ category_id: 'labor' });

  runtime = await relaunchRuntime(runtime);
  await setDeviceConnected(true);

  await waitFor(() => expect(server.rows[0]?.category_id).toBe('labor'));
});

it('retries a server error with the same client id before any later edit', async () => {
  jest.useFakeTimers();
  server.replyWithError('PATCH', EDIT_PATH, 500, 'internal_error');
  queueEdit({ note: 'first' });
  queueEdit({ note: 'second' });
  await jest.advanceTimersByTimeAsync(0);

  server.acceptEdits();
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_DELAY_MS);

  const [attempt, retry] = server.getEditBodies();
  expect(listSentNotes()).toEqual(['first', 'first', 'second']);
  expect(retry).toEqual(attempt);
});

it('sends an edit once an unreachable server returns', async () => {
  jest.useFakeTimers();
  server.isReachable = false;
  queueEdit({ note: 'flyers' });
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_DELAY_MS);

  server.isReachable = true;
  await jest.advanceTimersByTimeAsync(2 * MAX_BACKOFF_DELAY_MS);

  expect(server.rows[0]?.note).toBe('flyers');
});

it('keeps an edit that a proxy refuses', async () => {
  jest.useFakeTimers();
  server.reply('PATCH', EDIT_PATH, () => new Response('', { status: 404 }));

  queueEdit({ note: 'flyers' });
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_DELAY_MS);

  expect(countUnsentEdits()).toBe(1);
});

it('drops an edit of a deleted row and sends the next one', async () => {
  queueEdit({ note: 'lost' }, 'deleted-row');
  queueEdit({ note: 'kept' });

  await waitForEmptyQueue();
  expect(server.rows[0]?.note).toBe('kept');
});

it('forgets a sent edit once the cache has been saved', async () => {
  queueEdit({ note: 'flyers' });
  await waitForEmptyQueue();
  expect(selectEdits(runtime.store.getState())).toHaveLength(1);

  await setAppState('background');

  expect(selectEdits(runtime.store.getState())).toEqual([]);
});

it('clears the stored queue on sign-out', async () => {
  await setDeviceConnected(false);
  queueEdit({ note: 'flyers' });

  await runtime.session.signOut();

  expect(await AsyncStorage.getItem('persist:editQueue')).not.toContain(
    'flyers',
  );
});

describe('after the session expires', () => {
  beforeEach(async () => {
    server.replyWithError('PATCH', EDIT_PATH, 401, 'unauthenticated');
    queueEdit({ note: 'flyers' });
    await waitFor(() =>
      expect(runtime.store.getState().session.status).toBe('signedOut'),
    );
    server.acceptEdits();
    runtime = await relaunchRuntime(runtime);
  });

  it('sends the edit when the same user signs in', async () => {
    await signInUser(runtime);

    await waitFor(() => expect(server.rows[0]?.note).toBe('flyers'));
  });

  it('never sends the edit for a second user', async () => {
    await signInUser(runtime, 'user-2');
    queueEdit({ is_one_time: true });

    await waitForEmptyQueue();
    expect(server.rows[0]).toMatchObject({ note: null, is_one_time: true });
  });
});
