from datetime import UTC, date, datetime

import pytest

from cashvane.accounts.models import AccountType
from tests.fixtures.reports import (
    WINDOW_MONTHS,
    add_burning_account,
    add_connection,
    add_monthly_outflows,
    list_burn_months,
)

YEAR_TO_APRIL = ("2026-01", "2026-02", "2026-03", "2026-04")


def add_synced_account(owner, last_synced_at, **columns):
    return owner.add_account(connection_id=add_connection(owner, last_synced_at).id, **columns)


class TestHistoryEnd:
    def test_months_after_the_last_sync_do_not_count_as_zero(self, owner):
        account = add_synced_account(owner, "2026-04-20T12:00Z")
        add_monthly_outflows(owner, account, [100] * 4, YEAR_TO_APRIL)

        assert list_burn_months(owner) == ["2026-01", "2026-02", "2026-03"]

    def test_a_sync_on_the_last_day_of_a_month_does_not_complete_it(self, owner):
        account = add_synced_account(owner, "2026-04-30T12:00Z")
        add_monthly_outflows(owner, account, [100] * 4, YEAR_TO_APRIL)

        assert list_burn_months(owner)[-1] == "2026-03"

    def test_a_statement_through_the_last_day_of_a_month_completes_it(self, owner):
        account = owner.add_account(data_end_date=date(2026, 4, 30))
        add_monthly_outflows(owner, account, [100] * 4, YEAR_TO_APRIL)

        assert list_burn_months(owner)[-1] == "2026-04"

    def test_the_current_month_is_incomplete_on_its_last_day(self, create_owner, clock):
        clock.now = datetime(2026, 6, 30, 12, tzinfo=UTC)
        owner = create_owner()
        add_burning_account(owner)

        assert list_burn_months(owner)[-1] == "2026-05"

    def test_the_earliest_end_among_spending_sources_applies(self, owner):
        add_burning_account(owner)
        card = add_synced_account(owner, "2026-05-10T12:00Z", type=AccountType.CREDIT)
        owner.add_transaction(posted_date="2026-05-01", account=card)

        assert list_burn_months(owner) == ["2026-03", "2026-04"]

    def test_a_source_without_recent_spend_does_not_end_the_history(self, owner):
        add_burning_account(owner)
        savings = owner.add_account(type=AccountType.SAVINGS, data_end_date=date(2026, 3, 31))
        owner.add_transaction("FEE", "-5", "2025-12-31", savings)
        owner.add_transaction("INTEREST", "5", "2026-03-30", savings)

        assert list_burn_months(owner) == list(WINDOW_MONTHS)

    def test_an_account_that_the_bank_stopped_returning_ends_the_history(self, owner):
        checking = add_synced_account(owner, "2026-06-15T11:00Z")
        add_monthly_outflows(owner, checking, [100] * 3)
        card = owner.add_account(
            connection_id=checking.connection_id,
            is_unavailable=True,
            data_end_date=date(2026, 5, 10),
        )
        owner.add_transaction(posted_date="2026-05-01", account=card)

        assert list_burn_months(owner) == ["2026-03", "2026-04"]


class TestHistoryStart:
    def test_daily_rows_from_the_middle_of_a_month_leave_it_partial(self, owner):
        for day in range(12, 16):
            owner.add_transaction(posted_date=f"2026-03-{day}")

        assert list_burn_months(owner) == ["2026-04", "2026-05"]

    def test_one_row_in_the_middle_of_each_month_completes_the_first(self, owner):
        add_burning_account(owner)

        assert list_burn_months(owner) == list(WINDOW_MONTHS)

    def test_the_source_with_the_most_recent_spend_sets_the_start(self, owner):
        add_monthly_outflows(owner, owner.add_account(), [5_000] * 2, ["2026-04", "2026-05"])
        add_monthly_outflows(owner, owner.add_account(), [10] * 4, YEAR_TO_APRIL)

        assert list_burn_months(owner) == ["2026-04", "2026-05"]

    def test_a_newer_minor_source_does_not_shorten_the_history(self, owner):
        add_burning_account(owner)
        owner.add_transaction(posted_date="2026-06-10", account=owner.add_account())

        assert list_burn_months(owner) == list(WINDOW_MONTHS)

    def test_an_account_without_an_exchange_rate_adds_no_history(self, owner):
        add_monthly_outflows(owner, owner.add_account("500", currency="XOF"), [100] * 3)

        assert owner.get_json("/runway")["runway"]["status"] == "not_enough_history"


@pytest.mark.parametrize("path", ["/home", "/runway"])
class TestOutdatedSources:
    def test_names_a_connection_and_the_date_its_data_ends(self, owner, path):
        add_synced_account(owner, "2026-06-13T12:00Z")

        assert owner.get_json(path)["outdated_sources"] == [
            {"name": "Harbor Bank", "data_end_date": "2026-06-13", "is_imported": False}
        ]

    def test_names_an_old_statement(self, owner, path):
        owner.add_account(name="Post office", data_end_date=date(2026, 5, 31))

        assert owner.get_json(path)["outdated_sources"] == [
            {"name": "Post office", "data_end_date": "2026-05-31", "is_imported": True}
        ]

    def test_names_a_recent_statement_that_holds_back_last_month(self, create_owner, clock, path):
        clock.now = datetime(2026, 6, 2, 12, tzinfo=UTC)
        owner = create_owner()
        owner.add_account(data_end_date=date(2026, 5, 29))

        assert len(owner.get_json(path)["outdated_sources"]) == 1

    def test_omits_current_sources(self, owner, path):
        add_synced_account(owner, "2026-06-14T23:00Z")
        owner.add_account(data_end_date=date(2026, 6, 8))

        assert owner.get_json(path)["outdated_sources"] == []
