"""The rows of one real account, as its statements and as its bank's feed state them."""

from datetime import date, timedelta
from decimal import Decimal
from typing import NamedTuple

from tests.fixtures.sync import build_transaction
from tests.statements.reading import create_ofx
from tests.statements.uploading import create_csv


class Row(NamedTuple):
    posted_date: date
    amount: Decimal
    name: str = "Shop"


def create_row(posted_date, amount, name="Shop"):
    return Row(date.fromisoformat(posted_date), Decimal(amount), name)


def list_dates(start_date, end_date):
    start, end = date.fromisoformat(start_date), date.fromisoformat(end_date)
    return [start + timedelta(days=index) for index in range((end - start).days + 1)]


def create_purchases(start_date, end_date, base_amount=10):
    """Return one purchase a day, whose amount is unique and depends only on its date."""
    return [
        Row(day, -base_amount - Decimal((day - date(2025, 1, 1)).days) / 100)
        for day in list_dates(start_date, end_date)
    ]


def create_fares(start_date, end_date):
    return [Row(day, Decimal("-2.75"), "Transit") for day in list_dates(start_date, end_date)]


def format_csv(rows):
    return create_csv(*(f"{row.posted_date},POS {row.name} 4411,{row.amount}" for row in rows))


def format_ofx(rows):
    return create_ofx(
        [f"<DTPOSTED>{row.posted_date:%Y%m%d}<TRNAMT>{row.amount}<NAME>{row.name}" for row in rows]
    )


def create_feed(rows, delay_days=0, **fields):
    return [
        build_transaction(
            f"{row.posted_date}:{row.amount}:{row.name}",
            row.amount,
            str(row.posted_date + timedelta(days=delay_days)),
            f"Card purchase at {row.name} Inc",
            **fields,
        )
        for row in rows
    ]


def list_all_transactions(owner):
    page = owner.get_json("/transactions", limit=200)
    rows = page["items"]
    while page["next_cursor"]:
        page = owner.get_json("/transactions", limit=200, cursor=page["next_cursor"])
        rows += page["items"]
    return rows


def list_stored_amounts(owner):
    return sorted(Decimal(row["amount"]) for row in list_all_transactions(owner))


def list_row_amounts(rows):
    return sorted(row.amount for row in rows)


def find_transactions(owner, row):
    return [item for item in list_all_transactions(owner) if Decimal(item["amount"]) == row.amount]


def get_transaction(owner, row):
    (transaction,) = find_transactions(owner, row)
    return transaction


def get_connected_account(owner):
    return owner.get_json("/accounts")["connections"][0]["accounts"][0]


def request_merge(owner, account_id, target_account_id):
    body = {"target_account_id": str(target_account_id)}
    return owner.post(f"/accounts/{account_id}/merge", json=body)


# The statements cover January to April, and the bank serves March to today, June 15.
ALL_ROWS = create_purchases("2026-01-01", "2026-06-15")
FILE_ROWS = create_purchases("2026-01-01", "2026-04-30")
BANK_ROWS = create_purchases("2026-03-01", "2026-06-15")
OLD_ROWS = create_purchases("2026-01-01", "2026-02-28")
(SHARED_ROW,) = create_purchases("2026-04-10", "2026-04-10")
