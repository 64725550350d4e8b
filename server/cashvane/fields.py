"""Field types that request and response schemas share."""

from datetime import date
from decimal import Decimal
from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, PlainSerializer, StringConstraints

# A decimal string, never in exponent notation.
Amount = Annotated[Decimal, PlainSerializer(lambda value: format(value, "f"), return_type=str)]
# An amount from the client that fits numeric(14, 2).
InputAmount = Annotated[Decimal, Field(max_digits=14, decimal_places=2)]
InputDate = Annotated[date, Field(ge=date(1900, 1, 1), lt=date(2200, 1, 1))]
# Trimmed text that PostgreSQL can store: no NUL character and no lone surrogate.
InputText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
CurrencyCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]


class RequestModel(BaseModel):
    """A request body. An unknown field is an error, so a misspelled one is not silently lost."""

    model_config = ConfigDict(extra="forbid")


class ResponseModel(BaseModel):
    """A response body. Fields with defaults are still required in the generated client types."""

    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )
