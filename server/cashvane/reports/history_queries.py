"""The span of an owner's transaction history, and the complete months inside it."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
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
from cashvane.reports.expressions import ACCOUNT_JOIN, IS_OWN_TRANSACTION, RATE_DATE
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
    .join(Account, ACCOUNT_JOIN)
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


@dataclass(frozen=True)
class History:
    """Both dates are None when there are no transactions."""

    start_date: date | None
    covered_through: date | None
    complete_months: list[date]


def load_history(context: ReportContext, sources: Sequence[Source], month_limit: int) -> History:
    """Return the history with its last `month_limit` complete months, oldest first."""
    if not sources:
        return History(None, None, [])
    account_ids, covered_through = _select_defining_sources(context, sources)
    first_rows = context.fetch_rows(FIRST_DATE_QUERY, account_ids=account_ids)
    if not first_rows:
        return History(None, None, [])
    start_date: date = first_rows[0].posted_date

    start_month = get_month(start_date)
    last_month = get_last_complete_month(covered_through, context.today)
    months = list_months(max(start_month, add_months(last_month, 1 - month_limit)), last_month)
    # The gaps need every date of the source, so they are read only while its history is short.
    if start_month in months:
        date_rows = context.fetch_rows(DISTINCT_DATES_QUERY, account_ids=account_ids)
        if is_first_month_partial([row.posted_date for row in date_rows]):
            months.remove(start_month)
    return History(start_date, covered_through, months)


def _select_defining_sources(
    context: ReportContext, sources: Sequence[Source]
) -> tuple[list[UUID], date]:
    """Return the accounts whose first transaction starts the history, and its last date."""
    recent_spend = _load_recent_spend(context, sources) if len(sources) > 1 else {}
    spending_sources = [source for source, spend in recent_spend.items() if spend > 0]
    if not spending_sources:
        account_ids = [account_id for source in sources for account_id in source.account_ids]
        return account_ids, max(source.covered_through for source in sources)
    main_source = max(spending_sources, key=lambda source: recent_spend[source])
    return list(main_source.account_ids), min(source.covered_through for source in spending_sources)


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
        converted = context.convert(row.spend, row.currency, row.rate_date)
        spend_by_account[row.account_id] += converted.amount
    return {
        source: sum((spend_by_account[account_id] for account_id in source.account_ids), Decimal(0))
        for source in sources
    }
