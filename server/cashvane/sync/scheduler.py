"""Periodic jobs. PostgreSQL holds the schedule, so a job that Redis loses is enqueued again."""

from sqlmodel import col, select

from cashvane.auth.service import delete_expired_records
from cashvane.categories.models import PendingReclassification
from cashvane.connections.linking import delete_expired_link_sessions
from cashvane.connections.models import Connection, PendingRevocation
from cashvane.forecast.stored_results import renew_expired_forecasts
from cashvane.ingestion.dropped_rows import delete_expired_dropped_rows
from cashvane.jobs import JobName
from cashvane.runtime import Runtime
from cashvane.unit_of_work import enqueue_job, open_session

# Per job type and run. After downtime the longest overdue go first and the rest follow.
MAX_ENQUEUED_JOB_COUNT = 500


def enqueue_due_jobs(runtime: Runtime) -> None:
    """A duplicate of a queued or running job is harmless: each job checks what is left to do."""
    schedules = (
        (JobName.SYNC_CONNECTION, Connection.id, col(Connection.next_sync_at)),
        (JobName.REVOKE_LINK, PendingRevocation.id, col(PendingRevocation.next_attempt_at)),
        (
            JobName.RECLASSIFY_TRANSACTIONS,
            PendingReclassification.user_id,
            col(PendingReclassification.next_attempt_at),
        ),
    )
    now = runtime.clock()
    with open_session(runtime) as session:
        for job_name, id_column, due_at in schedules:
            query = select(id_column).where(due_at <= now).order_by(due_at)
            for row_id in session.exec(query.limit(MAX_ENQUEUED_JOB_COUNT)):
                enqueue_job(session, job_name, str(row_id))
        renew_expired_forecasts(session, now)


def delete_expired_rows(runtime: Runtime) -> None:
    now = runtime.clock()
    with open_session(runtime) as session:
        delete_expired_link_sessions(session, now)
        delete_expired_records(session, now)
        delete_expired_dropped_rows(session, now)
