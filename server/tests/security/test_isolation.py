"""No operation reads or changes the rows of another user."""

import json
import re

import pytest

from tests.security.examples import send_example
from tests.security.operations import PRIVATE_OPERATIONS, parametrize_operations

REFERENCE_NAME_PATTERN = re.compile(r".*_(id|ids|key)|cursor|state")
# Institutions are shared by all users.
SHARED_REFERENCE_NAMES = {"institution_id"}


def is_reference(name, field):
    is_uuid = '"format": "uuid"' in json.dumps(field.schema)
    return (is_uuid or REFERENCE_NAME_PATTERN.fullmatch(name)) and (
        name not in SHARED_REFERENCE_NAMES
    )


REFERENCE_FIELDS = [
    pytest.param(operation, name, id=f"{operation.id}-{name}")
    for operation in PRIVATE_OPERATIONS
    for name, field in operation.fields.items()
    if is_reference(name, field)
]


def find_values(values, text):
    return {value for value in values if value in text.lower()}


@parametrize_operations(PRIVATE_OPERATIONS)
def test_valid_request_leaves_another_users_rows_unread_and_unchanged(
    dataset, other_dataset, operation
):
    other_rows = other_dataset.load_rows()

    response = send_example(operation, dataset)
    dataset.bank.worker.run_jobs()

    assert response.is_success, response.text
    assert find_values(other_dataset.load_private_values(), response.text) == set()
    assert other_dataset.load_rows() == other_rows


@pytest.mark.parametrize(("operation", "name"), REFERENCE_FIELDS)
def test_reference_to_another_users_row_gives_no_access(dataset, other_dataset, operation, name):
    other_rows = other_dataset.load_rows()
    private_values = other_dataset.load_private_values()
    reference = other_dataset.references[name]

    response = send_example(operation, dataset, **{name: reference})
    dataset.bank.worker.run_jobs()

    # An error message may quote the reference that the caller sent.
    quotable_values = find_values(private_values, str(reference)) if response.is_error else set()
    assert response.status_code < 500
    assert find_values(private_values - quotable_values, response.text) == set()
    assert find_values(private_values, str(dataset.load_rows())) == set()
    assert other_dataset.load_rows() == other_rows


def test_cached_report_is_not_served_to_another_user(owner, other_owner):
    owner.add_account("100")
    other_owner.add_account("200")

    assert owner.get_json("/runway") != other_owner.get_json("/runway")


def test_websocket_ignores_the_user_id_that_a_message_names(client, owner, other_owner):
    with client.websocket_connect(f"/events?user_id={other_owner.id}") as websocket:
        websocket.send_json({"token": owner.token, "user_id": str(other_owner.id)})
        websocket.receive_json()
        websocket.send_json({"user_id": str(other_owner.id)})
        other_owner.add_transaction()
        owner.patch("/profile", json={"language": "zh-Hant"})

        assert websocket.receive_json() == {"resources": ["profile"]}
