"""A valid request for each operation. A new required field needs a value here."""

from uuid import uuid4

STATEMENT = "Date,Description,Amount\n2026-06-01,RENT,-900.00\n2026-06-13,PAYOUT,1200.00"


def build_example(operation, references):
    """Return the values of a request that succeeds for the user whose rows `references` names."""
    edit = {"client_id": str(uuid4()), "updated_at": "2026-06-15T12:00:00Z", "note": "Checked"}
    planned_item = {"label": "Oven", "month": "2026-09", "amount": "-4000"}
    upload = {"file": STATEMENT, "account_type": "checking"}
    values_by_operation = {
        "request_code": {"email": "visitor@example.com"},
        "verify_code": {"email": "visitor@example.com", "code": "000000"},
        "save_profile": {"business_name": "Renamed", "business_type": "hospitality"},
        "update_profile": {"business_type": "hospitality"},
        "create_link_session": {"institution_id": "fake-bank"},
        "create_connection": {"state": references["state"], "code": references["code"]},
        "preview_statement": upload,
        "import_statement": upload | {"account_name": "Main", "currency": "USD", "balance": "10"},
        "merge_account": {"target_account_id": references["target_account_id"]},
        "edit_transaction": edit,
        "edit_transactions": edit | {"transaction_ids": references["transaction_ids"]},
        "create_category": {"name": "Linen", "kind": "expense"},
        "update_category": {"name": "Laundry"},
        "merge_category": {"target_id": references["target_id"]},
        "update_rule": {"category_id": references["category_id"]},
        "create_planned_item": planned_item,
        "update_planned_item": planned_item,
    }
    path_values = {
        name: references[name]
        for name, field in operation.fields.items()
        if field.location == "path"
    }
    return path_values | values_by_operation.get(operation.id, {})


def send_example(operation, dataset, **overrides):
    values = build_example(operation, dataset.references) | overrides
    return operation.send_request(dataset.owner.client, values, dataset.owner.token)
