"""The Celery worker application, shared by the production and development entry points."""

import gc
import logging
from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

import structlog
from celery import Celery, signals

from cashvane.categories.reclassification import continue_reclassification
from cashvane.connections.revocations import revoke_link
from cashvane.forecast.stored_results import refresh_forecast
from cashvane.ingestion.statistics import refresh_statistics
from cashvane.jobs import JobName
from cashvane.runtime import Runtime
from cashvane.sync.job import sync_connection
from cashvane.sync.scheduler import delete_expired_rows, enqueue_due_jobs

logger = structlog.get_logger()

PERIOD_SECONDS_BY_JOB = {JobName.ENQUEUE_DUE_JOBS: 10, JobName.DELETE_EXPIRED_ROWS: 600}
# A process that exceeds it is replaced, and its sync counts as a failed attempt.
JOB_TIMEOUT_SECONDS = 15 * 60
GC_ALLOCATION_THRESHOLD = 50_000


def create_worker(runtime: Runtime) -> Celery:
    """Register the jobs and their schedule on `runtime.celery`, and return it."""
    celery = runtime.celery
    celery.conf.update(
        task_time_limit=JOB_TIMEOUT_SECONDS,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        broker_connection_max_retries=None,
        # The in-memory scheduler needs no state file, and running several is harmless.
        beat_scheduler="celery.beat:Scheduler",
        # A run that expires in a backlog adds no duplicates to it.
        beat_schedule={
            name.value: {"task": name.value, "schedule": period, "options": {"expires": period}}
            for name, period in PERIOD_SECONDS_BY_JOB.items()
        },
    )

    _register_job(
        celery, JobName.SYNC_CONNECTION, lambda row_id: sync_connection(runtime, UUID(row_id))
    )
    _register_job(celery, JobName.REVOKE_LINK, lambda row_id: revoke_link(runtime, UUID(row_id)))
    _register_job(
        celery,
        JobName.RECLASSIFY_TRANSACTIONS,
        lambda user_id: continue_reclassification(runtime, UUID(user_id)),
    )
    _register_job(
        celery, JobName.REFRESH_FORECAST, lambda user_id: refresh_forecast(runtime, UUID(user_id))
    )
    _register_job(celery, JobName.REFRESH_STATISTICS, lambda: refresh_statistics(runtime))
    _register_job(celery, JobName.ENQUEUE_DUE_JOBS, lambda: enqueue_due_jobs(runtime))
    _register_job(celery, JobName.DELETE_EXPIRED_ROWS, lambda: delete_expired_rows(runtime))
    return celery


def _register_job(celery: Celery, name: JobName, job: Callable[..., timedelta | None]) -> None:
    """`job` may return the delay after which it runs again."""

    @celery.task(name=name.value, shared=False)
    def run_job(*arguments: str) -> None:
        try:
            if (retry_delay := job(*arguments)) is not None:
                celery.send_task(name, arguments, countdown=retry_delay.total_seconds())
        except Exception:
            # Celery would log the exception's message, which can quote row values. The scheduler
            # enqueues the job again, or for a forecast the next request does.
            logger.exception("job_failed", job=name.value, arguments=arguments)


@signals.setup_logging.connect
def _keep_logging_configuration(**_: object) -> None:
    """A receiver of this signal stops Celery from configuring logging itself."""
    logging.getLogger("celery").setLevel(logging.WARNING)


@signals.worker_init.connect
def _configure_garbage_collector(**_: object) -> None:
    """A sync allocates many objects and few cycles: collect rarely, and skip startup objects."""
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
