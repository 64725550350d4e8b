"""Listing and dismissing recurring items through the API."""

import pytest

from tests.forecast.api_helpers import (
    add_series,
    get_last_balance,
    list_items,
)
from tests.forecast.builders import list_interval_dates


@pytest.fixture
def dismissal_path(owner, checking):
    add_series(owner, checking, "OAK PROPERTIES", "-3000")
    return f"/recurring-items/{list_items(owner)[0]['key']}/dismissal"


@pytest.fixture
def overdue_yearly_bill(owner, checking):
    add_series(owner, checking, "HARTFORD", "-6000", ["2024-05-20", "2025-05-20"])


def test_rent_paid_by_numbered_checks_is_one_item(owner, checking):
    add_series(owner, checking, "CHECK {}", "-2400")

    [item] = list_items(owner)

    assert (item["name"], item["amount"], item["next_date"]) == ("Check", "-2400.00", "2026-06-25")


def test_monthly_totals_convert_each_frequency(owner, checking):
    add_series(owner, checking, "GUSTO", "-6000", list_interval_dates("06-05", 14, 3))
    add_series(owner, checking, "NORTHWIND", "9000")

    report = owner.get_json("/recurring-items")

    assert (report["monthly_bills"], report["monthly_income"]) == ("13000.00", "9000.00")


@pytest.mark.usefixtures("overdue_yearly_bill")
def test_a_yearly_bill_is_listed_only_on_request(owner):
    default_report = owner.get_json("/recurring-items")
    report = owner.get_json("/recurring-items", include_long_intervals=True)

    assert (default_report["items"], default_report["monthly_bills"]) == ([], "0.00")
    assert [item["frequency"] for item in report["items"]] == ["annual"]
    assert report["monthly_bills"] == "500.00"


@pytest.mark.usefixtures("overdue_yearly_bill")
def test_dismissing_a_yearly_bill_removes_it_from_the_forecast(owner):
    assert get_last_balance(owner) == "4000.00"
    [item] = owner.get_json("/recurring-items", include_long_intervals=True)["items"]

    owner.put(f"/recurring-items/{item['key']}/dismissal").raise_for_status()

    assert get_last_balance(owner) == "10000.00"


def test_dismissing_an_item_removes_it_from_the_forecast(owner, dismissal_path):
    assert get_last_balance(owner) == "1000.00"

    owner.put(dismissal_path).raise_for_status()

    assert get_last_balance(owner) == "10000.00"
    assert list_items(owner)[0]["is_dismissed"]


def test_one_restore_undoes_a_repeated_dismissal(owner, dismissal_path):
    owner.put(dismissal_path).raise_for_status()
    owner.put(dismissal_path).raise_for_status()

    owner.delete(dismissal_path).raise_for_status()

    assert get_last_balance(owner) == "1000.00"


def test_another_user_cannot_dismiss_an_item(other_owner, dismissal_path):
    assert other_owner.put(dismissal_path).status_code == 404


def test_another_user_cannot_restore_an_item(owner, other_owner, dismissal_path):
    owner.put(dismissal_path).raise_for_status()

    other_owner.delete(dismissal_path).raise_for_status()

    assert list_items(owner)[0]["is_dismissed"]


def test_a_malformed_key_is_refused(owner):
    assert owner.put("/recurring-items/rent/dismissal").json()["code"] == "invalid_request"
