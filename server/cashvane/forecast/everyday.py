"""Projects the inflow and outflow that belong to no recurring item."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

import numpy as np
from numpy.typing import NDArray

from cashvane.forecast.amount_projection import (
    EVERYDAY_ELASTICITY,
    project_amounts,
    round_to_hundredths,
)
from cashvane.forecast.kernels import Floats
from cashvane.forecast.ledger import ZERO, LedgerAccount
from cashvane.forecast.sales_index import SalesIndex
from cashvane.forecast.schedules import WeekendShift, list_days, shift_to_banking_day
from cashvane.forecast.streams import Stream


@dataclass(frozen=True, slots=True)
class EverydayFlows:
    # The expected net amount of each day after the account's data_end.
    means: dict[date, Decimal]
    # Move each bank holiday's amount, and turn the mean balance into the median.
    corrections: dict[date, Decimal]


@dataclass(frozen=True, slots=True)
class StreamProjection:
    # Signed, one per projected day.
    amounts: Floats
    # Moments of the past daily amounts about their expected values.
    variance: float
    third_moment: float


def project_everyday_flows(
    account: LedgerAccount, streams: list[Stream], sales_index: SalesIndex, end: date
) -> EverydayFlows:
    dates = list_days(account.data_end + timedelta(1), end)
    if not streams:
        return EverydayFlows(dict.fromkeys(dates, ZERO), {})
    days = np.arange(dates[0].toordinal(), end.toordinal() + 1)
    projections = [_project_stream(stream, days, sales_index) for stream in streams]
    net_amounts = np.sum([projection.amounts for projection in projections], axis=0)
    means = dict(zip(dates, round_to_hundredths(net_amounts), strict=True))
    median_steps = round_to_hundredths(np.trim_zeros(_compute_median_steps(projections), "b"))
    corrections = defaultdict(Decimal, zip(dates, median_steps, strict=False))
    for holiday in account.bank_holidays.intersection(dates):
        amount = means[holiday] + corrections[holiday]
        next_day = shift_to_banking_day(holiday, WeekendShift.NEXT_WEEKDAY, account.bank_holidays)
        corrections[holiday] -= amount
        corrections[next_day] += amount
    return EverydayFlows(means, corrections)


def _project_stream(
    stream: Stream, days: NDArray[np.int64], sales_index: SalesIndex
) -> StreamProjection:
    """days are ascending date ordinals."""
    past_levels, future_levels = project_amounts(
        stream.get_week_days(),
        stream.get_weekly_totals(),
        days.astype(np.float64),
        sales_index,
        EVERYDAY_ELASTICITY,
    )
    weekday_shares = stream.totals.sum(axis=0) / stream.totals.sum()
    residuals = stream.sign * (stream.totals - np.outer(past_levels, weekday_shares))
    squares = residuals * residuals
    return StreamProjection(
        amounts=stream.sign * future_levels * weekday_shares[(days - stream.first_day) % 7],
        variance=float(squares.mean()),
        third_moment=float((squares * residuals).mean()),
    )


def _compute_median_steps(projections: list[StreamProjection]) -> Floats:
    """Return the daily changes of the median balance minus the mean balance.

    A few large payments skew the balance. The median of a sum of independent days is its mean
    minus third_moment / (6 * variance), whatever their number (the Cornish-Fisher expansion).
    The difference cannot exceed what the most skewed stream has contributed so far.
    """
    variance = sum(projection.variance for projection in projections)
    if not variance:
        return np.zeros(0)
    difference = -sum(projection.third_moment for projection in projections) / (6 * variance)
    most_skewed = min(projections, key=lambda projection: projection.third_moment * difference)
    limits = np.abs(most_skewed.amounts.cumsum())
    steps: Floats = np.diff(np.clip(difference, -limits, limits), prepend=0)
    return steps
