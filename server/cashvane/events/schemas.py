from enum import StrEnum

from pydantic import BaseModel


class Resource(StrEnum):
    PROFILE = "profile"
    ACCOUNTS = "accounts"
    TRANSACTIONS = "transactions"
    CATEGORIES = "categories"
    RULES = "rules"
    PLANNING = "planning"
    # The worker has stored a new forecast, following a change of one of FORECAST_INPUTS.
    FORECAST = "forecast"


FORECAST_INPUTS = {Resource.PROFILE, Resource.ACCOUNTS, Resource.TRANSACTIONS, Resource.PLANNING}


class EventAuthentication(BaseModel):
    """The first message from the client."""

    token: str


class ChangeEvent(BaseModel):
    """Every message from the server: the resources to refetch."""

    resources: list[Resource]
