from cashvane.classification.interface import ClassifierInput
from cashvane.profiles.models import BusinessType
from dev.fake_classifier import FakeClassifier


def classify_description(description):
    transaction = ClassifierInput(description, False, BusinessType.HOSPITALITY)
    return FakeClassifier().classify_transaction(transaction)


def test_listed_merchant_has_a_fixed_suggestion():
    suggestion = classify_description("Sysco food supply")
    assert (suggestion.category_key, suggestion.confidence) == ("food_cost", 0.9)


def test_other_description_has_no_suggestion():
    assert classify_description("Blue Oak") is None
