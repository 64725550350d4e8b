"""Encrypts bank tokens at rest."""

from pydantic import TypeAdapter

from cashvane.bank_link.interface import BankTokens
from cashvane.settings import Settings

_TOKENS_ADAPTER = TypeAdapter(BankTokens)


def encrypt_tokens(settings: Settings, tokens: BankTokens) -> str:
    return settings.create_token_cipher().encrypt(_TOKENS_ADAPTER.dump_json(tokens)).decode()


def decrypt_tokens(settings: Settings, encrypted_tokens: str) -> BankTokens:
    return _TOKENS_ADAPTER.validate_json(settings.create_token_cipher().decrypt(encrypted_tokens))
