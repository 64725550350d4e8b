import { fireEvent, screen } from '@testing-library/react-native';

import { setDeviceConnected } from '../../../dev/jest/device';
import { FakeServer } from '../../../dev/jest/FakeServer';
import { renderScreen } from '../../../dev/jest/renderScreen';
import {
  buildBurnMonth,
  buildRunwayReport,
  buildTotal,
  buildUndatedRunway,
} from '../../../dev/jest/reportFixtures';
import { TEST_PROFILE } from '../../../dev/jest/testRuntime';
import type { RunwayReport } from '../../api/reports';
import { RunwayScreen } from './RunwayScreen';

async function renderRunway(overrides?: Partial<RunwayReport>) {
  const server = new FakeServer().reply(
    'GET',
    '/runway',
    buildRunwayReport(overrides),
  );
  return renderScreen(RunwayScreen, { server });
}

describe('headline', () => {
  test('gives the months and the zero date', async () => {
    await renderRunway();

    expect(await screen.findByText('3.0 months')).toBeOnTheScreen();
    expect(screen.getByText('Cash lasts until Apr 24, 2027')).toBeOnTheScreen();
  });

  test('adds the runway after card balances', async () => {
    await renderRunway({
      runway_after_cards: {
        status: 'burning',
        months: '2.0',
        zero_date: '2027-03-24',
      },
    });

    expect(
      await screen.findByText('2.0 months after paying cards'),
    ).toBeOnTheScreen();
  });

  test('shows a gain and no date when cash flow is positive', async () => {
    await renderRunway({
      runway: buildUndatedRunway('cash_flow_positive'),
      burn: buildTotal(-750),
    });

    expect(await screen.findByText('Cash-flow positive')).toBeOnTheScreen();
    expect(screen.getByText('Net gain a month')).toBeOnTheScreen();
    expect(screen.queryByText(/Cash lasts until/)).toBeNull();
  });

  test('counts the complete months while the history is too short', async () => {
    await renderRunway({
      runway: buildUndatedRunway('not_enough_history'),
      burn: null,
      chart: null,
      burn_months: [buildBurnMonth('2026-12', 100)],
    });

    expect(await screen.findByText('Not enough history')).toBeOnTheScreen();
    expect(screen.getByText('1 of 2 complete months')).toBeOnTheScreen();
  });

  test("is explained with the owner's figures", async () => {
    await renderRunway();

    fireEvent.press(
      await screen.findByRole('button', { name: 'How this is calculated' }),
    );

    expect(await screen.findByText('Average of 3 months')).toBeOnTheScreen();
    expect(screen.getByText('$12,000.00')).toBeOnTheScreen();
  });
});

describe('burn', () => {
  test('the window switch is saved to the profile and reloads the report', async () => {
    const { server } = await renderRunway();
    const sixMonths = await screen.findByRole('radio', { name: '6 months' });
    server
      .reply('PATCH', '/profile', { ...TEST_PROFILE, burn_window_months: 6 })
      .reply('GET', '/runway', buildRunwayReport({ burn_window_months: 6 }));

    fireEvent.press(sixMonths);

    expect(
      await screen.findByText('Based on the 3 complete months available.'),
    ).toBeOnTheScreen();
    expect(server.getRequests('PATCH', '/profile').at(-1)?.body).toEqual({
      burn_window_months: 6,
    });
  });

  test('the window switch is disabled offline', async () => {
    await renderRunway();
    await screen.findByText('3.0 months');

    await setDeviceConnected(false);

    expect(screen.getByRole('radio', { name: '6 months' })).toBeDisabled();
  });

  test.each([
    ['Spend', { flow: 'spend' }],
    ['Income', { flow: 'income' }],
    ['One-time items', { one_time: true, pending: false }],
  ])("a month's %s opens its transactions", async (label, filters) => {
    const { navigation } = await renderRunway({
      burn_months: [buildBurnMonth('2026-12', 5_000, 30_000)],
    });
    fireEvent.press(
      await screen.findByRole('button', {
        name: 'December 2026, net burn $5,000',
      }),
    );

    fireEvent.press(await screen.findByText(label));

    expect(navigation.getCurrentRoute()?.params).toEqual({
      filters: { month: '2026-12', ...filters },
    });
  });
});
