"""Finds what the statements and the bank's rows of one connected account cover together."""

from collections.abc import Collection
from datetime import date, timedelta
from itertools import pairwise

from sqlmodel import Session

from cashvane.accounts.models import Account
from cashvane.merging import queries
from cashvane.merging.matching import MAX_OFFSET
from cashvane.months import get_month
from cashvane.reports.calculations.complete_months import is_first_month_partial
from cashvane.statements.coverage import Period, find_gap_end
from cashvane.statements.import_options import get_import_options
from cashvane.statements.queries import load_posted_dates


def update_coverage(session: Session, account: Account) -> None:
    """Store how the statements of the connected `account` extend the bank's history."""
    periods = get_import_options(account).periods
    bank_periods = queries.load_bank_periods(session, account)
    bank_start = bank_periods[0].start_date if bank_periods else date.max
    account.has_older_statements = any(start < bank_start - MAX_OFFSET for start, _ in periods)
    account.merged_gap_end_date = find_merged_gap_end(
        periods, bank_periods, load_posted_dates(session, account)
    )


def find_merged_gap_end(
    periods: list[Period], bank_periods: list[Period], posted_dates: Collection[date]
) -> date | None:
    """Return the date from which the data is continuous, or None if it has no gap."""
    if not bank_periods:
        return find_gap_end(periods, posted_dates)
    # The data ends at the last sync, so the days before a newer statement are no gap.
    *earlier_periods, last_period = bank_periods
    last_period = last_period._replace(end_date=max(posted_dates))
    all_periods = sorted([*periods, *earlier_periods, last_period])
    gap_ends = [
        find_gap_end(all_periods, posted_dates),
        *(_find_gap_end_at(period, all_periods, posted_dates) for period in bank_periods),
    ]
    return max(filter(None, gap_ends), default=None)


def _find_gap_end_at(
    bank_period: Period, all_periods: list[Period], posted_dates: Collection[date]
) -> date | None:
    """Unlike a statement, the bank's history starts on any day, so a short gap counts too.

    It is a gap when it is longer than any interval between the dates in `bank_period`.
    """
    start_date, end_date = bank_period
    earlier_ends = [period.end_date for period in all_periods if period.start_date < start_date]
    dates = sorted(value for value in posted_dates if start_date <= value <= end_date)
    intervals = (later - earlier for earlier, later in pairwise(dates))
    longest_interval = max(intervals, default=timedelta(days=1))
    if start_date - max(earlier_ends, default=start_date) <= longest_interval:
        return None
    return start_date if is_first_month_partial(dates) else get_month(start_date)
