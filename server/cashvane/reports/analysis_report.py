from collections.abc import Sequence
from datetime import date

from sqlalchemy import func, select

from cashvane.months import add_months, count_months_between, get_month
from cashvane.profiles.models import BusinessType
from cashvane.rates.amounts import ConvertedAmount
from cashvane.reports.balances import load_accounts
from cashvane.reports.calculations.comparison import calculate_percent_change
from cashvane.reports.calculations.complete_months import list_months
from cashvane.reports.context import ReportContext
from cashvane.reports.expressions import IS_OWN_TRANSACTION
from cashvane.reports.history_queries import load_complete_months
from cashvane.reports.month_totals import (
    FlowTotals,
    MonthTotals,
    list_omitted_currencies,
    load_month_totals,
)
from cashvane.reports.restaurant_costs import create_restaurant_costs
from cashvane.reports.schemas.analysis import (
    AnalysisReport,
    CategoryComparison,
    Comparison,
    FlowComparison,
    MonthStatus,
    MonthSummary,
)
from cashvane.reports.sources import Source, list_sources
from cashvane.transactions.models import Transaction

TREND_MONTH_COUNT = 12

EARLIEST_DATE_QUERY = select(func.min(Transaction.posted_date)).where(IS_OWN_TRANSACTION)


def create_analysis_report(
    context: ReportContext, first_month: date | None, second_month: date | None
) -> AnalysisReport:
    """Compare two months, by default the last two complete ones."""
    current_month = get_month(context.today)
    earliest_date: date | None = context.fetch_rows(EARLIEST_DATE_QUERY)[0][0]
    earliest_month = get_month(earliest_date) if earliest_date else None
    sources = list_sources(context, load_accounts(context))
    complete_months = _load_months_to_label(context, sources, first_month, second_month)

    # With fewer than two complete months, the month in which the data ends is compared.
    data_end_date = max((source.data_end_date for source in sources), default=context.today)
    data_end_month = min(get_month(data_end_date), current_month)
    last_month = complete_months[-1] if len(complete_months) >= 2 else data_end_month
    first_month = first_month or add_months(last_month, -1)
    second_month = second_month or last_month
    trend_start = add_months(last_month, 1 - TREND_MONTH_COUNT)
    trend_months = list_months(max(trend_start, earliest_month or last_month), last_month)

    totals = load_month_totals(context, {*trend_months, first_month, second_month})
    summaries = {
        month: _summarize_month(context, month, month_totals, complete_months)
        for month, month_totals in totals.items()
    }
    first_totals, second_totals = totals[first_month], totals[second_month]
    restaurant_costs = None
    if context.profile.business_type is BusinessType.HOSPITALITY:
        trend_totals = {month: totals[month] for month in trend_months}
        restaurant_costs = create_restaurant_costs(
            context, first_totals, second_totals, trend_totals
        )
    return AnalysisReport(
        base_currency=context.profile.base_currency,
        omitted_currencies=list_omitted_currencies(totals.values()),
        earliest_month=earliest_month,
        current_month=current_month,
        first_month=summaries[first_month],
        second_month=summaries[second_month],
        spend=_compare_flows(context, first_totals.spend, second_totals.spend),
        income=_compare_flows(context, first_totals.income, second_totals.income),
        trend=[summaries[month] for month in trend_months],
        restaurant_costs=restaurant_costs,
    )


def _load_months_to_label(
    context: ReportContext, sources: Sequence[Source], *chosen_months: date | None
) -> list[date]:
    """Return the complete months back to the start of the trend and of `chosen_months`."""
    month_ages = [count_months_between(month, context.today) for month in chosen_months if month]
    return load_complete_months(context, sources, max([TREND_MONTH_COUNT, *month_ages]))


def _summarize_month(
    context: ReportContext, month: date, totals: MonthTotals, complete_months: Sequence[date]
) -> MonthSummary:
    if month in complete_months:
        status = MonthStatus.COMPLETE
    elif month == get_month(context.today):
        status = MonthStatus.IN_PROGRESS
    else:
        status = MonthStatus.PARTIAL
    return MonthSummary(
        month=month,
        status=status,
        spend=context.create_total(totals.spend.total),
        income=context.create_total(totals.income.total),
    )


def _compare_flows(context: ReportContext, first: FlowTotals, second: FlowTotals) -> FlowComparison:
    rows = [
        CategoryComparison(
            category=category,
            comparison=_compare_amounts(
                context, first.get_amount(category), second.get_amount(category)
            ),
        )
        for category in first.by_category | second.by_category
    ]
    rows.sort(key=lambda row: (-row.comparison.second.amount, -row.comparison.first.amount))
    return FlowComparison(
        total=_compare_amounts(context, first.total, second.total),
        categories=[
            row for row in rows if row.comparison.first.amount or row.comparison.second.amount
        ],
    )


def _compare_amounts(
    context: ReportContext, first: ConvertedAmount, second: ConvertedAmount
) -> Comparison:
    first_total, second_total = context.create_total(first), context.create_total(second)
    return Comparison(
        first=first_total,
        second=second_total,
        difference=second_total.amount - first_total.amount,
        percent_change=calculate_percent_change(first_total.amount, second_total.amount),
    )
