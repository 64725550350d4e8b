import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from cashvane.categories.taxonomy import get_category_keys
from cashvane.classification.interface import (
    CONFIDENCE_THRESHOLD,
    ClassifierInput,
    SuggestionReason,
)
from cashvane.classification.rule_based import RuleBasedClassifier
from cashvane.profiles.models import BusinessType

GENERAL = BusinessType.GENERAL
HOSPITALITY = BusinessType.HOSPITALITY


def classify_description(description, business_type=GENERAL, *, is_inflow=False, code=None):
    transaction = ClassifierInput(description, is_inflow, business_type, code)
    return RuleBasedClassifier().classify_transaction(transaction)


def get_applied_key(description, business_type=GENERAL, **options):
    suggestion = classify_description(description, business_type, **options)
    return suggestion.category_key if suggestion.confidence >= CONFIDENCE_THRESHOLD else None


@pytest.mark.parametrize(
    ("description", "business_type", "expected"),
    [
        ("Sysco food supply", HOSPITALITY, "food_cost"),
        ("SOUTHERN GLAZER'S OF TX", HOSPITALITY, "beverage_cost"),
        ("GUSTO DES:NET ID:6SEM", HOSPITALITY, "labor"),
        ("GUSTO DES:NET ID:6SEM", GENERAL, "payroll"),
        ("PAYPAL *ADOBE", BusinessType.FREELANCE, "software"),
        ("SHELL 57444 AUSTIN TX", GENERAL, "vehicle"),
        ("UBER *TRIP", GENERAL, "travel"),
        ("UBER *EATS", GENERAL, "meals"),
        ("中華電信 3月", GENERAL, "utilities"),
        ("支付宝-顺丰速运", GENERAL, "shipping"),
    ],
)
def test_known_merchant_is_applied(description, business_type, expected):
    assert get_applied_key(description, business_type) == expected


@pytest.mark.parametrize(
    ("description", "business_type", "expected"),
    [
        ("QUILLON TAQUERIA", GENERAL, "meals"),
        ("QUILLON PLUMBING", GENERAL, "repairs"),
        ("QUILLON PRODUCE", HOSPITALITY, "food_cost"),
        ("QUILLON RESTAURANT SUPPLY", HOSPITALITY, "operating_expenses"),
        ("大安記帳士事務所", GENERAL, "professional_services"),
        ("鑫旺粮油批发部", HOSPITALITY, "food_cost"),
    ],
)
def test_trade_word_classifies_an_unknown_merchant(description, business_type, expected):
    assert get_applied_key(description, business_type) == expected


def test_word_cut_at_the_field_length_is_completed():
    assert get_applied_key("QUILLON AND SON PLUMBI") == "repairs"


def test_merchant_cut_at_the_field_length_is_completed():
    assert get_applied_key("HARVARD BUSINESS SERVI") == "professional_services"


def test_word_inside_a_joined_name_is_found():
    assert get_applied_key("QUILLONHARDWARE") == "repairs"


def test_restaurant_processor_prefix_is_evidence():
    assert get_applied_key("TST* QUILLON") == "meals"


def test_stated_purpose_outranks_the_merchant():
    assert get_applied_key("OVERDRAFT FEE FOR WEWORK") == "bank_fees"


def test_known_merchant_outranks_the_merchant_code():
    assert get_applied_key("ADOBE", code="5812") == "software"


def test_merchant_code_outranks_trade_words():
    suggestion = classify_description("QUILLON HARDWARE", code="5812")
    assert (suggestion.category_key, suggestion.reason) == ("meals", SuggestionReason.MERCHANT_CODE)


def test_merchant_code_inside_a_range_is_known():
    assert get_applied_key("QUILLON", code="3058") == "travel"


def test_unknown_merchant_code_is_ignored():
    assert get_applied_key("QUILLON HARDWARE", code="n/a") == "repairs"


def test_account_holder_name_is_not_evidence():
    assert get_applied_key("QUILLON DES:DEBIT ID:1 INDN:HARBOR GRILL") is None


@pytest.mark.parametrize("business_type", [GENERAL, HOSPITALITY])
@pytest.mark.parametrize(
    "description",
    ["AMZN Mktp US*2K4", "TARGET T-1234", "WALMART SUPERCENTER", "COSTCO WHSE", "蝦皮購物", "淘宝"],
)
def test_general_retailer_is_not_applied_even_with_a_merchant_code(description, business_type):
    assert get_applied_key(description, business_type, code="5411") is None


@pytest.mark.parametrize("description", ["SHELL BEACH LLC", "DELTA GROUP", "GUSTO PIZZA"])
def test_namesake_of_a_known_merchant_is_not_applied(description):
    assert get_applied_key(description) is None


def test_conflicting_trade_words_are_not_applied():
    assert get_applied_key("QUILLON HOTEL PLUMBING") is None


def test_surname_in_a_direct_payment_is_not_applied_as_a_trade():
    assert get_applied_key("Zelle payment to Mary Law") is None


@pytest.mark.parametrize("is_inflow", [False, True])
@pytest.mark.parametrize(
    "description",
    ["AMEX EPAYMENT", "PAYMENT THANK YOU", "TRANSFER TO PAYROLL", "CHECK 1043", "信用卡还款"],
)
def test_money_movement_is_not_applied(description, is_inflow):
    assert get_applied_key(description, is_inflow=is_inflow, code="5812") is None


@pytest.mark.parametrize(
    "description",
    ["STRIPE", "SHOPIFY TRANSFER", "DOORDASH", "美团外卖 结算", "LINE PAY 撥款", "綠界 撥款"],
)
def test_platform_payout_is_sales(description):
    assert get_applied_key(description, HOSPITALITY, is_inflow=True) == "sales_income"


@pytest.mark.parametrize(
    ("description", "business_type", "expected"),
    [("STRIPE", GENERAL, "bank_fees"), ("DOORDASH", HOSPITALITY, "delivery_fees")],
)
def test_platform_charge_is_a_fee(description, business_type, expected):
    assert get_applied_key(description, business_type) == expected


@pytest.mark.parametrize(
    ("description", "expected"),
    [
        ("SYSCO", "food_cost"),
        ("SYSCO ACH REFUND", "food_cost"),
        ("DOORDASH REFUND", "delivery_fees"),
    ],
)
def test_refund_keeps_the_category_of_the_charge(description, expected):
    assert get_applied_key(description, HOSPITALITY, is_inflow=True) == expected


def test_bank_payment_from_a_known_merchant_may_be_a_sale():
    assert get_applied_key("STARBUCKS CORP EDI PAYMENT", is_inflow=True) is None


def test_deposit_from_a_customer_is_suggested_as_sales():
    assert classify_description("CATERING DEPOSIT", is_inflow=True).category_key == "sales_income"


def test_interest_received_is_other_income():
    assert get_applied_key("INTEREST PAYMENT", is_inflow=True) == "other_income"


def test_loan_proceeds_are_not_suggested_as_sales():
    assert classify_description("STRIPE CAPITAL", is_inflow=True).category_key == "other"


def test_name_without_evidence_gets_a_low_confidence_guess():
    assert classify_description("ZXQV WVUT").confidence <= 0.3


def test_blank_description_gets_no_suggestion():
    assert classify_description("  ") is None


@settings(derandomize=True, deadline=None, max_examples=200)
@given(st.text(max_size=500), st.sampled_from(BusinessType), st.booleans())
def test_any_text_gets_a_key_of_the_business_type(text, business_type, is_inflow):
    suggestion = classify_description(f"{text}x", business_type, is_inflow=is_inflow)
    assert suggestion.category_key in get_category_keys(business_type)
    assert 0 < suggestion.confidence < 1
