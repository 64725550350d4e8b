from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from fractions import Fraction

from cashvane.months import add_months, count_months_between, get_month
from cashvane.planning.models import PlannedItem
from cashvane.planning.schemas import PlannedItemResponse
from cashvane.planning.service import list_planned_items
from cashvane.rates.amounts import ConvertedAmount
from cashvane.reports.balances import Balances, calculate_balances, load_accounts
from cashvane.reports.baseline import (
    Baseline,
    calculate_baseline,
    create_cash_chart,
    list_chart_months,
)
from cashvane.reports.calculations.projection import convert_to_decimal
from cashvane.reports.calculations.runway import (
    PlannedChanges,
    RunwayStatus,
    calculate_runway,
    find_shortfall_offset,
)
from cashvane.reports.context import ReportContext
from cashvane.reports.history_queries import load_complete_months
from cashvane.reports.month_totals import MonthTotals, list_omitted_currencies, load_month_totals
from cashvane.reports.schemas.runway import BurnMonth, RunwayEstimate, RunwayReport, WhatIf
from cashvane.reports.sources import list_outdated_sources, list_sources
from cashvane.reports.unusual_transactions import find_unusual_transactions

# The longest burn window. What is usual for a business does not depend on the chosen window.
REFERENCE_MONTH_COUNT = 6


def create_runway_report(context: ReportContext) -> RunwayReport:
    accounts = load_accounts(context)
    balances = calculate_balances(context, accounts)
    sources = list_sources(context, accounts)
    reference_months = load_complete_months(context, sources, REFERENCE_MONTH_COUNT)
    window = reference_months[-context.profile.burn_window_months :]
    totals = load_month_totals(context, list_chart_months(window, context.today))
    window_totals = [totals[month] for month in window]
    baseline = calculate_baseline(balances, window_totals, context.today)
    planned_items = list_planned_items(context.session, context.profile.user_id)

    report = RunwayReport(
        base_currency=context.profile.base_currency,
        omitted_currencies=list_omitted_currencies(
            window_totals, balances.cash, balances.cards_owed
        ),
        today=context.today,
        runway=RunwayEstimate.model_validate(baseline.runway),
        cash=context.create_total(balances.cash),
        cards_owed=context.create_total(balances.cards_owed),
        runway_after_cards=_estimate_runway_after_cards(balances, baseline, context.today),
        burn_window_months=context.profile.burn_window_months,
        burn_months=[_create_burn_month(context, month, totals[month]) for month in window],
        planned_items=[PlannedItemResponse.model_validate(item) for item in planned_items],
        outdated_sources=list_outdated_sources(sources, context.today),
    )
    if baseline.burn is None:
        return report

    cash, burn = balances.cash.amount, baseline.burn
    planned_changes = _sum_planned_changes(context, planned_items)
    report.burn = context.create_total(
        ConvertedAmount(convert_to_decimal(burn), baseline.is_burn_approximate)
    )
    report.chart = create_cash_chart(context, cash, burn, totals, planned_changes)
    report.unusual_transactions = find_unusual_transactions(
        context, reference_months, window, cash, burn
    )
    if planned_changes:
        report.what_if = _calculate_what_if(cash, burn, context.today, planned_changes)
    return report


def _create_burn_month(context: ReportContext, month: date, totals: MonthTotals) -> BurnMonth:
    return BurnMonth(
        month=month,
        spend=context.create_total(totals.spend.total),
        income=context.create_total(totals.income.total),
        one_time_outflow=context.create_total(totals.one_time_outflow),
        net_burn=context.create_total(totals.net_burn),
    )


def _estimate_runway_after_cards(
    balances: Balances, baseline: Baseline, today: date
) -> RunwayEstimate | None:
    if baseline.runway.status is not RunwayStatus.BURNING or balances.cards_owed.amount <= 0:
        return None
    remaining_cash = balances.cash.amount - balances.cards_owed.amount
    return RunwayEstimate.model_validate(calculate_runway(remaining_cash, baseline.burn, today))


def _sum_planned_changes(context: ReportContext, items: Sequence[PlannedItem]) -> PlannedChanges:
    changes: dict[int, Decimal] = defaultdict(Decimal)
    for item in items:
        month_offset = count_months_between(context.today, item.month)
        if month_offset >= 0:
            changes[month_offset] += context.convert_amount(item.amount, item.currency).amount
    return dict(changes)


def _calculate_what_if(
    cash: Decimal, burn: Fraction, today: date, planned_changes: PlannedChanges
) -> WhatIf:
    runway = calculate_runway(cash, burn, today, planned_changes)
    offset = find_shortfall_offset(cash, burn, planned_changes) if burn <= 0 else None
    return WhatIf(
        runway=RunwayEstimate.model_validate(runway),
        shortfall_month=None if offset is None else add_months(get_month(today), offset),
    )
