"""Loading of the institutions file."""

from pathlib import Path

from pydantic import ConfigDict, TypeAdapter

from cashvane.bank_link.configuration import InstitutionConfiguration
from cashvane.bank_link.fdx import FdxBankLink
from cashvane.bank_link.interface import BankLink

# The input holds client secrets, and a validation error is printed at startup.
INSTITUTIONS_ADAPTER = TypeAdapter(
    list[InstitutionConfiguration],
    config=ConfigDict(title="institutions file", hide_input_in_errors=True),
)


def load_bank_links(institutions_file: Path, redirect_uri: str) -> dict[str, BankLink]:
    """Return a `BankLink` for each entry of the JSON array, keyed by id, in the file's order."""
    bank_links: dict[str, BankLink] = {}
    for institution in INSTITUTIONS_ADAPTER.validate_json(institutions_file.read_bytes()):
        if institution.id in bank_links:
            raise ValueError(f"{institutions_file} repeats the institution id {institution.id!r}")
        bank_links[institution.id] = FdxBankLink(institution, redirect_uri)
    return bank_links
