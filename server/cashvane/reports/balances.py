"""Cash on hand and the total owed on cards."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

from sqlmodel import col, select

from cashvane.accounts.models import Account, AccountType
from cashvane.connections.models import Connection
from cashvane.rates.amounts import ConvertedAmount, sum_amounts
from cashvane.reports.context import ReportContext
from cashvane.reports.expressions import IS_OWN_ACCOUNT

ACCOUNTS_QUERY = (
    select(Account, Connection)
    .outerjoin(Connection)
    .where(IS_OWN_ACCOUNT)
    .order_by(col(Account.name), col(Account.id))
)


class AccountWithConnection(NamedTuple):
    account: Account
    connection: Connection | None


@dataclass(frozen=True)
class Balances:
    cash: ConvertedAmount
    cards_owed: ConvertedAmount
    cash_account_count: int
    card_count: int


def load_accounts(context: ReportContext) -> list[AccountWithConnection]:
    """Return all of the owner's accounts by name, closed ones included."""
    rows = context.session.exec(ACCOUNTS_QUERY, params={"user_id": context.profile.user_id})
    return [AccountWithConnection(*row) for row in rows]


def list_open_cash_accounts(accounts: Sequence[AccountWithConnection]) -> list[Account]:
    return [
        account
        for account, _ in accounts
        if not account.is_closed and account.type is not AccountType.CREDIT
    ]


def list_open_cards(accounts: Sequence[AccountWithConnection]) -> list[Account]:
    return [
        account
        for account, _ in accounts
        if not account.is_closed and account.type is AccountType.CREDIT
    ]


def calculate_balances(
    context: ReportContext, accounts: Sequence[AccountWithConnection]
) -> Balances:
    cash_accounts = list_open_cash_accounts(accounts)
    cards = list_open_cards(accounts)
    return Balances(
        cash=_sum_balances(context, cash_accounts),
        cards_owed=_sum_balances(context, cards),
        cash_account_count=len(cash_accounts),
        card_count=len(cards),
    )


def _sum_balances(context: ReportContext, accounts: Sequence[Account]) -> ConvertedAmount:
    return sum_amounts(
        context.convert_amount(account.current_balance, account.currency) for account in accounts
    )
