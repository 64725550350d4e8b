import type { Transaction } from '../../api/editOverlay';

export type ListItem =
  | { type: 'day'; key: string; date: string }
  | {
      type: 'row';
      key: string;
      transaction: Transaction;
      isFirst: boolean;
      isLast: boolean;
    };

/** Flattens `rows`, which are sorted by date, into day headings and their rows. */
export function groupByDay(rows: readonly Transaction[]): ListItem[] {
  return rows.flatMap((transaction, index): ListItem[] => {
    const date = transaction.posted_date;
    const isFirst = rows[index - 1]?.posted_date !== date;
    const isLast = rows[index + 1]?.posted_date !== date;
    const key = transaction.id;
    const row: ListItem = { type: 'row', key, transaction, isFirst, isLast };
    return isFirst ? [{ type: 'day', key: `day-${key}`, date }, row] : [row];
  });
}
