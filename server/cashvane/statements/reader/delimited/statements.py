"""Reads delimited text: finds its table, works out the layout, and builds the statements."""

from collections import defaultdict
from datetime import date
from decimal import Decimal

from cashvane.accounts.models import AccountType
from cashvane.statements.reader.delimited.amount_columns import choose_amount_columns
from cashvane.statements.reader.delimited.balances import RunningBalance
from cashvane.statements.reader.delimited.columns import profile_columns, select_dated_records
from cashvane.statements.reader.delimited.date_column import read_date_column
from cashvane.statements.reader.delimited.decimal_mark import resolve_decimal_mark
from cashvane.statements.reader.delimited.entries import Entry, Layout, read_entries
from cashvane.statements.reader.delimited.notes import Notes, read_notes
from cashvane.statements.reader.delimited.records import (
    Record,
    has_date_and_amount,
    has_values,
    split_records,
)
from cashvane.statements.reader.delimited.signs import resolve_amounts
from cashvane.statements.reader.delimited.table import Table, find_table
from cashvane.statements.reader.delimited.text_columns import choose_text_columns
from cashvane.statements.reader.errors import check_row_count
from cashvane.statements.reader.questions import Answers
from cashvane.statements.reader.results import (
    DatedBalance,
    SkippedLine,
    SkipReason,
    Statement,
    StatementFile,
    StatementRow,
)
from cashvane.statements.reader.vocabulary import HeaderRole, find_currency, has_summary_prefix


def read_delimited_text(
    text: str, account_type: AccountType, today: date, answers: Answers
) -> StatementFile:
    table = find_table(split_records(text))
    answers = answers.scope_to_layout(table.get_layout_id())
    dated_records = select_dated_records(table)
    check_row_count(len(dated_records))
    dated_line_numbers = {record.line_number for record in dated_records}
    undated = [record for record in table.records if record.line_number not in dated_line_numbers]
    notes = read_notes(table.title_records + table.other_records[:5] + undated[-10:])

    layout = _resolve_layout(table, dated_records, notes, today, answers)
    entries = read_entries(table.records, layout)
    skipped_lines = entries.skipped_lines + _list_lines_outside_table(table)
    if not entries.entries:
        return StatementFile([], skipped_lines)

    is_card = account_type == AccountType.CREDIT
    amounts = resolve_amounts(entries, layout.amounts, is_card, answers)
    groups = _group_by_account(entries.entries, amounts, _find_label_currency(layout))
    statements = [
        _create_statement(group, currency, layout, notes, is_card, is_only=len(groups) == 1)
        for (_, currency), group in groups.items()
    ]
    return StatementFile(statements, skipped_lines)


def _resolve_layout(
    table: Table, records: list[Record], notes: Notes, today: date, answers: Answers
) -> Layout:
    columns = profile_columns(table.labels, records)
    dates = read_date_column(columns, records, notes, today, answers)
    amounts = choose_amount_columns(columns, records, answers)
    money_columns = amounts.list_value_columns() + ([amounts.balance] if amounts.balance else [])
    return Layout(
        label_count=len(table.labels),
        dates=dates,
        amounts=amounts,
        texts=choose_text_columns(columns, amounts),
        decimal_mark=resolve_decimal_mark(money_columns, answers),
    )


def _list_lines_outside_table(table: Table) -> list[SkippedLine]:
    """List the rows of other tables, and title rows that could be mistaken for transactions."""
    titles = [record for record in table.title_records if has_date_and_amount(record.cells)]
    return [
        SkippedLine(record.line_number, _explain_outside_record(record), record.join_cells())
        for record in titles + table.other_records
    ]


def _explain_outside_record(record: Record) -> SkipReason:
    texts = [cell for cell in record.cells if cell and not has_values([cell])]
    if texts and has_date_and_amount(record.cells) and not any(map(has_summary_prefix, texts)):
        return SkipReason.OTHER_TABLE
    return SkipReason.SUMMARY


def _find_label_currency(layout: Layout) -> str | None:
    labels = [column.label for column in layout.amounts.list_value_columns()]
    if layout.amounts.balance:
        labels.append(layout.amounts.balance.label)
    return next(filter(None, map(find_currency, labels)), None)


def _group_by_account(
    entries: list[Entry], amounts: list[Decimal], default_currency: str | None
) -> dict[tuple[str, str | None], list[tuple[Entry, Decimal]]]:
    stated_currencies = {entry.currency for entry in entries if entry.currency}
    stated_count = sum(entry.currency is not None for entry in entries)
    if len(stated_currencies) == 1 and stated_count * 2 > len(entries):
        default_currency = stated_currencies.pop()
    groups = defaultdict(list)
    for entry, amount in zip(entries, amounts, strict=True):
        groups[entry.account_label, entry.currency or default_currency].append((entry, amount))
    return groups


def _create_statement(
    group: list[tuple[Entry, Decimal]],
    currency: str | None,
    layout: Layout,
    notes: Notes,
    is_card: bool,
    is_only: bool,
) -> Statement:
    entries, amounts = [entry for entry, _ in group], [amount for _, amount in group]
    dates = [entry.posted_date for entry in entries]
    period_end_date = notes.find_period_end(layout.dates.order, min(dates), max(dates))

    running_balance = RunningBalance(entries)
    balance_sign = running_balance.find_sign(amounts)
    fit = running_balance.measure_fit([amount * (balance_sign or 1) for amount in amounts])
    balance = running_balance.find_closing_balance(amounts, balance_sign or 1)
    if is_card:
        balance = _convert_card_balance(balance, balance_sign, layout)
    if balance is None and notes.closing_balance and is_only:
        amount = notes.closing_balance.get_value(layout.decimal_mark)
        is_plain = notes.closing_balance.marker is None and (amount >= 0 or not is_card)
        balance = DatedBalance(amount, period_end_date or max(dates)) if is_plain else None

    return Statement(
        rows=[
            # Adding zero turns a negative zero into zero.
            StatementRow(entry.line_number, entry.posted_date, amount + 0, entry.description)
            for entry, amount in group
        ],
        account_label=entries[0].account_label or None,
        currency=currency,
        title_currency=notes.currency,
        balance=balance,
        period_end_date=period_end_date,
        balance_mismatch_count=fit.step_count - fit.match_count,
    )


def _convert_card_balance(
    balance: DatedBalance | None, balance_sign: int | None, layout: Layout
) -> DatedBalance | None:
    """Return the amount owed, or None where the column may count the available credit."""
    column = layout.amounts.balance
    if balance is None or column is None or column.has_any_role(HeaderRole.AVAILABLE):
        return None
    if balance_sign == -1:
        return balance
    return balance._replace(amount=-balance.amount) if balance.amount <= 0 else None
