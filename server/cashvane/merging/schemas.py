from uuid import UUID

from pydantic import Field

from cashvane.fields import RequestModel


class AccountMerge(RequestModel):
    target_account_id: UUID = Field(
        description="A connected account of the same currency and kind."
    )
