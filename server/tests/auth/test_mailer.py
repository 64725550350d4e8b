import asyncio
from email import message_from_bytes, policy

import pytest

from cashvane.auth.mailer import MailError, SmtpMailer
from cashvane.profiles.models import Language
from cashvane.settings import SmtpSettings
from tests.fixtures.network import find_free_port, serve_smtp


@pytest.fixture
def smtp_port():
    return find_free_port()


@pytest.fixture
def inbox(smtp_port):
    with serve_smtp(smtp_port) as inbox:
        yield inbox


def send_code(port, language=Language.ENGLISH, security="none"):
    settings = SmtpSettings(
        host="127.0.0.1", port=port, security=security, sender="Cashvane <codes@example.com>"
    )
    asyncio.run(SmtpMailer(settings).send_sign_in_code("owner@example.com", "042917", language))


def test_message_goes_to_the_address(inbox, smtp_port):
    send_code(smtp_port)
    assert [envelope.rcpt_tos for envelope in inbox.envelopes] == [["owner@example.com"]]


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [
        (Language.ENGLISH, "sign-in code is 042917"),
        (Language.TRADITIONAL_CHINESE, "登入驗證碼是 042917"),
        (Language.SIMPLIFIED_CHINESE, "登录验证码为 042917"),
    ],
)
def test_message_is_in_the_requested_language(inbox, smtp_port, language, expected_text):
    send_code(smtp_port, language)
    message = message_from_bytes(inbox.envelopes[0].content, policy=policy.default)
    assert expected_text in message.get_content()


def test_unreachable_server_raises_mail_error(smtp_port):
    with pytest.raises(MailError):
        send_code(smtp_port)


def test_starttls_setting_never_falls_back_to_plain_text(inbox, smtp_port):
    with pytest.raises(MailError):
        send_code(smtp_port, security="starttls")
    assert inbox.envelopes == []
