"""Projects the inflow and outflow that belong to no recurring item."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from math import sqrt

import numpy as np
from numpy.typing import NDArray

from cashvane.forecast.amount_projection import (
    EVERYDAY_ELASTICITY,
    SALES_ELASTICITY,
    project_amounts,
    round_to_hundredths,
)
from cashvane.forecast.kernels import Floats
from cashvane.forecast.ledger import ZERO, LedgerAccount
from cashvane.forecast.periods import RECENT_WEEK_COUNT
from cashvane.forecast.sales_index import SalesIndex
from cashvane.forecast.schedules import WeekendShift, list_days, shift_to_banking_day
from cashvane.forecast.streams import Stream

# In standard errors of the mean of the recent weeks.
MIN_SHORTFALL_DEVIATION = 2


@dataclass(frozen=True, slots=True)
class StreamProjection:
    # Signed, one per projected day.
    amounts: Floats
    # Moments of the past daily amounts about their expected values.
    variance: float
    third_moment: float


def project_everyday_flows(
    account: LedgerAccount, streams: list[Stream], sales_index: SalesIndex, end: date
) -> dict[date, Decimal]:
    """Return the net amount of each day after the account's data_end, up to end."""
    if not streams:
        return {}
    dates = list_days(account.data_end + timedelta(1), end)
    days = np.arange(dates[0].toordinal(), end.toordinal() + 1)
    projections = [_project_stream(stream, days, sales_index) for stream in streams]
    amounts = np.sum([projection.amounts for projection in projections], axis=0)
    amounts -= _compute_median_deductions(projections)
    flows = dict(zip(dates, round_to_hundredths(amounts), strict=True))
    for holiday in account.bank_holidays.intersection(dates):
        next_day = shift_to_banking_day(holiday, WeekendShift.NEXT_WEEKDAY, account.bank_holidays)
        flows[next_day] = flows.get(next_day, ZERO) + flows.pop(holiday)
    return flows


def _project_stream(
    stream: Stream, days: NDArray[np.int64], sales_index: SalesIndex
) -> StreamProjection:
    """days are ascending date ordinals."""
    past_levels, future_levels = project_amounts(
        stream.get_week_midpoints(),
        stream.get_weekly_totals(),
        stream.sign,
        days.astype(np.float64),
        sales_index,
        SALES_ELASTICITY if stream is sales_index.sales else EVERYDAY_ELASTICITY,
    )
    weekday_shares = stream.compute_weekday_shares()
    residuals = stream.sign * (stream.totals - np.outer(past_levels, weekday_shares))
    signed_levels = stream.sign * future_levels
    if not stream.is_steady and _has_recent_shortfall(residuals.sum(axis=1)):
        recent_level = stream.get_weekly_totals()[-RECENT_WEEK_COUNT:].mean()
        signed_levels = np.minimum(signed_levels, stream.sign * recent_level)
    squares = residuals * residuals
    return StreamProjection(
        amounts=signed_levels * weekday_shares[(days - stream.first_day) % 7],
        variance=float(squares.mean()),
        third_moment=float((squares * residuals).mean()),
    )


def _has_recent_shortfall(weekly_residuals: Floats) -> bool:
    """Return whether the recent weeks left significantly less cash than the fit expects.

    A change in rare payments is too sparse to be found as a step.
    """
    residuals = weekly_residuals[-RECENT_WEEK_COUNT:]
    standard_error = float(residuals.std()) / sqrt(len(residuals))
    return -float(residuals.mean()) > MIN_SHORTFALL_DEVIATION * standard_error


def _compute_median_deductions(projections: list[StreamProjection]) -> Floats:
    """Return the daily amounts that lower the mean balance to the median, where that is lower.

    A few large inflows skew the balance. The median of a sum of independent days is its mean minus
    third_moment / (6 * variance), whatever their number (the Cornish-Fisher expansion). The
    deduction cannot exceed what the most skewed inflow has contributed so far. A higher median is
    not used: it would cancel ordinary purchases, and can hide a missed payroll.
    """
    variance = sum(projection.variance for projection in projections)
    third_moment = sum(projection.third_moment for projection in projections)
    total_deduction = third_moment / (6 * variance) if third_moment > 0 else 0
    most_skewed = max(projections, key=lambda projection: projection.third_moment)
    limits = np.maximum(most_skewed.amounts.cumsum(), 0)
    deductions: Floats = np.diff(np.minimum(total_deduction, limits), prepend=0)
    return deductions
