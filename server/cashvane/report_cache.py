"""Caches computed reports in Redis. Without Redis every request computes its report."""

from collections.abc import Callable
from contextlib import suppress
from datetime import date
from uuid import UUID

from fastapi import Response
from pydantic import BaseModel, ValidationError
from redis import RedisError

from cashvane.auth.models import User
from cashvane.runtime import Runtime

# From the first write to a user's hash. Also bounds how long a previous release's report is served.
CACHE_TTL_SECONDS = 600
JSON_MEDIA_TYPE = "application/json"


def get_report_cache_key(runtime: Runtime, user_id: UUID) -> str:
    """Return the key of the hash that holds all the user's reports, so one DEL removes them."""
    return f"{runtime.settings.redis_key_prefix}reports:{user_id}"


def get_cached_report(
    runtime: Runtime,
    user: User,
    today: date,
    report_class: type[BaseModel],
    compute_report: Callable[[], BaseModel],
    *parameters: object,
) -> Response:
    """Respond with the report for this version of the user's data, `today` and `parameters`.

    The response reuses the JSON of the cache, so FastAPI neither validates nor serializes again.
    """
    key = get_report_cache_key(runtime, user.id)
    field = ":".join(map(str, (user.data_version, today, report_class.__name__, *parameters)))
    with suppress(RedisError, ValidationError):
        cached_json = runtime.redis.hget(key, field)
        if isinstance(cached_json, bytes):
            # Validation adds this release's defaults to a previous release's report, or rejects it.
            report = report_class.model_validate_json(cached_json)
            return Response(report.model_dump_json(), media_type=JSON_MEDIA_TYPE)
    report_json = compute_report().model_dump_json()
    with suppress(RedisError), runtime.redis.pipeline() as pipeline:
        pipeline.hset(key, field, report_json)
        pipeline.expire(key, CACHE_TTL_SECONDS, nx=True)
        pipeline.execute()
    return Response(report_json, media_type=JSON_MEDIA_TYPE)
