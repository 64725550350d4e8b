import anyio
from fastapi import FastAPI

from cashvane import health
from cashvane.accounts.router import router as accounts_router
from cashvane.auth.router import router as auth_router
from cashvane.categories.router import router as categories_router
from cashvane.connections.router import router as connections_router
from cashvane.error_handlers import register_error_handlers
from cashvane.errors import ErrorResponse
from cashvane.events.router import router as events_router
from cashvane.forecast.router import router as forecast_router
from cashvane.merging.router import router as merging_router
from cashvane.middleware import BodyLimitErrorMiddleware, ResponseMiddleware
from cashvane.planning.router import router as planning_router
from cashvane.profiles.router import router as profiles_router
from cashvane.rates.router import router as rates_router
from cashvane.reports.router import router as reports_router
from cashvane.rules.router import router as rules_router
from cashvane.runtime import Runtime
from cashvane.statements.router import router as statements_router
from cashvane.transactions.router import router as transactions_router
from cashvane.version import VERSION

# The statement upload routes override this limit.
MAX_BODY_BYTES = 128 * 1024

ROUTERS = (
    health.router,
    auth_router,
    profiles_router,
    events_router,
    connections_router,
    accounts_router,
    merging_router,
    # Before transactions_router, so that /transactions/export is not read as an id.
    statements_router,
    transactions_router,
    categories_router,
    rules_router,
    rates_router,
    reports_router,
    planning_router,
    forecast_router,
)


def create_api() -> FastAPI:
    """Create the application without a Runtime, which is enough to generate its OpenAPI file."""
    app = FastAPI(
        title="Cashvane",
        version=VERSION,
        # The documentation pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(ResponseMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        # Per router, not on the app, so that the middleware sees the limiter's response.
        app.include_router(router, max_body_size=MAX_BODY_BYTES)
    return app


def create_app(runtime: Runtime) -> FastAPI:
    app = create_api()
    app.state.runtime = runtime
    app.state.database_semaphore = anyio.Semaphore(runtime.settings.database_pool_size)
    return app
