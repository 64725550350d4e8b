"""Configuration from environment variables. No secret has a default."""

from pathlib import Path
from typing import Literal, Self

from cryptography.fernet import Fernet, MultiFernet
from pydantic import Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(repr=False)
    database_pool_size: int = Field(default=10, ge=2)


class Settings(DatabaseSettings):
    redis_url: str = Field(repr=False)
    redis_key_prefix: str = "cashvane:"
    secret_key: SecretStr = Field(min_length=32)
    # Fernet keys separated by commas: the first encrypts and all of them decrypt.
    token_encryption_key: SecretStr
    link_redirect_uri: str = "cashvane://bank-link"
    sync_interval_minutes: int = Field(default=240, ge=1)
    sync_retry_delay_seconds: float = Field(default=2, gt=0)
    sign_in_hourly_limit_per_address: int = Field(default=6, ge=1)
    sign_in_hourly_limit_per_client: int = Field(default=30, ge=1)

    def create_token_cipher(self) -> MultiFernet:
        return MultiFernet(map(Fernet, self.token_encryption_key.get_secret_value().split(",")))

    @model_validator(mode="after")
    def validate_token_encryption_key(self) -> Self:
        try:
            self.create_token_cipher()
        except ValueError as error:
            raise ValueError(f"token_encryption_key: {error}") from None
        return self


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="smtp_", hide_input_in_errors=True)

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: str


class ProductionSettings(Settings):
    institutions_file: Path
