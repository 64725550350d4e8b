from uuid import UUID

from fastapi import APIRouter

from cashvane.dependencies import AppRuntime, CurrentProfile, DatabaseSession
from cashvane.rules import service
from cashvane.rules.schemas import RuleList, RuleResponse, RuleUpdate

router = APIRouter(prefix="/rules", tags=["rules"])


@router.get("")
def list_rules(profile: CurrentProfile, session: DatabaseSession) -> RuleList:
    rules = service.list_rules(session, profile.user_id)
    return RuleList(items=[RuleResponse.model_validate(rule) for rule in rules])


@router.patch("/{rule_id}")
def update_rule(
    rule_id: UUID,
    body: RuleUpdate,
    profile: CurrentProfile,
    session: DatabaseSession,
    runtime: AppRuntime,
) -> RuleResponse:
    rule = service.update_rule(session, runtime.classifier, profile, rule_id, body.category_id)
    return RuleResponse.model_validate(rule)


@router.delete("/{rule_id}", status_code=204)
def delete_rule(
    rule_id: UUID, profile: CurrentProfile, session: DatabaseSession, runtime: AppRuntime
) -> None:
    service.delete_rule(session, runtime.classifier, profile, rule_id)
