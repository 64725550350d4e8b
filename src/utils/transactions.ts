/** Returns the clean merchant name, or the bank's text for a row without one. */
export function getTransactionTitle(transaction: {
  merchant_name: string;
  description: string;
}): string {
  return transaction.merchant_name || transaction.description;
}

export function formatAccountName(name: string, mask: string | null): string {
  return mask ? `${name} ${mask}` : name;
}

/** Joins the parts of a one-line summary, skipping those that are absent. */
export function joinDetails(
  details: readonly (string | false | undefined)[],
): string {
  return details.filter(Boolean).join(' · ');
}
