"""Reads each account's transactions, and decides their counterparty and kind."""

import re
from collections.abc import Container, Mapping
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import lru_cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Row

from cashvane.accounts.models import AccountType
from cashvane.classification.merchants import is_card_payment
from cashvane.forecast import queries
from cashvane.forecast.ledger import Entry, EntryKind
from cashvane.reports.context import ReportContext

# A check number, date or reference: a run of ASCII characters that contains a digit.
REFERENCE_PATTERN = re.compile(r" ?[A-Za-z#-]*[0-9][A-Za-z0-9/-]*")


@dataclass(frozen=True, slots=True)
class AccountRows:
    account_id: UUID
    # Converts the account's currency to the base currency.
    rate: Decimal
    # Of all the account's transactions. None if it has none.
    first_date: date | None
    # One element per posted ORDINARY transaction. Most of these never become an Entry.
    counterparty_keys: list[str]
    names: list[str]
    days: list[int]  # Date ordinals.
    hundredths: list[int]  # Signed, in the account's currency.
    # The pending transactions and those of the other kinds.
    other_entries: list[Entry]


class DetailedRow(NamedTuple):
    day: int
    hundredths: int
    merchant_key: str | None
    merchant_name: str
    description: str
    pending: bool
    is_transfer: bool
    is_one_time: bool
    pair_key: str | None


def load_account_rows(
    context: ReportContext, rates: Mapping[UUID, Decimal], start_date: date
) -> dict[UUID, AccountRows]:
    """Return the transactions from start_date on, for each account id in rates."""
    results = context.fetch_rows(queries.ACCOUNT_ROWS_QUERY, start_date=start_date)
    # A card that is not in rates, such as a closed one, still makes its pairs card payments.
    card_pair_keys = {
        DetailedRow(*fields).pair_key
        for result in results
        if result.type is AccountType.CREDIT
        for fields in result.detailed_rows or ()
    }
    return {
        result.id: _parse_result(result, rates[result.id], card_pair_keys)
        for result in results
        if result.id in rates
    }


def _parse_result(
    result: Row[Any], rate: Decimal, card_pair_keys: Container[str | None]
) -> AccountRows:
    rows = AccountRows(
        account_id=result.id,
        rate=rate,
        first_date=result.first_date,
        counterparty_keys=result.merchant_keys.split(queries.SEPARATOR) if result.days else [],
        names=result.names.split(queries.SEPARATOR) if result.days else [],
        days=result.days or [],
        hundredths=result.hundredths or [],
        other_entries=[],
    )
    is_on_card = result.type is AccountType.CREDIT
    for row in map(DetailedRow._make, result.detailed_rows or ()):
        if row.pair_key and row.pair_key not in card_pair_keys:
            continue  # A transfer between checking and savings.
        key, name = row.merchant_key, row.merchant_name
        if key is None:
            key = _remove_references(name)
            name = key or row.description
        kind = _get_entry_kind(row, is_on_card)
        if kind is EntryKind.ORDINARY and not row.pending:
            rows.counterparty_keys.append(key)
            rows.names.append(name)
            rows.days.append(row.day)
            rows.hundredths.append(row.hundredths)
        else:
            posted_date, amount = date.fromordinal(row.day), rate * row.hundredths / 100
            entry = Entry(rows.account_id, posted_date, amount, key, name, kind, row.pending)
            rows.other_entries.append(entry)
    return rows


def _get_entry_kind(row: DetailedRow, is_on_card: bool) -> EntryKind:
    if row.pair_key:
        return EntryKind.CARD_PAYMENT
    is_described_as_payment = row.merchant_key is None and _is_card_payment(row.description)
    if is_on_card and row.hundredths > 0 and (row.is_transfer or is_described_as_payment):
        return EntryKind.CARD_PAYMENT
    if row.is_one_time:
        return EntryKind.ONE_TIME
    if is_described_as_payment:
        return EntryKind.CARD_PAYMENT
    return EntryKind.EXTERNAL_TRANSFER if row.is_transfer else EntryKind.ORDINARY


_is_card_payment = lru_cache(maxsize=4096)(is_card_payment)


@lru_cache(maxsize=4096)
def _remove_references(name: str) -> str:
    """Return the counterparty of a row with no merchant: "Check" for "Check 1043"."""
    return REFERENCE_PATTERN.sub("", name)
