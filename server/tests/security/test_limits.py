import pytest

from cashvane.app import MAX_BODY_BYTES
from cashvane.statements.router import MAX_UPLOAD_BYTES
from cashvane.transactions.schemas import MAX_PAGE_SIZE
from tests.security.operations import (
    FORM_TYPE,
    JSON_TYPE,
    OPERATIONS,
    parametrize_operations,
)

BODY_OPERATIONS = [operation for operation in OPERATIONS if operation.has_body]
FORM_PREFIX = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'


@pytest.mark.parametrize("is_chunked", [False, True], ids=["content_length", "chunked"])
@parametrize_operations(BODY_OPERATIONS)
def test_body_over_the_limit_is_refused(client, operation, is_chunked):
    if any(field.location == FORM_TYPE for field in operation.fields.values()):
        content_type, body = f"{FORM_TYPE}; boundary=x", FORM_PREFIX + b" " * MAX_UPLOAD_BYTES
    else:
        content_type, body = JSON_TYPE, b" " * (MAX_BODY_BYTES + 1)

    response = client.request(
        operation.method,
        operation.path,
        headers={"Content-Type": content_type},
        content=iter([body]) if is_chunked else body,
    )

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


def test_every_list_and_page_size_in_a_request_states_its_maximum():
    unbounded_fields = [
        (operation.id, name)
        for operation in OPERATIONS
        for name, field in operation.fields.items()
        for schema in field.schema.get("anyOf", [field.schema])
        if (schema.get("type") == "array" and "maxItems" not in schema)
        or (name == "limit" and "maximum" not in schema)
    ]

    assert unbounded_fields == []


def test_page_size_over_the_limit_is_refused(owner):
    assert owner.get("/transactions", params={"limit": MAX_PAGE_SIZE + 1}).status_code == 422
