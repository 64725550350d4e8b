"""The complete months of an owner's transaction history."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import and_, any_, bindparam, func, not_, or_, select
from sqlmodel import col

from cashvane.accounts.models import Account
from cashvane.categories.models import Category
from cashvane.months import add_months, get_month
from cashvane.reports.calculations.complete_months import (
    get_last_complete_month,
    is_first_month_partial,
    list_months,
)
from cashvane.reports.context import ReportContext
from cashvane.reports.expressions import IS_OWN_ACCOUNT, IS_OWN_TRANSACTION, RATE_DATE
from cashvane.reports.sources import Source
from cashvane.transactions.flows import CATEGORY_JOIN, IS_COUNTED, IS_INCOME
from cashvane.transactions.models import Transaction

RECENT_SPEND_PERIOD = timedelta(days=90)

ACCOUNT_SPEND_QUERY = (
    select(
        col(Transaction.account_id),
        col(Account.currency),
        RATE_DATE,
        (-func.sum(Transaction.amount)).label("spend"),
    )
    .join(Account, and_(col(Account.id) == Transaction.account_id, IS_OWN_ACCOUNT))
    .outerjoin(Category, CATEGORY_JOIN)
    .where(IS_OWN_TRANSACTION, IS_COUNTED, not_(IS_INCOME))
    .group_by(col(Transaction.account_id), col(Account.currency), RATE_DATE)
)

POSTED_DATES_QUERY = (
    select(col(Transaction.posted_date))
    .where(IS_OWN_TRANSACTION, col(Transaction.account_id) == any_(bindparam("account_ids")))
    .order_by(col(Transaction.posted_date))
)
FIRST_DATE_QUERY = POSTED_DATES_QUERY.limit(1)
DISTINCT_DATES_QUERY = POSTED_DATES_QUERY.distinct()


def load_complete_months(
    context: ReportContext, sources: Sequence[Source], month_limit: int
) -> list[date]:
    """Return the last `month_limit` complete months of the history, oldest first."""
    spending_sources = _list_spending_sources(context, sources)
    starting_sources = spending_sources[:1] or sources
    account_ids = [account_id for source in starting_sources for account_id in source.account_ids]
    first_rows = context.fetch_rows(FIRST_DATE_QUERY, account_ids=account_ids)
    if not first_rows:
        return []
    covered_through = min(
        (source.covered_through for source in spending_sources),
        default=max(source.covered_through for source in sources),
    )

    start_month = get_month(first_rows[0].posted_date)
    last_month = get_last_complete_month(covered_through, context.today)
    months = list_months(max(start_month, add_months(last_month, 1 - month_limit)), last_month)
    # This check needs every date of the source, so it runs only while the history is short.
    if start_month in months:
        date_rows = context.fetch_rows(DISTINCT_DATES_QUERY, account_ids=account_ids)
        if is_first_month_partial([row.posted_date for row in date_rows]):
            months.remove(start_month)
    gap_end_date = max(source.gap_end_date or date.min for source in spending_sources or sources)
    return [month for month in months if month >= gap_end_date]


def _list_spending_sources(context: ReportContext, sources: Sequence[Source]) -> list[Source]:
    """Return the sources with recent spend, largest first. A sole source needs no query."""
    if len(sources) <= 1:
        return list(sources)
    recent_spend = _load_recent_spend(context, sources)
    spending_sources = [source for source in sources if recent_spend[source] > 0]
    return sorted(spending_sources, key=lambda source: -recent_spend[source])


def _load_recent_spend(context: ReportContext, sources: Sequence[Source]) -> dict[Source, Decimal]:
    """Return each source's spend in the last 90 days of its own data."""
    periods = (
        and_(
            col(Transaction.account_id).in_(source.account_ids),
            col(Transaction.posted_date) > source.data_end_date - RECENT_SPEND_PERIOD,
            col(Transaction.posted_date) <= source.data_end_date,
        )
        for source in sources
    )
    spend_by_account: dict[UUID, Decimal] = defaultdict(Decimal)
    for row in context.fetch_rows(ACCOUNT_SPEND_QUERY.where(or_(*periods))):
        converted = context.convert_amount(row.spend, row.currency, row.rate_date)
        spend_by_account[row.account_id] += converted.amount
    return {
        source: sum((spend_by_account[account_id] for account_id in source.account_ids), Decimal(0))
        for source in sources
    }
