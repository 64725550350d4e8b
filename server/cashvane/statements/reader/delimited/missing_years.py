"""Supplies the year of dates that are written without one."""

from datetime import date

from dateutil.relativedelta import relativedelta

from cashvane.statements.reader.dates import PLACEHOLDER_YEAR
from cashvane.statements.reader.questions import Answers, Choice, Question, QuestionKind

_HALF_YEAR_DAYS = 183
# How far the last row may be from a date in the title, such as the statement or due date.
_MAX_TITLE_DISTANCE_DAYS = 62
_YEAR_CHOICE_COUNT = 4


def supply_years(
    dates: list[date], reference_dates: list[date], today: date, answers: Answers
) -> list[date | None]:
    """Return `dates`, which are in file order and in PLACEHOLDER_YEAR, in their real years.

    The year comes from `reference_dates`, the complete dates elsewhere in the file, or from the
    owner. February 29 becomes None in a year that has none.
    """
    offsets = _calculate_year_offsets(dates)
    last_offset, last_date = max(zip(offsets, dates, strict=True))
    last_year = _find_year(last_date, reference_dates) or _ask_year(last_date, today, answers)
    return [
        _replace_year(value, last_year - last_offset + offset)
        for value, offset in zip(dates, offsets, strict=True)
    ]


def _calculate_year_offsets(dates: list[date]) -> list[int]:
    """Return each date's year relative to the first; neighbors are under six months apart."""
    offsets = []
    offset, previous_date = 0, dates[0]
    for value in dates:
        step_days = (value - previous_date).days
        if abs(step_days) > _HALF_YEAR_DAYS:
            offset += 1 if step_days < 0 else -1
        offsets.append(offset)
        previous_date = value
    return offsets


def _find_year(last_date: date, reference_dates: list[date]) -> int | None:
    years = {
        year
        for reference in reference_dates
        for year in (reference.year - 1, reference.year, reference.year + 1)
        if abs((_move_to_year(last_date, year) - reference).days) <= _MAX_TITLE_DISTANCE_DAYS
    }
    return max(years, default=None)


def _ask_year(last_date: date, today: date, answers: Answers) -> int:
    latest_year = today.year if _move_to_year(last_date, today.year) <= today else today.year - 1
    years = range(latest_year, latest_year - _YEAR_CHOICE_COUNT, -1)
    choices = tuple(
        Choice(str(year), example_date=_move_to_year(last_date, year)) for year in years
    )
    return int(answers.require_answer(Question("year", QuestionKind.YEAR, choices)))


def _move_to_year(value: date, year: int) -> date:
    return value + relativedelta(years=year - PLACEHOLDER_YEAR)


def _replace_year(value: date, year: int) -> date | None:
    try:
        return value.replace(year=year)
    except ValueError:
        return None
