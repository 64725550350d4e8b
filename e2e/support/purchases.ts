import type { BankAccount } from './BankLogin';
import { getRelativeDate } from './dates';
import type { Owner } from './Owner';
import { createTextFile } from './statementFiles';

const MERCHANTS = ['Harbor Produce', 'City Fuel', 'Paper and Pens'];

/** One purchase a day between two day offsets. A day always has the same, unique amount. */
function createPurchases(firstOffset: number, lastOffset: number) {
  return Array.from({ length: lastOffset - firstOffset + 1 }, (_, index) => {
    const offset = firstOffset + index;
    return {
      posted_date: getRelativeDate(offset),
      amount: (offset * 1.37 - 40).toFixed(2),
      description: MERCHANTS[-offset % MERCHANTS.length]!,
    };
  });
}

export function createPurchaseStatement(
  firstOffset: number,
  lastOffset: number,
) {
  const lines = createPurchases(firstOffset, lastOffset).map(
    row =>
      `${row.posted_date},POS ${row.description.toUpperCase()},${row.amount}`,
  );
  return createTextFile('statement.csv', ['Date,Description,Amount', ...lines]);
}

/** The same account at the bank, with the purchases from `firstOffset` to yesterday. */
export function createPurchaseAccount(firstOffset: number): BankAccount {
  return { balance: '10000', transactions: createPurchases(firstOffset, -1) };
}

/** Imports `file` through the API, as a checking account with a balance of 9,000. */
export async function importAccount(
  owner: Owner,
  name: string,
  file: ReturnType<typeof createTextFile>,
): Promise<void> {
  const fields = {
    account_type: 'checking',
    account_name: name,
    currency: 'USD',
    balance: '9000',
  } as const;
  const form = new FormData();
  form.append('file', new Blob([file.buffer]), file.name);
  Object.entries(fields).forEach(([key, value]) => form.append(key, value));
  await owner.api.POST('/statements/import', {
    body: { ...fields, file: file.name },
    bodySerializer: () => form,
  });
}
