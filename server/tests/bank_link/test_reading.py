from datetime import date, timedelta
from decimal import Decimal

import pytest

from cashvane.bank_link.interface import (
    BankAccount,
    BankTransaction,
    PermanentBankError,
    SkippedAccount,
    TransientBankError,
)
from dev.fake_bank.schemas import FakeAccount, Faults
from tests.bank_link.support import (
    TODAY,
    build_account,
    build_transaction,
    link_login,
    list_references,
)


@pytest.fixture
def sync_once(fake_bank, bank_link):
    def sync_accounts(*accounts, **faults):
        login = fake_bank.create_login(accounts)
        consent = link_login(bank_link, login)
        login.set_faults(Faults(**faults))
        return consent.sync()

    return sync_accounts


def test_card_is_read_with_its_limit_and_cycle(sync_once):
    card = FakeAccount(
        reference="card",
        name="Visa",
        type="CREDITCARD",
        currency="EUR",
        balance="750.25",
        credit_limit=5000,
        statement_date=date(2026, 2, 20),
        due_date=date(2026, 3, 17),
    )

    assert sync_once(card).snapshots[0].account == BankAccount(
        reference="card",
        name="Visa",
        mask="1234",
        type="credit",
        currency="EUR",
        current_balance=Decimal("750.25"),
        credit_limit=Decimal(5000),
        last_statement_date=date(2026, 2, 20),
        payment_due_date=date(2026, 3, 17),
    )


def test_transaction_is_read_with_its_link_and_merchant_category_code(sync_once):
    row = build_transaction(0, linked_reference="p1", merchant_category_code="5499")

    assert sync_once(FakeAccount(transactions=[row])).snapshots[0].transactions == [
        BankTransaction("age-0", TODAY, Decimal("-12.50"), "BLUE OAK", False, "p1", "5499")
    ]


def test_unsupported_account_types_are_omitted(sync_once):
    result = sync_once(build_account(), build_account(reference="loan", type="LINEOFCREDIT"))

    assert [snapshot.account.reference for snapshot in result.snapshots] == ["checking"]
    assert result.skipped_accounts == []


def test_closed_account_is_marked_and_keeps_its_transactions(sync_once):
    (snapshot,) = sync_once(build_account([3], closed=True)).snapshots

    assert snapshot.account.closed
    assert list_references(snapshot) == ["age-3"]


@pytest.mark.parametrize(
    ("error_code", "closed"), [(701, False), (704, False), (705, True), (706, False)]
)
def test_refused_account_is_skipped_while_the_others_are_read(sync_once, error_code, closed):
    result = sync_once(build_account(reference="old", error_code=error_code), build_account())

    assert result.skipped_accounts == [SkippedAccount("old", closed)]
    assert len(result.snapshots) == 1


@pytest.mark.parametrize("empty_pages", [False, True])
def test_all_pages_of_accounts_and_transactions_are_read(sync_once, empty_pages):
    accounts = [build_account(range(5), reference=name) for name in "abc"]

    result = sync_once(*accounts, page_size=2, empty_pages=empty_pages)

    assert [len(snapshot.transactions) for snapshot in result.snapshots] == [5, 5, 5]
    assert result.account_list_complete


def test_failure_on_a_later_page_fails_the_whole_read(sync_once):
    with pytest.raises(TransientBankError):
        sync_once(build_account(range(5)), page_size=2, fail_at_page=2)


def test_first_read_covers_36_months(sync_once):
    (snapshot,) = sync_once(build_account([1090, 1100])).snapshots

    assert (snapshot.start_date, snapshot.end_date) == (date(2023, 3, 15), TODAY)
    assert list_references(snapshot) == ["age-1090"]


def test_refused_range_is_shortened_until_it_is_accepted(sync_once):
    (snapshot,) = sync_once(build_account([380, 500]), max_history_days=395).snapshots

    assert snapshot.complete
    assert snapshot.start_date == TODAY - timedelta(days=390)
    assert list_references(snapshot) == ["age-380"]


def test_refusal_of_every_range_is_a_permanent_error(sync_once):
    with pytest.raises(PermanentBankError, match="703"):
        sync_once(build_account(), max_history_days=1)


class TestCursor:
    @pytest.fixture
    def login(self, fake_bank):
        return fake_bank.create_login([build_account([5, 30, 31, 100])])

    @pytest.fixture
    def consent(self, bank_links, login):
        return link_login(bank_links["fake-bank"], login)

    def test_later_read_overlaps_by_30_days(self, consent):
        result = consent.sync(consent.sync().cursor)

        assert list_references(result.snapshots[0]) == ["age-30", "age-5"]

    def test_overlap_extends_to_the_oldest_pending_date(self, consent):
        pending_date = TODAY - timedelta(days=45)

        result = consent.sync(
            consent.sync().cursor, oldest_pending_dates={"checking": pending_date}
        )

        assert result.snapshots[0].start_date == pending_date

    def test_read_after_a_long_gap_starts_before_the_last_read(self, consent):
        result = consent.sync(consent.sync().cursor, today=TODAY + timedelta(days=200))

        assert result.snapshots[0].start_date == TODAY - timedelta(days=30)

    def test_new_account_is_read_in_full(self, consent, login):
        cursor = consent.sync().cursor
        login.add_account(build_account([400], reference="savings"))

        assert list_references(consent.sync(cursor).snapshots[1]) == ["age-400"]

    def test_partial_read_is_incomplete_and_keeps_the_cursor(self, consent, login):
        cursor = consent.sync().cursor
        login.set_faults(Faults(partial=True))

        result = consent.sync(cursor, today=TODAY + timedelta(days=1))

        assert not result.snapshots[0].complete
        assert result.cursor == cursor

    def test_skipped_account_keeps_its_cursor(self, consent, login):
        cursor = consent.sync().cursor
        login.update_account("checking", error_code=706)

        assert consent.sync(cursor, today=TODAY + timedelta(days=1)).cursor == cursor
