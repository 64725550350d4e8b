"""Steps that an owner takes, performed through the HTTP API of a running development stack."""

from collections.abc import Iterator
from contextlib import contextmanager

import httpx2

from cashvane.accounts.schemas import AccountList
from cashvane.connections.models import ConnectionStatus
from dev.fake_bank.client import FakeLogin
from dev.fake_bank.institutions import INSTITUTIONS
from dev.processes import wait_until

TIMEOUT_SECONDS = 60
BUSY_STATUSES = {ConnectionStatus.LINKING, ConnectionStatus.SYNCING}


@contextmanager
def sign_in(api_url: str, email: str) -> Iterator[httpx2.Client]:
    """Yield a client that sends the session token of `email`."""
    with httpx2.Client(base_url=api_url, timeout=TIMEOUT_SECONDS, trust_env=False) as api:
        api.post("/auth/code", json={"email": email}).raise_for_status()
        code = api.get("/dev/mailbox", params={"email": email}).raise_for_status().json()["code"]
        response = api.post("/auth/verify", json={"email": email, "code": code})
        api.headers["Authorization"] = f"Bearer {response.raise_for_status().json()['token']}"
        yield api


def link_login(
    api: httpx2.Client, login: FakeLogin, institution_id: str = INSTITUTIONS[0].id
) -> None:
    """Complete the Connect flow, which starts the first sync."""
    response = api.post("/link-sessions", json={"institution_id": institution_id})
    redirect = login.approve(response.raise_for_status().json()["authorization_url"])
    body = {"state": redirect.state, "code": redirect.code}
    api.post("/connections", json=body).raise_for_status()


def get_accounts(api: httpx2.Client) -> AccountList:
    return AccountList.model_validate_json(api.get("/accounts").raise_for_status().content)


def wait_for_syncs(api: httpx2.Client) -> AccountList:
    """Return the accounts once no connection is linking or syncing."""
    wait_until(
        lambda: all(item.status not in BUSY_STATUSES for item in get_accounts(api).connections),
        "the bank sync",
    )
    return get_accounts(api)
