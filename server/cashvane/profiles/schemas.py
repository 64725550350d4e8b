from functools import cache
from typing import Annotated, Literal
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from cashvane.auth.models import User
from cashvane.fields import CurrencyCode, InputText, RequestModel, ResponseModel
from cashvane.profiles.models import MAX_BUSINESS_NAME_LENGTH, BusinessType, Language, Profile

get_time_zones = cache(available_timezones)


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in get_time_zones():
        raise ValueError("Expected an IANA time zone name, such as Asia/Taipei.")
    return time_zone


BusinessName = Annotated[InputText, Field(min_length=1, max_length=MAX_BUSINESS_NAME_LENGTH)]
TimeZone = Annotated[str, AfterValidator(validate_time_zone)]
BurnWindow = Literal[3, 6]


class ProfileCreation(RequestModel):
    business_name: BusinessName
    business_type: BusinessType
    base_currency: CurrencyCode = "USD"
    language: Language = Language.ENGLISH
    time_zone: TimeZone = "UTC"
    lock_enabled: bool = False


class ProfileUpdate(RequestModel):
    """An absent or null field keeps its value."""

    business_name: BusinessName | None = None
    business_type: BusinessType | None = None
    base_currency: CurrencyCode | None = None
    language: Language | None = None
    time_zone: TimeZone | None = None
    lock_enabled: bool | None = None
    burn_window_months: BurnWindow | None = None


class ProfileResponse(ResponseModel):
    email: str
    business_name: str
    business_type: BusinessType
    base_currency: str
    language: Language
    time_zone: str
    lock_enabled: bool
    burn_window_months: BurnWindow


def create_profile_response(user: User, profile: Profile) -> ProfileResponse:
    return ProfileResponse(email=user.email, **profile.model_dump())
