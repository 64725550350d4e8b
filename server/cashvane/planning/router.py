from uuid import UUID

from fastapi import APIRouter

from cashvane.dependencies import CurrentProfile, CurrentUser, DatabaseSession
from cashvane.planning import service
from cashvane.planning.schemas import (
    PlannedItemCreation,
    PlannedItemInput,
    PlannedItemList,
    PlannedItemResponse,
)

router = APIRouter(tags=["planning"])


@router.get("/planned-items")
def list_planned_items(user: CurrentUser, session: DatabaseSession) -> PlannedItemList:
    items = service.list_planned_items(session, user.id)
    return PlannedItemList(items=[PlannedItemResponse.model_validate(item) for item in items])


@router.post("/planned-items", status_code=201)
def create_planned_item(
    body: PlannedItemCreation, profile: CurrentProfile, session: DatabaseSession
) -> PlannedItemResponse:
    """Add an item to the what-if. A user can have at most 50."""
    return PlannedItemResponse.model_validate(service.create_planned_item(session, profile, body))


@router.put("/planned-items/{item_id}")
def update_planned_item(
    item_id: UUID, body: PlannedItemInput, user: CurrentUser, session: DatabaseSession
) -> PlannedItemResponse:
    item = service.update_planned_item(session, user.id, item_id, body)
    return PlannedItemResponse.model_validate(item)


@router.delete("/planned-items/{item_id}", status_code=204)
def delete_planned_item(item_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    service.delete_planned_item(session, user.id, item_id)
