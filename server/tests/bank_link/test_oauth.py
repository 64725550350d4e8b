from dataclasses import replace
from datetime import UTC, datetime

import pytest
from fastapi.responses import JSONResponse

from cashvane.bank_link.interface import (
    BankTokens,
    PermanentBankError,
    ReauthenticationRequiredError,
    TransientBankError,
)
from cashvane.bank_link.oauth import compute_code_challenge
from dev.fake_bank.schemas import Faults
from tests.bank_link.support import (
    ACCOUNTS_PATH,
    TOKEN_PATH,
    TOKENS,
    LinkedConsent,
    build_account,
    create_bank_link,
    link_login,
)

EXPIRED_TOKENS = replace(TOKENS, expires_at=datetime(2020, 1, 1, tzinfo=UTC))


@pytest.fixture
def login(fake_bank):
    return fake_bank.create_login([build_account([1, 2])])


@pytest.fixture
def bank_link(bank_links):
    return bank_links["fake-bank"]


def test_code_challenge_matches_the_example_in_rfc_7636():
    challenge = compute_code_challenge("dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk")

    assert challenge == "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"


def test_each_link_session_has_its_own_state_and_verifier(bank_link):
    first, second = bank_link.create_link_session(), bank_link.create_link_session()

    assert first.state != second.state
    assert first.code_verifier != second.code_verifier


def test_authorization_url_keeps_the_configured_query():
    bank_link = create_bank_link("http://127.0.0.1", authorization_url="http://127.0.0.1/?tenant=7")

    assert "tenant=7" in bank_link.create_link_session().authorization_url


def test_redirect_returns_the_state(bank_link, login):
    session = bank_link.create_link_session()

    assert login.approve(session.authorization_url).state == session.state


def test_code_is_refused_with_another_verifier(bank_link, login):
    code = login.approve(bank_link.create_link_session().authorization_url).code

    with pytest.raises(ReauthenticationRequiredError):
        bank_link.exchange_code(code, bank_link.create_link_session().code_verifier)


def test_code_works_once(bank_link, login):
    session = bank_link.create_link_session()
    code = login.approve(session.authorization_url).code
    bank_link.exchange_code(code, session.code_verifier)

    with pytest.raises(ReauthenticationRequiredError):
        bank_link.exchange_code(code, session.code_verifier)


def test_wrong_client_secret_is_a_permanent_error(fake_bank, login):
    with pytest.raises(PermanentBankError, match="invalid_client"):
        link_login(create_bank_link(fake_bank.url, client_secret="wrong"), login)


def test_refused_access_token_is_refreshed_once(bank_link, login):
    consent = link_login(bank_link, login)
    login.expire_access_tokens()

    result = consent.sync()

    assert len(result.snapshots[0].transactions) == 2
    assert len(consent.saved_tokens) == 1


def test_rotated_tokens_are_saved_even_if_the_sync_then_fails(bank_link, login):
    consent = link_login(bank_link, login)
    login.expire_access_tokens()
    login.set_faults(Faults(fail_at_page=1))
    with pytest.raises(TransientBankError):
        consent.sync()
    login.set_faults(Faults())

    assert len(consent.sync().snapshots) == 1


def test_rotated_refresh_token_cannot_be_reused(bank_link, login):
    consent = link_login(bank_link, login)
    login.expire_access_tokens()
    consent.sync()

    with pytest.raises(ReauthenticationRequiredError):
        LinkedConsent(bank_link, consent.tokens).sync()


def test_revoked_consent_requires_reauthentication(bank_link, login):
    consent = link_login(bank_link, login)
    login.require_reauthentication()

    with pytest.raises(ReauthenticationRequiredError):
        consent.sync()


def test_new_consent_works_after_reauthentication_was_required(bank_link, login):
    login.require_reauthentication()

    assert len(link_login(bank_link, login).sync().snapshots) == 1


def test_expired_token_is_refreshed_before_the_first_request(scripted_bank):
    scripted_bank.link(EXPIRED_TOKENS).sync()

    assert scripted_bank.requests[0].url.path == TOKEN_PATH
    assert scripted_bank.requests[1].headers["Authorization"] == "Bearer access-2"


def test_refresh_token_is_kept_when_no_new_one_is_issued(scripted_bank):
    scripted_bank.set_replies(TOKEN_PATH, {"access_token": "access-2"})
    consent = scripted_bank.link(EXPIRED_TOKENS)

    consent.sync()

    assert consent.saved_tokens == [BankTokens("access-2", "refresh-1", None)]


def test_refused_token_without_a_refresh_token_requires_reauthentication(scripted_bank):
    scripted_bank.set_replies(ACCOUNTS_PATH, JSONResponse({"code": "603"}, 401))

    with pytest.raises(ReauthenticationRequiredError):
        scripted_bank.link(replace(TOKENS, refresh_token=None)).sync()


@pytest.mark.parametrize(
    ("status_code", "body", "expected_error"),
    [
        (400, {"error": "invalid_grant"}, ReauthenticationRequiredError),
        (400, {"error": "invalid_request"}, ReauthenticationRequiredError),
        (401, {"error": "invalid_client"}, PermanentBankError),
        (503, {"error": {"code": 503}}, TransientBankError),
        (200, {"access_token": "line\nbreak"}, TransientBankError),
        (200, {}, TransientBankError),
    ],
)
def test_failed_refresh_is_classified(scripted_bank, status_code, body, expected_error):
    scripted_bank.set_replies(TOKEN_PATH, JSONResponse(body, status_code))

    with pytest.raises(expected_error):
        scripted_bank.link(EXPIRED_TOKENS).sync()


def test_removing_a_link_revokes_the_consent(bank_link, login):
    bank_link.remove_link(link_login(bank_link, login).tokens)

    assert login.get_status().active_consent_count == 0


def test_removing_a_dead_link_succeeds(scripted_bank):
    scripted_bank.set_replies("/oauth/revoke", JSONResponse({"error": "invalid_token"}, 400))

    scripted_bank.link().bank_link.remove_link(TOKENS)

    assert len(scripted_bank.requests) == 1


def test_removing_a_link_during_an_outage_is_a_transient_error(bank_link, login):
    tokens = link_login(bank_link, login).tokens
    login.set_faults(Faults(outage=True))

    with pytest.raises(TransientBankError):
        bank_link.remove_link(tokens)


def test_tokens_are_absent_from_their_representation():
    assert TOKENS.access_token not in repr(TOKENS)
    assert TOKENS.refresh_token not in repr(TOKENS)
