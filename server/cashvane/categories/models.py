from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlmodel import Field

from cashvane.columns import TableModel, create_enum_column

MAX_CATEGORY_NAME_LENGTH = 40
# The corrections of one merchant to one category that create a CategoryRule.
REQUIRED_CORRECTION_COUNT = 2


class CategoryKind(StrEnum):
    EXPENSE = "expense"
    INCOME = "income"


class Taxonomy(StrEnum):
    GENERAL = "general"
    RESTAURANT = "restaurant"
    CUSTOM = "custom"


class Category(TableModel, table=True):
    __tablename__ = "categories"
    __table_args__ = (
        UniqueConstraint("user_id", "key"),
        CheckConstraint("name <> ''", name="name"),
        CheckConstraint("key IS NOT NULL OR name IS NOT NULL", name="key_or_name"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    # A system category has a key, which the app translates while `name` is NULL.
    key: str | None = None
    name: str | None = Field(default=None, max_length=MAX_CATEGORY_NAME_LENGTH)
    kind: CategoryKind = Field(sa_column=create_enum_column(CategoryKind, "kind"))
    taxonomy: Taxonomy = Field(sa_column=create_enum_column(Taxonomy, "taxonomy"))
    group: str | None = None
    archived: bool = False
    # A merged category stays as a redirect for later suggestions and queued edits.
    merged_into_id: UUID | None = Field(
        default=None, foreign_key="categories.id", ondelete="CASCADE", index=True
    )


class CategoryRule(TableModel, table=True):
    __tablename__ = "category_rules"
    __table_args__ = (UniqueConstraint("user_id", "match_text"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    # Compared with Transaction.merchant_key for equality.
    match_text: str
    merchant_name: str
    category_id: UUID = Field(foreign_key="categories.id", ondelete="CASCADE", index=True)
    # The correction that last wrote this rule and the category it replaced; Undo restores that.
    source_transaction_id: UUID | None = None
    replaced_category_id: UUID | None = Field(
        default=None, foreign_key="categories.id", ondelete="SET NULL", index=True
    )


class PendingReclassification(TableModel, table=True):
    """The user's unreviewed rows before the cursor still have another business type's results."""

    __tablename__ = "pending_reclassifications"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    # The posted_date and id of the last reclassified transaction.
    cursor_date: date
    cursor_id: UUID
    next_attempt_at: datetime
