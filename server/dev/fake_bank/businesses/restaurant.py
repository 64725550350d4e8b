"""A neighborhood restaurant that spends more than it earns."""

from datetime import date
from decimal import Decimal

from dev.fake_bank.businesses.business import Business
from dev.fake_bank.businesses.schedules import (
    FRIDAY,
    MONDAY,
    SATURDAY,
    SUNDAY,
    THURSDAY,
    TUESDAY,
    WEDNESDAY,
    Schedule,
    count_months,
    repeat_biweekly,
    repeat_monthly,
    repeat_randomly,
    repeat_weekly,
)
from dev.fake_bank.schemas import FakeAccount

CHECKING, SAVINGS = "restaurant-checking", "restaurant-savings"
VISA, CHARGE = "restaurant-visa", "restaurant-charge"
SALES_BY_WEEKDAY = (1150, 1280, 1450, 1700, 2450, 2750, 1900)
SEASONAL_FACTORS = (0.97, 0.98, 1.0, 1.01, 1.03, 1.04, 1.04, 1.02, 1.0, 0.99, 0.99, 1.03)


def get_daily_sales(day: date) -> float:
    return SALES_BY_WEEKDAY[day.weekday()] * SEASONAL_FACTORS[day.month - 1]


def get_subscription_price(day: date) -> float:
    """The price rises every January and July."""
    return -(249 + 30 * (count_months(day) // 6))


ACCOUNTS = [
    FakeAccount(reference=CHECKING, name="Business Checking", mask="4821", balance=Decimal(58)),
    FakeAccount(
        reference=SAVINGS, name="Reserve Savings", type="SAVINGS", mask="7305", balance=Decimal(42)
    ),
    FakeAccount(
        reference=VISA,
        name="Business Visa",
        type="CREDITCARD",
        mask="1186",
        credit_limit=Decimal(20_000),
    ),
    FakeAccount(reference=CHARGE, name="Charge Card", type="CHARGE", mask="9004"),
]

SCHEDULES = [
    Schedule(CHECKING, "TOAST DEPOSIT {number}", repeat_weekly(*range(7)), get_daily_sales, 0.15),
    Schedule(CHECKING, "DOORDASH PAYOUT", repeat_weekly(THURSDAY), 1180, 0.2),
    Schedule(CHECKING, "UBER EATS PAYOUT", repeat_weekly(TUESDAY), 760, 0.2),
    Schedule(CHECKING, "SYSCO FOODS INV {number}", repeat_weekly(MONDAY, THURSDAY), -1240, 0.2),
    Schedule(CHECKING, "US FOODS INC {number}", repeat_weekly(WEDNESDAY), -780, 0.2),
    Schedule(CHECKING, "SOUTHERN GLAZERS WINE", repeat_biweekly(TUESDAY), -1320, 0.2),
    Schedule(CHECKING, "GUSTO PAYROLL", repeat_biweekly(FRIDAY), -13_900, 0.03),
    Schedule(CHECKING, "ALDER STREET PROPERTIES RENT", repeat_monthly(1), -9800),
    Schedule(CHECKING, "PG&E UTILITY BILL", repeat_monthly(12), -1640, 0.12),
    Schedule(CHECKING, "CITY WATER UTILITY", repeat_monthly(18), -410, 0.1),
    Schedule(CHECKING, "WASTE MANAGEMENT", repeat_monthly(8), -318),
    Schedule(CHECKING, "THE HARTFORD INSURANCE", repeat_monthly(15), -685),
    Schedule(CHECKING, "STATE SALES TAX PAYMENT", repeat_monthly(20), -4350, 0.06),
    Schedule(CHECKING, "MONTHLY SERVICE FEE", repeat_monthly(28), -25),
    Schedule(CHECKING, "CHECK {number}", repeat_randomly(0.7), -420, 0.6),
    Schedule(
        SAVINGS, "ONLINE TRANSFER 7305 TO 4821", repeat_monthly(5), -5000, transfer_account=CHECKING
    ),
    Schedule(SAVINGS, "INTEREST PAYMENT", repeat_monthly(28), 96, 0.1),
    Schedule(VISA, "RESTAURANT DEPOT #{number}", repeat_weekly(MONDAY, FRIDAY), -365, 0.4, "5300"),
    Schedule(VISA, "GREEN VALLEY PRODUCE", repeat_weekly(TUESDAY, SATURDAY), -195, 0.3, "5499"),
    Schedule(VISA, "SQ *BLUE OAK {number}", repeat_randomly(3), -86, 0.5),
    Schedule(VISA, "SQ *{name}", repeat_weekly(MONDAY, WEDNESDAY, FRIDAY), -58, 0.7),
    Schedule(VISA, "COSTCO WHSE #0144", repeat_randomly(2), -240, 0.5, "5300"),
    Schedule(VISA, "CINTAS CORP", repeat_biweekly(WEDNESDAY), -164.5),
    Schedule(VISA, "WEBSTAURANT STORE", repeat_randomly(1.5), -210, 0.6, "5046"),
    Schedule(VISA, "WEBSTAURANT STORE REFUND", repeat_randomly(0.3), 64, 0.5, "5046"),
    Schedule(VISA, "M. OKAFOR & SONS", repeat_randomly(1), -275, 0.5),
    Schedule(CHARGE, "OPENTABLE SUBSCRIPTION", repeat_monthly(3), get_subscription_price),
    Schedule(CHARGE, "COMCAST BUSINESS", repeat_monthly(9), -189.95, 0, "4899"),
    Schedule(CHARGE, "INTUIT *QUICKBOOKS", repeat_monthly(14), -99, 0, "5734"),
    Schedule(CHARGE, "FACEBK *ADS {number}", repeat_weekly(SUNDAY), -135, 0.3, "7311"),
    Schedule(CHARGE, "YELP ADS", repeat_monthly(2), -350, 0, "7311"),
    Schedule(CHARGE, "DOORDASH MERCHANT FEES", repeat_monthly(6), -540, 0.15),
    Schedule(CHARGE, "AMZN MKTP US*{number}", repeat_randomly(3), -72, 0.7, "5942"),
]

build_accounts = Business(
    accounts=ACCOUNTS,
    schedules=SCHEDULES,
    runway_months=Decimal("9.64"),
    card_payment_description="CREDIT CARD AUTOPAY",
    card_credit_description="PAYMENT RECEIVED - THANK YOU",
).build_accounts
