from uuid import UUID

from cashvane.fields import RequestModel, ResponseModel


class RuleResponse(ResponseModel):
    id: UUID
    merchant_name: str
    category_id: UUID


class RuleList(ResponseModel):
    items: list[RuleResponse]


class RuleUpdate(RequestModel):
    category_id: UUID
