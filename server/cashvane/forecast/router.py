from functools import partial
from typing import Annotated

from fastapi import APIRouter, Path, Query, Response

from cashvane.dependencies import AppRuntime, CurrentUser, DatabaseSession
from cashvane.forecast import service
from cashvane.forecast.dismissals import ITEM_KEY_PATTERN
from cashvane.forecast.schemas import ForecastReport, RecurringItemsReport
from cashvane.report_cache import get_cached_report
from cashvane.reports.context import CurrentReportContext

router = APIRouter(tags=["forecast"])

ItemKey = Annotated[str, Path(pattern=ITEM_KEY_PATTERN)]
IncludeLongIntervals = Annotated[
    bool, Query(description="Also list and total the semiannual and annual items.")
]


@router.get("/forecast", response_model=ForecastReport)
def get_forecast(context: CurrentReportContext, user: CurrentUser, runtime: AppRuntime) -> Response:
    create_report = partial(service.create_forecast_report, context)
    return get_cached_report(runtime, user, context.today, ForecastReport, create_report)


@router.get("/recurring-items", response_model=RecurringItemsReport)
def list_recurring_items(
    context: CurrentReportContext,
    user: CurrentUser,
    runtime: AppRuntime,
    include_long_intervals: IncludeLongIntervals = False,
) -> Response:
    create_report = partial(service.create_recurring_items_report, context, include_long_intervals)
    return get_cached_report(
        runtime, user, context.today, RecurringItemsReport, create_report, include_long_intervals
    )


@router.put("/recurring-items/{item_key}/dismissal", status_code=204)
def dismiss_recurring_item(item_key: ItemKey, context: CurrentReportContext) -> None:
    """Leave the item out of the forecast until it is restored."""
    service.dismiss_item(context, item_key)


@router.delete("/recurring-items/{item_key}/dismissal", status_code=204)
def restore_recurring_item(item_key: ItemKey, user: CurrentUser, session: DatabaseSession) -> None:
    service.restore_item(session, user.id, item_key)
