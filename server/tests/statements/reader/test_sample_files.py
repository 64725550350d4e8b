"""Each sample file gives its rows, however it was saved."""

import pytest

from tests.statements.reading import FILES_DIRECTORY, read_rows

EXPECTED_ROWS = {
    "signed_checking.csv": [
        ("2026-03-02", "-4.50", "Harbor Coffee"),
        ("2026-03-05", "1250.00", "Lumen Studio, Inc"),
        ("2026-03-17", "-1800.00", "Maple Street Rent"),
        ("2026-03-28", "-12.25", "Café Miró"),
    ],
    "debit_credit_checking.csv": [
        ("2026-03-02", "-4.50", "Harbor Coffee"),
        ("2026-03-05", "1250.00", "Lumen Studio"),
        ("2026-03-17", "-1800.00", "Maple Street Rent"),
    ],
    "german_checking.csv": [
        ("2026-03-17", "-1800.00", "Hausverwaltung Groß Miete März Dauerauftrag"),
        ("2026-03-05", "1250.00", "Lumen GmbH Rechnung 7 Gutschrift"),
        ("2026-03-02", "-4.50", "Bäckerei Müller Kartenzahlung"),
    ],
    "headerless_checking.csv": [
        ("2026-03-02", "-4.50", "HARBOR COFFEE"),
        ("2026-03-05", "1250.00", "LUMEN STUDIO"),
        ("2026-03-17", "-1800.00", "MAPLE STREET RENT"),
    ],
    "charges_positive_credit.csv": [
        ("2026-03-02", "-4.50", "HARBOR COFFEE"),
        ("2026-03-14", "-1086.10", "PAPER AND PENS"),
        ("2026-03-20", "500.00", "PAYMENT RECEIVED - THANK YOU"),
        ("2026-03-25", "-41.00", "CITY FUEL"),
    ],
    "taiwan_credit.csv": [
        ("2026-03-04", "5200.00", "自動扣繳 謝謝"),
        ("2026-03-02", "-1850.00", "大台北瓦斯"),
        ("2026-03-16", "-225.00", "UBER EATS"),
        ("2026-03-20", "-160.00", "FIGMA"),
    ],
    "taiwan_checking.csv": [
        ("2026-03-02", "-1850.00", "代繳 大台北瓦斯"),
        ("2026-03-05", "12000.00", "跨行轉入 光點設計"),
        ("2026-03-17", "-25000.00", "轉帳 三月租金"),
    ],
    "mainland_checking.csv": [
        ("2026-03-02", "-88.00", "美团 消费"),
        ("2026-03-05", "1250.00", "光点设计有限公司 转账"),
        ("2026-03-17", "-6000.00", "枫林物业 转账"),
    ],
    "sgml_checking.ofx": [
        ("2026-03-02", "-4.50", "Harbor Coffee"),
        ("2026-03-05", "1250.00", "Lumen Studio Invoice 7"),
    ],
    "xml_credit.qfx": [("2026-03-14", "-86.10", "Paper & Pens")],
}

SAVE_FUNCTIONS = {
    "crlf": lambda text: text.replace("\n", "\r\n").encode(),
    "cr": lambda text: text.replace("\n", "\r").encode(),
    "no_final_newline": lambda text: text.rstrip().encode(),
    "upper_case": lambda text: text.upper().encode(),
    "lower_case": lambda text: text.lower().encode(),
    "padded_lines": lambda text: text.replace("\n", "  \n ").encode(),
    "empty_rows": lambda text: ("\n\n" + text.replace("\n", "\n\n \n")).encode(),
    "utf_8_bom": lambda text: text.encode("utf-8-sig"),
    "utf_16": lambda text: text.encode("utf-16"),
    "utf_16_without_bom": lambda text: text.encode("utf-16-le"),
}


def fold_descriptions(rows):
    return [(posted_date, amount, text.casefold()) for posted_date, amount, text in rows]


def get_account_type(file_name):
    return "credit" if "_credit." in file_name else "checking"


@pytest.mark.parametrize("file_name", EXPECTED_ROWS)
def test_sample_file_gives_its_rows(file_name):
    content = (FILES_DIRECTORY / file_name).read_bytes()

    assert read_rows(content, get_account_type(file_name)) == EXPECTED_ROWS[file_name]


@pytest.mark.parametrize("save_name", SAVE_FUNCTIONS)
@pytest.mark.parametrize("file_name", EXPECTED_ROWS)
def test_sample_file_reads_the_same_when_saved_differently(file_name, save_name):
    content = SAVE_FUNCTIONS[save_name]((FILES_DIRECTORY / file_name).read_text("utf-8"))

    rows = read_rows(content, get_account_type(file_name))

    assert fold_descriptions(rows) == fold_descriptions(EXPECTED_ROWS[file_name])
