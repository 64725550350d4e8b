"""Decides which connection a newly linked login belongs to."""

from collections import Counter
from collections.abc import Iterable, Sequence

from sqlmodel import Session

from cashvane.accounts.models import Account
from cashvane.connections.models import Connection, ConnectionStatus
from cashvane.connections.revocations import queue_revocation
from cashvane.runtime import Runtime
from cashvane.sync.status import mark_needs_reauth


def resolve_login(
    session: Session,
    runtime: Runtime,
    connection: Connection,
    stored_accounts: Sequence[Account],
    listed_accounts: Iterable[Account],
) -> Connection:
    """Return the connection that owns the login whose tokens `connection` holds.

    `stored_accounts` are the user's accounts at the institution, and `listed_accounts` those that
    the login lists. If the owner is another connection, the tokens move to it.
    """
    match_counts = Counter(account.connection_id for account in listed_accounts)
    has_accounts = any(account.connection_id == connection.id for account in stored_accounts)
    if connection.id in match_counts or not (match_counts or has_accounts):
        return connection

    if match_counts:
        [(target_id, _)] = match_counts.most_common(1)
        target = session.get_one(Connection, target_id, with_for_update=True)
        if target.status != ConnectionStatus.NEEDS_REAUTH:
            queue_revocation(session, runtime, target.institution_id, target.provider_item_ref)
        target.provider_item_ref = connection.provider_item_ref
        target.status = ConnectionStatus.SYNCING
    else:
        target = Connection(
            user_id=connection.user_id,
            institution_id=connection.institution_id,
            institution_name=connection.institution_name,
            provider_item_ref=connection.provider_item_ref,
            status=ConnectionStatus.SYNCING,
            created_at=runtime.clock(),
        )
        session.add(target)
    target.attempt_count = connection.attempt_count

    if has_accounts:
        # Reconnect was completed with a different login, so this connection still needs its own.
        connection.provider_item_ref = None
        mark_needs_reauth(connection)
    else:
        session.delete(connection)
    session.flush()
    return target
