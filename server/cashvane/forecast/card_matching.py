"""Attributes unpaired card payments to connected cards, so that none is counted twice."""

from dataclasses import replace
from datetime import timedelta

from cashvane.forecast.ledger import Entry, EntryKind, Ledger, LedgerAccount

# Longest time between the two sides of one card payment.
MAX_SETTLEMENT_DAYS = 7


def attribute_card_payments(ledger: Ledger) -> Ledger:
    """Return ledger with each unpaired payment to a connected card marked CARD_PAYMENT.

    A payment that has left checking and has not reached the card is added to the card as a
    pending entry. The payments that stay unpaired go to cards that are not connected.
    """
    cards_by_id = {account.id: account for account in ledger.accounts if account.is_card}
    payment_kinds = (EntryKind.CARD_PAYMENT, EntryKind.UNPAIRED_CARD_PAYMENT)
    payments = [entry for entry in ledger.entries if entry.kind in payment_kinds]
    credits_ = [entry for entry in payments if entry.account_id in cards_by_id]
    debits = [entry for entry in payments if entry.account_id not in cards_by_id]

    cards_by_counterparty = {
        debit.counterparty_key: cards_by_id[credit.account_id]
        for debit in sorted(debits, key=lambda entry: entry.posted_date)
        if (credit := _find_credit(debit, credits_))
    }

    entries: list[Entry] = []
    for entry in ledger.entries:
        if entry.kind is not EntryKind.UNPAIRED_CARD_PAYMENT:
            entries.append(entry)
        elif _find_credit(entry, credits_):
            entries.append(replace(entry, kind=EntryKind.CARD_PAYMENT))
        else:
            entries += _attribute_debit(entry, cards_by_counterparty.get(entry.counterparty_key))
    return Ledger(ledger.accounts, entries)


def _find_credit(debit: Entry, card_credits: list[Entry]) -> Entry | None:
    for credit in card_credits:
        distance = abs((credit.posted_date - debit.posted_date).days)
        if credit.amount == -debit.amount and distance <= MAX_SETTLEMENT_DAYS:
            return credit
    return None


def _attribute_debit(debit: Entry, card: LedgerAccount | None) -> list[Entry]:
    """Attribute a debit with no matching credit, if the card's data does not cover its date."""
    if card is None:
        return [debit]
    payment = replace(debit, kind=EntryKind.CARD_PAYMENT)
    if debit.posted_date < card.data_start:
        return [payment]
    if debit.posted_date > card.data_end - timedelta(MAX_SETTLEMENT_DAYS):
        return [payment, replace(payment, account_id=card.id, amount=-debit.amount, pending=True)]
    return [debit]
