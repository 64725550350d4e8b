from uuid import UUID

from sqlalchemy import Engine, func, make_url
from sqlmodel import Session, create_engine, select

from cashvane.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5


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
            "options": "-c jit=off",
        },
    )


def acquire_transaction_lock(session: Session, name: str) -> None:
    """Block until this transaction holds the advisory lock `name`; commit releases it."""
    session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


def lock_user_data(session: Session, user_id: UUID) -> None:
    """Serialize writers of one user's accounts, transactions, categories and rules.

    Call it before reading the rows to be changed, and never hold it while waiting for a bank.
    """
    acquire_transaction_lock(session, f"user-data:{user_id}")
