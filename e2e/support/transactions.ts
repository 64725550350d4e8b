import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';

import { unwrap } from '../../src/api/client';
import type { BankTransaction } from './BankLogin';
import { getRelativeDate } from './dates';
import type { Owner } from './Owner';

export function buildCharge(
  description: string,
  daysAgo = 1,
  amount = '-120.50',
): BankTransaction {
  return { description, amount, posted_date: getRelativeDate(-daysAgo) };
}

/** Returns the server's rows, newest first, each with the key of its category. */
export async function listTransactions({ api }: Owner) {
  const categories = await unwrap(api.GET('/categories'));
  const { items } = await unwrap(api.GET('/transactions'));
  return items.map(row => ({
    ...row,
    categoryKey: categories.items.find(({ id }) => id === row.category_id)?.key,
  }));
}

/** Applies `changes` to every row, as another device would. */
export async function editTransactions(
  owner: Owner,
  changes: { category_id?: string; note?: string },
): Promise<void> {
  const rows = await listTransactions(owner);
  await owner.api.POST('/transactions/edits', {
    body: {
      ...changes,
      client_id: randomUUID(),
      updated_at: new Date().toISOString(),
      transaction_ids: rows.map(row => row.id),
    },
  });
}

export function getTransactionRow(page: Page, text: string): Locator {
  return page.getByTestId('transaction-row').filter({ hasText: text }).first();
}

/** Presses the Review card and moves it by `distance`, without releasing it. */
export async function dragReviewCard(
  page: Page,
  distance: number,
): Promise<void> {
  const card = page.getByTestId('review-card');
  await card.hover();
  const { x, y, width, height } = (await card.boundingBox())!;
  const centerY = y + height / 2;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, centerY, { steps: 12 });
}
