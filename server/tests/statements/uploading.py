"""Helpers that upload statements through the API."""

NEW_ACCOUNT = {"account_type": "checking", "account_name": "Main", "currency": "USD"}


def create_csv(*rows, header="Date,Description,Amount"):
    return "\n".join([header, *rows])


def upload_file(owner, action, content, **fields):
    if isinstance(content, str):
        content = content.encode()
    return owner.post(f"/statements/{action}", files={"file": ("statement", content)}, data=fields)


def preview_file(owner, content, **fields):
    return upload_file(owner, "preview", content, **fields).raise_for_status().json()


def import_file(owner, content, account_id, **fields):
    response = upload_file(owner, "import", content, account_id=account_id, **fields)
    return response.raise_for_status().json()


def import_new_account(owner, content, **fields):
    """Import into a new account with a balance of 1,000 unless `fields` differ; return its id."""
    fields = NEW_ACCOUNT | {"balance": "1000"} | fields
    fields = {name: value for name, value in fields.items() if value is not None}
    return upload_file(owner, "import", content, **fields).raise_for_status().json()["account_id"]


def list_imported_accounts(owner):
    return owner.get_json("/accounts")["imported_accounts"]


def list_amounts(owner):
    return sorted(row["amount"] for row in owner.list_transactions())
