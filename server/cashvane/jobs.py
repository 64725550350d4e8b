"""The Celery client and the names of its jobs; `cashvane.tasks` binds them to functions."""

import ssl
from enum import StrEnum

from celery import Celery

from cashvane.settings import Settings

BROKER_TIMEOUT_SECONDS = 2


class JobName(StrEnum):
    SYNC_CONNECTION = "sync_connection"
    REVOKE_LINK = "revoke_link"
    RECLASSIFY_TRANSACTIONS = "reclassify_transactions"
    REFRESH_FORECAST = "refresh_forecast"
    REFRESH_STATISTICS = "refresh_statistics"
    ENQUEUE_DUE_JOBS = "enqueue_due_jobs"
    DELETE_EXPIRED_ROWS = "delete_expired_rows"


def create_celery(settings: Settings) -> Celery:
    celery = Celery("cashvane", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        # A request must not wait for Redis: the scheduler enqueues a job that could not be sent.
        broker_transport_options={
            # With it, Celery 5.7 exits if Redis stops while a job is unacknowledged.
            "ack_emulation": False,
            "global_keyprefix": settings.redis_key_prefix,
            "max_retries": 0,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        },
        task_ignore_result=True,
        task_publish_retry=False,
    )
    if settings.redis_url.startswith("rediss://"):
        # Without this option Celery accepts any certificate.
        celery.conf.broker_use_ssl = {"ssl_cert_reqs": ssl.CERT_REQUIRED}
    return celery
