"""What every report needs: the owner's data, base currency and date."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Annotated, Any

from fastapi import Depends
from sqlalchemy import Executable, Row
from sqlmodel import Session

from cashvane.dependencies import AppRuntime, CurrentProfile, DatabaseSession, get_today
from cashvane.profiles.models import Profile
from cashvane.rates.amounts import ConvertedAmount, round_amount
from cashvane.rates.table import RateTable
from cashvane.reports.schemas.common import Total

AnyRow = Row[*tuple[Any, ...]]


@dataclass(frozen=True)
class ReportContext:
    session: Session
    profile: Profile
    rates: RateTable
    today: date

    def convert_amount(
        self, amount: Decimal, currency: str, rate_date: date | None = None
    ) -> ConvertedAmount:
        """Convert to the base currency at the rate of `rate_date`, by default today's."""
        base_currency = self.profile.base_currency
        return self.rates.convert_amount(amount, currency, base_currency, rate_date or self.today)

    def round_amount(self, amount: Decimal) -> Decimal:
        return round_amount(amount, self.profile.base_currency)

    def create_total(self, converted: ConvertedAmount) -> Total:
        amount = self.round_amount(converted.amount)
        return Total(amount=amount, is_approximate=converted.is_approximate)

    def fetch_rows(self, statement: Executable, **parameters: object) -> Sequence[AnyRow]:
        """Run `statement` with the bind parameters `user_id`, `base_currency` and `parameters`."""
        parameters |= {"user_id": self.profile.user_id, "base_currency": self.profile.base_currency}
        return self.session.connection().execute(statement, parameters).all()


async def get_report_context(
    session: DatabaseSession, profile: CurrentProfile, runtime: AppRuntime
) -> ReportContext:
    # Not the Today dependency: FastAPI would solve the profile's whole dependency tree again.
    today = await get_today(profile, runtime)
    return ReportContext(session, profile, runtime.rates, today)


CurrentReportContext = Annotated[ReportContext, Depends(get_report_context)]
