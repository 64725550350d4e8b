from contextlib import suppress

from fastapi import APIRouter
from redis import RedisError
from sqlmodel import literal, select

from cashvane.dependencies import AppRuntime, DatabaseSession
from cashvane.fields import ResponseModel

router = APIRouter(tags=["health"])


class HealthResponse(ResponseModel):
    redis_available: bool


@router.get("/health")
def get_health(session: DatabaseSession, runtime: AppRuntime) -> HealthResponse:
    """Answer 503 without PostgreSQL. Without Redis the API still serves reads and edits."""
    session.exec(select(literal(1)))
    with suppress(RedisError):
        runtime.redis.ping()
        return HealthResponse(redis_available=True)
    return HealthResponse(redis_available=False)
