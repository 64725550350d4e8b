"""The covariance of a Gaussian process and its inverse, without a matrix inversion per series."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from threadpoolctl import threadpool_limits

Floats = NDArray[np.float64]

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
    # Row i is the unit step that starts at value i, in the basis of the eigenvectors.
    steps: Floats


def create_kernel(covariance: Floats) -> Kernel:
    eigenvalues, eigenvectors = np.linalg.eigh(covariance[: covariance.shape[1]])
    steps = np.flipud(np.flipud(eigenvectors).cumsum(axis=0)).copy()
    return Kernel(covariance, eigenvalues, eigenvectors, steps)


class Precision:
    """The inverse covariance of the values: a diagonal in the eigenbasis, minus rank-one terms."""

    def __init__(self, kernel: Kernel, noise_variance: float) -> None:
        self._kernel = kernel
        self._diagonal = 1 / (kernel.eigenvalues + noise_variance)
        self._terms: list[Floats] = []

    def add_feature(self, feature: Floats) -> None:
        """Add the outer product of feature to the covariance (the Sherman-Morrison formula)."""
        product = self._multiply(feature)
        self._terms.append(product / (1 + feature @ self._kernel.eigenvectors @ product) ** 0.5)

    def compute_weights(self, values: Floats) -> Floats:
        return self._kernel.eigenvectors @ self._multiply(values)

    def correlate_steps(self, values: Floats) -> Floats:
        """Return step @ precision @ values for the step that starts at each value."""
        return self._kernel.steps @ self._multiply(values)

    def compute_step_norms(self) -> Floats:
        """Return step @ precision @ step for the step that starts at each value."""
        steps = self._kernel.steps
        norms: Floats = np.square(steps) @ self._diagonal
        for term in self._terms:
            norms -= np.square(steps @ term)
        # Rounding can make the norm of an added step negative.
        return np.abs(norms)

    def _multiply(self, values: Floats) -> Floats:
        """Return precision @ values, in the eigenbasis."""
        coordinates = values @ self._kernel.eigenvectors
        product = self._diagonal * coordinates
        for term in self._terms:
            product -= term * (term @ coordinates)
        return product
