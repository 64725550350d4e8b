"""A one-time row of a counterparty that also has a recurring item. TODAY is 06-15."""

import pytest

from cashvane.forecast.ledger import EntryKind
from tests.forecast.builders import (
    TODAY,
    create_entries,
    detect_items,
    list_interval_dates,
    list_monthly_dates,
    parse_date,
    parse_dates,
)


def create_one_time_entries(name, dates, amount):
    return create_entries(name, parse_dates(dates), amount, kind=EntryKind.ONE_TIME)


def get_next_date(item):
    return item.get_next_occurrence(TODAY).expected_date


@pytest.mark.parametrize(
    ("posted_date", "amount"),
    [
        pytest.param("06-01", -2000, id="usual amount"),
        pytest.param("06-01", -9000, id="larger amount"),
        pytest.param("06-01", -1000, id="smaller amount"),
        pytest.param("06-13", -2100, id="late"),
        pytest.param("05-25", -2000, id="early"),
    ],
)
def test_settles_the_due_date_and_leaves_the_amount_unchanged(posted_date, amount):
    entries = create_entries("Rent", list_monthly_dates("05-01"), -2000)

    [item] = detect_items(entries + create_one_time_entries("Rent", posted_date, amount))

    assert get_next_date(item) == parse_date("07-01")
    assert (item.amount, item.is_amount_fixed, item.previous_amount) == (-2000, True, None)


def test_consecutive_payments_settle_their_due_dates():
    entries = create_entries("Rent", list_monthly_dates("04-01"), -2000)

    [item] = detect_items(entries + create_one_time_entries("Rent", "05-01 06-01", -3000))

    assert get_next_date(item) == parse_date("07-01")


def test_counts_as_one_of_the_three_occurrences_of_a_quarterly_item():
    dates = list_monthly_dates("04-15", 7)[::3]
    entries = create_entries("Tax", [dates[0], dates[2]], -3000)

    [item] = detect_items(entries + create_one_time_entries("Tax", "01-15", -20_000))

    assert (get_next_date(item), item.amount) == (parse_date("07-15"), -3000)


def test_settles_only_the_item_with_the_nearest_amount():
    entries = [
        *create_entries("Gusto", list_interval_dates("05-29", 14, 6), -9000),
        *create_entries("Gusto", list_monthly_dates("05-12"), -120),
        *create_one_time_entries("Gusto", "06-12", -15_000),
    ]

    next_dates = {item.amount: get_next_date(item) for item in detect_items(entries)}

    assert next_dates == {-9000: parse_date("06-26"), -120: TODAY}


@pytest.mark.parametrize(
    ("posted_date", "amount"),
    [
        pytest.param("06-15", -50, id="small fee"),
        pytest.param("06-10", -9000, id="large purchase long before the due date"),
        pytest.param("06-15", 2000, id="refund"),
    ],
)
def test_an_unrelated_row_leaves_the_due_date_open(posted_date, amount):
    entries = create_entries("Rent", list_monthly_dates("05-18"), -2000)

    [item] = detect_items(entries + create_one_time_entries("Rent", posted_date, amount))

    assert get_next_date(item) == parse_date("06-18")


def test_a_row_between_due_dates_does_not_hide_a_new_item():
    entries = create_entries("Rent", list_monthly_dates("06-01", 3), -2000)

    [item] = detect_items(entries + create_one_time_entries("Rent", "04-16", -2000))

    assert get_next_date(item) == parse_date("07-01")


def test_a_deposit_between_two_payments_is_not_a_third_occurrence():
    entries = create_entries("Rent", parse_dates("05-01 06-01"), -2000)

    assert detect_items(entries + create_one_time_entries("Rent", "05-16", -4000)) == []


def test_one_regular_payment_is_not_an_item():
    entries = create_entries("Builder", parse_dates("04-01"), -900)

    assert detect_items(entries + create_one_time_entries("Builder", "05-01 06-01", -900)) == []
