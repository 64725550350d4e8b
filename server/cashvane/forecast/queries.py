"""SQL that reads the forecast's window, with most rows summed by day."""

from sqlalchemy import String, and_, any_, bindparam, case, func, not_, or_, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import aliased
from sqlmodel import col

from cashvane.accounts.models import Account
from cashvane.forecast.schedule_fitting import MIN_OCCURRENCE_COUNT
from cashvane.reports.expressions import IS_OWN_TRANSACTION
from cashvane.transactions.models import Transaction

# A counterparty with more rows than this, about two a day, is an everyday flow.
MAX_COUNTERPARTY_ROW_COUNT = 600
# A check number, date or reference: a run of ASCII characters that contains a digit.
REFERENCE_PATTERN = r" ?[A-Za-z#-]*[0-9][A-Za-z0-9/-]*"

# A row with no merchant is grouped by its name without references: "Check 1043" is "Check".
COUNTERPARTY_KEY = func.coalesce(
    Transaction.merchant_key,
    func.regexp_replace(Transaction.merchant_name, REFERENCE_PATTERN, "", "g"),
).label("counterparty_key")

HAS_NO_MERCHANT = col(Transaction.merchant_key).is_(None)
IS_IN_WINDOW = and_(
    IS_OWN_TRANSACTION,
    col(Transaction.account_id) == any_(bindparam("account_ids")),
    col(Transaction.posted_date) >= bindparam("start_date"),
)
IS_ORDINARY = not_(
    or_(col(Transaction.pending), col(Transaction.is_transfer), col(Transaction.is_one_time))
)
IS_CANDIDATE = COUNTERPARTY_KEY.in_(
    select(func.unnest(bindparam("counterparty_keys", type_=ARRAY(String))))
)

# One index lookup per account. The date is NULL for an account without transactions.
FIRST_DATES_QUERY = select(
    col(Account.id),
    select(func.min(Transaction.posted_date))
    .where(col(Transaction.account_id) == Account.id)
    .scalar_subquery()
    .label("first_date"),
).where(col(Account.user_id) == bindparam("user_id"))

# The counterparties that can recur, largest mean amount first.
COUNTERPARTIES_QUERY = (
    select(COUNTERPARTY_KEY, func.count().label("row_count"))
    .where(IS_IN_WINDOW, col(Transaction.transfer_pair_id).is_(None))
    .group_by(COUNTERPARTY_KEY)
    .having(
        func.count() <= MAX_COUNTERPARTY_ROW_COUNT,
        # A row with no merchant can be a card payment, which matters even if it is the only one.
        or_(func.count() >= MIN_OCCURRENCE_COUNT, func.bool_and(HAS_NO_MERCHANT)),
    )
    .order_by(func.avg(func.abs(Transaction.amount)).desc(), COUNTERPARTY_KEY)
)

_pair = aliased(Transaction)

INDIVIDUAL_ROWS_QUERY = (
    select(
        col(Transaction.account_id),
        col(Transaction.posted_date),
        col(Transaction.amount),
        col(Transaction.description),
        HAS_NO_MERCHANT.label("has_no_merchant"),
        case((HAS_NO_MERCHANT, COUNTERPARTY_KEY), else_=Transaction.merchant_name).label("name"),
        col(Transaction.pending),
        col(Transaction.is_transfer),
        col(Transaction.is_one_time),
        COUNTERPARTY_KEY,
        select(col(_pair.account_id))
        .where(col(_pair.id) == Transaction.transfer_pair_id)
        .scalar_subquery()
        .label("pair_account_id"),
    )
    .where(IS_IN_WINDOW, or_(not_(IS_ORDINARY), IS_CANDIDATE))
    .order_by(col(Transaction.posted_date), col(Transaction.id))
)

DAILY_TOTALS_QUERY = (
    select(
        col(Transaction.account_id),
        col(Transaction.posted_date),
        func.sum(Transaction.amount).label("amount"),
    )
    .where(IS_IN_WINDOW, IS_ORDINARY, not_(IS_CANDIDATE))
    .group_by(
        col(Transaction.account_id), col(Transaction.posted_date), func.sign(Transaction.amount)
    )
)
