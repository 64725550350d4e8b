"""The fake bank's ASGI application. Its state is in memory, so it runs as one process."""

from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse

from dev.fake_bank import control_routes, fdx_routes, oauth_routes
from dev.fake_bank.errors import ProtocolError
from dev.fake_bank.state import Bank


def create_app() -> FastAPI:
    app = FastAPI(title="Fake bank")
    app.state.bank = Bank()
    app.include_router(oauth_routes.router)
    app.include_router(fdx_routes.router)
    app.include_router(control_routes.router)

    @app.exception_handler(ProtocolError)
    async def render_protocol_error(request: Request, error: ProtocolError) -> JSONResponse:
        return JSONResponse(error.body, error.status_code, error.headers)

    @app.get("/health")
    async def get_health() -> dict[str, str]:
        return {"status": "ok"}

    return app
