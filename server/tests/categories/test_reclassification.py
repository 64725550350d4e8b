"""A change of business type with more unreviewed rows than one batch."""

import pytest

from cashvane.categories import reclassification
from cashvane.classification.rule_based import RuleBasedClassifier
from cashvane.jobs import JobName
from tests.fixtures.sync import build_card, build_checking, build_transaction

POSTED_DATES = ("2026-06-05", "2026-06-04", "2026-06-04", "2026-06-04", "2026-06-01")


@pytest.fixture(autouse=True)
def use_small_batches(monkeypatch):
    monkeypatch.setattr(reclassification, "BATCH_ROW_COUNT", 2)


@pytest.fixture
def rows(owner):
    """Rows that are `inventory` for a general business and `food_cost` for a restaurant."""
    return [owner.add_transaction("SYSCO", posted_date=day) for day in POSTED_DATES]


def change_business_type(owner, business_type="hospitality"):
    owner.patch("/profile", json={"business_type": business_type}).raise_for_status()


def list_category_keys(owner):
    """Return each row's category key, newest first."""
    keys = {category["id"]: category["key"] for category in owner.get_json("/categories")["items"]}
    return [keys[row["category_id"]] for row in owner.list_transactions()]


def test_request_reclassifies_the_newest_batch(owner, rows):
    change_business_type(owner)

    assert list_category_keys(owner) == ["food_cost"] * 2 + ["inventory"] * 3


def test_jobs_reclassify_the_remaining_rows(owner, rows, worker):
    change_business_type(owner)

    worker.run_jobs()

    assert list_category_keys(owner) == ["food_cost"] * 5


def test_jobs_invalidate_the_cached_reports(owner, rows, worker):
    change_business_type(owner)
    owner.get_json("/home")

    worker.run_jobs()

    [top_category] = owner.get_json("/home")["top_categories"]
    assert top_category["category"]["key"] == "food_cost"


def test_scheduler_enqueues_a_lost_job_again(owner, rows, worker, clock):
    change_business_type(owner)
    worker.take_jobs()

    clock.advance(seconds=31)
    worker.run_scheduler()

    assert list_category_keys(owner) == ["food_cost"] * 5


def test_scheduler_enqueues_nothing_after_the_last_batch(owner, rows, worker, clock):
    change_business_type(owner)
    worker.run_jobs()

    clock.advance(hours=1)
    worker.celery.tasks[JobName.ENQUEUE_DUE_JOBS]()

    assert worker.take_jobs() == []


def test_second_change_restarts_at_the_newest_row(owner, rows, worker):
    change_business_type(owner)
    [(name, arguments)] = worker.take_jobs()
    worker.celery.tasks[name](*arguments)

    change_business_type(owner, "general")
    worker.run_jobs()

    assert list_category_keys(owner) == ["inventory"] * 5


def test_category_that_the_owner_sets_meanwhile_stays(owner, rows, worker):
    change_business_type(owner)
    expected_id = owner.get_category_id("labor")
    owner.edit_transaction(rows[-1].id, category_id=expected_id).raise_for_status()

    worker.run_jobs()

    assert owner.get_transaction(rows[-1].id)["category_id"] == expected_id


def test_job_of_a_deleted_user_enqueues_nothing(owner, rows, runtime, worker):
    change_business_type(owner)
    worker.take_jobs()
    owner.delete("/account").raise_for_status()

    reclassification.continue_reclassification(runtime, owner.id)

    assert worker.take_jobs() == []


def test_last_batch_recomputes_transfers(owner, runtime, connect_bank, worker):
    runtime.classifier = RuleBasedClassifier()
    connect_bank(
        build_checking(build_transaction("out", "-500", "2026-06-03", "VALLEY PRODUCE")),
        build_card(build_transaction("in", "500", "2026-06-04", "PAYMENT RECEIVED")),
    )
    assert [row["is_transfer"] for row in owner.list_transactions()] == [True, True]

    change_business_type(owner)
    worker.run_jobs()

    assert [row["is_transfer"] for row in owner.list_transactions()] == [False, False]
