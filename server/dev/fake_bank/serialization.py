"""FDX representations of the fake bank's accounts and transactions."""

import json
from decimal import Decimal
from typing import Literal

from dev.fake_bank.schemas import FakeAccount, FakeTransaction

FdxVersion = Literal["v5", "v6"]

CREDIT_ACCOUNT_TYPES = {"CREDITCARD", "CHARGE", "LINEOFCREDIT"}


def serialize_transaction(transaction: FakeTransaction) -> str:
    timestamp = transaction.timestamp or f"{transaction.posted_date}T12:00:00Z"
    fields: dict[str, object] = {
        "transactionId": transaction.reference,
        "referenceTransactionId": transaction.linked_reference,
        "status": "PENDING" if transaction.pending else "POSTED",
        "debitCreditMemo": "CREDIT" if transaction.amount > 0 else "DEBIT",
        "amount": abs(transaction.amount),
        "description": transaction.description,
        "category": transaction.merchant_category_code,
        "transactionTimestamp": timestamp,
        "postedTimestamp": None if transaction.pending else timestamp,
    }
    return _dump_fields(fields)


def serialize_account(account: FakeAccount, version: FdxVersion, *, with_details: bool) -> str:
    fields: dict[str, object] = {
        "accountId": account.reference,
        "accountType": account.type,
        "productName": account.name,
        "accountNumberDisplay": account.mask,
        "status": "CLOSED" if account.closed else "OPEN",
        "currency": {"currencyCode": account.currency},
    }
    if with_details:
        fields |= {
            "currentBalance": account.balance,
            "creditLine": account.credit_limit,
            "availableCredit": account.available_credit,
        }
        if version == "v5":
            fields |= {"lastStmtDate": account.statement_date, "nextPaymentDate": account.due_date}
        elif account.statement_date or account.due_date:
            bill = {"statementDate": account.statement_date, "dueDate": account.due_date}
            fields["bills"] = [bill]
    return add_variant(_dump_fields(fields), account, "Account", version)


def add_variant(
    serialized_object: str,
    account: FakeAccount,
    kind: Literal["Account", "Transaction"],
    version: FdxVersion,
) -> str:
    """Mark a JSON object as deposit or line of credit: v5 wraps it, v6 adds `accountCategory`."""
    variant = "loc" if account.type in CREDIT_ACCOUNT_TYPES else "deposit"
    if version == "v5":
        return f'{{"{variant}{kind}":{serialized_object}}}'
    return f'{{"accountCategory":"{variant.upper()}_ACCOUNT",{serialized_object[1:]}'


def serialize_page(name: str, items: list[str], next_key: str | None, version: FdxVersion) -> str:
    page = _dump_fields({"nextOffset" if version == "v5" else "nextPageKey": next_key})
    return f'{{"page":{page},"{name}":[{",".join(items)}]}}'


def _dump_fields(fields: dict[str, object]) -> str:
    present_fields = {name: value for name, value in fields.items() if value is not None}
    return _ENCODER.encode(present_fields)


def _convert_value(value: object) -> float | str:
    # A float represents every amount of up to 15 significant digits without change.
    return float(value) if isinstance(value, Decimal) else str(value)


_ENCODER = json.JSONEncoder(default=_convert_value, separators=(",", ":"))
