"""SQL expressions that the report queries share. ReportContext.fetch_rows binds their parameters.

Queries are module constants, because building one takes longer than running it on a small account.
"""

from sqlalchemy import bindparam, case
from sqlmodel import col

from cashvane.accounts.models import Account
from cashvane.transactions.models import Transaction

IS_OWN_TRANSACTION = col(Transaction.user_id) == bindparam("user_id")
IS_OWN_ACCOUNT = col(Account.user_id) == bindparam("user_id")
IS_FOREIGN_ACCOUNT = col(Account.currency) != bindparam("base_currency")

# NULL in the base currency, so that only foreign amounts are grouped by day.
RATE_DATE = case((IS_FOREIGN_ACCOUNT, col(Transaction.posted_date))).label("rate_date")
