"""Rules and corrections on rows that arrive through a sync, with the production classifier."""

import pytest

from cashvane.classification.rule_based import RuleBasedClassifier
from tests.fixtures.sync import build_checking, build_transaction


@pytest.fixture
def owner(restaurant_owner, runtime):
    runtime.classifier = RuleBasedClassifier()
    return restaurant_owner


def build_costco_row(index):
    return build_transaction(f"t{index}", text=f"COSTCO WHSE #048{index}")


@pytest.fixture
def bank(connect_bank):
    return connect_bank(build_checking(*map(build_costco_row, (1, 2, 3))))


# The classifier's uncertain suggestion is food_cost, so only marketing creates a rule.
@pytest.mark.parametrize("category_key", ["food_cost", "marketing"])
@pytest.mark.parametrize("review_state", ["unreviewed", "reviewed"])
def test_two_equal_choices_categorize_a_later_row_and_leave_the_exception(
    owner, bank, category_key, review_state
):
    exception_id, usual_id = map(owner.get_category_id, ("beverage_cost", category_key))
    for reference, category_id in (("t1", exception_id), ("t2", usual_id), ("t3", usual_id)):
        bank.edit_row(reference, category_id=category_id, review_state=review_state)
    bank.login.put_transactions("checking", [build_costco_row(4)])

    bank.sync()
    bank.sync()

    rows = bank.load_rows()
    assert (str(rows["t1"].category_id), str(rows["t4"].category_id)) == (exception_id, usual_id)


def test_accepting_a_suggestion_from_the_owners_history_is_a_correction(owner, bank):
    marketing_id = owner.get_category_id("marketing")
    bank.edit_row("t1", category_id=marketing_id, review_state="reviewed")
    suggested_id = str(bank.load_rows()["t2"].suggested_category_id)

    bank.edit_row("t2", category_id=suggested_id, review_state="reviewed")

    assert [rule["category_id"] for rule in owner.get_json("/rules")["items"]] == [marketing_id]


def test_rule_for_an_archived_category_is_not_applied(owner, bank):
    marketing_id = owner.get_category_id("marketing")
    bank.edit_row("t1", category_id=marketing_id)
    bank.edit_row("t2", category_id=marketing_id)
    owner.patch(f"/categories/{marketing_id}", json={"archived": True}).raise_for_status()
    bank.login.put_transactions("checking", [build_costco_row(4)])

    bank.sync()

    assert bank.load_rows()["t4"].category_id is None
