"""Chooses a transaction's category: a rule first, then the owner's history, then the classifier."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from decimal import Decimal
from functools import cache
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import Session, select

from cashvane.categories.history import ReviewHistory, load_review_history, select_usual_category
from cashvane.categories.models import REQUIRED_CORRECTION_COUNT, Category, CategoryRule
from cashvane.categories.taxonomy import INCOME_KEYS
from cashvane.classification.interface import (
    CONFIDENCE_THRESHOLD,
    Classifier,
    ClassifierInput,
    Suggestion,
    SuggestionReason,
)
from cashvane.classification.merchants import parse_merchant
from cashvane.profiles.models import BusinessType, Profile
from cashvane.transactions.search import fold_search_text

RULE_CONFIDENCE = 1.0

_USER_CATEGORIES = select(Category).where(Category.user_id == bindparam("user_id"))
_USER_RULES = select(CategoryRule.match_text, CategoryRule.category_id).where(
    CategoryRule.user_id == bindparam("user_id")
)


@dataclass(frozen=True, slots=True)
class Categorization:
    """The Transaction columns that are derived from the description."""

    search_text: str
    merchant_key: str | None
    merchant_name: str
    # The classifier is confident without the owner's history, so the row is not a transfer.
    is_recognized_merchant: bool
    category_id: UUID | None
    suggested_category_id: UUID | None
    suggestion_confidence: float | None
    suggestion_reason: str | None


@dataclass(frozen=True, slots=True)
class CategorySuggestion:
    category_id: UUID
    confidence: float
    reason: SuggestionReason


class Categorizer:
    """Holds a snapshot of one user's categories, rules and history, and memoizes its results."""

    def __init__(
        self,
        classifier: Classifier,
        business_type: BusinessType,
        categories: Sequence[Category],
        rule_category_ids: dict[str, UUID],
        history: ReviewHistory,
    ) -> None:
        self._classifier = classifier
        self._business_type = business_type
        self._active_ids = {category.id for category in categories if not category.archived}
        self._category_ids_by_key = {
            category.key: category.merged_into_id or category.id for category in categories
        }
        self._rule_category_ids = rule_category_ids
        self._history = history
        self._get_categorization = cache(self._compute_categorization)

    def categorize_transaction(
        self, description: str, amount: Decimal, merchant_category_code: str | None
    ) -> Categorization:
        return self._get_categorization(description, amount > 0, merchant_category_code)

    def _compute_categorization(
        self, description: str, is_inflow: bool, merchant_category_code: str | None
    ) -> Categorization:
        merchant = parse_merchant(description)
        classification = self._classifier.classify_transaction(
            ClassifierInput(description, is_inflow, self._business_type, merchant_category_code)
        )
        suggestion = (
            self._suggest_from_rule(merchant.key)
            or self._suggest_from_history(merchant.key, is_inflow, classification)
            or self._suggest_from_classifier(classification)
        )
        return Categorization(
            search_text=fold_search_text(description),
            merchant_key=merchant.key,
            merchant_name=merchant.name,
            is_recognized_merchant=merchant.key is not None and is_confident(classification),
            category_id=suggestion.category_id if suggestion and is_confident(suggestion) else None,
            suggested_category_id=suggestion.category_id if suggestion else None,
            suggestion_confidence=suggestion.confidence if suggestion else None,
            suggestion_reason=suggestion.reason.value if suggestion else None,
        )

    def _suggest_from_rule(self, merchant_key: str | None) -> CategorySuggestion | None:
        category_id = self._rule_category_ids.get(merchant_key) if merchant_key else None
        if category_id is None or category_id not in self._active_ids:
            return None
        return CategorySuggestion(category_id, RULE_CONFIDENCE, SuggestionReason.RULE)

    def _suggest_from_history(
        self, merchant_key: str | None, is_inflow: bool, classification: Suggestion | None
    ) -> CategorySuggestion | None:
        if merchant_key is None:
            return None
        review_counts = self._history.get((merchant_key, is_inflow))
        if review_counts is None and is_inflow and not is_confident_income(classification):
            # A supplier's first refund takes the category of its charges.
            review_counts = self._history.get((merchant_key, False))
        if review_counts is None:
            return None
        category_id, confidence = select_usual_category(review_counts)
        if category_id not in self._active_ids:
            return None
        baseline = self._suggest_from_classifier(classification)
        if baseline and baseline.category_id == category_id:
            if is_confident(baseline):
                confidence = max(confidence, baseline.confidence)
            elif review_counts[category_id] >= REQUIRED_CORRECTION_COUNT:
                # Agreeing with the classifier creates no rule, but counts as much as correcting it.
                confidence = max(confidence, CONFIDENCE_THRESHOLD)
        return CategorySuggestion(category_id, confidence, SuggestionReason.OWNER_HISTORY)

    def _suggest_from_classifier(
        self, classification: Suggestion | None
    ) -> CategorySuggestion | None:
        if classification is None:
            return None
        category_id = self._category_ids_by_key.get(classification.category_key)
        if category_id is None or category_id not in self._active_ids:
            return None
        return CategorySuggestion(category_id, classification.confidence, classification.reason)


def is_confident(suggestion: Suggestion | CategorySuggestion | None) -> bool:
    return suggestion is not None and suggestion.confidence >= CONFIDENCE_THRESHOLD


def is_confident_income(suggestion: Suggestion | None) -> bool:
    return bool(suggestion and is_confident(suggestion) and suggestion.category_key in INCOME_KEYS)


def load_categorizer(
    session: Session,
    classifier: Classifier,
    profile: Profile,
    history_merchant_keys: Collection[str] | None = None,
) -> Categorizer:
    """Load the owner's history for `history_merchant_keys`, or for every merchant when None."""
    categories = session.exec(_USER_CATEGORIES, params={"user_id": profile.user_id}).all()
    rules = session.exec(_USER_RULES, params={"user_id": profile.user_id}).all()
    history = load_review_history(session, profile.user_id, history_merchant_keys)
    return Categorizer(classifier, profile.business_type, categories, dict(rules), history)
