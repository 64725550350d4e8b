import pytest

from cashvane.classification.rule_based import RuleBasedClassifier


@pytest.fixture
def owner(restaurant_owner, runtime):
    runtime.classifier = RuleBasedClassifier()
    return restaurant_owner


def review_transaction(owner, transaction, category_key):
    category_id = owner.get_category_id(category_key)
    response = owner.edit_transaction(
        transaction.id, category_id=category_id, review_state="reviewed"
    )
    return response.raise_for_status().json()


def correct_twice(owner, description, category_key):
    transactions = [owner.add_transaction(description) for _ in range(2)]
    for transaction in transactions:
        review_transaction(owner, transaction, category_key)
    return transactions


def undo_review(owner, transaction):
    fields = {"restore_automatic_category": True, "review_state": "unreviewed"}
    owner.edit_transaction(transaction.id, **fields).raise_for_status()


def list_rule_category_ids(owner):
    return [rule["category_id"] for rule in owner.get_json("/rules")["items"]]


def get_stored_category_id(owner, transaction):
    return owner.get_transaction(transaction.id)["category_id"]


def test_one_correction_creates_no_rule(owner):
    review_transaction(owner, owner.add_transaction("SQ *BLUE OAK 0412"), "marketing")
    assert list_rule_category_ids(owner) == []


def test_second_correction_of_a_merchant_reports_the_new_rule(owner):
    review_transaction(owner, owner.add_transaction("SQ *BLUE OAK 0412"), "marketing")
    result = review_transaction(owner, owner.add_transaction("SQ *BLUE OAK 0419"), "marketing")
    assert [rule["merchant_name"] for rule in result["created_rules"]] == ["Blue Oak"]


def test_correcting_one_transaction_twice_creates_no_rule(owner):
    transaction = owner.add_transaction("BLUE OAK")
    for category_key in ("marketing", "labor", "marketing"):
        review_transaction(owner, transaction, category_key)
    assert list_rule_category_ids(owner) == []


def test_corrections_to_different_categories_create_no_rule(owner):
    for category_key in ("marketing", "labor"):
        review_transaction(owner, owner.add_transaction("BLUE OAK"), category_key)
    assert list_rule_category_ids(owner) == []


def test_accepting_the_classifiers_suggestion_is_not_a_correction(owner):
    correct_twice(owner, "SYSCO FOOD SUPPLY", "food_cost")
    assert list_rule_category_ids(owner) == []


@pytest.mark.parametrize("description", ["CHECK 1043", "ATM DEPOSIT"])
def test_description_without_a_merchant_creates_no_rule(owner, description):
    correct_twice(owner, description, "marketing")
    assert list_rule_category_ids(owner) == []


def test_rule_wins_over_a_confident_classifier_on_a_later_import(owner):
    correct_twice(owner, "SYSCO FOOD SUPPLY", "beverage_cost")
    transaction = owner.add_transaction("SYSCO FOOD SUPPLY 0482")
    assert str(transaction.category_id) == owner.get_category_id("beverage_cost")


def test_rule_applies_to_the_merchants_unreviewed_rows(owner):
    unreviewed = owner.add_transaction("SYSCO FOOD SUPPLY")
    correct_twice(owner, "SYSCO FOOD SUPPLY", "beverage_cost")
    assert get_stored_category_id(owner, unreviewed) == owner.get_category_id("beverage_cost")


def test_rule_never_replaces_a_category_that_the_owner_set(owner):
    beverage_id = owner.get_category_id("beverage_cost")
    chosen = owner.add_transaction("COSTCO")
    owner.edit_transaction(chosen.id, category_id=beverage_id)
    correct_twice(owner, "COSTCO", "marketing")
    assert get_stored_category_id(owner, chosen) == beverage_id


def test_two_more_corrections_replace_the_rule(owner):
    correct_twice(owner, "BLUE OAK", "marketing")
    correct_twice(owner, "BLUE OAK", "labor")
    assert list_rule_category_ids(owner) == [owner.get_category_id("labor")]


def test_one_correction_does_not_bring_back_a_replaced_rule(owner):
    correct_twice(owner, "BLUE OAK", "marketing")
    correct_twice(owner, "BLUE OAK", "labor")
    review_transaction(owner, owner.add_transaction("BLUE OAK"), "marketing")
    assert list_rule_category_ids(owner) == [owner.get_category_id("labor")]


def test_undo_deletes_the_rule_that_the_correction_created(owner):
    undo_review(owner, correct_twice(owner, "BLUE OAK", "marketing")[-1])
    assert list_rule_category_ids(owner) == []


def test_undo_restores_the_rule_that_the_correction_replaced(owner):
    correct_twice(owner, "BLUE OAK", "marketing")
    undo_review(owner, correct_twice(owner, "BLUE OAK", "labor")[-1])
    assert list_rule_category_ids(owner) == [owner.get_category_id("marketing")]


def test_changing_a_rule_recategorizes_unreviewed_rows(owner):
    correct_twice(owner, "BLUE OAK", "marketing")
    unreviewed = owner.add_transaction("BLUE OAK")
    [rule] = owner.get_json("/rules")["items"]
    labor_id = owner.get_category_id("labor")
    owner.patch(f"/rules/{rule['id']}", json={"category_id": labor_id}).raise_for_status()
    assert get_stored_category_id(owner, unreviewed) == labor_id


def test_changing_a_rule_to_an_archived_category_does_not_assign_it(owner):
    transaction = owner.add_transaction("BLUE OAK")
    correct_twice(owner, "BLUE OAK", "marketing")
    [rule] = owner.get_json("/rules")["items"]
    archived_id = owner.get_category_id("labor")
    owner.patch(f"/categories/{archived_id}", json={"archived": True}).raise_for_status()

    owner.patch(f"/rules/{rule['id']}", json={"category_id": archived_id}).raise_for_status()

    assert get_stored_category_id(owner, transaction) != archived_id


def test_one_correction_does_not_bring_back_a_deleted_rule(owner):
    correct_twice(owner, "BLUE OAK", "marketing")
    [rule] = owner.get_json("/rules")["items"]
    owner.delete(f"/rules/{rule['id']}").raise_for_status()
    review_transaction(owner, owner.add_transaction("BLUE OAK"), "marketing")
    assert list_rule_category_ids(owner) == []


def test_review_becomes_the_suggestion_of_the_merchants_uncategorized_rows(owner):
    unreviewed = owner.add_transaction("BLUE OAK")
    review_transaction(owner, owner.add_transaction("BLUE OAK"), "marketing")
    row = owner.get_transaction(unreviewed.id)
    expected = (owner.get_category_id("marketing"), "owner_history")
    assert (row["suggested_category_id"], row["suggestion_reason"]) == expected


def test_one_exception_does_not_uncategorize_the_merchants_other_rows(owner):
    unreviewed = owner.add_transaction("SYSCO FOOD SUPPLY")
    review_transaction(owner, owner.add_transaction("SYSCO FOOD SUPPLY"), "marketing")
    assert get_stored_category_id(owner, unreviewed) == owner.get_category_id("food_cost")


def test_refund_is_suggested_the_category_of_the_merchants_charges(owner):
    review_transaction(owner, owner.add_transaction("BLUE OAK"), "marketing")
    refund = owner.add_transaction("BLUE OAK", amount="10")
    assert str(refund.suggested_category_id) == owner.get_category_id("marketing")


def test_undo_does_not_uncategorize_the_merchants_other_rows(owner):
    unreviewed, accepted, exception = (owner.add_transaction("SYSCO FOOD SUPPLY") for _ in range(3))
    review_transaction(owner, exception, "marketing")
    review_transaction(owner, accepted, "food_cost")
    undo_review(owner, accepted)
    assert get_stored_category_id(owner, unreviewed) == owner.get_category_id("food_cost")


def test_undo_of_a_rule_restores_the_automatic_category_of_the_merchants_rows(owner):
    unreviewed = owner.add_transaction("SYSCO FOOD SUPPLY")
    expected = owner.get_transaction(unreviewed.id)
    undo_review(owner, correct_twice(owner, "SYSCO FOOD SUPPLY", "marketing")[-1])
    assert owner.get_transaction(unreviewed.id) == expected


def test_undo_of_a_rule_restores_the_automatic_category_of_the_undone_row(owner):
    undone = correct_twice(owner, "SYSCO FOOD SUPPLY", "marketing")[-1]
    undo_review(owner, undone)
    assert get_stored_category_id(owner, undone) == owner.get_category_id("food_cost")


def test_undo_of_a_rule_restores_the_history_suggestion_of_an_unknown_merchant(owner):
    unreviewed = owner.add_transaction("BLUE OAK")
    undo_review(owner, correct_twice(owner, "BLUE OAK", "marketing")[-1])
    row = owner.get_transaction(unreviewed.id)
    expected = (None, owner.get_category_id("marketing"))
    assert (row["category_id"], row["suggested_category_id"]) == expected


def test_undo_does_not_categorize_a_row_that_had_no_category(owner):
    review_transaction(owner, owner.add_transaction("SYSCO FOOD SUPPLY"), "marketing")
    uncategorized = owner.add_transaction("SYSCO FOOD SUPPLY")
    review_transaction(owner, uncategorized, "marketing")
    undo_review(owner, uncategorized)
    assert get_stored_category_id(owner, uncategorized) is None
