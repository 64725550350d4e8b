import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeServer } from '../../../../dev/jest/FakeServer';
import { renderElement } from '../../../../dev/jest/renderScreen';
import {
  buildRunwayReport,
  buildUndatedRunway,
} from '../../../../dev/jest/reportFixtures';
import type { RunwayReport } from '../../../api/reports';
import { WhatIfPanel } from './WhatIfPanel';

const OVEN = {
  id: 'oven-id',
  label: 'New oven',
  month: '2027-04',
  amount: '-15000.00',
  currency: 'USD',
};

function renderPanel(overrides?: Partial<RunwayReport>) {
  const server = new FakeServer()
    .reply('POST', '/planned-items', OVEN)
    .reply('PUT', '/planned-items/{item_id}', OVEN)
    .reply('DELETE', '/planned-items/{item_id}', undefined);
  const report = buildRunwayReport({ planned_items: [OVEN], ...overrides });
  return renderElement(<WhatIfPanel report={report} />, { server });
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function fillNewItem(amount: string) {
  pressButton('Add a planned item');
  fireEvent.changeText(await screen.findByLabelText('Name'), ' Van ');
  fireEvent.changeText(screen.getByLabelText('Amount'), amount);
}

function getClientIds(server: FakeServer): string[] {
  return server
    .getRequests('POST', '/planned-items')
    .map(({ body }) => (body as { client_id: string }).client_id);
}

test('shows the runway with the plan', async () => {
  await renderPanel({
    what_if: {
      runway: { status: 'burning', months: '2.5', zero_date: '2040-04-08' },
      shortfall_month: null,
    },
  });

  expect(screen.getByText('2.5 months · Apr 8, 2040')).toBeOnTheScreen();
});

test('names the month of a shortfall when cash flow is positive', async () => {
  await renderPanel({
    what_if: {
      runway: buildUndatedRunway('cash_flow_positive'),
      shortfall_month: '2027-04',
    },
  });

  expect(
    screen.getByText('Cash goes below zero in April 2027'),
  ).toBeOnTheScreen();
});

test('says that a past item is not counted', async () => {
  await renderPanel({ planned_items: [{ ...OVEN, month: '2026-12' }] });

  expect(
    screen.getByText('December 2026 · past, not counted'),
  ).toBeOnTheScreen();
});

test.each(['1,200.50', '１２００．５'])(
  'adds %s as an outflow next month',
  async amount => {
    const { server } = await renderPanel();
    await fillNewItem(amount);

    pressButton('Save');

    await screen.findByText('Planned item saved.');
    expect(server.getRequests('POST', '/planned-items')[0]?.body).toEqual({
      client_id: expect.any(String),
      label: 'Van',
      month: '2027-02',
      amount: '-1200.50',
    });
  },
);

test.each(['', '0', '1,20', '-5'])('refuses the amount "%s"', async amount => {
  const { server } = await renderPanel();
  await fillNewItem(amount);

  pressButton('Save');

  expect(
    await screen.findByText(/Enter an amount above zero/),
  ).toBeOnTheScreen();
  expect(server.getRequests('POST', '/planned-items')).toEqual([]);
});

test('keeps the input when saving fails', async () => {
  const { server } = await renderPanel();
  server.replyWithError(
    'POST',
    '/planned-items',
    409,
    'planned_item_limit_reached',
  );
  await fillNewItem('800');

  pressButton('Save');

  expect(
    await screen.findByText(/reached the limit on planned items/),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('800')).toBeOnTheScreen();
});

test('repeats the client id when the owner retries', async () => {
  const { server } = await renderPanel();
  server.reply('POST', '/planned-items', () => new Promise(() => {}));
  await fillNewItem('800');
  pressButton('Save');
  await waitFor(() => expect(getClientIds(server)).toHaveLength(1));
  await act(async () => server.dropConnections());
  await screen.findByText(/Check your connection/);
  server.reply('POST', '/planned-items', OVEN);

  pressButton('Save');

  await screen.findByText('Planned item saved.');
  const [firstId, retryId] = getClientIds(server);
  expect(retryId).toEqual(expect.any(String));
  expect(retryId).toBe(firstId);
});

test('gives the next item another client id', async () => {
  const { server } = await renderPanel();
  await fillNewItem('800');
  pressButton('Save');
  await screen.findByText('Planned item saved.');
  await fillNewItem('900');

  pressButton('Save');

  await waitFor(() => expect(new Set(getClientIds(server)).size).toBe(2));
});

test('asks before discarding typed input', async () => {
  await renderPanel();
  await fillNewItem('800');

  pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test("edits an item's direction and month", async () => {
  const { server } = await renderPanel();
  fireEvent.press(screen.getByText('New oven'));
  fireEvent.press(await screen.findByRole('radio', { name: 'Money in' }));
  pressButton('Month, April 2027');
  fireEvent.press(await screen.findByRole('radio', { name: 'June 2027' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));

  await screen.findByText('Planned item saved.');
  expect(server.getRequests('PUT', '/planned-items/{item_id}')).toMatchObject([
    {
      path: '/planned-items/oven-id',
      body: { label: 'New oven', month: '2027-06', amount: '15000.00' },
    },
  ]);
});

test('deletes an item after confirmation', async () => {
  const { server } = await renderPanel();
  fireEvent.press(screen.getByText('New oven'));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));
  await screen.findByText('Delete this planned item?');

  pressButton('Delete');

  await waitFor(() =>
    expect(
      server.getRequests('DELETE', '/planned-items/{item_id}'),
    ).toHaveLength(1),
  );
});
