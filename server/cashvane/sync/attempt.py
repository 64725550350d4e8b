"""One attempt to sync a connection, and the tokens that it uses."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import Session, col, select

from cashvane.bank_link.interface import BankTokens
from cashvane.connections.encryption import encrypt_tokens
from cashvane.connections.models import Connection
from cashvane.connections.revocations import queue_revocation
from cashvane.events.schemas import Resource
from cashvane.profiles.models import Profile
from cashvane.runtime import Runtime
from cashvane.sync.status import is_sync_due, mark_started
from cashvane.unit_of_work import open_session, record_change

_LOCK_CONNECTION = (
    select(Connection, Profile.time_zone)
    .join(Profile, col(Profile.user_id) == Connection.user_id)
    .where(Connection.id == bindparam("connection_id"))
    .with_for_update(of=Connection)
)
_LOCK_CONNECTION_WITH_TOKENS = (
    select(Connection)
    .where(Connection.id == bindparam("connection_id"))
    .where(Connection.provider_item_ref == bindparam("tokens"))
    .with_for_update()
)


class AttemptSupersededError(Exception):
    """The connection was deleted, linked again or had its cursor reset during the bank's read."""


@dataclass(slots=True)
class SyncAttempt:
    """`encrypted_tokens` is also a fencing token: each write requires that it is still stored."""

    connection_id: UUID
    user_id: UUID
    institution_id: str
    time_zone: str
    cursor: str | None
    number: int
    encrypted_tokens: str = field(repr=False)


def start_attempt(runtime: Runtime, connection_id: UUID) -> SyncAttempt | None:
    """Commit the start of an attempt. Return None if the connection is deleted or not due."""
    with open_session(runtime) as session:
        row = session.exec(_LOCK_CONNECTION, params={"connection_id": connection_id}).first()
        if row is None:
            return None
        connection, time_zone = row
        now = runtime.clock()
        if not (connection.provider_item_ref and is_sync_due(connection, now)):
            return None
        previous_status = connection.status
        mark_started(connection, runtime.settings, now)
        if connection.status != previous_status:
            record_change(session, connection.user_id, Resource.ACCOUNTS)
        return SyncAttempt(
            connection_id=connection.id,
            user_id=connection.user_id,
            institution_id=connection.institution_id,
            time_zone=time_zone,
            cursor=connection.sync_cursor,
            number=connection.attempt_count,
            encrypted_tokens=connection.provider_item_ref,
        )


def lock_connection(session: Session, attempt: SyncAttempt) -> Connection:
    """Return the attempt's connection with its row locked, or raise `AttemptSupersededError`."""
    parameters = {"connection_id": attempt.connection_id, "tokens": attempt.encrypted_tokens}
    connection = session.exec(_LOCK_CONNECTION_WITH_TOKENS, params=parameters).first()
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
