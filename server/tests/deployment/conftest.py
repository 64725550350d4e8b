import pytest

from tests.deployment.production import run_production


@pytest.fixture(scope="session")
def production(institutions_file, tmp_path_factory):
    log_file = tmp_path_factory.mktemp("production") / "processes.log"
    with run_production(institutions_file, log_file) as production:
        yield production
