from datetime import date
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint
from sqlmodel import Field

from cashvane.columns import TableModel

MAX_LABEL_LENGTH = 80


class PlannedItem(TableModel, table=True):
    """A one-off inflow (positive) or outflow (negative)."""

    __tablename__ = "planned_items"
    __table_args__ = (CheckConstraint("extract(day FROM month) = 1", name="month"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    month: date
    amount: Decimal = Field(max_digits=14, decimal_places=2)
    # The base currency when the item was saved, so that changing it does not rescale the plan.
    currency: str = Field(max_length=3)
    label: str = Field(max_length=MAX_LABEL_LENGTH)
