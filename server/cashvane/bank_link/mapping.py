"""Conversion of FDX payloads to Cashvane's accounts and transactions."""

import re
from datetime import date
from decimal import Decimal

from cashvane.bank_link.configuration import InstitutionConfiguration
from cashvane.bank_link.interface import (
    BankAccount,
    BankAccountType,
    BankTransaction,
    TransientBankError,
)
from cashvane.bank_link.payloads import MAX_AMOUNT, AccountPayload, TransactionPayload

MAX_NAME_LENGTH = 80
MAX_DESCRIPTION_LENGTH = 500
MASK_PATTERN = re.compile(r"[0-9]{4}$")
MERCHANT_CATEGORY_CODE_PATTERN = re.compile(r"[0-9]{4}")
ACCOUNT_TYPES: dict[str, BankAccountType] = {
    "CHECKING": "checking",
    "COMMERCIALDEPOSIT": "checking",
    "SAVINGS": "savings",
    "MONEYMARKET": "savings",
    "HIGHINTERESTSAVINGSACCOUNT": "savings",
    "CREDITCARD": "credit",
    "CHARGE": "credit",
}


def get_account_type(fdx_account_type: str | None) -> BankAccountType | None:
    """Return None for a type that Cashvane does not track, such as a loan."""
    return ACCOUNT_TYPES.get(re.sub(r"[^A-Z]", "", (fdx_account_type or "").upper()))


def convert_account(
    payload: AccountPayload, account_type: BankAccountType, institution: InstitutionConfiguration
) -> BankAccount | None:
    """Return None if the institution reports an error on the account in place of its balance."""
    closed = (payload.status or "").upper() == "CLOSED"
    is_card = account_type == "credit"
    balance = _get_card_debt(payload, institution) if is_card else _get_deposit_balance(payload)
    if balance is None and not closed:
        if payload.error:
            return None
        raise TransientBankError("malformed AccountPayload: open account has no balance")
    mask_match = MASK_PATTERN.search(payload.account_number_display or "")
    statement_date, due_date = _get_cycle_dates(payload) if is_card else (None, None)
    return BankAccount(
        reference=payload.account_id,
        name=(payload.nickname or payload.product_name or institution.name)[:MAX_NAME_LENGTH],
        mask=mask_match.group() if mask_match else None,
        type=account_type,
        currency=payload.currency_code or institution.default_currency,
        current_balance=balance or Decimal("0.00"),
        closed=closed,
        credit_limit=_get_credit_limit(payload) if is_card else None,
        last_statement_date=statement_date,
        payment_due_date=due_date,
    )


def convert_transaction(payload: TransactionPayload) -> BankTransaction:
    posted_date = payload.posted_timestamp or payload.transaction_timestamp
    if posted_date is None:
        raise TransientBankError("malformed TransactionPayload: transaction has no timestamp")
    pending = payload.status != "POSTED" if payload.status else payload.posted_timestamp is None
    description = payload.description or payload.payee or payload.memo or ""
    return BankTransaction(
        reference=payload.transaction_id,
        posted_date=posted_date,
        amount=_get_signed_amount(payload),
        description=description[:MAX_DESCRIPTION_LENGTH],
        pending=pending,
        linked_reference=payload.reference_transaction_id or None,
        merchant_category_code=_get_merchant_category_code(payload),
    )


def _get_signed_amount(payload: TransactionPayload) -> Decimal:
    if payload.debit_credit_memo is None:
        return payload.amount
    return abs(payload.amount) if payload.debit_credit_memo == "CREDIT" else -abs(payload.amount)


def _get_merchant_category_code(payload: TransactionPayload) -> str | None:
    """`category` holds an MCC, free text, or an SIC code, which also has four digits."""
    if not payload.category or payload.sub_category == "SIC":
        return None
    return payload.category if MERCHANT_CATEGORY_CODE_PATTERN.fullmatch(payload.category) else None


def _get_deposit_balance(payload: AccountPayload) -> Decimal | None:
    if payload.current_balance is not None:
        return payload.current_balance
    return payload.current_ledger_balance


def _get_credit_limit(payload: AccountPayload) -> Decimal | None:
    return payload.credit_line if payload.credit_line and payload.credit_line > 0 else None


def _get_used_credit(payload: AccountPayload) -> Decimal | None:
    credit_limit = _get_credit_limit(payload)
    if credit_limit is None or payload.available_credit is None:
        return None
    used_credit = credit_limit - payload.available_credit
    return used_credit if abs(used_credit) <= MAX_AMOUNT else None


def _get_card_debt(
    payload: AccountPayload, institution: InstitutionConfiguration
) -> Decimal | None:
    """Return the amount owed, negative if the card is overpaid.

    Used credit includes pending holds, so it supplies only the sign of a reported balance.
    """
    used_credit = _get_used_credit(payload)
    balance = payload.current_balance
    if balance is None:
        balance = payload.principal_balance
    if balance is None:
        return used_credit
    if used_credit:
        return balance.copy_sign(used_credit)
    return balance if institution.card_debt_sign == "positive" else -balance


def _get_cycle_dates(payload: AccountPayload) -> tuple[date | None, date | None]:
    """Return the statement and due dates of the latest bill, else the deprecated fields."""
    if not payload.bills:
        return payload.last_stmt_date, payload.next_payment_date
    bill = max(payload.bills, key=lambda candidate: candidate.statement_date or date.min)
    return bill.statement_date or payload.last_stmt_date, bill.due_date or payload.next_payment_date
