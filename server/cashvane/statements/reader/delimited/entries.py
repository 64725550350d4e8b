"""Reads each record of a table into an entry, or skips it with a reason."""

import re
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from functools import lru_cache

from cashvane.statements.reader import vocabulary
from cashvane.statements.reader.amounts import AmountCell, parse_amount
from cashvane.statements.reader.dates import parse_date
from cashvane.statements.reader.delimited.amount_columns import AmountColumns
from cashvane.statements.reader.delimited.columns import Column
from cashvane.statements.reader.delimited.date_column import DateColumn
from cashvane.statements.reader.delimited.records import Record
from cashvane.statements.reader.delimited.table import find_pending_section
from cashvane.statements.reader.delimited.text_columns import TextColumns
from cashvane.statements.reader.descriptions import clean_text, join_description
from cashvane.statements.reader.results import SkippedLine, SkipReason
from cashvane.statements.reader.vocabulary import (
    Direction,
    HeaderRole,
    has_summary_prefix,
    is_summary_label,
    normalize_phrase,
)

_ZERO = Decimal("0.00")
_MAX_LABEL_LENGTH = 80
# The rest of an unquoted number that was split at its comma: "50" of 12,50 or "850.00" of 1,850.00.
_NUMBER_REMAINDER = re.compile(r"\d{1,3}(?:\.\d+)?")


@dataclass(frozen=True, slots=True)
class Layout:
    label_count: int
    dates: DateColumn
    amounts: AmountColumns
    texts: TextColumns
    decimal_mark: str | None


@dataclass(slots=True)
class Entry:
    """A transaction whose values are signed as the file wrote them."""

    line_number: int
    posted_date: date
    description: str
    amount: Decimal
    debit: Decimal
    credit: Decimal
    fee: Decimal
    balance: Decimal | None
    has_plus_sign: bool
    marker: Direction | None
    marker_text: str
    type_text: str
    currency: str | None
    account_label: str


@dataclass(slots=True)
class Entries:
    entries: list[Entry] = field(default_factory=list)
    skipped_lines: list[SkippedLine] = field(default_factory=list)
    opening_balance: Decimal | None = None


def read_entries(records: list[Record], layout: Layout) -> Entries:
    result = Entries()
    previous_entry = None
    pending_line_numbers = find_pending_section(records)
    last_line_number = max(layout.dates.dates_by_line_number, default=0)
    for record in records:
        outcome = _read_record(record, layout)
        if isinstance(outcome, Entry) and record.line_number in pending_line_numbers:
            outcome = SkipReason.PENDING
        if isinstance(outcome, Entry) and record.line_number == last_line_number:
            outcome = SkipReason.SUMMARY if _is_total(outcome, result.entries) else outcome
        if isinstance(outcome, Entry):
            result.entries.append(outcome)
            previous_entry = outcome
        elif previous_entry and outcome != SkipReason.SUMMARY and _is_continuation(record, layout):
            previous_entry.description = join_description(
                [previous_entry.description, *record.cells]
            )
        else:
            result.skipped_lines.append(
                SkippedLine(record.line_number, outcome, record.join_cells())
            )
            previous_entry = None
            if outcome == SkipReason.SUMMARY and _has_phrase(record, vocabulary.OPENING_BALANCE):
                result.opening_balance = _read_balance(record, layout)
    return result


def _read_record(record: Record, layout: Layout) -> Entry | SkipReason:
    posted_date = layout.dates.dates_by_line_number.get(record.line_number)
    if posted_date is None:
        return _explain_missing_date(record, layout)
    amounts, texts = layout.amounts, layout.texts
    description = join_description([_get_text(record, column) for column in texts.descriptions])
    type_text = _clean_label(_get_text(record, texts.transaction_type))
    marker_text = record.get_cell(texts.direction.index) if texts.direction else ""
    reason = _find_skip_reason(record, layout, description, marker_text)
    if reason:
        return reason

    first_cell, values = None, []
    for column in (amounts.amount, amounts.debit, amounts.credit):
        text = _get_text(record, column)
        cell = parse_amount(text) if text else None
        if text and cell is None:
            return SkipReason.INVALID_AMOUNT
        first_cell = first_cell or cell
        values.append(_get_value(cell, layout))
    amount, debit, credit = values
    balance = _read_balance(record, layout)
    only_states_balance = abs(amount + debit + credit) in (0, abs(balance or 0))
    if only_states_balance and has_summary_prefix(description):
        return SkipReason.SUMMARY
    if first_cell is None:
        return SkipReason.NO_AMOUNT

    currency_text = _get_text(record, texts.currency)
    return Entry(
        line_number=record.line_number,
        posted_date=posted_date,
        description=description or type_text or _clean_label(marker_text),
        amount=amount,
        debit=debit,
        credit=credit,
        fee=_get_value(parse_amount(_get_text(record, amounts.fee)), layout)
        if amounts.fee
        else _ZERO,
        balance=balance,
        has_plus_sign=first_cell.has_plus_sign,
        marker=first_cell.marker or vocabulary.parse_marker(marker_text),
        marker_text=_clean_label(marker_text),
        type_text=type_text,
        currency=first_cell.currency or _parse_row_currency(currency_text),
        account_label=_clean_label(_get_text(record, texts.account)),
    )


def _find_skip_reason(
    record: Record, layout: Layout, description: str, marker_text: str
) -> SkipReason | None:
    if is_summary_label(description):
        return SkipReason.SUMMARY
    if _is_misaligned(record, layout):
        return SkipReason.MISALIGNED
    if layout.texts.status:
        status = normalize_phrase(_get_text(record, layout.texts.status))
        if vocabulary.CANCELLED_STATUS.search(status):
            return SkipReason.CANCELLED
        if vocabulary.PENDING_STATUS.search(status):
            return SkipReason.PENDING
    # WeChat Pay marks a move between the owner's own balances with "/".
    if marker_text == "/":
        return SkipReason.NO_DIRECTION
    if marker_text and vocabulary.NEUTRAL_MARKER.search(normalize_phrase(marker_text)):
        return SkipReason.NO_DIRECTION
    return None


def _explain_missing_date(record: Record, layout: Layout) -> SkipReason:
    date_text = _get_text(record, layout.dates.column)
    has_amount = any(
        parse_amount(_get_text(record, column)) for column in layout.amounts.list_value_columns()
    )
    if any(map(has_summary_prefix, record.cells)):
        return SkipReason.SUMMARY
    if not has_amount:
        return SkipReason.NOT_A_TRANSACTION
    if _has_phrase(record, vocabulary.TOTAL):
        return SkipReason.SUMMARY
    if _has_phrase(record, vocabulary.PENDING_STATUS):
        return SkipReason.PENDING
    if date_text:
        return SkipReason.INVALID_DATE
    is_awaiting_posting = layout.dates.column.has_any_role(HeaderRole.POSTED) and any(
        map(parse_date, record.cells)
    )
    return SkipReason.PENDING if is_awaiting_posting else SkipReason.NO_DATE


def _is_total(entry: Entry, previous_entries: list[Entry]) -> bool:
    """Return whether a dated row named "Total", which is also a merchant, sums the rows above."""
    is_named_total = vocabulary.TOTAL.fullmatch(normalize_phrase(entry.description)) is not None
    is_sum = len(previous_entries) > 1 and _add_values([entry]) == _add_values(previous_entries)
    return is_named_total and is_sum


def _add_values(entries: list[Entry]) -> Decimal:
    return sum((entry.amount + entry.debit + entry.credit for entry in entries), _ZERO)


def _has_phrase(record: Record, pattern: re.Pattern[str]) -> bool:
    return any(pattern.search(normalize_phrase(cell)) for cell in record.cells)


def _is_misaligned(record: Record, layout: Layout) -> bool:
    """Return whether an unquoted comma split an amount and pushed cells past the header."""
    if not layout.label_count or not any(record.cells[layout.label_count :]):
        return False
    return any(
        (cell := parse_amount(record.get_cell(column.index)))
        and cell.decimal_mark is None
        and _NUMBER_REMAINDER.fullmatch(record.get_cell(column.index + 1))
        for column in layout.amounts.list_value_columns()
    )


def _is_continuation(record: Record, layout: Layout) -> bool:
    """Return whether `record` only carries on the description of the row above it."""
    # A footer starts in the first column, whatever that column holds.
    indexes = {column.index for column in layout.texts.descriptions} - {0}
    return all(index in indexes for index, cell in enumerate(record.cells) if cell)


def _read_balance(record: Record, layout: Layout) -> Decimal | None:
    cell = parse_amount(_get_text(record, layout.amounts.balance))
    if cell is None:
        return None
    value = _get_value(cell, layout)
    return abs(value) * cell.marker if cell.marker else value


@lru_cache(maxsize=1024)
def _clean_label(text: str) -> str:
    return clean_text(text[:_MAX_LABEL_LENGTH])


def _parse_row_currency(text: str) -> str | None:
    if not text:
        return None
    is_code = len(text) == 3 and text.isascii() and text.isalpha()
    return vocabulary.parse_currency(text) or (text.upper() if is_code else None)


def _get_text(record: Record, column: Column | None) -> str:
    return record.get_value(column.index) if column else ""


def _get_value(cell: AmountCell | None, layout: Layout) -> Decimal:
    return cell.get_value(layout.decimal_mark) if cell else _ZERO
