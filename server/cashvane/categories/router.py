from uuid import UUID

from fastapi import APIRouter

from cashvane.categories import service
from cashvane.categories.schemas import (
    CategoryCreation,
    CategoryList,
    CategoryMerge,
    CategoryResponse,
    CategoryUpdate,
    CategoryUsage,
)
from cashvane.dependencies import AppRuntime, CurrentProfile, DatabaseSession

router = APIRouter(prefix="/categories", tags=["categories"])


@router.get("")
def list_categories(profile: CurrentProfile, session: DatabaseSession) -> CategoryList:
    categories = service.list_categories(session, profile)
    return CategoryList(items=[CategoryResponse.model_validate(row) for row in categories])


@router.get("/usage")
def get_category_usage(profile: CurrentProfile, session: DatabaseSession) -> CategoryUsage:
    counts = service.count_transactions_by_category(session, profile.user_id)
    return CategoryUsage(transaction_counts=counts)


@router.post("", status_code=201)
def create_category(
    body: CategoryCreation, profile: CurrentProfile, session: DatabaseSession
) -> CategoryResponse:
    return CategoryResponse.model_validate(service.create_category(session, profile, body))


@router.patch("/{category_id}")
def update_category(
    category_id: UUID,
    body: CategoryUpdate,
    profile: CurrentProfile,
    session: DatabaseSession,
    runtime: AppRuntime,
) -> CategoryResponse:
    category = service.update_category(session, runtime.classifier, profile, category_id, body)
    return CategoryResponse.model_validate(category)


@router.post("/{category_id}/merge")
def merge_category(
    category_id: UUID, body: CategoryMerge, profile: CurrentProfile, session: DatabaseSession
) -> CategoryResponse:
    """Merge into another category of the same kind, and return that one."""
    target = service.merge_category(session, profile.user_id, category_id, body.target_id)
    return CategoryResponse.model_validate(target)


@router.delete("/{category_id}", status_code=204)
def delete_category(
    category_id: UUID, profile: CurrentProfile, session: DatabaseSession, runtime: AppRuntime
) -> None:
    service.delete_category(session, runtime.classifier, profile, category_id)
