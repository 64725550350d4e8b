"""Gaussian process regression, which separates the pattern of a series from its noise."""

from collections.abc import Sequence

import numpy as np

from cashvane.forecast.kernels import Floats, Kernel, Precision

# Keeps the system solvable for a series with no noise.
MIN_NOISE_VARIANCE = 1e-9
MEDIAN_WINDOW = 5
# A step is a lasting change of level, such as a lost customer or a second location. It must add
# this much log-likelihood. Amounts are skewed, so chance produces rises more often than falls.
MIN_FALL_GAIN = 5.0
MIN_RISE_GAIN = 12.0
MIN_STEP_LENGTH = 3
MAX_STEP_COUNT = 4


def predict_values(values: Floats, kernel: Kernel, features: Sequence[Floats] = ()) -> Floats:
    """Return the posterior mean, with the significant steps in values added to the model.

    values are relative to their series' mean. Each of features adds its outer product to the
    covariance. A feature and the result have one element per row of kernel.covariance.
    """
    count = len(values)
    precision = Precision(kernel, estimate_noise_variance(values))
    for feature in features:
        precision.add_feature(feature[:count])
    medians = compute_moving_median(values)
    steps: list[Floats] = []
    while len(steps) < MAX_STEP_COUNT:
        step_index = _find_step_index(values, medians, precision)
        if step_index is None:
            break
        steps.append((np.arange(len(kernel.covariance)) >= step_index).astype(np.float64))
        precision.add_feature(steps[-1][:count])
    weights = precision.compute_weights(values)
    means: Floats = kernel.covariance @ weights
    for feature in (*features, *steps):
        means += feature * (feature[:count] @ weights)
    return means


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


def _find_step_index(values: Floats, medians: Floats, precision: Precision) -> int | None:
    """Return the start of the step that raises the log-likelihood most, if it is significant."""
    # One or two low values are not a fall, and one or two high values are not a rise.
    falls = np.minimum(precision.correlate_steps(np.maximum(values, medians)), 0)
    rises = np.maximum(precision.correlate_steps(np.minimum(values, medians)), 0)
    scales = 1 + precision.compute_step_norms()
    fall_gains, rise_gains = (np.square([falls, rises]) / scales - np.log(scales)) / 2
    margins = np.maximum(fall_gains - MIN_FALL_GAIN, rise_gains - MIN_RISE_GAIN)
    index = int(margins[: len(values) - MIN_STEP_LENGTH + 1].argmax())
    return index if margins[index] >= 0 else None
