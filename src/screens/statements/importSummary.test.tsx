import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAccount } from '../../../dev/jest/accountFixtures';
import {
  IMPORT_RESULT,
  pressButton,
  startImport,
} from '../../../dev/jest/renderStatementImport';
import { buildSummary } from '../../../dev/jest/statementFixtures';
import type { SummaryStep } from '../../api/statements';

const IMPORT_BUTTON = 'Import 1 transaction';
const BALANCE_LABEL = 'Balance on Mar 2, 2026';

async function openSummary(...summaries: SummaryStep[]) {
  const result = await startImport({
    steps: summaries,
    accounts: [buildAccount()],
    accountId: 'account-1',
  });
  await screen.findByText('Preview');
  return result;
}

async function openNewAccountSummary(...summaries: SummaryStep[]) {
  const result = await startImport({
    steps: [{ step: 'account', file_account_type: null }, ...summaries],
  });
  await pressButton(/Checking/);
  await screen.findByText('Preview');
  return result;
}

function typeInto(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

test('requires the name and balance that the file lacks', async () => {
  const { listForms } = await openNewAccountSummary(
    buildSummary({ balance: null, balance_source: 'unknown' }),
  );

  await pressButton(IMPORT_BUTTON);

  expect(await screen.findByText(/Enter a name/)).toBeOnTheScreen();
  expect(screen.getByText(/Enter the amount/)).toBeOnTheScreen();
  expect(listForms('import')).toEqual([]);
});

test('creates the account with the typed details', async () => {
  const { listForms } = await openNewAccountSummary(buildSummary());
  typeInto('Account name', ' Main ');
  typeInto(BALANCE_LABEL, '-1,200.5');

  await pressButton(IMPORT_BUTTON);

  expect(await screen.findByText('1 transaction imported')).toBeOnTheScreen();
  expect(listForms('import')[0]).toMatchObject({
    account_type: 'checking',
    account_name: 'Main',
    currency: 'USD',
    balance: '-1200.50',
  });
});

test('leaves an unedited balance to the server', async () => {
  const { listForms } = await openSummary(buildSummary());

  await pressButton(IMPORT_BUTTON);

  await screen.findByText('1 transaction imported');
  expect(listForms('import')).toEqual([
    { file: 'content', account_id: 'account-1' },
  ]);
});

test('repeats an unconfirmed import with the same new account id', async () => {
  const { server, listForms } = await openNewAccountSummary(buildSummary());
  server.replyWithError('POST', '/statements/import', 500, 'internal_error');
  typeInto('Account name', 'Main');
  await pressButton(IMPORT_BUTTON);
  await screen.findByText(/couldn’t confirm the import/);
  server.reply('POST', '/statements/import', IMPORT_RESULT);

  await pressButton(IMPORT_BUTTON);

  await screen.findByText('1 transaction imported');
  const [first, second] = listForms('import');
  expect(first?.new_account_id).toBeDefined();
  expect(second).toEqual(first);
});

test('reports the result of an import that ends after the owner left', async () => {
  const { server, navigation } = await openSummary(buildSummary());
  let sendReply = () => {};
  const reply = new Promise<typeof IMPORT_RESULT>(resolve => {
    sendReply = () => resolve(IMPORT_RESULT);
  });
  server.reply('POST', '/statements/import', () => reply);
  await pressButton(IMPORT_BUTTON);
  await screen.findByText('Importing…');
  await pressButton('Back');
  expect(navigation.getCurrentRoute()?.name).toBe('Tabs');

  await act(async () => sendReply());

  expect(await screen.findByText(/imported into Main/)).toBeOnTheScreen();
});

test('keeps the typed name and takes the new balance when signs are swapped', async () => {
  const { listForms } = await openNewAccountSummary(
    buildSummary(),
    buildSummary({ balance: '1004.50' }),
  );
  typeInto('Account name', 'Main');

  fireEvent.press(screen.getByRole('switch'));

  await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
  expect(listForms('preview')[2]?.reverse_signs).toBe('true');
  expect(screen.getByLabelText('Account name')).toHaveDisplayValue('Main');
  expect(screen.getByLabelText(BALANCE_LABEL)).toHaveDisplayValue('1,004.50');
});

test('imports with the encoding chosen in the preview', async () => {
  const { listForms } = await openSummary(buildSummary(), buildSummary());
  await pressButton(/Text encoding/);
  fireEvent.press(await screen.findByRole('radio', { name: /GB18030/ }));
  await screen.findByRole('button', { name: /Simplified Chinese/ });

  await pressButton(IMPORT_BUTTON);

  await screen.findByText('1 transaction imported');
  expect(listForms('import')[0]?.encoding).toBe('gb18030');
});

test('lists each skipped line with its reason', async () => {
  await openSummary(
    buildSummary({
      skipped_count: 1,
      skipped_lines: [{ line_number: 7, reason: 'no_amount', text: 'Fuel' }],
    }),
  );

  await pressButton(/Skipped lines/);

  expect(await screen.findByText('Line 7')).toBeOnTheScreen();
  expect(screen.getByText('Fuel')).toBeOnTheScreen();
});

test('warns that another account holds the same transactions', async () => {
  await openSummary(buildSummary({ overlapping_account_name: 'Reserve' }));

  expect(screen.getByText(/already in Reserve/)).toBeOnTheScreen();
});

test('asks before going back with typed details', async () => {
  await openNewAccountSummary(buildSummary());
  typeInto('Account name', 'Main');

  await pressButton('Back');

  expect(await screen.findByText(/Discard your changes/i)).toBeOnTheScreen();
});
