from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect

from cashvane.events.schemas import Resource


@contextmanager
def subscribe_to_events(owner):
    with owner.client.websocket_connect("/events") as websocket:
        websocket.send_json({"token": owner.token})
        websocket.receive_json()
        yield websocket


def test_first_event_names_every_resource(owner, client):
    with client.websocket_connect("/events") as websocket:
        websocket.send_json({"token": owner.token})
        assert websocket.receive_json() == {"resources": list(Resource)}


def test_edit_sends_an_event(owner):
    transaction = owner.add_transaction()
    with subscribe_to_events(owner) as websocket:
        owner.edit_transaction(transaction.id, note="lunch")
        assert websocket.receive_json() == {"resources": ["transactions"]}


def test_events_of_another_user_are_not_sent(owner, other_owner):
    with subscribe_to_events(owner) as websocket:
        other_owner.add_transaction()
        owner.patch("/profile", json={"language": "zh-Hans"})
        assert websocket.receive_json() == {"resources": ["profile"]}


@pytest.mark.parametrize("message", ['{"token": "invalid"}', "{}", "not JSON"])
def test_invalid_first_message_closes_the_socket(client, message):
    with client.websocket_connect("/events") as websocket:
        websocket.send_text(message)
        with pytest.raises(WebSocketDisconnect) as disconnect:
            websocket.receive_json()
    assert disconnect.value.code == 1008


def test_revoked_session_receives_no_further_event(owner):
    with subscribe_to_events(owner) as websocket:
        owner.post("/auth/sign-out")
        owner.add_transaction()
        with pytest.raises(WebSocketDisconnect):
            websocket.receive_json()
