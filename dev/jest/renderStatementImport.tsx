import { fireEvent, screen } from '@testing-library/react-native';

import type { Account, Connection } from '../../src/api/accounts';
import type { PreviewStep } from '../../src/api/statements';
import { StatementImportScreen } from '../../src/screens/statements/StatementImportScreen';
import type { PickedDocument } from '../../src/services/documentPicker';
import { createFakeServices } from '../services/createFakeServices';
import { createAccountsServer } from './accountFixtures';
import { renderScreen } from './renderScreen';
import { buildDocument, getFormFields } from './statementFixtures';

export const IMPORT_RESULT = {
  account_id: 'account-1',
  account_name: 'Main',
  imported_count: 1,
  duplicate_count: 0,
  data_end_date: '2026-03-02',
};

interface Options {
  /** The replies to successive preview requests. */
  steps?: (PreviewStep | Response)[];
  connections?: Connection[];
  accounts?: Account[];
  accountId?: string;
  document?: PickedDocument | null;
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Renders the import screen and presses "Choose a file". */
export async function startImport({
  steps = [],
  connections = [],
  accounts = [],
  accountId,
  document = buildDocument(),
}: Options) {
  const replies = [...steps];
  const server = createAccountsServer(connections, accounts)
    .reply('POST', '/statements/preview', () => replies.shift()!)
    .reply('POST', '/statements/import', IMPORT_RESULT);
  const rendered = await renderScreen(StatementImportScreen, {
    server,
    params: { accountId },
    services: {
      ...createFakeServices(),
      documentPicker: { pickDocument: async () => document },
    },
  });
  await pressButton('Choose a file');
  return {
    ...rendered,
    server,
    listForms: (action: 'preview' | 'import') =>
      server.getRequests('POST', `/statements/${action}`).map(getFormFields),
  };
}
