from cashvane.months import get_month
from cashvane.reports.balances import calculate_balances, load_accounts
from cashvane.reports.baseline import calculate_baseline, create_cash_chart, list_chart_months
from cashvane.reports.context import ReportContext
from cashvane.reports.history_queries import load_complete_months
from cashvane.reports.month_totals import FlowTotals, list_omitted_currencies, load_month_totals
from cashvane.reports.schemas.home import CategorySpend, HomeReport
from cashvane.reports.schemas.runway import RunwayEstimate
from cashvane.reports.sources import list_outdated_sources, list_sources
from cashvane.transactions.review_queue import count_unreviewed_transactions

TOP_CATEGORY_COUNT = 3


def create_home_report(context: ReportContext) -> HomeReport:
    accounts = load_accounts(context)
    balances = calculate_balances(context, accounts)
    sources = list_sources(context, accounts)
    window = load_complete_months(context, sources, context.profile.burn_window_months)
    current_month = get_month(context.today)
    totals = load_month_totals(context, list_chart_months(window, context.today))
    current_totals = totals[current_month]
    window_totals = [totals[month] for month in window]
    baseline = calculate_baseline(balances, window_totals, context.today)

    chart = None
    if baseline.burn is not None:
        chart = create_cash_chart(context, balances.cash.amount, baseline.burn, totals, {})
    sync_times = [
        connection.last_synced_at
        for _, connection in accounts
        if connection and connection.last_synced_at
    ]
    return HomeReport(
        base_currency=context.profile.base_currency,
        omitted_currencies=list_omitted_currencies(
            [*window_totals, current_totals], balances.cash, balances.cards_owed
        ),
        cash=context.create_total(balances.cash),
        cash_account_count=balances.cash_account_count,
        cards_owed=context.create_total(balances.cards_owed),
        card_count=balances.card_count,
        month=current_month,
        spend=context.create_total(current_totals.spend.total),
        income=context.create_total(current_totals.income.total),
        pending_spend=context.create_total(current_totals.spend.pending),
        pending_income=context.create_total(current_totals.income.pending),
        top_categories=_list_top_categories(context, current_totals.spend),
        runway=RunwayEstimate.model_validate(baseline.runway),
        is_runway_approximate=balances.cash.is_approximate or baseline.is_burn_approximate,
        chart=chart,
        unreviewed_count=count_unreviewed_transactions(context.session, context.profile.user_id),
        last_synced_at=min(sync_times, default=None),
        data_end_date=min((source.data_end_date for source in sources), default=None),
        outdated_sources=list_outdated_sources(sources, context.today),
    )


def _list_top_categories(context: ReportContext, spend: FlowTotals) -> list[CategorySpend]:
    largest_first = sorted(spend.by_category.items(), key=lambda entry: -entry[1].amount)
    return [
        CategorySpend(category=category, spend=context.create_total(amount))
        for category, amount in largest_first[:TOP_CATEGORY_COUNT]
        if amount.amount > 0
    ]
