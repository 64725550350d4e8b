"""Lateral subqueries that run once for each of the owner's accounts and each of `months`.

Each run reads one index range, whatever the planner's statistics say. For a plain join it treats
user and account as independent, expects a twentieth of the rows, and joins and sorts them all.
"""

from typing import Any

from sqlalchemy import (
    ARRAY,
    Date,
    FromClause,
    Select,
    bindparam,
    cast,
    func,
    literal_column,
    not_,
    null,
    select,
    true,
    union_all,
)
from sqlmodel import col

from cashvane.accounts.models import Account
from cashvane.reports.expressions import IS_FOREIGN_ACCOUNT, IS_OWN_ACCOUNT
from cashvane.transactions.models import MonthlySum, Transaction

AnySelect = Select[*tuple[Any, ...]]

MONTHS = func.unnest(bindparam("months", type_=ARRAY(Date))).table_valued("month").render_derived()
MONTH = MONTHS.c.month


def filter_by_account_month(statement: AnySelect) -> AnySelect:
    """Restrict `statement` to the transactions of the enclosing query's account and month."""
    return statement.where(
        col(Transaction.account_id) == Account.id,
        col(Transaction.posted_date) >= MONTH,
        col(Transaction.posted_date) < cast(MONTH + literal_column("interval '1 month'"), Date),
    ).correlate(Account, MONTHS)


def select_from_account_months(subquery: FromClause) -> AnySelect:
    """Return a SELECT without columns that runs the lateral `subquery` per account and month."""
    return (
        select()
        .select_from(Account)
        .join(MONTHS, true())
        .join(subquery, true())
        .where(IS_OWN_ACCOUNT)
    )


def _list_sum_keys(table: type[Transaction] | type[MonthlySum]) -> list[Any]:
    return [table.category_id, table.pending, table.is_transfer, table.is_one_time]


_BASE_CURRENCY_SUMS = (
    select(*_list_sum_keys(MonthlySum), null().label("rate_date"), col(MonthlySum.amount))
    .where(col(MonthlySum.account_id) == Account.id, col(MonthlySum.month) == MONTH)
    .where(not_(IS_FOREIGN_ACCOUNT))
    .correlate(Account, MONTHS)
)
# Each day has its own exchange rate, so these cannot come from the monthly sums.
_DAILY_KEYS = (*_list_sum_keys(Transaction), col(Transaction.posted_date))
_FOREIGN_CURRENCY_SUMS = filter_by_account_month(
    select(*_DAILY_KEYS, func.sum(Transaction.amount))
    .where(IS_FOREIGN_ACCOUNT)
    .group_by(*_DAILY_KEYS, col(Transaction.amount) > 0)
)

# Sums of transactions with one sign. `rate_date` is NULL in the base currency.
SUMS = union_all(_BASE_CURRENCY_SUMS, _FOREIGN_CURRENCY_SUMS).lateral("sums")
