import pytest

from cashvane.auth import mailer
from cashvane.settings import SmtpSettings
from dev.processes import HOST
from tests.fixtures.network import find_free_port, serve_smtp

EMAIL = "owner@example.com"


@pytest.fixture
def smtp_port(runtime):
    port = find_free_port()
    settings = SmtpSettings(host=HOST, port=port, security="none", sender="codes@example.com")
    runtime.mailer = mailer.SmtpMailer(settings)
    return port


def request_code(client):
    return client.post("/auth/code", json={"email": EMAIL})


def verify_code(client, code):
    return client.post("/auth/verify", json={"email": EMAIL, "code": code})


@pytest.mark.parametrize("reply", ["451 Try again later", None], ids=["refusing", "hanging"])
def test_failed_delivery_is_reported(client, smtp_port, monkeypatch, reply):
    monkeypatch.setattr(mailer, "SMTP_TIMEOUT_SECONDS", 0.5)
    with serve_smtp(smtp_port) as inbox:
        inbox.reply = reply
        response = request_code(client)

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


def test_requests_during_an_outage_do_not_count_toward_the_limit(client, runtime, smtp_port):
    for _ in range(runtime.settings.sign_in_hourly_limit_per_address):
        assert request_code(client).status_code == 503

    with serve_smtp(smtp_port) as inbox:
        request_code(client).raise_for_status()

    assert verify_code(client, inbox.get_latest_code()).is_success


def test_delivered_code_survives_a_resend_during_an_outage(client, smtp_port):
    with serve_smtp(smtp_port) as inbox:
        request_code(client).raise_for_status()

    assert request_code(client).status_code == 503

    assert verify_code(client, inbox.get_latest_code()).is_success
