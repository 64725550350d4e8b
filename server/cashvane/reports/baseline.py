"""The baseline runway and its chart, which Home and Runway share."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from fractions import Fraction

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
from cashvane.reports.month_totals import MonthTotals
from cashvane.reports.schemas.runway import CashChart, ChartPoint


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


def list_chart_months(window: Sequence[date], today: date) -> list[date]:
    """Return the months from the start of the burn window through the current month."""
    current_month = get_month(today)
    return list_months(window[0] if window else current_month, current_month)


def create_cash_chart(
    context: ReportContext,
    cash: Decimal,
    burn: Fraction,
    chart_totals: Mapping[date, MonthTotals],
    planned_changes: PlannedChanges,
) -> CashChart:
    """Chart cash over the months of `chart_totals`, then at `burn` with and without the plan."""
    today = context.today
    cash_changes = {month: totals.cash_change for month, totals in chart_totals.items()}
    history = reconstruct_cash_history(cash, today, list(chart_totals), cash_changes)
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


def _round_points(context: ReportContext, points: Sequence[CashPoint]) -> list[ChartPoint]:
    return [ChartPoint(date=point.date, cash=context.round_amount(point.cash)) for point in points]
