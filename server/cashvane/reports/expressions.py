"""SQL expressions that the report queries share. ReportContext.fetch_rows binds their parameters.

Queries are module constants, because building one takes longer than running it on a small account.
"""

from typing import Any

from sqlalchemy import (
    ARRAY,
    Date,
    FromClause,
    Select,
    bindparam,
    case,
    cast,
    func,
    literal_column,
    select,
    true,
)
from sqlmodel import col

from cashvane.accounts.models import Account
from cashvane.transactions.models import Transaction

IS_OWN_TRANSACTION = col(Transaction.user_id) == bindparam("user_id")

IS_OWN_ACCOUNT = col(Account.user_id) == bindparam("user_id")

# NULL in the base currency, so that only foreign amounts are grouped by day.
RATE_DATE = case(
    (col(Account.currency) != bindparam("base_currency"), col(Transaction.posted_date))
).label("rate_date")

# One row per element of the bind parameter `months`.
MONTHS = func.unnest(bindparam("months", type_=ARRAY(Date))).table_valued("month").render_derived()
MONTH = MONTHS.c.month


def create_account_month_subquery(statement: Select[*tuple[Any, ...]]) -> FromClause:
    """Restrict `statement` to the transactions of one account in one month.

    PostgreSQL then reads one index range at a time and aggregates it before any join. With a plain
    join it treats user and account as independent, expects a twentieth of the rows, and joins and
    sorts every one of them.
    """
    return (
        statement.where(
            col(Transaction.account_id) == Account.id,
            col(Transaction.posted_date) >= MONTH,
            col(Transaction.posted_date) < cast(MONTH + literal_column("interval '1 month'"), Date),
        )
        # OFFSET 0 stops the planner from merging a subquery without aggregates into the join.
        .offset(0)
        .correlate(Account, MONTHS)
        .lateral()
    )


def select_from_account_months(subquery: FromClause) -> Select[*tuple[Any, ...]]:
    """Return a SELECT without columns that runs `subquery` for each own account and month."""
    return (
        select()
        .select_from(Account)
        .join(MONTHS, true())
        .join(subquery, true())
        .where(IS_OWN_ACCOUNT)
    )
