"""Configuration from environment variables. No secret has a default."""

from typing import Literal, TypeVar

from cryptography.fernet import Fernet, MultiFernet
from pydantic import Field, FilePath, SecretStr, ValidationError, field_validator, validate_email
from pydantic_settings import BaseSettings, SettingsConfigDict

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return settings_class.model_validate({})
    except ValidationError as error:
        prefix = settings_class.model_config["env_prefix"]
        lines = []
        for issue in error.errors():
            variable = f"{prefix}{issue['loc'][0]}".upper()
            problem = "is not set" if issue["type"] == "missing" else f"is invalid: {issue['msg']}"
            lines.append(f"The environment variable {variable} {problem}")
        raise SystemExit("\n".join(lines)) from None


def _create_cipher(keys: SecretStr) -> MultiFernet:
    return MultiFernet(map(Fernet, keys.get_secret_value().split(",")))


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False, pattern=r"^postgres(ql)?(\+\w+)?://")
    database_pool_size: int = Field(default=10, ge=2)


class Settings(DatabaseSettings):
    redis_url: str = Field(repr=False, pattern=r"^rediss?://")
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
        return _create_cipher(self.token_encryption_key)

    @field_validator("token_encryption_key")
    @classmethod
    def validate_token_encryption_key(cls, keys: SecretStr) -> SecretStr:
        _create_cipher(keys)
        return keys


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="smtp_", env_ignore_empty=True, hide_input_in_errors=True
    )

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: str

    @field_validator("sender")
    @classmethod
    def validate_sender(cls, sender: str) -> str:
        validate_email(sender)
        return sender


class ProductionSettings(Settings):
    institutions_file: FilePath
