"""The worker computes the forecast ahead of requests."""

import pytest
from sqlalchemy import text

from cashvane.database import acquire_transaction_lock
from cashvane.events.channels import get_event_channel
from cashvane.events.schemas import ChangeEvent, Resource
from cashvane.forecast import inputs, stored_results
from cashvane.forecast.models import StoredForecast
from cashvane.jobs import JobName
from cashvane.report_cache import get_report_cache_key
from cashvane.unit_of_work import open_session
from tests.fixtures.sync import build_checking, build_transaction, load_table

RENT_ROWS = [
    build_transaction(f"t{month}", "-900", f"2026-{month:02}-05", "OAK RENT")
    for month in range(1, 7)
]


@pytest.fixture
def bank(connect_bank):
    return connect_bank(build_checking(*RENT_ROWS))


@pytest.fixture
def computations(bank, monkeypatch):
    """One element per computation after the first sync, by the API or by the worker."""
    computations = []
    compute_result = stored_results.compute_result

    def record_computation(context, forecast_inputs):
        computations.append(context.today)
        return compute_result(context, forecast_inputs)

    monkeypatch.setattr(stored_results, "compute_result", record_computation)
    return computations


@pytest.fixture
def list_events(owner, runtime, bank):
    with runtime.redis.pubsub() as subscription:
        subscription.subscribe(get_event_channel(runtime.settings, owner.id))
        subscription.get_message(timeout=5)

        def list_events():
            messages = iter(lambda: subscription.get_message(timeout=0.1), None)
            return [ChangeEvent.model_validate_json(each["data"]).resources for each in messages]

        yield list_events


def execute_statement(runtime, statement):
    with runtime.engine.begin() as connection:
        connection.execute(text(statement))


def read_reports(owner):
    """Read past the report cache."""
    owner.runtime.redis.delete(get_report_cache_key(owner.runtime, owner.id))
    return [owner.get_json("/forecast"), owner.get_json("/recurring-items")]


def test_a_read_after_a_sync_computes_nothing(owner, computations):
    forecast, _ = read_reports(owner)

    assert (forecast["recurring_item_count"], computations) == (1, [])


def test_a_stored_result_equals_a_computed_one(owner, runtime, bank):
    stored_reports = read_reports(owner)

    execute_statement(runtime, "DELETE FROM stored_forecasts")

    assert read_reports(owner) == stored_reports


def test_a_note_computes_nothing(owner, bank, worker, computations):
    bank.edit_row("t6", note="Paid")
    worker.run_jobs()

    read_reports(owner)

    assert computations == []


def test_a_sync_without_changes_computes_nothing(bank, clock, computations):
    clock.advance(hours=4)

    bank.sync()

    assert computations == []


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE transactions SET is_one_time = true",
        "UPDATE accounts SET current_balance = 1",
        "UPDATE accounts SET name = 'Renamed'",
        "UPDATE accounts SET currency = 'EUR'",
        "UPDATE profiles SET base_currency = 'EUR'",
        "UPDATE profiles SET time_zone = 'Pacific/Kiritimati'",
        "UPDATE connections SET last_synced_at = '2026-06-10'",
        "DELETE FROM connections",
    ],
)
def test_a_read_before_the_job_has_the_change(owner, runtime, bank, statement):
    previous_reports = read_reports(owner)

    execute_statement(runtime, statement)

    assert read_reports(owner) != previous_reports


def test_a_read_before_the_job_has_a_dismissal(owner, bank):
    (item,) = owner.get_json("/recurring-items")["items"]

    owner.put(f"/recurring-items/{item['key']}/dismissal").raise_for_status()

    assert owner.get_json("/forecast")["dismissed_item_count"] == 1


def test_the_result_of_another_release_is_not_used(owner, computations, monkeypatch):
    monkeypatch.setattr(inputs, "VERSION", "0.0.0")

    owner.get_json("/forecast")

    assert len(computations) == 1


def test_a_read_without_a_stored_result_requests_one(owner, runtime, bank, worker):
    execute_statement(runtime, "DELETE FROM stored_forecasts")

    owner.get_json("/forecast")

    assert worker.take_all_jobs() == [(JobName.REFRESH_FORECAST, [str(owner.id)])]


def test_a_new_result_sends_an_event(bank, worker, list_events):
    bank.edit_row("t6", is_one_time=True)

    worker.run_jobs()

    assert list_events() == [[Resource.TRANSACTIONS], [Resource.FORECAST]]


def test_an_unchanged_result_sends_no_event(bank, worker, list_events):
    bank.edit_row("t6", note="Paid")

    worker.run_jobs()

    assert list_events() == [[Resource.TRANSACTIONS]]


@pytest.mark.parametrize(("hours", "job_count"), [(3, 0), (8, 1)])
def test_the_scheduler_requests_a_result_after_the_owners_midnight(
    create_owner, worker, clock, hours, job_count
):
    create_owner(time_zone="Asia/Taipei")
    worker.run_jobs()
    clock.advance(hours=hours)

    worker.celery.tasks[JobName.ENQUEUE_DUE_JOBS]()

    assert len(worker.take_all_jobs()) == job_count


def test_the_scheduler_requests_a_result_only_once(bank, worker, clock):
    clock.advance(days=1)

    worker.celery.tasks[JobName.ENQUEUE_DUE_JOBS]()
    worker.celery.tasks[JobName.ENQUEUE_DUE_JOBS]()

    assert [name for name, _ in worker.take_all_jobs()].count(JobName.REFRESH_FORECAST) == 1


def test_a_job_that_finds_another_running_is_enqueued_again(owner, runtime, bank, worker):
    with open_session(runtime) as session:
        acquire_transaction_lock(session, f"forecast:{owner.id}")

        worker.celery.tasks[JobName.REFRESH_FORECAST](str(owner.id))

    assert worker.take_all_jobs() == [(JobName.REFRESH_FORECAST, [str(owner.id)])]


def test_removing_a_connection_deletes_the_result_without_a_job(runtime, bank):
    bank.remove()

    assert load_table(runtime, StoredForecast) == []


def test_removing_an_imported_account_deletes_the_result_without_a_job(owner, runtime, bank):
    owner.delete(f"/accounts/{owner.add_account().id}").raise_for_status()

    assert load_table(runtime, StoredForecast) == []


def write_during_the_job(owner, monkeypatch, statement):
    compute_result = stored_results.compute_result

    def write_then_compute(context, forecast_inputs):
        execute_statement(owner.runtime, statement)
        return compute_result(context, forecast_inputs)

    with monkeypatch.context() as patch:
        patch.setattr(stored_results, "compute_result", write_then_compute)
        stored_results.refresh_forecast(owner.runtime, owner.id)


def test_a_write_during_the_job_is_not_stored_under_the_old_digest(
    owner, runtime, bank, monkeypatch
):
    execute_statement(runtime, "UPDATE transactions SET amount = -800")
    write_during_the_job(owner, monkeypatch, "UPDATE transactions SET is_one_time = true")

    execute_statement(runtime, "UPDATE transactions SET is_one_time = false")

    assert owner.get_json("/forecast")["recurring_item_count"] == 1


def test_a_user_who_is_deleted_during_the_job_gets_no_result(owner, runtime, bank, monkeypatch):
    execute_statement(runtime, "UPDATE transactions SET amount = -800")

    write_during_the_job(owner, monkeypatch, "DELETE FROM users")

    assert load_table(runtime, StoredForecast) == []
