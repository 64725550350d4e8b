"""Finds the excursions of weekly sales from their level: yearly peaks, and outliers.

A yearly peak or trough is expected again. An outlier is only kept from affecting the level.
"""

from itertools import pairwise
from math import hypot

import numpy as np

from cashvane.forecast.kernels import Floats
from cashvane.forecast.periods import LOOKBACK_WEEK_COUNT, YEAR_WEEK_COUNT
from cashvane.forecast.regression import (
    MIN_STEP_LENGTH,
    compute_moving_median,
    estimate_noise_variance,
)

# Relative to mean sales. Noisier sales, such as a few invoices a month, have no usual week.
MAX_NOISE = 0.35
MIN_NOISE = 0.05
# In standard deviations of the noise.
MIN_PEAK_DEVIATION = 3
MIN_OUTLIER_DEVIATION = 4
# A peak is measured against the median of this many weeks.
PEAK_BASELINE_WEEK_COUNT = 51
# Lunar New Year affects sales for this long before and after it.
NEW_YEAR_RADIUS_WEEKS = 3


def find_excursions(deviations: Floats, week_count: int, new_year_weeks: Floats) -> Floats:
    """Return the excursion of each of week_count weeks, which continue past those of deviations.

    deviations are weekly sales relative to their mean, for at most two years. new_year_weeks
    holds the fractional week index of each Lunar New Year that the business observes.
    """
    noise = hypot(estimate_noise_variance(deviations) ** 0.5, MIN_NOISE)
    if noise > MAX_NOISE:
        return np.zeros(week_count)
    excursions = deviations - compute_moving_median(deviations, PEAK_BASELINE_WEEK_COUNT)
    excursions[np.abs(excursions) <= MIN_PEAK_DEVIATION * noise] = 0
    peaks = _align_with_new_year(_find_yearly_peaks(excursions), excursions, new_year_weeks)
    past_peaks, future_peaks = np.split(peaks[:week_count], [len(deviations)])
    outliers = _find_outliers(deviations - past_peaks, MIN_OUTLIER_DEVIATION * noise)
    return np.concatenate([past_peaks + outliers, future_peaks])


def _find_yearly_peaks(excursions: Floats) -> Floats:
    """Return three years of weeks. A peak or trough that both past years had is expected again."""
    first_year = np.flatnonzero(excursions[:-YEAR_WEEK_COUNT] * excursions[YEAR_WEEK_COUNT:] > 0)
    second_year = first_year + YEAR_WEEK_COUNT
    peaks = np.zeros(LOOKBACK_WEEK_COUNT + YEAR_WEEK_COUNT)
    peaks[first_year], peaks[second_year] = excursions[first_year], excursions[second_year]
    peaks[second_year + YEAR_WEEK_COUNT] = (peaks[first_year] + peaks[second_year]) / 2
    return peaks


def _align_with_new_year(peaks: Floats, excursions: Floats, new_year_weeks: Floats) -> Floats:
    """Return peaks, with the future weeks near a Lunar New Year repeating the previous one."""
    weeks = np.arange(len(peaks))
    past_weeks = weeks[: len(excursions)]
    for previous_week, new_year_week in pairwise(new_year_weeks):
        previous_weeks = weeks - new_year_week + previous_week
        aligned = np.interp(previous_weeks, past_weeks, excursions, left=0, right=0)
        aligned[past_weeks] = excursions
        peaks = np.where(np.abs(weeks - new_year_week) <= NEW_YEAR_RADIUS_WEEKS, aligned, peaks)
    return peaks


def _find_outliers(deviations: Floats, limit: float) -> Floats:
    """Return the excess of each week that says little about later ones, such as a closure."""
    excursions = deviations - compute_moving_median(deviations)
    is_outlier = np.abs(excursions) > limit
    # A fall in the latest weeks can be the start of a step.
    is_outlier[1 - MIN_STEP_LENGTH :] &= excursions[1 - MIN_STEP_LENGTH :] > 0
    return np.where(is_outlier, excursions, 0)
