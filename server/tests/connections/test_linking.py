from uuid import uuid4

from cashvane.connections.models import LinkSession
from cashvane.jobs import JobName
from dev.fake_bank.schemas import Faults
from tests.fixtures.sync import load_table


def get_error(response):
    return response.status_code, response.json()["code"]


def test_institutions_are_listed_by_id_and_name(owner):
    assert owner.get_json("/institutions")["institutions"] == [
        {"id": "fake-bank", "name": "Harbor Bank"},
        {"id": "second-bank", "name": "Summit Credit Union"},
    ]


def test_link_session_for_an_unknown_institution_is_not_found(owner):
    response = owner.post("/link-sessions", json={"institution_id": "unknown"})

    assert get_error(response) == (404, "not_found")


def test_link_session_for_an_unknown_connection_is_not_found(owner):
    body = {"institution_id": "fake-bank", "connection_id": str(uuid4())}

    assert get_error(owner.post("/link-sessions", json=body)) == (404, "not_found")


def test_link_session_for_another_users_connection_is_not_found(connect_bank, other_owner):
    body = {"institution_id": "fake-bank", "connection_id": connect_bank().connection_id}

    assert get_error(other_owner.post("/link-sessions", json=body)) == (404, "not_found")


def test_reconnect_at_another_institution_is_refused(owner, connect_bank):
    body = {"institution_id": "second-bank", "connection_id": connect_bank().connection_id}

    assert get_error(owner.post("/link-sessions", json=body)) == (422, "invalid_request")


def test_abandoned_link_creates_no_connection(owner, create_bank):
    create_bank().authorize()

    assert owner.get_json("/accounts")["connections"] == []


def test_completed_link_is_linking_and_enqueues_its_first_sync(create_bank, worker):
    connection = create_bank().create_connection()

    assert connection["status"] == "linking"
    assert worker.take_jobs() == [(JobName.SYNC_CONNECTION, [connection["id"]])]


def test_state_is_single_use(owner, create_bank):
    body = create_bank().authorize()
    owner.post("/connections", json=body).raise_for_status()

    assert get_error(owner.post("/connections", json=body)) == (400, "link_session_expired")


def test_state_expires(owner, create_bank, clock):
    body = create_bank().authorize()
    clock.advance(minutes=31)

    assert get_error(owner.post("/connections", json=body)) == (400, "link_session_expired")


def test_state_is_bound_to_its_user(owner, other_owner, create_bank):
    body = create_bank().authorize()

    assert get_error(other_owner.post("/connections", json=body)) == (400, "link_session_expired")
    assert owner.post("/connections", json=body).status_code == 201


def test_anonymous_caller_cannot_complete_a_link(client, create_bank):
    response = client.post("/connections", json=create_bank().authorize())

    assert get_error(response) == (401, "unauthenticated")


def test_refused_code_spends_the_state(owner, create_bank):
    body = create_bank().authorize()

    refused = owner.post("/connections", json=body | {"code": "wrong"})

    assert get_error(refused) == (400, "link_rejected")
    assert get_error(owner.post("/connections", json=body)) == (400, "link_session_expired")


def test_outage_during_the_code_exchange_creates_no_connection(owner, create_bank):
    bank = create_bank()
    body = bank.authorize()
    bank.login.set_faults(Faults(outage=True))

    assert get_error(owner.post("/connections", json=body)) == (424, "bank_unavailable")
    assert owner.get_json("/accounts")["connections"] == []


def test_user_deleted_during_the_code_exchange_has_the_new_consent_revoked(
    owner, create_bank, worker, bank_links, monkeypatch
):
    bank = create_bank()
    exchange_code = bank_links["fake-bank"].exchange_code

    def delete_user_and_exchange_code(*arguments):
        owner.delete("/account").raise_for_status()
        return exchange_code(*arguments)

    monkeypatch.setattr(bank_links["fake-bank"], "exchange_code", delete_user_and_exchange_code)

    response = owner.post("/connections", json=bank.authorize())
    worker.run_jobs()

    assert response.status_code == 400
    assert bank.login.get_status().active_consent_count == 0


def test_cleanup_deletes_only_expired_link_sessions(create_bank, worker, runtime, clock):
    bank = create_bank()
    bank.authorize()
    clock.advance(minutes=31)
    current_state = bank.authorize()["state"]

    worker.celery.tasks[JobName.DELETE_EXPIRED_ROWS]()

    assert [row.state for row in load_table(runtime, LinkSession)] == [current_state]
