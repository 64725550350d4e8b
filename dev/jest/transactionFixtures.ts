import type { Category } from '../../src/api/categories';
import {
  applyChanges,
  hasConfidentCategory,
  needsReview,
  type Transaction,
} from '../../src/api/editOverlay';
import type { components } from '../../src/api/schema';
import { buildConnection, replyWithAccounts } from './accountFixtures';
import { createErrorResponse, FakeServer } from './FakeServer';

type EditBody = components['schemas']['BulkTransactionEdit'];

const PAGE_SIZE = 50;
const REVIEW_PAGE_SIZE = 100;

export function buildCategory(
  key: string,
  overrides: Partial<Category> = {},
): Category {
  return {
    id: key,
    key,
    name: null,
    kind: 'expense',
    taxonomy: 'restaurant',
    group: null,
    archived: false,
    ...overrides,
  };
}

export const CATEGORIES = [
  buildCategory('food_cost'),
  buildCategory('labor'),
  buildCategory('marketing'),
  buildCategory('sales_income', { kind: 'income' }),
];

/** An unreviewed row with a confident suggestion. A higher `index` sorts later. */
export function buildTransaction(
  index: number,
  overrides: Partial<Transaction> = {},
): Transaction {
  return {
    id: `row-${9999 - index}`,
    account_id: 'account-1',
    account_name: 'Checking',
    account_mask: '4821',
    currency: 'USD',
    posted_date: '2026-03-10',
    amount: '-120.50',
    description: `MERCHANT ${index} ACH`,
    merchant_name: `Merchant ${index}`,
    pending: false,
    category_id: 'food_cost',
    suggested_category_id: 'food_cost',
    suggestion_confidence: 0.9,
    suggestion_reason: 'known_merchant',
    review_state: 'unreviewed',
    is_transfer: false,
    transfer_account_name: null,
    transfer_account_mask: null,
    is_one_time: false,
    note: null,
    updated_at: '2026-03-10T12:00:00Z',
    ...overrides,
  };
}

export function buildTransactions(rowCount: number): Transaction[] {
  return Array.from({ length: rowCount }, (_, index) =>
    buildTransaction(index),
  );
}

/** A server that lists `rows` and applies edits to them. It ignores filters other than `search`. */
export class TransactionServer extends FakeServer {
  constructor(public rows: Transaction[]) {
    super();
    replyWithAccounts(this, [buildConnection()]);
    this.reply('GET', '/categories', { items: CATEGORIES });
    this.reply('GET', '/review', () => this.getReviewQueue());
    this.reply('GET', '/transactions', ({ query }) => this.getPage(query));
    this.reply('GET', '/transactions/{transaction_id}', ({ path }) => {
      return this.findRow(path) ?? createErrorResponse(404, 'not_found');
    });
    this.reply('POST', '/transactions/edits', ({ body }) => {
      const edit = body as EditBody;
      this.applyEdit(edit.transaction_ids, edit);
      return { created_rules: [] };
    });
    this.acceptEdits();
  }

  /** Restores the default reply to PATCH. */
  acceptEdits(): void {
    this.reply('PATCH', '/transactions/{transaction_id}', ({ path, body }) => {
      const row = this.findRow(path);
      if (!row) {
        return createErrorResponse(404, 'not_found');
      }
      this.applyEdit([row.id], body as EditBody);
      return { transaction: row, created_rules: [] };
    });
  }

  /** Returns the body of each PATCH request, oldest first. */
  getEditBodies(): EditBody[] {
    return this.getRequests('PATCH', '/transactions/{transaction_id}').map(
      request => request.body as EditBody,
    );
  }

  getReviewQueue(): components['schemas']['ReviewQueue'] {
    const rows = this.rows.filter(needsReview);
    return {
      items: rows.slice(0, REVIEW_PAGE_SIZE),
      unreviewed_count: rows.length,
      confident_ids: rows.filter(hasConfidentCategory).map(row => row.id),
    };
  }

  applyEdit(transactionIds: string[], edit: object): void {
    const changes = Object.fromEntries(
      Object.entries(edit).filter(
        ([field]) => field !== 'client_id' && field !== 'transaction_ids',
      ),
    );
    this.rows = this.rows.map(row =>
      transactionIds.includes(row.id) ? applyChanges(row, changes) : row,
    );
  }

  private getPage({ cursor = '0', search = '' }: Record<string, string>) {
    const rows = this.rows.filter(row => row.merchant_name.includes(search));
    const endIndex = Number(cursor) + PAGE_SIZE;
    return {
      items: rows.slice(Number(cursor), endIndex),
      next_cursor: endIndex < rows.length ? String(endIndex) : null,
    };
  }

  private findRow(path: string): Transaction | undefined {
    return this.rows.find(row => path.endsWith(`/${row.id}`));
  }
}
