"""The level of the business over time, from the growth and the season of its sales."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from functools import lru_cache

import numpy as np

from cashvane.forecast.excursions import find_excursions
from cashvane.forecast.kernels import Floats, Kernel, create_kernel
from cashvane.forecast.periods import HORIZON_DAYS, MAX_DATA_AGE_DAYS, YEAR_WEEK_COUNT
from cashvane.forecast.regression import estimate_noise_variance, predict_values
from cashvane.forecast.streams import Stream

# Covers the horizon from the oldest data_end that is projected.
FUTURE_WEEK_COUNT = (MAX_DATA_AGE_DAYS + HORIZON_DAYS) // 7 + 2
MIN_LEVEL = 0.01
SCORED_WEEK_COUNT = 13
# Below this, a lower noise does not raise the score of an inflow.
MIN_SCORED_NOISE_VARIANCE = 0.01
# A smaller inflow, relative to all outflow, says nothing about the level of the business.
MIN_SALES_SHARE = 0.1
# Sales above this multiple of their recent median can be a first peak, so the excess decays.
MAX_CONFIRMED_RISE = 1.4
CONFIRMATION_WEEK_COUNT = 21
RISE_HALF_LIFE_WEEKS = 3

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
    # The inflow that the index is fitted to. None if the index is flat.
    sales: Stream | None = None

    def get_levels(self, days: Floats) -> Floats:
        return np.interp(days, self.days, self.levels)


def fit_sales_index(
    streams: Iterable[Stream], weekly_outflow: float, lunar_new_years: list[date]
) -> SalesIndex:
    """Fit the index to the inflow that is largest in relation to its noise."""
    inflows = (
        stream
        for stream in streams
        if stream.sign > 0 and stream.get_weekly_mean() >= weekly_outflow * MIN_SALES_SHARE
    )
    sales = max(inflows, key=_score_inflow, default=None)
    if sales is None:
        return SalesIndex(days=np.zeros(1), levels=np.ones(1))
    weekly_totals = sales.get_weekly_totals()
    deviations = weekly_totals / weekly_totals.mean() - 1
    week_count = len(deviations)
    first_day = sales.get_week_midpoints()[0]
    new_year_weeks = (np.array([day.toordinal() for day in lunar_new_years]) - first_day) / 7
    excursions = find_excursions(deviations, week_count + FUTURE_WEEK_COUNT, new_year_weeks)
    usual_deviations = deviations - excursions[:week_count]
    baseline = 1 + predict_values(usual_deviations, _build_kernel(week_count))
    future_baseline = _decay_unconfirmed_rise(baseline, 1 + usual_deviations)
    levels = np.concatenate([baseline[:week_count], future_baseline]) + excursions
    days = first_day + 7 * np.arange(len(levels))
    return SalesIndex(days, np.maximum(levels, MIN_LEVEL), sales)


def _decay_unconfirmed_rise(baseline: Floats, past_levels: Floats) -> Floats:
    """Return the future weeks of baseline, which continues past_levels."""
    past_baseline, future_baseline = np.split(baseline, [len(past_levels)])
    usual_level = float(np.median(past_baseline[-CONFIRMATION_WEEK_COUNT:]))
    if past_baseline[-1] <= usual_level * MAX_CONFIRMED_RISE:
        return future_baseline
    excess = max(min(past_baseline[-1], past_levels[-1]) - usual_level, 0)
    weeks = np.arange(1, len(future_baseline) + 1)
    decayed_levels: Floats = usual_level + excess * 0.5 ** (weeks / RISE_HALF_LIFE_WEEKS)
    return np.minimum(future_baseline, decayed_levels)


def _score_inflow(stream: Stream) -> float:
    weekly_totals = stream.get_weekly_totals()
    noise_variance = estimate_noise_variance(weekly_totals / weekly_totals.mean())
    recent_mean = float(weekly_totals[-SCORED_WEEK_COUNT:].mean())
    return recent_mean / max(noise_variance, MIN_SCORED_NOISE_VARIANCE)


@lru_cache(maxsize=16)
def _build_kernel(week_count: int) -> Kernel:
    rows = np.arange(week_count + FUTURE_WEEK_COUNT, dtype=np.float64)
    columns = rows[:week_count]
    distances = np.abs(rows[:, None] - columns)
    years = (rows - columns.mean()) / YEAR_WEEK_COUNT
    covariance = (
        1
        + YEARLY_GROWTH**2 * np.outer(years, years[:week_count])
        + SEASON_AMPLITUDE**2 * np.cos(2 * np.pi * distances / YEAR_WEEK_COUNT)
        + FLUCTUATION**2 * FLUCTUATION_PERSISTENCE**distances
    )
    return create_kernel(covariance)
