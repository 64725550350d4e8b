"""The annotated parameters that route functions declare."""

from collections.abc import AsyncIterator
from datetime import date
from typing import Annotated

import anyio
from fastapi import Depends
from fastapi.concurrency import contextmanager_in_threadpool
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel import Session

from cashvane.auth.models import User
from cashvane.auth.sessions import Caller, authenticate_token
from cashvane.clock import get_local_date
from cashvane.errors import ApiError, ErrorCode
from cashvane.profiles.models import Profile
from cashvane.runtime import Runtime
from cashvane.unit_of_work import open_session


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


AppRuntime = Annotated[Runtime, Depends(get_runtime)]


async def open_request_session(
    connection: HTTPConnection, runtime: AppRuntime
) -> AsyncIterator[Session]:
    # Requests wait for a database connection here, in the event loop. If they waited in worker
    # threads, they could occupy every thread while the connections' holders wait for a thread.
    semaphore: anyio.Semaphore = connection.app.state.database_semaphore
    async with semaphore, contextmanager_in_threadpool(open_session(runtime)) as session:
        yield session


# The function scope commits before the response starts.
DatabaseSession = Annotated[Session, Depends(open_request_session, scope="function")]

bearer_scheme = HTTPBearer(auto_error=False)


def get_caller(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    session: DatabaseSession,
    runtime: AppRuntime,
) -> Caller:
    caller = authenticate_token(session, runtime, credentials.credentials) if credentials else None
    if caller is None:
        raise ApiError(401, ErrorCode.UNAUTHENTICATED, "The bearer token is missing or invalid.")
    return caller


CurrentCaller = Annotated[Caller, Depends(get_caller)]


async def get_current_user(caller: CurrentCaller) -> User:
    return caller.user


async def get_current_profile(caller: CurrentCaller) -> Profile:
    if caller.profile is None:
        raise ApiError(409, ErrorCode.ONBOARDING_REQUIRED, "PUT /profile has not been called.")
    return caller.profile


CurrentUser = Annotated[User, Depends(get_current_user)]
CurrentProfile = Annotated[Profile, Depends(get_current_profile)]


async def get_today(profile: CurrentProfile, runtime: AppRuntime) -> date:
    return get_local_date(runtime.clock(), profile.time_zone)


Today = Annotated[date, Depends(get_today)]
