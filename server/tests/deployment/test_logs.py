"""The output of the production processes, on successful and on failing paths."""

import json
from contextlib import contextmanager
from datetime import UTC, datetime
from uuid import uuid4

import psycopg
from cryptography.fernet import Fernet

from dev.api_client import link_login, wait_for_syncs
from dev.fake_bank.institutions import CLIENT_SECRET
from dev.fake_bank.schemas import Faults
from tests.fixtures.network import connect_to_events
from tests.fixtures.sync import build_checking, build_transaction
from tests.statements.uploading import NEW_ACCOUNT, create_csv

# Part of the email address, the business name, each description, the note and the search text.
PRIVATE_TEXT = "quillwort"
AMOUNT = "4817.23"
EMAIL = f"{PRIVATE_TEXT}@example.com"


@contextmanager
def reject_transaction_writes(database_url):
    """PostgreSQL quotes the whole row in the error message of a failed check."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute("ALTER TABLE transactions ADD CONSTRAINT fault CHECK (false) NOT VALID")
        try:
            yield
        finally:
            connection.execute("ALTER TABLE transactions DROP CONSTRAINT fault")


def load_bank_tokens(environment, connection_id):
    query = "SELECT provider_item_ref FROM connections WHERE id = %s"
    with psycopg.connect(environment["DATABASE_URL"]) as connection:
        [encrypted_tokens] = connection.execute(query, [connection_id]).fetchone()
    tokens = json.loads(Fernet(environment["TOKEN_ENCRYPTION_KEY"]).decrypt(encrypted_tokens))
    return [encrypted_tokens, tokens["access_token"], tokens["refresh_token"]]


def build_private_transaction(reference):
    return build_transaction(reference, f"-{AMOUNT}", str(datetime.now(UTC).date()), PRIVATE_TEXT)


def run_writes(api, login):
    """Import a row, edit one and sync one. Return the two statuses and the connection's."""
    statement = create_csv(f"2026-06-13,{PRIVATE_TEXT} {uuid4().hex},-{AMOUNT}")
    imported = api.post(
        "/statements/import",
        files={"file": (f"{PRIVATE_TEXT}.csv", statement)},
        data=NEW_ACCOUNT | {"balance": AMOUNT},
    )
    rows = api.get("/transactions", params={"search": PRIVATE_TEXT}).json()["items"]
    edit = {"client_id": str(uuid4()), "updated_at": str(datetime.now(UTC)), "note": PRIVATE_TEXT}
    edited = api.patch(f"/transactions/{rows[0]['id']}", json=edit)
    login.put_transactions("checking", [build_private_transaction(uuid4().hex)])
    return imported.status_code, edited.status_code, run_sync(api)


def run_sync(api):
    api.post("/connections/refresh").raise_for_status()
    return wait_for_syncs(api).connections[0].status


def test_logs_hold_no_description_amount_email_code_or_token(production, fake_bank):
    environment = production.environment
    login = fake_bank.create_login(
        [build_checking(build_private_transaction("t1"), balance=AMOUNT)]
    )
    with production.sign_in(EMAIL) as api, connect_to_events(production.api_url) as websocket:
        token = api.headers["Authorization"].removeprefix("Bearer ")
        private_values = [PRIVATE_TEXT, AMOUNT, token, production.inbox.get_latest_code()]
        websocket.send(json.dumps({"token": token}))
        api.put("/profile", json={"business_name": PRIVATE_TEXT, "business_type": "general"})
        link_login(api, login)
        private_values += load_bank_tokens(environment, wait_for_syncs(api).connections[0].id)
        assert run_writes(api, login) == (200, 200, "active")
        with reject_transaction_writes(environment["DATABASE_URL"]):
            assert run_writes(api, login) == (500, 500, "error")
        login.set_faults(Faults(malformed=True))
        assert run_sync(api) == "error"
        production.inbox.reply = f"550 <{EMAIL}> is unknown"
        assert api.post("/auth/code", json={"email": EMAIL}).status_code == 503
        production.inbox.reply = "250 OK"
        api.delete("/account").raise_for_status()

    logs = production.log_file.read_text().lower()
    private_values += [
        CLIENT_SECRET,
        environment["SECRET_KEY"],
        environment["TOKEN_ENCRYPTION_KEY"],
    ]
    for event in ("request_completed", "sync_stored", "sync_failed", "job_failed", "mail_failed"):
        assert event in logs
    assert [value for value in private_values if value.lower() in logs] == []
