from uuid import UUID

from sqlmodel import Field

from cashvane.columns import TableModel


class RecurringDismissal(TableModel, table=True):
    """A detected recurring item that the owner dismissed."""

    __tablename__ = "recurring_dismissals"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    item_key: str = Field(primary_key=True)
