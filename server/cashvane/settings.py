"""Configuration from environment variables. No secret has a default."""

from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr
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
    token_encryption_key: SecretStr
    link_redirect_uri: str = "cashvane://bank-link"
    sync_interval_minutes: int = Field(default=240, ge=1)
    sync_retry_delay_seconds: float = Field(default=2, gt=0)
    sign_in_hourly_limit_per_address: int = Field(default=6, ge=1)
    sign_in_hourly_limit_per_client: int = Field(default=30, ge=1)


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
