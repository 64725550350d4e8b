from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import Session, col, select, update

from cashvane.connections.models import Connection, ConnectionStatus
from cashvane.connections.revocations import queue_revocation
from cashvane.database import lock_user_data
from cashvane.errors import NotFoundError
from cashvane.events.schemas import Resource
from cashvane.forecast.models import delete_stored_forecast
from cashvane.jobs import JobName
from cashvane.merging.removal import detach_imported_rows
from cashvane.runtime import Runtime
from cashvane.transfers.service import match_transfers
from cashvane.unit_of_work import enqueue_job, record_change

REFRESHABLE_STATUSES = (ConnectionStatus.ACTIVE, ConnectionStatus.ERROR)

_LOCK_REFRESHABLE_CONNECTIONS = (
    select(Connection)
    .where(Connection.user_id == bindparam("user_id"))
    .where(col(Connection.status).in_(REFRESHABLE_STATUSES))
    .with_for_update(skip_locked=True, key_share=True)
)


def get_connection(
    session: Session, user_id: UUID, connection_id: UUID, *, for_update: bool = False
) -> Connection:
    query = select(Connection).where(Connection.id == connection_id, Connection.user_id == user_id)
    connection = session.exec(query.with_for_update() if for_update else query).first()
    if connection is None:
        raise NotFoundError("connection_id", connection_id)
    return connection


def request_sync(session: Session, runtime: Runtime, connection: Connection) -> None:
    """Make `connection` due now, so that the scheduler repeats the job if it is lost."""
    connection.next_sync_at = runtime.clock()
    connection.attempt_count = 0
    enqueue_job(session, JobName.SYNC_CONNECTION, str(connection.id))
    record_change(session, connection.user_id, Resource.ACCOUNTS)


def refresh_connections(
    session: Session, runtime: Runtime, user_id: UUID, connection_id: UUID | None = None
) -> None:
    """Request a sync of `connection_id`, or of all the user's connections when it is None.

    Only the request that changes the status enqueues a job, so repeated requests collapse.
    """
    query = _LOCK_REFRESHABLE_CONNECTIONS
    if connection_id is not None:
        query = query.where(Connection.id == connection_id)
    for connection in session.exec(query, params={"user_id": user_id}).all():
        connection.status = ConnectionStatus.SYNCING
        request_sync(session, runtime, connection)


def delete_connection(
    session: Session, runtime: Runtime, user_id: UUID, connection_id: UUID
) -> None:
    lock_user_data(session, user_id)
    connection = get_connection(session, user_id, connection_id, for_update=True)
    queue_revocation(session, runtime, connection.institution_id, connection.provider_item_ref)
    detach_imported_rows(session, runtime, connection)
    session.delete(connection)
    session.flush()
    # Another login may share a deleted account, and needs its whole history to take it over.
    session.exec(
        update(Connection)
        .where(col(Connection.user_id) == user_id)
        .where(col(Connection.institution_id) == connection.institution_id)
        .values(sync_cursor=None)
    )
    match_transfers(session, user_id)
    delete_stored_forecast(session, user_id)
    record_change(session, user_id, Resource.ACCOUNTS, Resource.TRANSACTIONS)
