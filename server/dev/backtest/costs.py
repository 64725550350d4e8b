"""Costs that most kinds of business share. Arguments are positive monthly amounts."""

from dev.backtest.simulation import ALL_DAYS, Simulation, list_monthly_dates, shift_to_banking_day

FIRST_FRIDAY_INDEX = 4


def add_payroll(simulation: Simulation, monthly_total: float, is_hourly: bool) -> None:
    """Add wages, payroll tax and a fee, all collected by one provider."""
    pay_dates = simulation.random.choice(
        [
            ALL_DAYS[FIRST_FRIDAY_INDEX::14],
            list_monthly_dates([15, 31]),
            ALL_DAYS[FIRST_FRIDAY_INDEX::7] if is_hourly else list_monthly_dates([31]),
        ]
    )
    run_total = monthly_total * 36 / len(pay_dates)
    demand_share, noise = (0.6, 0.05) if is_hourly else (0.2, 0.015)
    for pay_date in pay_dates:
        demand_factor = 1 + demand_share * (simulation.demand[pay_date] - 1)
        total = run_total * demand_factor * simulation.draw_noise(noise)
        posted_date = shift_to_banking_day(pay_date, step=-1)
        simulation.add_row(posted_date, -total * 0.76, "payroll provider")
        simulation.add_row(posted_date, -total * 0.24, "payroll provider")
    simulation.add_scheduled("payroll provider", list_monthly_dates([3]), -140)
    simulation.add_random("payroll provider", -monthly_total * 0.01, 0.2, counterparty_count=1)


def add_rent(simulation: Simulation, amount: float) -> None:
    """Add rent by bank debit, or by a check that is cashed late among unrelated checks."""
    due_dates = list_monthly_dates([1])
    if simulation.random.random() < 0.4:
        simulation.add_scheduled(
            "check", due_dates, -amount, late_probability=0.8, mean_late_days=3
        )
        simulation.add_random("check", -amount * 0.2, 2, counterparty_count=1)
    else:
        simulation.add_scheduled("landlord", due_dates, -amount, late_probability=0.1)


def add_overhead(simulation: Simulation, monthly_total: float) -> None:
    """Add utilities, insurance, a loan, tax, subscriptions, purchases and rare large costs."""
    draw_dates = simulation.draw_monthly_dates
    add_scheduled = simulation.add_scheduled
    add_scheduled("utility", draw_dates(), -monthly_total * 0.12, noise=0.2, late_probability=0.3)
    add_scheduled("insurer", draw_dates(), -monthly_total * 0.1)
    add_scheduled("lender", simulation.draw_active_period(draw_dates()), -monthly_total * 0.15)
    add_scheduled("tax office", list_monthly_dates([15], 3), -monthly_total * 0.6, noise=0.15)
    for index in range(6):
        dates = simulation.draw_active_period(draw_dates())
        amount = -monthly_total * 0.02 * simulation.draw_noise(0.7)
        add_scheduled(f"subscription {index}", dates, amount, on_card=True)
    simulation.add_random("store", -monthly_total * 0.25, 25, on_card=True)
    simulation.add_random("repair shop", -monthly_total * 0.08, 0.3)
