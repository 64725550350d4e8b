from datetime import date
from uuid import UUID

from pydantic import ConfigDict

from cashvane.fields import Amount, ResponseModel

# Serialized like an amount: a decimal string.
Percent = Amount


class Total(ResponseModel):
    amount: Amount
    is_approximate: bool


class OutdatedSource(ResponseModel):
    name: str
    data_end_date: date
    is_imported: bool


class ReportCategory(ResponseModel):
    model_config = ConfigDict(frozen=True)

    id: UUID
    key: str | None
    name: str | None


class Report(ResponseModel):
    base_currency: str
    # Currencies without any exchange rate, which the totals leave out.
    omitted_currencies: list[str]
