"""Settles whether a table's dates put the day, the month or the year first."""

from collections.abc import Callable
from datetime import date

from cashvane.statements.reader.dates import DateCell, DateOrder
from cashvane.statements.reader.questions import Answers, Choice, Question, QuestionKind

_KEY = "date_order"
# Fewer dates than this are too often in sequence by chance.
_MIN_SORTED_DATE_COUNT = 6
_MAX_USUAL_SPAN_DAYS = 364
_IMPLAUSIBLE_SPAN_FACTOR = 5


def resolve_date_order(
    cells: dict[str, DateCell], other_cells: list[DateCell], answers: Answers
) -> DateOrder:
    """Return the order of `cells`, the distinct dates of a column in file order, keyed by text.

    `other_cells` are the file's other dates, which serve as evidence.
    """
    valid_counts = {order: len(_list_dates(cells, order)) for order in DateOrder}
    orders = [order for order in DateOrder if valid_counts[order] == max(valid_counts.values())]
    if _mixes_day_and_month_first(cells):
        return _ask_order(cells, [DateOrder.DAY_FIRST, DateOrder.MONTH_FIRST], answers)

    shortest_span = min(_get_span_days(cells, order) for order in orders)
    max_span = max(_MAX_USUAL_SPAN_DAYS, shortest_span * _IMPLAUSIBLE_SPAN_FACTOR)
    tests: list[Callable[[DateOrder], bool]] = [
        lambda order: _get_span_days(cells, order) <= max_span,
        lambda order: all(order in cell.readings for cell in other_cells),
        # No country writes the month first with points.
        lambda order: order != DateOrder.MONTH_FIRST or not all("." in text[:3] for text in cells),
        lambda order: _is_sorted(_list_dates(cells, order)),
    ]
    for test in tests:
        orders = list(filter(test, orders)) or orders
    if len(orders) == 1:
        answers.learn_answer(_KEY, orders[0])
    return _ask_order(cells, orders, answers)


def _ask_order(cells: dict[str, DateCell], orders: list[DateOrder], answers: Answers) -> DateOrder:
    """Return the first of `orders` if no cell depends on the choice, and ask otherwise."""

    def count_readings(text: str) -> int:
        readings = cells[text].readings
        return len({readings[order] for order in orders}) if set(orders) <= set(readings) else 0

    text = max(cells, key=count_readings)
    if count_readings(text) <= 1:
        return orders[0]
    choices = tuple(Choice(order, example_date=cells[text].readings[order]) for order in orders)
    kind = QuestionKind.DATE_ORDER if cells[text].has_year else QuestionKind.DAY_MONTH_ORDER
    return DateOrder(answers.require_answer(Question(_KEY, kind, choices, subject=text)))


def _mixes_day_and_month_first(cells: dict[str, DateCell]) -> bool:
    """Return whether some cells fit only day-first and others only month-first."""
    pair = {DateOrder.DAY_FIRST, DateOrder.MONTH_FIRST}
    if all(DateOrder.YEAR_FIRST in cell.readings for cell in cells.values()):
        return False
    valid_orders = [pair.intersection(cell.readings) for cell in cells.values()]
    return all({order} in valid_orders for order in pair)


def _list_dates(cells: dict[str, DateCell], order: DateOrder) -> list[date]:
    return [cell.readings[order] for cell in cells.values() if order in cell.readings]


def _get_span_days(cells: dict[str, DateCell], order: DateOrder) -> int:
    dates = _list_dates(cells, order)
    return (max(dates) - min(dates)).days


def _is_sorted(dates: list[date]) -> bool:
    is_long_enough = len(set(dates)) >= _MIN_SORTED_DATE_COUNT
    return is_long_enough and dates in (sorted(dates), sorted(dates, reverse=True))
