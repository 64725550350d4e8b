"""Random bank histories must end with exactly the bank's rows and all the owner's edits."""

from datetime import timedelta
from itertools import count
from random import Random
from string import ascii_uppercase

import pytest

from dev.fake_bank.schemas import FakeTransaction, Faults
from tests.fixtures.sync import build_card, build_checking

STEP_COUNT = 60
ACCOUNTS = ("checking", "card")
CHECK_DESCRIPTION = "CHECK 1043"
MAX_FUTURE_DELAY = timedelta(days=3)
FAULTS = (Faults(page_size=2, fail_at_page=2), Faults(partial=True), Faults(malformed=True))


class History:
    """Tracks each purchase through its references. A purchase is identified by its amount."""

    def __init__(self, bank, clock, seed):
        self.bank = bank
        self.clock = clock
        self.random = Random(seed)
        self.numbers = count(1)
        self.purchases = {}
        self.edits = {}

    def add_purchase(self):
        number = next(self.numbers)
        transaction = FakeTransaction(
            reference=f"t{number}",
            posted_date=self.clock.now.date(),
            amount=-100 * number,
            description=self.random.choice([create_merchant_name(number), CHECK_DESCRIPTION]),
            pending=self.random.random() < 0.6,
        )
        self.purchases[number] = (self.random.choice(ACCOUNTS), transaction)
        self.replace_transaction(number)

    def amend_posted(self):
        if number := self.choose_purchase(pending=False):
            self.clock.now += MAX_FUTURE_DELAY
            # An unlinked posting that is amended before any sync has nothing to be matched by.
            self.complete_sync()
            self.replace_transaction(number, description=self.random.choice(["GUSTO", "VENDOR"]))

    def post_pending(self):
        if number := self.choose_purchase(pending=True):
            _, pending = self.purchases[number]
            tipped_amount = pending.amount - 5
            new_reference = f"{pending.reference}-posted"
            forms = [
                {"amount": tipped_amount},
                {"reference": new_reference},
                {
                    "reference": new_reference,
                    "linked_reference": pending.reference,
                    "amount": tipped_amount,
                },
            ]
            if pending.description != CHECK_DESCRIPTION:
                forms.append({"reference": new_reference, "amount": tipped_amount})
            latest_date = self.clock.now.date() + self.random.choice(
                [timedelta(), MAX_FUTURE_DELAY]
            )
            posted_date = min(latest_date, pending.posted_date + timedelta(days=7))
            changes = self.random.choice(forms)
            self.replace_transaction(number, pending=False, posted_date=posted_date, **changes)

    def drop_pending(self):
        if number := self.choose_purchase(pending=True):
            account, transaction = self.purchases.pop(number)
            self.bank.login.drop_transactions(account, [transaction.reference])

    def edit_row(self):
        rows = sorted(self.bank.load_rows().values(), key=lambda row: row.amount)
        if rows:
            row = self.random.choice(rows)
            key = self.random.choice(["rent", "meals", "travel"])
            edit = {"note": f"note {self.random.random()}"}
            edit["category_id"] = self.bank.owner.get_category_id(key)
            self.bank.owner.edit_transaction(row.id, **edit).raise_for_status()
            self.edits[get_purchase_number(row)] = (row.id, edit["note"], edit["category_id"])

    def complete_sync(self):
        self.run_sync(Faults())

    def fail_sync(self):
        self.run_sync(self.random.choice(FAULTS))

    def run_sync(self, faults):
        self.bank.login.set_faults(faults)
        self.clock.advance(hours=8)
        self.bank.worker.run_scheduler()

    def choose_purchase(self, *, pending):
        numbers = [key for key, (_, item) in self.purchases.items() if item.pending == pending]
        return self.random.choice(numbers) if numbers else None

    def replace_transaction(self, number, **changes):
        account, previous = self.purchases[number]
        transaction = previous.model_copy(update=changes)
        self.purchases[number] = (account, transaction)
        self.bank.login.post_transaction(account, previous.reference, transaction)

    def run_steps(self):
        weights_by_step = {
            self.add_purchase: 5,
            self.amend_posted: 1,
            self.post_pending: 3,
            self.drop_pending: 1,
            self.edit_row: 3,
            self.complete_sync: 2,
            self.fail_sync: 2,
        }
        steps, weights = zip(*weights_by_step.items(), strict=True)
        for step in self.random.choices(steps, weights, k=STEP_COUNT):
            step()
        self.clock.now += MAX_FUTURE_DELAY
        self.complete_sync()


def create_merchant_name(number):
    """One merchant per purchase: a dropped hold would match a similar purchase of its merchant."""
    return "VENDOR " + "".join(ascii_uppercase[int(digit)] for digit in f"{number:03}")


def get_purchase_number(row):
    return int(-row.amount // 100)


def get_bank_values(row):
    return row.posted_date, row.amount, row.description, row.pending


@pytest.mark.parametrize("seed", range(4))
def test_history_ends_with_the_banks_rows_and_the_owners_edits(connect_bank, clock, seed):
    bank = connect_bank(build_checking(), build_card())
    history = History(bank, clock, seed)

    history.run_steps()

    rows = bank.load_rows()
    assert {reference: get_bank_values(row) for reference, row in rows.items()} == {
        transaction.reference: get_bank_values(transaction)
        for account in ACCOUNTS
        for transaction in bank.login.list_transactions(account)
    }
    assert {
        get_purchase_number(row): (row.id, row.note, str(row.category_id))
        for row in rows.values()
        if row.note
    } == {number: edit for number, edit in history.edits.items() if number in history.purchases}
