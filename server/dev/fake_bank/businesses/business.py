"""Generation of a business's accounts from its schedules."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from random import Random

from dateutil.relativedelta import relativedelta

from dev.fake_bank.businesses.schedules import Schedule
from dev.fake_bank.schemas import FakeAccount, FakeTransaction
from dev.fake_bank.serialization import CREDIT_ACCOUNT_TYPES

HISTORY_MONTHS = 14
BURN_WINDOW_MONTHS = 3
PENDING_DAYS = 2
CARD_PAYMENT_DAY = 22
CARD_DUE_DAY = 25
ONE_MONTH = relativedelta(months=1)


@dataclass(frozen=True)
class Business:
    """The first account pays each card's previous month in full.

    Cash is `runway_months` times the recent burn, split in proportion to the `balance` of the
    deposit accounts, so that the demo shows a similar runway on any date.
    """

    accounts: list[FakeAccount]
    schedules: list[Schedule]
    runway_months: Decimal
    card_payment_description: str
    card_credit_description: str
    decimal_places: int = 2

    def build_accounts(self, today: date) -> list[FakeAccount]:
        start_date = today.replace(day=1) - relativedelta(months=HISTORY_MONTHS)
        rows: dict[str, list[FakeTransaction]] = {item.reference: [] for item in self.accounts}
        recurring_rows = []
        # The month before `start_date` determines the first card payments.
        for schedule, row in self._generate_rows(start_date - ONE_MONTH, today):
            rows[schedule.account].append(row)
            if schedule.transfer_account:
                rows[schedule.transfer_account].append(_negate(row, row.description))
            elif not schedule.one_time:
                recurring_rows.append(row)

        cards = [account for account in self.accounts if account.type in CREDIT_ACCOUNT_TYPES]
        deposits = [account for account in self.accounts if account not in cards]
        updates = self._allocate_cash(deposits, recurring_rows, today)
        for card in cards:
            purchases = rows[card.reference]
            updates[card.reference] = _describe_cycle(card, purchases, today)
            payments = list(self._generate_card_payments(card, purchases, start_date, today))
            rows[deposits[0].reference] += payments
            rows[card.reference] = [_mark_pending(row, today) for row in purchases] + [
                _negate(payment, self.card_credit_description) for payment in payments
            ]
        for reference, update in updates.items():
            update["transactions"] = [
                row for row in rows[reference] if row.posted_date >= start_date
            ]
        return [account.model_copy(update=updates[account.reference]) for account in self.accounts]

    def _generate_rows(
        self, start_date: date, end_date: date
    ) -> Iterator[tuple[Schedule, FakeTransaction]]:
        for ordinal in range(start_date.toordinal(), end_date.toordinal() + 1):
            day = date.fromordinal(ordinal)
            generator = Random(ordinal)
            for index, schedule in enumerate(self.schedules):
                reference = f"{day:%Y%m%d}-{index}"
                if row := schedule.build_transaction(
                    day, generator, reference, self.decimal_places
                ):
                    yield schedule, row

    def _generate_card_payments(
        self, card: FakeAccount, purchases: list[FakeTransaction], start_date: date, today: date
    ) -> Iterator[FakeTransaction]:
        month = start_date
        while (payment_date := month.replace(day=CARD_PAYMENT_DAY)) <= today:
            yield FakeTransaction(
                reference=f"{payment_date:%Y%m%d}-{card.reference}",
                posted_date=payment_date,
                amount=_sum_amounts(purchases, month - ONE_MONTH, month),
                description=f"{self.card_payment_description} {card.mask}",
            )
            month += ONE_MONTH

    def _allocate_cash(
        self, deposits: list[FakeAccount], recurring_rows: list[FakeTransaction], today: date
    ) -> dict[str, dict[str, object]]:
        end_date = today.replace(day=1)
        start_date = end_date - relativedelta(months=BURN_WINDOW_MONTHS)
        burn = -_sum_amounts(recurring_rows, start_date, end_date) / BURN_WINDOW_MONTHS
        scale = burn * self.runway_months / sum(account.balance for account in deposits)
        return {
            account.reference: {"balance": round(account.balance * scale, self.decimal_places)}
            for account in deposits
        }


def _sum_amounts(rows: Iterable[FakeTransaction], start_date: date, end_date: date) -> Decimal:
    """Sum the rows from `start_date` up to, and excluding, `end_date`."""
    return sum((row.amount for row in rows if start_date <= row.posted_date < end_date), Decimal(0))


def _negate(row: FakeTransaction, description: str) -> FakeTransaction:
    return row.model_copy(update={"amount": -row.amount, "description": description})


def _get_first_pending_date(today: date) -> date:
    return today - timedelta(days=PENDING_DAYS - 1)


def _mark_pending(row: FakeTransaction, today: date) -> FakeTransaction:
    return row.model_copy(update={"pending": row.posted_date >= _get_first_pending_date(today)})


def _describe_cycle(
    card: FakeAccount, purchases: list[FakeTransaction], today: date
) -> dict[str, object]:
    month = today.replace(day=1)
    unpaid_start_date = month if today.day >= CARD_PAYMENT_DAY else month - ONE_MONTH
    balance = -_sum_amounts(purchases, unpaid_start_date, _get_first_pending_date(today))
    return {
        "balance": balance,
        "available_credit": card.credit_limit - balance if card.credit_limit else None,
        "statement_date": month - timedelta(days=1),
        "due_date": month.replace(day=CARD_DUE_DAY),
    }
