from collections.abc import Callable
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

Clock = Callable[[], datetime]


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(moment: datetime, time_zone: str) -> date:
    return moment.astimezone(ZoneInfo(time_zone)).date()


def get_day_end(day: date, time_zone: str) -> datetime:
    """Return the midnight after `day`."""
    return datetime.combine(day + timedelta(days=1), time.min, ZoneInfo(time_zone))
