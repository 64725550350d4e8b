import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { setDeviceConnected } from '../../../dev/jest/device';
import { renderScreen } from '../../../dev/jest/renderScreen';
import {
  buildTransaction,
  buildTransactions,
  TransactionServer,
} from '../../../dev/jest/transactionFixtures';
import type { Transaction } from '../../api/editOverlay';
import { ReviewScreen } from './ReviewScreen';

const LOW_CONFIDENCE = { category_id: null, suggestion_confidence: 0.5 };

async function renderReview(rows: Transaction[]) {
  const server = new TransactionServer(rows);
  await renderScreen(ReviewScreen, { server });
  await screen.findByText('Merchant 0');
  return server;
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function swipeCard(translationX: number, velocityX = 0) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('current-card'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX },
    ]),
  );
}

const waitForLastEdit = (server: TransactionServer, expected: object) =>
  waitFor(() => expect(server.getEditBodies().at(-1)).toMatchObject(expected));

it('shows the suggestion with its confidence and reason', async () => {
  await renderReview(buildTransactions(1));
  expect(screen.getByTestId('review-card')).toHaveTextContent(
    /90% confidentFood costA well-known merchant/,
  );
});

it('accepts the suggestion on a swipe to the right', async () => {
  const server = await renderReview([buildTransaction(0, LOW_CONFIDENCE)]);
  await swipeCard(150);
  await waitForLastEdit(server, {
    category_id: 'food_cost',
    review_state: 'reviewed',
  });
});

it('lets a swipe to the left choose another category', async () => {
  const server = await renderReview(buildTransactions(2));
  await swipeCard(-150);
  fireEvent.press(await screen.findByRole('radio', { name: 'Labor' }));
  await waitForLastEdit(server, {
    category_id: 'labor',
    review_state: 'reviewed',
  });
});

it.each([
  ['a short drag', 40, 0],
  ['a flick back toward the center', 120, -4000],
])('keeps the card after %s', async (_name, distance, velocity) => {
  await renderReview(buildTransactions(2));
  await swipeCard(distance, velocity);
  expect(screen.getByText('2 left')).toBeOnTheScreen();
});

it('opens the picker when there is no suggestion to accept', async () => {
  await renderReview([
    buildTransaction(0, { category_id: null, suggested_category_id: null }),
  ]);
  await pressButton('Accept');
  expect(await screen.findByText('Category for Merchant 0')).toBeOnTheScreen();
});

it('works through the queue offline', async () => {
  await renderReview(buildTransactions(2));
  await setDeviceConnected(false);
  await pressButton('Accept');
  expect(screen.getByText('Merchant 1')).toBeOnTheScreen();
  await pressButton('Accept');
  expect(screen.getByText('All caught up')).toBeOnTheScreen();
});

it('does not claim to be caught up when the remaining rows are not loaded', async () => {
  const olderRow = buildTransaction(100, LOW_CONFIDENCE);
  await renderReview([...buildTransactions(100), olderRow]);
  await setDeviceConnected(false);
  await pressButton('Accept 100 confident');
  expect(screen.getByText('That’s all for now')).toBeOnTheScreen();
});

it('brings back a card that the server no longer lists on Undo', async () => {
  const server = await renderReview(buildTransactions(2));
  await pressButton('Accept');
  await waitFor(() =>
    expect(server.getRequests('GET', '/review')).toHaveLength(2),
  );
  await setDeviceConnected(false);
  await pressButton('Undo');
  expect(screen.getByText('Merchant 0')).toBeOnTheScreen();
  expect(screen.getByText('2 left')).toBeOnTheScreen();
});

it('restores the automatic category on Undo', async () => {
  const server = await renderReview(buildTransactions(1));
  await pressButton('Accept');
  await pressButton('Undo');
  await waitForLastEdit(server, {
    review_state: 'unreviewed',
    restore_automatic_category: true,
  });
});

it('keeps a category that the owner chose earlier through Accept and Undo', async () => {
  const server = await renderReview([
    buildTransaction(0, { category_id: 'labor' }),
  ]);
  await pressButton('Accept');
  await pressButton('Undo');
  await waitFor(() =>
    expect(server.getEditBodies()).toMatchObject([
      { category_id: 'labor' },
      { category_id: 'labor' },
    ]),
  );
});

it('accepts every confident row in one request', async () => {
  const uncertainRow = buildTransaction(0, LOW_CONFIDENCE);
  const server = await renderReview([
    uncertainRow,
    ...buildTransactions(131).slice(1),
  ]);
  await pressButton('Accept 130 confident');
  expect(screen.getByText('1 left')).toBeOnTheScreen();
  await waitFor(() => expect(server.getReviewQueue().unreviewed_count).toBe(1));
  expect(server.getRequests('POST', '/transactions/edits')).toHaveLength(1);
});

it('advances the progress bar', async () => {
  await renderReview(buildTransactions(4));
  await pressButton('Accept');
  expect(screen.getByLabelText('Review progress')).toHaveAccessibilityValue({
    now: 25,
  });
});

it('keeps the visible card when a sync adds a newer row', async () => {
  const server = await renderReview(buildTransactions(1));
  server.rows.unshift(buildTransaction(9, { posted_date: '2026-03-11' }));
  await act(async () => server.sendEvent(['transactions']));
  await screen.findByText('2 left');
  expect(screen.getByText('Merchant 0')).toBeOnTheScreen();
});

it('announces a new rule', async () => {
  const server = await renderReview(buildTransactions(1));
  server.reply('PATCH', '/transactions/{transaction_id}', {
    transaction: buildTransaction(0),
    created_rules: [
      { id: 'rule', merchant_name: 'Costco', category_id: 'labor' },
    ],
  });
  await pressButton('Accept');
  expect(await screen.findByTestId('toast')).toHaveTextContent(
    /New rule: Costco goes to Labor/,
  );
});

it('returns the card with a message when the server refuses the edit', async () => {
  const server = await renderReview(buildTransactions(1));
  server.replyWithError(
    'PATCH',
    '/transactions/{transaction_id}',
    404,
    'category_not_found',
  );
  await pressButton('Accept');
  expect(await screen.findByTestId('toast')).toHaveTextContent(
    /its category was deleted/,
  );
  expect(screen.getByText('Merchant 0')).toBeOnTheScreen();
});
