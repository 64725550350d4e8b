"""Finds the transaction that replaces a pending row under another reference."""

from collections import Counter, defaultdict
from collections.abc import Collection
from decimal import Decimal
from uuid import UUID

from cashvane.bank_link.interface import BankTransaction
from cashvane.classification.merchants import parse_merchant
from cashvane.ingestion.batches import Match, StoredTransaction

MAX_POSTING_DELAY_DAYS = 7
# Posted amount / pending amount: from a fuel or hotel hold that was barely used, to a large tip.
MIN_AMOUNT_RATIO = Decimal("0.1")
MAX_AMOUNT_RATIO = Decimal("1.5")
# A hold of at most this amount only verifies the card, and says nothing about the final amount.
MAX_VERIFICATION_AMOUNT = Decimal(1)


def match_by_link_or_amount(
    pending_rows: Collection[StoredTransaction], transactions: Collection[BankTransaction]
) -> list[Match]:
    """Match one-to-one: by the bank's link, then by merchant and amount, closest date first."""
    rows_by_reference = {row.reference: row for row in pending_rows}
    linked_matches = [
        (rows_by_reference[item.linked_reference], item)
        for item in transactions
        if item.linked_reference in rows_by_reference
    ]

    rows_by_key: defaultdict[tuple[Decimal, str], list[StoredTransaction]] = defaultdict(list)
    for row in pending_rows:
        rows_by_key[row.amount, _get_merchant(row.description)].append(row)
    pending_amounts = {row.amount for row in pending_rows}
    similar_matches = [
        (row, item)
        for item in transactions
        if item.amount in pending_amounts
        for row in rows_by_key[item.amount, _get_merchant(item.description)]
        if abs(_get_delay_days(row, item)) <= MAX_POSTING_DELAY_DAYS
        # A hold that appears in a later sync than the drop is another purchase.
        and not (row.is_dropped and item.pending)
    ]
    similar_matches.sort(key=_get_preference)

    matches_by_row_id: dict[UUID, Match] = {}
    matched_references = set()
    for row, item in linked_matches + similar_matches:
        if row.id not in matches_by_row_id and item.reference not in matched_references:
            matches_by_row_id[row.id] = (row, item)
            matched_references.add(item.reference)
    return list(matches_by_row_id.values())


def match_by_adjusted_amount(
    pending_rows: Collection[StoredTransaction], transactions: Collection[BankTransaction]
) -> list[Match]:
    """Match a row and a posted transaction of its merchant if neither has another candidate."""
    rows_by_merchant: defaultdict[str | None, list[StoredTransaction]] = defaultdict(list)
    for row in pending_rows:
        if merchant_key := parse_merchant(row.description).key:
            rows_by_merchant[merchant_key].append(row)
    if not rows_by_merchant:
        return []

    candidates = [
        (row, item)
        for item in transactions
        if not item.pending and item.linked_reference is None
        for row in rows_by_merchant[parse_merchant(item.description).key]
        if 0 <= _get_delay_days(row, item) <= MAX_POSTING_DELAY_DAYS
        and _is_plausible_amount(row.amount, item.amount)
    ]
    row_counts = Counter(row.id for row, _ in candidates)
    transaction_counts = Counter(item.reference for _, item in candidates)
    return [
        (row, item)
        for row, item in candidates
        if row_counts[row.id] == transaction_counts[item.reference] == 1
    ]


def _is_plausible_amount(pending_amount: Decimal, posted_amount: Decimal) -> bool:
    if pending_amount * posted_amount <= 0:
        return False
    return (
        abs(pending_amount) <= MAX_VERIFICATION_AMOUNT
        or MIN_AMOUNT_RATIO <= posted_amount / pending_amount <= MAX_AMOUNT_RATIO
    )


def _get_preference(match: Match) -> tuple[bool, bool, int]:
    row, transaction = match
    return transaction.pending, row.is_dropped, abs(_get_delay_days(row, transaction))


def _get_merchant(description: str) -> str:
    return parse_merchant(description).key or description


def _get_delay_days(row: StoredTransaction, transaction: BankTransaction) -> int:
    return (transaction.posted_date - row.posted_date).days
