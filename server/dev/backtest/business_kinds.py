"""The kinds of business in the backtest. Amounts are shares of a monthly scale."""

from collections.abc import Callable
from random import Random

from dev.backtest.costs import add_overhead, add_payroll, add_rent
from dev.backtest.simulation import WEEKDAYS_ONLY, Simulation, list_monthly_dates


def simulate_restaurant(random: Random) -> Simulation:
    scale = random.uniform(50_000, 160_000)
    simulation = Simulation(random, random.uniform(0.05, 0.2), random.uniform(-0.05, 0.1))
    simulation.add_daily_sales("card sales", scale * 0.88, (0.6, 0.7, 0.8, 1, 1.5, 1.7, 1.1), 0.15)
    weekly_flows = (("delivery app", 0.028), ("food supplier", -0.05), ("drink supplier", -0.012))
    for name, share in weekly_flows:
        dates = simulation.draw_interval_dates(7)
        simulation.add_scheduled(
            name, dates, scale * share, noise=0.15, demand_share=1, late_probability=0.1
        )
    simulation.add_random("market", -scale * 0.05, 14, counterparty_count=4)
    simulation.add_scheduled(
        "sales tax", list_monthly_dates([20]), -scale * 0.07, noise=0.03, demand_share=1
    )
    add_payroll(simulation, scale * 0.33, is_hourly=True)
    add_rent(simulation, scale * 0.09)
    add_overhead(simulation, scale * 0.15)
    return simulation


def simulate_shop(random: Random) -> Simulation:
    scale = random.uniform(25_000, 90_000)
    simulation = Simulation(random, random.uniform(0.1, 0.3), random.uniform(-0.05, 0.1))
    simulation.add_daily_sales("card sales", scale, (0.7, 0.7, 0.8, 0.9, 1.2, 1.8, 0.9), 0.25)
    simulation.add_scheduled(
        "wholesaler",
        simulation.draw_monthly_dates(),
        -scale * 0.3,
        noise=0.15,
        demand_share=1,
        late_probability=0.3,
    )
    simulation.add_random("vendor", -scale * 0.17, 8, noise=0.6)
    add_payroll(simulation, scale * 0.23, is_hourly=True)
    add_rent(simulation, scale * 0.13)
    add_overhead(simulation, scale * 0.14)
    return simulation


def simulate_online_store(random: Random) -> Simulation:
    scale = random.uniform(30_000, 150_000)
    simulation = Simulation(random, random.uniform(0.1, 0.3), random.uniform(0, 0.3))
    simulation.add_daily_sales("storefront", scale * 0.55, (1, 1, 1, 1, 0.9, 0.8, 1), 0.25)
    simulation.add_scheduled(
        "marketplace", simulation.draw_interval_dates(14), scale * 0.21, noise=0.1, demand_share=1
    )
    simulation.add_random("ads", -scale * 0.2, 20, counterparty_count=2, noise=0.3, on_card=True)
    simulation.add_random("carrier", -scale * 0.12, 25, counterparty_count=2, on_card=True)
    simulation.add_random("factory", -scale * 0.3, 3, counterparty_count=3, noise=0.4)
    add_payroll(simulation, scale * 0.2, is_hourly=False)
    add_rent(simulation, scale * 0.05)
    add_overhead(simulation, scale * 0.1)
    return simulation


def simulate_startup(random: Random) -> Simulation:
    scale = random.uniform(60_000, 250_000)
    simulation = Simulation(random, random.uniform(0, 0.08), random.uniform(0.2, 0.6))
    simulation.add_daily_sales(
        "subscriptions", scale * random.uniform(0.1, 0.5), WEEKDAYS_ONLY, 0.4
    )
    simulation.add_random("enterprise customer", scale * 0.08, 1.5, noise=0.6)
    simulation.add_scheduled(
        "cloud", list_monthly_dates([3]), -scale * 0.08, noise=0.08, demand_share=1, on_card=True
    )
    simulation.add_random("contractor", -scale * 0.06, 3, counterparty_count=4, noise=0.5)
    add_payroll(simulation, scale * 0.68, is_hourly=False)
    add_rent(simulation, scale * 0.07)
    add_overhead(simulation, scale * 0.1)
    return simulation


def simulate_agency(random: Random) -> Simulation:
    scale = random.uniform(40_000, 140_000)
    simulation = Simulation(random, random.uniform(0.05, 0.15), random.uniform(-0.05, 0.15))
    _add_retainers(simulation, scale * 0.75, client_count=random.randint(5, 9))
    simulation.add_random("project client", scale * 0.25, 4, noise=0.6)
    simulation.add_random("contractor", -scale * 0.12, 5, counterparty_count=5, noise=0.5)
    add_payroll(simulation, scale * 0.62, is_hourly=False)
    add_rent(simulation, scale * 0.08)
    add_overhead(simulation, scale * 0.13)
    return simulation


def simulate_freelancer(random: Random) -> Simulation:
    scale = random.uniform(6_000, 16_000)
    simulation = Simulation(random, random.uniform(0.05, 0.2), random.uniform(-0.05, 0.15))
    _add_retainers(simulation, scale * 0.7, client_count=random.randint(2, 3))
    simulation.add_random("project client", scale * 0.3, 2, noise=0.5)
    simulation.add_scheduled("owner draw", simulation.draw_monthly_dates(), -scale * 0.6)
    add_rent(simulation, scale * 0.06)
    add_overhead(simulation, scale * 0.3)
    return simulation


def simulate_clinic(random: Random) -> Simulation:
    scale = random.uniform(60_000, 180_000)
    simulation = Simulation(random, random.uniform(0.03, 0.12), random.uniform(0, 0.1))
    simulation.add_daily_sales("patient payments", scale * 0.45, WEEKDAYS_ONLY, 0.3)
    simulation.add_random("health plan", scale * 0.55, 40, counterparty_count=6, noise=0.6)
    simulation.add_scheduled(
        "laboratory", simulation.draw_monthly_dates(), -scale * 0.08, noise=0.2, demand_share=1
    )
    simulation.add_random("supplier", -scale * 0.08, 8, counterparty_count=3, on_card=True)
    simulation.add_scheduled("owner draw", simulation.draw_monthly_dates(), -scale * 0.15)
    add_payroll(simulation, scale * 0.45, is_hourly=False)
    add_rent(simulation, scale * 0.08)
    add_overhead(simulation, scale * 0.14)
    return simulation


def simulate_trade_contractor(random: Random) -> Simulation:
    scale = random.uniform(40_000, 120_000)
    simulation = Simulation(random, random.uniform(0.15, 0.3), random.uniform(-0.05, 0.15))
    simulation.add_random("customer", scale, 30, counterparty_count=200, noise=0.7)
    simulation.add_scheduled(
        "supply house",
        list_monthly_dates([10]),
        -scale * 0.24,
        noise=0.15,
        demand_share=1,
        late_probability=0.3,
    )
    simulation.add_random("hardware", -scale * 0.1, 25, counterparty_count=4, on_card=True)
    add_payroll(simulation, scale * 0.42, is_hourly=True)
    add_rent(simulation, scale * 0.04)
    add_overhead(simulation, scale * 0.16)
    return simulation


def _add_retainers(simulation: Simulation, monthly_total: float, client_count: int) -> None:
    """Add monthly clients, who can start or leave and who differ in how late they pay."""
    random = simulation.random
    # A client is active three quarters of the time on average.
    mean_amount = monthly_total / client_count / 0.75
    for index in range(client_count):
        simulation.add_scheduled(
            f"client {index}",
            simulation.draw_active_period(simulation.draw_monthly_dates()),
            mean_amount * simulation.draw_noise(0.4),
            noise=random.choice([0, 0, 0.15]),
            late_probability=random.uniform(0.1, 0.7),
            mean_late_days=random.uniform(3, 9),
        )


BUSINESS_KINDS: dict[str, Callable[[Random], Simulation]] = {
    "restaurant": simulate_restaurant,
    "shop": simulate_shop,
    "online store": simulate_online_store,
    "startup": simulate_startup,
    "agency": simulate_agency,
    "freelancer": simulate_freelancer,
    "clinic": simulate_clinic,
    "trade contractor": simulate_trade_contractor,
}
