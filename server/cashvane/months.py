"""A month is its first day in Python and `YYYY-MM` in the API."""

import re
from datetime import date
from typing import Annotated

from dateutil.relativedelta import relativedelta
from pydantic import BeforeValidator, PlainSerializer, WithJsonSchema

MONTH_PATTERN = r"^(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])$"


def get_month(day: date) -> date:
    return day.replace(day=1)


def add_months(day: date, month_count: int) -> date:
    """Move `day` by calendar months, clamping to the last day of a shorter month."""
    return day + relativedelta(months=month_count)


def count_months_between(start: date, end: date) -> int:
    return (end.year - start.year) * 12 + end.month - start.month


def parse_month(value: object) -> date:
    if isinstance(value, date):
        return get_month(value)
    if isinstance(value, str) and re.fullmatch(MONTH_PATTERN, value):
        return date.fromisoformat(f"{value}-01")
    raise ValueError("Expected a month as YYYY-MM between 1900-01 and 2199-12.")


def format_month(month: date) -> str:
    return f"{month.year:04}-{month.month:02}"


Month = Annotated[
    date,
    BeforeValidator(parse_month),
    PlainSerializer(format_month, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": MONTH_PATTERN}),
]
