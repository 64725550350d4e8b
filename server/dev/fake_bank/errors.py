"""Error replies in the FDX and OAuth formats."""

from dev.fake_bank.schemas import Faults

FDX_STATUS_CODES = {401: 400, 603: 401, 701: 404, 703: 400, 704: 422, 705: 409, 706: 403, 503: 503}


class ProtocolError(Exception):
    def __init__(self, status_code: int, body: dict[str, str]) -> None:
        self.status_code = status_code
        self.body = body
        self.headers: dict[str, str] = {}


def create_fdx_error(code: int, message: str) -> ProtocolError:
    return ProtocolError(FDX_STATUS_CODES[code], {"code": str(code), "message": message})


def create_oauth_error(error: str) -> ProtocolError:
    return ProtocolError(401 if error == "invalid_client" else 400, {"error": error})


def create_outage_error(faults: Faults) -> ProtocolError:
    error = create_fdx_error(503, "Scheduled maintenance")
    if faults.retry_after_seconds is not None:
        error.headers["Retry-After"] = str(faults.retry_after_seconds)
    return error
