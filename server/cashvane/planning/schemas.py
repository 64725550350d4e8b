from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from cashvane.fields import Amount, InputAmount, InputText, RequestModel, ResponseModel
from cashvane.months import Month
from cashvane.planning.models import MAX_LABEL_LENGTH


def validate_nonzero(amount: Decimal) -> Decimal:
    if not amount:
        raise ValueError("Expected a positive amount (inflow) or a negative amount (outflow).")
    return amount


class PlannedItemInput(RequestModel):
    """`amount` is in the base currency for a new item, and in the item's currency afterwards."""

    label: Annotated[InputText, Field(min_length=1, max_length=MAX_LABEL_LENGTH)]
    month: Month
    amount: Annotated[InputAmount, AfterValidator(validate_nonzero)]


class PlannedItemCreation(PlannedItemInput):
    client_id: UUID | None = Field(
        default=None, description="Repeating it updates the item that it created."
    )


class PlannedItemResponse(ResponseModel):
    id: UUID
    label: str
    month: Month
    amount: Amount
    currency: str


class PlannedItemList(ResponseModel):
    items: list[PlannedItemResponse]
