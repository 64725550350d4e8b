import { fireEvent, screen } from '@testing-library/react-native';

import { FakeServer } from '../../../dev/jest/FakeServer';
import {
  buildCashProjection,
  buildForecastReport,
} from '../../../dev/jest/forecastFixtures';
import { renderElement } from '../../../dev/jest/renderScreen';
import { ForecastEntry } from './ForecastEntry';
import { LowCashWarning } from './LowCashWarning';

const MESSAGE = 'Cash may go below zero on Fri, Jul 3';

async function renderLoadedWarning(hasWarning: boolean) {
  const projection = buildCashProjection({
    first_negative_point: { date: '2026-07-03', balance: '-2000.00' },
    has_low_cash_warning: hasWarning,
  });
  const server = new FakeServer().reply(
    'GET',
    '/forecast',
    buildForecastReport({ projection }),
  );
  const runtime = await renderElement(
    <>
      <LowCashWarning />
      <ForecastEntry />
    </>,
    { server },
  );
  await screen.findByText('Lowest $4,000 on Jun 19');
  return runtime;
}

test('names the date and opens the forecast', async () => {
  const { navigation } = await renderLoadedWarning(true);
  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'View' }));

  expect(navigation.getCurrentRoute()?.name).toBe('Forecast');
});

test('stays hidden for a shortfall beyond the warning period', async () => {
  await renderLoadedWarning(false);

  expect(screen.queryByText(MESSAGE)).toBeNull();
});
