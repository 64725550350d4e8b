"""The OAuth clients that the fake bank knows, and the institutions file that names them."""

import json
from dataclasses import dataclass
from pathlib import Path

REDIRECT_URI = "cashvane://bank-link"
CLIENT_SECRET = "fake-bank-client-secret"


@dataclass(frozen=True)
class FakeInstitution:
    """Every login works at every institution. `id` is also the OAuth client id."""

    id: str
    name: str
    fdx_version: str


INSTITUTIONS = (
    FakeInstitution("fake-bank", "Harbor Bank", "v6"),
    FakeInstitution("second-bank", "Summit Credit Union", "v5"),
)
INSTITUTIONS_BY_ID = {institution.id: institution for institution in INSTITUTIONS}


def build_institution_entry(bank_url: str, institution: FakeInstitution) -> dict[str, str]:
    return {
        "id": institution.id,
        "name": institution.name,
        "api_url": f"{bank_url}/fdx/{institution.fdx_version}",
        "authorization_url": f"{bank_url}/oauth/authorize",
        "token_url": f"{bank_url}/oauth/token",
        "revocation_url": f"{bank_url}/oauth/revoke",
        "client_id": institution.id,
        "client_secret": CLIENT_SECRET,
    }


def write_institutions_file(path: Path, bank_url: str, institution_count: int) -> None:
    entries = [
        build_institution_entry(bank_url, institution)
        for institution in INSTITUTIONS[:institution_count]
    ]
    path.write_text(json.dumps(entries, indent=2), encoding="utf-8")
