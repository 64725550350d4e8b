"""Refreshes PostgreSQL's planner statistics after a bulk write.

Until then the planner can expect one row for a user who has 100,000, and sorts or scans where it
should hash or seek. Autovacuum reacts only once a tenth of the whole table has changed.
"""

from sqlalchemy import text
from sqlmodel import Session

from cashvane.jobs import JobName
from cashvane.runtime import Runtime
from cashvane.unit_of_work import enqueue_job

# With fewer rows, even a poor plan is fast.
MIN_INSERTED_ROW_COUNT = 2000


def request_statistics_refresh(session: Session, inserted_count: int) -> None:
    if inserted_count >= MIN_INSERTED_ROW_COUNT:
        enqueue_job(session, JobName.REFRESH_STATISTICS)


def refresh_statistics(runtime: Runtime) -> None:
    """ANALYZE reads a sample of fixed size and blocks no reader or writer."""
    with runtime.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(text("ANALYZE (SKIP_LOCKED) accounts, categories, transactions"))
