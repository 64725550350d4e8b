from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field

from cashvane.columns import TableModel, create_enum_column


class ConnectionStatus(StrEnum):
    LINKING = "linking"
    ACTIVE = "active"
    SYNCING = "syncing"
    NEEDS_REAUTH = "needs_reauth"
    ERROR = "error"
    REMOVED = "removed"


class Connection(TableModel, table=True):
    """One login at one institution."""

    __tablename__ = "connections"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    institution_id: str
    institution_name: str
    # The bank's tokens, encrypted with TOKEN_ENCRYPTION_KEY. NULL after a Reconnect that was
    # completed with a different login, whose tokens moved to another connection.
    provider_item_ref: str | None = Field(repr=False)
    status: ConnectionStatus = Field(sa_column=create_enum_column(ConnectionStatus, "status"))
    created_at: datetime
    last_synced_at: datetime | None = None
    # NULL until the first read with the tokens of the latest link.
    sync_cursor: str | None = None
    # When the scheduler next enqueues this connection; NULL while it needs re-authentication.
    next_sync_at: datetime | None = Field(default=None, index=True)
    # Attempts started for the current sync, so that a killed worker also counts as a failure.
    attempt_count: int = 0


class LinkSession(TableModel, table=True):
    """An OAuth authorization in progress. Completing it deletes the row."""

    __tablename__ = "link_sessions"

    state: str = Field(primary_key=True, repr=False)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    institution_id: str
    # The connection to repair, when the session was started by Reconnect.
    connection_id: UUID | None = Field(
        default=None, foreign_key="connections.id", ondelete="CASCADE", index=True
    )
    code_verifier: str = Field(repr=False)
    expires_at: datetime


class PendingRevocation(TableModel, table=True):
    """A bank token that is still to be revoked. It references no user."""

    __tablename__ = "pending_revocations"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    institution_id: str
    provider_item_ref: str = Field(repr=False)
    next_attempt_at: datetime
    attempt_count: int = 0
