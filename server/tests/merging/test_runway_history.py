"""Which months of a merged account count in burn. The window is six months, December to May."""

import pytest

from dev.fake_bank.schemas import Faults
from tests.fixtures.reports import list_burn_months
from tests.fixtures.sync import build_checking
from tests.merging.histories import (
    BANK_ROWS,
    FILE_ROWS,
    create_feed,
    create_purchases,
    format_csv,
    get_connected_account,
)
from tests.statements.uploading import import_file, import_new_account

MARCH_TO_MAY = ["2026-03", "2026-04", "2026-05"]
JANUARY_TO_MAY = ["2026-01", "2026-02", *MARCH_TO_MAY]


@pytest.fixture
def owner(owner):
    owner.patch("/profile", json={"burn_window_months": 6}).raise_for_status()
    return owner


def import_period(owner, start_date, end_date):
    content = format_csv(create_purchases(start_date, end_date))
    import_file(owner, content, get_connected_account(owner)["id"])


def test_history_runs_from_the_first_statement_to_the_last_sync(owner, merged_bank):
    assert list_burn_months(owner) == JANUARY_TO_MAY


def test_burn_counts_an_overlapping_month_once(owner, merged_bank):
    april = owner.get_json("/runway")["burn_months"][3]

    expected_spend = -sum(row.amount for row in create_purchases("2026-04-01", "2026-04-30"))
    assert april["spend"]["amount"] == str(expected_spend)


def test_statements_of_a_minor_account_do_not_extend_the_history(
    owner, imported_account_id, connect_bank
):
    main_feed = create_feed(create_purchases("2026-03-01", "2026-06-15", base_amount=900))

    connect_bank(
        build_checking(*create_feed(BANK_ROWS)),
        build_checking(*main_feed, reference="main", mask="2222"),
    )

    assert list_burn_months(owner) == MARCH_TO_MAY


def test_connection_that_is_out_of_date_is_named_once(owner, connect_bank, clock):
    import_new_account(owner, format_csv(FILE_ROWS))
    connect_bank(build_checking(*create_feed(BANK_ROWS)), build_checking(reference="b", mask="2"))

    clock.advance(days=3)

    assert len(owner.get_json("/runway")["outdated_sources"]) == 1


def test_month_between_a_statement_and_the_bank_is_left_out_until_it_is_imported(owner, bank):
    bank.connect()
    import_period(owner, "2026-01-01", "2026-01-31")
    bank.reconnect()
    assert list_burn_months(owner) == MARCH_TO_MAY

    import_period(owner, "2026-02-01", "2026-02-28")

    assert list_burn_months(owner) == JANUARY_TO_MAY


def test_month_in_which_the_banks_rows_start_late_is_left_out(owner, connect_bank):
    connect_bank(build_checking(*create_feed(create_purchases("2026-03-12", "2026-06-15"))))

    import_period(owner, "2026-01-01", "2026-02-28")

    assert list_burn_months(owner) == ["2026-04", "2026-05"]


def test_statement_fills_the_period_that_the_bank_no_longer_served(owner, connect_bank, clock):
    clock.advance(days=-125)
    bank = connect_bank(build_checking(*create_feed(create_purchases("2026-01-01", "2026-06-15"))))
    clock.advance(days=125)
    bank.login.set_faults(Faults(max_history_days=60))
    bank.sync()
    assert list_burn_months(owner) == ["2026-05"]

    import_period(owner, "2026-02-01", "2026-04-30")

    assert list_burn_months(owner) == JANUARY_TO_MAY
