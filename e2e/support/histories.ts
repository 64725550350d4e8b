import type { BankAccount, BankTransaction } from './BankLogin';
import { getDateInMonth } from './dates';

/** Returns one row on the 1st of each month, ending with last month. */
export function buildMonthlyTransactions(
  description: string,
  amounts: number[],
): BankTransaction[] {
  return amounts.map((amount, index) => ({
    posted_date: getDateInMonth(index - amounts.length, 1),
    amount: amount.toFixed(2),
    description,
  }));
}

/** A checking account of 12,000 whose last three months cost 3,000, 4,000 and 5,000. */
export function buildBurningAccount(): BankAccount {
  return {
    balance: '12000.00',
    transactions: buildMonthlyTransactions(
      'MAIN STREET PROPERTIES RENT',
      [-3_000, -4_000, -5_000],
    ),
  };
}

/** A checking account of 1,400,000 that spends 50,000 a month and received 1,500,000 once. */
export function buildFundedAccount(): BankAccount {
  return {
    balance: '1400000.00',
    transactions: [
      ...buildMonthlyTransactions('GUSTO PAYROLL', [-50_000, -50_000, -50_000]),
      {
        posted_date: getDateInMonth(-2, 18),
        amount: '1500000.00',
        description: 'NORTHWIND VENTURES',
      },
    ],
  };
}
