from sqlalchemy import text

from cashvane.ingestion.statistics import MIN_INSERTED_ROW_COUNT
from cashvane.jobs import JobName
from tests.fixtures.sync import build_checking, build_transaction


def build_rows(row_count):
    return [build_transaction(f"t{index}", "-10", "2026-06-10") for index in range(row_count)]


def estimate_row_count(runtime, user_id):
    query = text("EXPLAIN (FORMAT JSON) SELECT FROM transactions WHERE user_id = :user_id")
    with runtime.engine.connect() as connection:
        [explanation] = connection.execute(query, {"user_id": user_id}).scalar_one()
    return explanation["Plan"]["Plan Rows"]


def test_the_planner_knows_a_users_row_count_after_a_large_sync(runtime, owner, connect_bank):
    connect_bank(build_checking(*build_rows(MIN_INSERTED_ROW_COUNT)), owner=owner)

    assert estimate_row_count(runtime, owner.id) == MIN_INSERTED_ROW_COUNT


def test_a_small_sync_enqueues_no_statistics_job(connect_bank, worker):
    bank = connect_bank(build_checking())
    bank.login.put_transactions("checking", build_rows(3))
    bank.owner.post("/connections/refresh")
    [(name, arguments)] = worker.take_jobs()

    worker.celery.tasks[name](*arguments)

    assert JobName.REFRESH_STATISTICS not in dict(worker.take_jobs())
