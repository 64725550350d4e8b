"""Finds the table of transactions among a file's titles, summaries and footers."""

import hashlib
from collections import Counter
from dataclasses import dataclass, field
from itertools import zip_longest

from cashvane.statements.reader.delimited.records import (
    Record,
    has_date_and_amount,
    has_values,
    is_known_header,
)
from cashvane.statements.reader.errors import RefusalCause, StatementRefusedError
from cashvane.statements.reader.vocabulary import (
    PENDING_STATUS,
    HeaderRole,
    find_header_roles,
    normalize_phrase,
)

_SAMPLE_RECORD_COUNT = 300
_TEXT_ROLES = frozenset({HeaderRole.DESCRIPTION, HeaderRole.COUNTERPARTY, HeaderRole.MEMO})


@dataclass(slots=True)
class Table:
    # Empty for a file without a header.
    labels: list[str]
    records: list[Record] = field(default_factory=list)
    # The records above the first header, and those of tables with other headers.
    title_records: list[Record] = field(default_factory=list)
    other_records: list[Record] = field(default_factory=list)

    def get_layout_id(self) -> str:
        """Return an id that is the same for every export with these columns."""
        layout = _get_header_key(self.labels) or str(_get_usual_width(self.records))
        return hashlib.sha256(layout.encode()).hexdigest()[:8]


def find_table(records: list[Record]) -> Table:
    title_records, tables = _split_at_known_headers(records)
    filled_tables = [table for table in tables if _count_transactions(table.records)]
    if filled_tables:
        table = max(filled_tables, key=_rank_table)
        table.title_records = title_records
        table.other_records = [
            record for other in tables if other is not table for record in other.records
        ]
        return table
    if tables or not _count_transactions(records):
        raise StatementRefusedError(
            RefusalCause.NO_TRANSACTIONS, "The file has a header but no transactions."
        )
    return _find_table_by_shape(records)


def find_pending_section(records: list[Record]) -> range:
    """Return the line numbers between a "Pending" heading and the "Posted" heading below it."""
    start_line_number = None
    for record in records[:_SAMPLE_RECORD_COUNT]:
        heading = record.cells[0]
        if any(record.cells[1:]):
            continue
        if PENDING_STATUS.match(normalize_phrase(heading)):
            start_line_number = start_line_number or record.line_number
        elif start_line_number and HeaderRole.POSTED in find_header_roles(heading):
            return range(start_line_number, record.line_number)
    return range(0)


def _split_at_known_headers(records: list[Record]) -> tuple[list[Record], list[Table]]:
    """Return the records above the first header, and one table for each distinct header."""
    title_records: list[Record] = []
    tables: dict[str, Table] = {}
    current_records = title_records
    index = 0
    while index < len(records):
        record = records[index]
        index += 1
        if not is_known_header(record.cells):
            current_records.append(record)
            continue
        labels = record.cells
        if index < len(records) and _is_second_header_row(records[index].cells):
            pairs = zip_longest(labels, records[index].cells, fillvalue="")
            labels = [f"{upper} {lower}".strip() for upper, lower in pairs]
            index += 1
        current_records = tables.setdefault(_get_header_key(labels), Table(labels)).records
    return title_records, list(tables.values())


def _is_second_header_row(cells: list[str]) -> bool:
    """Return whether `cells` translate or subdivide the labels above them."""
    return not has_values(cells) and sum(bool(find_header_roles(cell)) for cell in cells) >= 2


def _find_table_by_shape(records: list[Record]) -> Table:
    """Find a table whose header is missing or in an unknown language."""
    width = _get_usual_width(records)
    start_index = next(
        index for index, record in enumerate(records) if has_date_and_amount(record.cells)
    )
    # Title rows can hold a date and an amount too, so the header may be further down.
    for index, record in enumerate(records[:_SAMPLE_RECORD_COUNT]):
        filled_count = sum(map(bool, record.cells))
        if filled_count >= max(2, width * 0.6) and not has_values(record.cells):
            is_above_data = _count_transactions(records[index + 1 : index + 3]) > 0
            if is_above_data and _count_transactions(records[:index], width) == 0:
                return Table(record.cells, records[index + 1 :], records[:index])
    return Table([], records[start_index:], records[:start_index])


def _rank_table(table: Table) -> tuple[bool, int]:
    """Prefer a table with descriptions to a statement summary, then the longer table."""
    has_descriptions = any(find_header_roles(label) & _TEXT_ROLES for label in table.labels)
    return has_descriptions, _count_transactions(table.records)


def _count_transactions(records: list[Record], min_width: int = 0) -> int:
    return sum(
        len(record.cells) >= min_width and has_date_and_amount(record.cells)
        for record in records[:_SAMPLE_RECORD_COUNT]
    )


def _get_usual_width(records: list[Record]) -> int:
    sample = records[:_SAMPLE_RECORD_COUNT]
    widths = Counter(len(record.cells) for record in sample if has_date_and_amount(record.cells))
    return widths.most_common(1)[0][0]


def _get_header_key(labels: list[str]) -> str:
    return "|".join(map(normalize_phrase, labels)).rstrip("|")
