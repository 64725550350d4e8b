"""The OAuth 2.0 authorization code flow with PKCE, token refresh and revocation."""

import base64
import hashlib
import secrets
from datetime import UTC, datetime, timedelta
from typing import Annotated
from urllib.parse import parse_qsl, quote_plus, urlencode, urlsplit

from pydantic import BaseModel, Field

from cashvane.bank_link.configuration import InstitutionConfiguration
from cashvane.bank_link.interface import BankTokens, LinkSession, ReauthenticationRequiredError
from cashvane.bank_link.payloads import parse_payload
from cashvane.bank_link.transport import Reply, Transport

# RFC 6749 specifies invalid_grant; some providers send one of the others for a dead token.
DEAD_GRANT_ERRORS = ("invalid_grant", "invalid_request", "invalid_token")
CLIENT_ERRORS = ("invalid_client", "unauthorized_client", "unsupported_grant_type", "invalid_scope")

Token = Annotated[str, Field(max_length=16_384, pattern=r"^[!-~]*$")]


class TokenPayload(BaseModel):
    access_token: Token = Field(min_length=1)
    refresh_token: Token | None = None
    expires_in: int | None = Field(default=None, ge=0, lt=2**32)


def compute_code_challenge(code_verifier: str) -> str:
    digest = hashlib.sha256(code_verifier.encode()).digest()
    return base64.urlsafe_b64encode(digest).rstrip(b"=").decode()


class OAuthClient:
    def __init__(
        self, institution: InstitutionConfiguration, transport: Transport, redirect_uri: str
    ) -> None:
        self._institution = institution
        self._transport = transport
        self._redirect_uri = redirect_uri
        # RFC 6749, section 2.3.1: both values are form-encoded before Basic encoding.
        client_secret = institution.client_secret.get_secret_value()
        credentials = f"{quote_plus(institution.client_id)}:{quote_plus(client_secret)}"
        self._headers = {
            "Authorization": f"Basic {base64.b64encode(credentials.encode()).decode()}"
        }

    def create_link_session(self) -> LinkSession:
        state = secrets.token_urlsafe(32)
        code_verifier = secrets.token_urlsafe(64)
        url = urlsplit(str(self._institution.authorization_url))
        query = dict(parse_qsl(url.query, keep_blank_values=True)) | {
            "response_type": "code",
            "client_id": self._institution.client_id,
            "redirect_uri": self._redirect_uri,
            "scope": " ".join(self._institution.scopes),
            "state": state,
            "code_challenge": compute_code_challenge(code_verifier),
            "code_challenge_method": "S256",
        }
        return LinkSession(url._replace(query=urlencode(query)).geturl(), state, code_verifier)

    async def exchange_code(self, code: str, code_verifier: str) -> BankTokens:
        form = {
            "grant_type": "authorization_code",
            "code": code,
            "code_verifier": code_verifier,
            "redirect_uri": self._redirect_uri,
        }
        return await self._request_tokens(form)

    async def refresh_tokens(self, tokens: BankTokens) -> BankTokens:
        if tokens.refresh_token is None:
            raise ReauthenticationRequiredError("access token expired and no refresh token exists")
        form = {"grant_type": "refresh_token", "refresh_token": tokens.refresh_token}
        return await self._request_tokens(form)

    async def revoke_tokens(self, tokens: BankTokens) -> None:
        form = {
            "token": tokens.refresh_token or tokens.access_token,
            "token_type_hint": "refresh_token" if tokens.refresh_token else "access_token",
        }
        reply = await self._transport.send_request(
            str(self._institution.revocation_url), self._headers, form=form
        )
        if not reply.is_success and not _is_dead_grant(reply):
            raise reply.create_error("token revocation", _get_error_code(reply))

    async def _request_tokens(self, form: dict[str, str]) -> BankTokens:
        reply = await self._transport.send_request(
            str(self._institution.token_url), self._headers, form=form
        )
        if _is_dead_grant(reply):
            raise ReauthenticationRequiredError(f"{form['grant_type']} grant was refused")
        if not reply.is_success:
            raise reply.create_error(f"{form['grant_type']} grant", _get_error_code(reply))
        payload = parse_payload(TokenPayload, reply.body)
        lifetime = timedelta(seconds=payload.expires_in) if payload.expires_in else None
        return BankTokens(
            access_token=payload.access_token,
            refresh_token=payload.refresh_token or form.get("refresh_token"),
            expires_at=datetime.now(UTC) + lifetime if lifetime else None,
        )


def _get_error_code(reply: Reply) -> str | None:
    """Return the reply's `error` only if it is a known code, so that it is safe to log."""
    error = (reply.body or {}).get("error")
    return str(error) if error in DEAD_GRANT_ERRORS + CLIENT_ERRORS else None


def _is_dead_grant(reply: Reply) -> bool:
    return reply.status_code in (400, 401, 403) and _get_error_code(reply) in DEAD_GRANT_ERRORS
