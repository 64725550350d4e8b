"""Splits text into records of cleaned cells."""

import csv
import re
from collections.abc import Iterator, Sequence
from itertools import islice
from typing import NamedTuple

from cashvane.statements.reader.amounts import parse_amount
from cashvane.statements.reader.dates import parse_date
from cashvane.statements.reader.errors import (
    MAX_ROW_COUNT,
    RefusalCause,
    StatementRefusedError,
    check_row_count,
)
from cashvane.statements.reader.vocabulary import HeaderRole, find_header_roles

_DELIMITERS = ("\t", ";", "|", ",", "，")
_SAMPLE_LINE_COUNT = 300
_MAX_COLUMN_COUNT = 100
# A transaction can take several lines, so this bound is looser than the limit on transactions.
_MAX_LINE_COUNT = 3 * MAX_ROW_COUNT
_MONEY_ROLES = frozenset({HeaderRole.AMOUNT, HeaderRole.DEBIT, HeaderRole.CREDIT})
_TEXT_PREFIXES = ('="', "'", "`")
# Marks a title such as "Total: 12.50" or "Date: 2026-03-31", which is not a label.
_EMBEDDED_VALUE = re.compile(r"\d{4}|\d[.,]\d")
_PLACEHOLDERS = frozenset({"--", "---", "—", "–", "N/A", "n/a", "#N/A", "null", "NULL"})
# These mean "nothing", except in a direction column.
_BLANK_MARKS = frozenset({"-", "/"})


class Record(NamedTuple):
    line_number: int
    cells: list[str]

    def get_cell(self, index: int | None) -> str:
        return self.cells[index] if index is not None and index < len(self.cells) else ""

    def get_value(self, index: int | None) -> str:
        """Return the cell's text, or "" for a mark that stands for an empty cell."""
        text = self.get_cell(index)
        return "" if text in _BLANK_MARKS else text

    def join_cells(self) -> str:
        return " · ".join(filter(None, self.cells))


def split_records(text: str) -> list[Record]:
    """Return the non-empty records of `text`, split at the delimiter that reveals a statement."""
    check_row_count(text.count("\n"), _MAX_LINE_COUNT)
    sample = list(islice(filter(str.strip, text.split("\n")), _SAMPLE_LINE_COUNT))
    scores = {delimiter: _score_delimiter(sample, delimiter) for delimiter in _DELIMITERS}
    delimiter = max(scores, key=scores.__getitem__)
    if scores[delimiter] == (0, 0):
        raise StatementRefusedError(
            RefusalCause.NOT_RECOGNIZED,
            "The file is not a statement: it has no rows with a date and an amount.",
        )
    lines = _escape_inner_quotes(text, delimiter).split("\n")
    try:
        return list(_iterate_records(lines, delimiter))
    except csv.Error as error:
        raise StatementRefusedError(RefusalCause.DAMAGED, f"Malformed CSV: {error}.") from error


def has_date_and_amount(cells: Sequence[str]) -> bool:
    date_index = next(
        (index for index, cell in enumerate(cells) if cell and parse_date(cell)), None
    )
    if date_index is None:
        return False
    return any(parse_amount(cell) for index, cell in enumerate(cells) if index != date_index)


def has_values(cells: Sequence[str]) -> bool:
    return any(parse_date(cell) or parse_amount(cell) for cell in cells if cell)


def is_known_header(cells: list[str]) -> bool:
    """Return whether `cells` are labels that name a date column and an amount column."""
    if len(cells) - cells.count("") < 2 or has_values(cells):
        return False
    roles = [find_header_roles(cell) for cell in cells if not _EMBEDDED_VALUE.search(cell)]
    return any(HeaderRole.DATE in item for item in roles) and any(
        item & _MONEY_ROLES and HeaderRole.DATE not in item for item in roles
    )


def _score_delimiter(lines: list[str], delimiter: str) -> tuple[int, int]:
    """Return how many lines read as transactions or headers, and how many cells those have."""
    rows = [_split_line(line, delimiter) for line in lines if delimiter in line]
    matches = [cells for cells in rows if has_date_and_amount(cells) or is_known_header(cells)]
    return len(matches), sum(map(len, matches))


def _escape_inner_quotes(text: str, delimiter: str) -> str:
    """Double the inner quotes that some banks leave single, as in "Zelle for "rent, May" 12"."""
    separator = re.escape(delimiter)
    field = (
        rf'(?<![^\n{separator}])"([^"\n]*[^"\n{separator}])'
        rf'"([^"\s{separator}][^"\n]*)"([^"\n]*)"(?![^\n{separator}])'
    )
    return re.sub(field, r'"\1""\2""\3"', text)


def _iterate_records(lines: list[str], delimiter: str) -> Iterator[Record]:
    reader = csv.reader((f"{line}\n" for line in lines), delimiter=delimiter, skipinitialspace=True)
    start_index = 0
    for cells in reader:
        record_lines = lines[start_index : reader.line_num]
        # A stray quote makes one cell swallow the rows below it; read those lines one by one.
        if len(record_lines) > 1 and _count_transactions(record_lines, delimiter) > 1:
            rows = [_split_line(line, delimiter, has_stray_quote=True) for line in record_lines]
        else:
            rows = [_clean_cells(cells)] if cells else []
        for line_number, row in enumerate(rows, start_index + 1):
            if any(row):
                yield Record(line_number, row)
        start_index = reader.line_num


def _count_transactions(lines: list[str], delimiter: str) -> int:
    rows = (_split_line(line, delimiter, has_stray_quote=True) for line in lines)
    return sum(map(has_date_and_amount, rows))


def _split_line(line: str, delimiter: str, has_stray_quote: bool = False) -> list[str]:
    if has_stray_quote and line.count('"') % 2 == 1:
        line = line.replace('"', "")
    lines = [line[: csv.field_size_limit()]]
    return _clean_cells(next(csv.reader(lines, delimiter=delimiter, skipinitialspace=True), []))


def _clean_cells(cells: list[str]) -> list[str]:
    stripped = map(str.strip, cells[:_MAX_COLUMN_COUNT])
    values = ["" if cell in _PLACEHOLDERS else cell for cell in stripped]
    return [
        _remove_text_prefix(cell) if cell.startswith(_TEXT_PREFIXES) else cell for cell in values
    ]


def _remove_text_prefix(cell: str) -> str:
    """Banks write ="0012", '0012 or `0012 to keep a spreadsheet from converting the value."""
    if cell.startswith('="') and cell.endswith('"'):
        return cell[2:-1].strip()
    return cell.strip("'` ")
