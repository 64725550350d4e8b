"""After each kind of write, a report equals one that is computed without the cache."""

import pytest

from cashvane.report_cache import get_report_cache_key
from tests.fixtures.sync import build_checking, build_transaction

REPORT_PATHS = ("/home", "/runway", "/analysis", "/forecast", "/recurring-items")
MONTHLY_ROWS = [
    build_transaction(f"t{month}", "-900", f"2026-{month:02}-05", "ADOBE") for month in range(1, 7)
]


def edit_transaction(owner, bank):
    bank.edit_row("t5", is_one_time=True)


def rename_category(owner, bank):
    owner.patch(f"/categories/{owner.get_category_id('software')}", json={"name": "Tools"})


def merge_category(owner, bank):
    body = {"target_id": owner.get_category_id("travel")}
    owner.post(f"/categories/{owner.get_category_id('software')}/merge", json=body)


def change_base_currency(owner, bank):
    owner.patch("/profile", json={"base_currency": "EUR"})


def add_planned_item(owner, bank):
    owner.post("/planned-items", json={"label": "Oven", "month": "2026-07", "amount": "-500"})


def sync_new_balance(owner, bank):
    bank.login.update_account("checking", balance="5000")
    bank.sync()


def remove_connection(owner, bank):
    bank.remove()


def load_reports(owner):
    return [owner.get_json(path) for path in REPORT_PATHS]


@pytest.mark.parametrize(
    "write_data",
    [
        edit_transaction,
        rename_category,
        merge_category,
        change_base_currency,
        add_planned_item,
        sync_new_balance,
        remove_connection,
    ],
)
def test_write_invalidates_the_cached_reports(owner, runtime, connect_bank, write_data):
    bank = connect_bank(build_checking(*MONTHLY_ROWS))
    previous_reports = load_reports(owner)

    write_data(owner, bank)

    current_reports = load_reports(owner)
    runtime.redis.delete(get_report_cache_key(runtime, owner.id))
    assert previous_reports != current_reports == load_reports(owner)


def test_cached_report_ends_with_the_owners_day(create_owner, clock):
    owner = create_owner(time_zone="Asia/Taipei")
    owner.get_json("/runway")

    clock.advance(hours=4)

    assert owner.get_json("/runway")["today"] == "2026-06-16"
