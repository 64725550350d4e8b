from uuid import UUID

from cashvane.settings import Settings


def get_event_channel(settings: Settings, user_id: UUID) -> str:
    return f"{settings.redis_key_prefix}events:{user_id}"
