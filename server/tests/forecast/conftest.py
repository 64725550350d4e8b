import pytest


@pytest.fixture
def checking(owner):
    return owner.add_account("10000")
