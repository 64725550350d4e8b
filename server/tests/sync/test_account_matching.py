from decimal import Decimal
from uuid import uuid4

import pytest

from cashvane.accounts.models import Account, AccountType
from cashvane.bank_link.interface import BankAccount
from cashvane.sync.account_matching import match_accounts


def build_stored(reference, mask="1234"):
    return Account(
        user_id=uuid4(),
        provider_account_ref=reference,
        name="Checking",
        mask=mask,
        type=AccountType.CHECKING,
        currency="USD",
        current_balance=Decimal(0),
    )


def build_incoming(reference, mask="1234", account_type="checking", currency="USD"):
    return BankAccount(reference, "Checking", mask, account_type, currency, Decimal(0))


def test_reference_matches_even_when_the_mask_changed():
    stored = build_stored("a1")

    assert match_accounts([build_incoming("a1", mask="9999")], [stored]) == {"a1": stored}


def test_new_reference_matches_by_type_and_mask():
    stored = build_stored("a1")

    assert match_accounts([build_incoming("b1")], [stored]) == {"b1": stored}


@pytest.mark.parametrize(
    "change", [{"mask": "9999"}, {"account_type": "savings"}, {"currency": "EUR"}], ids=str
)
def test_new_reference_does_not_match_a_different_account(change):
    assert match_accounts([build_incoming("b1", **change)], [build_stored("a1")]) == {}


def test_null_masks_do_not_match():
    assert match_accounts([build_incoming("b1", mask=None)], [build_stored("a1", mask=None)]) == {}


def test_mask_shared_by_two_stored_accounts_does_not_match():
    assert match_accounts([build_incoming("b1")], [build_stored("a1"), build_stored("a2")]) == {}


def test_mask_shared_by_two_incoming_accounts_does_not_match():
    assert match_accounts([build_incoming("b1"), build_incoming("b2")], [build_stored("a1")]) == {}


def test_account_matched_by_reference_is_not_matched_again_by_mask():
    stored = build_stored("a1")

    assert match_accounts([build_incoming("a2"), build_incoming("a1")], [stored]) == {"a1": stored}


def test_skipped_account_is_not_matched_by_mask():
    assert match_accounts([build_incoming("a2")], [build_stored("a1")], {"a1"}) == {}
