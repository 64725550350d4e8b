"""One entry of the institutions file."""

from typing import Annotated, Literal

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, FilePath, HttpUrl, SecretStr

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "[::1]"}
DEFAULT_SCOPES = (
    "openid",
    "offline_access",
    "fdx:accountbasic:read",
    "fdx:accountdetailed:read",
    "fdx:transactions:read",
)


def _require_tls(url: HttpUrl) -> HttpUrl:
    if url.scheme != "https" and url.host not in LOOPBACK_HOSTS:
        raise ValueError("URL must use https unless its host is a loopback address")
    return url


SecureUrl = Annotated[HttpUrl, AfterValidator(_require_tls)]


class InstitutionConfiguration(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)

    id: str = Field(pattern=r"^[a-z0-9][a-z0-9-]{0,63}$")
    name: str = Field(min_length=1, max_length=80)
    api_url: SecureUrl
    authorization_url: SecureUrl
    token_url: SecureUrl
    revocation_url: SecureUrl
    client_id: str = Field(min_length=1)
    client_secret: SecretStr = Field(min_length=1)
    client_certificate_file: FilePath | None = None
    certificate_authority_file: FilePath | None = None
    scopes: tuple[str, ...] = DEFAULT_SCOPES
    card_debt_sign: Literal["positive", "negative"] = "positive"
    default_currency: str = Field(default="USD", pattern=r"^[A-Z]{3}$")
    page_size: int = Field(default=1000, ge=1, le=10_000)
    parallel_account_count: int = Field(default=4, ge=1, le=16)
    timeout_seconds: float = Field(default=15, gt=0, le=60)
