"""The logins that the consent page offers."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, datetime

from dev.fake_bank.businesses import acceptance, cafe, restaurant, startup
from dev.fake_bank.schemas import FakeAccount


@dataclass(frozen=True)
class BuiltInLogin:
    name: str
    summary: str
    build_accounts: Callable[[date], list[FakeAccount]]


BUILT_IN_LOGINS = {
    "restaurant": BuiltInLogin(
        "Juniper Kitchen", "Restaurant: checking, savings, two cards", restaurant.build_accounts
    ),
    "startup": BuiltInLogin("Lumen Labs", "Startup with one funding round", startup.build_accounts),
    "cafe": BuiltInLogin("山嵐咖啡", "Café in Taipei, in TWD", cafe.build_accounts),
    "acceptance": BuiltInLogin(
        "Acceptance bank", "One checking account, 40 transactions", acceptance.build_accounts
    ),
}


def get_local_date() -> date:
    return datetime.now().astimezone().date()
