from datetime import date

import pytest

from tests.fixtures.reports import add_burning_account, add_monthly_outflows


def get_comparisons(owner, flow):
    rows = owner.get_json("/analysis")[flow]["categories"]
    return {row["category"] and row["category"]["key"]: row["comparison"] for row in rows}


def get_amounts(owner, flow):
    return {
        key: (comparison["first"]["amount"], comparison["second"]["amount"])
        for key, comparison in get_comparisons(owner, flow).items()
    }


def add_row(owner, month, category_key, amount):
    owner.add_transaction(amount=amount, posted_date=f"{month}-01", category_key=category_key)


class TestMonths:
    def test_opens_on_the_last_two_complete_months(self, owner):
        add_burning_account(owner)

        report = owner.get_json("/analysis")

        assert [report[key]["month"] for key in ("first_month", "second_month")] == [
            "2026-04",
            "2026-05",
        ]

    def test_opens_on_the_month_in_progress_with_a_short_history(self, owner):
        owner.add_transaction(posted_date="2026-06-02")

        month = owner.get_json("/analysis")["second_month"]

        assert (month["month"], month["status"]) == ("2026-06", "in_progress")

    def test_opens_on_the_last_month_with_data_when_a_short_history_is_old(self, owner):
        account = owner.add_account(data_end_date=date(2026, 2, 20))
        owner.add_transaction(posted_date="2026-02-02", account=account)

        assert owner.get_json("/analysis")["second_month"]["month"] == "2026-02"

    def test_labels_a_month_that_the_history_covers_in_part(self, owner):
        owner.add_transaction(posted_date="2026-03-20")

        assert owner.get_json("/analysis")["trend"][0]["status"] == "partial"

    def test_compares_chosen_months_older_than_the_trend(self, owner):
        add_monthly_outflows(owner, None, [100, 250], ["2023-01", "2024-07"])

        report = owner.get_json("/analysis", first_month="2023-01", second_month="2024-07")

        assert report["spend"]["total"]["percent_change"] == "150.00"
        assert report["first_month"]["status"] == "complete"

    def test_the_trend_is_the_last_twelve_complete_months(self, owner):
        owner.add_transaction(posted_date="2024-01-01")

        months = [entry["month"] for entry in owner.get_json("/analysis")["trend"]]

        assert (months[0], months[-1], len(months)) == ("2025-06", "2026-05", 12)

    def test_the_trend_starts_with_the_first_transaction(self, owner):
        add_burning_account(owner)

        trend = owner.get_json("/analysis")["trend"]

        assert [entry["spend"]["amount"] for entry in trend] == ["3000.00", "4000.00", "5000.00"]

    def test_has_no_earliest_month_without_transactions(self, owner):
        assert owner.get_json("/analysis")["earliest_month"] is None

    @pytest.mark.parametrize("month", ["2026-13", "2026-05-01", "0000-01", "May"])
    def test_refuses_a_malformed_month(self, owner, month):
        assert owner.get("/analysis", params={"first_month": month}).status_code == 422


class TestCategories:
    def test_gives_the_difference_in_amount_and_percent(self, owner):
        add_row(owner, "2026-04", "rent", -200)
        add_row(owner, "2026-05", "rent", -250)

        comparison = get_comparisons(owner, "spend")["rent"]

        assert (comparison["difference"], comparison["percent_change"]) == ("50.00", "25.00")

    def test_a_category_absent_from_the_first_month_has_no_percent(self, owner):
        add_row(owner, "2026-04", "rent", -200)
        add_row(owner, "2026-05", "travel", -50)

        assert get_comparisons(owner, "spend")["travel"]["percent_change"] is None

    def test_a_refund_reduces_spend_and_can_make_it_negative(self, restaurant_owner):
        add_row(restaurant_owner, "2026-04", "food_cost", -800)
        add_row(restaurant_owner, "2026-04", "food_cost", 150)
        add_row(restaurant_owner, "2026-04", "sales_income", 5_000)
        add_row(restaurant_owner, "2026-05", "food_cost", 60)

        assert get_amounts(restaurant_owner, "spend") == {"food_cost": ("650.00", "-60.00")}
        assert get_amounts(restaurant_owner, "income") == {"sales_income": ("5000.00", "0.00")}
        april = restaurant_owner.get_json("/runway")["burn_months"][0]
        assert april["net_burn"]["amount"] == "-4350.00"

    @pytest.mark.parametrize("category_key", [None, "other"])
    def test_uncategorized_and_other_rows_count_by_sign(self, owner, category_key):
        add_row(owner, "2026-04", category_key, -30)
        add_row(owner, "2026-04", category_key, 9_000)

        assert get_amounts(owner, "spend") == {category_key: ("30.00", "0.00")}
        assert get_amounts(owner, "income") == {category_key: ("9000.00", "0.00")}

    def test_omits_a_category_at_zero_in_both_months(self, owner):
        add_row(owner, "2026-04", "travel", -80)
        add_row(owner, "2026-04", "travel", 80)

        assert get_amounts(owner, "spend") == {}


class TestRestaurantCosts:
    @pytest.fixture
    def owner(self, restaurant_owner):
        add_row(restaurant_owner, "2026-04", "food_cost", -1_000)
        for category_key, amount in [
            ("food_cost", -28_000),
            ("beverage_cost", -4_000),
            ("labor", -30_000),
            ("utilities", -2_000),
            ("sales_income", 100_000),
            ("other", 50_000),
        ]:
            add_row(restaurant_owner, "2026-05", category_key, amount)
        return restaurant_owner

    def get_costs(self, owner):
        return owner.get_json("/analysis")["restaurant_costs"]

    def test_are_percentages_of_sales_income(self, owner):
        costs = self.get_costs(owner)

        percents = [row["ratio"]["second_percent"] for row in costs["categories"]]
        assert (percents, costs["prime_cost"]["second_percent"]) == (
            ["28.00", "4.00", "30.00"],
            "62.00",
        )

    def test_are_hidden_in_a_month_without_sales(self, owner):
        assert self.get_costs(owner)["prime_cost_trend"] == [
            {"month": "2026-04", "percent": None},
            {"month": "2026-05", "percent": "62.00"},
        ]

    def test_change_is_in_percentage_points(self, owner):
        add_row(owner, "2026-04", "sales_income", 2_000)

        assert self.get_costs(owner)["prime_cost"]["change"] == "12.00"

    def test_count_merged_categories_once(self, owner):
        source_id, target_id = map(owner.get_category_id, ("beverage_cost", "food_cost"))
        owner.post(
            f"/categories/{source_id}/merge", json={"target_id": target_id}
        ).raise_for_status()

        costs = self.get_costs(owner)

        percents = [row["ratio"]["second_percent"] for row in costs["categories"]]
        assert (percents, costs["prime_cost"]["second_percent"]) == (["32.00", "30.00"], "62.00")

    def test_are_absent_for_other_business_types(self, other_owner):
        assert self.get_costs(other_owner) is None
