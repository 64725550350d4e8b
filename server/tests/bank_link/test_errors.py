import gzip
import socket
import traceback

import pytest
from fastapi import Response
from fastapi.responses import JSONResponse

from cashvane.bank_link import api_client, reader, transport
from cashvane.bank_link.interface import (
    PermanentBankError,
    ReauthenticationRequiredError,
    SkippedAccount,
    TransientBankError,
)
from dev.fake_bank.schemas import Faults
from tests.bank_link.support import (
    ACCOUNT_FIELDS,
    ACCOUNT_PATH,
    ACCOUNTS_PATH,
    TOKENS,
    TRANSACTION_FIELDS,
    TRANSACTIONS_PATH,
    LinkedConsent,
    build_account,
    create_bank_link,
    link_login,
)


@pytest.mark.parametrize(
    ("status_code", "body", "expected_error"),
    [
        (401, {"code": "603"}, ReauthenticationRequiredError),
        (401, {"code": 602}, ReauthenticationRequiredError),
        (403, {"Error": {"code": "602"}}, ReauthenticationRequiredError),
        (404, {"error": {"code": 601}}, ReauthenticationRequiredError),
        (403, {}, PermanentBankError),
        (400, {"code": "401"}, PermanentBankError),
        (400, {"code": "702"}, PermanentBankError),
        (501, {"code": "1106"}, PermanentBankError),
        (302, {}, PermanentBankError),
        (408, {}, TransientBankError),
        (429, {"code": "1207"}, TransientBankError),
        (500, {"code": "501"}, TransientBankError),
        (502, "Bad gateway", TransientBankError),
    ],
)
def test_error_reply_is_classified(scripted_bank, status_code, body, expected_error):
    scripted_bank.set_replies(TRANSACTIONS_PATH, JSONResponse(body, status_code))

    with pytest.raises(expected_error):
        scripted_bank.link().sync()


@pytest.mark.parametrize(
    ("header", "expected_seconds"),
    [("120", 120), ("99999999", 3600), ("Wed, 21 Oct 2015 07:28:00 GMT", 0), ("soon", None)],
)
def test_retry_after_is_reported(scripted_bank, header, expected_seconds):
    scripted_bank.set_replies(ACCOUNTS_PATH, JSONResponse({}, 429, {"Retry-After": header}))

    with pytest.raises(TransientBankError) as raised:
        scripted_bank.link().sync()

    assert raised.value.retry_after_seconds == expected_seconds


@pytest.mark.parametrize("reply", [JSONResponse({"code": 1107}, 404), Response(status_code=204)])
def test_no_data_is_a_complete_empty_read(scripted_bank, reply):
    scripted_bank.set_replies(TRANSACTIONS_PATH, reply)

    (snapshot,) = scripted_bank.link().sync().snapshots

    assert (snapshot.transactions, snapshot.complete) == ([], True)


def test_no_data_after_the_first_page_ends_the_list(scripted_bank):
    first_page = {"page": {"nextPageKey": "k2"}, "transactions": [TRANSACTION_FIELDS]}
    scripted_bank.set_replies(TRANSACTIONS_PATH, first_page, JSONResponse({"code": 1107}, 404))

    (snapshot,) = scripted_bank.link().sync().snapshots

    assert (len(snapshot.transactions), snapshot.complete) == (1, True)


@pytest.mark.parametrize(
    "reply", [JSONResponse({"accounts": []}, 206), JSONResponse({"code": 1107}, 404)]
)
def test_partial_or_missing_account_list_is_incomplete(scripted_bank, reply):
    scripted_bank.set_replies(ACCOUNTS_PATH, reply)

    assert not scripted_bank.link().sync().account_list_complete


def test_error_object_on_an_account_makes_its_read_incomplete(scripted_bank):
    scripted_bank.set_replies(ACCOUNT_PATH, ACCOUNT_FIELDS | {"error": {"code": "500"}})

    assert not scripted_bank.link().sync().snapshots[0].complete


@pytest.mark.parametrize("fields", [{"accountType": "CHECKING"}, {}])
def test_account_with_an_error_and_no_balance_is_skipped(scripted_bank, fields):
    scripted_bank.set_replies(ACCOUNT_PATH, {"accountId": "a1", "error": {"code": "500"}} | fields)

    assert scripted_bank.link().sync().skipped_accounts == [SkippedAccount("a1", closed=False)]


def test_closed_account_whose_transactions_are_refused_is_reported_closed(scripted_bank):
    scripted_bank.set_replies(ACCOUNT_PATH, ACCOUNT_FIELDS | {"status": "CLOSED"})
    scripted_bank.set_replies(TRANSACTIONS_PATH, JSONResponse({"code": "701"}, 404))

    assert scripted_bank.link().sync().skipped_accounts == [SkippedAccount("a1", closed=True)]


def test_details_of_another_account_are_refused(scripted_bank):
    scripted_bank.set_replies(ACCOUNT_PATH, ACCOUNT_FIELDS | {"accountId": "a2"})

    with pytest.raises(TransientBankError, match="accountId"):
        scripted_bank.link().sync()


def test_account_reference_is_escaped_in_the_path(scripted_bank):
    escaped_path = f"{ACCOUNTS_PATH}/a%2F1%3F"
    scripted_bank.set_replies(ACCOUNTS_PATH, {"accounts": [{"accountId": "a/1?"}]})
    scripted_bank.set_replies(escaped_path, ACCOUNT_FIELDS | {"accountId": "a/1?"})
    scripted_bank.set_replies(f"{escaped_path}/transactions", {"transactions": []})

    assert scripted_bank.link().sync().snapshots[0].account.reference == "a/1?"


@pytest.mark.parametrize("statuses", [("PENDING", "POSTED"), ("POSTED", "PENDING")])
def test_repeated_reference_yields_only_the_posted_transaction(scripted_bank, statuses):
    rows = [TRANSACTION_FIELDS | {"status": status} for status in statuses]
    scripted_bank.set_replies(TRANSACTIONS_PATH, {"transactions": rows})

    (transaction,) = scripted_bank.link().sync().snapshots[0].transactions

    assert not transaction.pending


@pytest.mark.parametrize(
    "content",
    [b"", b"<html>", b"[]", b"{}", b'{"transactions": [', b"\xff\xfe\xfd", b"[" * 100_000],
    ids=["empty", "html", "array", "no-list", "truncated", "binary", "deeply-nested"],
)
def test_malformed_body_is_a_transient_error(scripted_bank, content):
    scripted_bank.set_replies(TRANSACTIONS_PATH, Response(content))

    with pytest.raises(TransientBankError, match="malformed"):
        scripted_bank.link().sync()


@pytest.mark.parametrize("field", ["amount", "postedTimestamp", "status"])
def test_error_for_a_malformed_row_holds_no_financial_content(scripted_bank, field):
    row = TRANSACTION_FIELDS | {field: TRANSACTION_FIELDS["description"]}
    scripted_bank.set_replies(TRANSACTIONS_PATH, {"transactions": [row]})

    with pytest.raises(TransientBankError) as raised:
        scripted_bank.link().sync()

    assert "SYSCO" not in "".join(traceback.format_exception(raised.value))


def test_unreachable_bank_is_a_transient_error():
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        bank_link = create_bank_link(f"http://127.0.0.1:{bound_socket.getsockname()[1]}")

        with pytest.raises(TransientBankError, match="ClientConnectorError"):
            LinkedConsent(bank_link, TOKENS).sync()


@pytest.mark.parametrize("fault", ["hang", "trickle"])
def test_reply_that_never_ends_times_out(fake_bank, bank_links, fault):
    login = fake_bank.create_login([build_account()])
    tokens = link_login(bank_links["fake-bank"], login).tokens
    login.set_faults(Faults(**{fault: True}))

    with pytest.raises(TransientBankError, match="no complete reply"):
        LinkedConsent(create_bank_link(fake_bank.url, timeout_seconds=0.3), tokens).sync()


def test_repeated_paging_key_fails(scripted_bank):
    scripted_bank.set_replies(TRANSACTIONS_PATH, {"page": {"nextOffset": "2"}, "transactions": []})

    with pytest.raises(TransientBankError, match="repeated"):
        scripted_bank.link().sync()


@pytest.mark.parametrize(
    ("module", "limit_name", "limit", "expected_error"),
    [
        (api_client, "MAX_PAGE_COUNT", 2, PermanentBankError),
        (api_client, "MAX_SYNC_SECONDS", -1, TransientBankError),
        (reader, "MAX_ACCOUNT_COUNT", 1, PermanentBankError),
        (reader, "MAX_TRANSACTION_COUNT", 5, PermanentBankError),
        (transport, "MAX_REPLY_BYTES", 100, PermanentBankError),
    ],
)
def test_read_past_a_limit_fails(
    fake_bank, bank_links, monkeypatch, module, limit_name, limit, expected_error
):
    login = fake_bank.create_login([build_account(range(3), reference=name) for name in "ab"])
    consent = link_login(bank_links["fake-bank"], login)
    login.set_faults(Faults(page_size=1))
    monkeypatch.setattr(module, limit_name, limit)

    with pytest.raises(expected_error, match=f"exceeds {limit} "):
        consent.sync()


def test_redirect_is_not_followed(scripted_bank):
    scripted_bank.set_replies(ACCOUNTS_PATH, Response(None, 307, {"Location": ACCOUNT_PATH}))

    with pytest.raises(PermanentBankError, match="307"):
        scripted_bank.link().sync()


def test_corrupt_compressed_reply_is_a_transient_error(scripted_bank):
    scripted_bank.set_replies(ACCOUNTS_PATH, Response(b"{}{}{}", 200, {"Content-Encoding": "gzip"}))

    with pytest.raises(TransientBankError, match="request failed"):
        scripted_bank.link().sync()


def test_size_limit_applies_after_decompression(scripted_bank):
    content = gzip.compress(b" " * (transport.MAX_REPLY_BYTES + 1))
    scripted_bank.set_replies(ACCOUNTS_PATH, Response(content, 200, {"Content-Encoding": "gzip"}))

    with pytest.raises(PermanentBankError, match="exceeds"):
        scripted_bank.link().sync()
