import type { Account, Connection } from '../../src/api/accounts';
import type { Institution } from '../../src/api/bankLink';
import { FakeServer } from './FakeServer';

export const HARBOR_BANK: Institution = { id: 'harbor', name: 'Harbor Bank' };

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: 'account-1',
    name: 'Business Checking',
    mask: '4821',
    type: 'checking',
    currency: 'USD',
    current_balance: '10000.00',
    credit_limit: null,
    is_closed: false,
    is_unavailable: false,
    data_end_date: null,
    transaction_count: 40,
    ...overrides,
  };
}

export function buildConnection(
  overrides: Partial<Connection> = {},
): Connection {
  return {
    id: 'connection-1',
    institution_id: HARBOR_BANK.id,
    institution_name: HARBOR_BANK.name,
    status: 'active',
    last_synced_at: new Date().toISOString(),
    transaction_count: 40,
    accounts: [buildAccount()],
    ...overrides,
  };
}

export function replyWithAccounts(
  server: FakeServer,
  connections: Connection[],
  importedAccounts: Account[] = [],
): FakeServer {
  return server.reply('GET', '/accounts', {
    connections,
    imported_accounts: importedAccounts,
  });
}

/** A server with one institution and the given accounts. */
export function createAccountsServer(
  connections: Connection[],
  importedAccounts: Account[] = [],
): FakeServer {
  const server = new FakeServer().reply('GET', '/institutions', {
    institutions: [HARBOR_BANK],
  });
  return replyWithAccounts(server, connections, importedAccounts);
}
