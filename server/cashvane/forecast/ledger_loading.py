"""Builds the forecast's Ledger from the database."""

from collections.abc import Container, Iterator, Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID

import numpy as np

from cashvane.accounts.models import AccountType
from cashvane.forecast.block_loading import load_histories
from cashvane.forecast.inputs import ForecastInputs
from cashvane.forecast.ledger import NO_ORDINARY_ROWS, Entry, Ledger, LedgerAccount, OrdinaryRows
from cashvane.forecast.row_blocks import RowBlock
from cashvane.reports.context import ReportContext
from cashvane.statements.import_options import get_import_options


def load_ledger(context: ReportContext, inputs: ForecastInputs) -> Ledger:
    """Return the ledger of the open accounts whose currency has an exchange rate."""
    rates, start_date = inputs.rates, inputs.start_date
    if not rates:
        return Ledger([], [])
    accounts = [account for account, _ in inputs.accounts]
    histories = load_histories(context, inputs.checksum_rows)
    ledger_accounts = [
        LedgerAccount(
            id=account.id,
            name=account.name,
            is_card=account.type is AccountType.CREDIT,
            balance=context.convert_amount(account.current_balance, account.currency).amount,
            data_start=max(
                histories[account.id].first_date or context.today,
                account.effective_gap_end_date or date.min,
            ),
            data_end=inputs.end_dates[account.id],
            last_statement_date=account.last_statement_date,
            payment_due_date=account.payment_due_date,
            currency=account.currency,
        )
        for account in accounts
        if account.id in rates and account.id in histories
    ]
    # A card that is not in the ledger, such as a closed one, still makes its pairs card payments.
    card_pair_keys = {
        row.pair_key
        for account in accounts
        if account.type is AccountType.CREDIT and account.id in histories
        for block in histories[account.id].blocks
        for row in block.other_rows
    }
    aliases = {
        account.id: get_import_options(account).merchant_aliases
        for account in accounts
        if account.has_statements
    }
    entries: list[Entry] = []
    ordinary_rows: dict[UUID, OrdinaryRows] = {}
    for account in ledger_accounts:
        blocks, rate = histories[account.id].blocks, rates[account.id]
        if account_aliases := aliases.get(account.id):
            blocks = [block.rename_counterparties(account_aliases) for block in blocks]
        entries += _generate_entries(account.id, blocks, rate, start_date, card_pair_keys)
        ordinary_rows[account.id] = _join_ordinary_rows(blocks, rate, start_date)
    return Ledger(ledger_accounts, entries, ordinary_rows)


def _generate_entries(
    account_id: UUID,
    blocks: Sequence[RowBlock],
    rate: Decimal,
    start_date: date,
    card_pair_keys: Container[str | None],
) -> Iterator[Entry]:
    """A pair with no side on a card is a transfer between checking and savings, and is skipped."""
    start_day, unit = start_date.toordinal(), rate / 100
    for block in blocks:
        for day, hundredths, key, name, kind, pending, pair_key in block.other_rows:
            if day >= start_day and (pair_key is None or pair_key in card_pair_keys):
                posted_date = date.fromordinal(day)
                yield Entry(account_id, posted_date, unit * hundredths, key, name, kind, pending)


def _join_ordinary_rows(
    blocks: Sequence[RowBlock], rate: Decimal, start_date: date
) -> OrdinaryRows:
    parts = [block.ordinary_rows for block in blocks] or [NO_ORDINARY_ROWS]
    keys: list[str] = []
    names: list[str] = []
    for part in parts:
        keys += part.counterparty_keys
        names += part.names
    days = np.concatenate([part.days for part in parts])
    hundredths = np.concatenate([part.hundredths for part in parts])
    start = int(np.searchsorted(days, start_date.toordinal()))
    return OrdinaryRows(keys[start:], names[start:], days[start:], hundredths[start:], rate)
