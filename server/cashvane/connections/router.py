from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.security import HTTPAuthorizationCredentials

from cashvane.connections import linking, service
from cashvane.connections.schemas import (
    ConnectionCreate,
    ConnectionResponse,
    Institution,
    InstitutionList,
    LinkSessionCreate,
    LinkSessionResponse,
)
from cashvane.dependencies import (
    AppRuntime,
    CurrentProfile,
    CurrentUser,
    DatabaseSession,
    bearer_scheme,
    get_caller,
)
from cashvane.unit_of_work import open_session

router = APIRouter(tags=["connections"])


@router.get("/institutions")
def list_institutions(_: CurrentUser, runtime: AppRuntime) -> InstitutionList:
    institutions = [
        Institution(id=link.institution_id, name=link.institution_name)
        for link in runtime.bank_links.values()
    ]
    return InstitutionList(institutions=institutions)


@router.post("/link-sessions", status_code=201)
def create_link_session(
    body: LinkSessionCreate, profile: CurrentProfile, session: DatabaseSession, runtime: AppRuntime
) -> LinkSessionResponse:
    authorization_url = linking.create_link_session(
        session, runtime, profile.user_id, body.institution_id, body.connection_id
    )
    return LinkSessionResponse(
        authorization_url=authorization_url, redirect_uri=runtime.settings.link_redirect_uri
    )


@router.post("/connections", status_code=201)
def create_connection(
    body: ConnectionCreate,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    runtime: AppRuntime,
) -> ConnectionResponse:
    """Complete a link session and start the first sync."""
    # Two short transactions instead of DatabaseSession: the state is spent even when the exchange
    # fails, and no database connection is held while the bank replies.
    with open_session(runtime) as session:
        user = get_caller(credentials, session, runtime).user
        link_session = linking.consume_link_session(session, runtime, user.id, body.state)
    tokens = linking.exchange_code(runtime, link_session, body.code)
    with open_session(runtime) as session:
        connection = linking.store_link(session, runtime, link_session, tokens)
    if connection is None:
        raise linking.LinkSessionExpiredError
    return ConnectionResponse.model_validate(connection)


@router.post("/connections/refresh", status_code=204)
def refresh_connections(
    profile: CurrentProfile, session: DatabaseSession, runtime: AppRuntime
) -> None:
    """Start a sync of every connection that is neither syncing nor waiting for Reconnect."""
    service.refresh_connections(session, runtime, profile.user_id)


@router.post("/connections/{connection_id}/refresh", status_code=204)
def refresh_connection(
    connection_id: UUID, profile: CurrentProfile, session: DatabaseSession, runtime: AppRuntime
) -> None:
    """Start a sync, unless the connection is syncing or waiting for Reconnect."""
    service.get_connection(session, profile.user_id, connection_id)
    service.refresh_connections(session, runtime, profile.user_id, connection_id)


@router.delete("/connections/{connection_id}", status_code=204)
def delete_connection(
    connection_id: UUID, profile: CurrentProfile, session: DatabaseSession, runtime: AppRuntime
) -> None:
    """Delete the connection with its accounts and transactions, and revoke its consent.

    Transactions from statements stay, in imported accounts.
    """
    service.delete_connection(session, runtime, profile.user_id, connection_id)
