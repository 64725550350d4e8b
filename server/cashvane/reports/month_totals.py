"""Spend and income by month and category. Home, Runway and Analysis all read these totals."""

from collections.abc import Collection, Iterable
from dataclasses import dataclass, field
from datetime import date
from functools import cache, cached_property
from uuid import UUID

from sqlalchemy import func, not_, select
from sqlmodel import col

from cashvane.accounts.models import Account
from cashvane.categories.models import Category
from cashvane.rates.amounts import ZERO_AMOUNT, ConvertedAmount, sum_amounts
from cashvane.reports.context import ReportContext
from cashvane.reports.expressions import (
    MONTH,
    RATE_DATE,
    create_account_month_subquery,
    select_from_account_months,
)
from cashvane.reports.schemas.common import ReportCategory
from cashvane.transactions.flows import build_income_condition
from cashvane.transactions.models import Transaction

SUM_KEYS = (
    col(Transaction.category_id),
    col(Transaction.pending),
    col(Transaction.is_one_time),
    RATE_DATE,
)
SUMS_BY_SIGN = create_account_month_subquery(
    select(*SUM_KEYS, func.sum(Transaction.amount).label("amount"))
    .where(not_(col(Transaction.is_transfer)))
    .group_by(col(Transaction.amount) > 0, *SUM_KEYS)
)
TOTAL_KEYS = (
    MONTH,
    col(Category.id),
    build_income_condition(SUMS_BY_SIGN.c.amount).label("is_income"),
    SUMS_BY_SIGN.c.pending,
    SUMS_BY_SIGN.c.is_one_time,
    col(Account.currency),
    SUMS_BY_SIGN.c.rate_date,
)
MONTH_TOTALS_QUERY = (
    select_from_account_months(SUMS_BY_SIGN)
    .outerjoin(Category, col(Category.id) == SUMS_BY_SIGN.c.category_id)
    .add_columns(
        *TOTAL_KEYS, func.sum(SUMS_BY_SIGN.c.amount), col(Category.key), col(Category.name)
    )
    .group_by(*TOTAL_KEYS)
    .order_by(*TOTAL_KEYS)
)


@dataclass
class FlowTotals:
    """Spend or income, as positive amounts. The category None holds uncategorized rows."""

    by_category: dict[ReportCategory | None, ConvertedAmount] = field(default_factory=dict)
    pending: ConvertedAmount = ZERO_AMOUNT

    @cached_property
    def total(self) -> ConvertedAmount:
        return sum_amounts(self.by_category.values())

    def get_amount(self, category: ReportCategory | None) -> ConvertedAmount:
        return self.by_category.get(category, ZERO_AMOUNT)


@dataclass
class MonthTotals:
    spend: FlowTotals = field(default_factory=FlowTotals)
    income: FlowTotals = field(default_factory=FlowTotals)
    # The part of spend minus income that the owner marked as one-time.
    one_time_outflow: ConvertedAmount = ZERO_AMOUNT

    @cached_property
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
    totals_by_month = {month: MonthTotals() for month in months}
    get_category = cache(_create_category)
    for row in context.fetch_rows(MONTH_TOTALS_QUERY, months=list(totals_by_month)):
        month, category_id, is_income, pending, is_one_time, currency, rate_date, total, *label = (
            row
        )
        amount = context.convert_amount(total, currency, rate_date)
        totals = totals_by_month[month]
        flow, flow_amount = (totals.income, amount) if is_income else (totals.spend, -amount)
        if pending:
            flow.pending += flow_amount
            continue
        category = get_category(category_id, *label)
        flow.by_category[category] = flow.get_amount(category) + flow_amount
        if is_one_time:
            totals.one_time_outflow -= amount
    return totals_by_month


def _create_category(
    category_id: UUID | None, key: str | None, name: str | None
) -> ReportCategory | None:
    return ReportCategory(id=category_id, key=key, name=name) if category_id else None
