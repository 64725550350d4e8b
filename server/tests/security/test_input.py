"""No input makes an operation fail with a 5xx status, or stores a value that breaks a read."""

import pytest
from hypothesis import Phase, given, settings
from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

from tests.security.examples import send_example
from tests.security.operations import OPERATIONS, parametrize_operations

INPUT_OPERATIONS = [operation for operation in OPERATIONS if operation.fields]
READ_OPERATIONS = [
    operation for operation in OPERATIONS if operation.method == "GET" and "{" not in operation.path
]
BOUNDARY_VALUES = [
    *("", "a\x00b", "\ud800", "%_\\'\"", "x" * 5_000, "x=\x00", "\ud800=\ud800"),
    *(-1, 2**63, 10**400, float("nan"), "1e999999999", "-999999999999.99", "NaN"),
    *("0001-01-01", "9999-12-31", "1900-01", "2199-12"),
    *("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"),
    *(None, [None], {"\ud800": 1}),
]


@pytest.fixture(autouse=True)
def disable_sign_in_limits(runtime):
    runtime.settings.sign_in_hourly_limit_per_address = 1_000_000
    runtime.settings.sign_in_hourly_limit_per_client = 1_000_000


def assert_reads_succeed(dataset):
    for operation in READ_OPERATIONS:
        assert send_example(operation, dataset).is_success, operation.id


@parametrize_operations(INPUT_OPERATIONS)
def test_boundary_values_give_no_server_error(dataset, operation):
    for name in operation.fields:
        for value in BOUNDARY_VALUES:
            response = send_example(operation, dataset, **{name: value})
            assert response.status_code < 500, (name, value)

    assert_reads_succeed(dataset)


@parametrize_operations(INPUT_OPERATIONS)
def test_values_generated_from_the_schema_give_no_server_error(dataset, operation):
    strategies = {
        name: from_schema(field.schema, custom_formats={"uuid": st.uuids().map(str)})
        for name, field in operation.fields.items()
    }

    # Requests change the dataset, so a failing example cannot be replayed to shrink it.
    @settings(max_examples=25, phases=[Phase.generate])
    @given(st.fixed_dictionaries({}, optional=strategies))
    def check_request(overrides):
        assert send_example(operation, dataset, **overrides).status_code < 500

    check_request()
    assert_reads_succeed(dataset)


@parametrize_operations([operation for operation in OPERATIONS if operation.has_body])
def test_malformed_body_is_a_client_error(owner, operation):
    bodies = [b"", b"{", b"\xff\xfe\x00", b"[" * 50_000, b"9" * 50_000, b"null", b"--x\r\n\x00"]
    content_types = ["application/json", "multipart/form-data; boundary=x", "text/plain"]
    for body in bodies:
        for content_type in content_types:
            headers = {"Authorization": f"Bearer {owner.token}", "Content-Type": content_type}
            response = owner.client.request(
                operation.method, operation.path, headers=headers, content=body
            )
            assert response.is_client_error, (body[:10], content_type)


@pytest.mark.parametrize("local_part", ["=?utf-8?q?owner?=", "=?utf-8?q?a=0D=0Ab?="])
def test_email_address_with_an_encoded_word_is_refused(client, local_part):
    response = client.post("/auth/code", json={"email": f"{local_part}@example.com"})

    assert response.status_code == 422
