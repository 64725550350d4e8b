from functools import partial

from fastapi import APIRouter, Response

from cashvane.dependencies import AppRuntime, CurrentUser
from cashvane.months import Month
from cashvane.report_cache import get_cached_report
from cashvane.reports.analysis_report import create_analysis_report
from cashvane.reports.context import CurrentReportContext
from cashvane.reports.credit_cards_report import create_credit_cards_report
from cashvane.reports.home_report import create_home_report
from cashvane.reports.runway_report import create_runway_report
from cashvane.reports.schemas.analysis import AnalysisReport
from cashvane.reports.schemas.credit_cards import CreditCardsReport
from cashvane.reports.schemas.home import HomeReport
from cashvane.reports.schemas.runway import RunwayReport

router = APIRouter(tags=["reports"])


@router.get("/home", response_model=HomeReport)
def get_home(context: CurrentReportContext, user: CurrentUser, runtime: AppRuntime) -> Response:
    create_report = partial(create_home_report, context)
    return get_cached_report(runtime, user, context.today, HomeReport, create_report)


@router.get("/runway", response_model=RunwayReport)
def get_runway(context: CurrentReportContext, user: CurrentUser, runtime: AppRuntime) -> Response:
    """The burn window is the profile's `burn_window_months`."""
    create_report = partial(create_runway_report, context)
    return get_cached_report(runtime, user, context.today, RunwayReport, create_report)


@router.get("/analysis", response_model=AnalysisReport)
def get_analysis(
    context: CurrentReportContext,
    user: CurrentUser,
    runtime: AppRuntime,
    first_month: Month | None = None,
    second_month: Month | None = None,
) -> Response:
    """Compare two months, by default the last two complete ones."""
    create_report = partial(create_analysis_report, context, first_month, second_month)
    return get_cached_report(
        runtime, user, context.today, AnalysisReport, create_report, first_month, second_month
    )


@router.get("/credit-cards")
def get_credit_cards(context: CurrentReportContext) -> CreditCardsReport:
    return create_credit_cards_report(context)
