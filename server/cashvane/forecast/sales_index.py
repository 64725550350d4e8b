"""The level of the business over time, from the growth and the season of its sales."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import lru_cache

import numpy as np

from cashvane.forecast.excursions import find_excursions
from cashvane.forecast.kernels import Floats, Kernel, create_kernel
from cashvane.forecast.regression import estimate_noise_variance, predict_values
from cashvane.forecast.streams import Stream

WEEKS_PER_YEAR = 365.25 / 7
# Covers the horizon from the oldest data_end that is projected.
FUTURE_WEEK_COUNT = 21
MIN_LEVEL = 0.01
RECENT_WEEK_COUNT = 13
# Keeps a tiny inflow with no noise, such as daily interest, from being taken for sales.
MIN_SCORED_NOISE_VARIANCE = 0.01

# Prior standard deviations, relative to mean sales.
YEARLY_GROWTH = 0.15
SEASON_AMPLITUDE = 0.12
# A good or bad week, of which FLUCTUATION_PERSISTENCE carries over to the next.
FLUCTUATION = 0.05
FLUCTUATION_PERSISTENCE = 0.6


@dataclass(frozen=True, slots=True)
class SalesIndex:
    # Date ordinals, ascending.
    days: Floats
    # 1 is the mean of the history.
    levels: Floats

    def get_levels(self, days: Floats) -> Floats:
        return np.interp(days, self.days, self.levels)


def fit_sales_index(streams: Iterable[Stream]) -> SalesIndex:
    """Fit the index to the inflow that is largest in relation to its noise."""
    sales = max((stream for stream in streams if stream.sign > 0), key=_score_inflow, default=None)
    if sales is None:
        return SalesIndex(days=np.zeros(1), levels=np.ones(1))
    weekly_totals = sales.get_weekly_totals()
    deviations = weekly_totals / weekly_totals.mean() - 1
    week_count = len(deviations)
    excursions = find_excursions(deviations, week_count + FUTURE_WEEK_COUNT)
    baseline = predict_values(deviations - excursions[:week_count], _build_kernel(week_count))
    levels = 1 + baseline + excursions
    days = sales.get_week_days()[0] + 7 * np.arange(len(levels))
    return SalesIndex(days, np.maximum(levels, MIN_LEVEL))


def _score_inflow(stream: Stream) -> float:
    weekly_totals = stream.get_weekly_totals()
    noise_variance = estimate_noise_variance(weekly_totals / weekly_totals.mean())
    recent_mean = float(weekly_totals[-RECENT_WEEK_COUNT:].mean())
    return recent_mean / max(noise_variance, MIN_SCORED_NOISE_VARIANCE)


@lru_cache(maxsize=16)
def _build_kernel(week_count: int) -> Kernel:
    rows = np.arange(week_count + FUTURE_WEEK_COUNT, dtype=np.float64)
    columns = rows[:week_count]
    distances = np.abs(rows[:, None] - columns)
    years = (rows - columns.mean()) / WEEKS_PER_YEAR
    covariance = (
        1
        + YEARLY_GROWTH**2 * np.outer(years, years[:week_count])
        + SEASON_AMPLITUDE**2 * np.cos(2 * np.pi * distances / WEEKS_PER_YEAR)
        + FLUCTUATION**2 * FLUCTUATION_PERSISTENCE**distances
    )
    return create_kernel(covariance)
