"""The demo login. Its data arrives through the API and the bank sync, like any owner's."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import UTC, datetime
from itertools import islice
from uuid import UUID, uuid4

import httpx2

from cashvane.connections.models import ConnectionStatus
from cashvane.transactions.schemas import (
    MAX_EDIT_ROW_COUNT,
    MAX_PAGE_SIZE,
    TransactionPage,
    TransactionResponse,
)
from dev.api_client import get_accounts, link_login, sign_in, wait_for_syncs
from dev.fake_bank.built_in_logins import BUILT_IN_LOGINS
from dev.fake_bank.client import FakeBankClient
from dev.processes import StackError

DEMO_EMAIL = "demo@example.com"
BANK_LOGIN_ID = "restaurant"
UNREVIEWED_COUNT = 24


def seed_demo_login(api_url: str, bank_url: str) -> None:
    """Create the demo restaurant, or only refresh it if an earlier run created it."""
    with sign_in(api_url, DEMO_EMAIL) as api, FakeBankClient(bank_url) as bank:
        if not api.get("/profile").is_success:
            profile = {
                "business_name": BUILT_IN_LOGINS[BANK_LOGIN_ID].name,
                "business_type": "hospitality",
            }
            api.put("/profile", json=profile).raise_for_status()
        if get_accounts(api).connections:
            api.post("/connections/refresh").raise_for_status()
            return
        link_login(api, bank.get_login(BANK_LOGIN_ID))
        (connection,) = wait_for_syncs(api).connections
        if connection.status is not ConnectionStatus.ACTIVE:
            raise StackError(f"The demo login's first sync ended in status {connection.status}.")
        _review_older_transactions(api)


def _review_older_transactions(api: httpx2.Client) -> None:
    """Accept the suggestion of every unreviewed transaction but the newest."""
    ids_by_category: dict[UUID | None, list[str]] = defaultdict(list)
    for transaction in islice(_iterate_unreviewed_transactions(api), UNREVIEWED_COUNT, None):
        category_id = transaction.category_id or transaction.suggested_category_id
        ids_by_category[category_id].append(str(transaction.id))
    for category_id, transaction_ids in ids_by_category.items():
        for start_index in range(0, len(transaction_ids), MAX_EDIT_ROW_COUNT):
            edit = {
                "client_id": str(uuid4()),
                "updated_at": datetime.now(UTC).isoformat(),
                "transaction_ids": transaction_ids[start_index : start_index + MAX_EDIT_ROW_COUNT],
                "category_id": str(category_id) if category_id else None,
                "review_state": "reviewed",
            }
            api.post("/transactions/edits", json=edit).raise_for_status()


def _iterate_unreviewed_transactions(api: httpx2.Client) -> Iterator[TransactionResponse]:
    query = {"review": "unreviewed", "limit": str(MAX_PAGE_SIZE)}
    while True:
        response = api.get("/transactions", params=query).raise_for_status()
        page = TransactionPage.model_validate_json(response.content)
        yield from page.items
        if page.next_cursor is None:
            return
        query["cursor"] = page.next_cursor
