"""Keeps each user's forecast computed, so that a request only has to read it.

A stored result is used only while its digest matches the current inputs, so a late or lost job
costs time and never gives an outdated forecast.
"""

from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID

from redis import RedisError
from sqlmodel import Session, col, delete

from cashvane.clock import get_day_end, get_local_date
from cashvane.database import lock_user_row, start_snapshot, try_acquire_transaction_lock
from cashvane.events.schemas import Resource
from cashvane.forecast.inputs import compute_digest, load_inputs
from cashvane.forecast.models import StoredForecast, delete_stored_forecast
from cashvane.forecast.queries import STORED_RESULT_QUERY
from cashvane.forecast.results import ForecastResult, compute_result
from cashvane.jobs import JobName
from cashvane.profiles.models import Profile
from cashvane.reports.context import ReportContext
from cashvane.runtime import Runtime
from cashvane.unit_of_work import create_session, enqueue_job, open_session, publish_change

# The results of one time zone are renewed over this period after midnight, so that syncs do not
# queue behind all of them.
RENEWAL_PERIOD_SECONDS = 4 * 60 * 60
LOCK_RETRY_DELAY = timedelta(milliseconds=200)


def get_result(context: ReportContext) -> ForecastResult:
    """Return the stored result if it is current. Otherwise compute one, and request the job."""
    inputs = load_inputs(context)
    if rows := context.fetch_rows(STORED_RESULT_QUERY, digest=compute_digest(context, inputs)):
        return ForecastResult.model_validate_json(rows[0].result_json)
    enqueue_job(context.session, JobName.REFRESH_FORECAST, str(context.profile.user_id))
    return compute_result(context, inputs)


def refresh_forecast(runtime: Runtime, user_id: UUID) -> timedelta | None:
    """If the inputs changed, store a new result and tell the user's devices to refetch it.

    Return the delay before a retry if another job is running for the user.
    """
    with open_session(runtime) as session:
        # An older result must not overwrite a newer one.
        if not try_acquire_transaction_lock(session, f"forecast:{user_id}"):
            return LOCK_RETRY_DELAY
        forecast = _compute_if_changed(runtime, user_id)
        if forecast is None or not lock_user_row(session, user_id):
            return None
        delete_stored_forecast(session, user_id)
        session.add(forecast)
    # Without the event, the app refetches after a timeout.
    with suppress(RedisError):
        publish_change(runtime, user_id, [Resource.FORECAST])
    return None


def renew_expired_forecasts(session: Session, now: datetime) -> None:
    """Delete each expired result and enqueue one job for it, which is not repeated if it fails."""
    statement = delete(StoredForecast).where(col(StoredForecast.expires_at) <= now)
    for user_id in session.scalars(statement.returning(col(StoredForecast.user_id))):
        enqueue_job(session, JobName.REFRESH_FORECAST, str(user_id))


def _compute_if_changed(runtime: Runtime, user_id: UUID) -> StoredForecast | None:
    with create_session(runtime) as session:
        # The digest must describe the same rows that the result is computed from.
        start_snapshot(session)
        profile = session.get(Profile, user_id)
        if profile is None:
            return None
        today = get_local_date(runtime.clock(), profile.time_zone)
        context = ReportContext(session, profile, runtime.rates, today)
        inputs = load_inputs(context)
        digest = compute_digest(context, inputs)
        if context.fetch_rows(STORED_RESULT_QUERY, digest=digest):
            return None
        renewal_delay = timedelta(seconds=user_id.int % RENEWAL_PERIOD_SECONDS)
        return StoredForecast(
            user_id=user_id,
            digest=digest,
            result_json=compute_result(context, inputs).model_dump_json(),
            expires_at=get_day_end(today, profile.time_zone) + renewal_delay,
        )
