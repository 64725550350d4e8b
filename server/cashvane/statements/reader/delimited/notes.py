"""Reads what the titles and footers around a table say: its period, currency and balance."""

import calendar
import re
from dataclasses import dataclass
from datetime import date

from cashvane.classification.text import fold_text
from cashvane.statements.reader.amounts import AmountCell, parse_amount
from cashvane.statements.reader.dates import DateCell, DateOrder, expand_year, parse_date
from cashvane.statements.reader.delimited.records import Record
from cashvane.statements.reader.vocabulary import (
    CLOSING_BALANCE,
    MONTH_NUMBERS,
    find_currency,
    normalize_phrase,
)

_MAX_NOTE_COUNT = 100
_MAX_NOTE_LENGTH = 300
_DATE = re.compile(
    r"(?<!\d)(?:\d{1,4}\s?[-/.年]\s?\d{1,2}\s?[-/.月]\s?\d{1,4}|20\d{6}"
    r"|\d{1,2}[ -][a-z]{3,9}[ -]\d{4}|\b[a-z]{3,9} \d{1,2},? \d{4})(?!\d)"
)
_YEAR_AND_MONTH = re.compile(
    r"(?<![\d/.-])(?P<year>\d{3,4})\s?[-/年]\s?(?P<month>\d{1,2})(?![\d/.-])"
)
_MONTH_AND_YEAR = re.compile(r"\b(?P<month>[a-z]{3,9}|\d{1,2})[ /](?P<year>20\d{2})\b")


@dataclass(frozen=True, slots=True)
class Notes:
    # The complete dates of each line.
    dates_by_line: list[list[DateCell]]
    # The last day of each month that is named without a day.
    month_end_dates: list[date]
    currency: str | None
    closing_balance: AmountCell | None

    def list_date_cells(self) -> list[DateCell]:
        return [cell for cells in self.dates_by_line for cell in cells]

    def list_dates(self, order: DateOrder) -> list[date]:
        dates = [cell.readings.get(order) for cell in self.list_date_cells()]
        # A date with only one reading is valid whatever the order of the table's own dates.
        return [*filter(None, dates), *self.month_end_dates]

    def find_period_end(self, order: DateOrder, first_date: date, last_date: date) -> date | None:
        """Return the end of a stated period that contains `first_date` and `last_date`."""
        for cells in self.dates_by_line:
            match [cell.readings.get(order) for cell in cells]:
                case [date() as start, date() as end] if start <= first_date <= last_date <= end:
                    return end
        return None


def read_notes(records: list[Record]) -> Notes:
    """Read `records`, the lines of a file that are not transactions."""
    records = records[:_MAX_NOTE_COUNT]
    lines = [fold_text(record.join_cells()[:_MAX_NOTE_LENGTH]) for record in records]
    currencies = set(filter(None, map(find_currency, lines)))
    balances = [balance for record in records if (balance := _read_closing_balance(record))]
    return Notes(
        dates_by_line=[list(filter(None, map(parse_date, _DATE.findall(line)))) for line in lines],
        month_end_dates=[end for line in lines for end in _find_month_ends(_DATE.sub(" ", line))],
        currency=currencies.pop() if len(currencies) == 1 else None,
        closing_balance=balances[0] if len({cell.value for cell in balances}) == 1 else None,
    )


def _find_month_ends(line: str) -> list[date]:
    end_dates = []
    for match in [*_YEAR_AND_MONTH.finditer(line), *_MONTH_AND_YEAR.finditer(line)]:
        year, name = expand_year(match["year"]), match["month"]
        month = int(name) if name.isdecimal() else MONTH_NUMBERS.get(name, 0)
        if year and 1 <= month <= 12:
            end_dates.append(date(year, month, calendar.monthrange(year, month)[1]))
    return end_dates


def _read_closing_balance(record: Record) -> AmountCell | None:
    cells = list(filter(None, record.cells))
    if len(cells) == 1:
        cells = [part.strip() for part in re.split("[:：]", cells[0])]
    amounts = list(filter(None, map(parse_amount, cells)))
    is_labelled = any(CLOSING_BALANCE.search(normalize_phrase(cell)) for cell in cells)
    return amounts[0] if is_labelled and len(amounts) == 1 else None
