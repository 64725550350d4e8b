"""The API's single error shape. The app translates `code`; `message` is for developers."""

from enum import StrEnum

from pydantic import BaseModel


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    REQUEST_TOO_LARGE = "request_too_large"
    NOT_FOUND = "not_found"
    UNAUTHENTICATED = "unauthenticated"
    ONBOARDING_REQUIRED = "onboarding_required"
    SERVICE_UNAVAILABLE = "service_unavailable"
    INTERNAL_ERROR = "internal_error"

    CODE_INVALID = "code_invalid"
    CODE_EXPIRED = "code_expired"
    TOO_MANY_ATTEMPTS = "too_many_attempts"
    TOO_MANY_REQUESTS = "too_many_requests"
    MAIL_UNAVAILABLE = "mail_unavailable"
    CURRENCY_UNSUPPORTED = "currency_unsupported"

    LINK_SESSION_EXPIRED = "link_session_expired"
    LINK_REJECTED = "link_rejected"
    BANK_UNAVAILABLE = "bank_unavailable"
    ACCOUNT_NOT_IMPORTED = "account_not_imported"
    ACCOUNT_MERGE_INVALID = "account_merge_invalid"
    ACCOUNT_TRANSACTIONS_DIFFER = "account_transactions_differ"

    CATEGORY_NOT_FOUND = "category_not_found"
    CATEGORY_IN_USE = "category_in_use"
    CATEGORY_NAME_TAKEN = "category_name_taken"
    CATEGORY_LIMIT_REACHED = "category_limit_reached"
    CATEGORY_MERGE_INVALID = "category_merge_invalid"
    PLANNED_ITEM_LIMIT_REACHED = "planned_item_limit_reached"

    STATEMENT_TOO_LARGE = "statement_too_large"
    STATEMENT_TOO_MANY_ROWS = "statement_too_many_rows"
    STATEMENT_EMPTY = "statement_empty"
    STATEMENT_IS_PDF = "statement_is_pdf"
    STATEMENT_IS_SPREADSHEET = "statement_is_spreadsheet"
    STATEMENT_IS_IMAGE = "statement_is_image"
    STATEMENT_IS_ARCHIVE = "statement_is_archive"
    STATEMENT_NOT_RECOGNIZED = "statement_not_recognized"
    STATEMENT_DAMAGED = "statement_damaged"
    STATEMENT_WRONG_ENCODING = "statement_wrong_encoding"
    STATEMENT_NO_TRANSACTIONS = "statement_no_transactions"
    STATEMENT_NO_DIRECTION = "statement_no_direction"
    STATEMENT_CURRENCY_MISMATCH = "statement_currency_mismatch"
    STATEMENT_TYPE_MISMATCH = "statement_type_mismatch"
    STATEMENT_INCOMPLETE = "statement_incomplete"


class ErrorResponse(BaseModel):
    code: ErrorCode
    message: str


class ApiError(Exception):
    """Rolls the request's transaction back and becomes an ErrorResponse."""

    def __init__(self, status_code: int, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message


class UserDeletedError(ApiError):
    """The user was deleted after the request was authenticated, or after the job started."""

    def __init__(self) -> None:
        super().__init__(401, ErrorCode.UNAUTHENTICATED, "The user was deleted.")


class NotFoundError(ApiError):
    """The row does not exist or belongs to another user."""

    def __init__(self, parameter: str, value: object) -> None:
        super().__init__(404, ErrorCode.NOT_FOUND, f"{parameter}={value} does not exist.")
