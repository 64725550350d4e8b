import pytest

from tests.statements.reading import (
    answer_question,
    get_question,
    read_amounts,
    read_file,
    read_rows,
    read_statement,
)

EXPECTED_ROWS = [("2026-03-14", "-12.50", "Corner Shop"), ("2026-03-16", "900.00", "Client")]

LAYOUTS = {
    "tabs": "Date\tPayee\tAmount\n2026-03-14\tCorner Shop\t-12,50\n2026-03-16\tClient\t900,00",
    "pipes": "Date|Payee|Amount\n2026-03-14|Corner Shop|-12.50\n2026-03-16|Client|900.00",
    "separator_line": """sep=;
Dato;Tekst;Beløb
14.03.2026;Corner Shop;-12,50
16.03.2026;Client;900""",
    "french_sides": """Date opération;Libellé;Débit euros;Crédit euros
14/03/2026;Corner Shop;12,50;
16/03/2026;Client;;900,00""",
    "norwegian_sides": """Dato;Forklaring;Rentedato;Ut fra konto;Inn på konto
14.03.2026;Corner Shop;15.03.2026;12,50;
16.03.2026;Client;17.03.2026;;900,00""",
    "japanese_sides": """日付,摘要,お支払金額,お預り金額,残高
2026/3/14,Corner Shop,12.50,,87.50
2026/3/16,Client,,900,987.50""",
    "credit_before_debit": """Date,Narrative,Credit Amount,Debit Amount
14 Mar 2026,Corner Shop,,12.50
16 Mar 2026,Client,900.00,""",
    "one_signed_column_named_for_both_sides": """Date,Description,Debit/Credit
2026-03-14,Corner Shop,-12.50
2026-03-16,Client,900.00""",
    "identifiers": """Sort Code,Account Number,Posting Date,Check No,Description,Amount
'00-00-00,00441234,03/14/2026,1043,Corner Shop,-12.50
'00-00-00,00441234,03/16/2026,,Client,900.00""",
    "foreign_amount_first": """Date,Description,Original Amount,Exchange Rate,Amount
2026-03-14,Corner Shop,-10.00,1.25,-12.50
2026-03-16,Client,720.00,1.25,900.00""",
    "gross_and_net": """Date,Name,Gross,Fee,Net
2026-03-14,Corner Shop,-12.50,0.00,-12.50
2026-03-16,Client,930.00,-30.00,900.00""",
    "two_pairs": """交易日期,交易场所,交易金额(收入),交易金额(支出),记账金额(收入),记账金额(支出)
2026-03-14,Corner Shop,,250,,12.50
2026-03-16,Client,900.00,,900.00,""",
    "two_row_header": """Date,Description,Amount,
,,Debit,Credit
2026-03-14,Corner Shop,12.50,
2026-03-16,Client,,900.00""",
    "camel_case_header": """bookingDate,remittanceText,debitAmount,creditAmount
2026-03-14,Corner Shop,12.50,
2026-03-16,Client,,900.00""",
    "spreadsheet_guards": """Date,Payee,Amount
="20260314",Corner Shop,="-12.50"
'20260316,Client,'900.00""",
    "summary_table_first": """Description,,Summary Amt.
Beginning balance as of 03/01/2026,,100.00
Total debits,,-12.50

Date,Description,Amount,Running Bal.
03/01/2026,Beginning balance as of 03/01/2026,,100.00
03/14/2026,Corner Shop,-12.50,87.50
03/16/2026,Client,900.00,987.50""",
    "title_that_names_a_date_and_a_total": """Export date: 2026-03-31,Total out: 12.50
Date,Amount,Payee
2026-03-14,-12.50,Corner Shop
2026-03-16,900.00,Client""",
    "two_digit_years": "Datum;Text;Betrag\n14.03.26;Corner Shop;-12,50\n16.03.26;Client;900,00",
    "markers_under_a_description_label": """Details,Date,Description,Amount
DEBIT,2026-03-14,Corner Shop,-12.50
CREDIT,2026-03-16,Client,900.00""",
    "description_under_a_reference_label": """Date,Amount,Transaction Ref1
2026-03-14,-12.50,Corner Shop
2026-03-16,900.00,Client""",
    "repeated_header": """Date,Payee,Amount\n2026-03-14,Corner Shop,-12.50
Date,Payee,Amount\n2026-03-16,Client,900.00""",
    "unknown_language": """Siku;Maelezo;Kiasi;Baqi
14.03.2026;Corner Shop;-12,50;87,50
16.03.2026;Client;900,00;987,50""",
    "headerless_with_filler": '''"03/14/2026","-12.50","*","","Corner Shop"
"03/16/2026","900.00","*","1043","Client"''',
    "headerless_with_balance": """14/03/2026,-12.50,Corner Shop,+87.50
16/03/2026,+900.00,Client,+987.50""",
    "headerless_with_account_number": """44123499,20260314,Corner Shop,-12.50
44123499,20260316,Client,900.00""",
    "headerless_credit_first": """2026-03-14,Corner Shop,,12.50,87.50
2026-03-16,Client,900.00,,987.50""",
}


@pytest.mark.parametrize("layout_name", LAYOUTS)
def test_layout_gives_the_same_rows(layout_name):
    assert read_rows(LAYOUTS[layout_name]) == EXPECTED_ROWS


def test_posting_date_is_preferred_to_the_transaction_and_value_dates():
    content = "Value Date,Transaction Date,Posting Date,Amount\n2026-03-01,2026-03-02,2026-03-03,-1"

    assert read_rows(content)[0][0] == "2026-03-03"


def test_two_possible_amount_columns_raise_a_question():
    content = "2026-03-14,Corner Shop,-12.50,40.10\n2026-03-16,Client,900.00,17.25"

    question = get_question(content)

    assert question.kind == "amount_column"
    assert question.choices[0].column_samples == ("-12.50", "900.00")
    assert read_amounts(content, answers=answer_question(content, "3")) == [-12.5, 900]


def test_two_unlabelled_sides_without_a_balance_raise_a_question():
    assert get_question("2026-03-14,Corner Shop,12.50,\n2026-03-16,Client,,900.00").kind == "sign"


def test_each_currency_is_its_own_statement():
    content = "Date,Payee,Amount,Currency\n2026-03-14,A,-1.00,HKD\n2026-03-15,B,-2.00,CNY"

    assert [statement.currency for statement in read_file(content).statements] == ["HKD", "CNY"]


def test_currency_of_a_foreign_purchase_is_not_the_statement_currency():
    content = """Date,Payee,Amount,Foreign Amount,Currency
2026-03-14,A,-12.50,-10.00,EUR
2026-03-15,B,-2.00,-300,JPY"""

    assert read_statement(content).currency is None


def test_each_account_is_its_own_statement():
    content = "Account,Date,Payee,Amount\nMain,2026-03-14,A,-1.00\nReserve,2026-03-15,B,2.00"

    labels = [statement.account_label for statement in read_file(content).statements]

    assert labels == ["Main", "Reserve"]
