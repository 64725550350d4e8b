from uuid import UUID

from sqlalchemy import Engine, bindparam, func, make_url
from sqlmodel import Session, create_engine, select

from cashvane.auth.models import User
from cashvane.errors import UserDeletedError
from cashvane.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
# When a machine vanishes without closing its sockets, PostgreSQL releases its locks, and a client
# stops waiting, after 60 seconds instead of the operating system's default of 2 hours.
TCP_KEEPALIVES = {"keepalives_idle": 30, "keepalives_interval": 10, "keepalives_count": 3}
SERVER_OPTIONS = {"jit": "off"} | {f"tcp_{name}": value for name, value in TCP_KEEPALIVES.items()}

_LOCK_KEY = func.hashtextextended(bindparam("name"), 0)
_ACQUIRE_LOCK = select(func.pg_advisory_xact_lock(_LOCK_KEY))
_TRY_ACQUIRE_LOCK = select(func.pg_try_advisory_xact_lock(_LOCK_KEY))
_USER_ID = select(User.id).where(User.id == bindparam("user_id"))


def create_database_engine(settings: DatabaseSettings) -> Engine:
    return create_engine(
        make_url(settings.database_url).set(drivername="postgresql+psycopg"),
        pool_size=settings.database_pool_size,
        pool_pre_ping=True,
        hide_parameters=True,
        # Row counts differ between users by orders of magnitude, so a prepared statement's generic
        # plan is often wrong. JIT compilation takes longer than any query here runs.
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "prepare_threshold": None,
            "options": " ".join(f"-c {name}={value}" for name, value in SERVER_OPTIONS.items()),
            **TCP_KEEPALIVES,
        },
    )


def acquire_transaction_lock(session: Session, name: str) -> None:
    """Block until this transaction holds the advisory lock `name`; commit releases it."""
    session.exec(_ACQUIRE_LOCK, params={"name": name})


def try_acquire_transaction_lock(session: Session, name: str) -> bool:
    """Like `acquire_transaction_lock`, but return False if another transaction holds it."""
    return bool(session.exec(_TRY_ACQUIRE_LOCK, params={"name": name}).one())


def lock_user_data(session: Session, user_id: UUID) -> None:
    """Serialize writers of one user's rows. Raise UserDeletedError if the user no longer exists.

    Call it before reading the rows to be changed, and never hold it while waiting for a bank.
    """
    acquire_transaction_lock(session, f"user-data:{user_id}")
    # A separate statement, whose snapshot includes what the lock's previous holder committed.
    if session.exec(_USER_ID, params={"user_id": user_id}).first() is None:
        raise UserDeletedError


def lock_user_row(session: Session, user_id: UUID) -> bool:
    """Return whether the user exists, and block their deletion, but no writer, until commit."""
    query = _USER_ID.with_for_update(read=True, key_share=True)
    return session.exec(query, params={"user_id": user_id}).first() is not None


def start_snapshot(session: Session) -> None:
    """Begin a transaction in which every statement sees the same committed data."""
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
