"""A deterministic classifier for tests that need a fixed confidence."""

from cashvane.categories.models import Taxonomy
from cashvane.categories.taxonomy import get_taxonomy
from cashvane.classification.interface import ClassifierInput, Suggestion, SuggestionReason

# Text in the description: (general key, restaurant key, confidence).
FIXED_SUGGESTIONS = {
    "sysco": ("inventory", "food_cost", 0.9),
    "adobe": ("software", "operating_expenses", 0.9),
    "gusto": ("payroll", "labor", 0.9),
    "stripe": ("sales_income", "sales_income", 0.9),
    "staples": ("office_supplies", "operating_expenses", 0.8),
    "costco": ("office_supplies", "food_cost", 0.5),
    "amazon": ("office_supplies", "operating_expenses", 0.4),
}


class FakeClassifier:
    """Suggests from FIXED_SUGGESTIONS, and nothing for any other description."""

    def classify_transaction(self, transaction: ClassifierInput) -> Suggestion | None:
        description = transaction.description.casefold()
        is_restaurant = get_taxonomy(transaction.business_type) is Taxonomy.RESTAURANT
        for text, (general_key, restaurant_key, confidence) in FIXED_SUGGESTIONS.items():
            if text in description:
                category_key = restaurant_key if is_restaurant else general_key
                return Suggestion(category_key, confidence, SuggestionReason.KNOWN_MERCHANT)
        return None
