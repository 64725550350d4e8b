"""The status transitions of a connection during a sync. The caller holds its row lock."""

import random
from datetime import datetime, timedelta

from cashvane.bank_link.interface import (
    BankLinkError,
    ReauthenticationRequiredError,
    TransientBankError,
)
from cashvane.connections.models import Connection, ConnectionStatus
from cashvane.settings import Settings

# One attempt and 3 retries.
MAX_ATTEMPT_COUNT = 4
# When a bank asks for a longer delay, the status is `error` instead of `syncing` until then.
MAX_RETRY_DELAY = timedelta(minutes=5)
MAX_RETRY_AFTER_SECONDS = 24 * 60 * 60
# Intervals are shortened by a random fraction up to this, so that connections spread out.
MAX_INTERVAL_JITTER = 0.1

IN_PROGRESS_STATUSES = (ConnectionStatus.LINKING, ConnectionStatus.SYNCING)


def is_sync_due(connection: Connection, now: datetime) -> bool:
    # A requested sync is due even if the API's clock is ahead of the worker's.
    if connection.status in IN_PROGRESS_STATUSES and connection.attempt_count == 0:
        return True
    return connection.next_sync_at is not None and connection.next_sync_at <= now


def mark_started(connection: Connection, settings: Settings, now: datetime) -> None:
    """Count the attempt and schedule its retry beforehand, in case the worker is killed."""
    if connection.status not in IN_PROGRESS_STATUSES:
        connection.status = ConnectionStatus.SYNCING
    connection.attempt_count += 1
    connection.next_sync_at = now + _get_backoff_delay(connection, settings)


def mark_succeeded(connection: Connection, settings: Settings, now: datetime) -> None:
    connection.status = ConnectionStatus.ACTIVE
    connection.attempt_count = 0
    connection.last_synced_at = now
    connection.next_sync_at = now + _sample_sync_interval(settings)


def mark_failed(
    connection: Connection, settings: Settings, now: datetime, error: BankLinkError
) -> timedelta | None:
    """Record `error`. Return the delay before the retry, or None if the sync has ended."""
    if isinstance(error, ReauthenticationRequiredError):
        mark_needs_reauth(connection)
        return None

    delay = timedelta()
    if isinstance(error, TransientBankError):
        retry_after_seconds = min(error.retry_after_seconds or 0, MAX_RETRY_AFTER_SECONDS)
        delay = max(
            _get_backoff_delay(connection, settings), timedelta(seconds=retry_after_seconds)
        )
        if connection.attempt_count < MAX_ATTEMPT_COUNT and delay <= MAX_RETRY_DELAY:
            connection.next_sync_at = now + delay
            return delay

    connection.status = ConnectionStatus.ERROR
    connection.attempt_count = 0
    connection.next_sync_at = now + max(delay, _sample_sync_interval(settings))
    return None


def mark_needs_reauth(connection: Connection) -> None:
    connection.status = ConnectionStatus.NEEDS_REAUTH
    connection.attempt_count = 0
    connection.next_sync_at = None


def _get_backoff_delay(connection: Connection, settings: Settings) -> timedelta:
    return timedelta(
        seconds=settings.sync_retry_delay_seconds * 2 ** (connection.attempt_count - 1)
    )


def _sample_sync_interval(settings: Settings) -> timedelta:
    interval = timedelta(minutes=settings.sync_interval_minutes)
    return interval * (1 - random.uniform(0, MAX_INTERVAL_JITTER))
