import pytest

from dev.classify_csv import main

HEADER = "description,amount,business_type\n"


def run_command(tmp_path, text):
    path = tmp_path / "rows.csv"
    path.write_text(text, encoding="utf-8")
    main([str(path)])


def test_prints_a_header_and_one_row_per_input_row(tmp_path, capsys):
    run_command(tmp_path, HEADER + "SYSCO,-5,hospitality\n,-5,general\nSTRIPE,5,general\n")
    expected = ["category,confidence", "food_cost,0.95", ",0", "sales_income,0.93"]
    assert capsys.readouterr().out.splitlines() == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("description\nSYSCO\n", "missing columns: amount, business_type"),
        (HEADER + "SYSCO,five,general\n", "line 2: invalid amount 'five'"),
        (HEADER + "SYSCO,5,farm\n", "business_type 'farm'"),
    ],
)
def test_invalid_file_exits_with_the_cause(tmp_path, capsys, text, expected):
    with pytest.raises(SystemExit):
        run_command(tmp_path, text)
    assert expected in capsys.readouterr().err
