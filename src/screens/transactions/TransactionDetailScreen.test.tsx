import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setAppState, setDeviceConnected } from '../../../dev/jest/device';
import { renderScreen } from '../../../dev/jest/renderScreen';
import {
  buildTransaction,
  TransactionServer,
} from '../../../dev/jest/transactionFixtures';
import { selectEdits } from '../../state/editQueueSlice';
import { ReviewScreen } from '../review/ReviewScreen';
import { TransactionDetailScreen } from './TransactionDetailScreen';

const ROW = buildTransaction(0, { suggested_category_id: 'marketing' });
const params = { transactionId: ROW.id };

async function renderDetail(row = ROW) {
  const server = new TransactionServer([row]);
  const runtime = await renderScreen(TransactionDetailScreen, {
    server,
    params,
  });
  await screen.findByText('Merchant 0');
  const listQueuedChanges = () =>
    selectEdits(runtime.store.getState()).map(edit => edit.changes);
  return { ...runtime, server, listQueuedChanges };
}

const getNoteInput = () => screen.getByLabelText('Note');

function typeNote(text: string) {
  fireEvent(getNoteInput(), 'focus');
  fireEvent.changeText(getNoteInput(), text);
}

it('opens offline from another screen’s cache', async () => {
  const server = new TransactionServer([ROW]);
  const runtime = await renderScreen(ReviewScreen, { server });
  await screen.findByText('Merchant 0');
  screen.unmount();
  await setDeviceConnected(false);

  await renderScreen(TransactionDetailScreen, { runtime, params });

  expect(screen.getByText('MERCHANT 0 ACH')).toBeOnTheScreen();
});

it('lists the suggestion first, with its confidence', async () => {
  await renderDetail();
  fireEvent.press(screen.getByTestId('category-row'));
  const [firstOption] = await screen.findAllByRole('radio');
  expect(firstOption).toHaveTextContent(/Marketing90% confident/);
});

it('shows a category chosen through search at once while offline', async () => {
  await renderDetail();
  await setDeviceConnected(false);
  fireEvent.press(screen.getByTestId('category-row'));
  fireEvent.changeText(
    await screen.findByLabelText('Search categories'),
    'lab',
  );
  fireEvent.press(screen.getByRole('radio'));
  expect(await screen.findByTestId('category-row')).toHaveTextContent(/Labor/);
});

it.each([
  ['Reviewed', { review_state: 'reviewed' }],
  ['Exclude as a transfer', { is_transfer: true }],
  ['One-time', { is_one_time: true }],
])('saves the %s switch', async (title, expected) => {
  const { server } = await renderDetail();
  fireEvent.press(screen.getByText(title));
  await waitFor(() => expect(server.rows[0]).toMatchObject(expected));
});

it('says so when the transaction was removed', async () => {
  const { server } = await renderDetail();
  server.rows = [];
  await act(async () => server.sendEvent(['transactions']));
  expect(await screen.findByText('This transaction is gone')).toBeOnTheScreen();
});

describe('the note', () => {
  it('is queued on Back', async () => {
    const { listQueuedChanges } = await renderDetail();
    await setDeviceConnected(false);
    typeNote('flyers');
    fireEvent.press(screen.getByLabelText('Back'));
    expect(listQueuedChanges()).toEqual([{ note: 'flyers' }]);
  });

  it('is queued when the app leaves the foreground', async () => {
    const { listQueuedChanges } = await renderDetail();
    await setDeviceConnected(false);
    typeNote('flyers');
    await setAppState('inactive');
    expect(listQueuedChanges()).toEqual([{ note: 'flyers' }]);
  });

  it('is saved after a pause in typing, with the typed text unchanged', async () => {
    const { server } = await renderDetail();
    typeNote('flyers ');
    await waitFor(() => expect(server.rows[0]?.note).toBe('flyers'));
    expect(getNoteInput()).toHaveDisplayValue('flyers ', {
      normalizer: text => text,
    });
  });

  it('can be cleared', async () => {
    const { server } = await renderDetail({ ...ROW, note: 'old' });
    typeNote('');
    fireEvent(getNoteInput(), 'blur');
    await waitFor(() => expect(server.rows[0]?.note).toBeNull());
  });

  it('queues nothing when it is unchanged', async () => {
    const { listQueuedChanges } = await renderDetail({ ...ROW, note: 'old' });
    fireEvent.press(screen.getByLabelText('Back'));
    expect(listQueuedChanges()).toEqual([]);
  });

  it('follows a change from another device', async () => {
    const { server } = await renderDetail();
    server.applyEdit([ROW.id], { note: 'theirs' });
    await act(async () => server.sendEvent(['transactions']));
    expect(await screen.findByDisplayValue('theirs')).toBeOnTheScreen();
  });

  it('keeps the typed text when another device changes it', async () => {
    const { server } = await renderDetail();
    typeNote('mine');
    server.applyEdit([ROW.id], { note: 'theirs', merchant_name: 'Refetched' });
    await act(async () => server.sendEvent(['transactions']));
    await screen.findByText('Refetched');
    expect(getNoteInput()).toHaveDisplayValue('mine');
  });
});
