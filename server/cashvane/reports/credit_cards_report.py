from collections.abc import Mapping, Sequence
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import and_, func, not_, or_, select
from sqlmodel import col

from cashvane.accounts.models import Account
from cashvane.categories.models import Category
from cashvane.months import get_month
from cashvane.rates.amounts import round_amount
from cashvane.reports.balances import calculate_balances, list_open_cards, load_accounts
from cashvane.reports.calculations.comparison import calculate_utilization_percent
from cashvane.reports.context import ReportContext
from cashvane.reports.expressions import IS_OWN_TRANSACTION
from cashvane.reports.schemas.credit_cards import CreditCard, CreditCardsReport, CycleBasis
from cashvane.transactions.flows import CATEGORY_JOIN, IS_INCOME
from cashvane.transactions.models import Transaction

CARD_SPEND_QUERY = (
    select(
        col(Transaction.account_id),
        col(Transaction.pending),
        (-func.sum(Transaction.amount)).label("spend"),
    )
    .outerjoin(Category, CATEGORY_JOIN)
    .where(IS_OWN_TRANSACTION, not_(col(Transaction.is_transfer)), not_(IS_INCOME))
    .group_by(col(Transaction.account_id), col(Transaction.pending))
)

# Keyed by (account_id, pending).
CardSpend = Mapping[tuple[UUID, bool], Decimal]


def create_credit_cards_report(context: ReportContext) -> CreditCardsReport:
    accounts = load_accounts(context)
    cards = list_open_cards(accounts)
    total_owed = calculate_balances(context, accounts).cards_owed
    spend = _load_cycle_spend(context, cards) if cards else {}
    return CreditCardsReport(
        base_currency=context.profile.base_currency,
        omitted_currencies=sorted(total_owed.omitted_currencies),
        total_owed=context.create_total(total_owed),
        cards=[_describe_card(card, spend, context.today) for card in cards],
    )


def _get_cycle_start_date(card: Account, today: date) -> date:
    if card.last_statement_date:
        return card.last_statement_date + timedelta(days=1)
    return get_month(today)


def _load_cycle_spend(context: ReportContext, cards: Sequence[Account]) -> CardSpend:
    cycles = (
        and_(
            col(Transaction.account_id) == card.id,
            col(Transaction.posted_date) >= _get_cycle_start_date(card, context.today),
        )
        for card in cards
    )
    rows = context.fetch_rows(CARD_SPEND_QUERY.where(or_(*cycles)))
    return {(row.account_id, row.pending): row.spend for row in rows}


def _describe_card(card: Account, spend: CardSpend, today: date) -> CreditCard:
    currency = card.currency
    return CreditCard(
        account_id=card.id,
        name=card.name,
        mask=card.mask,
        currency=currency,
        current_balance=round_amount(card.current_balance, currency),
        credit_limit=round_amount(card.credit_limit, currency) if card.credit_limit else None,
        utilization_percent=calculate_utilization_percent(card.current_balance, card.credit_limit),
        payment_due_date=card.payment_due_date,
        cycle_start_date=_get_cycle_start_date(card, today),
        cycle_basis=CycleBasis.STATEMENT if card.last_statement_date else CycleBasis.CALENDAR_MONTH,
        cycle_spend=round_amount(spend.get((card.id, False), Decimal(0)), currency),
        pending_spend=round_amount(spend.get((card.id, True), Decimal(0)), currency),
    )
