"""Revokes bank consents in the background, so that a deletion never waits for a bank."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlmodel import Session, col, delete, select

from cashvane.bank_link.interface import BankLinkError
from cashvane.connections.encryption import decrypt_tokens
from cashvane.connections.models import Connection, PendingRevocation
from cashvane.jobs import JobName
from cashvane.runtime import Runtime
from cashvane.unit_of_work import enqueue_job, open_session

logger = structlog.get_logger()

FIRST_RETRY_DELAY_SECONDS = 60
MAX_RETRY_DELAY_SECONDS = 24 * 60 * 60
# About a year of daily attempts, after which an FDX consent has expired.
MAX_ATTEMPT_COUNT = 375


def queue_revocation(
    session: Session, runtime: Runtime, institution_id: str, encrypted_tokens: str | None
) -> None:
    if encrypted_tokens is None:
        return
    revocation = PendingRevocation(
        institution_id=institution_id,
        provider_item_ref=encrypted_tokens,
        next_attempt_at=runtime.clock(),
    )
    session.add(revocation)
    enqueue_job(session, JobName.REVOKE_LINK, str(revocation.id))


def queue_user_revocations(session: Session, runtime: Runtime, user_id: UUID) -> None:
    """Queue the revocation of every connection. Call it under `lock_user_data`, before deletion."""
    # The row locks keep a running sync from rotating a token after it is read here.
    query = select(Connection).where(Connection.user_id == user_id).with_for_update()
    for connection in session.exec(query).all():
        queue_revocation(session, runtime, connection.institution_id, connection.provider_item_ref)


def revoke_link(runtime: Runtime, revocation_id: UUID) -> None:
    """Attempt the revocation if it is due. A failure leaves it scheduled for a later attempt."""
    with open_session(runtime) as session:
        revocation = session.get(PendingRevocation, revocation_id, with_for_update=True)
        now = runtime.clock()
        if revocation is None or revocation.next_attempt_at > now:
            return
        delay_seconds = FIRST_RETRY_DELAY_SECONDS * 2**revocation.attempt_count
        revocation.next_attempt_at = now + timedelta(
            seconds=min(delay_seconds, MAX_RETRY_DELAY_SECONDS)
        )
        revocation.attempt_count += 1
        if revocation.attempt_count > MAX_ATTEMPT_COUNT:
            logger.error("revocation_abandoned", institution_id=revocation.institution_id)
            session.delete(revocation)
            return

    tokens = decrypt_tokens(runtime.settings, revocation.provider_item_ref)
    try:
        runtime.bank_links[revocation.institution_id].remove_link(tokens)
    except BankLinkError as error:
        logger.warning(
            "revocation_failed", institution_id=revocation.institution_id, reason=str(error)
        )
        return
    with open_session(runtime) as session:
        session.exec(delete(PendingRevocation).where(col(PendingRevocation.id) == revocation_id))
