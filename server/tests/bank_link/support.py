"""Helpers that run the adapter against the fake bank or against scripted replies."""

from dataclasses import dataclass, field
from datetime import date, timedelta
from decimal import Decimal
from inspect import iscoroutinefunction

from fastapi import FastAPI, Request, Response
from fastapi.responses import JSONResponse

from cashvane.bank_link.configuration import InstitutionConfiguration
from cashvane.bank_link.fdx import FdxBankLink
from cashvane.bank_link.interface import BankLink, BankTokens
from dev.fake_bank.institutions import INSTITUTIONS, REDIRECT_URI, build_institution_entry
from dev.fake_bank.schemas import FakeAccount, FakeTransaction

TODAY = date(2026, 3, 15)
TOKENS = BankTokens("access-1", "refresh-1", None)
ACCOUNTS_PATH = "/fdx/v6/accounts"
ACCOUNT_PATH = f"{ACCOUNTS_PATH}/a1"
TRANSACTIONS_PATH = f"{ACCOUNT_PATH}/transactions"
TOKEN_PATH = "/oauth/token"
ACCOUNT_FIELDS = {"accountId": "a1", "accountType": "CHECKING", "currentBalance": 100}
TRANSACTION_FIELDS = {
    "transactionId": "t1",
    "status": "POSTED",
    "debitCreditMemo": "DEBIT",
    "amount": 84.2,
    "description": "SYSCO FOOD SUPPLY",
    "postedTimestamp": "2026-03-06T00:00:00Z",
}


def create_institution(bank_url="http://127.0.0.1", **overrides):
    entry = build_institution_entry(bank_url, INSTITUTIONS[0])
    return InstitutionConfiguration.model_validate(entry | overrides)


def create_bank_link(bank_url, **overrides):
    return FdxBankLink(create_institution(bank_url, **overrides), REDIRECT_URI)


def build_transaction(age_days, **overrides):
    fields = {
        "reference": f"age-{age_days}",
        "posted_date": TODAY - timedelta(days=age_days),
        "amount": Decimal("-12.50"),
        "description": "BLUE OAK",
    }
    return FakeTransaction(**fields | overrides)


def build_account(ages_days=(), **overrides):
    return FakeAccount(transactions=[build_transaction(age) for age in ages_days], **overrides)


def list_references(snapshot):
    return sorted(transaction.reference for transaction in snapshot.transactions)


@dataclass
class LinkedConsent:
    """Holds the tokens between syncs, as a stored connection does."""

    bank_link: BankLink
    tokens: BankTokens
    saved_tokens: list[BankTokens] = field(default_factory=list)

    def sync(self, cursor=None, today=TODAY, oldest_pending_dates=None):
        return self.bank_link.sync_transactions(
            cursor,
            tokens=self.saved_tokens[-1] if self.saved_tokens else self.tokens,
            save_tokens=self.saved_tokens.append,
            today=today,
            oldest_pending_dates=oldest_pending_dates or {},
        )


def link_login(bank_link, login):
    session = bank_link.create_link_session()
    code = login.approve(session.authorization_url).code
    return LinkedConsent(bank_link, bank_link.exchange_code(code, session.code_verifier))


class ScriptedBank:
    """Serves literal replies, for the provider variations that the fake bank does not produce."""

    def __init__(self):
        self.url = ""
        self.app = FastAPI()
        self.app.add_route("/{path:path}", self._serve, methods=["GET", "POST"])
        self.requests = []
        self._replies = {
            ACCOUNTS_PATH: [{"accounts": [{"accountId": "a1"}]}],
            ACCOUNT_PATH: [ACCOUNT_FIELDS],
            TRANSACTIONS_PATH: [{"transactions": [TRANSACTION_FIELDS]}],
            TOKEN_PATH: [{"access_token": "access-2", "refresh_token": "refresh-2"}],
        }

    def set_replies(self, path, *replies):
        """Serve each reply in turn, then repeat the last one.

        A reply is a JSON body, a Response, or a coroutine function of the request that returns one.
        """
        self._replies[path] = list(replies)

    def link(self, tokens=TOKENS, **overrides):
        return LinkedConsent(create_bank_link(self.url, **overrides), tokens)

    async def _serve(self, request: Request):
        self.requests.append(request)
        replies = self._replies[request.scope["raw_path"].decode()]
        reply = replies.pop(0) if len(replies) > 1 else replies[0]
        if iscoroutinefunction(reply):
            reply = await reply(request)
        return reply if isinstance(reply, Response) else JSONResponse(reply)
