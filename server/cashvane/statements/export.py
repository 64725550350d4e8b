"""Streams transactions as a CSV file that a spreadsheet opens safely."""

import codecs
import csv
import io
import re
import tomllib
from collections.abc import Iterable, Iterator, Sequence
from datetime import date
from decimal import Decimal
from importlib.resources import files
from typing import NamedTuple
from uuid import UUID

import sqlalchemy as sa
from pydantic import BaseModel
from sqlmodel import col

from cashvane.accounts.models import Account
from cashvane.categories.models import Category
from cashvane.profiles.models import Language, Profile
from cashvane.rates.amounts import round_amount
from cashvane.rates.table import RateTable
from cashvane.runtime import Runtime
from cashvane.transactions.filters import TransactionFilters, build_conditions
from cashvane.transactions.flows import CATEGORY_JOIN, NEEDS_REVIEW
from cashvane.transactions.models import Transaction

PAGE_SIZE = 5000

# A spreadsheet set to another list separator also starts a cell after ";", a tab or a line break.
_FORMULA_START = re.compile(r'(?:^|(?<=[;\t\r\n]))(?=[ \u3000"]*[=+\-@＝＋－＠])|^(?=\s)')


class ExportLabels(BaseModel):
    columns: list[str]
    flags: dict[str, str]
    categories: dict[str, str]


class ExportRow(NamedTuple):
    id: UUID
    posted_date: date
    account_name: str
    account_mask: str | None
    description: str
    category_key: str | None
    category_name: str | None
    amount: Decimal
    currency: str
    pending: bool
    is_transfer: bool
    is_one_time: bool
    needs_review: bool
    note: str | None


_LABELS_TEXT = files(__package__).joinpath("export_labels.toml").read_text("utf-8")
LABELS = {
    Language(language): ExportLabels.model_validate(labels)
    for language, labels in tomllib.loads(_LABELS_TEXT).items()
}


def stream_export(
    runtime: Runtime, profile: Profile, filters: TransactionFilters
) -> Iterator[bytes]:
    """Yield the file in chunks, newest transaction first."""
    labels = LABELS[profile.language]
    header = [label.format(base_currency=profile.base_currency) for label in labels.columns]
    # Without a byte order mark, Excel decodes the file with the system's legacy code page.
    yield codecs.BOM_UTF8 + _encode_records([header])
    for page in _iterate_pages(runtime, profile.user_id, filters):
        yield _encode_records(
            _format_row(row, labels, runtime.rates, profile.base_currency) for row in page
        )


def escape_formulas(text: str) -> str:
    """Put an apostrophe wherever a spreadsheet could start reading `text` as a formula."""
    return _FORMULA_START.sub("'", text)


def _iterate_pages(
    runtime: Runtime, user_id: UUID, filters: TransactionFilters
) -> Iterator[list[ExportRow]]:
    """Read by keyset, so that a slow download holds no database connection between pages."""
    sort_columns = (col(Transaction.posted_date), col(Transaction.id))
    first_query = (
        sa.select(
            col(Transaction.id),
            col(Transaction.posted_date),
            col(Account.name),
            col(Account.mask),
            col(Transaction.description),
            col(Category.key),
            col(Category.name),
            col(Transaction.amount),
            col(Account.currency),
            col(Transaction.pending),
            col(Transaction.is_transfer),
            col(Transaction.is_one_time),
            NEEDS_REVIEW,
            col(Transaction.note),
        )
        .join_from(Transaction, Account, col(Account.id) == col(Transaction.account_id))
        .outerjoin(Category, CATEGORY_JOIN)
        .where(*build_conditions(user_id, filters))
        .order_by(*(column.desc() for column in sort_columns))
        .limit(PAGE_SIZE)
    )
    query = first_query
    while True:
        with runtime.engine.connect() as connection:
            page = list(map(ExportRow._make, connection.execute(query).all()))
        yield page
        if len(page) < PAGE_SIZE:
            return
        query = first_query.where(sa.tuple_(*sort_columns) < (page[-1].posted_date, page[-1].id))


def _format_row(
    row: ExportRow, labels: ExportLabels, rates: RateTable, base_currency: str
) -> list[str]:
    base_amount = rates.convert_amount(row.amount, row.currency, base_currency, row.posted_date)
    has_rate = not base_amount.omitted_currencies
    flags = {
        "pending": row.pending,
        "transfer": row.is_transfer,
        "one_time": row.is_one_time,
        "needs_review": row.needs_review,
        "approximate_rate": has_rate and base_amount.is_approximate,
        "no_rate": not has_rate,
    }
    account = f"{row.account_name} ({row.account_mask})" if row.account_mask else row.account_name
    category = row.category_name or (
        labels.categories[row.category_key] if row.category_key else ""
    )
    return [
        row.posted_date.isoformat(),
        escape_formulas(account),
        escape_formulas(row.description),
        escape_formulas(category),
        str(round_amount(row.amount, row.currency)),
        row.currency,
        str(round_amount(base_amount.amount, base_currency)) if has_rate else "",
        " / ".join(labels.flags[name] for name, is_set in flags.items() if is_set),
        escape_formulas(row.note or ""),
    ]


def _encode_records(records: Iterable[Sequence[str]]) -> bytes:
    buffer = io.StringIO()
    csv.writer(buffer).writerows(records)
    return buffer.getvalue().encode()
