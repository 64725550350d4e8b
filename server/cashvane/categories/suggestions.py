"""Recomputes the suggestions of stored transactions."""

from collections.abc import Collection

from sqlalchemy import ColumnElement, case, or_, select, text, update
from sqlmodel import Session, col

from cashvane.categories.categorizer import RULE_CONFIDENCE, load_categorizer
from cashvane.categories.models import Category, CategoryRule
from cashvane.classification.interface import CONFIDENCE_THRESHOLD, Classifier, SuggestionReason
from cashvane.events.schemas import Resource
from cashvane.profiles.models import Profile
from cashvane.transactions.models import ReviewState, Transaction
from cashvane.unit_of_work import record_change

IS_UNCATEGORIZED = col(Transaction.category_id).is_(None)

UPDATE_SUGGESTIONS = text("""
    UPDATE transactions SET
        category_id = result.category_id,
        suggested_category_id = result.suggested_category_id,
        suggestion_confidence = result.confidence,
        suggestion_reason = result.reason,
        is_recognized_merchant = result.is_recognized_merchant
    FROM unnest(
        CAST(:ids AS uuid[]), CAST(:category_ids AS uuid[]), CAST(:suggested_ids AS uuid[]),
        CAST(:confidences AS float8[]), CAST(:reasons AS text[]), CAST(:recognized AS boolean[])
    ) AS result(id, category_id, suggested_category_id, confidence, reason, is_recognized_merchant)
    WHERE transactions.id = result.id
""")
UPDATE_PARAMETER_NAMES = (
    "ids",
    "category_ids",
    "suggested_ids",
    "confidences",
    "reasons",
    "recognized",
)


def refresh_suggestions(
    session: Session,
    classifier: Classifier,
    profile: Profile,
    *conditions: ColumnElement[bool],
    merchant_keys: Collection[str] | None = None,
    fall_back_to_classifier: bool = False,
) -> None:
    """Categorize again the unreviewed rows that match. A category that the owner set stays.

    With `fall_back_to_classifier`, a row that would lose its automatic category to an inconclusive
    history takes the classifier's category, if the classifier is confident.
    """
    statement = select(
        col(Transaction.id),
        col(Transaction.description),
        col(Transaction.amount),
        col(Transaction.merchant_category_code),
        col(Transaction.category_edited_at),
        col(Transaction.category_id),
        col(Transaction.suggested_category_id),
        col(Transaction.suggestion_confidence),
        col(Transaction.suggestion_reason),
        col(Transaction.is_recognized_merchant),
    ).where(
        col(Transaction.user_id) == profile.user_id,
        col(Transaction.review_state) == ReviewState.UNREVIEWED,
        *conditions,
    )
    if merchant_keys is not None:
        statement = statement.where(col(Transaction.merchant_key).in_(merchant_keys))
    session.flush()
    rows = session.connection().execute(statement).all()
    if not rows:
        return
    categorizer = load_categorizer(session, classifier, profile, merchant_keys)
    fallback = (
        load_categorizer(session, classifier, profile, ()) if fall_back_to_classifier else None
    )
    changed_rows = []
    for row in rows:
        row_id, description, amount, merchant_code, category_edited_at, *stored_values = row
        result = categorizer.categorize_transaction(description, amount, merchant_code)
        was_confident = (row.suggestion_confidence or 0) >= CONFIDENCE_THRESHOLD
        if fallback and was_confident and result.category_id is None:
            fallback_result = fallback.categorize_transaction(description, amount, merchant_code)
            result = fallback_result if fallback_result.category_id else result
        values = [
            row.category_id if category_edited_at else result.category_id,
            result.suggested_category_id,
            result.suggestion_confidence,
            result.suggestion_reason,
            result.is_recognized_merchant,
        ]
        if values != stored_values:
            changed_rows.append([row_id, *values])
    if changed_rows:
        columns = map(list, zip(*changed_rows, strict=True))
        parameters = dict(zip(UPDATE_PARAMETER_NAMES, columns, strict=True))
        session.connection().execute(UPDATE_SUGGESTIONS, parameters)
        record_change(session, profile.user_id, Resource.TRANSACTIONS)


def apply_rule(
    session: Session, classifier: Classifier, profile: Profile, rule: CategoryRule
) -> None:
    """Refresh the rows of the rule's merchant. A rule always wins, so none is classified again."""
    if session.get_one(Category, rule.category_id).archived:
        refresh_suggestions(session, classifier, profile, merchant_keys=[rule.match_text])
        return
    is_automatic = col(Transaction.category_edited_at).is_(None)
    values = {
        col(Transaction.category_id): case(
            (is_automatic, rule.category_id), else_=col(Transaction.category_id)
        ),
        col(Transaction.suggested_category_id): rule.category_id,
        col(Transaction.suggestion_confidence): RULE_CONFIDENCE,
        col(Transaction.suggestion_reason): SuggestionReason.RULE.value,
    }
    statement = update(Transaction).where(
        col(Transaction.user_id) == profile.user_id,
        col(Transaction.merchant_key) == rule.match_text,
        col(Transaction.review_state) == ReviewState.UNREVIEWED,
        or_(*(column.is_distinct_from(value) for column, value in values.items())),
    )
    session.flush()
    if session.connection().execute(statement.values(values)).rowcount:
        record_change(session, profile.user_id, Resource.TRANSACTIONS)
