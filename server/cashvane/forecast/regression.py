"""Gaussian process regression, which separates the pattern of a series from its noise."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from threadpoolctl import threadpool_limits

Floats = NDArray[np.float64]

# Keeps the system solvable for a series with no noise.
MIN_NOISE_VARIANCE = 1e-9
MEDIAN_WINDOW = 5
# A step is a lasting change of level, such as a lost customer or a second location.
STEP_VARIANCE = 1.0
# The log-likelihood that a step must add. Amounts are skewed, so chance produces rises more often.
MIN_FALL_GAIN = 5.0
MIN_RISE_GAIN = 12.0
MIN_STEP_LENGTH = 3
MAX_STEP_COUNT = 4

# The matrices have about 100 rows, for which BLAS threads cost more than they save.
threadpool_limits(1, user_api="blas")


@dataclass(frozen=True, slots=True)
class Kernel:
    """A covariance that many series share. Its eigenvectors invert it for any noise variance."""

    # One column per value, and one row per value followed by one per later point.
    covariance: Floats
    # Of the rows of the values.
    eigenvalues: Floats
    eigenvectors: Floats


def create_kernel(covariance: Floats) -> Kernel:
    eigenvalues, eigenvectors = np.linalg.eigh(covariance[: covariance.shape[1]])
    return Kernel(covariance, eigenvalues, eigenvectors)


def predict_values(values: Floats, kernel: Kernel, features: Sequence[Floats] = ()) -> Floats:
    """Return the posterior mean, with the significant steps in values added to the model.

    values are relative to their series' mean. Each of features adds its outer product to the
    covariance. A feature and the result have one element per row of kernel.covariance.
    """
    count = len(values)
    variances = kernel.eigenvalues + estimate_noise_variance(values)
    precision = (kernel.eigenvectors / variances) @ kernel.eigenvectors.T
    for feature in features:
        precision = _add_feature(precision, feature[:count])
    medians = compute_moving_median(values)
    steps: list[Floats] = []
    while len(steps) < MAX_STEP_COUNT:
        step_index = _find_step_index(values, medians, precision)
        if step_index is None:
            break
        steps.append(STEP_VARIANCE**0.5 * (np.arange(len(kernel.covariance)) >= step_index))
        precision = _add_feature(precision, steps[-1][:count])
    weights = precision @ values
    means: Floats = kernel.covariance @ weights
    for feature in (*features, *steps):
        means += feature * (feature[:count] @ weights)
    return means


def _add_feature(precision: Floats, feature: Floats) -> Floats:
    """Return the precision after feature joins the covariance (the Sherman-Morrison formula)."""
    product = precision @ feature
    return precision - np.outer(product, product / (1 + feature @ product))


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


def _find_step_index(values: Floats, medians: Floats, precision: Floats) -> int | None:
    """Return the start of the step that raises the log-likelihood most, if it is significant.

    A step is a rank-one update, so its gain follows from the Sherman-Morrison formula.
    """
    # Row i of tail_sums is the sum of the rows of precision from i on.
    tail_sums = precision[::-1].cumsum(axis=0)[::-1]
    scales = 1 + STEP_VARIANCE * np.abs(np.triu(tail_sums).sum(axis=1))
    # One or two low values are not a fall, and one or two high values are not a rise.
    falls = np.minimum(tail_sums @ np.maximum(values, medians), 0)
    rises = np.maximum(tail_sums @ np.minimum(values, medians), 0)
    fall_gains, rise_gains = (
        STEP_VARIANCE * np.square([falls, rises]) / scales - np.log(scales)
    ) / 2
    margins = np.maximum(fall_gains - MIN_FALL_GAIN, rise_gains - MIN_RISE_GAIN)
    index = int(margins[: len(values) - MIN_STEP_LENGTH + 1].argmax())
    return index if margins[index] >= 0 else None
