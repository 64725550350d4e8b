"""Prints the backtest on synthetic businesses as a Markdown table."""

from argparse import ArgumentParser
from statistics import fmean

from dev.backtest.business_kinds import BUSINESS_KINDS
from dev.backtest.evaluation import BusinessResult, compute_pooled_ratio, evaluate_business

SEED_RANGES = {"tuning": range(384), "held-out": range(1000, 1080), "large": range(2000, 2400)}
COLUMNS = [
    "Kind",
    "Businesses",
    "Forecast error",
    "Straight-line error",
    "Ratio",
    "Mean of ratios",
    "Oracle ratio",
]


def format_row(label: str, results: list[BusinessResult]) -> str:
    straight_line_error = fmean(result.straight_line_error for result in results)
    cells = [
        label,
        str(len(results)),
        f"{fmean(result.forecast_error for result in results):,.0f}",
        f"{straight_line_error:,.0f}",
        f"{compute_pooled_ratio(results):.3f}",
        f"{fmean(result.error_ratio for result in results):.3f}",
        f"{fmean(result.oracle_error for result in results) / straight_line_error:.3f}",
    ]
    return f"| {' | '.join(cells)} |"


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("--seeds", choices=SEED_RANGES, default="held-out")
    results = [evaluate_business(seed) for seed in SEED_RANGES[parser.parse_args().seeds]]

    print(f"| {' | '.join(COLUMNS)} |")
    print("| --- |" + " ---: |" * (len(COLUMNS) - 1))
    for kind in BUSINESS_KINDS:
        print(format_row(kind, [result for result in results if result.kind == kind]))
    print(format_row("all", results))


if __name__ == "__main__":
    main()
