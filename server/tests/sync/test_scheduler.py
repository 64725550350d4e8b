import socket
from datetime import timedelta

from cashvane.jobs import JobName, create_celery
from dev.fake_bank.schemas import Faults
from tests.fixtures.sync import build_transaction


def list_due_jobs(worker):
    worker.celery.tasks[JobName.ENQUEUE_DUE_JOBS]()
    return worker.take_jobs()


def test_every_periodic_job_is_registered(worker):
    scheduled_names = {entry["task"] for entry in worker.celery.conf.beat_schedule.values()}

    assert scheduled_names == {JobName.ENQUEUE_DUE_JOBS, JobName.DELETE_EXPIRED_ROWS}
    assert scheduled_names <= worker.celery.tasks.keys()


def test_connection_syncs_by_itself_within_four_hours(connect_bank, worker, clock):
    bank = connect_bank()
    bank.login.put_transactions("checking", [build_transaction("t1")])
    clock.advance(hours=4)

    worker.run_scheduler()

    assert bank.load_rows().keys() == {"t1"}


def test_recently_synced_connection_is_not_due(connect_bank, worker, clock):
    connect_bank()
    clock.advance(hours=3, minutes=30)

    assert list_due_jobs(worker) == []


def test_connections_synced_together_are_scheduled_apart(connect_bank, create_owner):
    banks = [connect_bank(owner=create_owner()) for _ in range(4)]

    due_times = [bank.load_connection().next_sync_at for bank in banks]

    assert max(due_times) - min(due_times) > timedelta(seconds=1)


def test_connection_in_error_is_tried_again_on_schedule(connect_bank, worker, clock):
    bank = connect_bank()
    bank.login.set_faults(Faults(failure_count=1, retry_after_seconds=3600))
    bank.sync()
    clock.advance(hours=4)

    worker.run_scheduler()

    assert bank.get_status() == "active"


def test_connection_that_needs_reauthentication_is_not_scheduled(connect_bank, worker, clock):
    connect_bank().expire_consent()
    clock.advance(days=30)

    assert list_due_jobs(worker) == []


def test_first_sync_lost_from_redis_is_enqueued_again(create_bank, worker):
    bank = create_bank()
    bank.create_connection()
    worker.take_jobs()

    worker.run_scheduler()

    assert bank.get_status() == "active"


def test_refresh_requested_while_redis_is_unresponsive_runs_when_it_returns(
    connect_bank, worker, runtime, monkeypatch
):
    bank = connect_bank()
    with socket.create_server(("127.0.0.1", 0)) as listener, monkeypatch.context() as patch:
        redis_url = f"redis://127.0.0.1:{listener.getsockname()[1]}"
        celery = create_celery(runtime.settings.model_copy(update={"redis_url": redis_url}))
        patch.setattr(runtime, "celery", celery)
        bank.request_refresh()

    worker.run_scheduler()

    assert bank.login.get_status().sync_count == 2


def test_duplicate_job_does_not_read_the_bank_again(connect_bank, worker):
    bank = connect_bank()

    worker.celery.tasks[JobName.SYNC_CONNECTION](bank.connection_id)

    assert bank.login.get_status().sync_count == 1


def test_requested_sync_runs_on_a_worker_whose_clock_is_behind(connect_bank, worker, clock):
    bank = connect_bank()
    bank.request_refresh()
    clock.advance(seconds=-5)

    worker.run_jobs()

    assert bank.get_status() == "active"
