"""The system category keys of each business type, in display order."""

from cashvane.categories.models import CategoryKind, Taxonomy
from cashvane.profiles.models import BusinessType

OTHER_KEY = "other"

GENERAL_KEYS = (
    "software",
    "advertising",
    "payroll",
    "contractors",
    "rent",
    "utilities",
    "insurance",
    "professional_services",
    "office_supplies",
    "equipment",
    "inventory",
    "shipping",
    "travel",
    "meals",
    "vehicle",
    "repairs",
    "bank_fees",
    "taxes",
    "sales_income",
    "other_income",
    OTHER_KEY,
)
RESTAURANT_KEYS = (
    "food_cost",
    "beverage_cost",
    "labor",
    "rent_occupancy",
    "operating_expenses",
    "utilities",
    "marketing",
    "delivery_fees",
    "sales_income",
    OTHER_KEY,
)
INCOME_KEYS = frozenset({"sales_income", "other_income"})
PRIME_COST_KEYS = ("food_cost", "beverage_cost", "labor")
PRIME_COST_GROUP = "prime_cost"


def get_taxonomy(business_type: BusinessType) -> Taxonomy:
    return Taxonomy.RESTAURANT if business_type is BusinessType.HOSPITALITY else Taxonomy.GENERAL


def get_category_keys(business_type: BusinessType) -> tuple[str, ...]:
    return RESTAURANT_KEYS if get_taxonomy(business_type) is Taxonomy.RESTAURANT else GENERAL_KEYS


def get_category_kind(key: str) -> CategoryKind:
    return CategoryKind.INCOME if key in INCOME_KEYS else CategoryKind.EXPENSE
