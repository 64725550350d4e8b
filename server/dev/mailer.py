"""A mailer that prints each sign-in code and keeps the latest one for every address."""

from hashlib import sha256
from pathlib import Path

from cashvane.profiles.models import Language


class FakeMailer:
    """Codes are files, so that all API processes share them and they outlive a Redis fault."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    async def send_sign_in_code(self, email: str, code: str, language: Language) -> None:
        self._get_code_path(email).write_text(code)
        print(f"Sign-in code for {email}: {code}", flush=True)

    def find_code(self, email: str) -> str | None:
        path = self._get_code_path(email)
        return path.read_text() if path.exists() else None

    def _get_code_path(self, email: str) -> Path:
        return self._directory / f"{sha256(email.strip().lower().encode()).hexdigest()}.code"
