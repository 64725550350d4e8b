from datetime import datetime


def is_latest_write(edited_at: datetime, field_edited_at: datetime | None) -> bool:
    """Return whether an edit at `edited_at` wins over the owner's last edit of the same field."""
    return field_edited_at is None or edited_at >= field_edited_at
