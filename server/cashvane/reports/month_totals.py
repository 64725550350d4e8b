"""Spend, income and the change of cash by month. Home, Runway and Analysis read these totals."""

from collections.abc import Collection, Iterable
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from functools import cache, cached_property
from uuid import UUID

from sqlalchemy import func, not_
from sqlmodel import col

from cashvane.accounts.models import Account, AccountType
from cashvane.categories.models import Category
from cashvane.rates.amounts import ZERO_AMOUNT, ConvertedAmount, sum_amounts
from cashvane.reports.account_months import MONTH, SUMS, select_from_account_months
from cashvane.reports.context import ReportContext
from cashvane.reports.schemas.common import ReportCategory
from cashvane.transactions.flows import build_income_condition

TOTAL_KEYS = (
    MONTH,
    col(Category.id),
    build_income_condition(SUMS.c.amount).label("is_income"),
    SUMS.c.pending,
    SUMS.c.is_one_time,
    col(Account.currency),
    SUMS.c.rate_date,
)
FLOW_AMOUNT = func.sum(SUMS.c.amount).filter(not_(SUMS.c.is_transfer))
# Transfers and one-time items count here: a card payment changes cash, a card purchase does not.
CASH_CHANGE = func.sum(SUMS.c.amount).filter(
    not_(SUMS.c.pending), col(Account.type) != AccountType.CREDIT
)
MONTH_TOTALS_QUERY = (
    select_from_account_months(SUMS)
    .outerjoin(Category, col(Category.id) == SUMS.c.category_id)
    .add_columns(*TOTAL_KEYS, col(Category.key), col(Category.name), FLOW_AMOUNT, CASH_CHANGE)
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
    cash_change: Decimal = Decimal(0)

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
        # Unpacking is several times faster than reading a row's attributes.
        month, category_id, is_income, pending, is_one_time, currency, rate_date = row[:7]
        category_key, category_name, flow_sum, cash_sum = row[7:]
        totals = totals_by_month[month]
        if cash_sum:
            totals.cash_change += context.convert_amount(cash_sum, currency, rate_date).amount
        if flow_sum is None:
            continue
        amount = context.convert_amount(flow_sum, currency, rate_date)
        flow, flow_amount = (totals.income, amount) if is_income else (totals.spend, -amount)
        if pending:
            flow.pending += flow_amount
            continue
        category = get_category(category_id, category_key, category_name)
        flow.by_category[category] = flow.get_amount(category) + flow_amount
        if is_one_time:
            totals.one_time_outflow -= amount
    return totals_by_month


def _create_category(
    category_id: UUID | None, key: str | None, name: str | None
) -> ReportCategory | None:
    return ReportCategory(id=category_id, key=key, name=name) if category_id else None
