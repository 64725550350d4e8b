from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, select

from cashvane.categories.models import CategoryRule
from cashvane.categories.service import resolve_category
from cashvane.categories.suggestions import apply_rule, refresh_suggestions
from cashvane.classification.interface import Classifier
from cashvane.database import lock_user_data
from cashvane.errors import NotFoundError
from cashvane.events.schemas import Resource
from cashvane.profiles.models import Profile
from cashvane.rules.learning import clear_corrections
from cashvane.unit_of_work import record_change


def list_rules(session: Session, user_id: UUID) -> Sequence[CategoryRule]:
    statement = select(CategoryRule).where(CategoryRule.user_id == user_id)
    return session.exec(statement.order_by(col(CategoryRule.match_text))).all()


def get_rule_for_update(session: Session, user_id: UUID, rule_id: UUID) -> CategoryRule:
    lock_user_data(session, user_id)
    rule = session.get(CategoryRule, rule_id)
    if rule is None or rule.user_id != user_id:
        raise NotFoundError("rule_id", rule_id)
    return rule


def update_rule(
    session: Session, classifier: Classifier, profile: Profile, rule_id: UUID, category_id: UUID
) -> CategoryRule:
    rule = get_rule_for_update(session, profile.user_id, rule_id)
    rule.category_id = resolve_category(session, profile.user_id, category_id).id
    rule.source_transaction_id = rule.replaced_category_id = None
    clear_corrections(session, rule, keep_rule_category=False)
    apply_rule(session, classifier, profile, rule)
    record_change(session, profile.user_id, Resource.RULES)
    return rule


def delete_rule(session: Session, classifier: Classifier, profile: Profile, rule_id: UUID) -> None:
    rule = get_rule_for_update(session, profile.user_id, rule_id)
    session.delete(rule)
    clear_corrections(session, rule, keep_rule_category=False)
    refresh_suggestions(session, classifier, profile, merchant_keys=[rule.match_text])
    record_change(session, profile.user_id, Resource.RULES)
