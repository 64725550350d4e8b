import { screen } from '@testing-library/react-native';

import {
  buildAccount,
  buildConnection,
} from '../../../dev/jest/accountFixtures';
import {
  pressButton,
  startImport,
} from '../../../dev/jest/renderStatementImport';
import { buildSummary } from '../../../dev/jest/statementFixtures';
import type { SummaryStep } from '../../api/statements';

const IMPORT_BUTTON = 'Import 1 transaction';
const NEW_ACCOUNT = /Everyday payments/;
const CONNECTED_ACCOUNT = /Business Checking/;
const RECOGNITION_NOTICE = /This statement is from Business Checking/;

async function openSummary(
  choice: RegExp,
  overrides: Partial<SummaryStep> = {},
) {
  const result = await startImport({
    steps: [
      { step: 'account', file_account_type: 'checking' },
      buildSummary({
        connected_account_name: 'Business Checking',
        ...overrides,
      }),
    ],
    connections: [buildConnection()],
  });
  await pressButton(choice);
  await screen.findByText('Preview');
  return result;
}

test('a connected account can be chosen', async () => {
  const { listForms } = await openSummary(CONNECTED_ACCOUNT);

  expect(listForms('preview')[1]).toMatchObject({ account_id: 'account-1' });
  expect(screen.queryByText(RECOGNITION_NOTICE)).toBeNull();
});

test('a recognized statement says where it goes', async () => {
  await openSummary(NEW_ACCOUNT);

  expect(screen.getByText(RECOGNITION_NOTICE)).toBeOnTheScreen();
});

test('a recognized statement is imported without a name or a balance', async () => {
  const { listForms } = await openSummary(NEW_ACCOUNT);

  await pressButton(IMPORT_BUTTON);

  await screen.findByText('1 transaction imported');
  expect(listForms('import')).toEqual([
    { file: 'content', account_type: 'checking' },
  ]);
});

test('a statement that merges its imported account says so', async () => {
  await startImport({
    steps: [buildSummary({ connected_account_name: 'Business Checking' })],
    accounts: [buildAccount({ id: 'imported-1', name: 'Main' })],
    accountId: 'imported-1',
  });

  expect(
    await screen.findByText(/“Main” is the same account as Business Checking/),
  ).toBeOnTheScreen();
});

test('a statement that contradicts the bank cannot be imported', async () => {
  await openSummary(CONNECTED_ACCOUNT, {
    warnings: ['different_transactions'],
  });

  expect(
    screen.getByText(/Your bank shows different transactions/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: IMPORT_BUTTON })).toBeDisabled();
});
