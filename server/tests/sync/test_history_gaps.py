"""A bank that serves only recent transactions cannot fill in a long time without a sync."""

import pytest

from dev.fake_bank.schemas import Faults
from tests.fixtures.reports import list_burn_months
from tests.fixtures.sync import build_checking, build_transaction

RENT_ROWS = [
    build_transaction(f"rent-{month}", "-3000", f"2026-{month:02}-01") for month in range(1, 12)
]


@pytest.fixture
def stale_bank(owner, connect_bank, clock):
    """Last synced on June 15; today is November 12."""
    bank = connect_bank(build_checking(*RENT_ROWS))
    owner.patch("/profile", json={"burn_window_months": 6}).raise_for_status()
    for _ in range(3):
        clock.advance(days=50)
        # A request keeps the session from expiring.
        owner.get_json("/profile")
    return bank


def sync_with_history_limit(bank, day_count):
    bank.login.set_faults(Faults(max_history_days=day_count))
    bank.sync()


def test_months_that_the_bank_no_longer_serves_do_not_count_as_zero(owner, stale_bank):
    sync_with_history_limit(stale_bank, 90)

    assert list_burn_months(owner) == ["2026-09", "2026-10"]


def test_shortened_range_that_reaches_the_last_sync_leaves_no_gap(owner, stale_bank):
    sync_with_history_limit(stale_bank, 179)

    assert len(list_burn_months(owner)) == 6


def test_gap_outlasts_the_next_sync(owner, stale_bank):
    sync_with_history_limit(stale_bank, 90)

    stale_bank.sync()

    assert list_burn_months(owner) == ["2026-09", "2026-10"]


def test_longer_read_after_a_new_link_closes_the_gap(owner, stale_bank):
    sync_with_history_limit(stale_bank, 90)
    stale_bank.login.set_faults(Faults())

    stale_bank.connect()

    assert len(list_burn_months(owner)) == 6
