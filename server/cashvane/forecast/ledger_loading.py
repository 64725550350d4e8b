"""Builds the forecast's Ledger from the database."""

from collections.abc import Mapping, Sequence
from datetime import date, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Row

from cashvane.accounts.models import Account, AccountType
from cashvane.classification.merchants import is_card_payment
from cashvane.forecast import queries
from cashvane.forecast.calculation import LOOKBACK_DAYS, MAX_DATA_AGE_DAYS
from cashvane.forecast.ledger import Entry, EntryKind, Ledger, LedgerAccount
from cashvane.reports.context import ReportContext
from cashvane.reports.sources import Source

# Bounds the time of recurrence detection. Rows beyond it count as everyday flows.
MAX_CANDIDATE_ROW_COUNT = 4000


def load_ledger(
    context: ReportContext, accounts: Sequence[Account], sources: Sequence[Source]
) -> Ledger:
    """Return the ledger of the open accounts whose currency has an exchange rate."""
    rates = {
        account.id: rate
        for account in accounts
        if not account.is_closed
        and (rate := context.convert_amount(Decimal(1), account.currency).amount)
    }
    if not rates:
        return Ledger([], [])
    first_dates: dict[UUID, date | None] = {
        row.id: row.first_date for row in context.fetch_rows(queries.FIRST_DATES_QUERY)
    }
    end_dates = {
        account_id: min(source.data_end_date, context.today)
        for source in sources
        for account_id in source.account_ids
    }
    ledger_accounts = [
        LedgerAccount(
            id=account.id,
            name=account.name,
            is_card=account.type is AccountType.CREDIT,
            balance=context.convert_amount(account.current_balance, account.currency).amount,
            data_start=max(
                first_dates.get(account.id) or context.today, account.gap_end_date or date.min
            ),
            data_end=end_dates.get(account.id, context.today),
            last_statement_date=account.last_statement_date,
            payment_due_date=account.payment_due_date,
        )
        for account in accounts
        if account.id in rates
    ]
    oldest_data_end = min(account.data_end for account in ledger_accounts)
    window_end = max(oldest_data_end, context.today - timedelta(MAX_DATA_AGE_DAYS))
    card_ids = {account.id for account in accounts if account.type is AccountType.CREDIT}
    entries = _load_entries(context, rates, card_ids, window_end - timedelta(LOOKBACK_DAYS))
    return Ledger(ledger_accounts, entries)


def _load_entries(
    context: ReportContext, rates: Mapping[UUID, Decimal], card_ids: set[UUID], start_date: date
) -> list[Entry]:
    parameters: dict[str, object] = {"account_ids": list(rates), "start_date": start_date}
    counterparties = context.fetch_rows(queries.COUNTERPARTIES_QUERY, **parameters)
    parameters["counterparty_keys"] = _select_candidate_keys(counterparties)

    entries = [
        Entry(row.account_id, row.posted_date, row.amount * rates[row.account_id])
        for row in context.fetch_rows(queries.DAILY_TOTALS_QUERY, **parameters)
    ]
    for row in context.fetch_rows(queries.INDIVIDUAL_ROWS_QUERY, **parameters):
        if kind := _get_entry_kind(row, card_ids):
            entries.append(
                Entry(
                    account_id=row.account_id,
                    posted_date=row.posted_date,
                    amount=row.amount * rates[row.account_id],
                    counterparty_key=row.counterparty_key,
                    name=row.name or row.description,
                    kind=kind,
                    pending=row.pending,
                )
            )
    return entries


def _select_candidate_keys(counterparties: Sequence[Row[Any]]) -> list[str]:
    keys: list[str] = []
    total_row_count = 0
    for row in counterparties:
        if total_row_count + row.row_count <= MAX_CANDIDATE_ROW_COUNT:
            keys.append(row.counterparty_key)
            total_row_count += row.row_count
    return keys


def _get_entry_kind(row: Row[Any], card_ids: set[UUID]) -> EntryKind | None:
    """Return None for a transfer between checking and savings accounts."""
    is_on_card = row.account_id in card_ids
    if row.pair_account_id is not None:
        return EntryKind.CARD_PAYMENT if is_on_card or row.pair_account_id in card_ids else None
    is_described_as_payment = row.has_no_merchant and is_card_payment(row.description)
    if is_on_card and row.amount > 0 and (row.is_transfer or is_described_as_payment):
        return EntryKind.CARD_PAYMENT
    if row.is_one_time:
        return EntryKind.ONE_TIME
    if is_described_as_payment:
        return EntryKind.CARD_PAYMENT
    return EntryKind.EXTERNAL_TRANSFER if row.is_transfer else EntryKind.ORDINARY
