"""The sync cursor, and the date ranges that follow from it."""

from datetime import date, timedelta

from dateutil.relativedelta import relativedelta
from pydantic import TypeAdapter

FULL_HISTORY = relativedelta(months=36)
OVERLAP = timedelta(days=30)
# Each length is just inside a retention period that institutions commonly use.
SHORTENED_HISTORY_DAYS = (725, 540, 390, 360, 179, 89, 59, 29, 6)

CURSOR_ADAPTER = TypeAdapter(dict[str, date])


def decode_cursor(cursor: str | None) -> dict[str, date]:
    """Return the date of the last complete read of each account reference."""
    return CURSOR_ADAPTER.validate_json(cursor) if cursor else {}


def encode_cursor(synced_dates: dict[str, date]) -> str:
    return CURSOR_ADAPTER.dump_json(synced_dates).decode()


def list_start_dates(
    today: date, synced_date: date | None, oldest_pending_date: date | None
) -> list[date]:
    """Return the preferred start date, then the later ones to try if a range is refused."""
    if synced_date is None:
        start_date = today - FULL_HISTORY
    else:
        start_date = min(min(synced_date, today) - OVERLAP, oldest_pending_date or today)
    shortened_dates = (today - timedelta(days=day_count) for day_count in SHORTENED_HISTORY_DAYS)
    return [start_date, *(candidate for candidate in shortened_dates if candidate > start_date)]
