"""Builds the forecast's Ledger from the database."""

from collections.abc import Sequence
from datetime import date, timedelta
from decimal import Decimal

from cashvane.accounts.models import Account, AccountType
from cashvane.forecast.account_rows import load_account_rows
from cashvane.forecast.calculation import LOOKBACK_DAYS, MAX_DATA_AGE_DAYS, is_outdated
from cashvane.forecast.entry_building import build_entries, find_recurring_keys
from cashvane.forecast.ledger import Entry, Ledger, LedgerAccount
from cashvane.reports.context import ReportContext
from cashvane.reports.sources import Source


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
    end_dates = {
        account_id: min(source.data_end_date, context.today)
        for source in sources
        for account_id in source.account_ids
    }
    oldest_data_end = min(end_dates.get(account_id, context.today) for account_id in rates)
    window_end = max(oldest_data_end, context.today - timedelta(MAX_DATA_AGE_DAYS))
    rows_by_account = load_account_rows(context, rates, window_end - timedelta(LOOKBACK_DAYS))
    ledger_accounts = [
        LedgerAccount(
            id=account.id,
            name=account.name,
            is_card=account.type is AccountType.CREDIT,
            balance=context.convert_amount(account.current_balance, account.currency).amount,
            data_start=max(
                rows_by_account[account.id].first_date or context.today,
                account.effective_gap_end_date or date.min,
            ),
            data_end=end_dates.get(account.id, context.today),
            last_statement_date=account.last_statement_date,
            payment_due_date=account.payment_due_date,
        )
        for account in accounts
        if account.id in rows_by_account
    ]
    recurring_keys = find_recurring_keys(
        rows_by_account[account.id]
        for account in ledger_accounts
        if not is_outdated(account, context.today)
    )
    entries: list[Entry] = []
    for account in ledger_accounts:
        entries += build_entries(rows_by_account[account.id], recurring_keys)
    return Ledger(ledger_accounts, entries)
