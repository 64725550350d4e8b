import pytest


def list_descriptions(owner, **filters):
    return [row["description"] for row in owner.list_transactions(**filters)]


def test_rows_are_newest_first(owner):
    owner.add_transaction("OLD", posted_date="2026-05-01")
    owner.add_transaction("NEW", posted_date="2026-06-01")
    assert list_descriptions(owner) == ["NEW", "OLD"]


def test_amount_is_a_decimal_string(owner):
    owner.add_transaction(amount="-1284.50")
    assert owner.list_transactions()[0]["amount"] == "-1284.50"


def test_pages_cover_rows_of_one_day_exactly_once(owner):
    expected_ids = sorted(str(owner.add_transaction().id) for _ in range(5))
    page = owner.get_json("/transactions", limit=2)
    rows = page["items"]
    while page["next_cursor"]:
        page = owner.get_json("/transactions", limit=2, cursor=page["next_cursor"])
        rows += page["items"]
    assert sorted(row["id"] for row in rows) == expected_ids


@pytest.mark.parametrize(
    "parameters", [{"cursor": "x"}, {"limit": 201}, {"month": "2026-13"}, {"search": "a\0"}]
)
def test_invalid_parameter_is_refused(owner, parameters):
    assert owner.get("/transactions", params=parameters).status_code == 422


def test_month_filter_includes_the_first_and_last_day(owner):
    for day in ("2026-04-30", "2026-05-01", "2026-05-31", "2026-06-01"):
        owner.add_transaction(day, posted_date=day)
    assert list_descriptions(owner, month="2026-05") == ["2026-05-31", "2026-05-01"]


def test_account_filter(owner):
    savings = owner.add_account(name="Savings")
    owner.add_transaction("IN SAVINGS", account=savings)
    owner.add_transaction("IN CHECKING")
    assert list_descriptions(owner, account=str(savings.id)) == ["IN SAVINGS"]


def test_category_filter(owner):
    owner.add_transaction("TRIP", category_key="travel")
    owner.add_transaction("LUNCH", category_key="meals")
    assert list_descriptions(owner, category=owner.get_category_id("travel")) == ["TRIP"]


def test_review_filter_leaves_out_reviewed_rows_and_transfers(owner):
    owner.add_transaction("OPEN")
    owner.add_transaction("DONE", review_state="reviewed")
    owner.add_transaction("MOVED", is_transfer=True)
    assert list_descriptions(owner, review="unreviewed") == ["OPEN"]


def test_spend_filter_includes_a_refund(owner):
    owner.add_transaction("REFUND", amount="150", category_key="travel")
    owner.add_transaction("DEPOSIT", amount="150", category_id=None)
    assert list_descriptions(owner, flow="spend") == ["REFUND"]


def test_spend_filter_leaves_out_pending_rows_and_transfers(owner):
    owner.add_transaction(pending=True)
    owner.add_transaction(is_transfer=True)
    assert list_descriptions(owner, flow="spend") == []


@pytest.mark.parametrize(
    ("description", "search"),
    [
        ("Blue Oak Cafe", "OAK c"),
        ("ＰＣＨＯＭＥ購物", "pchome"),
        ("大台北瓦斯", "瓦斯"),
        ("A  B", "a b"),
    ],
)
def test_search_ignores_case_width_and_spacing(owner, description, search):
    owner.add_transaction(description)
    owner.add_transaction("UNRELATED")
    assert list_descriptions(owner, search=search) == [description]


@pytest.mark.parametrize("character", ["%", "_", "\\", "/", "％"])
def test_search_treats_pattern_characters_literally(owner, character):
    owner.add_transaction(f"10{character} OFF")
    owner.add_transaction("100 OFF")
    assert list_descriptions(owner, search=f"10{character}") == [f"10{character} OFF"]


def test_review_queue_counts_unreviewed_rows(owner):
    owner.add_transaction()
    owner.add_transaction(review_state="reviewed")
    owner.add_transaction(is_transfer=True)
    assert owner.get_json("/review")["unreviewed_count"] == 1


def test_review_queue_names_the_confident_rows(restaurant_owner):
    confident = restaurant_owner.add_transaction("Sysco food supply")
    restaurant_owner.add_transaction("CHECK 1043")
    assert restaurant_owner.get_json("/review")["confident_ids"] == [str(confident.id)]
