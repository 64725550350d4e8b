import pytest

from tests.bank_link.support import ScriptedBank
from tests.fixtures.bank import serve_app


@pytest.fixture
def scripted_bank():
    """A server per test, because a request that one test cancels can arrive during the next."""
    bank = ScriptedBank()
    with serve_app(bank.app) as port:
        bank.url = f"http://127.0.0.1:{port}"
        yield bank


@pytest.fixture(params=["fake-bank", "second-bank"], ids=["v6", "v5"])
def bank_link(request, bank_links):
    return bank_links[request.param]
