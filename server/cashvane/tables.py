"""Imports every table, so that `metadata` is complete."""

from importlib import import_module

from sqlmodel import SQLModel

DOMAINS_WITH_TABLES = (
    "accounts",
    "auth",
    "categories",
    "connections",
    "forecast",
    "ingestion",
    "merging",
    "planning",
    "profiles",
    "transactions",
)

for domain in DOMAINS_WITH_TABLES:
    import_module(f"cashvane.{domain}.models")

metadata = SQLModel.metadata
