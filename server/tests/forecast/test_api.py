from datetime import timedelta
from decimal import Decimal

import pytest

from cashvane.accounts.models import AccountType
from cashvane.forecast import posting_table
from cashvane.rates.table import RateTable
from tests.forecast.api_helpers import (
    MONTHLY_DATES,
    add_series,
    get_last_balance,
    get_projection,
    list_items,
)
from tests.forecast.builders import (
    TODAY,
    list_interval_dates,
    list_monthly_dates,
    parse_date,
    parse_dates,
)


def add_transfers(owner, source, target, amount):
    for day in MONTHLY_DATES:
        debit = owner.add_transaction(
            "ONLINE TRANSFER", f"-{amount}", day, source, is_transfer=True
        )
        credit = owner.add_transaction(
            "ONLINE TRANSFER", amount, day, target, is_transfer=True, transfer_pair_id=debit.id
        )
        debit.transfer_pair_id = credit.id
        owner.add_rows(debit)


def test_a_new_owner_has_no_forecast(owner):
    report = owner.get_json("/forecast")

    assert (report["status"], report["projection"]) == ("no_accounts", None)


def test_a_short_history_is_reported(owner, checking):
    owner.add_transaction(posted_date="2026-05-20", account=checking)

    assert owner.get_json("/forecast")["status"] == "not_enough_history"


def test_lists_upcoming_bills_with_the_balance_after_each(owner, checking):
    add_series(owner, checking, "GUSTO", "-6000", list_interval_dates("06-05", 14, 7))

    projection = get_projection(owner)

    rows = [(row["expected_date"], row["balance_after"]) for row in projection["upcoming_items"]]
    assert rows[:2] == [("2026-06-19", "4000.00"), ("2026-07-03", "-2000.00")]
    assert projection["first_negative_point"] == {"date": "2026-07-03", "balance": "-2000.00"}
    assert projection["lowest_point"] == {"date": "2026-09-11", "balance": "-32000.00"}


@pytest.mark.parametrize(
    ("last_date", "balance", "day_count", "has_warning"),
    [("06-15", "2000", 30, True), ("05-16", "5000", 31, False)],
)
def test_warns_when_cash_goes_below_zero_within_thirty_days(
    owner, last_date, balance, day_count, has_warning
):
    add_series(owner, owner.add_account(balance), "RENT", "-3000", list_monthly_dates(last_date))

    projection = get_projection(owner)

    expected_date = TODAY + timedelta(day_count)
    assert projection["first_negative_point"]["date"] == str(expected_date)
    assert projection["has_low_cash_warning"] is has_warning


def test_transfers_to_savings_leave_cash_unchanged(owner, checking):
    add_transfers(owner, checking, owner.add_account("500", type=AccountType.SAVINGS), "1000")

    assert (get_last_balance(owner), list_items(owner)) == ("10500.00", [])


def test_a_regular_transfer_to_an_unconnected_account_leaves_cash(owner, checking):
    add_series(owner, checking, "TRANSFER TO CHK 9921", "-2000", is_transfer=True)

    assert get_last_balance(owner) == "4000.00"


def test_a_subscription_on_a_connected_card_is_counted_once(owner, checking):
    card = owner.add_account("1000", name="Visa", type=AccountType.CREDIT)
    add_series(owner, card, "HOSTING", "-1000", list_monthly_dates("05-20", 5))
    add_transfers(owner, checking, card, "1000")

    upcoming_items = get_projection(owner)["upcoming_items"]

    assert {(row["kind"], row["name"]) for row in upcoming_items} == {("card_payment", "Visa")}
    assert get_last_balance(owner) == "7000.00"


def test_payments_to_an_unconnected_card_leave_cash(owner, checking):
    add_series(owner, checking, "AMEX EPAYMENT ACH PMT W{}", "-1500")

    assert get_last_balance(owner) == "5500.00"


def test_a_pending_charge_reduces_cash_today(owner, checking):
    add_series(owner, checking, "RENT", "-3000")
    owner.add_transaction("HOTEL", "-400", TODAY, checking, pending=True)

    assert get_projection(owner)["points"][0] == {"date": "2026-06-15", "balance": "9600.00"}


def test_one_time_rows_leave_the_forecast(owner, checking):
    add_series(owner, checking, "BUILDER", "-3000", is_one_time=True)

    assert get_last_balance(owner) == "10000.00"


def test_marking_the_latest_payment_as_one_time_leaves_the_forecast_unchanged(owner, checking):
    add_series(owner, checking, "RENT", "-3000", list_monthly_dates("05-10", 4))
    payment = owner.add_transaction("RENT", "-3000", "2026-06-10", checking)
    expected_projection = get_projection(owner)

    owner.edit_transaction(payment.id, is_one_time=True)

    assert get_projection(owner) == expected_projection


def test_an_edit_reveals_an_item_of_a_counterparty_that_was_irregular(owner, checking):
    add_series(owner, checking, "POWER", "-300", MONTHLY_DATES[-3:-1])
    add_series(owner, checking, "POWER", "-310", MONTHLY_DATES[-1:])
    deposit = owner.add_transaction("POWER", "-350", "2026-04-03", checking)
    assert list_items(owner) == []

    owner.edit_transaction(deposit.id, is_one_time=True)

    assert [item["next_date"] for item in list_items(owner)] == ["2026-06-25"]


def test_a_pending_third_payment_completes_an_item(owner, checking):
    add_series(owner, checking, "RENT", "-3000", parse_dates("04-15 05-15"))
    owner.add_transaction("RENT", "-3000", TODAY, checking, pending=True)

    assert [item["next_date"] for item in list_items(owner)] == ["2026-07-15"]


def test_an_item_continues_on_an_account_in_another_currency(owner, checking, runtime):
    runtime.rates = RateTable({"EUR": {TODAY: Decimal("0.1")}})
    add_series(owner, checking, "RENT", "-3000", MONTHLY_DATES[:2])
    add_series(owner, owner.add_account("0", currency="EUR"), "RENT", "-300", MONTHLY_DATES[2:])

    assert [item["amount"] for item in list_items(owner)] == ["-3000.00"]


def test_rows_of_an_outdated_account_do_not_hide_an_item(owner, checking):
    outdated_account = owner.add_account("0", data_end_date=parse_date("04-20"))
    add_series(owner, outdated_account, "OAK LLC", "-300", list_interval_dates("04-20", 3, 20))
    add_series(owner, checking, "OAK LLC", "-310")

    assert [item["amount"] for item in list_items(owner)] == ["-310.00"]


def test_a_line_break_in_a_description_does_not_misalign_the_rows(owner, checking):
    add_series(owner, checking, "OAK\nPROPERTIES", "-3000")
    add_series(owner, checking, "GUSTO", "-6000")

    amounts_by_name = {item["name"]: item["amount"] for item in list_items(owner)}

    assert amounts_by_name == {"Oak Properties": "-3000.00", "Gusto": "-6000.00"}


def test_payments_to_a_closed_card_leave_cash(owner, checking):
    card = owner.add_account("0", type=AccountType.CREDIT, is_closed=True)
    add_transfers(owner, checking, card, "1000")

    assert get_last_balance(owner) == "7000.00"


def test_rows_beyond_the_detection_limit_count_as_everyday_flows(owner, checking, monkeypatch):
    monkeypatch.setattr(posting_table, "MAX_CANDIDATE_COUNT", 1)
    add_series(owner, checking, "RENT", "-3000")
    add_series(owner, checking, "LINEN", "-70", list_interval_dates("06-10", 7, 16))

    assert [item["name"] for item in list_items(owner)] == ["Rent"]
    assert get_projection(owner)["weekly_everyday_flow"] == "-70.00"


def test_a_closed_account_is_left_out(owner, checking):
    add_series(owner, checking, "RENT", "-3000")
    add_series(owner, owner.add_account("999", is_closed=True), "LEASE", "-500")

    assert get_last_balance(owner) == "1000.00"


def test_names_a_source_whose_data_ends_in_the_past(owner):
    account = owner.add_account("10000", name="Old bank", data_end_date=parse_date("05-31"))
    add_series(owner, account, "RENT", "-3000")

    assert [source["name"] for source in owner.get_json("/forecast")["outdated_sources"]] == [
        "Old bank"
    ]


def test_converts_at_the_last_known_rate_and_omits_a_currency_without_one(owner, runtime):
    runtime.rates = RateTable({"EUR": {TODAY - timedelta(30): Decimal("0.8")}})
    add_series(owner, owner.add_account("8000", currency="EUR"), "RENT", "-800")
    add_series(owner, owner.add_account("300000", currency="JPY"), "LEASE", "-90000")

    report = owner.get_json("/forecast")

    assert (report["is_approximate"], report["omitted_currencies"]) == (True, ["JPY"])
    assert get_last_balance(owner) == "7000.00"


@pytest.mark.parametrize("path", ["/forecast", "/recurring-items"])
def test_requires_a_token(client, path):
    assert client.get(path).status_code == 401
