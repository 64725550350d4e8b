"""Estimates the inflow and outflow that belong to no recurring item, by weekday."""

from datetime import timedelta
from decimal import Decimal
from itertools import pairwise

import numpy as np

from cashvane.forecast.ledger import ZERO, EverydayRows, LedgerAccount

MAX_WEEK_COUNT = 39
RECENT_WEEK_COUNT = 4
# The expected relative difference between the recent and the long-run level (season, growth).
LEVEL_DRIFT = Decimal("0.1")
# The largest daily total is capped at this multiple of the second largest.
OUTLIER_RATIO = 2


def estimate_weekday_flows(account: LedgerAccount, rows: EverydayRows) -> list[Decimal]:
    """Return the account's expected net amount for each weekday, Monday first."""
    history_week_count = (account.data_end - account.data_start).days // 7
    week_count = max(RECENT_WEEK_COUNT, min(MAX_WEEK_COUNT, history_week_count))
    # data_end is left out because the bank can still add rows to it.
    start, day_count = account.data_end - timedelta(weeks=week_count), week_count * 7
    offsets = rows.days - start.toordinal()

    def sum_by_day(sign: int) -> list[Decimal]:
        mask = (offsets >= 0) & (offsets < day_count) & (rows.amounts * sign > 0)
        totals = np.bincount(offsets[mask], rows.amounts[mask] * sign * 100, day_count)
        return [Decimal(round(total)) / 100 for total in totals.tolist()]

    weekday_inflows = _estimate_week(sum_by_day(1))
    weekday_outflows = _estimate_week(sum_by_day(-1))
    indexes = [(weekday - start.weekday()) % 7 for weekday in range(7)]
    return [weekday_inflows[index] - weekday_outflows[index] for index in indexes]


def _estimate_week(daily_totals: list[Decimal]) -> list[Decimal]:
    """Return the next seven totals after daily_totals, which are unsigned and span whole weeks."""
    # The cap keeps a single loan or equipment purchase from being projected every week.
    cap = sorted(daily_totals)[-2] * OUTLIER_RATIO
    totals = [min(total, cap) for total in daily_totals]
    grand_total = sum(totals, ZERO)
    if not grand_total:
        return [ZERO] * 7
    weekly_totals = [sum(totals[start : start + 7], ZERO) for start in range(0, len(totals), 7)]
    level = _estimate_weekly_level(weekly_totals)
    return [level * sum(totals[offset::7], ZERO) / grand_total for offset in range(7)]


def _estimate_weekly_level(weekly_totals: list[Decimal]) -> Decimal:
    """Blend the recent and the long-run mean, weighted by the inverse of their variances.

    Steady flows, such as daily card sales, follow the recent weeks. For a few large payments the
    recent mean is mostly noise, so they follow the long-run mean.
    """
    long_run_mean = _compute_mean(weekly_totals)
    recent_mean = _compute_mean(weekly_totals[-RECENT_WEEK_COUNT:])
    squared_steps = [(later - earlier) ** 2 for earlier, later in pairwise(weekly_totals)]
    noise_variance = _compute_mean(squared_steps) / 2 / RECENT_WEEK_COUNT
    drift_variance = (long_run_mean * LEVEL_DRIFT) ** 2
    recent_weight = drift_variance / (drift_variance + noise_variance)
    return long_run_mean + recent_weight * (recent_mean - long_run_mean)


def _compute_mean(values: list[Decimal]) -> Decimal:
    return sum(values, ZERO) / len(values)
