"""Identifies the stored account, if any, that each of the bank's accounts is."""

from collections import Counter
from collections.abc import Collection, Sequence

from cashvane.accounts.models import Account
from cashvane.bank_link.interface import BankAccount


def match_accounts(
    bank_accounts: Sequence[BankAccount],
    stored_accounts: Sequence[Account],
    skipped_references: Collection[str] = (),
) -> dict[str, Account]:
    """Return stored accounts by the bank's reference.

    Accounts match by reference, or else by type, currency and a non-null mask when those are unique
    on both sides. An account in `skipped_references` still exists under its stored reference, so
    it never matches another.
    """
    by_reference = {account.provider_account_ref: account for account in stored_accounts}
    matches = {
        account.reference: by_reference.pop(account.reference)
        for account in bank_accounts
        if account.reference in by_reference
    }

    new_accounts = [account for account in bank_accounts if account.reference not in matches]
    absent_accounts = [
        account
        for reference, account in by_reference.items()
        if reference not in skipped_references
    ]
    new_counts = Counter(_get_match_key(account) for account in new_accounts)
    for new_account in new_accounts:
        key = _get_match_key(new_account)
        candidates = [account for account in absent_accounts if _get_match_key(account) == key]
        if new_account.mask is not None and new_counts[key] == 1 and len(candidates) == 1:
            matches[new_account.reference] = candidates[0]
    return matches


def _get_match_key(account: Account | BankAccount) -> tuple[str, str, str | None]:
    return account.type, account.currency, account.mask
