"""The forecast's cache of each account's months."""

import pytest
from sqlalchemy import text

from cashvane.events.schemas import Resource
from cashvane.forecast import block_loading
from cashvane.unit_of_work import open_session, record_change
from tests.forecast.builders import list_interval_dates, list_monthly_dates


@pytest.fixture
def latest_rent(owner):
    checking = owner.add_account("10000", name="Main")
    owner.add_account("0", name="Spare")
    for day in list_interval_dates("06-14", 4, 25):
        owner.add_transaction("CORNER STORE", "-40", day, checking)
    owner.add_transaction("ONLINE TRANSFER", "900", "2026-06-01", checking, is_transfer=True)
    rents = [
        owner.add_transaction("OAK PROPERTIES", "-3000", day, checking)
        for day in list_monthly_dates("05-25", 4)
    ]
    return rents[-1]


@pytest.fixture
def fetched_months(monkeypatch):
    months = []
    parse_row_block = block_loading.parse_row_block

    def record_month(result, is_on_card):
        months.append(f"{result.month:%Y-%m}")
        return parse_row_block(result, is_on_card)

    monkeypatch.setattr(block_loading, "parse_row_block", record_month)
    return months


def execute_change(owner, statement):
    with open_session(owner.runtime) as session:
        session.connection().execute(text(statement))
        record_change(session, owner.id, Resource.TRANSACTIONS)


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE transactions SET amount = -3500 WHERE posted_date = '2026-05-25'",
        "UPDATE transactions SET posted_date = '2026-06-10' WHERE posted_date = '2026-05-25'",
        "UPDATE transactions SET merchant_name = 'Elm' WHERE amount = -3000",
        "UPDATE transactions SET is_one_time = true WHERE amount = -40",
        "UPDATE transactions SET pending = true WHERE posted_date = '2026-06-14'",
        "UPDATE transactions SET account_id = (SELECT id FROM accounts WHERE name = 'Spare'),"
        " is_transfer = true",
        "DELETE FROM transactions WHERE posted_date BETWEEN '2026-05-01' AND '2026-05-31'",
        "UPDATE accounts SET type = 'credit' WHERE name = 'Main'",
    ],
)
def test_a_change_gives_the_result_of_an_empty_cache(owner, latest_rent, statement):
    previous_report = owner.get_json("/forecast")
    execute_change(owner, statement)

    report = owner.get_json("/forecast")

    block_loading._cache.clear()
    execute_change(owner, "SELECT 1")
    assert previous_report != report == owner.get_json("/forecast")


def test_a_note_reads_no_month_again(owner, latest_rent, fetched_months):
    owner.get_json("/forecast")
    fetched_months.clear()

    owner.edit_transaction(latest_rent.id, note="Paid")
    owner.get_json("/forecast")

    assert fetched_months == []


def test_a_one_time_mark_reads_only_its_month_again(owner, latest_rent, fetched_months):
    owner.get_json("/forecast")
    fetched_months.clear()

    owner.edit_transaction(latest_rent.id, is_one_time=True)
    owner.get_json("/forecast")

    assert fetched_months == ["2026-05"]


def test_a_write_between_the_two_queries_is_not_cached_under_the_old_checksum(
    owner, latest_rent, monkeypatch
):
    expected_report = owner.get_json("/forecast")
    block_loading._cache.clear()
    execute_change(owner, "SELECT 1")
    fetch_blocks = block_loading._fetch_blocks

    def write_then_fetch_blocks(context, keys):
        execute_change(owner, "UPDATE transactions SET is_one_time = true")
        return fetch_blocks(context, keys)

    with monkeypatch.context() as patch:
        patch.setattr(block_loading, "_fetch_blocks", write_then_fetch_blocks)
        owner.get_json("/forecast")
    execute_change(owner, "UPDATE transactions SET is_one_time = false")

    assert owner.get_json("/forecast") == expected_report
