from cashvane.jobs import JobName


def test_refresh_shows_syncing_before_the_worker_starts(connect_bank):
    bank = connect_bank()

    bank.request_refresh()

    assert bank.get_status() == "syncing"


def test_repeated_refresh_requests_collapse_into_one_job(owner, connect_bank, worker):
    bank = connect_bank()

    bank.request_refresh()
    bank.request_refresh()
    owner.post("/connections/refresh").raise_for_status()

    assert worker.take_jobs() == [(JobName.SYNC_CONNECTION, [bank.connection_id])]


def test_refreshing_one_connection_leaves_the_others(connect_bank):
    refreshed, other = connect_bank(), connect_bank(institution_id="second-bank")

    refreshed.request_refresh()

    assert other.get_status() == "active"


def test_refreshing_all_covers_only_the_callers_connections(owner, other_owner, connect_bank):
    banks = [
        connect_bank(),
        connect_bank(institution_id="second-bank"),
        connect_bank(owner=other_owner),
    ]

    owner.post("/connections/refresh").raise_for_status()

    assert [bank.get_status() for bank in banks] == ["syncing", "syncing", "active"]


def test_refresh_leaves_a_connection_that_needs_reauthentication(connect_bank, worker):
    bank = connect_bank()
    bank.expire_consent()

    bank.request_refresh()

    assert bank.get_status() == "needs_reauth"
    assert worker.take_jobs() == []


def test_refreshing_another_users_connection_is_not_found(connect_bank, other_owner):
    bank = connect_bank()

    assert other_owner.post(f"/connections/{bank.connection_id}/refresh").status_code == 404
    assert bank.get_status() == "active"
