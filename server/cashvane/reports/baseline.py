"""The baseline runway and its chart, which Home and Runway share."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from fractions import Fraction

from sqlalchemy import func, not_, select
from sqlmodel import col

from cashvane.accounts.models import Account, AccountType
from cashvane.months import get_month
from cashvane.rates.amounts import sum_amounts
from cashvane.reports.balances import Balances
from cashvane.reports.calculations.complete_months import list_months
from cashvane.reports.calculations.projection import (
    CashPoint,
    get_projection_months,
    project_cash,
    reconstruct_cash_history,
)
from cashvane.reports.calculations.runway import (
    PlannedChanges,
    Runway,
    RunwayStatus,
    calculate_burn,
    calculate_runway,
)
from cashvane.reports.context import ReportContext
from cashvane.reports.expressions import (
    MONTH,
    RATE_DATE,
    create_account_month_subquery,
    select_from_account_months,
)
from cashvane.reports.month_totals import MonthTotals
from cashvane.reports.schemas.runway import CashChart, ChartPoint
from cashvane.transactions.models import Transaction

# Transfers and one-time items count here: a card payment changes cash, a card purchase does not.
POSTED_SUMS = create_account_month_subquery(
    select(RATE_DATE, func.sum(Transaction.amount).label("amount"))
    .where(not_(col(Transaction.pending)))
    .group_by(RATE_DATE)
)
CASH_CHANGES_QUERY = (
    select_from_account_months(POSTED_SUMS)
    .add_columns(MONTH, col(Account.currency), POSTED_SUMS.c.rate_date, POSTED_SUMS.c.amount)
    .where(col(Account.type) != AccountType.CREDIT)
)


@dataclass(frozen=True)
class Baseline:
    runway: Runway
    burn: Fraction | None
    is_burn_approximate: bool


def calculate_baseline(
    balances: Balances, window_totals: Sequence[MonthTotals], today: date
) -> Baseline:
    if not balances.cash_account_count and not balances.card_count:
        return Baseline(Runway(RunwayStatus.NO_ACCOUNTS), burn=None, is_burn_approximate=False)
    net_burns = [totals.net_burn for totals in window_totals]
    burn = calculate_burn([net_burn.amount for net_burn in net_burns])
    runway = calculate_runway(balances.cash.amount, burn, today)
    return Baseline(runway, burn, sum_amounts(net_burns).is_approximate)


def create_cash_chart(
    context: ReportContext,
    cash: Decimal,
    burn: Fraction,
    first_month: date,
    planned_changes: PlannedChanges,
) -> CashChart:
    """Chart cash from `first_month` to today, then at `burn` with and without the plan."""
    today = context.today
    history_months = list_months(first_month, get_month(today))
    cash_changes = _load_cash_changes(context, history_months)
    history = reconstruct_cash_history(cash, today, history_months, cash_changes)
    month_count = get_projection_months(burn, planned_changes)
    projection = project_cash(cash, burn, today, {}, month_count)
    what_if = (
        project_cash(cash, burn, today, planned_changes, month_count) if planned_changes else []
    )
    return CashChart(
        history=_round_points(context, history),
        projection=_round_points(context, projection),
        what_if=_round_points(context, what_if),
    )


def _load_cash_changes(context: ReportContext, months: Sequence[date]) -> Mapping[date, Decimal]:
    changes: dict[date, Decimal] = defaultdict(Decimal)
    for row in context.fetch_rows(CASH_CHANGES_QUERY, months=months):
        changes[row.month] += context.convert_amount(row.amount, row.currency, row.rate_date).amount
    return changes


def _round_points(context: ReportContext, points: Sequence[CashPoint]) -> list[ChartPoint]:
    return [ChartPoint(date=point.date, cash=context.round_amount(point.cash)) for point in points]
