"""Learns from merged rows which of the bank's merchants each merchant of the statements is.

The forecast groups rows by merchant, so a bill whose older rows have another key would be split
into a series that has stopped and one that is too short to detect.
"""

from collections import Counter, defaultdict
from collections.abc import Iterable, Mapping
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from cashvane.accounts.models import Account
from cashvane.classification.merchants import parse_merchant
from cashvane.forecast.dismissals import translate_item_keys
from cashvane.forecast.models import RecurringDismissal
from cashvane.merging.models import ImportedRow
from cashvane.merging.queries import IS_FROM_BANK
from cashvane.statements.import_options import get_import_options
from cashvane.transactions.models import Transaction

# Only the oldest merged rows are read, which are the nearest to the statements' own history.
SAMPLE_SIZE = 3000


def update_merchant_aliases(session: Session, account: Account) -> None:
    options = get_import_options(account)
    aliases = find_merchant_aliases(_load_key_pairs(session, account))
    if new_aliases := dict(aliases.items() - options.merchant_aliases.items()):
        _copy_dismissals(session, account.user_id, new_aliases)
    options.merchant_aliases = aliases
    account.import_options = options.model_dump(mode="json")


def find_merchant_aliases(key_pairs: Iterable[tuple[str | None, str | None]]) -> dict[str, str]:
    """Map each file key of the (file key, bank key) pairs to the bank key of most of its rows."""
    counts_by_file_key: defaultdict[str | None, Counter[str | None]] = defaultdict(Counter)
    for file_key, bank_key in key_pairs:
        counts_by_file_key[file_key][bank_key] += 1
    aliases = {}
    for file_key, counts in counts_by_file_key.items():
        [(bank_key, row_count)] = counts.most_common(1)
        if file_key and bank_key and file_key != bank_key and 2 * row_count > counts.total():
            aliases[file_key] = bank_key
    return aliases


def _load_key_pairs(session: Session, account: Account) -> list[tuple[str | None, str | None]]:
    # One index lookup per row, for the same reason as IS_ON_STATEMENT.
    description = (
        select(ImportedRow.description)
        .where(ImportedRow.transaction_id == Transaction.id)
        .limit(1)
        .scalar_subquery()
    )
    query = (
        select(description, col(Transaction.merchant_key))
        .where(Transaction.account_id == account.id, IS_FROM_BANK, description.is_not(None))
        .order_by(col(Transaction.posted_date))
        .limit(SAMPLE_SIZE)
    )
    return [(parse_merchant(text).key, bank_key) for text, bank_key in session.exec(query)]


def _copy_dismissals(session: Session, user_id: UUID, aliases: Mapping[str, str]) -> None:
    """Dismiss under the bank's merchant what the owner dismissed under the statements'."""
    query = select(RecurringDismissal.item_key).where(RecurringDismissal.user_id == user_id)
    if item_keys := translate_item_keys(session.exec(query).all(), aliases):
        rows = [{"user_id": user_id, "item_key": item_key} for item_key in item_keys]
        session.exec(insert(RecurringDismissal).values(rows).on_conflict_do_nothing())
