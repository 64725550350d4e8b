"""Encrypts bank tokens at rest."""

from cryptography.fernet import Fernet, MultiFernet
from pydantic import TypeAdapter

from cashvane.bank_link.interface import BankTokens
from cashvane.settings import Settings

_TOKENS_ADAPTER = TypeAdapter(BankTokens)


def create_cipher(settings: Settings) -> MultiFernet:
    """TOKEN_ENCRYPTION_KEY lists Fernet keys separated by commas; the first one encrypts."""
    keys = settings.token_encryption_key.get_secret_value().split(",")
    return MultiFernet([Fernet(key) for key in keys])


def encrypt_tokens(settings: Settings, tokens: BankTokens) -> str:
    return create_cipher(settings).encrypt(_TOKENS_ADAPTER.dump_json(tokens)).decode()


def decrypt_tokens(settings: Settings, encrypted_tokens: str) -> BankTokens:
    return _TOKENS_ADAPTER.validate_json(create_cipher(settings).decrypt(encrypted_tokens))
