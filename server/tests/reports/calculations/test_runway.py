from datetime import date
from decimal import Decimal
from fractions import Fraction

import pytest
from hypothesis import given
from hypothesis import strategies as st

from cashvane.reports.calculations.runway import (
    Runway,
    RunwayStatus,
    add_fractional_months,
    calculate_burn,
    calculate_runway,
    find_shortfall_offset,
)

TODAY = date(2027, 1, 24)


def calculate_baseline(cash, *net_outflows):
    burn = calculate_burn([Decimal(amount) for amount in net_outflows])
    return calculate_runway(Decimal(cash), burn, TODAY)


def calculate_what_if_months(planned_changes, cash=12_000):
    changes = {offset: Decimal(amount) for offset, amount in planned_changes.items()}
    return calculate_runway(Decimal(cash), Fraction(4_000), TODAY, changes).months


class TestBaseline:
    def test_divides_cash_by_the_mean_net_outflow(self):
        assert calculate_baseline(12_000, 3_000, 4_000, 5_000) == Runway(
            RunwayStatus.BURNING, Decimal("3.0"), date(2027, 4, 24)
        )

    def test_rounds_down_to_a_tenth_of_a_month(self):
        assert calculate_baseline(11_999, 4_000, 4_000).months == Decimal("2.9")

    def test_does_not_round_burn_first(self):
        assert calculate_baseline(20_000, 6_000, 7_000, 7_000).months == Decimal("3.0")

    @pytest.mark.parametrize("net_outflows", [(-100, -200), (500, -500)])
    def test_is_cash_flow_positive_without_net_burn(self, net_outflows):
        assert calculate_baseline(1_000, *net_outflows) == Runway(RunwayStatus.CASH_FLOW_POSITIVE)

    @pytest.mark.parametrize("net_outflows", [(), (4_000,)])
    def test_needs_two_complete_months(self, net_outflows):
        assert calculate_baseline(1_000, *net_outflows) == Runway(RunwayStatus.NOT_ENOUGH_HISTORY)

    @pytest.mark.parametrize("cash", [0, -500])
    def test_ends_today_without_cash(self, cash):
        assert calculate_baseline(cash, 100, 100) == Runway(
            RunwayStatus.BURNING, Decimal("0.0"), TODAY
        )

    def test_has_no_date_beyond_a_century(self):
        runway = calculate_baseline("999999999999.99", "0.01", "0.01")

        assert (runway.months, runway.zero_date) == (Decimal("99999999999999.0"), None)


@pytest.mark.parametrize(
    ("start_date", "months", "expected"),
    [
        (date(2027, 1, 24), "10.8", date(2027, 12, 18)),
        (date(2027, 1, 31), "1.0", date(2027, 2, 28)),
        (date(2027, 1, 31), "1.5", date(2027, 3, 15)),
        (date(2027, 2, 1), "0.9", date(2027, 2, 26)),
    ],
)
def test_zero_date_adds_whole_months_then_part_of_the_next_step(start_date, months, expected):
    assert add_fractional_months(start_date, Decimal(months)) == expected


class TestWhatIf:
    def test_an_outflow_shortens_the_runway(self):
        assert calculate_what_if_months({1: -2_000}) == Decimal("2.5")

    def test_an_outflow_larger_than_the_remaining_cash_ends_the_runway_when_due(self):
        assert calculate_what_if_months({1: -10_000}) == Decimal("1.0")

    def test_an_inflow_extends_the_runway(self):
        assert calculate_what_if_months({2: 8_000}) == Decimal("5.0")

    def test_an_inflow_after_the_zero_point_changes_nothing(self):
        assert calculate_what_if_months({5: 8_000}) == Decimal("3.0")

    def test_an_inflow_due_at_the_zero_point_applies_first(self):
        assert calculate_what_if_months({3: 8_000}) == Decimal("5.0")

    def test_an_inflow_does_not_undo_an_earlier_shortfall(self):
        assert calculate_what_if_months({1: -10_000, 2: 50_000}) == Decimal("1.0")

    def test_an_inflow_this_month_covers_an_overdraft(self):
        assert calculate_what_if_months({0: 9_000}, cash=-1_000) == Decimal("2.0")

    @given(
        cash=st.integers(-5_000, 40_000),
        planned_changes=st.dictionaries(st.integers(0, 12), st.integers(-20_000, 20_000)),
    )
    def test_matches_a_simulation_in_tenths_of_a_month(self, cash, planned_changes):
        balance = cash + planned_changes.get(0, 0)
        elapsed_tenths = 0
        while balance >= 400:
            balance -= 400
            elapsed_tenths += 1
            if elapsed_tenths % 10 == 0:
                balance += planned_changes.get(elapsed_tenths // 10, 0)

        assert calculate_what_if_months(planned_changes, cash) * 10 == elapsed_tenths


class TestShortfallWhenCashFlowPositive:
    def test_names_the_month_in_which_an_outflow_takes_cash_below_zero(self):
        changes = {1: Decimal(-5_000), 3: Decimal(-8_001)}

        assert find_shortfall_offset(Decimal(10_000), Fraction(-1_000), changes) == 3

    def test_counts_the_surplus_earned_before_the_outflow(self):
        changes = {3: Decimal(-13_000)}

        assert find_shortfall_offset(Decimal(10_000), Fraction(-1_000), changes) is None
