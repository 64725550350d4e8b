import asyncio
from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.responses import JSONResponse

from cashvane.bank_link.interface import ReauthenticationRequiredError, TransientBankError
from dev.fake_bank.schemas import Faults
from dev.processes import wait_until
from tests.bank_link.support import (
    ACCOUNT_FIELDS,
    ACCOUNTS_PATH,
    TOKEN_PATH,
    LinkedConsent,
    build_account,
    create_bank_link,
    link_login,
)

REFERENCES = ["a1", "a2", "a3"]


@pytest.fixture
def bank(scripted_bank):
    """A scripted bank that lists the accounts in `REFERENCES`."""
    summaries = [{"accountId": reference} for reference in REFERENCES]
    scripted_bank.set_replies(ACCOUNTS_PATH, {"accounts": summaries})
    for reference in REFERENCES:
        path = f"{ACCOUNTS_PATH}/{reference}"
        scripted_bank.set_replies(path, ACCOUNT_FIELDS | {"accountId": reference})
        scripted_bank.set_replies(f"{path}/transactions", {"transactions": []})
    return scripted_bank


def set_transaction_replies(bank, *replies, references=REFERENCES):
    for reference in references:
        bank.set_replies(f"{ACCOUNTS_PATH}/{reference}/transactions", *replies)


async def refuse_first_token(request):
    if request.headers["Authorization"] == "Bearer access-1":
        return JSONResponse({"code": "603"}, 401)
    return {"transactions": []}


def test_accounts_are_read_in_parallel_up_to_the_limit(fake_bank, bank_links):
    login = fake_bank.create_login([build_account(reference=name) for name in REFERENCES])
    tokens = link_login(bank_links["fake-bank"], login).tokens
    consent = LinkedConsent(create_bank_link(fake_bank.url, parallel_account_count=2), tokens)
    login.set_faults(Faults(hang=True))

    with ThreadPoolExecutor() as executor:
        future = executor.submit(consent.sync)
        wait_until(lambda: login.get_status().hanging_request_count >= 2, "two requests", 10)
        request_count = login.get_status().hanging_request_count
        login.set_faults(Faults())

    assert request_count == 2
    assert [item.account.reference for item in future.result().snapshots] == REFERENCES


def test_parallel_requests_share_one_token_refresh(bank):
    set_transaction_replies(bank, refuse_first_token)
    consent = bank.link()

    result = consent.sync()

    assert len(result.snapshots) == len(REFERENCES)
    assert len(consent.saved_tokens) == 1


def test_parallel_requests_that_stay_refused_require_reauthentication(bank):
    set_transaction_replies(bank, JSONResponse({"code": "603"}, 401))

    with pytest.raises(ReauthenticationRequiredError):
        bank.link().sync()


def test_token_refresh_is_saved_when_a_parallel_request_fails(bank):
    refresh_started = asyncio.Event()

    async def fail_during_refresh(request):
        await refresh_started.wait()
        return JSONResponse({}, 503)

    async def rotate_tokens_slowly(request):
        refresh_started.set()
        await asyncio.sleep(0.3)
        return {"access_token": "access-2", "refresh_token": "refresh-2"}

    set_transaction_replies(bank, refuse_first_token, references=["a1"])
    set_transaction_replies(bank, fail_during_refresh, references=["a2"])
    bank.set_replies(TOKEN_PATH, rotate_tokens_slowly)
    consent = bank.link()

    with pytest.raises(TransientBankError, match="503"):
        consent.sync()

    assert [tokens.refresh_token for tokens in consent.saved_tokens] == ["refresh-2"]


def test_later_read_reuses_the_connection(scripted_bank):
    consent = scripted_bank.link()

    consent.sync()
    consent.sync()

    assert len({request.client.port for request in scripted_bank.requests}) == 1


def test_cookie_is_never_sent_back(scripted_bank):
    reply = JSONResponse({"accounts": [{"accountId": "a1"}]}, headers={"Set-Cookie": "session=1"})
    scripted_bank.set_replies(ACCOUNTS_PATH, reply)
    consent = scripted_bank.link()

    consent.sync()
    consent.sync()

    assert [request.cookies for request in scripted_bank.requests] == [{}] * 6
