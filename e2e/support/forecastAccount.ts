import type { BankAccount, BankTransaction } from './BankLogin';
import { getRelativeDate } from './dates';

/** Returns a two-weekly series, oldest first, that is next due in `nextDayOffset` days. */
export function buildBiweeklyRows(
  description: string,
  amounts: string[],
  nextDayOffset: number,
): BankTransaction[] {
  return amounts.map((amount, index) => ({
    description,
    amount,
    posted_date: getRelativeDate(nextDayOffset - 14 * (amounts.length - index)),
  }));
}

/** A profitable business whose 6,000 payroll is due five days before its client pays. */
export function buildShortfallAccount(): BankAccount {
  return {
    balance: '4000.00',
    transactions: [
      ...buildBiweeklyRows(
        'GUSTO PAYROLL',
        Array<string>(10).fill('-6000.00'),
        4,
      ),
      ...buildBiweeklyRows(
        'NORTHWIND TRADERS',
        Array<string>(10).fill('9000.00'),
        9,
      ),
    ],
  };
}
