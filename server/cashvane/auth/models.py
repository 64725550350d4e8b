from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlmodel import Field

from cashvane.columns import TableModel


class User(TableModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(max_length=254, unique=True)
    created_at: datetime
    # Incremented by every commit that changes this user's data; part of each report cache key.
    data_version: int = Field(default=0, sa_type=BigInteger)


class UserSession(TableModel, table=True):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    expires_at: datetime


class SignInCode(TableModel, table=True):
    """One code request. Rows outlive the code because the rate limits count them."""

    __tablename__ = "sign_in_codes"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email_digest: str = Field(index=True)
    client_digest: str = Field(index=True)
    # NULL once used. Only the newest row of an address is ever checked.
    code_digest: str | None
    attempt_count: int = 0
    created_at: datetime = Field(index=True)
