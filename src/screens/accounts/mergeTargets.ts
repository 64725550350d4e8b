import type { Account, Connection } from '../../api/accounts';

export interface MergeTarget {
  account: Account;
  connection: Connection;
}

/** Returns the connected accounts with the currency and kind of the imported `source`. */
export function listMergeTargets(
  source: Account,
  connections: Connection[],
): MergeTarget[] {
  return connections
    .flatMap(connection =>
      connection.accounts.map(account => ({ account, connection })),
    )
    .filter(
      ({ account }) =>
        account.currency === source.currency &&
        (account.type === 'credit') === (source.type === 'credit'),
    );
}

/** Returns whether to ask: the last digits agree, or are unknown and the bank was just linked. */
export function isLikelyTarget(
  source: Account,
  { account, connection }: MergeTarget,
  linkedConnectionId: string | null,
): boolean {
  return source.mask && account.mask
    ? source.mask === account.mask
    : connection.id === linkedConnectionId;
}
