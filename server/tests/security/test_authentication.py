from collections import defaultdict
from uuid import uuid4

import jwt
import pytest
from fastapi import WebSocketDisconnect

from cashvane.auth.sessions import TOKEN_ALGORITHM
from tests.security.examples import build_example
from tests.security.operations import PRIVATE_OPERATIONS, parametrize_operations

# Valid in form, so that a 422 cannot take the place of the 401.
UNKNOWN_REFERENCES = defaultdict(
    lambda: str(uuid4()), item_key=f"{'0' * 16}-1", transaction_ids=[str(uuid4())]
)


def sign_with_another_key(token):
    claims = jwt.decode(token, options={"verify_signature": False})
    return jwt.encode(claims, jwt.Key.load(uuid4().hex, TOKEN_ALGORITHM))


def remove_signature(token):
    header = jwt.utils.base64url_encode(b'{"alg":"none","typ":"JWT"}').decode()
    return f"{header}.{token.split('.')[1]}."


parametrize_forgeries = pytest.mark.parametrize(
    "forge_token",
    [
        sign_with_another_key,
        remove_signature,
        pytest.param(lambda token: token[:-4], id="truncate"),
        pytest.param(lambda token: f"{token}é", id="append_non_ascii"),
    ],
)


@parametrize_operations(PRIVATE_OPERATIONS)
def test_anonymous_caller_is_refused(client, operation):
    response = operation.send_request(client, build_example(operation, UNKNOWN_REFERENCES))

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


@parametrize_forgeries
def test_forged_token_is_refused(client, owner, forge_token):
    headers = {"Authorization": f"Bearer {forge_token(owner.token)}".encode()}

    assert client.get("/profile", headers=headers).status_code == 401


@parametrize_forgeries
def test_forged_token_closes_the_websocket(client, owner, forge_token):
    with client.websocket_connect("/events") as websocket:
        websocket.send_json({"token": forge_token(owner.token)})
        with pytest.raises(WebSocketDisconnect) as disconnect:
            websocket.receive_json()

    assert disconnect.value.code == 1008


def test_binary_first_message_closes_the_websocket(client):
    with client.websocket_connect("/events") as websocket:
        websocket.send_bytes(b"\x00\xff")
        with pytest.raises(WebSocketDisconnect) as disconnect:
            websocket.receive_json()

    assert disconnect.value.code == 1008
