"""Projects the payments of a connected card, which is when its spending leaves cash."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from cashvane.forecast.amounts import estimate_amount
from cashvane.forecast.ledger import ZERO, Entry, EntryKind, LedgerAccount, OrdinaryRows
from cashvane.forecast.recurring import Occurrence, has_stopped, list_open_occurrences
from cashvane.forecast.schedule_fitting import ScheduleFit, fit_schedule
from cashvane.forecast.schedules import Frequency, MonthlySchedule

# Days from a statement to its due date, where the bank reports only one of them or neither.
DEFAULT_GRACE_DAYS = 25
MAX_CYCLE_DAYS = 31
# A card revolves when its recent payments each left more than this share of themselves unpaid.
REVOLVING_SHARE = Decimal("0.5")
REVOLVING_PAYMENT_COUNT = 2


@dataclass(frozen=True, slots=True)
class CardPayment:
    occurrence: Occurrence
    # Positive.
    amount: Decimal


def project_card_payments(
    card: LedgerAccount,
    entries: list[Entry],
    rows: OrdinaryRows,
    future_flows: Mapping[date, Decimal],
    end: date,
) -> list[CardPayment]:
    """Return the card's payments up to end.

    entries and rows are the card's past, and future_flows its projected charges (negative) by date.
    Each payment settles the latest statement, unless the owner has been carrying a balance.
    """
    entries = sorted(entries, key=lambda entry: entry.posted_date)
    past_payments: dict[date, Decimal] = defaultdict(Decimal)
    flows: dict[date, Decimal] = defaultdict(Decimal, future_flows)
    for entry in entries:
        (past_payments if _is_payment(entry) else flows)[entry.posted_date] += entry.amount

    fit = fit_schedule(list(past_payments))
    if fit and has_stopped(fit, card.data_end):
        fit = None
    pending_total = sum((entry.amount for entry in entries if entry.pending), ZERO)
    final_balance = card.balance - pending_total - sum(future_flows.values(), ZERO)

    def get_unpaid_amount(payment_date: date) -> Decimal:
        """Return the statement balance at payment_date minus every past payment since."""
        closing_date = _get_closing_date(card, fit, payment_date)
        row_total = rows.sum_amounts(rows.days > closing_date.toordinal())
        return final_balance + row_total + _sum_after(flows, closing_date)

    recent_payments = list(past_payments.items())[-REVOLVING_PAYMENT_COUNT:]
    is_revolving = fit is not None and all(
        get_unpaid_amount(day) + _sum_after(past_payments, day) > amount * REVOLVING_SHARE
        for day, amount in recent_payments
    )

    payments: list[CardPayment] = []
    projected_total = ZERO
    for occurrence in _list_payment_occurrences(card, fit, end):
        amount = get_unpaid_amount(occurrence.expected_date) - projected_total
        if is_revolving:
            amount = min(amount, estimate_amount(list(past_payments.values())))
        if amount > 0:
            payments.append(CardPayment(occurrence, amount))
            projected_total += amount
    return payments


def _is_payment(entry: Entry) -> bool:
    return entry.kind is EntryKind.CARD_PAYMENT and entry.amount > 0


def _sum_after(amounts: Mapping[date, Decimal], day: date) -> Decimal:
    return sum((amount for amount_date, amount in amounts.items() if amount_date > day), ZERO)


def _list_payment_occurrences(
    card: LedgerAccount, fit: ScheduleFit | None, end: date
) -> list[Occurrence]:
    """Use the owner's own payment schedule if there is one, and the due date otherwise."""
    if fit:
        return list_open_occurrences(fit, card.data_end, end)
    statement_date = card.last_statement_date or card.data_end
    due_date = card.payment_due_date or statement_date + timedelta(DEFAULT_GRACE_DAYS)
    due_dates = MonthlySchedule((due_date.day,)).list_dates(due_date, end)
    return [Occurrence(day, max(day, card.data_end), day < card.data_end) for day in due_dates]


def _get_closing_date(card: LedgerAccount, fit: ScheduleFit | None, payment_date: date) -> date:
    """Return the last date whose charges the payment on payment_date settles."""
    previous_date = payment_date - timedelta(1)
    if fit and fit.frequency is not Frequency.MONTHLY:
        return previous_date
    if card.last_statement_date is None:
        return payment_date - timedelta(DEFAULT_GRACE_DAYS)
    statements = MonthlySchedule((card.last_statement_date.day,))
    return statements.list_dates(previous_date - timedelta(MAX_CYCLE_DAYS), previous_date)[-1]
