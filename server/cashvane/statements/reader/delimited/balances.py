"""Uses a table's running balance to verify signs and to find the closing balance."""

from collections.abc import Sequence
from decimal import Decimal

from cashvane.statements.reader.delimited.entries import Entry
from cashvane.statements.reader.delimited.running_balance import BalanceFit, measure_fit
from cashvane.statements.reader.results import DatedBalance
from cashvane.statements.reader.vocabulary import Direction


class RunningBalance:
    """The running balance of `entries`. Methods take one amount per entry, in file order."""

    def __init__(self, entries: Sequence[Entry]) -> None:
        self._entries = entries
        has_balances = any(entry.balance is not None for entry in entries)
        self._orderings = _list_chronological_orderings(entries) if has_balances else []

    def measure_fit(self, amounts: Sequence[Decimal]) -> BalanceFit:
        return self._find_best_ordering(amounts)[0]

    def find_sign(self, amounts: Sequence[Decimal]) -> int | None:
        """Return 1 if the balance moves with `amounts`, -1 if against them, None if neither."""
        if not self._orderings:
            return None
        fit = self.measure_fit(amounts)
        if fit.is_exact:
            return 1
        reversed_fit = self.measure_fit([-amount for amount in amounts])
        if fit == reversed_fit or not max(fit, reversed_fit).is_confirmed:
            return None
        return 1 if fit > reversed_fit else -1

    def infer_directions(self, opening_balance: Decimal | None) -> dict[int, Direction]:
        """Return, by entry index, which way the balance moved by an entry's unsigned amount."""
        candidates = (self._infer_ordering(order, opening_balance) for order in self._orderings)
        directions = max(candidates, key=len, default={})
        return directions if len(directions) >= (len(self._entries) - 1) / 2 else {}

    def find_closing_balance(self, amounts: Sequence[Decimal], sign: int) -> DatedBalance | None:
        """Return the balance after the last entry; it moves by `sign` times each amount."""
        if not self._orderings:
            return None
        changes = [amount * sign for amount in amounts]
        _, ordering = self._find_best_ordering(changes)
        balance = Decimal(0)
        for index in ordering:
            stated_balance = self._entries[index].balance
            balance = balance + changes[index] if stated_balance is None else stated_balance
        return DatedBalance(balance, self._entries[ordering[-1]].posted_date)

    def _find_best_ordering(self, amounts: Sequence[Decimal]) -> tuple[BalanceFit, list[int]]:
        results = []
        for ordering in self._orderings:
            balances = [self._entries[index].balance for index in ordering]
            fit = measure_fit([amounts[index] for index in ordering], balances)
            if fit.is_exact:
                return fit, ordering
            results.append((fit, ordering))
        return max(results, key=lambda result: result[0], default=(BalanceFit(0, 0), []))

    def _infer_ordering(self, ordering: list[int], balance: Decimal | None) -> dict[int, Direction]:
        directions = {}
        for index in ordering:
            entry = self._entries[index]
            if balance is not None and entry.balance is not None:
                change = entry.balance - balance
                if abs(change) == entry.amount:
                    directions[index] = Direction.IN if change >= 0 else Direction.OUT
            balance = entry.balance
        return directions


def _list_chronological_orderings(entries: Sequence[Entry]) -> list[list[int]]:
    """Return the entry indexes sorted by date, with each day's rows as written and reversed.

    The ordering that follows the file's own direction comes first, so that it wins a tie.
    """
    indexes = list(range(len(entries)))
    if entries[0].posted_date > entries[-1].posted_date:
        indexes.reverse()
    keys = [(entry.account_label, entry.currency or "", entry.posted_date) for entry in entries]
    return [sorted(order, key=keys.__getitem__) for order in (indexes, indexes[::-1])]
