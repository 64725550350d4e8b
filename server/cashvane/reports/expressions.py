"""SQL expressions that the report queries share. ReportContext.fetch_rows binds their parameters.

Queries are module constants, because building one takes longer than running it on a small account.
"""

from sqlalchemy import Date, DateTime, and_, bindparam, case, cast, func
from sqlmodel import col

from cashvane.accounts.models import Account
from cashvane.transactions.models import Transaction

IS_OWN_TRANSACTION = col(Transaction.user_id) == bindparam("user_id")

# The user_id condition lets PostgreSQL hash this user's accounts instead of everyone's.
ACCOUNT_JOIN = and_(
    col(Account.id) == col(Transaction.account_id), col(Account.user_id) == bindparam("user_id")
)

IS_IN_DATE_RANGE = and_(
    col(Transaction.posted_date) >= bindparam("start_date"),
    col(Transaction.posted_date) < bindparam("end_date_exclusive"),
)

POSTED_MONTH = cast(
    func.date_trunc("month", cast(col(Transaction.posted_date), DateTime)), Date
).label("month")

# NULL in the base currency, so that only foreign amounts are grouped by day.
RATE_DATE = case(
    (col(Account.currency) != bindparam("base_currency"), col(Transaction.posted_date))
).label("rate_date")
