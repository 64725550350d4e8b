from decimal import Decimal
from uuid import uuid4

import pytest
from websockets.exceptions import ConnectionClosed

from cashvane.settings import Settings
from dev.api_client import link_login, wait_for_syncs
from dev.fake_bank.businesses.acceptance import TRANSACTION_COUNT
from tests.deployment.production import MAX_WEBSOCKET_MESSAGE_BYTES
from tests.fixtures.network import connect_to_events


def test_owner_signs_in_links_a_bank_and_sees_the_runway(production, fake_bank):
    with production.sign_in("owner@example.com") as api:
        profile = {"business_name": "Test business", "business_type": "hospitality"}
        api.put("/profile", json=profile).raise_for_status()
        link_login(api, fake_bank.create_login(template="acceptance"))
        [connection] = wait_for_syncs(api).connections
        runway = api.get("/runway").raise_for_status().json()

    assert (connection.status, connection.transaction_count) == ("active", TRANSACTION_COUNT)
    assert Decimal(runway["cash"]["amount"]) == 10_000
    assert runway["burn_months"]


def test_development_mailbox_is_absent(production):
    with production.sign_in("mailbox@example.com") as api:
        assert api.get("/dev/mailbox", params={"email": "mailbox@example.com"}).status_code == 404


def test_sign_in_limit_applies_to_the_address_that_the_proxy_appends(production):
    def request_code(forwarded_for):
        body = {"email": f"{uuid4().hex}@example.com"}
        return api.post("/auth/code", json=body, headers={"X-Forwarded-For": forwarded_for})

    with production.create_client() as api:
        for _ in range(Settings.model_fields["sign_in_hourly_limit_per_client"].default):
            request_code("192.0.2.1").raise_for_status()

        assert request_code("192.0.2.2, 192.0.2.1").status_code == 429
        assert request_code("192.0.2.2").status_code == 204


def test_oversized_websocket_message_closes_the_socket(production):
    with connect_to_events(production.api_url) as websocket:
        websocket.send("x" * (MAX_WEBSOCKET_MESSAGE_BYTES + 1))
        with pytest.raises(ConnectionClosed) as closure:
            websocket.recv(timeout=60)

    assert closure.value.rcvd.code == 1009
