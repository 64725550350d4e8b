"""Finds the excursions of weekly sales from their level: yearly peaks, and outliers.

A yearly peak or trough is expected again. An outlier is only kept from affecting the level.
"""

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


def find_excursions(deviations: Floats, week_count: int) -> Floats:
    """Return the excursion of each of week_count weeks, which continue past those of deviations.

    deviations are weekly sales relative to their mean, for at most two years.
    """
    noise = hypot(estimate_noise_variance(deviations) ** 0.5, MIN_NOISE)
    if noise > MAX_NOISE:
        return np.zeros(week_count)
    peaks = _find_yearly_peaks(deviations, MIN_PEAK_DEVIATION * noise)
    past_peaks, future_peaks = np.split(peaks[:week_count], [len(deviations)])
    outliers = _find_outliers(deviations - past_peaks, MIN_OUTLIER_DEVIATION * noise)
    return np.concatenate([past_peaks + outliers, future_peaks])


def _find_yearly_peaks(deviations: Floats, limit: float) -> Floats:
    """Return three years of weeks. A peak or trough that both past years had is expected again."""
    excursions = deviations - compute_moving_median(deviations, PEAK_BASELINE_WEEK_COUNT)
    signs = np.sign(excursions) * (np.abs(excursions) > limit)
    first_year = np.flatnonzero(signs[:-YEAR_WEEK_COUNT] * signs[YEAR_WEEK_COUNT:] > 0)
    second_year = first_year + YEAR_WEEK_COUNT
    peaks = np.zeros(LOOKBACK_WEEK_COUNT + YEAR_WEEK_COUNT)
    peaks[first_year], peaks[second_year] = excursions[first_year], excursions[second_year]
    peaks[second_year + YEAR_WEEK_COUNT] = (peaks[first_year] + peaks[second_year]) / 2
    return peaks


def _find_outliers(deviations: Floats, limit: float) -> Floats:
    """Return the excess of each week that says little about later ones, such as a closure."""
    excursions = deviations - compute_moving_median(deviations)
    is_outlier = np.abs(excursions) > limit
    # A fall in the latest weeks can be the start of a step.
    is_outlier[1 - MIN_STEP_LENGTH :] &= excursions[1 - MIN_STEP_LENGTH :] > 0
    return np.where(is_outlier, excursions, 0)
