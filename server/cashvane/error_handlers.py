import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from cashvane.errors import ApiError, ErrorCode, ErrorResponse

logger = structlog.get_logger()

ERROR_CODES_BY_STATUS = {404: ErrorCode.NOT_FOUND, 413: ErrorCode.REQUEST_TOO_LARGE}
MAX_REPORTED_FIELD_COUNT = 5


def create_error_response(status_code: int, code: ErrorCode, message: str) -> JSONResponse:
    return JSONResponse(ErrorResponse(code=code, message=message).model_dump(), status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error.status_code, error.code, error.message)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # ascii() escapes the lone surrogates that a client-supplied field name can contain.
        message = "; ".join(
            f"{'.'.join(map(str, issue['loc']))!a}: {issue['msg']!a}"
            for issue in error.errors()[:MAX_REPORTED_FIELD_COUNT]
        )
        return create_error_response(422, ErrorCode.INVALID_REQUEST, message)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return create_error_response(error.status_code, code, error.detail)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return create_error_response(
            503, ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable."
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        response = create_error_response(500, ErrorCode.INTERNAL_ERROR, type(error).__name__)
        # Uvicorn closes the socket after this response, so a proxy must not send another request.
        response.headers["Connection"] = "close"
        return response
