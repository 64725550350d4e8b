"""The API loads most rows as OrdinaryRows, while the backtest and most tests pass only entries."""

from dataclasses import replace
from datetime import date
from decimal import Decimal

import numpy as np
import pytest

from cashvane.forecast.calculation import compute_forecast
from cashvane.forecast.ledger import EntryKind, OrdinaryRows
from dev.backtest.businesses import generate_business

TODAY = date(2026, 6, 15)


def create_ordinary_rows(entries):
    return OrdinaryRows(
        counterparty_keys=[entry.counterparty_key for entry in entries],
        names=[entry.name for entry in entries],
        days=np.array([entry.posted_date.toordinal() for entry in entries], np.int64),
        hundredths=np.array([int(entry.amount * 100) for entry in entries], np.int64),
        rate=Decimal(1),
    )


def move_entries_to_ordinary_rows(ledger):
    ordinary_entries = [entry for entry in ledger.entries if entry.kind is EntryKind.ORDINARY]
    return replace(
        ledger,
        entries=[entry for entry in ledger.entries if entry.kind is not EntryKind.ORDINARY],
        ordinary_rows={
            account.id: create_ordinary_rows(
                [entry for entry in ordinary_entries if entry.account_id == account.id]
            )
            for account in ledger.accounts
        },
    )


@pytest.mark.parametrize("seed", range(4))
def test_ordinary_rows_give_the_same_balances_as_entries(seed):
    ledger = generate_business(seed).build_ledger(TODAY)
    expected_balances = compute_forecast(ledger, [], TODAY).projection.balances

    forecast = compute_forecast(move_entries_to_ordinary_rows(ledger), [], TODAY)

    assert forecast.projection.balances == pytest.approx(expected_balances, abs=Decimal("0.5"))
