import { screen, waitFor } from '@testing-library/react-native';

import {
  buildConnection,
  createAccountsServer,
} from '../../../../dev/jest/accountFixtures';
import { renderScreen } from '../../../../dev/jest/renderScreen';
import { buildRunwayReport } from '../../../../dev/jest/reportFixtures';
import { ShortHistoryView } from './ShortHistoryView';

const IMPORT_BUTTON = { name: 'Import a statement' };

function ShortHistoryScreen() {
  return <ShortHistoryView report={buildRunwayReport({ burn_months: [] })} />;
}

test('offers statement import to an owner without a connection', async () => {
  await renderScreen(ShortHistoryScreen, { server: createAccountsServer([]) });

  expect(await screen.findByRole('button', IMPORT_BUTTON)).toBeOnTheScreen();
});

test('does not offer to import the statements of a connected bank', async () => {
  const server = createAccountsServer([buildConnection()]);
  const { queryClient } = await renderScreen(ShortHistoryScreen, { server });

  await waitFor(() =>
    expect(server.getRequests('GET', '/accounts')).not.toEqual([]),
  );
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(screen.queryByRole('button', IMPORT_BUTTON)).toBeNull();
});
