"""Caches computed reports in Redis. Without Redis every request computes its report."""

from collections.abc import Callable
from contextlib import suppress
from datetime import date
from typing import TypeVar

from pydantic import BaseModel, ValidationError
from redis import RedisError

from cashvane.auth.models import User
from cashvane.runtime import Runtime

# Also bounds how long a report computed by the previous release is served.
CACHE_TTL_SECONDS = 600

ReportT = TypeVar("ReportT", bound=BaseModel)


def get_cached_report(
    runtime: Runtime,
    user: User,
    today: date,
    report_class: type[ReportT],
    compute_report: Callable[[], ReportT],
    *parameters: object,
) -> ReportT:
    """Return the report for this version of the user's data, `today` and `parameters`."""
    key_parts = (user.id, user.data_version, today, report_class.__name__, *parameters)
    key = f"{runtime.settings.redis_key_prefix}reports:{':'.join(map(str, key_parts))}"
    with suppress(RedisError, ValidationError):
        cached_json = runtime.redis.get(key)
        if isinstance(cached_json, bytes):
            return report_class.model_validate_json(cached_json)
    report = compute_report()
    with suppress(RedisError):
        runtime.redis.set(key, report.model_dump_json(), ex=CACHE_TTL_SECONDS)
    return report
