import { fireEvent, screen } from '@testing-library/react-native';

import { setDeviceConnected } from '../../../dev/jest/device';
import { FakeServer } from '../../../dev/jest/FakeServer';
import { renderScreen } from '../../../dev/jest/renderScreen';
import {
  buildAnalysisReport,
  buildMonthSummary,
  LABOR,
} from '../../../dev/jest/reportFixtures';
import type { AnalysisReport, CostRatio } from '../../api/reports';
import { AnalysisScreen } from './AnalysisScreen';

function renderAnalysis(overrides?: Partial<AnalysisReport>) {
  const server = new FakeServer().reply(
    'GET',
    '/analysis',
    buildAnalysisReport(overrides),
  );
  return renderScreen(AnalysisScreen, { server });
}

async function showCosts(primeCost: CostRatio) {
  await renderAnalysis({
    restaurant_costs: {
      categories: [],
      prime_cost: primeCost,
      prime_cost_trend: [],
    },
  });
  fireEvent.press(await screen.findByRole('radio', { name: 'Cost %' }));
}

test('gives the difference in amount and percent', async () => {
  await renderAnalysis();

  expect(await screen.findByText('+$200 · +10%')).toBeOnTheScreen();
});

test('calls a category without a first amount new', async () => {
  await renderAnalysis();

  expect(await screen.findByText('+$300 · new')).toBeOnTheScreen();
});

test('compares income on request', async () => {
  await renderAnalysis();

  fireEvent.press(await screen.findByRole('radio', { name: 'Income' }));

  expect(screen.getByText('$1,000 → $900')).toBeOnTheScreen();
});

test("a row opens its category's transactions in the chosen month", async () => {
  const { navigation } = await renderAnalysis();
  fireEvent.press(await screen.findByText('Labor'));

  fireEvent.press(await screen.findByText('See November 2026'));

  expect(navigation.getCurrentRoute()?.params).toEqual({
    filters: { month: '2026-11', flow: 'spend', category: LABOR.id },
  });
});

test('picking a month requests that comparison', async () => {
  const { server } = await renderAnalysis();
  fireEvent.press(
    await screen.findByRole('button', { name: 'Compare from, Nov 2026' }),
  );

  fireEvent.press(await screen.findByRole('radio', { name: 'September 2026' }));

  await screen.findByText('Total spend');
  expect(server.getRequests('GET', '/analysis').at(-1)?.query).toEqual({
    first_month: '2026-09',
    second_month: '2026-12',
  });
});

test("offline, months that were never loaded do not show another pair's figures", async () => {
  await renderAnalysis();
  const swapButton = await screen.findByRole('button', {
    name: 'Swap the months',
  });
  await setDeviceConnected(false);

  fireEvent.press(swapButton);

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.queryByText('Total spend')).toBeNull();
});

test('labels a month in progress', async () => {
  await renderAnalysis({
    second_month: buildMonthSummary('2027-01', 'in_progress'),
  });

  expect(
    await screen.findByText('January 2027 is still in progress.'),
  ).toBeOnTheScreen();
});

test('has an empty state without transactions', async () => {
  await renderAnalysis({ earliest_month: null });

  expect(await screen.findByText('Nothing to compare yet')).toBeOnTheScreen();
});

describe('restaurant costs', () => {
  test('show prime cost for both months, labelled as cash basis', async () => {
    await showCosts({
      first_percent: '60.50',
      second_percent: '62.00',
      change: '1.50',
    });

    expect(screen.getByText(/cash basis/)).toBeOnTheScreen();
    expect(screen.getByText('Nov 60.5%')).toBeOnTheScreen();
    expect(screen.getByText('Dec 62.0%')).toBeOnTheScreen();
    expect(screen.getByText('+1.5 pts')).toBeOnTheScreen();
  });

  test('hide the percent of a month without sales', async () => {
    await showCosts({
      first_percent: null,
      second_percent: '62.00',
      change: null,
    });

    expect(screen.getByText('Nov no sales')).toBeOnTheScreen();
  });

  test('warn that uncategorized transactions are left out', async () => {
    await showCosts({
      first_percent: '60.50',
      second_percent: '62.00',
      change: '1.50',
    });

    expect(
      screen.getByText(/Uncategorized transactions aren’t counted/),
    ).toBeOnTheScreen();
  });

  test('are not offered to other businesses', async () => {
    await renderAnalysis();
    await screen.findByText('Total spend');

    expect(screen.queryByRole('radio', { name: 'Cost %' })).toBeNull();
  });
});
