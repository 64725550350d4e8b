import { fireEvent, screen } from '@testing-library/react-native';

import { createAccountsServer } from '../../../dev/jest/accountFixtures';
import { renderScreen } from '../../../dev/jest/renderScreen';
import type { CreditCard, CreditCardsReport } from '../../api/creditCards';
import { CreditCardsScreen } from './CreditCardsScreen';

const CARD: CreditCard = {
  account_id: 'card-1',
  name: 'Business Visa',
  mask: '7730',
  currency: 'USD',
  current_balance: '6840.00',
  credit_limit: '20000.00',
  utilization_percent: '34.2',
  payment_due_date: '2020-02-01',
  cycle_start_date: '2020-01-08',
  cycle_basis: 'statement',
  cycle_spend: '3118.60',
  pending_spend: '0.00',
};

function renderReport(overrides: Partial<CreditCardsReport>) {
  const server = createAccountsServer([]).reply('GET', '/credit-cards', {
    base_currency: 'USD',
    omitted_currencies: [],
    total_owed: { amount: '9312.00', is_approximate: false },
    cards: [CARD],
    ...overrides,
  });
  return renderScreen(CreditCardsScreen, { server });
}

async function renderCard(overrides: Partial<CreditCard> = {}) {
  const runtime = await renderReport({ cards: [{ ...CARD, ...overrides }] });
  await screen.findByText(CARD.name);
  return runtime;
}

test.each([
  '$9,312.00',
  'owed on 1 card',
  '$6,840.00',
  '34% used',
  'of $20,000 limit',
  'Spend this cycle, since Jan 8, 2020',
  '$3,118.60',
  'Feb 1, 2020',
])('shows "%s"', async text => {
  await renderCard();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a card without a limit shows no percent', async () => {
  await renderCard({ credit_limit: null, utilization_percent: null });

  expect(screen.queryByText(/%/)).toBeNull();
});

test('an overpaid card shows a credit', async () => {
  await renderCard({ current_balance: '-50.00', utilization_percent: '0.0' });

  expect(
    screen.getByRole('button', { name: /Business Visa/ }),
  ).toHaveTextContent(/In credit\$50\.00/);
});

test('a negative total is a credit', async () => {
  await renderReport({
    total_owed: { amount: '-50.00', is_approximate: false },
  });

  expect(await screen.findByText('in credit on 1 card')).toBeOnTheScreen();
});

test('a total from an outdated rate is marked approximate', async () => {
  await renderReport({
    total_owed: { amount: '120.00', is_approximate: true },
  });

  expect(await screen.findByText('approx. $120.00')).toBeOnTheScreen();
});

test('a currency left out of the total is named', async () => {
  await renderReport({ omitted_currencies: ['XAF'] });

  expect(await screen.findByText(/XAF/)).toBeOnTheScreen();
});

test('a card without a statement date says that it uses the calendar month', async () => {
  await renderCard({ cycle_basis: 'calendar_month' });

  expect(screen.getByText(/this calendar month/)).toBeOnTheScreen();
});

test.each([
  [/Spend this cycle/, {}],
  [/Pending/, { pending: true }],
])('%s opens the transactions behind it', async (name, extraFilters) => {
  const { navigation } = await renderCard({ pending_spend: '84.20' });

  fireEvent.press(screen.getByRole('button', { name }));

  expect(navigation.getCurrentRoute()?.params).toEqual({
    filters: {
      account: 'card-1',
      flow: 'spend',
      start_date: '2020-01-08',
      ...extraFilters,
    },
  });
});

test('without cards, the action leads to Accounts', async () => {
  const { navigation } = await renderReport({ cards: [] });

  fireEvent.press(await screen.findByRole('button', { name: 'Add a card' }));

  expect(navigation.getCurrentRoute()?.name).toBe('Accounts');
});
