from datetime import datetime
from uuid import UUID

from sqlmodel import Field, Session, col, delete

from cashvane.columns import TableModel


class RecurringDismissal(TableModel, table=True):
    """A detected recurring item that the owner dismissed."""

    __tablename__ = "recurring_dismissals"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    item_key: str = Field(primary_key=True)


class StoredForecast(TableModel, table=True):
    """The latest result that the worker computed; see `stored_results`."""

    __tablename__ = "stored_forecasts"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    # Of the inputs that result_json was computed from.
    digest: str
    result_json: str
    # Shortly after the end of the user's day, when the scheduler requests a new result.
    expires_at: datetime = Field(index=True)


def delete_stored_forecast(session: Session, user_id: UUID) -> None:
    session.exec(delete(StoredForecast).where(col(StoredForecast.user_id) == user_id))
