import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from cashvane.profiles.models import Language
from cashvane.settings import SmtpSettings

# For the whole exchange. Shorter than the app's request timeout, so that it receives the error.
SMTP_TIMEOUT_SECONDS = 10

SUBJECTS = {
    Language.ENGLISH: "{code} is your Cashvane sign-in code",
    Language.TRADITIONAL_CHINESE: "{code} 是你的 Cashvane 登入驗證碼",
    Language.SIMPLIFIED_CHINESE: "{code} 是你的 Cashvane 登录验证码",
}
BODIES = {
    Language.ENGLISH: (
        "Your Cashvane sign-in code is {code}.\n\n"
        "It works once and expires in 10 minutes. Never share it with anyone.\n"
        "If you did not ask for it, you can ignore this email.\n"
    ),
    Language.TRADITIONAL_CHINESE: (
        "你的 Cashvane 登入驗證碼是 {code}。\n\n"
        "驗證碼限用一次，10 分鐘內有效，請勿提供給任何人。\n"
        "若你並未要求登入，請忽略這封信。\n"
    ),
    Language.SIMPLIFIED_CHINESE: (
        "你的 Cashvane 登录验证码为 {code}。\n\n"
        "验证码仅可使用一次，10 分钟内有效，请勿泄露给他人。\n"
        "如非本人操作，请忽略此邮件。\n"
    ),
}


class MailError(Exception):
    """The mail server was unreachable or refused the message."""


class Mailer(Protocol):
    async def send_sign_in_code(self, email: str, code: str, language: Language) -> None:
        """Raise MailError when the message was not accepted."""
        ...


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_sign_in_code(self, email: str, code: str, language: Language) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = settings.sender
        message["To"] = email
        message["Subject"] = SUBJECTS[language].format(code=code)
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(BODIES[language].format(code=code))
        try:
            async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    message,
                    recipients=[email],
                    hostname=settings.host,
                    port=settings.port,
                    username=settings.username,
                    password=settings.password.get_secret_value() if settings.password else None,
                    use_tls=settings.security == "tls",
                    start_tls=settings.security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailError(f"SMTP delivery failed with {type(error).__name__}.") from error
