"""Reads an uploaded file for one account, with the answers that the account remembers."""

from dataclasses import dataclass, replace
from datetime import date

from cashvane.accounts.models import Account, AccountType
from cashvane.errors import ApiError, ErrorCode
from cashvane.profiles.models import Language
from cashvane.statements.import_options import ImportOptions, get_import_options
from cashvane.statements.reader.errors import MAX_FILE_BYTES, RefusalCause, StatementRefusedError
from cashvane.statements.reader.questions import Answers
from cashvane.statements.reader.results import SkippedLine, Statement
from cashvane.statements.reader.statement_file import ReadOptions, read_statement_file
from cashvane.statements.schemas import StatementUpload

_MASK_LENGTH = 4


class StatementChoiceRequiredError(Exception):
    def __init__(self, statements: list[Statement]) -> None:
        super().__init__(f"The file has {len(statements)} statements; statement_index is required.")
        self.statements = statements


@dataclass(frozen=True, slots=True)
class UploadedStatement:
    statement: Statement
    index: int
    statement_count: int
    skipped_lines: list[SkippedLine]
    account_type: AccountType
    uses_answers: bool
    # The answers and the encoding that the account remembers once this statement is imported.
    import_options: ImportOptions


def read_upload(
    upload: StatementUpload, account: Account | None, language: Language, today: date
) -> UploadedStatement:
    """Read `upload` for `account`, or for a new account when it is None.

    Raises ApiError, UnansweredQuestionError or StatementChoiceRequiredError.
    """
    remembered = get_import_options(account)
    given_answers = {key: value for key, _, value in (a.rpartition("=") for a in upload.answers)}
    remembered_answers = {} if upload.ignore_remembered_answers else remembered.answers
    answers = Answers(remembered_answers | given_answers)
    account_type = account.type if account else upload.account_type or AccountType.CHECKING
    options = ReadOptions(
        account_type=account_type,
        today=today,
        language=language,
        encoding=upload.encoding,
        usual_encoding=remembered.encoding,
        answers=answers,
    )
    try:
        result = read_statement_file(upload.file.file.read(MAX_FILE_BYTES + 1), options)
    except StatementRefusedError as error:
        status_code = 413 if error.cause == RefusalCause.TOO_LARGE else 422
        raise ApiError(status_code, ErrorCode(error.cause), str(error)) from error

    index = _choose_statement_index(result.statements, upload.statement_index, account)
    statement = result.statements[index]
    if not statement.rows and not statement.balance:
        message = "The statement has neither transactions nor a balance."
        raise ApiError(422, ErrorCode.STATEMENT_NO_TRANSACTIONS, message)
    if account:
        check_statement_fits(statement, account.currency, account.type)
    if upload.reverse_signs:
        reversed_rows = [row._replace(amount=-row.amount) for row in statement.rows]
        statement = replace(statement, rows=reversed_rows)

    # Reversed signs show that what this file seemed to settle is not reliable.
    learned_answers = {} if upload.reverse_signs else answers.learned
    return UploadedStatement(
        statement=statement,
        index=index,
        statement_count=len(result.statements),
        skipped_lines=result.skipped_lines,
        account_type=account.type if account else statement.account_type or account_type,
        uses_answers=bool(answers.applied_keys),
        import_options=ImportOptions(
            answers=remembered_answers | learned_answers,
            encoding=upload.encoding or remembered.encoding,
        ),
    )


def check_statement_fits(statement: Statement, currency: str, account_type: AccountType) -> None:
    if statement.currency not in {None, currency}:
        message = f"The statement is in {statement.currency}, but the account is in {currency}."
        raise ApiError(409, ErrorCode.STATEMENT_CURRENCY_MISMATCH, message)
    types = {statement.account_type or account_type, account_type}
    if len(types) == 2 and AccountType.CREDIT in types:
        message = f"The statement's type is {statement.account_type}, not {account_type}."
        raise ApiError(409, ErrorCode.STATEMENT_TYPE_MISMATCH, message)


def get_account_mask(statement: Statement) -> str | None:
    """Return the last four digits of the account number, if the file gives one."""
    digits = [character for character in statement.account_label or "" if character.isdecimal()]
    return "".join(digits[-_MASK_LENGTH:]) if len(digits) >= _MASK_LENGTH else None


def _choose_statement_index(
    statements: list[Statement], requested_index: int | None, account: Account | None
) -> int:
    if requested_index is not None and requested_index < len(statements):
        return requested_index
    if len(statements) == 1:
        return 0
    indexes = [
        index
        for index, statement in enumerate(statements)
        if account
        and statement.currency in {None, account.currency}
        and get_account_mask(statement) == account.mask
    ]
    if len(indexes) != 1:
        raise StatementChoiceRequiredError(statements)
    return indexes[0]
