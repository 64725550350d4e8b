"""Session tokens: a signed reference to a user_sessions row, which can be revoked."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam
from sqlmodel import Session, col, delete, select, update

from cashvane.auth.models import User, UserSession
from cashvane.profiles.models import Profile
from cashvane.runtime import Runtime

# A session expires after this long without a request.
IDLE_TIMEOUT = timedelta(days=60)
RENEWAL_INTERVAL = timedelta(days=1)
TOKEN_ALGORITHM = "HS256"

_ACTIVE_SESSION_ID = select(UserSession.id).where(
    UserSession.id == bindparam("session_id"), UserSession.expires_at > bindparam("now")
)


@dataclass(frozen=True)
class Caller:
    session_id: UUID
    user: User
    profile: Profile | None


def load_signing_key(runtime: Runtime) -> jwt.Key:
    return jwt.Key.load(runtime.settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def issue_token(session: Session, runtime: Runtime, user_id: UUID) -> str:
    user_session = UserSession(user_id=user_id, expires_at=runtime.clock() + IDLE_TIMEOUT)
    session.add(user_session)
    return jwt.encode({"sid": str(user_session.id)}, load_signing_key(runtime))


def authenticate_token(session: Session, runtime: Runtime, token: str) -> Caller | None:
    """Return the token's owner, or None when it is malformed, expired or revoked."""
    try:
        claims = jwt.decode(token, load_signing_key(runtime), options={"require": ["sid"]})
    except jwt.InvalidTokenError:
        return None
    session_id = UUID(claims["sid"])
    now = runtime.clock()
    row = session.exec(
        select(UserSession.expires_at, User, Profile)
        .join(User, col(User.id) == UserSession.user_id)
        .outerjoin(Profile, col(Profile.user_id) == User.id)
        .where(UserSession.id == session_id, UserSession.expires_at > now)
    ).first()
    if row is None:
        return None
    expires_at, user, profile = row
    if expires_at < now + IDLE_TIMEOUT - RENEWAL_INTERVAL:
        # Committed separately, so that the row is not locked for the rest of the request.
        with runtime.engine.begin() as connection:
            connection.execute(
                update(UserSession)
                .where(col(UserSession.id) == session_id)
                .values(expires_at=now + IDLE_TIMEOUT)
            )
    return Caller(session_id, user, profile)


def is_session_active(runtime: Runtime, session_id: UUID) -> bool:
    parameters = {"session_id": session_id, "now": runtime.clock()}
    with runtime.engine.connect() as connection:
        return connection.execute(_ACTIVE_SESSION_ID, parameters).first() is not None


def revoke_session(session: Session, session_id: UUID) -> None:
    session.exec(delete(UserSession).where(col(UserSession.id) == session_id))
