"""Gaussian process regression, which separates the pattern of a series from its noise."""

import numpy as np
from numpy.typing import NDArray
from threadpoolctl import threadpool_limits

Floats = NDArray[np.float64]

# Keeps the system solvable for a series with no noise.
MIN_NOISE_VARIANCE = 1e-9
MEDIAN_WINDOW = 5
# A step is a lasting change of level, such as a lost customer or a second location.
STEP_VARIANCE = 1.0
MIN_STEP_LOG_LIKELIHOOD_GAIN = 7.0
MIN_STEP_LENGTH = 3
MAX_STEP_COUNT = 4

# The matrices have about 100 rows, for which BLAS threads cost more than they save.
threadpool_limits(1, user_api="blas")


def predict_values(values: Floats, covariance: Floats) -> Floats:
    """Return the posterior mean, with the significant steps in values added to the model.

    values are relative to their series' mean. covariance has one column per value, and one row per
    value followed by one per later point. The result has one element per row.
    """
    count = len(values)
    noise = estimate_noise_variance(values) * np.eye(count)
    # One or two large values are not a step.
    medians = compute_moving_median(values)
    covariance = covariance.copy()
    for step_count in range(MAX_STEP_COUNT + 1):
        precision = np.linalg.inv(covariance[:count] + noise).astype(np.float64, copy=False)
        step_index = _find_step_index(medians, precision)
        if step_index is None or step_count == MAX_STEP_COUNT:
            break
        covariance[step_index:, step_index:] += STEP_VARIANCE
    return covariance @ (precision @ values)


def estimate_noise_variance(values: Floats) -> float:
    """Use the differences of consecutive values, without the largest, which can be a step."""
    squares = np.sort(np.diff(values) ** 2)[:-1]
    return max(float(squares.mean()) / 2, MIN_NOISE_VARIANCE)


def compute_moving_median(values: Floats, max_window: int = MEDIAN_WINDOW) -> Floats:
    """Return the median of the max_window values nearest to each value."""
    window = min(max_window, len(values))
    starts = np.clip(np.arange(len(values)) - window // 2, 0, len(values) - window)
    medians: Floats = np.sort(values[starts[:, None] + np.arange(window)])[:, window // 2]
    return medians


def _find_step_index(values: Floats, precision: Floats) -> int | None:
    """Return the start of the step that raises the log-likelihood most, if it is significant.

    A step is a rank-one update, so its gain follows from the Sherman-Morrison formula.
    """
    # Row i of tail_sums is the sum of the rows of precision from i on.
    tail_sums = precision[::-1].cumsum(axis=0)[::-1]
    scales = 1 + STEP_VARIANCE * np.abs(np.triu(tail_sums).sum(axis=1))
    gains = (STEP_VARIANCE * (tail_sums @ values) ** 2 / scales - np.log(scales)) / 2
    index = int(gains[: len(values) - MIN_STEP_LENGTH + 1].argmax())
    return index if gains[index] >= MIN_STEP_LOG_LIKELIHOOD_GAIN else None
