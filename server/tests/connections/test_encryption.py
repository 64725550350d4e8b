from datetime import UTC, datetime

import pytest
from cryptography.fernet import Fernet, InvalidToken
from pydantic import ValidationError

from cashvane.bank_link.interface import BankTokens
from cashvane.connections.encryption import decrypt_tokens, encrypt_tokens
from cashvane.settings import Settings

TOKENS = BankTokens("access-secret", "refresh-secret", datetime(2026, 6, 15, tzinfo=UTC))
NEW_KEY = Fernet.generate_key().decode()


def replace_key(settings, key):
    return Settings(**settings.model_dump() | {"token_encryption_key": key})


def test_decryption_returns_the_encrypted_tokens(settings):
    assert decrypt_tokens(settings, encrypt_tokens(settings, TOKENS)) == TOKENS


def test_another_key_cannot_decrypt(settings):
    with pytest.raises(InvalidToken):
        decrypt_tokens(replace_key(settings, NEW_KEY), encrypt_tokens(settings, TOKENS))


def test_previous_key_still_decrypts_after_rotation(settings):
    keys = f"{NEW_KEY},{settings.token_encryption_key.get_secret_value()}"

    assert decrypt_tokens(replace_key(settings, keys), encrypt_tokens(settings, TOKENS)) == TOKENS


def test_malformed_key_is_refused_at_startup(settings):
    with pytest.raises(ValidationError, match="token_encryption_key"):
        replace_key(settings, "too-short")


def test_stored_connection_holds_no_readable_token(connect_bank, settings):
    stored_value = connect_bank().load_connection().provider_item_ref

    tokens = decrypt_tokens(settings, stored_value)

    assert tokens.access_token not in stored_value
    assert tokens.refresh_token not in stored_value
