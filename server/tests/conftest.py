import pytest
from hypothesis import HealthCheck, settings

from dev.databases import find_unreachable_service

pytest_plugins = [
    "tests.fixtures.bank",
    "tests.fixtures.runtime",
    "tests.fixtures.owners",
    "tests.fixtures.sync",
    "tests.fixtures.dataset",
]

settings.register_profile(
    "seeded",
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.too_slow, HealthCheck.function_scoped_fixture],
)
settings.load_profile("seeded")


def pytest_sessionstart():
    if message := find_unreachable_service():
        pytest.exit(message, returncode=1)
