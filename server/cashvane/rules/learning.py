"""Creates a rule when two transactions of one merchant are corrected to the same category."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, func, select, update

from cashvane.categories.categorizer import load_categorizer
from cashvane.categories.models import REQUIRED_CORRECTION_COUNT, CategoryRule
from cashvane.categories.suggestions import apply_rule
from cashvane.classification.interface import Classifier
from cashvane.events.schemas import Resource
from cashvane.profiles.models import Profile
from cashvane.transactions.models import Transaction
from cashvane.unit_of_work import record_change


def learn_rules(
    session: Session, classifier: Classifier, profile: Profile, transactions: Sequence[Transaction]
) -> list[CategoryRule]:
    """Record which of the just categorized rows are corrections, and return the rules written."""
    if not transactions:
        return []
    without_history = load_categorizer(session, classifier, profile, history_merchant_keys=())
    corrections_by_merchant = {}
    for transaction in transactions:
        automatic = without_history.categorize_transaction(
            transaction.description, transaction.amount, transaction.merchant_category_code
        )
        transaction.is_correction = transaction.category_id not in (
            None,
            automatic.suggested_category_id,
        )
        if transaction.is_correction and transaction.merchant_key:
            corrections_by_merchant[transaction.merchant_key] = transaction
    rules = [
        write_rule(session, correction, merchant_key, correction.category_id)
        for merchant_key, correction in corrections_by_merchant.items()
        if correction.category_id
        and count_equal_corrections(session, correction) >= REQUIRED_CORRECTION_COUNT
    ]
    for rule in rules:
        apply_rule(session, classifier, profile, rule)
        record_change(session, profile.user_id, Resource.RULES)
    return rules


def count_equal_corrections(session: Session, correction: Transaction) -> int:
    return session.exec(
        select(func.count()).where(
            Transaction.user_id == correction.user_id,
            Transaction.merchant_key == correction.merchant_key,
            Transaction.category_id == correction.category_id,
            col(Transaction.is_correction),
        )
    ).one()


def find_merchant_rule(session: Session, transaction: Transaction) -> CategoryRule | None:
    return session.exec(
        select(CategoryRule).where(
            CategoryRule.user_id == transaction.user_id,
            CategoryRule.match_text == transaction.merchant_key,
        )
    ).first()


def write_rule(
    session: Session, correction: Transaction, merchant_key: str, category_id: UUID
) -> CategoryRule:
    rule = find_merchant_rule(session, correction)
    if rule:
        rule.replaced_category_id = rule.category_id
        rule.category_id = category_id
    else:
        rule = CategoryRule(
            user_id=correction.user_id,
            match_text=merchant_key,
            merchant_name=correction.merchant_name,
            category_id=category_id,
        )
    rule.source_transaction_id = correction.id
    session.add(rule)
    clear_corrections(session, rule, keep_rule_category=True)
    return rule


def clear_corrections(session: Session, rule: CategoryRule, keep_rule_category: bool) -> None:
    """Stop counting the merchant's corrections, so that changing the rule again takes two more."""
    statement = update(Transaction).where(
        col(Transaction.user_id) == rule.user_id,
        col(Transaction.merchant_key) == rule.match_text,
        col(Transaction.is_correction),
    )
    if keep_rule_category:
        statement = statement.where(col(Transaction.category_id) != rule.category_id)
    session.exec(statement.values(is_correction=False))


def withdraw_correction(session: Session, transaction: Transaction) -> None:
    """Stop counting the row as a correction, and revert the rule that it wrote."""
    if not transaction.is_correction:
        return
    transaction.is_correction = False
    rule = find_merchant_rule(session, transaction)
    if rule is None or rule.source_transaction_id != transaction.id:
        return
    if rule.replaced_category_id:
        rule.category_id = rule.replaced_category_id
        rule.replaced_category_id = rule.source_transaction_id = None
    else:
        session.delete(rule)
    record_change(session, transaction.user_id, Resource.RULES)
