"""Chooses the columns that describe a transaction, and those that qualify its amount."""

from dataclasses import dataclass

from cashvane.statements.reader.delimited.amount_columns import AmountColumns
from cashvane.statements.reader.delimited.columns import Column, ContentKind
from cashvane.statements.reader.vocabulary import (
    HeaderRole,
    find_currency,
    parse_currency,
    parse_marker,
)

_MAX_DESCRIPTION_COLUMN_COUNT = 3
_MAX_ACCOUNT_COUNT = 20
_MAX_MARKER_COUNT = 6


@dataclass(frozen=True, slots=True)
class TextColumns:
    descriptions: list[Column]
    direction: Column | None
    transaction_type: Column | None
    status: Column | None
    currency: Column | None
    account: Column | None


def choose_text_columns(columns: list[Column], amounts: AmountColumns) -> TextColumns:
    texts = [column for column in columns if column.kind == ContentKind.TEXT]
    direction = next(filter(_is_direction_column, texts), None) or _find_sign_column(columns)
    currency_columns = [column for column in texts if column.get_match_ratio(parse_currency) > 0.8]
    remaining = [column for column in texts if column not in [direction, *currency_columns]]
    status = _find_by_role(remaining, HeaderRole.STATUS) or _find_by_role(
        remaining, HeaderRole.FLAGS
    )
    account = _find_account_column(columns)
    remaining = [column for column in remaining if column not in [status, account]]
    return TextColumns(
        descriptions=_choose_description_columns(remaining),
        direction=direction,
        transaction_type=_find_by_role(remaining, HeaderRole.TYPE),
        status=status,
        currency=_choose_currency_column(currency_columns, columns, amounts),
        account=account,
    )


def _find_by_role(columns: list[Column], role: HeaderRole) -> Column | None:
    return next((column for column in columns if column.has_any_role(role)), None)


def _is_direction_column(column: Column) -> bool:
    sides = {HeaderRole.DEBIT, HeaderRole.CREDIT}
    if column.has_any_role(HeaderRole.DIRECTION) or sides <= column.roles:
        return len({sample.casefold() for sample in column.samples}) <= _MAX_MARKER_COUNT
    if column.has_any_role(HeaderRole.METADATA, HeaderRole.STATUS):
        return False
    # Without a label, a column of "C" alone may just as well mean "cleared".
    directions = set(map(parse_marker, column.samples))
    is_distinctive = len(directions) == 2 or all(len(sample) > 1 for sample in column.samples)
    return None not in directions and is_distinctive


def _find_sign_column(columns: list[Column]) -> Column | None:
    """Find a direction column that holds only "-" or numeric codes."""
    return next(
        (
            column
            for column in columns
            if column.has_any_role(HeaderRole.DIRECTION)
            and not column.has_any_role(HeaderRole.AMOUNT)
            and all(len(sample) == 1 for sample in column.samples)
        ),
        None,
    )


def _find_account_column(columns: list[Column]) -> Column | None:
    # Beside cardholders' names, the numbers are those of the cards of one account.
    if _find_by_role(columns, HeaderRole.CARDHOLDER):
        return None
    return next(filter(_is_account_column, columns), None)


def _is_account_column(column: Column) -> bool:
    is_labelled = column.has_any_role(HeaderRole.ACCOUNT)
    return is_labelled and column.fill_ratio == 1 and len(set(column.samples)) <= _MAX_ACCOUNT_COUNT


def _choose_description_columns(columns: list[Column]) -> list[Column]:
    """Return the labelled description columns, or else the columns with the most varied text."""
    columns = [column for column in columns if not column.has_any_role(HeaderRole.METADATA)]
    named = [
        column
        for column in columns
        if column.has_any_role(HeaderRole.COUNTERPARTY, HeaderRole.DESCRIPTION)
        and not column.has_any_role(HeaderRole.IDENTIFIER)
    ]
    if len(named) > 1:
        named = [column for column in named if not _holds_mostly_markers(column)] or named
    # The classifier and the rules expect the merchant at the start of a description.
    named.sort(
        key=lambda column: (
            column.has_any_role(HeaderRole.TYPE),
            not column.has_any_role(HeaderRole.COUNTERPARTY),
        )
    )
    memos = [
        column
        for column in columns
        if column not in named and column.has_any_role(HeaderRole.MEMO) and _count_letters(column)
    ]
    if any(map(_count_letters, named)) or (named and named == columns):
        return (named + memos)[:_MAX_DESCRIPTION_COLUMN_COUNT]
    ranked = sorted(filter(_count_letters, columns), key=_count_letters, reverse=True)
    return ranked[:_MAX_DESCRIPTION_COLUMN_COUNT]


def _holds_mostly_markers(column: Column) -> bool:
    """Return whether `column` is like Chase's "Details", which says "DEBIT" or "CREDIT"."""
    return column.has_any_role(HeaderRole.TYPE) and column.get_match_ratio(parse_marker) > 0.5


def _count_letters(column: Column) -> int:
    """Count the letters of the column's distinct words, except in codes such as "TX8841A"."""
    words = {word for sample in column.samples for word in sample.split()}
    return sum(
        sum(map(str.isalpha, word))
        for word in words
        if sum(map(str.isdigit, word)) < 3 or not word.isascii()
    )


def _choose_currency_column(
    candidates: list[Column], columns: list[Column], amounts: AmountColumns
) -> Column | None:
    """Return the column with the currency of the amounts, not that of a foreign purchase."""
    value_columns = amounts.list_value_columns()
    if any(find_currency(column.label) for column in value_columns):
        return None
    other_amounts = [
        column
        for column in columns
        if column.has_any_role(HeaderRole.AMOUNT) and column not in value_columns and column.samples
    ]

    def get_distance(column: Column, others: list[Column]) -> int:
        return min((abs(column.index - other.index) for other in others), default=len(columns))

    def is_own_currency(column: Column) -> bool:
        if column.has_any_role(HeaderRole.FOREIGN) or column.fill_ratio < 0.9:
            return False
        is_nearer = get_distance(column, value_columns) < get_distance(column, other_amounts)
        return is_nearer or column.has_any_role(HeaderRole.BILLED) or len(set(column.samples)) == 1

    return min(
        filter(is_own_currency, candidates),
        key=lambda column: (
            not column.has_any_role(HeaderRole.BILLED),
            get_distance(column, value_columns),
        ),
        default=None,
    )
