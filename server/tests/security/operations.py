"""The operations of the OpenAPI file, and a request to any of them with arbitrary field values."""

import json
from dataclasses import dataclass
from urllib.parse import quote, urlencode

import pytest

from cashvane.app import create_api

JSON_TYPE = "application/json"
FORM_TYPE = "multipart/form-data"
PUBLIC_OPERATION_IDS = {"get_health", "request_code", "verify_code"}
SPECIFICATION = create_api().openapi()


@dataclass(frozen=True)
class Field:
    """`location` is `path`, `query` or the media type of the body."""

    location: str
    schema: dict


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str
    fields: dict[str, Field]

    @property
    def has_body(self):
        return any(field.location in (JSON_TYPE, FORM_TYPE) for field in self.fields.values())

    def send_request(self, client, values, token=None):
        """Send `values`, which may be invalid in any way, each in the location of its field."""

        def select_values(location):
            return {
                name: value
                for name, value in values.items()
                if self.fields[name].location == location
            }

        path_values = select_values("path").items()
        url = self.path.format(**{name: quote(encode_text(value)) for name, value in path_values})
        url += f"?{urlencode(encode_pairs(select_values('query')))}"
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        if json_values := select_values(JSON_TYPE):
            headers["Content-Type"] = JSON_TYPE
            # Unlike the client's encoder, json.dumps writes NaN and lone surrogates.
            return client.request(
                self.method, url, headers=headers, content=json.dumps(json_values)
            )
        parts = [
            (name, ("statement.csv" if name == "file" else None, content))
            for name, content in encode_pairs(select_values(FORM_TYPE))
        ]
        return client.request(self.method, url, headers=headers, files=parts)


def encode_text(value):
    text = value if isinstance(value, str) else json.dumps(value)
    return text.encode(errors="surrogatepass")


def encode_pairs(values):
    return [
        (name, encode_text(item))
        for name, value in values.items()
        for item in (value if isinstance(value, list) else [value])
        if item is not None
    ]


def resolve_references(schema):
    if isinstance(schema, list):
        return [resolve_references(item) for item in schema]
    if not isinstance(schema, dict):
        return schema
    if "$ref" in schema:
        name = schema["$ref"].rpartition("/")[2]
        return resolve_references(SPECIFICATION["components"]["schemas"][name])
    return {key: resolve_references(value) for key, value in schema.items()}


def parse_operation(path, method, definition):
    fields = {
        parameter["name"]: Field(parameter["in"], resolve_references(parameter["schema"]))
        for parameter in definition.get("parameters", [])
    }
    for media_type, content in definition.get("requestBody", {}).get("content", {}).items():
        for name, schema in resolve_references(content["schema"])["properties"].items():
            assert name not in fields, f"{path} has {name} both as a parameter and in its body."
            fields[name] = Field(media_type, schema)
    return Operation(definition["operationId"], method.upper(), path, fields)


OPERATIONS = [
    parse_operation(path, method, definition)
    for path, definitions in SPECIFICATION["paths"].items()
    for method, definition in definitions.items()
]
PRIVATE_OPERATIONS = [item for item in OPERATIONS if item.id not in PUBLIC_OPERATION_IDS]


def parametrize_operations(operations):
    return pytest.mark.parametrize("operation", operations, ids=lambda operation: operation.id)
