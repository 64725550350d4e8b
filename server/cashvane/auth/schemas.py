from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from cashvane.fields import RequestModel, ResponseModel
from cashvane.profiles.models import Language
from cashvane.profiles.schemas import ProfileResponse


def normalize_email(email: str) -> str:
    # Mail libraries decode an encoded word, so the code would go to a different address.
    if "=?" in email:
        raise ValueError("Expected an address without an RFC 2047 encoded word.")
    return email.lower()


EmailAddress = Annotated[EmailStr, Field(max_length=254), AfterValidator(normalize_email)]


class CodeRequest(RequestModel):
    email: EmailAddress
    language: Language = Language.ENGLISH


class VerificationRequest(RequestModel):
    email: EmailAddress
    code: str = Field(pattern=r"^[0-9]{6}$", min_length=6, max_length=6)


class SessionResponse(ResponseModel):
    token: str
    user_id: UUID
    email: str
    profile: ProfileResponse | None = Field(description="Null until onboarding is finished.")
