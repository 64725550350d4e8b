from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlmodel import Field

from cashvane.columns import TableModel, create_enum_column

MAX_BUSINESS_NAME_LENGTH = 80


class BusinessType(StrEnum):
    GENERAL = "general"
    HOSPITALITY = "hospitality"
    FREELANCE = "freelance"


class Language(StrEnum):
    ENGLISH = "en"
    TRADITIONAL_CHINESE = "zh-Hant"
    SIMPLIFIED_CHINESE = "zh-Hans"


class Profile(TableModel, table=True):
    """Created by onboarding; a user without one has not finished it."""

    __tablename__ = "profiles"
    __table_args__ = (
        CheckConstraint("business_name <> ''", name="business_name"),
        CheckConstraint("burn_window_months IN (3, 6)", name="burn_window_months"),
    )

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    business_name: str = Field(max_length=MAX_BUSINESS_NAME_LENGTH)
    business_type: BusinessType = Field(sa_column=create_enum_column(BusinessType, "business_type"))
    base_currency: str = Field(max_length=3)
    language: Language = Field(sa_column=create_enum_column(Language, "language"))
    time_zone: str = Field(max_length=64)
    lock_enabled: bool = False
    burn_window_months: int = 3
