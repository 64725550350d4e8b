import json

from dev.parse_statement import main


def run_command(tmp_path, content, *arguments):
    path = tmp_path / "statement.csv"
    path.write_text(content)
    return main(["--account-type", "checking", *arguments, str(path)])


def test_command_prints_the_rows_as_json(tmp_path, capsys):
    exit_status = run_command(tmp_path, "Date,Payee,Amount\n2026-03-02,Shop,-4.5")

    assert exit_status == 0
    assert json.loads(capsys.readouterr().out) == [
        {"date": "2026-03-02", "amount": "-4.50", "description": "Shop"}
    ]


def test_command_exits_with_the_question(tmp_path, capsys):
    exit_status = run_command(tmp_path, "Date,Payee,Amount\n02/03/2026,Shop,-4.5")

    assert exit_status == 2
    assert "is the day or the month first?" in capsys.readouterr().err


def test_command_exits_with_the_cause(tmp_path, capsys):
    exit_status = run_command(tmp_path, "%PDF-1.7")

    assert exit_status == 2
    assert "PDF" in capsys.readouterr().err
