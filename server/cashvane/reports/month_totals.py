"""Spend and income by month and category. Home, Runway and Analysis all read these totals."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass, field
from datetime import date
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Row,
    Select,
    SQLColumnExpression,
    and_,
    func,
    not_,
    or_,
    select,
)
from sqlmodel import col

from cashvane.accounts.models import Account
from cashvane.categories.models import Category
from cashvane.months import add_months
from cashvane.rates.amounts import ConvertedAmount, sum_amounts
from cashvane.reports.context import ReportContext
from cashvane.reports.expressions import (
    ACCOUNT_JOIN,
    IS_OWN_TRANSACTION,
    POSTED_MONTH,
    RATE_DATE,
)
from cashvane.reports.schemas.common import ReportCategory
from cashvane.transactions.flows import CATEGORY_JOIN, IS_INCOME
from cashvane.transactions.models import Transaction

GROUP_COLUMNS: tuple[SQLColumnExpression[Any], ...] = (
    POSTED_MONTH,
    col(Category.id).label("category_id"),
    IS_INCOME.label("is_income"),
    col(Transaction.pending),
    col(Transaction.is_one_time),
    col(Account.currency),
    RATE_DATE,
)
MONTH_TOTALS_QUERY: Select[*tuple[Any, ...]] = (
    select(
        *GROUP_COLUMNS,
        col(Category.key).label("category_key"),
        col(Category.name).label("category_name"),
        func.sum(Transaction.amount).label("amount"),
    )
    .select_from(Transaction)
    .join(Account, ACCOUNT_JOIN)
    .outerjoin(Category, CATEGORY_JOIN)
    .where(IS_OWN_TRANSACTION, not_(col(Transaction.is_transfer)))
    .group_by(*GROUP_COLUMNS)
)


@dataclass
class FlowTotals:
    """Spend or income, as positive amounts. The category None holds uncategorized rows."""

    by_category: dict[ReportCategory | None, ConvertedAmount] = field(default_factory=dict)
    pending: ConvertedAmount = field(default_factory=ConvertedAmount)

    @property
    def total(self) -> ConvertedAmount:
        return sum_amounts(self.by_category.values())

    def get_amount(self, category: ReportCategory | None) -> ConvertedAmount:
        return self.by_category.get(category, ConvertedAmount())


@dataclass
class MonthTotals:
    spend: FlowTotals = field(default_factory=FlowTotals)
    income: FlowTotals = field(default_factory=FlowTotals)
    # The part of spend minus income that the owner marked as one-time.
    one_time_outflow: ConvertedAmount = field(default_factory=ConvertedAmount)

    @property
    def net_burn(self) -> ConvertedAmount:
        return self.spend.total - self.income.total - self.one_time_outflow


def list_omitted_currencies(
    month_totals: Iterable[MonthTotals], *other_amounts: ConvertedAmount
) -> list[str]:
    amounts = list(other_amounts)
    for totals in month_totals:
        amounts += [totals.net_burn, totals.spend.pending, totals.income.pending]
    return sorted(sum_amounts(amounts).omitted_currencies)


def load_month_totals(context: ReportContext, months: Collection[date]) -> dict[date, MonthTotals]:
    """Return the totals of each of `months` from one query. A month without rows is all zero."""
    totals: dict[date, MonthTotals] = defaultdict(MonthTotals)
    if months:
        for row in context.fetch_rows(MONTH_TOTALS_QUERY.where(_create_month_condition(months))):
            amount = context.convert_amount(row.amount, row.currency, row.rate_date)
            _add_row(totals[row.month], row, amount)
    return {month: totals[month] for month in months}


def _add_row(totals: MonthTotals, row: Row[Any], amount: ConvertedAmount) -> None:
    flow, flow_amount = (totals.income, amount) if row.is_income else (totals.spend, -amount)
    if row.pending:
        flow.pending += flow_amount
        return
    category = None
    if row.category_id:
        category = ReportCategory(id=row.category_id, key=row.category_key, name=row.category_name)
    flow.by_category[category] = flow.get_amount(category) + flow_amount
    if row.is_one_time:
        totals.one_time_outflow -= amount


def _create_month_condition(months: Collection[date]) -> ColumnElement[bool]:
    """Match `months` with one index range per run of consecutive months."""
    month_starts = set(months)
    month_ends = {add_months(month, 1) for month in months}
    ranges = zip(sorted(month_starts - month_ends), sorted(month_ends - month_starts), strict=True)
    posted_date = col(Transaction.posted_date)
    return or_(*(and_(posted_date >= start, posted_date < end) for start, end in ranges))
