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
from cashvane.bank_link.payloads import (
    MAX_AMOUNT,
    AccountPayload,
    BillPayload,
    TransactionPayload,
    clean_text,
    parse_written_date,
    round_to_cents,
)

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
    name = clean_text(payload.nickname) or clean_text(payload.product_name) or institution.name
    mask_match = MASK_PATTERN.search(clean_text(payload.account_number_display))
    statement_date, due_date = _get_cycle_dates(payload) if is_card else (None, None)
    return BankAccount(
        reference=payload.account_id,
        name=name[:MAX_NAME_LENGTH],
        mask=mask_match.group() if mask_match else None,
        type=account_type,
        currency=payload.currency_code or institution.default_currency,
        current_balance=round_to_cents(balance or Decimal(0)),
        closed=closed,
        credit_limit=_get_credit_limit(payload) if is_card else None,
        last_statement_date=statement_date,
        payment_due_date=due_date,
    )


def convert_transaction(payload: TransactionPayload) -> BankTransaction:
    posted_date = parse_written_date(payload.get("posted_timestamp"))
    effective_date = posted_date or parse_written_date(payload.get("transaction_timestamp"))
    if effective_date is None:
        raise TransientBankError("malformed TransactionPayload: transaction has no timestamp")
    status = payload.get("status")
    description = (
        clean_text(payload.get("description"))
        or clean_text(payload.get("payee"))
        or clean_text(payload.get("memo"))
    )
    return BankTransaction(
        reference=payload["transaction_id"],
        posted_date=effective_date,
        amount=_get_signed_amount(payload),
        description=description[:MAX_DESCRIPTION_LENGTH],
        pending=status != "POSTED" if status else posted_date is None,
        linked_reference=payload.get("reference_transaction_id") or None,
        merchant_category_code=_get_merchant_category_code(payload),
    )


def _get_signed_amount(payload: TransactionPayload) -> Decimal:
    amount = round_to_cents(payload["amount"])
    direction = payload.get("debit_credit_memo")
    if direction is None:
        return amount
    return abs(amount) if direction == "CREDIT" else -abs(amount)


def _get_merchant_category_code(payload: TransactionPayload) -> str | None:
    """`category` holds an MCC, free text, or an SIC code, which also has four digits."""
    category = payload.get("category")
    if not category or payload.get("sub_category") == "SIC":
        return None
    return category if MERCHANT_CATEGORY_CODE_PATTERN.fullmatch(category) else None


def _get_deposit_balance(payload: AccountPayload) -> Decimal | None:
    if payload.current_balance is not None:
        return payload.current_balance
    return payload.current_ledger_balance


def _get_credit_limit(payload: AccountPayload) -> Decimal | None:
    credit_limit = round_to_cents(payload.credit_line or Decimal(0))
    return credit_limit if credit_limit > 0 else None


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
    bill = max(payload.bills or [BillPayload()], key=lambda item: item.statement_date or "")
    return (
        parse_written_date(bill.statement_date or payload.last_stmt_date),
        parse_written_date(bill.due_date or payload.next_payment_date),
    )
