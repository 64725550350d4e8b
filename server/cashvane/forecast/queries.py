"""SQL that reads the forecast's transactions.

They arrive as one result row of arrays per account and month. That avoids the sort of a GROUP BY,
and an array element costs a fraction of a result row in both PostgreSQL and Python.
"""

from datetime import date

from sqlalchemy import (
    ARRAY,
    BigInteger,
    Date,
    Uuid,
    bindparam,
    case,
    cast,
    func,
    literal_column,
    not_,
    or_,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import col

from cashvane.accounts.models import Account
from cashvane.forecast.models import RecurringDismissal, StoredForecast
from cashvane.reports.expressions import IS_OWN_ACCOUNT
from cashvane.transactions.models import MonthlySum, Transaction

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

CHECKSUM = cast(func.sum(MonthlySum.checksum), BigInteger).label("checksum")

_month_checksums = (
    select(col(MonthlySum.month), CHECKSUM)
    .where(
        col(MonthlySum.account_id) == Account.id, col(MonthlySum.month) >= bindparam("start_month")
    )
    .group_by(col(MonthlySum.month))
    .correlate(Account)
    .lateral()
)
_first_date = (
    select(func.min(Transaction.posted_date))
    .where(col(Transaction.account_id) == Account.id)
    .scalar_subquery()
)
_checksum_arrays = select(
    *(
        func.array_agg(aggregate_order_by(column, _month_checksums.c.month))
        for column in _month_checksums.c
    )
).lateral()

# (id, type, first_date, months, checksums) per account. An aggregate over no rows is NULL.
CHECKSUMS_QUERY = (
    select(col(Account.id), col(Account.type), _first_date.label("first_date"), _checksum_arrays)
    .join(_checksum_arrays, true())
    .where(IS_OWN_ACCOUNT)
)

_keys = (
    func.unnest(bindparam("account_ids", type_=ARRAY(Uuid)), bindparam("months", type_=ARRAY(Date)))
    .table_valued("account_id", "month")
    .render_derived()
)
_block = (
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
        col(Transaction.account_id) == _keys.c.account_id,
        col(Transaction.posted_date) >= _keys.c.month,
        col(Transaction.posted_date)
        < cast(_keys.c.month + literal_column("interval '1 month'"), Date),
    )
    .correlate(_keys)
    .lateral()
)
_block_checksum = (
    select(CHECKSUM)
    .where(col(MonthlySum.account_id) == _keys.c.account_id, col(MonthlySum.month) == _keys.c.month)
    .scalar_subquery()
)

# One result row per element of the parallel bind parameters account_ids and months.
BLOCKS_QUERY = (
    select(
        col(Account.id), col(Account.type), _keys.c.month, _block_checksum.label("checksum"), _block
    )
    .join(_keys, _keys.c.account_id == Account.id)
    .join(_block, true())
    .where(IS_OWN_ACCOUNT)
)

DISMISSED_KEYS_QUERY = select(col(RecurringDismissal.item_key)).where(
    col(RecurringDismissal.user_id) == bindparam("user_id")
)

STORED_RESULT_QUERY = select(col(StoredForecast.result_json)).where(
    col(StoredForecast.user_id) == bindparam("user_id"),
    col(StoredForecast.digest) == bindparam("digest"),
)
