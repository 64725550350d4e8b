import '@shopify/flash-list/jestSetup';
import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setDeviceConnected } from '../../../dev/jest/device';
import { renderScreen } from '../../../dev/jest/renderScreen';
import {
  buildTransaction,
  buildTransactions,
  TransactionServer,
} from '../../../dev/jest/transactionFixtures';
import { createRowEdit } from '../../api/editOverlay';
import { MAX_REFETCH_PAGE_COUNT } from '../../api/transactions';
import { editQueued } from '../../state/editQueueSlice';
import * as transactionText from '../../utils/transactions';
import { TransactionsScreen } from './TransactionsScreen';

// A row calls this once for each render.
const rowRenders = jest.spyOn(transactionText, 'getTransactionTitle');
const listRenderedRows = () =>
  new Set(rowRenders.mock.calls.map(([row]) => row.merchant_name));

let server: TransactionServer;
let runtime: Awaited<ReturnType<typeof renderScreen>>;

const getList = () => screen.UNSAFE_getByType(FlashList);
const countListRequests = () =>
  server.getRequests('GET', '/transactions').length;

async function waitForListRequests(expectedCount: number) {
  await waitFor(() => {
    expect(countListRequests()).toBe(expectedCount);
    expect(runtime.queryClient.isFetching()).toBe(0);
  });
}

function changeCategory(index: number) {
  const edit = createRowEdit(buildTransaction(index), { category_id: 'labor' });
  return act(async () => runtime.store.dispatch(editQueued(edit)));
}

function scrollTo(y: number) {
  return act(async () =>
    getList().props.onScroll({ nativeEvent: { contentOffset: { y } } }),
  );
}

async function loadPages(pageCount: number) {
  await scrollTo(20_000);
  for (let page = 2; page <= pageCount; page++) {
    await act(async () => getList().props.onEndReached());
    // The day heading is an item too.
    await waitFor(() =>
      expect(getList().props.data).toHaveLength(page * 50 + 1),
    );
  }
}

beforeEach(async () => {
  server = new TransactionServer(buildTransactions(1_000));
  runtime = await renderScreen(TransactionsScreen, { server });
  await screen.findByText('Merchant 9');
  rowRenders.mockClear();
});

it('mounts only the rows near the viewport', async () => {
  await loadPages(3);
  expect(screen.getAllByTestId('transaction-row').length).toBeLessThan(30);
});

it('re-renders one row for an edit and its refetch', async () => {
  await changeCategory(1);
  await waitForListRequests(2);
  expect(listRenderedRows()).toEqual(new Set(['Merchant 1']));
});

it('re-renders one row for an edit while other edits are unsent', async () => {
  await setDeviceConnected(false);
  await changeCategory(1);
  rowRenders.mockClear();
  await changeCategory(2);
  expect(listRenderedRows()).toEqual(new Set(['Merchant 2']));
});

it('does not re-render the list for each key of a search', () => {
  const listProps = getList().props;
  for (const text of ['M', 'Me', 'Mer']) {
    fireEvent.changeText(screen.getByLabelText('Search transactions'), text);
  }
  expect(getList().props).toBe(listProps);
});

it('does not refetch a long list on a live event', async () => {
  await loadPages(8);
  await act(async () => server.sendEvent(['transactions']));
  await waitForListRequests(8);
  expect(getList().props.data).toHaveLength(401);
});

it('refetches the first pages of a long list when it returns to the top', async () => {
  await loadPages(8);
  server.rows[0] = buildTransaction(0, { merchant_name: 'Renamed' });
  await scrollTo(0);
  await screen.findByText('Renamed');
  expect(countListRequests()).toBe(8 + MAX_REFETCH_PAGE_COUNT);
});

it('still loads the next page when a live event cancels its request', async () => {
  await act(async () => {
    getList().props.onEndReached();
    server.sendEvent(['transactions']);
  });
  await waitFor(() => expect(getList().props.data).toHaveLength(101));
});
