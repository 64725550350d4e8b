from datetime import date, timedelta
from decimal import Decimal
from itertools import product
from uuid import uuid4

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from cashvane.transfers.matching import TransferCandidate, find_transfer_pairs

CHECKING, SAVINGS, CARD = uuid4(), uuid4(), uuid4()


def build_candidate(account_id, amount, day, currency="USD"):
    posted_date = date(2026, 3, 1) + timedelta(days=day)
    return TransferCandidate(uuid4(), account_id, currency, posted_date, Decimal(amount))


def build_pair_ids(first, second):
    return {first.id: second.id, second.id: first.id}


@pytest.mark.parametrize("distance", [-3, -1, 0, 1, 3])
def test_opposite_amounts_at_most_three_days_apart_pair(distance):
    outflow = build_candidate(CHECKING, "-500", 0)
    inflow = build_candidate(CARD, "500.00", distance)

    assert find_transfer_pairs([outflow, inflow]) == build_pair_ids(outflow, inflow)


@pytest.mark.parametrize(
    "other",
    [
        pytest.param(build_candidate(CARD, "500", 4), id="four days later"),
        pytest.param(build_candidate(CARD, "500", -4), id="four days earlier"),
        pytest.param(build_candidate(CHECKING, "500", 0), id="same account"),
        pytest.param(build_candidate(CARD, "500", 0, "EUR"), id="other currency"),
        pytest.param(build_candidate(CARD, "499.99", 0), id="other amount"),
        pytest.param(build_candidate(CARD, "-500", 0), id="same sign"),
    ],
)
def test_rows_that_break_a_condition_do_not_pair(other):
    assert find_transfer_pairs([build_candidate(CHECKING, "-500", 0), other]) == {}


def test_zero_amounts_do_not_pair():
    candidates = [build_candidate(CHECKING, "0", 0), build_candidate(CARD, "0", 0)]

    assert find_transfer_pairs(candidates) == {}


def test_closest_date_pairs_first():
    earlier = build_candidate(CHECKING, "-500", 0)
    closer = build_candidate(CHECKING, "-500", 2)
    inflow = build_candidate(CARD, "500", 3)

    assert find_transfer_pairs([earlier, closer, inflow]) == build_pair_ids(closer, inflow)


def test_inflow_after_the_outflow_wins_a_tie():
    outflow = build_candidate(CHECKING, "-500", 1)
    before = build_candidate(CARD, "500", 0)
    after = build_candidate(CARD, "500", 2)

    assert find_transfer_pairs([outflow, before, after]) == build_pair_ids(outflow, after)


def test_current_pair_wins_a_tie():
    outflow = build_candidate(CHECKING, "-500", 1)
    current = build_candidate(CARD, "500", 0)._replace(pair_id=outflow.id)
    other = build_candidate(SAVINGS, "500", 2)

    pair_ids = find_transfer_pairs([outflow._replace(pair_id=current.id), current, other])

    assert pair_ids == build_pair_ids(outflow, current)


def can_pair(first, second):
    return (
        first.amount == -second.amount
        and first.account_id != second.account_id
        and abs((first.posted_date - second.posted_date).days) <= 3
    )


candidate_lists = st.lists(
    st.builds(
        build_candidate,
        st.sampled_from([CHECKING, SAVINGS, CARD]),
        st.sampled_from([-20, -10, 10, 20]),
        st.integers(0, 9),
    ),
    max_size=20,
)


@settings(derandomize=True, database=None, deadline=None)
@given(candidate_lists)
def test_every_pair_is_valid_and_one_to_one(candidates):
    candidates_by_id = {candidate.id: candidate for candidate in candidates}

    pair_ids = find_transfer_pairs(candidates)

    for row_id, pair_id in pair_ids.items():
        assert pair_ids[pair_id] == row_id
        assert can_pair(candidates_by_id[row_id], candidates_by_id[pair_id])


@settings(derandomize=True, database=None, deadline=None)
@given(candidate_lists)
def test_no_possible_pair_is_left_unmatched(candidates):
    pair_ids = find_transfer_pairs(candidates)

    unpaired = [candidate for candidate in candidates if candidate.id not in pair_ids]
    assert not any(can_pair(first, second) for first, second in product(unpaired, repeat=2))


@settings(derandomize=True, database=None, deadline=None)
@given(candidate_lists)
def test_matching_again_changes_no_pair(candidates):
    pair_ids = find_transfer_pairs(candidates)

    paired = [candidate._replace(pair_id=pair_ids.get(candidate.id)) for candidate in candidates]
    assert find_transfer_pairs(paired) == pair_ids
