"""The authorization server: consent page, token endpoint and revocation."""

import secrets
from typing import Annotated, Literal
from urllib.parse import urlencode

from fastapi import APIRouter, Depends, Form, HTTPException, Query
from fastapi.responses import HTMLResponse
from fastapi.security import HTTPBasic, HTTPBasicCredentials
from pydantic import BaseModel

from cashvane.bank_link.oauth import compute_code_challenge
from dev.fake_bank.consent_page import render_consent_page
from dev.fake_bank.errors import create_oauth_error, create_outage_error
from dev.fake_bank.institutions import CLIENT_SECRET, INSTITUTIONS_BY_ID, REDIRECT_URI
from dev.fake_bank.state import AuthorizationGrant, Bank, BankDependency, Consent, Login
from dev.fake_bank.tokens import find_token_subject, issue_tokens

router = APIRouter(prefix="/oauth")


class AuthorizationRequest(BaseModel):
    response_type: Literal["code"]
    client_id: str
    redirect_uri: str
    state: str
    code_challenge: str
    code_challenge_method: Literal["S256"]


class ConsentDecision(BaseModel):
    """A null `login_id` denies the request."""

    login_id: str | None


class TokenRequest(BaseModel):
    grant_type: Literal["authorization_code", "refresh_token"]
    code: str = ""
    code_verifier: str = ""
    redirect_uri: str = ""
    refresh_token: str = ""


async def get_authorization_request(
    request: Annotated[AuthorizationRequest, Query()],
) -> AuthorizationRequest:
    if request.client_id not in INSTITUTIONS_BY_ID or request.redirect_uri != REDIRECT_URI:
        raise create_oauth_error("invalid_request")
    return request


async def authenticate_client(
    credentials: Annotated[HTTPBasicCredentials, Depends(HTTPBasic())],
) -> str:
    if credentials.username not in INSTITUTIONS_BY_ID or credentials.password != CLIENT_SECRET:
        raise create_oauth_error("invalid_client")
    return credentials.username


ValidAuthorizationRequest = Annotated[AuthorizationRequest, Depends(get_authorization_request)]
ClientId = Annotated[str, Depends(authenticate_client)]


@router.get("/authorize")
async def get_consent_page(request: ValidAuthorizationRequest) -> HTMLResponse:
    return HTMLResponse(render_consent_page(INSTITUTIONS_BY_ID[request.client_id].name))


@router.post("/authorize")
async def decide_consent(
    request: ValidAuthorizationRequest, decision: ConsentDecision, bank: BankDependency
) -> dict[str, str]:
    """Return the URL to which the consent page redirects."""
    if decision.login_id is None:
        outcome = {"error": "access_denied"}
    elif bank.find_login(decision.login_id) is None:
        raise HTTPException(404, "No login has this ID.")
    else:
        outcome = {"code": secrets.token_urlsafe()}
        bank.grants[outcome["code"]] = AuthorizationGrant(
            decision.login_id, request.client_id, request.code_challenge
        )
    return {"url": f"{request.redirect_uri}?{urlencode({**outcome, 'state': request.state})}"}


@router.post("/token")
async def create_tokens(
    request: Annotated[TokenRequest, Form()], client_id: ClientId, bank: BankDependency
) -> dict[str, str | int]:
    if request.grant_type == "authorization_code":
        return _redeem_code(bank, client_id, request)
    return _rotate_tokens(bank, client_id, request.refresh_token)


@router.post("/revoke")
async def revoke_token(
    token: Annotated[str, Form()], client_id: ClientId, bank: BankDependency
) -> None:
    subject = find_token_subject(bank, token, "refresh")
    if subject and subject.client_id == client_id:
        _check_availability(subject.login)
        subject.consent.revoked = True


def _redeem_code(bank: Bank, client_id: str, request: TokenRequest) -> dict[str, str | int]:
    grant = bank.grants.pop(request.code, None)
    login = bank.find_login(grant.login_id) if grant else None
    if (
        grant is None
        or login is None
        or grant.client_id != client_id
        or grant.code_challenge != compute_code_challenge(request.code_verifier)
        or request.redirect_uri != REDIRECT_URI
    ):
        raise create_oauth_error("invalid_grant")
    _check_availability(login)
    consent_id = secrets.token_hex(8)
    login.consents[consent_id] = Consent()
    return issue_tokens(login, client_id, consent_id)


def _rotate_tokens(bank: Bank, client_id: str, refresh_token: str) -> dict[str, str | int]:
    subject = find_token_subject(bank, refresh_token, "refresh")
    if subject is None or subject.client_id != client_id or not subject.is_current:
        raise create_oauth_error("invalid_grant")
    _check_availability(subject.login)
    subject.login.consents[subject.consent_id] = Consent(subject.generation + 1)
    subject.login.status.refresh_count += 1
    return issue_tokens(subject.login, client_id, subject.consent_id)


def _check_availability(login: Login) -> None:
    if login.faults.outage:
        raise create_outage_error(login.faults)
