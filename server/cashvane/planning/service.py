from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, select

from cashvane.database import lock_user_data
from cashvane.errors import ApiError, ErrorCode, NotFoundError
from cashvane.events.schemas import Resource
from cashvane.planning.models import PlannedItem
from cashvane.planning.schemas import PlannedItemInput
from cashvane.profiles.models import Profile
from cashvane.unit_of_work import record_change

MAX_PLANNED_ITEMS = 50


def list_planned_items(session: Session, user_id: UUID) -> Sequence[PlannedItem]:
    return session.exec(
        select(PlannedItem)
        .where(PlannedItem.user_id == user_id)
        .order_by(col(PlannedItem.month), col(PlannedItem.label), col(PlannedItem.id))
    ).all()


def create_planned_item(session: Session, profile: Profile, body: PlannedItemInput) -> PlannedItem:
    lock_user_data(session, profile.user_id)
    if len(list_planned_items(session, profile.user_id)) >= MAX_PLANNED_ITEMS:
        message = f"A user can have at most {MAX_PLANNED_ITEMS} planned items."
        raise ApiError(409, ErrorCode.PLANNED_ITEM_LIMIT_REACHED, message)
    item = PlannedItem(user_id=profile.user_id, currency=profile.base_currency, **body.model_dump())
    session.add(item)
    record_change(session, profile.user_id, Resource.PLANNING)
    return item


def update_planned_item(
    session: Session, user_id: UUID, item_id: UUID, body: PlannedItemInput
) -> PlannedItem:
    item = _lock_planned_item(session, user_id, item_id)
    item.sqlmodel_update(body.model_dump())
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
