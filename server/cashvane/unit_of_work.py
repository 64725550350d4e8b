"""Database sessions whose events and jobs are sent only after the commit."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

import structlog
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError
from sqlalchemy import bindparam
from sqlmodel import Session, col, update

from cashvane.auth.models import User
from cashvane.events.channels import get_event_channel
from cashvane.events.schemas import FORECAST_INPUTS, ChangeEvent, Resource
from cashvane.jobs import JobName
from cashvane.report_cache import get_report_cache_key
from cashvane.runtime import Runtime

logger = structlog.get_logger()

_INCREMENT_DATA_VERSION = (
    update(User)
    .where(col(User.id).in_(bindparam("user_ids")))
    .values(data_version=User.data_version + 1)
)


def record_change(session: Session, user_id: UUID, *resources: Resource) -> None:
    """At commit, invalidate the user's reports, refresh their forecast and notify their devices."""
    session.info.setdefault("changes", {}).setdefault(user_id, set()).update(resources)


def enqueue_job(session: Session, task_name: str, *arguments: str) -> None:
    """Send the Celery task `task_name` after the commit."""
    session.info.setdefault("jobs", []).append((task_name, arguments))


def publish_change(runtime: Runtime, user_id: UUID, resources: Iterable[Resource]) -> None:
    """Tell the user's devices to refetch `resources` now. Writers use `record_change` instead."""
    event = ChangeEvent(resources=sorted(resources))
    runtime.redis.publish(get_event_channel(runtime.settings, user_id), event.model_dump_json())


def create_session(runtime: Runtime) -> Session:
    return Session(runtime.engine, expire_on_commit=False)


def commit_session(runtime: Runtime, session: Session) -> None:
    changes: dict[UUID, set[Resource]] = session.info.pop("changes", {})
    jobs: list[tuple[str, tuple[str, ...]]] = session.info.pop("jobs", [])
    if changes:
        # The user's row is locked last, after every other write.
        session.flush()
        session.connection().execute(_INCREMENT_DATA_VERSION, {"user_ids": list(changes)})
    session.commit()
    try:
        for task_name, arguments in jobs:
            runtime.celery.send_task(task_name, arguments)
        for user_id, resources in changes.items():
            # data_version already invalidated the reports; this erases those of deleted data.
            runtime.redis.delete(get_report_cache_key(runtime, user_id))
            publish_change(runtime, user_id, resources)
            if resources & FORECAST_INPUTS:
                runtime.celery.send_task(JobName.REFRESH_FORECAST, [str(user_id)])
    except (BrokerError, RedisError):
        # The scheduler finds due work in PostgreSQL, a request computes a missing forecast, and
        # devices refetch when they reconnect.
        logger.warning("redis_unavailable", exc_info=True)


@contextmanager
def open_session(runtime: Runtime) -> Iterator[Session]:
    """Yield a session that commits on normal exit and rolls back on an exception."""
    with create_session(runtime) as session:
        yield session
        commit_session(runtime, session)
