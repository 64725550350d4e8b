from tests.fixtures.reports import list_burn_months
from tests.statements.uploading import create_csv, import_file, import_new_account


def create_statement(*dates):
    return create_csv(*(f"2026-{month_and_day},Shop,-100.00" for month_and_day in dates))


def import_statements(owner, first, *others):
    account_id = import_new_account(owner, first)
    for content in others:
        import_file(owner, content, account_id)
    return list_burn_months(owner)


JANUARY = create_statement("01-01", "01-31")
FEBRUARY = create_statement("02-01", "02-28")
MARCH = create_statement("03-02", "03-31")


def test_month_between_two_statements_is_not_in_burn(owner):
    assert import_statements(owner, JANUARY, MARCH) == ["2026-03"]


def test_month_after_an_older_statement_is_not_in_burn(owner):
    assert import_statements(owner, MARCH, JANUARY) == ["2026-03"]


def test_importing_the_missing_month_restores_the_history(owner):
    assert len(import_statements(owner, JANUARY, MARCH, FEBRUARY)) == 3


def test_empty_month_inside_one_statement_is_in_burn(owner):
    assert len(import_statements(owner, create_statement("01-01", "03-31"))) == 3


def test_months_that_a_skipped_cycle_halves_are_not_in_burn(owner):
    first = create_statement("01-01", "01-20", "01-28", "02-05", "02-14")
    third = create_statement("03-15", "03-22", "03-30", "04-07", "04-30")

    assert import_statements(owner, first, third) == ["2026-04"]


def test_monthly_statements_with_one_row_each_leave_no_gap(owner):
    statements = [create_statement(day) for day in ("01-01", "02-01", "03-01", "04-01")]

    assert len(import_statements(owner, *statements)) == 3
