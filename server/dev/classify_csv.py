"""Print the production classifier's `category,confidence` for each row of a CSV file.

The file has the columns description, amount and business_type, and optionally
merchant_category_code.
"""

import argparse
import csv
import sys
from collections.abc import Mapping
from decimal import Decimal, InvalidOperation
from pathlib import Path

from cashvane.classification.interface import ClassifierInput
from cashvane.classification.rule_based import RuleBasedClassifier
from cashvane.profiles.models import BusinessType

REQUIRED_COLUMNS = ("description", "amount", "business_type")


def read_transactions(path: Path) -> list[ClassifierInput]:
    with path.open(encoding="utf-8-sig", newline="") as file:
        reader = csv.DictReader(file, restval="")
        if missing := [name for name in REQUIRED_COLUMNS if name not in (reader.fieldnames or ())]:
            raise ValueError(f"missing columns: {', '.join(missing)}")
        return [parse_row(row, reader.line_num) for row in reader]


def parse_row(row: Mapping[str, str], line_number: int) -> ClassifierInput:
    try:
        return ClassifierInput(
            description=row["description"],
            is_inflow=Decimal(row["amount"]) > 0,
            business_type=BusinessType(row["business_type"]),
            merchant_category_code=row.get("merchant_category_code") or None,
        )
    except (InvalidOperation, ValueError) as error:
        raise ValueError(
            f"line {line_number}: invalid amount {row['amount']!r}"
            f" or business_type {row['business_type']!r}"
        ) from error


def main(arguments: list[str] | None = None) -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("file", type=Path)
    path = parser.parse_args(arguments).file
    try:
        transactions = read_transactions(path)
    except (OSError, ValueError, csv.Error) as error:
        parser.error(f"{path}: {error}")
    classifier = RuleBasedClassifier()
    writer = csv.writer(sys.stdout, lineterminator="\n")
    writer.writerow(("category", "confidence"))
    for transaction in transactions:
        suggestion = classifier.classify_transaction(transaction)
        writer.writerow((suggestion.category_key, suggestion.confidence) if suggestion else ("", 0))


if __name__ == "__main__":
    main()
