"""One-time sign-in codes. Only keyed digests of codes, addresses and clients are stored."""

import hashlib
import hmac
import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, delete, func, select

from cashvane.auth.models import SignInCode, User, UserSession
from cashvane.database import acquire_transaction_lock
from cashvane.errors import ApiError, ErrorCode
from cashvane.runtime import Runtime

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
RATE_LIMIT_WINDOW = timedelta(hours=1)


def compute_digest(runtime: Runtime, *parts: str) -> str:
    key = runtime.settings.secret_key.get_secret_value().encode()
    return hmac.new(key, "\n".join(parts).encode(), hashlib.sha256).hexdigest()


def create_code(
    session: Session, runtime: Runtime, email: str, client_address: str
) -> tuple[UUID, str]:
    """Store a code that supersedes the address's earlier ones, and return its row id and text."""
    email_digest = compute_digest(runtime, "email", email)
    client_digest = compute_digest(runtime, "client", client_address)
    limits = (
        (SignInCode.email_digest, email_digest, runtime.settings.sign_in_hourly_limit_per_address),
        (SignInCode.client_digest, client_digest, runtime.settings.sign_in_hourly_limit_per_client),
    )
    for column, digest, limit in limits:
        acquire_transaction_lock(session, digest)
        request_count = session.exec(
            select(func.count()).where(
                column == digest, SignInCode.created_at > runtime.clock() - RATE_LIMIT_WINDOW
            )
        ).one()
        if request_count >= limit:
            raise ApiError(429, ErrorCode.TOO_MANY_REQUESTS, f"The limit is {limit} codes an hour.")
    code = f"{secrets.randbelow(1_000_000):06}"
    row = SignInCode(
        email_digest=email_digest,
        client_digest=client_digest,
        code_digest=compute_digest(runtime, "code", email, code),
        created_at=runtime.clock(),
    )
    session.add(row)
    return row.id, code


def discard_code(session: Session, code_id: UUID) -> None:
    """Delete a code that was never delivered, unless guesses at it have to stay counted."""
    session.exec(
        delete(SignInCode).where(col(SignInCode.id) == code_id, col(SignInCode.attempt_count) == 0)
    )


def consume_code(session: Session, runtime: Runtime, email: str, code: str) -> ApiError | None:
    """Count one attempt, and return the refusal if there is one.

    The refusal is returned rather than raised because the attempt has to be committed.
    """
    email_digest = compute_digest(runtime, "email", email)
    acquire_transaction_lock(session, email_digest)
    row = session.exec(
        select(SignInCode)
        .where(SignInCode.email_digest == email_digest)
        .order_by(col(SignInCode.created_at).desc())
        .limit(1)
        .with_for_update()
    ).first()
    if row is None or row.code_digest is None or runtime.clock() >= row.created_at + CODE_LIFETIME:
        return ApiError(401, ErrorCode.CODE_EXPIRED, "email has no unused, unexpired code.")
    if row.attempt_count >= MAX_ATTEMPT_COUNT:
        return ApiError(
            429, ErrorCode.TOO_MANY_ATTEMPTS, f"A code allows {MAX_ATTEMPT_COUNT} attempts."
        )
    row.attempt_count += 1
    if not hmac.compare_digest(row.code_digest, compute_digest(runtime, "code", email, code)):
        return ApiError(401, ErrorCode.CODE_INVALID, "code does not match.")
    row.code_digest = None
    return None


def get_or_create_user(session: Session, email: str, now: datetime) -> User:
    user = session.exec(select(User).where(User.email == email)).first()
    if user is None:
        user = User(email=email, created_at=now)
        session.add(user)
        session.flush()
    return user


def delete_codes(session: Session, runtime: Runtime, email: str) -> None:
    email_digest = compute_digest(runtime, "email", email)
    session.exec(delete(SignInCode).where(col(SignInCode.email_digest) == email_digest))


def delete_expired_records(session: Session, now: datetime) -> None:
    session.exec(delete(SignInCode).where(col(SignInCode.created_at) < now - RATE_LIMIT_WINDOW))
    session.exec(delete(UserSession).where(col(UserSession.expires_at) < now))
