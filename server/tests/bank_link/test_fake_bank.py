from datetime import date, timedelta

import httpx2
import pytest

from dev.fake_bank.app import create_app
from dev.fake_bank.built_in_logins import BUILT_IN_LOGINS, get_local_date
from dev.fake_bank.client import FakeBankClient
from tests.bank_link.support import (
    TODAY,
    LinkedConsent,
    build_account,
    build_transaction,
    create_bank_link,
    link_login,
    list_references,
)
from tests.fixtures.bank import serve_app

SAMPLE_DATES = [date(2026, 1, 1) + timedelta(days=97 * index) for index in range(12)]


def list_rows(login_id, today):
    accounts = BUILT_IN_LOGINS[login_id].build_accounts(today)
    return [row for account in accounts for row in account.transactions]


@pytest.mark.parametrize("today", SAMPLE_DATES)
def test_acceptance_bank_has_40_rows_and_one_sysco_purchase(today):
    descriptions = [row.description for row in list_rows("acceptance", today)]

    assert len(descriptions) == 40
    assert descriptions.count("Sysco food supply") == 1


@pytest.mark.parametrize("login_id", BUILT_IN_LOGINS)
def test_posted_rows_do_not_change_from_day_to_day(login_id):
    later_rows = list_rows(login_id, TODAY + timedelta(days=20))
    start_date = min(row.posted_date for row in later_rows)
    end_date = TODAY - timedelta(days=5)

    def select_shared_period(rows):
        return [row for row in rows if start_date <= row.posted_date <= end_date]

    assert select_shared_period(list_rows(login_id, TODAY)) == select_shared_period(later_rows)


@pytest.mark.parametrize("today", SAMPLE_DATES)
def test_restaurant_burns_cash_on_any_date(today):
    checking, *_ = BUILT_IN_LOGINS["restaurant"].build_accounts(today)

    assert checking.balance > 10_000


@pytest.mark.parametrize("today", SAMPLE_DATES)
def test_startup_has_one_funding_round_on_any_date(today):
    assert sum(row.amount >= 1_000_000 for row in list_rows("startup", today)) == 1


def test_connection_to_a_built_in_login_survives_a_restart(fake_bank):
    with serve_app(create_app()) as port, FakeBankClient(f"http://127.0.0.1:{port}") as old_bank:
        tokens = link_login(create_bank_link(old_bank.url), old_bank.get_login("cafe")).tokens

    result = LinkedConsent(create_bank_link(fake_bank.url), tokens).sync(today=get_local_date())

    assert {snapshot.account.currency for snapshot in result.snapshots} == {"TWD"}


def test_posting_replaces_the_pending_row(fake_bank, bank_link):
    login = fake_bank.create_login([build_account()])
    login.put_transactions("checking", [build_transaction(2, pending=True)])

    login.post_transaction("checking", "age-2", build_transaction(1))

    assert list_references(link_login(bank_link, login).sync().snapshots[0]) == ["age-1"]


def test_reissuing_changes_account_and_transaction_references(fake_bank):
    login = fake_bank.create_login([build_account([1])])

    login.reissue_references()

    (account,) = login.list_accounts()
    (transaction,) = login.list_transactions(account.reference)
    assert account.reference != "checking"
    assert transaction == build_transaction(1, reference=transaction.reference)
    assert transaction.reference != "age-1"


def test_denial_redirects_with_an_error_and_the_state(bank_link):
    session = bank_link.create_link_session()

    response = httpx2.post(session.authorization_url, json={"login_id": None})

    assert response.json()["url"] == (
        f"cashvane://bank-link?error=access_denied&state={session.state}"
    )


def test_consent_page_names_the_institution(bank_link):
    response = httpx2.get(bank_link.create_link_session().authorization_url)

    assert f"<title>{bank_link.institution_name}</title>" in response.text
