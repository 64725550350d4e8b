"""Prints the transactions of a statement file as JSON, using the production reader.

Exits with status 2 and the question or the cause on stderr if the file cannot be read.
"""

import argparse
import json
import sys
from datetime import UTC, datetime
from pathlib import Path

from cashvane.accounts.models import AccountType
from cashvane.profiles.models import Language
from cashvane.statements.reader.decoding import StatementEncoding
from cashvane.statements.reader.errors import MAX_FILE_BYTES, StatementRefusedError
from cashvane.statements.reader.questions import (
    Answers,
    Choice,
    Question,
    QuestionKind,
    UnansweredQuestionError,
)
from cashvane.statements.reader.results import StatementFile
from cashvane.statements.reader.statement_file import ReadOptions, read_statement_file

QUESTION_TEXTS = {
    QuestionKind.DATE_ORDER: "Which date is {subject!r}: is the day or the month first?",
    QuestionKind.DAY_MONTH_ORDER: "Which date is {subject!r}: is the day or the month first?",
    QuestionKind.YEAR: "The dates have no year. In which year is the last transaction?",
    QuestionKind.DECIMAL_MARK: "Which amount is {subject!r}: which character is the decimal mark?",
    QuestionKind.AMOUNT_COLUMN: "Which column holds the amounts?",
    QuestionKind.SIGN: "Which sign is money out: is line {line} ({description!r}) money in or out?",
    QuestionKind.MARKER_DIRECTION: "Are rows like line {line} ({description!r}) money in or out?",
    QuestionKind.ROW_DIRECTION: "Is line {line} ({description!r}) money in or out?",
}


def parse_answer(argument: str) -> tuple[str, str]:
    key, separator, value = argument.rpartition("=")
    if not separator:
        raise argparse.ArgumentTypeError(f"expected KEY=VALUE, got {argument!r}")
    return key, value


def parse_arguments(arguments: list[str] | None) -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev.parse_statement", description=__doc__)
    parser.add_argument("file", type=Path)
    parser.add_argument(
        "--account-type", type=AccountType, choices=list(AccountType), required=True
    )
    parser.add_argument(
        "--language",
        type=Language,
        choices=list(Language),
        default=Language.ENGLISH,
        help="the owner's language, which selects the likely encodings",
    )
    parser.add_argument("--encoding", type=StatementEncoding, choices=list(StatementEncoding))
    parser.add_argument(
        "--answer", type=parse_answer, action="append", default=[], metavar="KEY=VALUE"
    )
    return parser.parse_args(arguments)


def describe_choice(choice: Choice) -> str:
    if choice.example_date:
        return choice.example_date.isoformat()
    if choice.example_amount is not None:
        return f"{choice.example_amount:+}"
    return f"{choice.column_label or 'no header'}: {' | '.join(choice.column_samples)}"


def format_question(question: Question) -> str:
    text = QUESTION_TEXTS[question.kind].format(
        subject=question.subject, line=question.line_number, description=question.description
    )
    choices = [
        f"  --answer '{question.key}={choice.value}'  ({describe_choice(choice)})"
        for choice in question.choices
    ]
    return "\n".join([f"Question: {text}", *choices])


def format_rows(result: StatementFile) -> str:
    """Return the rows in file order; each names its currency if the file has several."""
    has_several_currencies = len({statement.currency for statement in result.statements}) > 1
    rows = [(row, statement.currency) for statement in result.statements for row in statement.rows]
    rows.sort(key=lambda item: item[0].line_number)
    objects = [
        {"date": str(row.posted_date), "amount": str(row.amount), "description": row.description}
        | ({"currency": currency} if has_several_currencies else {})
        for row, currency in rows
    ]
    encoder = json.JSONEncoder(ensure_ascii=not sys.stdout.encoding.lower().startswith("utf"))
    return "[" + ",\n ".join(map(encoder.encode, objects)) + "]"


def main(arguments: list[str] | None = None) -> int:
    parsed = parse_arguments(arguments)
    options = ReadOptions(
        account_type=parsed.account_type,
        today=datetime.now(UTC).date(),
        language=parsed.language,
        encoding=parsed.encoding,
        answers=Answers(dict(parsed.answer)),
    )
    try:
        with parsed.file.open("rb") as file:
            result = read_statement_file(file.read(MAX_FILE_BYTES + 1), options)
    except OSError as error:
        print(f"Cannot read {parsed.file}: {error.strerror}.", file=sys.stderr)
        return 2
    except StatementRefusedError as error:
        print(f"{error.cause}: {error}", file=sys.stderr)
        return 2
    except UnansweredQuestionError as error:
        print(format_question(error.question), file=sys.stderr)
        return 2
    for line in result.skipped_lines:
        print(f"Skipped line {line.line_number} ({line.reason}): {line.text}", file=sys.stderr)
    print(format_rows(result))
    return 0


if __name__ == "__main__":
    sys.exit(main())
