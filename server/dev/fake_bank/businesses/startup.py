"""A software startup with growing revenue and one funding round."""

from datetime import date
from decimal import Decimal
from random import Random

from dev.fake_bank.businesses.business import HISTORY_MONTHS, Business
from dev.fake_bank.businesses.schedules import (
    MONDAY,
    THURSDAY,
    Schedule,
    count_months,
    repeat_monthly,
    repeat_randomly,
    repeat_weekly,
)
from dev.fake_bank.schemas import FakeAccount

CHECKING, SAVINGS, CARD = "startup-checking", "startup-treasury", "startup-card"


def is_funding_date(day: date, generator: Random) -> bool:
    """The interval equals the length of the history, which therefore holds exactly one round."""
    return day.day == 1 and count_months(day) % (HISTORY_MONTHS + 1) == 7


def get_weekly_revenue(day: date) -> float:
    return min(3200 + 90 * count_months(day), 9000)


ACCOUNTS = [
    FakeAccount(reference=CHECKING, name="Operating Account", mask="2290", balance=Decimal(30)),
    FakeAccount(
        reference=SAVINGS, name="Treasury", type="MONEYMARKET", mask="6613", balance=Decimal(70)
    ),
    FakeAccount(
        reference=CARD,
        name="Corporate Card",
        type="CREDITCARD",
        mask="5542",
        credit_limit=Decimal(50_000),
    ),
]

SCHEDULES = [
    Schedule(SAVINGS, "WIRE IN SEED FINANCING", is_funding_date, 1_000_000, one_time=True),
    Schedule(
        SAVINGS, "TRANSFER TO OPERATING", repeat_monthly(10), -50_000, transfer_account=CHECKING
    ),
    Schedule(SAVINGS, "INTEREST PAYMENT", repeat_monthly(28), 2150, 0.08),
    Schedule(CHECKING, "STRIPE PAYOUT", repeat_weekly(MONDAY), get_weekly_revenue, 0.15),
    Schedule(CHECKING, "RIPPLING PAYROLL", repeat_monthly(14), -27_400, 0.01),
    Schedule(CHECKING, "RIPPLING PAYROLL", repeat_monthly(28), -27_400, 0.01),
    Schedule(CHECKING, "WEWORK RENT", repeat_monthly(1), -4200),
    Schedule(CHECKING, "HISCOX INSURANCE", repeat_monthly(7), -412),
    Schedule(CHECKING, "MARLOW LEGAL LLP", repeat_monthly(19, interval_months=3), -3800, 0.4),
    Schedule(CARD, "AMAZON WEB SERVICES", repeat_monthly(3), -3650, 0.1, "7372"),
    Schedule(CARD, "GITHUB INC", repeat_monthly(6), -168, 0, "7372"),
    Schedule(CARD, "SLACK TECHNOLOGIES", repeat_monthly(11), -120, 0, "7372"),
    Schedule(CARD, "FIGMA MONTHLY", repeat_monthly(17), -90, 0, "7372"),
    Schedule(CARD, "GOOGLE ADS {number}", repeat_weekly(THURSDAY), -620, 0.3, "7311"),
    Schedule(CARD, "UPWORK ESCROW", repeat_randomly(2), -940, 0.5),
    Schedule(CARD, "UNITED AIRLINES {number}", repeat_randomly(0.8), -480, 0.5, "3000"),
    Schedule(CARD, "UBER *TRIP", repeat_randomly(5), -28, 0.6, "4121"),
    Schedule(CARD, "TST* CORNER NOODLE BAR", repeat_randomly(4), -96, 0.5, "5812"),
]

build_accounts = Business(
    accounts=ACCOUNTS,
    schedules=SCHEDULES,
    runway_months=Decimal("16.34"),
    card_payment_description="CREDIT CARD AUTOPAY",
    card_credit_description="PAYMENT RECEIVED - THANK YOU",
).build_accounts
