"""The reader's entry point."""

from dataclasses import dataclass, field, replace
from datetime import date

from cashvane.accounts.models import AccountType
from cashvane.profiles.models import Language
from cashvane.statements.reader.decoding import (
    StatementEncoding,
    decode_text,
    list_likely_encodings,
    reject_binary_formats,
)
from cashvane.statements.reader.delimited.statements import read_delimited_text
from cashvane.statements.reader.errors import RefusalCause, StatementRefusedError, check_file_size
from cashvane.statements.reader.ofx import read_ofx
from cashvane.statements.reader.ofx_markup import is_ofx
from cashvane.statements.reader.questions import Answers
from cashvane.statements.reader.results import StatementFile


@dataclass(frozen=True, slots=True)
class ReadOptions:
    account_type: AccountType
    today: date
    language: Language = Language.ENGLISH
    # The encoding that the owner named for this file, and the one named for an earlier file.
    encoding: StatementEncoding | None = None
    usual_encoding: StatementEncoding | None = None
    answers: Answers = field(default_factory=Answers)


def read_statement_file(content: bytes, options: ReadOptions) -> StatementFile:
    """Read an OFX, QFX or CSV file. The format is taken from the content, not the file name.

    Raises StatementRefusedError, or UnansweredQuestionError where the file is ambiguous.
    """
    check_file_size(len(content))
    reject_binary_formats(content)
    likely_encodings = list_likely_encodings(options.language, options.usual_encoding)
    candidates = [options.encoding] if options.encoding else likely_encodings
    text = decode_text(content, list(candidates), options.language)
    text = text.replace("\r\n", "\n").replace("\r", "\n").replace("\x00", "").lstrip("\ufeff")
    if not text.strip():
        raise StatementRefusedError(RefusalCause.EMPTY, "The file is empty.")
    if is_ofx(text):
        result = read_ofx(text, options.account_type, options.answers)
    else:
        result = read_delimited_text(text, options.account_type, options.today, options.answers)

    if result.skipped_lines and not any(statement.rows for statement in result.statements):
        first = result.skipped_lines[0]
        raise StatementRefusedError(
            RefusalCause.NO_TRANSACTIONS,
            f"No row is a posted transaction; line {first.line_number} is skipped: {first.reason}.",
        )
    return replace(result, skipped_lines=sorted(result.skipped_lines))
