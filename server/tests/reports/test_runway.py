from datetime import UTC, datetime

from cashvane.accounts.models import AccountType
from tests.fixtures.reports import add_burning_account, add_monthly_outflows


def add_planned_item(owner, month, amount):
    body = {"label": "Plan", "month": month, "amount": amount}
    owner.post("/planned-items", json=body).raise_for_status()


class TestBaseline:
    def test_divides_cash_by_the_mean_burn_of_the_window(self, owner):
        add_burning_account(owner)

        report = owner.get_json("/runway")

        assert report["runway"] == {"status": "burning", "months": "3.0", "zero_date": "2026-09-15"}
        assert report["burn"] == {"amount": "4000.00", "is_approximate": False}

    def test_has_no_runway_without_accounts(self, owner):
        report = owner.get_json("/runway")

        assert (report["runway"]["status"], report["chart"]) == ("no_accounts", None)

    def test_needs_two_complete_months(self, owner):
        owner.add_transaction(posted_date="2026-05-01")

        assert owner.get_json("/runway")["runway"]["status"] == "not_enough_history"

    def test_is_positive_when_income_exceeds_spend(self, owner):
        add_burning_account(owner, outflows=(-100, -200, -300))

        assert owner.get_json("/runway")["runway"] == {
            "status": "cash_flow_positive",
            "months": None,
            "zero_date": None,
        }

    def test_leaves_out_transfers_pending_rows_and_the_current_month(self, owner):
        account = add_burning_account(owner)
        owner.add_transaction("A", "-900", "2026-05-20", account, is_transfer=True)
        owner.add_transaction("B", "-900", "2026-05-31", account, pending=True)
        owner.add_transaction("C", "-900", "2026-06-01", account)

        assert owner.get_json("/runway")["burn"]["amount"] == "4000.00"

    def test_counts_card_purchases_in_burn(self, owner):
        add_burning_account(owner)
        card = owner.add_account(type=AccountType.CREDIT)
        owner.add_transaction("A", "-3000", "2026-04-02", card)

        assert owner.get_json("/runway")["burn"]["amount"] == "5000.00"

    def test_follows_the_window_saved_in_the_profile(self, owner):
        account = add_burning_account(owner)
        add_monthly_outflows(owner, account, [8_000] * 3, ["2025-12", "2026-01", "2026-02"])
        assert owner.get_json("/runway")["runway"]["months"] == "3.0"

        owner.patch("/profile", json={"burn_window_months": 6})

        assert owner.get_json("/runway")["runway"]["months"] == "2.0"

    def test_divides_by_the_available_months_when_fewer_than_the_window(self, owner):
        owner.patch("/profile", json={"burn_window_months": 6})
        account = owner.add_account("20000")
        add_monthly_outflows(owner, account, [4_000, 6_000], ["2026-04", "2026-05"])

        report = owner.get_json("/runway")

        assert (report["runway"]["months"], len(report["burn_months"])) == ("4.0", 2)

    def test_counts_a_covered_month_without_rows_as_zero(self, owner):
        account = owner.add_account("12000")
        add_monthly_outflows(owner, account, [3_000, 6_000], ["2026-03", "2026-05"])

        assert owner.get_json("/runway")["burn"]["amount"] == "3000.00"

    def test_uses_today_in_the_owners_time_zone(self, create_owner, clock):
        clock.now = datetime(2026, 6, 15, 17, tzinfo=UTC)
        owner = create_owner(time_zone="Asia/Taipei")
        add_burning_account(owner)

        assert owner.get_json("/runway")["runway"]["zero_date"] == "2026-09-16"

    def test_ignores_other_users(self, owner, other_owner):
        add_burning_account(owner)
        add_burning_account(other_owner, "1", (9_000, 9_000, 9_000))

        assert owner.get_json("/runway")["runway"]["months"] == "3.0"


class TestAfterCards:
    def test_subtracts_the_amount_owed_from_cash(self, owner):
        add_burning_account(owner, "30000", (6_000, 6_000, 6_000))
        owner.add_account("18000", type=AccountType.CREDIT)

        report = owner.get_json("/runway")

        assert (report["runway"]["months"], report["runway_after_cards"]["months"]) == (
            "5.0",
            "2.0",
        )

    def test_is_absent_when_nothing_is_owed(self, owner):
        add_burning_account(owner)
        owner.add_account("-50", type=AccountType.CREDIT)

        assert owner.get_json("/runway")["runway_after_cards"] is None


class TestWhatIf:
    def test_sums_the_items_of_a_month_and_leaves_the_baseline_unchanged(self, owner):
        add_burning_account(owner)
        add_planned_item(owner, "2026-07", "-3000")
        add_planned_item(owner, "2026-07", "1000")

        report = owner.get_json("/runway")

        assert (report["runway"]["months"], report["what_if"]["runway"]["months"]) == ("3.0", "2.5")

    def test_ignores_past_items(self, owner):
        add_burning_account(owner)
        add_planned_item(owner, "2026-05", "-3000")

        report = owner.get_json("/runway")

        assert (report["what_if"], len(report["planned_items"])) == (None, 1)

    def test_names_the_shortfall_month_of_a_cash_flow_positive_business(self, owner):
        add_burning_account(owner, "5000", (-100, -100, -100))
        add_planned_item(owner, "2026-09", "-9000")

        report = owner.get_json("/runway")

        assert report["runway"]["status"] == "cash_flow_positive"
        assert report["what_if"]["shortfall_month"] == "2026-09"

    def test_does_not_affect_home(self, owner):
        add_burning_account(owner)
        add_planned_item(owner, "2026-07", "-10000")

        assert owner.get_json("/home")["runway"]["months"] == "3.0"


def test_cash_history_follows_card_payments_and_not_card_purchases(owner):
    checking = add_burning_account(owner)
    card = owner.add_account(type=AccountType.CREDIT)
    owner.add_transaction("PURCHASE", "-700", "2026-06-02", card)
    owner.add_transaction("PAYMENT", "-500", "2026-06-03", checking, is_transfer=True)

    history = owner.get_json("/runway")["chart"]["history"]

    assert [(point["date"], point["cash"]) for point in history] == [
        ("2026-03-01", "24500.00"),
        ("2026-04-01", "21500.00"),
        ("2026-05-01", "17500.00"),
        ("2026-06-01", "12500.00"),
        ("2026-06-15", "12000.00"),
    ]
