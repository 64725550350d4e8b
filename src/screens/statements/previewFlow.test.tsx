import { act, screen } from '@testing-library/react-native';

import { buildAccount } from '../../../dev/jest/accountFixtures';
import { setDeviceConnected } from '../../../dev/jest/device';
import { createErrorResponse } from '../../../dev/jest/FakeServer';
import {
  pressButton,
  startImport,
} from '../../../dev/jest/renderStatementImport';
import {
  buildChoice,
  buildDocument,
  buildQuestion,
  buildSummary,
} from '../../../dev/jest/statementFixtures';

const ACCOUNT_STEP = { step: 'account', file_account_type: null } as const;

test('sends nothing when the picker is cancelled', async () => {
  const { listForms } = await startImport({ document: null });
  await act(async () => {});

  expect(listForms('preview')).toEqual([]);
  expect(screen.getByText('Works with any bank')).toBeOnTheScreen();
});

test('disables choosing a file while offline', async () => {
  await startImport({ document: null });

  await act(async () => setDeviceConnected(false));

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
  expect(
    screen.getByText('Available when you’re back online.'),
  ).toBeOnTheScreen();
});

test('previews the file for the chosen existing account', async () => {
  const { listForms } = await startImport({
    steps: [ACCOUNT_STEP, buildSummary()],
    accounts: [buildAccount({ name: 'Main' })],
  });

  await pressButton(/Main/);

  expect(await screen.findByText('Harbor Coffee')).toBeOnTheScreen();
  expect(listForms('preview')[1]).toEqual({
    file: 'content',
    account_id: 'account-1',
  });
});

test('skips the account choice when the file states the only option', async () => {
  const { listForms } = await startImport({
    steps: [{ step: 'account', file_account_type: 'credit' }, buildSummary()],
  });

  expect(await screen.findByText('Harbor Coffee')).toBeOnTheScreen();
  expect(listForms('preview')[1]).toMatchObject({ account_type: 'credit' });
});

test('uploads the file again with the answer to a question', async () => {
  const { listForms } = await startImport({
    steps: [buildQuestion(), buildSummary()],
    accountId: 'account-1',
  });

  await pressButton(/Mar 2, 2026/);

  await screen.findByText('Harbor Coffee');
  expect(listForms('preview')[1]).toMatchObject({
    answers: 'layout:date_order=day_first',
  });
});

test('offers a sign question as money in or out', async () => {
  const question = buildQuestion({
    key: 'layout:sign',
    kind: 'sign',
    line_number: 2,
    description: 'City Fuel',
    choices: [
      buildChoice({ value: 'as_written', example_amount: '41.00' }),
      buildChoice({ value: 'reversed', example_amount: '-41.00' }),
    ],
  });
  const { listForms } = await startImport({
    steps: [question, buildSummary()],
  });

  await pressButton(/Money out/);

  await screen.findByText('Harbor Coffee');
  expect(listForms('preview')[1]?.answers).toBe('layout:sign=reversed');
});

test('goes back one step without another upload', async () => {
  const { listForms } = await startImport({
    steps: [ACCOUNT_STEP, buildQuestion()],
  });
  await pressButton(/Savings/);
  await screen.findByText('Which date is 02/03/2026?');

  await pressButton('Back');

  expect(screen.getByText('Which account is this for?')).toBeOnTheScreen();
  expect(listForms('preview')).toHaveLength(2);
});

test('refuses a file over the size limit without uploading it', async () => {
  const { listForms } = await startImport({
    document: buildDocument({ byteCount: 11_000_000 }),
  });

  expect(await screen.findByText(/over 10 MB/)).toBeOnTheScreen();
  expect(listForms('preview')).toEqual([]);
});

test('names the cause of a refusal', async () => {
  await startImport({ steps: [createErrorResponse(422, 'statement_is_pdf')] });

  expect(await screen.findByText(/This is a PDF/)).toBeOnTheScreen();
});

test('retries a failed upload with the same file', async () => {
  await startImport({
    steps: [createErrorResponse(503, 'service_unavailable'), ACCOUNT_STEP],
  });

  await pressButton('Retry');

  expect(await screen.findByText(/Which account/)).toBeOnTheScreen();
});

test('offers another account for a statement in another currency', async () => {
  const { listForms } = await startImport({
    steps: [
      createErrorResponse(409, 'statement_currency_mismatch'),
      ACCOUNT_STEP,
    ],
    accountId: 'account-1',
  });

  await pressButton('Choose another account');

  await screen.findByText(/Which account/);
  expect(listForms('preview')[1]).toEqual({ file: 'content' });
});
