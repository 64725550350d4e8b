"""SQL that reads the forecast's window in one scan.

The transactions arrive as one result row of arrays per account. That avoids the sort of a GROUP BY,
and an array element costs a fraction of a result row in both PostgreSQL and Python.
"""

from datetime import date

from sqlalchemy import BigInteger, bindparam, case, cast, func, not_, or_, select, true
from sqlmodel import col

from cashvane.accounts.models import Account
from cashvane.forecast.models import RecurringDismissal
from cashvane.reports.expressions import IS_OWN_ACCOUNT
from cashvane.transactions.models import Transaction

# The key and the name of a merchant are words joined by spaces, so neither contains it.
SEPARATOR = "\n"

NEEDS_DETAILS = or_(
    col(Transaction.merchant_key).is_(None),
    col(Transaction.pending),
    col(Transaction.is_transfer),
    col(Transaction.is_one_time),
)
IS_PLAIN = not_(NEEDS_DETAILS)

# Equal to date.toordinal().
DAY = col(Transaction.posted_date) - date.min + 1
HUNDREDTHS = cast(col(Transaction.amount) * 100, BigInteger)
# Equal on both sides of a transfer pair, and NULL for an unpaired row.
PAIR_KEY = case(
    (
        col(Transaction.transfer_pair_id).is_not(None),
        func.least(Transaction.id, Transaction.transfer_pair_id),
    )
)
# The fields of row_blocks.DetailedRow.
DETAILS = func.json_build_array(
    DAY,
    HUNDREDTHS,
    Transaction.merchant_key,
    Transaction.merchant_name,
    Transaction.description,
    Transaction.pending,
    Transaction.is_transfer,
    Transaction.is_one_time,
    PAIR_KEY,
)

_window = (
    select(
        func.string_agg(Transaction.merchant_key, SEPARATOR)
        .filter(IS_PLAIN)
        .label("merchant_keys"),
        func.string_agg(Transaction.merchant_name, SEPARATOR).filter(IS_PLAIN).label("names"),
        func.array_agg(DAY).filter(IS_PLAIN).label("days"),
        func.array_agg(HUNDREDTHS).filter(IS_PLAIN).label("hundredths"),
        func.json_agg(DETAILS).filter(NEEDS_DETAILS).label("detailed_rows"),
    )
    .where(
        col(Transaction.account_id) == Account.id,
        col(Transaction.posted_date) >= bindparam("start_date"),
    )
    .correlate(Account)
    .lateral()
)
_first_date = (
    select(func.min(Transaction.posted_date))
    .where(col(Transaction.account_id) == Account.id)
    .scalar_subquery()
)

# An aggregate over no transactions is NULL.
ACCOUNT_ROWS_QUERY = (
    select(col(Account.id), col(Account.type), _first_date.label("first_date"), _window)
    .join(_window, true())
    .where(IS_OWN_ACCOUNT)
)

DISMISSED_KEYS_QUERY = select(col(RecurringDismissal.item_key)).where(
    col(RecurringDismissal.user_id) == bindparam("user_id")
)
