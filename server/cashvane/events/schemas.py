from enum import StrEnum

from pydantic import BaseModel


class Resource(StrEnum):
    PROFILE = "profile"
    ACCOUNTS = "accounts"
    TRANSACTIONS = "transactions"
    CATEGORIES = "categories"
    RULES = "rules"
    PLANNING = "planning"


class EventAuthentication(BaseModel):
    """The first message from the client."""

    token: str


class ChangeEvent(BaseModel):
    """Every message from the server: the resources to refetch."""

    resources: list[Resource]
