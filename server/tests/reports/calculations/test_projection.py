from datetime import date
from decimal import Decimal
from fractions import Fraction

from cashvane.reports.calculations.projection import (
    get_projection_months,
    project_cash,
    reconstruct_cash_history,
)

TODAY = date(2027, 1, 24)


def list_pairs(points):
    return [(point.date.isoformat(), point.cash) for point in points]


def list_projection(cash, burn, planned_changes, month_count=36):
    return list_pairs(
        project_cash(Decimal(cash), Fraction(burn), TODAY, planned_changes, month_count)
    )


def test_history_walks_back_from_the_current_cash():
    months = [date(2026, 11, 1), date(2026, 12, 1), date(2027, 1, 1)]
    changes = {months[0]: Decimal(-300), months[2]: Decimal(50)}

    assert list_pairs(reconstruct_cash_history(Decimal(1_000), TODAY, months, changes)) == [
        ("2026-11-01", 1_250),
        ("2026-12-01", 950),
        ("2027-01-01", 950),
        ("2027-01-24", 1_000),
    ]


def test_history_has_one_point_for_today_on_the_first_of_a_month():
    months = [date(2026, 12, 1), date(2027, 1, 1)]

    points = reconstruct_cash_history(Decimal(1_000), months[1], months, {months[1]: Decimal(50)})

    assert list_pairs(points) == [("2026-12-01", 950), ("2027-01-01", 1_000)]


def test_projection_ends_at_zero_on_the_zero_date():
    assert list_projection(6_000, 4_000, {}) == [
        ("2027-01-24", 6_000),
        ("2027-02-24", 2_000),
        ("2027-03-10", 0),
    ]


def test_a_planned_outflow_is_a_step_that_can_end_below_zero():
    assert list_projection(12_000, 4_000, {1: Decimal(-10_000)}) == [
        ("2027-01-24", 12_000),
        ("2027-02-24", 8_000),
        ("2027-02-24", -2_000),
    ]


def test_a_positive_projection_rises_until_the_horizon():
    assert list_projection(1_000, -500, {}, month_count=2)[-1] == ("2027-03-24", 2_000)


def test_a_positive_horizon_extends_past_the_last_planned_change():
    assert get_projection_months(Fraction(-1), {9: Decimal(-1)}) == 10
