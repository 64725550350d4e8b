import type { Transaction } from '../api/editOverlay';

/** Returns the clean merchant name, or the bank's text for a row without one. */
export function getTransactionTitle(transaction: Transaction): string {
  return transaction.merchant_name || transaction.description;
}

export function formatAccountName(name: string, mask: string | null): string {
  return mask ? `${name} ${mask}` : name;
}

/** Returns the account at the other end of a paired transfer, and which way the money went. */
export function getTransferSide(
  transaction: Transaction,
): { account: string; direction: 'to' | 'from' } | null {
  const { transfer_account_name: name, transfer_account_mask: mask } =
    transaction;
  if (!transaction.is_transfer || name === null) {
    return null;
  }
  return {
    account: formatAccountName(name, mask),
    direction: Number(transaction.amount) < 0 ? 'to' : 'from',
  };
}
