"""Yearly and half-yearly bills. TODAY is 2026-06-15."""

from dataclasses import replace
from datetime import date, timedelta

import pytest
from dateutil.relativedelta import relativedelta

from cashvane.forecast.dismissals import translate_item_keys
from cashvane.forecast.ledger import EntryKind
from cashvane.forecast.periods import LOOKBACK_DAYS
from cashvane.forecast.schedules import LONG_INTERVAL_FREQUENCIES, Frequency
from tests.forecast.builders import (
    TODAY,
    compute_test_forecast,
    create_checking,
    create_entries,
    list_events,
    list_interval_dates,
)

JULY_DATES = "2024-07-15 2025-07-15"
# Lunar New Year is on 2025-01-29, 2026-02-17 and 2027-02-06.
BEFORE_NEW_YEAR = date(2027, 1, 11)
BONUS_DATES = "2025-01-24 2026-02-12"


def create_payments(dates, amounts=-6000, name="Insurer", **fields):
    return create_entries(name, list(map(date.fromisoformat, dates.split())), amounts, **fields)


def create_wages(today, amounts_by_date=None):
    """Return 10,000 on the 5th of each month, or the amount in amounts_by_date."""
    dates = [today.replace(day=5) - relativedelta(months=index) for index in range(26)]
    amounts = [(amounts_by_date or {}).get(str(day), -10_000) for day in dates]
    return create_entries("Payroll", dates, amounts)


def compute_windowed_forecast(entries, today=TODAY, currency="USD", dismissed_keys=()):
    """Return the forecast of the entries that load_ledger would read."""
    start = today - timedelta(LOOKBACK_DAYS)
    checking = replace(create_checking(data_start=start, data_end=today), currency=currency)
    entries = [entry for entry in entries if entry.posted_date >= start]
    return compute_test_forecast(entries, [checking], dismissed_keys, today)


def list_bills(entries, today=TODAY, currency="USD"):
    """Return (next date, amount) for each yearly or half-yearly item."""
    return sorted(
        (str(keyed.item.get_next_occurrence(today).expected_date), keyed.item.amount)
        for keyed in compute_windowed_forecast(entries, today, currency).items
        if keyed.item.fit.frequency in LONG_INTERVAL_FREQUENCIES
    )


def test_projects_a_yearly_bill_at_its_latest_amount():
    forecast = compute_windowed_forecast(create_payments(JULY_DATES, [-6000, -6600]))

    assert list_events(forecast) == [("07-15", -6600)]


def test_projects_a_half_yearly_bill():
    forecast = compute_windowed_forecast(create_payments("2025-01-15 2025-07-15 2026-01-15"))

    assert [keyed.item.fit.frequency for keyed in forecast.items] == [Frequency.SEMIANNUAL]
    assert list_events(forecast) == [("07-15", -6000)]


def test_a_yearly_bill_is_due_on_the_earlier_of_its_past_days():
    assert list_bills(create_payments("2024-07-10 2025-07-15")) == [("2026-07-10", -6000)]


def test_a_yearly_bill_that_is_due_on_a_weekend_moves_earlier():
    assert list_bills(create_payments("2024-07-18 2025-07-18")) == [("2026-07-17", -6000)]


@pytest.mark.parametrize(
    ("today", "next_date"),
    [("2026-07-14", "2026-07-15"), ("2026-07-15", "2026-07-15"), ("2026-08-14", "2026-08-14")],
)
def test_a_yearly_bill_stays_until_it_is_thirty_days_overdue(today, next_date):
    bills = list_bills(create_payments(JULY_DATES), date.fromisoformat(today))

    assert bills == [(next_date, -6000)]


def test_a_yearly_bill_stops_after_thirty_days_overdue():
    assert list_bills(create_payments(JULY_DATES), date(2026, 8, 15)) == []


def test_a_paid_yearly_bill_is_next_due_in_a_year():
    entries = create_payments("2024-06-10 2025-06-10 2026-06-10")

    assert list_bills(entries) == [("2027-06-10", -6000)]


@pytest.mark.parametrize(
    ("posted_date", "amount", "fields"),
    [
        pytest.param("2026-06-01", -6000, {}, id="early"),
        pytest.param("2026-06-15", -11_000, {}, id="larger amount"),
        pytest.param("2026-06-15", -2000, {}, id="smaller amount"),
        pytest.param("2026-06-15", -1500, {}, id="a quarter of the amount"),
        pytest.param("2026-06-01", -9000, {"kind": EntryKind.ONE_TIME}, id="one-time"),
    ],
)
def test_an_unusual_payment_is_not_projected_again(posted_date, amount, fields):
    entries = create_payments("2024-06-20 2025-06-20")
    entries += create_payments(posted_date, amount, **fields)

    assert list_events(compute_windowed_forecast(entries)) == []


def test_a_pending_payment_counts_once():
    entries = create_payments("2024-06-17 2025-06-17") + create_payments("2026-06-15", pending=True)

    assert list_events(compute_windowed_forecast(entries)) == [("06-15", -6000)]


def test_a_yearly_bill_is_not_also_an_everyday_flow():
    purchases = create_entries("Market", list_interval_dates("06-14", 3, 240), -500)
    expected_flow = compute_windowed_forecast(purchases).projection.weekly_everyday_flow

    forecast = compute_windowed_forecast(purchases + create_payments(JULY_DATES))

    assert forecast.projection.weekly_everyday_flow == expected_flow


@pytest.mark.parametrize(
    "entries",
    [
        pytest.param(create_payments("2025-07-15"), id="one payment"),
        pytest.param(create_payments("2025-07-15 2026-01-15"), id="two half-yearly payments"),
        pytest.param(create_payments(JULY_DATES, 6000), id="income"),
        pytest.param(create_payments(JULY_DATES, [-6000, -9500]), id="different amounts"),
        pytest.param(create_payments("2024-07-15 2025-07-31"), id="different dates"),
        pytest.param(
            create_payments("2024-07-15 2025-07-21", [-6000, -8000]), id="both slightly different"
        ),
        pytest.param(create_payments(f"{JULY_DATES} 2025-11-03"), id="another large payment"),
        pytest.param(create_payments(JULY_DATES, kind=EntryKind.ONE_TIME), id="one-time"),
        pytest.param(
            create_payments("2024-07-15") + create_payments("2025-07-15", kind=EntryKind.ONE_TIME),
            id="one of two is one-time",
        ),
        pytest.param(create_payments(JULY_DATES, -150) + create_wages(TODAY), id="immaterial"),
    ],
)
def test_weak_evidence_is_not_an_item(entries):
    assert list_bills(entries) == []


def test_finds_a_yearly_bill_among_small_payments():
    entries = create_payments(JULY_DATES) + create_payments("2025-02-03 2025-11-20", [-90, -400])

    assert list_bills(entries) == [("2026-07-15", -6000)]


def test_finds_a_yearly_bill_of_a_counterparty_with_a_monthly_one():
    entries = create_wages(TODAY) + create_payments("2024-07-22 2025-07-22", name="Payroll")

    assert list_bills(entries) == [("2026-07-22", -6000)]


def test_two_monthly_payments_on_one_date_are_not_a_yearly_bill():
    wages = create_wages(TODAY, {"2024-08-05": -20_000, "2025-08-05": -20_000})
    entries = [entry for entry in wages if entry.posted_date.month != 7]

    assert list_bills(entries) == []


def test_late_weekly_payments_are_not_a_yearly_bill():
    dates = list_interval_dates("06-11", 7, 110)
    late_dates = {date(2024, 8, 22): date(2024, 9, 2), date(2025, 8, 21): date(2025, 9, 2)}
    entries = create_entries("Supplier", [late_dates.get(day, day) for day in dates], -3000)

    assert list_bills(entries) == []


def test_equal_installments_are_dismissed_separately():
    entries = create_payments(f"{JULY_DATES} 2024-09-10 2025-09-10")
    july_key = min(
        compute_windowed_forecast(entries).items, key=lambda keyed: keyed.item.last_date
    ).key

    forecast = compute_windowed_forecast(entries, dismissed_keys=[july_key])

    assert list_events(forecast) == [("09-10", -6000)]


def test_the_key_of_a_yearly_bill_follows_a_counterparty_alias():
    [original] = compute_windowed_forecast(create_payments(JULY_DATES)).items
    [renamed] = compute_windowed_forecast(create_payments(JULY_DATES, name="Mutual")).items

    assert translate_item_keys([original.key], {"insurer": "mutual"}) == {renamed.key}


@pytest.mark.parametrize("amount", [-5000, -10_000, -25_000])
def test_a_bonus_follows_lunar_new_year(amount):
    entries = create_wages(BEFORE_NEW_YEAR) + create_payments(BONUS_DATES, amount, "Payroll")

    forecast = compute_windowed_forecast(entries, BEFORE_NEW_YEAR, "TWD")

    assert list_events(forecast)[:2] == [("02-01", amount), ("02-05", -10_000)]


def test_a_bonus_does_not_follow_lunar_new_year_in_another_currency():
    entries = create_wages(BEFORE_NEW_YEAR) + create_payments(BONUS_DATES, name="Payroll")

    assert list_bills(entries, BEFORE_NEW_YEAR, "USD") == []


def test_a_bill_on_a_fixed_january_date_does_not_follow_lunar_new_year():
    entries = create_payments("2025-01-22 2026-01-22")

    assert list_bills(entries, BEFORE_NEW_YEAR, "TWD") == [("2027-01-22", -6000)]


def test_a_paid_bonus_is_next_due_before_the_following_lunar_new_year():
    today = date(2027, 2, 1)
    bonuses = create_payments(f"{BONUS_DATES} 2027-01-22", name="Payroll")

    assert list_bills(create_wages(date(2027, 1, 5)) + bonuses, today, "TWD") == [
        ("2028-01-11", -6000)
    ]


def test_a_bonus_that_is_paid_with_wages_is_their_surplus():
    today = date(2026, 11, 16)
    entries = create_wages(today, {"2024-12-05": -25_000, "2025-12-05": -25_000})

    forecast = compute_windowed_forecast(entries, today)

    assert list_events(forecast)[:3] == [("12-04", -15_000), ("12-05", -10_000), ("01-05", -10_000)]


def test_a_bonus_that_was_just_paid_with_wages_does_not_raise_them():
    today = date(2026, 12, 7)
    entries = create_wages(today, {"2025-12-05": -25_000, "2026-12-05": -25_000})

    forecast = compute_windowed_forecast(entries, today)

    assert {amount for _, amount in list_events(forecast)} == {-10_000}


def test_a_smaller_bonus_that_is_paid_with_wages_settles_the_due_date():
    today = date(2026, 12, 7)
    amounts = {"2024-12-05": -25_000, "2025-12-05": -25_000, "2026-12-05": -16_000}

    assert list_bills(create_wages(today, amounts), today) == [("2027-12-03", -15_000)]


def test_a_smaller_bonus_that_is_paid_with_wages_does_not_raise_them():
    today = date(2026, 12, 7)
    amounts = {"2024-12-05": -25_000, "2025-12-05": -25_000, "2026-12-05": -16_000}

    forecast = compute_windowed_forecast(create_wages(today, amounts), today)

    assert {amount for _, amount in list_events(forecast)} == {-10_000}


def test_a_month_that_is_prepaid_each_year_is_not_a_yearly_bill():
    today = date(2026, 11, 16)
    entries = create_wages(today, {"2024-12-05": -20_000, "2025-12-05": -20_000})

    assert list_bills([entry for entry in entries if entry.posted_date.month != 1], today) == []


def test_equal_yearly_bills_in_one_month_have_different_keys():
    entries = create_payments("2024-07-02 2024-07-29 2025-07-02 2025-07-29")

    assert len({keyed.key for keyed in compute_windowed_forecast(entries).items}) == 2


def test_rows_beyond_the_lunar_calendar_are_ignored():
    assert list_bills(create_payments("2150-01-20 2151-02-10"), currency="TWD") == []
