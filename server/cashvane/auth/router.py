from uuid import UUID

import structlog
from fastapi import APIRouter, Request
from fastapi.concurrency import run_in_threadpool

from cashvane.auth import service
from cashvane.auth.mailer import MailError
from cashvane.auth.schemas import CodeRequest, SessionResponse, VerificationRequest
from cashvane.auth.sessions import issue_token, revoke_session
from cashvane.dependencies import AppRuntime, CurrentCaller, DatabaseSession
from cashvane.errors import ApiError, ErrorCode
from cashvane.profiles.models import Profile
from cashvane.profiles.schemas import create_profile_response
from cashvane.unit_of_work import open_session

logger = structlog.get_logger()
router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204)
async def request_code(body: CodeRequest, request: Request, runtime: AppRuntime) -> None:
    """Email a 6-digit code. The reply is the same whether or not the account exists."""

    # Two short transactions, so that a slow mail server holds no database connection.
    def create_code() -> tuple[UUID, str]:
        with open_session(runtime) as session:
            client_address = request.client.host if request.client else ""
            return service.create_code(session, runtime, body.email, client_address)

    def discard_code(code_id: UUID) -> None:
        with open_session(runtime) as session:
            service.discard_code(session, code_id)

    code_id, code = await run_in_threadpool(create_code)
    try:
        await runtime.mailer.send_sign_in_code(body.email, code, body.language)
    except MailError as error:
        logger.error("mail_failed", reason=str(error))
        await run_in_threadpool(discard_code, code_id)
        raise ApiError(503, ErrorCode.MAIL_UNAVAILABLE, str(error)) from error


@router.post("/verify")
def verify_code(
    body: VerificationRequest, session: DatabaseSession, runtime: AppRuntime
) -> SessionResponse:
    refusal = service.consume_code(session, runtime, body.email, body.code)
    if refusal:
        session.commit()
        raise refusal
    user = service.get_or_create_user(session, body.email, runtime.clock())
    profile = session.get(Profile, user.id)
    return SessionResponse(
        token=issue_token(session, runtime, user.id),
        user_id=user.id,
        email=user.email,
        profile=create_profile_response(user, profile) if profile else None,
    )


@router.post("/sign-out", status_code=204)
def sign_out(caller: CurrentCaller, session: DatabaseSession) -> None:
    revoke_session(session, caller.session_id)
