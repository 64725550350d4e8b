"""The causes for which a file is refused, and the limits behind them."""

from enum import StrEnum

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_ROW_COUNT = 100_000


class RefusalCause(StrEnum):
    """Each value is also the API's error code."""

    TOO_LARGE = "statement_too_large"
    TOO_MANY_ROWS = "statement_too_many_rows"
    EMPTY = "statement_empty"
    PDF = "statement_is_pdf"
    SPREADSHEET = "statement_is_spreadsheet"
    IMAGE = "statement_is_image"
    ARCHIVE = "statement_is_archive"
    NOT_RECOGNIZED = "statement_not_recognized"
    DAMAGED = "statement_damaged"
    WRONG_ENCODING = "statement_wrong_encoding"
    NO_TRANSACTIONS = "statement_no_transactions"
    NO_DIRECTION = "statement_no_direction"


class StatementRefusedError(Exception):
    def __init__(self, cause: RefusalCause, message: str) -> None:
        super().__init__(message)
        self.cause = cause


def check_file_size(byte_count: int) -> None:
    if byte_count > MAX_FILE_BYTES:
        raise StatementRefusedError(
            RefusalCause.TOO_LARGE, f"The file is larger than {MAX_FILE_BYTES:,} bytes (10 MB)."
        )


def check_row_count(row_count: int, limit: int = MAX_ROW_COUNT) -> None:
    if row_count > limit:
        raise StatementRefusedError(
            RefusalCause.TOO_MANY_ROWS, f"The file has more than {MAX_ROW_COUNT:,} rows."
        )
