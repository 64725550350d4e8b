from typing import Annotated
from uuid import UUID

from pydantic import Field

from cashvane.categories.models import MAX_CATEGORY_NAME_LENGTH, CategoryKind, Taxonomy
from cashvane.fields import InputText, RequestModel, ResponseModel

CategoryName = Annotated[InputText, Field(min_length=1, max_length=MAX_CATEGORY_NAME_LENGTH)]


class CategoryResponse(ResponseModel):
    id: UUID
    key: str | None = Field(description="The system key, which the app translates.")
    name: str | None = Field(description="The owner's name for it, which takes precedence.")
    kind: CategoryKind
    taxonomy: Taxonomy
    group: str | None
    archived: bool


class CategoryList(ResponseModel):
    items: list[CategoryResponse]


class CategoryUsage(ResponseModel):
    transaction_counts: dict[UUID, int] = Field(description="Unused categories are absent.")


class CategoryCreation(RequestModel):
    name: CategoryName
    kind: CategoryKind


class CategoryUpdate(RequestModel):
    """An absent or null field keeps its value."""

    name: CategoryName | None = None
    archived: bool | None = None


class CategoryMerge(RequestModel):
    target_id: UUID
