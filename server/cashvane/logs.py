"""JSON logs that hold no financial content or secrets."""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, WrappedLogger


def replace_exception_with_frames(_: WrappedLogger, __: str, event: EventDict) -> EventDict:
    """Keep an exception's type and stack but not its message, which can quote row values."""
    exception_info = event.pop("exc_info", None)
    if exception_info is True:
        exception_info = sys.exc_info()
    error = exception_info[1] if isinstance(exception_info, tuple) else exception_info
    if isinstance(error, BaseException):
        event["error_type"] = f"{type(error).__module__}.{type(error).__qualname__}"
        event["stack"] = [
            f"{frame.filename}:{frame.lineno} {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ]
    return event


def configure_logging(level: int = logging.INFO) -> None:
    """Send structlog and standard-library records to standard error, one JSON object a line."""
    structlog.configure(
        processors=[structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.make_filtering_bound_logger(level),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.add_log_level,
                structlog.processors.TimeStamper(fmt="iso"),
                replace_exception_with_frames,
                structlog.processors.JSONRenderer(),
            ]
        )
    )
    logging.basicConfig(level=level, handlers=[handler], force=True)
    for name in ("uvicorn", "uvicorn.error", "uvicorn.access"):
        logging.getLogger(name).handlers.clear()
        logging.getLogger(name).propagate = True
    # At INFO it writes URLs, whose queries hold search text.
    logging.getLogger("uvicorn.access").setLevel(logging.WARNING)
