import { fireEvent, screen } from '@testing-library/react-native';

import { setDeviceConnected } from '../../../../dev/jest/device';
import { FakeServer } from '../../../../dev/jest/FakeServer';
import { renderElement } from '../../../../dev/jest/renderScreen';
import type { UnusualTransaction } from '../../../api/reports';
import { selectEdits } from '../../../state/editQueueSlice';
import { UnusualTransactionPrompt } from './UnusualTransactionPrompt';

const FUNDING: UnusualTransaction = {
  id: 'funding-id',
  posted_date: '2026-11-18',
  merchant_name: 'Northwind Ventures',
  amount: '1500000.00',
  currency: 'USD',
  runway_without: {
    status: 'burning',
    months: '28.0',
    zero_date: '2029-05-24',
  },
};
const OVEN = {
  ...FUNDING,
  id: 'oven-id',
  merchant_name: 'Oven Depot',
  amount: '-30000.00',
};

async function renderOffline() {
  const runtime = await renderElement(
    <UnusualTransactionPrompt transactions={[FUNDING, OVEN]} />,
    { server: new FakeServer() },
  );
  await setDeviceConnected(false);
  return runtime;
}

test('shows only the largest transaction, with the runway without it', async () => {
  await renderOffline();

  expect(screen.getByText('+$1,500,000')).toBeOnTheScreen();
  expect(screen.getByText('28.0 months')).toBeOnTheScreen();
  expect(screen.queryByText('Oven Depot')).toBeNull();
});

test.each([
  ['Leave it out', true],
  ['Keep it in', false],
])(
  '"%s" queues the answer and moves to the next transaction',
  async (name, isOneTime) => {
    const { store } = await renderOffline();

    fireEvent.press(screen.getByRole('button', { name }));

    expect(selectEdits(store.getState())).toMatchObject([
      { transactionIds: [FUNDING.id], changes: { is_one_time: isOneTime } },
    ]);
    expect(screen.getByText('Oven Depot')).toBeOnTheScreen();
  },
);

test('Undo puts the transaction back', async () => {
  const { store } = await renderOffline();
  fireEvent.press(screen.getByRole('button', { name: 'Leave it out' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(selectEdits(store.getState()).at(-1)?.changes).toEqual({
    is_one_time: false,
  });
});
