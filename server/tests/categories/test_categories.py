import pytest

from cashvane.classification.interface import Suggestion, SuggestionReason

SYSCO = "Sysco food supply"


class ConstantClassifier:
    def __init__(self, confidence):
        self.confidence = confidence

    def classify_transaction(self, transaction):
        return Suggestion("food_cost", self.confidence, SuggestionReason.KNOWN_MERCHANT)


@pytest.fixture
def owner(restaurant_owner):
    return restaurant_owner


def create_category(owner, name, kind="expense"):
    return owner.post("/categories", json={"name": name, "kind": kind})


def update_category(owner, key, **fields):
    return owner.patch(f"/categories/{owner.get_category_id(key)}", json=fields)


def merge_category(owner, source_key, target_key):
    path = f"/categories/{owner.get_category_id(source_key)}/merge"
    return owner.post(path, json={"target_id": owner.get_category_id(target_key)})


def list_keys(owner):
    return [category["key"] for category in owner.get_json("/categories")["items"]]


@pytest.mark.parametrize(("confidence", "is_applied"), [(0.8, True), (0.79, False)])
def test_suggestion_is_applied_from_the_threshold(owner, runtime, confidence, is_applied):
    runtime.classifier = ConstantClassifier(confidence)
    assert (owner.add_transaction().category_id is not None) == is_applied


def test_created_category_is_listed(owner):
    category = create_category(owner, " 包裝材料 ").raise_for_status().json()
    assert owner.get_json("/categories")["items"][-1] == category | {"name": "包裝材料"}


def test_duplicate_name_is_refused_whatever_its_case(owner):
    create_category(owner, "Linen")
    assert create_category(owner, "LINEN").json()["code"] == "category_name_taken"


def test_category_past_the_limit_is_refused(owner, monkeypatch):
    monkeypatch.setattr("cashvane.categories.service.MAX_CATEGORY_COUNT", len(list_keys(owner)))
    assert create_category(owner, "Linen").json()["code"] == "category_limit_reached"


def test_renamed_system_category_still_receives_suggestions(owner):
    category = update_category(owner, "food_cost", name="Groceries").json()
    assert str(owner.add_transaction(SYSCO).category_id) == category["id"]


def test_archived_category_is_never_assigned(owner):
    update_category(owner, "food_cost", archived=True).raise_for_status()
    assert owner.add_transaction(SYSCO).suggested_category_id is None


def test_archiving_keeps_the_category_on_its_transactions(owner):
    row = owner.add_transaction(SYSCO)
    update_category(owner, "food_cost", archived=True).raise_for_status()
    assert owner.get_transaction(row.id)["category_id"] == str(row.category_id)


def test_restoring_categorizes_rows_that_arrived_meanwhile(owner):
    update_category(owner, "food_cost", archived=True)
    row = owner.add_transaction(SYSCO)
    category = update_category(owner, "food_cost", archived=False).json()
    assert owner.get_transaction(row.id)["category_id"] == category["id"]


def test_merge_moves_categories_and_suggestions(owner):
    row = owner.add_transaction(SYSCO)
    target_id = merge_category(owner, "food_cost", "beverage_cost").json()["id"]
    merged_row = owner.get_transaction(row.id)
    assert [merged_row["category_id"], merged_row["suggested_category_id"]] == [target_id] * 2


def test_merge_moves_rules(owner):
    for _ in range(2):
        row = owner.add_transaction(SYSCO)
        owner.edit_transaction(row.id, category_id=owner.get_category_id("labor"))
    target_id = merge_category(owner, "labor", "marketing").json()["id"]
    assert [rule["category_id"] for rule in owner.get_json("/rules")["items"]] == [target_id]


def test_later_classifier_results_follow_successive_merges(owner):
    merge_category(owner, "food_cost", "beverage_cost")
    target_id = merge_category(owner, "beverage_cost", "operating_expenses").json()["id"]
    assert str(owner.add_transaction(SYSCO).category_id) == target_id


def test_merged_category_is_not_listed(owner):
    merge_category(owner, "food_cost", "beverage_cost").raise_for_status()
    assert "food_cost" not in list_keys(owner)


@pytest.mark.parametrize("target_key", ["sales_income", "food_cost"])
def test_merge_into_another_kind_or_itself_is_refused(owner, target_key):
    assert merge_category(owner, "food_cost", target_key).json()["code"] == "category_merge_invalid"


def test_unused_category_can_be_deleted(owner):
    owner.delete(f"/categories/{owner.get_category_id('marketing')}").raise_for_status()
    assert "marketing" not in list_keys(owner)


def test_used_category_cannot_be_deleted(owner):
    row = owner.add_transaction(SYSCO)
    assert owner.delete(f"/categories/{row.category_id}").json()["code"] == "category_in_use"


def test_usage_counts_transactions(owner):
    rows = [owner.add_transaction(SYSCO) for _ in range(2)]
    expected_counts = {str(rows[0].category_id): 2}
    assert owner.get_json("/categories/usage")["transaction_counts"] == expected_counts
