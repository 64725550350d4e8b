"""Chooses a table's date column and reads it."""

from dataclasses import dataclass
from datetime import date

from cashvane.statements.reader.dates import DateCell, DateOrder, parse_date
from cashvane.statements.reader.delimited.columns import Column, ContentKind
from cashvane.statements.reader.delimited.date_order import resolve_date_order
from cashvane.statements.reader.delimited.missing_years import supply_years
from cashvane.statements.reader.delimited.notes import Notes
from cashvane.statements.reader.delimited.records import Record
from cashvane.statements.reader.errors import RefusalCause, StatementRefusedError
from cashvane.statements.reader.questions import Answers
from cashvane.statements.reader.vocabulary import HeaderRole


@dataclass(frozen=True, slots=True)
class DateColumn:
    column: Column
    order: DateOrder
    dates_by_line_number: dict[int, date]


def read_date_column(
    columns: list[Column], records: list[Record], notes: Notes, today: date, answers: Answers
) -> DateColumn:
    candidates = [column for column in columns if column.kind == ContentKind.DATE]
    if not candidates:
        raise StatementRefusedError(RefusalCause.NOT_RECOGNIZED, "No column holds dates.")
    column = max(candidates, key=_rank_date_column)
    texts = dict.fromkeys(record.get_cell(column.index) for record in records)
    cells = {text: cell for text in texts if (cell := parse_date(text))}
    other_cells = [cell for other in candidates if other is not column for cell in _parse(other)]
    order = resolve_date_order(cells, other_cells + notes.list_date_cells(), answers)

    dates: dict[int, date] = {}
    dates_without_year: dict[int, date] = {}
    for record in records:
        cell = cells.get(record.get_cell(column.index))
        if cell and order in cell.readings:
            (dates if cell.has_year else dates_without_year)[record.line_number] = cell.readings[
                order
            ]
    if dates_without_year:
        reference_dates = notes.list_dates(order) + list(set(dates.values()))
        completed = supply_years(list(dates_without_year.values()), reference_dates, today, answers)
        pairs = zip(dates_without_year, completed, strict=True)
        dates.update({line_number: value for line_number, value in pairs if value})
    return DateColumn(column, order, dates)


def _rank_date_column(column: Column) -> tuple[bool, ...]:
    """Rank a column; of equal columns, the leftmost is chosen."""
    cells = _parse(column)
    is_posted_date = column.has_any_role(HeaderRole.POSTED)
    return (
        column.fill_ratio >= 0.5,
        any(cell.has_year for cell in cells),
        # Compact times and reference numbers can pass for short dates.
        any(len(sample) >= 7 or not sample.isdecimal() for sample in column.samples),
        is_posted_date or not column.has_any_role(HeaderRole.SECONDARY_DATE),
        is_posted_date,
        column.fill_ratio == 1,
        column.has_any_role(HeaderRole.DATE),
    )


def _parse(column: Column) -> list[DateCell]:
    return list(filter(None, map(parse_date, column.samples)))
