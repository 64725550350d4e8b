import pytest

from cashvane.planning.service import MAX_PLANNED_ITEMS

OVEN = {"label": "New oven", "month": "2026-09", "amount": "-15000.50"}
OVEN_WITH_CLIENT_ID = OVEN | {"client_id": "1b4e28ba-2fa1-41d2-883f-0016d3cca427"}


@pytest.fixture
def item_path(owner):
    return f"/planned-items/{owner.post('/planned-items', json=OVEN).json()['id']}"


def list_items(owner):
    return owner.get_json("/planned-items")["items"]


def test_creates_an_item_in_the_base_currency(owner):
    response = owner.post("/planned-items", json=OVEN)

    assert response.status_code == 201
    assert list_items(owner) == [{"id": response.json()["id"], "currency": "USD", **OVEN}]


def test_lists_items_by_month(owner):
    for month in ("2026-09", "2026-07"):
        owner.post("/planned-items", json=OVEN | {"month": month})

    assert [item["month"] for item in list_items(owner)] == ["2026-07", "2026-09"]


def test_updates_an_item(owner, item_path):
    grant = {"label": "Grant", "month": "2026-10", "amount": "800.00"}

    owner.put(item_path, json=grant).raise_for_status()

    assert list_items(owner)[0].items() >= grant.items()


def test_an_item_keeps_its_currency_when_the_base_currency_changes(owner, item_path):
    owner.patch("/profile", json={"base_currency": "TWD"}).raise_for_status()

    assert owner.put(item_path, json=OVEN).json()["currency"] == "USD"


def test_deletes_an_item(owner, item_path):
    assert owner.delete(item_path).status_code == 204
    assert list_items(owner) == []


def test_another_users_item_does_not_exist(other_owner, item_path):
    assert other_owner.put(item_path, json=OVEN).status_code == 404
    assert other_owner.delete(item_path).status_code == 404
    assert list_items(other_owner) == []


@pytest.mark.parametrize(
    "fields",
    [
        {"label": "  "},
        {"label": "x" * 81},
        {"month": "2026-09-01"},
        {"amount": "0"},
        {"amount": "1.005"},
        {"amount": "1e12"},
        {"amount": "NaN"},
    ],
)
def test_refuses_invalid_fields(owner, fields):
    assert owner.post("/planned-items", json=OVEN | fields).status_code == 422


def test_refuses_an_item_past_the_limit(owner):
    for _ in range(MAX_PLANNED_ITEMS):
        owner.post("/planned-items", json=OVEN).raise_for_status()

    assert owner.post("/planned-items", json=OVEN).json()["code"] == "planned_item_limit_reached"


def test_retry_creates_no_second_item(owner):
    first, retry = (owner.post("/planned-items", json=OVEN_WITH_CLIENT_ID) for _ in range(2))

    assert list_items(owner) == [first.json()] == [retry.json()]


def test_retry_with_changed_fields_updates_the_item(owner):
    owner.post("/planned-items", json=OVEN_WITH_CLIENT_ID).raise_for_status()

    owner.post("/planned-items", json=OVEN_WITH_CLIENT_ID | {"amount": "-9.00"}).raise_for_status()

    assert [item["amount"] for item in list_items(owner)] == ["-9.00"]


def test_retry_succeeds_at_the_limit(owner, monkeypatch):
    monkeypatch.setattr("cashvane.planning.service.MAX_PLANNED_ITEMS", 1)
    owner.post("/planned-items", json=OVEN_WITH_CLIENT_ID).raise_for_status()

    assert owner.post("/planned-items", json=OVEN_WITH_CLIENT_ID).status_code == 201


def test_equal_items_without_a_client_id_stay_separate(owner):
    for _ in range(2):
        owner.post("/planned-items", json=OVEN).raise_for_status()

    assert len(list_items(owner)) == 2


def test_two_users_can_send_the_same_client_id(owner, other_owner):
    first = owner.post("/planned-items", json=OVEN_WITH_CLIENT_ID)

    second = other_owner.post("/planned-items", json=OVEN_WITH_CLIENT_ID | {"label": "Van"})

    assert (list_items(owner), list_items(other_owner)) == ([first.json()], [second.json()])
