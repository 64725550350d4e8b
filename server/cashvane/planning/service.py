from collections.abc import Sequence
from uuid import UUID, uuid4, uuid5

from sqlalchemy import bindparam
from sqlmodel import Session, col, select

from cashvane.database import lock_user_data
from cashvane.errors import ApiError, ErrorCode, NotFoundError
from cashvane.events.schemas import Resource
from cashvane.planning.models import PlannedItem
from cashvane.planning.schemas import PlannedItemCreation, PlannedItemInput
from cashvane.profiles.models import Profile
from cashvane.unit_of_work import record_change

MAX_PLANNED_ITEMS = 50
_INPUT_FIELDS = set(PlannedItemInput.model_fields)

_ITEMS_QUERY = (
    select(PlannedItem)
    .where(col(PlannedItem.user_id) == bindparam("user_id"))
    .order_by(col(PlannedItem.month), col(PlannedItem.label), col(PlannedItem.id))
)


def list_planned_items(session: Session, user_id: UUID) -> Sequence[PlannedItem]:
    return session.exec(_ITEMS_QUERY, params={"user_id": user_id}).all()


def create_planned_item(
    session: Session, profile: Profile, body: PlannedItemCreation
) -> PlannedItem:
    """Create an item, or update the one that an earlier request with this `client_id` created."""
    lock_user_data(session, profile.user_id)
    # With the user's id as the namespace, a client id cannot name another user's item.
    item_id = uuid5(profile.user_id, str(body.client_id)) if body.client_id else uuid4()
    items = list_planned_items(session, profile.user_id)
    if any(item.id == item_id for item in items):
        return update_planned_item(session, profile.user_id, item_id, body)
    if len(items) >= MAX_PLANNED_ITEMS:
        message = f"A user can have at most {MAX_PLANNED_ITEMS} planned items."
        raise ApiError(409, ErrorCode.PLANNED_ITEM_LIMIT_REACHED, message)
    item = PlannedItem(
        id=item_id,
        user_id=profile.user_id,
        currency=profile.base_currency,
        **body.model_dump(include=_INPUT_FIELDS),
    )
    session.add(item)
    record_change(session, profile.user_id, Resource.PLANNING)
    return item


def update_planned_item(
    session: Session, user_id: UUID, item_id: UUID, body: PlannedItemInput
) -> PlannedItem:
    item = _lock_planned_item(session, user_id, item_id)
    item.sqlmodel_update(body.model_dump(include=_INPUT_FIELDS))
    record_change(session, user_id, Resource.PLANNING)
    return item


def delete_planned_item(session: Session, user_id: UUID, item_id: UUID) -> None:
    session.delete(_lock_planned_item(session, user_id, item_id))
    record_change(session, user_id, Resource.PLANNING)


def _lock_planned_item(session: Session, user_id: UUID, item_id: UUID) -> PlannedItem:
    lock_user_data(session, user_id)
    item = session.exec(
        select(PlannedItem).where(PlannedItem.id == item_id, PlannedItem.user_id == user_id)
    ).first()
    if item is None:
        raise NotFoundError("item_id", item_id)
    return item
