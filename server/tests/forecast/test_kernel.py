import numpy as np
import pytest

from cashvane.forecast.kernels import create_kernel
from cashvane.forecast.regression import estimate_noise_variance, predict_values


def test_a_kernel_with_a_feature_equals_the_direct_posterior_mean():
    random = np.random.default_rng(1)
    weeks = np.arange(40.0)
    shared_covariance = 1 + 0.001 * np.minimum.outer(weeks, weeks[:30])
    feature = np.sin(weeks / 5)
    values = 0.3 * feature[:30] + random.normal(0, 0.1, 30)
    covariance = shared_covariance + np.outer(feature, feature[:30])
    noise = estimate_noise_variance(values) * np.eye(30)

    means = predict_values(values, create_kernel(shared_covariance), [feature])

    assert means == pytest.approx(covariance @ np.linalg.solve(covariance[:30] + noise, values))
