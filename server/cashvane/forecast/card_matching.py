"""Separates payments to connected cards from other card payments, so each is counted once."""

from collections import defaultdict
from dataclasses import replace
from datetime import timedelta
from decimal import Decimal

from cashvane.forecast.ledger import Entry, EntryKind, Ledger, LedgerAccount

# Longest time between the two sides of one card payment.
MAX_SETTLEMENT_PERIOD = timedelta(7)


def attribute_card_payments(ledger: Ledger) -> Ledger:
    """Return ledger with each payment to a card that it does not contain marked ORDINARY.

    A payment that has left checking and has not reached its card is added to the card as a
    pending entry.
    """
    cards_by_id = {account.id: account for account in ledger.accounts if account.is_card}
    entries: list[Entry] = []
    debits: list[Entry] = []
    credits_by_amount: dict[Decimal, list[Entry]] = defaultdict(list)
    for entry in ledger.entries:
        if entry.kind is not EntryKind.CARD_PAYMENT:
            entries.append(entry)
        elif entry.account_id in cards_by_id:
            entries.append(entry)
            credits_by_amount[entry.amount].append(entry)
        else:
            debits.append(entry)

    cards_by_counterparty: dict[str, LedgerAccount] = {}
    unmatched_debits: list[Entry] = []
    for debit in sorted(debits, key=lambda entry: entry.posted_date):
        if credit := _find_credit(debit, credits_by_amount[-debit.amount]):
            cards_by_counterparty[debit.counterparty_key] = cards_by_id[credit.account_id]
            entries.append(debit)
        else:
            unmatched_debits.append(debit)

    for debit in unmatched_debits:
        entries += _attribute_debit(debit, cards_by_counterparty.get(debit.counterparty_key))
    return replace(ledger, entries=entries)


def _find_credit(debit: Entry, card_credits: list[Entry]) -> Entry | None:
    for credit in card_credits:
        if abs(credit.posted_date - debit.posted_date) <= MAX_SETTLEMENT_PERIOD:
            return credit
    return None


def _attribute_debit(debit: Entry, card: LedgerAccount | None) -> list[Entry]:
    """A debit with no credit belongs to card only if the card's data does not cover its date."""
    if card and debit.posted_date < card.data_start:
        return [debit]
    if card and debit.posted_date > card.data_end - MAX_SETTLEMENT_PERIOD:
        return [debit, replace(debit, account_id=card.id, amount=-debit.amount, pending=True)]
    return [replace(debit, kind=EntryKind.ORDINARY)]
