"""One attempt to sync a connection, and the tokens that it uses."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlmodel import Session, select

from cashvane.bank_link.interface import BankTokens
from cashvane.connections.encryption import encrypt_tokens
from cashvane.connections.models import Connection
from cashvane.connections.revocations import queue_revocation
from cashvane.events.schemas import Resource
from cashvane.runtime import Runtime
from cashvane.sync.status import is_sync_due, mark_started
from cashvane.unit_of_work import open_session, record_change


class AttemptSupersededError(Exception):
    """The connection was deleted, linked again or had its cursor reset during the bank's read."""


@dataclass(slots=True)
class SyncAttempt:
    """`encrypted_tokens` is also a fencing token: each write requires that it is still stored."""

    connection_id: UUID
    user_id: UUID
    institution_id: str
    cursor: str | None
    number: int
    encrypted_tokens: str = field(repr=False)


def start_attempt(runtime: Runtime, connection_id: UUID) -> SyncAttempt | None:
    """Commit the start of an attempt. Return None if the connection is deleted or not due."""
    with open_session(runtime) as session:
        connection = session.get(Connection, connection_id, with_for_update=True)
        now = runtime.clock()
        if not (connection and connection.provider_item_ref and is_sync_due(connection, now)):
            return None
        previous_status = connection.status
        mark_started(connection, runtime.settings, now)
        if connection.status != previous_status:
            record_change(session, connection.user_id, Resource.ACCOUNTS)
        return SyncAttempt(
            connection_id=connection.id,
            user_id=connection.user_id,
            institution_id=connection.institution_id,
            cursor=connection.sync_cursor,
            number=connection.attempt_count,
            encrypted_tokens=connection.provider_item_ref,
        )


def lock_connection(session: Session, attempt: SyncAttempt) -> Connection:
    """Return the attempt's connection with its row locked, or raise `AttemptSupersededError`."""
    connection = session.exec(
        select(Connection)
        .where(Connection.id == attempt.connection_id)
        .where(Connection.provider_item_ref == attempt.encrypted_tokens)
        .with_for_update()
    ).first()
    if connection is None:
        raise AttemptSupersededError
    return connection


def save_tokens(runtime: Runtime, attempt: SyncAttempt, tokens: BankTokens) -> None:
    """Commit refreshed tokens at once: the bank has already invalidated the previous ones."""
    encrypted_tokens = encrypt_tokens(runtime.settings, tokens)
    try:
        with open_session(runtime) as session:
            lock_connection(session, attempt).provider_item_ref = encrypted_tokens
    except AttemptSupersededError:
        with open_session(runtime) as session:
            queue_revocation(session, runtime, attempt.institution_id, encrypted_tokens)
        raise
    attempt.encrypted_tokens = encrypted_tokens
