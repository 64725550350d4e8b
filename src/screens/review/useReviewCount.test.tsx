import { act, screen, waitFor } from '@testing-library/react-native';

import { createDeferred } from '../../../dev/jest/createDeferred';
import { setAppState, setDeviceConnected } from '../../../dev/jest/device';
import { renderScreen } from '../../../dev/jest/renderScreen';
import { relaunchRuntime } from '../../../dev/jest/testRuntime';
import {
  buildTransaction,
  buildTransactions,
  TransactionServer,
} from '../../../dev/jest/transactionFixtures';
import { createRowEdit } from '../../api/editOverlay';
import { editQueued, selectUnsentEditCount } from '../../state/editQueueSlice';
import { useReviewCount } from './useReviewCount';

// The queue lists 100 of the 150 rows, and this is not one of them.
const UNLISTED_ROW = buildTransaction(140);
const ACCEPT = { review_state: 'reviewed' } as const;

let server: TransactionServer;
let runtime: Awaited<ReturnType<typeof renderScreen>>;
/** Each distinct count that was rendered, in order. */
let renderedCounts: number[];

function CountRecorder() {
  const count = useReviewCount();
  if (count !== 0 && count !== renderedCounts.at(-1)) {
    renderedCounts.push(count);
  }
  return null;
}

beforeEach(async () => {
  renderedCounts = [];
  server = new TransactionServer(buildTransactions(150));
  runtime = await renderScreen(CountRecorder, { server });
  await waitFor(() => expect(renderedCounts).toEqual([150]));
});

function acceptRow() {
  return act(async () => {
    runtime.store.dispatch(editQueued(createRowEdit(UNLISTED_ROW, ACCEPT)));
  });
}

async function waitForRefetch(requestCount: number) {
  await waitFor(() => {
    expect(server.getRequests('GET', '/review')).toHaveLength(requestCount);
    expect(runtime.queryClient.isFetching()).toBe(0);
  });
}

const waitForEmptyQueue = () =>
  waitFor(() =>
    expect(selectUnsentEditCount(runtime.store.getState())).toBe(0),
  );

it('subtracts once when a refetch includes an edit whose reply is still in flight', async () => {
  const editReply = createDeferred();
  server.reply('PATCH', '/transactions/{transaction_id}', async () => {
    server.applyEdit([UNLISTED_ROW.id], ACCEPT);
    await editReply.promise;
    return { transaction: UNLISTED_ROW, created_rules: [] };
  });
  await acceptRow();
  await act(async () => server.sendEvent(['transactions']));
  await waitForRefetch(2);

  editReply.resolve();
  await waitForRefetch(3);

  expect(renderedCounts).toEqual([150, 149]);
});

it('ignores a slow refetch that predates a sent edit', async () => {
  const reviewReply = createDeferred();
  server.reply('GET', '/review', async () => {
    const queue = server.getReviewQueue();
    await reviewReply.promise;
    return queue;
  });
  await act(async () => server.sendEvent(['transactions']));
  await acceptRow();
  await waitForEmptyQueue();

  reviewReply.resolve();
  await waitForRefetch(3);

  expect(renderedCounts).toEqual([150, 149]);
});

it('keeps a sent edit after a restart with a cache that predates it', async () => {
  await setAppState('background');
  await setAppState('active');
  await acceptRow();
  await waitForEmptyQueue();
  screen.unmount();

  await setDeviceConnected(false);
  await renderScreen(CountRecorder, {
    runtime: await relaunchRuntime(runtime),
  });

  expect(renderedCounts).toEqual([150, 149]);
});

it('follows the server again once the edit is sent', async () => {
  server.rows.push(buildTransaction(150), buildTransaction(151));

  await acceptRow();

  await waitFor(() => expect(renderedCounts).toEqual([150, 149, 151]));
});
