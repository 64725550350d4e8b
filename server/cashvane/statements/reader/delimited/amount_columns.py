"""Chooses the columns that hold a table's amounts and its running balance."""

from dataclasses import dataclass, replace
from decimal import Decimal
from itertools import combinations, pairwise, product

from cashvane.statements.reader.amounts import parse_amount
from cashvane.statements.reader.delimited.columns import Column, ContentKind
from cashvane.statements.reader.delimited.records import Record
from cashvane.statements.reader.delimited.running_balance import measure_fit_in_either_order
from cashvane.statements.reader.errors import RefusalCause, StatementRefusedError
from cashvane.statements.reader.questions import Answers, Choice, Question, QuestionKind
from cashvane.statements.reader.vocabulary import (
    CARD_CREDIT,
    HeaderRole,
    find_currency,
    normalize_phrase,
)

_SAMPLE_RECORD_COUNT = 200
_MAX_CANDIDATE_COUNT = 8
_ZERO = Decimal(0)


@dataclass(frozen=True, slots=True)
class AmountColumns:
    """One amount column, or a debit column and a credit column."""

    amount: Column | None = None
    debit: Column | None = None
    credit: Column | None = None
    balance: Column | None = None
    fee: Column | None = None
    # False for two columns of which nothing says which one is the debit column.
    are_sides_known: bool = True
    # True even if the column is empty. Banks have one; lists typed by hand rarely do.
    has_balance_label: bool = False

    def list_value_columns(self) -> list[Column]:
        return [column for column in (self.amount, self.debit, self.credit) if column]


def choose_amount_columns(
    columns: list[Column], records: list[Record], answers: Answers
) -> AmountColumns:
    numeric_columns = [
        column
        for column in columns
        if column.kind in {ContentKind.NUMBER, ContentKind.EMPTY} and not _is_excluded(column)
    ]
    filled_columns = [column for column in numeric_columns if column.samples]
    balances = [column for column in filled_columns if column.has_any_role(HeaderRole.BALANCE)]
    balances.sort(key=lambda column: column.has_any_role(HeaderRole.AVAILABLE))
    fees = [column for column in filled_columns if column.has_any_role(HeaderRole.FEE)]
    others = [
        column
        for column in numeric_columns
        if not column.has_any_role(HeaderRole.BALANCE, HeaderRole.FEE)
    ]
    sample = records[:_SAMPLE_RECORD_COUNT]

    labelled_candidates = _list_labelled_candidates(others)
    if labelled_candidates:
        choice = _choose_candidate(labelled_candidates, balances, sample, answers)
    else:
        money_columns = [column for column in others if _may_be_money(column)]
        money_columns = money_columns[:_MAX_CANDIDATE_COUNT]
        candidates = _list_unlabelled_candidates(money_columns, sample)
        choice = _choose_candidate(candidates, balances or money_columns, sample, answers)
    return replace(
        choice,
        balance=choice.balance or next(iter(balances), None),
        fee=next(iter(fees), None),
        has_balance_label=any(column.has_any_role(HeaderRole.BALANCE) for column in columns),
    )


def _is_excluded(column: Column) -> bool:
    if column.has_any_role(HeaderRole.BALANCE):
        return False
    if column.has_any_role(HeaderRole.AMOUNT):
        return column.has_any_role(HeaderRole.NOT_MONEY)
    if column.has_any_role(HeaderRole.DEBIT, HeaderRole.CREDIT) and _has_signs_or_separators(
        column
    ):
        return column.has_any_role(HeaderRole.NOT_MONEY)
    return column.has_any_role(HeaderRole.NOT_MONEY, HeaderRole.IDENTIFIER)


def _has_signs_or_separators(column: Column) -> bool:
    return not all(sample.isdecimal() for sample in column.samples)


def _list_labelled_candidates(columns: list[Column]) -> list[AmountColumns]:
    """Return the best-ranked amount columns and column pairs that the labels name."""
    sides = {HeaderRole.DEBIT, HeaderRole.CREDIT}
    debits = [column for column in columns if column.roles & sides == {HeaderRole.DEBIT}]
    credits_ = [column for column in columns if column.roles & sides == {HeaderRole.CREDIT}]
    payments = [column for column in debits if CARD_CREDIT.match(normalize_phrase(column.label))]
    if len(debits) == 2 and len(payments) == 1 and not credits_:
        # "Payments" are money out beside "Receipts", but a card's credits beside "Charges".
        return [AmountColumns(debit=debits[0], credit=debits[1], are_sides_known=False)]
    pairs = list(zip(debits, credits_, strict=False))
    candidates = [AmountColumns(debit=debit, credit=credit) for debit, credit in pairs]
    for column in columns:
        if any(column in pair for pair in pairs):
            continue
        # The "in" of "Amount in EUR" does not make a credit column, so AMOUNT precedes CREDIT.
        if column in debits:
            candidates.append(AmountColumns(debit=column))
        elif column.has_any_role(HeaderRole.AMOUNT) or sides <= column.roles:
            candidates.append(AmountColumns(amount=column))
        elif column in credits_:
            candidates.append(AmountColumns(credit=column))

    candidates = [candidate for candidate in candidates if _get_fill_ratio(candidate) > 0]
    best_rank = max(map(_rank_labelled_candidate, candidates), default=None)
    return [item for item in candidates if _rank_labelled_candidate(item) == best_rank]


def _rank_labelled_candidate(candidate: AmountColumns) -> tuple[bool, ...]:
    columns = candidate.list_value_columns()
    return (
        not columns[0].has_any_role(HeaderRole.FOREIGN),
        _get_fill_ratio(candidate) >= 0.5,
        columns[0].has_any_role(HeaderRole.BILLED),
        len(columns) == 2,
        candidate.amount is not None,
    )


def _get_fill_ratio(candidate: AmountColumns) -> float:
    return sum(column.fill_ratio for column in candidate.list_value_columns())


def _may_be_money(column: Column) -> bool:
    """Return False for a column of row numbers, account numbers, references or zeros."""
    if not any(map(_parse_value, column.samples)):
        return False
    if _has_signs_or_separators(column):
        return True
    if any(len(sample) > 9 or (sample[0] == "0" and len(sample) > 1) for sample in column.samples):
        return False
    numbers = [int(sample) for sample in column.samples]
    return len(numbers) < 3 or numbers != list(range(numbers[0], numbers[0] + len(numbers)))


def _list_unlabelled_candidates(columns: list[Column], sample: list[Record]) -> list[AmountColumns]:
    """Return each full column, and each pair of columns in which every row uses exactly one."""
    is_used = {column.index: list(map(bool, _list_values(column, sample))) for column in columns}
    pairs = [
        (first, second)
        for first, second in combinations(columns, 2)
        if _are_complementary(is_used[first.index], is_used[second.index])
        and find_currency(first.label) == find_currency(second.label)
    ]
    candidates = [
        AmountColumns(debit=first, credit=second, are_sides_known=False) for first, second in pairs
    ]
    unpaired = [column for column in columns if not any(column in pair for pair in pairs)]
    full_columns = [column for column in unpaired if column.fill_ratio >= 0.5]
    return candidates + [AmountColumns(amount=column) for column in full_columns]


def _are_complementary(first: list[bool], second: list[bool]) -> bool:
    use_counts = [left + right for left, right in zip(first, second, strict=True)]
    is_exclusive = 2 not in use_counts and use_counts.count(1) >= len(use_counts) * 0.6
    return is_exclusive and any(first) and any(second)


def _choose_candidate(
    candidates: list[AmountColumns], balances: list[Column], sample: list[Record], answers: Answers
) -> AmountColumns:
    if not candidates:
        raise StatementRefusedError(RefusalCause.NOT_RECOGNIZED, "No column holds amounts.")
    # In this order, because a column of the balances before each row passes the later checks too.
    for matches_balance in (_match_amounts, _match_reversed_amounts, _match_unsigned_amounts):
        for candidate, balance in product(candidates, balances):
            if balance not in candidate.list_value_columns() and matches_balance(
                _list_net_values(candidate, sample), _list_balances(balance, sample)
            ):
                return replace(candidate, balance=balance)

    by_values = {tuple(_list_net_values(item, sample)): item for item in reversed(candidates)}
    distinct = [item for item in candidates if item in by_values.values()]
    # Beside a column written like money, one of bare integers holds references or counts.
    likely = [item for item in distinct if _is_written_like_money(item)]
    if len(likely) == 1:
        return likely[0]
    if len(distinct) == 1 and (distinct[0].list_value_columns()[0].roles or not distinct[0].amount):
        return distinct[0]
    return _ask_amount_column(likely or distinct, answers)


def _match_amounts(amounts: list[Decimal], balances: list[Decimal | None]) -> bool:
    return measure_fit_in_either_order(amounts, balances).is_confirmed


def _match_reversed_amounts(amounts: list[Decimal], balances: list[Decimal | None]) -> bool:
    return _match_amounts([-amount for amount in amounts], balances)


def _match_unsigned_amounts(amounts: list[Decimal], balances: list[Decimal | None]) -> bool:
    steps = [
        abs(after - before) if after is not None and before is not None else None
        for before, after in pairwise(balances)
    ]
    sizes = [abs(amount) for amount in amounts]
    return len(steps) > 1 and steps in (sizes[1:], sizes[:-1])


def _is_written_like_money(candidate: AmountColumns) -> bool:
    return any(map(_has_signs_or_separators, candidate.list_value_columns()))


def _ask_amount_column(candidates: list[AmountColumns], answers: Answers) -> AmountColumns:
    by_value, choices = {}, []
    for candidate in candidates:
        columns = candidate.list_value_columns()
        value = "+".join(str(column.index + 1) for column in columns)
        label = " / ".join(column.label for column in columns if column.label)
        samples = tuple(sample for column in columns for sample in column.samples[:3])
        by_value[value] = candidate
        choices.append(Choice(value, column_label=label or None, column_samples=samples))
    question = Question("amount_column", QuestionKind.AMOUNT_COLUMN, tuple(choices))
    return by_value[answers.require_answer(question)]


def _list_net_values(candidate: AmountColumns, sample: list[Record]) -> list[Decimal]:
    if candidate.amount:
        return _list_values(candidate.amount, sample)
    debits, credits_ = _list_values(candidate.debit, sample), _list_values(candidate.credit, sample)
    return [abs(credit) - abs(debit) for debit, credit in zip(debits, credits_, strict=True)]


def _list_values(column: Column | None, sample: list[Record]) -> list[Decimal]:
    index = column.index if column else None
    return [_parse_value(record.get_cell(index)) or _ZERO for record in sample]


def _list_balances(column: Column, sample: list[Record]) -> list[Decimal | None]:
    return [_parse_value(record.get_cell(column.index)) for record in sample]


def _parse_value(text: str) -> Decimal | None:
    cell = parse_amount(text)
    return cell.value if cell else None
