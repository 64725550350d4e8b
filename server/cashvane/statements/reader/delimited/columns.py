"""Profiles each column of a table by its label and its content."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from enum import Enum, auto

from cashvane.statements.reader.amounts import parse_amount
from cashvane.statements.reader.dates import parse_date
from cashvane.statements.reader.delimited.records import Record, has_date_and_amount
from cashvane.statements.reader.delimited.table import Table
from cashvane.statements.reader.vocabulary import HeaderRole, find_header_roles

_SAMPLE_SIZE = 300


class ContentKind(Enum):
    EMPTY = auto()
    DATE = auto()
    NUMBER = auto()
    TEXT = auto()


@dataclass(frozen=True, slots=True)
class Column:
    index: int
    label: str
    roles: frozenset[HeaderRole]
    kind: ContentKind
    # The first non-empty cells of the column's transaction rows.
    samples: list[str]
    # The share of transaction rows in which the column has a value.
    fill_ratio: float

    def has_any_role(self, *roles: HeaderRole) -> bool:
        return not self.roles.isdisjoint(roles)

    def get_match_ratio(self, predicate: Callable[[str], object]) -> float:
        return _get_match_ratio(self.samples, predicate)


def select_dated_records(table: Table) -> list[Record]:
    """Return the records that look like transactions, without parsing every cell of each."""
    sample = [
        record for record in table.records[:_SAMPLE_SIZE] if has_date_and_amount(record.cells)
    ]
    date_indexes = [
        column.index
        for column in profile_columns(table.labels, sample)
        if column.kind == ContentKind.DATE
    ]
    return [
        record
        for record in table.records
        if any(parse_date(record.get_cell(index)) for index in date_indexes)
    ]


def profile_columns(labels: list[str], records: Sequence[Record]) -> list[Column]:
    width = max([len(labels), *(len(record.cells) for record in records)])
    columns = []
    for index in range(width):
        label = labels[index] if index < len(labels) else ""
        roles = find_header_roles(label)
        values = [value for record in records if (value := record.get_value(index))]
        samples = values[:_SAMPLE_SIZE]
        kind = _classify_content(samples, roles)
        fill_ratio = len(values) / max(len(records), 1)
        columns.append(Column(index, label, roles, kind, samples, fill_ratio))
    return columns


def _classify_content(samples: list[str], roles: frozenset[HeaderRole]) -> ContentKind:
    if not samples:
        return ContentKind.EMPTY
    # A merchant can be named like a date or a number, such as "7-11".
    if roles and roles <= {HeaderRole.COUNTERPARTY, HeaderRole.DESCRIPTION}:
        return ContentKind.TEXT
    if _is_date_column(samples, roles):
        return ContentKind.DATE
    if _get_match_ratio(samples, parse_amount) >= 0.5:
        return ContentKind.NUMBER
    return ContentKind.TEXT


def _is_date_column(samples: list[str], roles: frozenset[HeaderRole]) -> bool:
    # A sort code such as "11-22-26" is no date, and no evidence of the order of real dates.
    if HeaderRole.IDENTIFIER in roles and HeaderRole.DATE not in roles:
        return False
    cells = [cell for cell in map(parse_date, samples) if cell]
    if len(cells) < len(samples) / 2:
        return False
    if not all(cell.is_numeric for cell in cells):
        return True
    # Bare numbers are dates under a date label, or when they are as distinctive as "20260302".
    if HeaderRole.DATE in roles:
        return roles.isdisjoint({HeaderRole.AMOUNT, HeaderRole.BALANCE, HeaderRole.IDENTIFIER}) or (
            HeaderRole.SECONDARY_DATE in roles
        )
    is_compact_date = all(len(sample) >= 7 and sample.isdecimal() for sample in samples)
    return not roles and is_compact_date and len(cells) == len(samples)


def _get_match_ratio(samples: list[str], predicate: Callable[[str], object]) -> float:
    return sum(bool(predicate(sample)) for sample in samples) / len(samples) if samples else 0.0
