"""The OAuth link flow, from the authorization URL to a connection that awaits its first sync."""

from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlmodel import Session, col, delete, select

from cashvane.bank_link.interface import (
    BankLink,
    BankLinkError,
    BankTokens,
    ReauthenticationRequiredError,
)
from cashvane.connections.encryption import encrypt_tokens
from cashvane.connections.models import Connection, ConnectionStatus, LinkSession
from cashvane.connections.revocations import queue_revocation
from cashvane.connections.service import get_connection, request_sync
from cashvane.database import lock_user_data
from cashvane.errors import ApiError, ErrorCode, NotFoundError, UserDeletedError
from cashvane.runtime import Runtime

logger = structlog.get_logger()

LINK_SESSION_LIFETIME = timedelta(minutes=30)


class LinkSessionExpiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(400, ErrorCode.LINK_SESSION_EXPIRED, "state is unknown, used or expired.")


def create_link_session(
    session: Session,
    runtime: Runtime,
    user_id: UUID,
    institution_id: str,
    connection_id: UUID | None,
) -> str:
    """Store a link session and return its authorization URL."""
    bank_link = _get_bank_link(runtime, institution_id)
    lock_user_data(session, user_id)
    if connection_id is not None:
        connection = get_connection(session, user_id, connection_id)
        if connection.institution_id != institution_id:
            message = f"connection_id={connection_id} belongs to another institution."
            raise ApiError(422, ErrorCode.INVALID_REQUEST, message)
    authorization = bank_link.create_link_session()
    session.add(
        LinkSession(
            state=authorization.state,
            user_id=user_id,
            institution_id=institution_id,
            connection_id=connection_id,
            code_verifier=authorization.code_verifier,
            expires_at=runtime.clock() + LINK_SESSION_LIFETIME,
        )
    )
    return authorization.authorization_url


def consume_link_session(
    session: Session, runtime: Runtime, user_id: UUID, state: str
) -> LinkSession:
    """Delete and return the user's unexpired link session for `state`."""
    link_session = session.exec(
        select(LinkSession)
        .where(LinkSession.state == state, LinkSession.user_id == user_id)
        .where(LinkSession.expires_at > runtime.clock())
        .with_for_update()
    ).first()
    if link_session is None:
        raise LinkSessionExpiredError
    session.delete(link_session)
    return link_session


def exchange_code(runtime: Runtime, link_session: LinkSession, code: str) -> BankTokens:
    bank_link = _get_bank_link(runtime, link_session.institution_id)
    try:
        return bank_link.exchange_code(code, link_session.code_verifier)
    except ReauthenticationRequiredError as error:
        raise ApiError(400, ErrorCode.LINK_REJECTED, "The institution refused code.") from error
    except BankLinkError as error:
        logger.warning("link_failed", institution_id=bank_link.institution_id, reason=str(error))
        raise ApiError(424, ErrorCode.BANK_UNAVAILABLE, "The code exchange failed.") from error


def store_link(
    session: Session, runtime: Runtime, link_session: LinkSession, tokens: BankTokens
) -> Connection | None:
    """Store `tokens` and request a full sync, which decides whether the login is a known one.

    Return None if the user was deleted during the code exchange.
    """
    encrypted_tokens = encrypt_tokens(runtime.settings, tokens)
    try:
        lock_user_data(session, link_session.user_id)
    except UserDeletedError:
        queue_revocation(session, runtime, link_session.institution_id, encrypted_tokens)
        return None

    connection = _find_connection_to_repair(session, link_session)
    if connection is None:
        connection = Connection(
            user_id=link_session.user_id,
            institution_id=link_session.institution_id,
            institution_name=_get_bank_link(runtime, link_session.institution_id).institution_name,
            provider_item_ref=encrypted_tokens,
            status=ConnectionStatus.LINKING,
            created_at=runtime.clock(),
        )
        session.add(connection)
    else:
        # The refused tokens are not revoked: at a bank that keeps one consent per login, that
        # would revoke the new ones too, and Reconnect could never succeed.
        connection.provider_item_ref = encrypted_tokens
        connection.sync_cursor = None
        connection.status = ConnectionStatus.SYNCING
    request_sync(session, runtime, connection)
    return connection


def delete_expired_link_sessions(session: Session, now: datetime) -> None:
    session.exec(delete(LinkSession).where(col(LinkSession.expires_at) <= now))


def _get_bank_link(runtime: Runtime, institution_id: str) -> BankLink:
    if institution_id not in runtime.bank_links:
        raise NotFoundError("institution_id", institution_id)
    return runtime.bank_links[institution_id]


def _find_connection_to_repair(session: Session, link_session: LinkSession) -> Connection | None:
    """A connection whose tokens may still work keeps them until the new login is identified."""
    return session.exec(
        select(Connection)
        .where(Connection.id == link_session.connection_id)
        .where(Connection.status == ConnectionStatus.NEEDS_REAUTH)
        .with_for_update()
    ).first()
