"""Signed tokens. They name their login and consent, so they stay valid across a restart."""

import math
import time
from dataclasses import dataclass
from functools import lru_cache
from typing import Any, Literal

import jwt

from dev.fake_bank.state import Bank, Consent, Login

SIGNING_KEY = jwt.Key.load("fake-bank-signing-key-for-development-only", "HS256")
ACCESS_TOKEN_LIFETIME_SECONDS = 900

TokenType = Literal["access", "refresh"]


@dataclass(frozen=True)
class TokenSubject:
    login: Login
    client_id: str
    consent_id: str
    generation: int

    @property
    def consent(self) -> Consent:
        return self.login.consents[self.consent_id]

    @property
    def is_current(self) -> bool:
        return not self.consent.revoked and self.consent.generation == self.generation


def issue_tokens(login: Login, client_id: str, consent_id: str) -> dict[str, str | int]:
    claims = {
        "sub": login.status.id,
        "client_id": client_id,
        "consent_id": consent_id,
        "generation": login.consents[consent_id].generation,
    }
    expiry_time = int(time.time()) + ACCESS_TOKEN_LIFETIME_SECONDS
    return {
        "token_type": "Bearer",
        "access_token": jwt.encode({**claims, "aud": "access", "exp": expiry_time}, SIGNING_KEY),
        "refresh_token": jwt.encode({**claims, "aud": "refresh"}, SIGNING_KEY),
        "expires_in": ACCESS_TOKEN_LIFETIME_SECONDS,
    }


def find_token_subject(bank: Bank, token: str, token_type: TokenType) -> TokenSubject | None:
    claims = _decode_token(token, token_type)
    if claims is None or claims.get("exp", math.inf) <= time.time():
        return None
    login = bank.find_login(claims["sub"])
    if login is None:
        return None
    # An unknown consent was granted before the last restart.
    login.consents.setdefault(
        claims["consent_id"], Consent(claims["generation"], revoked=login.reauthentication_required)
    )
    return TokenSubject(login, claims["client_id"], claims["consent_id"], claims["generation"])


# Decoding takes a quarter of a request's time. The caller checks the expiry on every use.
@lru_cache(maxsize=1024)
def _decode_token(token: str, token_type: TokenType) -> dict[str, Any] | None:
    try:
        return jwt.decode(token, SIGNING_KEY, algorithms=["HS256"], audience=token_type)
    except jwt.InvalidTokenError:
        return None
