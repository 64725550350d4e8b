"""An owner on a running stack, whose bank has one transaction that is not yet synced."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

from cashvane.connections.models import ConnectionStatus
from dev.api_client import link_login, wait_for_syncs
from dev.fake_bank.schemas import Faults
from dev.processes import wait_until
from tests.fixtures.sync import build_checking, build_transaction


class StackOwner:
    def __init__(self, api, bank):
        self.api = api
        posted_date = str(datetime.now(UTC).date() - timedelta(days=3))
        profile = {"business_name": "Test business", "business_type": "general"}
        api.put("/profile", json=profile).raise_for_status()
        self.login = bank.create_login(
            [build_checking(build_transaction("t1", "-10", posted_date, "FIRST"))]
        )
        link_login(api, self.login)
        self.connection_id = wait_for_syncs(api).connections[0].id
        self.edit_note("Before the fault")
        self.login.put_transactions(
            "checking", [build_transaction("t2", "-20", posted_date, "SECOND")]
        )

    def list_transactions(self):
        return self.api.get("/transactions").raise_for_status().json()["items"]

    def edit_note(self, note):
        [transaction_id] = (
            row["id"] for row in self.list_transactions() if row["description"] == "FIRST"
        )
        edit = {"client_id": str(uuid4()), "updated_at": str(datetime.now(UTC)), "note": note}
        self.api.patch(f"/transactions/{transaction_id}", json=edit).raise_for_status()
        self.note = note

    def request_refresh(self):
        self.api.post("/connections/refresh").raise_for_status()

    def start_blocked_sync(self):
        """Start a sync that waits for the bank until `clear_bank_faults`."""
        self.login.set_faults(Faults(hang=True))
        self.request_refresh()
        wait_until(lambda: self.login.get_status().hanging_request_count > 0, "the bank request")

    def clear_bank_faults(self):
        self.login.set_faults(Faults())

    def assert_sync_completes(self):
        """The sync ends in `active` with each transaction stored once and the edit kept."""
        [connection] = wait_for_syncs(self.api).connections
        rows = sorted((row["description"], row["note"]) for row in self.list_transactions())
        assert connection.status == ConnectionStatus.ACTIVE
        assert rows == [("FIRST", self.note), ("SECOND", None)]
