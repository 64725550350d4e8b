import pytest

from cashvane.categories.taxonomy import GENERAL_KEYS, RESTAURANT_KEYS


def list_active_keys(owner):
    categories = owner.get_json("/categories")["items"]
    return tuple(category["key"] for category in categories if not category["archived"])


def test_onboarding_defaults_to_usd_and_a_three_month_window(owner):
    profile = owner.get_json("/profile")
    assert (profile["base_currency"], profile["burn_window_months"]) == ("USD", 3)


@pytest.mark.parametrize(
    ("business_type", "expected_keys"),
    [("general", GENERAL_KEYS), ("freelance", GENERAL_KEYS), ("hospitality", RESTAURANT_KEYS)],
)
def test_onboarding_seeds_the_category_set(create_owner, business_type, expected_keys):
    assert list_active_keys(create_owner(business_type=business_type)) == expected_keys


def test_repeated_onboarding_adds_no_categories(owner):
    body = {"business_name": "Again", "business_type": "general"}
    owner.put("/profile", json=body).raise_for_status()
    assert list_active_keys(owner) == GENERAL_KEYS


def test_update_changes_only_the_given_fields(owner):
    previous_profile = owner.get_json("/profile")
    owner.patch("/profile", json={"language": "zh-Hant"}).raise_for_status()
    assert owner.get_json("/profile") == previous_profile | {"language": "zh-Hant"}


@pytest.mark.parametrize(
    "fields",
    [
        {"business_name": "   "},
        {"business_name": "x" * 81},
        {"business_name": "a\0b"},
        {"time_zone": "../etc"},
        {"burn_window_months": 4},
        {"base_currency": "XXX"},
        {"unknown_field": 1},
    ],
)
def test_invalid_update_is_refused(owner, fields):
    assert owner.patch("/profile", json=fields).status_code == 422


def test_changing_business_type_replaces_the_unused_set(owner):
    owner.patch("/profile", json={"business_type": "hospitality"}).raise_for_status()
    assert list_active_keys(owner) == RESTAURANT_KEYS


def test_changing_business_type_back_restores_the_set(owner):
    for business_type in ("hospitality", "general"):
        owner.patch("/profile", json={"business_type": business_type}).raise_for_status()
    assert list_active_keys(owner) == GENERAL_KEYS


def test_key_in_both_sets_stays_one_category(owner):
    utilities_id = owner.get_category_id("utilities")
    owner.patch("/profile", json={"business_type": "hospitality"}).raise_for_status()
    assert owner.get_category_id("utilities") == utilities_id


def test_changing_business_type_keeps_a_used_category_active(owner):
    owner.add_transaction(category_key="travel", review_state="reviewed")
    owner.patch("/profile", json={"business_type": "hospitality"}).raise_for_status()
    assert "travel" in list_active_keys(owner)


def test_changing_business_type_recomputes_unreviewed_rows(owner):
    transaction = owner.add_transaction("Sysco food supply")
    owner.patch("/profile", json={"business_type": "hospitality"}).raise_for_status()
    expected_id = owner.get_category_id("food_cost")
    assert owner.get_transaction(transaction.id)["category_id"] == expected_id


def test_changing_business_type_keeps_reviewed_rows(owner):
    row = owner.add_transaction("Sysco food supply", category_key="meals", review_state="reviewed")
    owner.patch("/profile", json={"business_type": "hospitality"}).raise_for_status()
    assert owner.get_transaction(row.id)["category_id"] == owner.get_category_id("meals")


def test_deleting_the_account_revokes_the_token(owner):
    owner.add_transaction()
    owner.delete("/account").raise_for_status()
    assert owner.get("/profile").status_code == 401


def test_changing_business_type_keeps_the_target_of_a_merged_shared_key_active(owner):
    body = {"target_id": owner.get_category_id("rent")}
    utilities_id = owner.get_category_id("utilities")
    owner.post(f"/categories/{utilities_id}/merge", json=body).raise_for_status()
    owner.patch("/profile", json={"business_type": "hospitality"}).raise_for_status()
    assert "rent" in list_active_keys(owner)
