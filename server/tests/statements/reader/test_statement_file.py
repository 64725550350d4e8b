import contextlib
import io
import zipfile

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from cashvane.profiles.models import Language
from cashvane.statements.reader.decoding import StatementEncoding
from cashvane.statements.reader.errors import MAX_FILE_BYTES, MAX_ROW_COUNT, StatementRefusedError
from cashvane.statements.reader.questions import UnansweredQuestionError
from tests.statements.reading import (
    FILES_DIRECTORY,
    create_ofx,
    get_refusal_cause,
    read_file,
    read_rows,
)

BIG5_FILE = "交易日期,摘要,金額\n115/03/02,大台北瓦斯,-1850\n".encode("big5")
GBK_FILE = "交易日期,摘要,金额\n2026-03-02,美团,-88.00\n".encode("gbk")


def create_zip(member_name):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w") as archive:
        archive.writestr(member_name, "content")
    return buffer.getvalue()


@pytest.mark.parametrize("language", Language)
def test_big5_file_keeps_its_text(language):
    assert read_rows(BIG5_FILE, language=language) == [("2026-03-02", "-1850.00", "大台北瓦斯")]


@pytest.mark.parametrize("language", Language)
def test_gbk_file_keeps_its_text(language):
    assert read_rows(GBK_FILE, language=language) == [("2026-03-02", "-88.00", "美团")]


def test_short_gbk_file_is_not_taken_for_big5_in_simplified_chinese():
    content = "2026-03-02,美团,-88.00".encode("gbk")

    assert read_rows(content, language=Language.SIMPLIFIED_CHINESE)[0][2] == "美团"


def test_utf_8_file_with_a_euro_sign_is_not_taken_for_windows_1252():
    assert read_rows("Date,Payee,Amount\n2026-03-02,€5,-88.00\n")[0][2] == "€5"


def test_named_encoding_is_used():
    content = "Дата;Описание;Сумма\n02.03.2026;Магазин;-5,00".encode("cp1251")

    assert read_rows(content, encoding=StatementEncoding.CYRILLIC)[0][2] == "Магазин"


def test_named_encoding_that_cannot_decode_the_file_is_refused():
    cause = get_refusal_cause(BIG5_FILE, encoding=StatementEncoding.UTF_8)

    assert cause == "statement_wrong_encoding"


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        pytest.param(b"", "statement_empty", id="empty"),
        pytest.param(b"%PDF-1.7\n", "statement_is_pdf", id="pdf"),
        pytest.param(create_zip("xl/workbook.xml"), "statement_is_spreadsheet", id="xlsx"),
        pytest.param(b"\xd0\xcf\x11\xe0\xa1\xb1", "statement_is_spreadsheet", id="xls"),
        pytest.param(create_zip("statement.csv"), "statement_is_archive", id="zip"),
        pytest.param(b"\x89PNG\r\n\x1a\n", "statement_is_image", id="png"),
        pytest.param(b"\xff\xd8\xff\xe0", "statement_is_image", id="jpeg"),
        pytest.param(bytes(range(256)) * 8, "statement_wrong_encoding", id="binary"),
        pytest.param(b"Dear owner,\nhello.", "statement_not_recognized", id="letter"),
        pytest.param(b"Name,Phone\nAda,5550100", "statement_not_recognized", id="contacts"),
        pytest.param(b"Date,Description,Amount\n", "statement_no_transactions", id="header"),
    ],
)
def test_file_that_is_not_a_statement_is_refused_with_its_cause(content, cause):
    assert get_refusal_cause(content) == cause


def test_file_over_the_size_limit_is_refused():
    assert get_refusal_cause(b"x" * (MAX_FILE_BYTES + 1)) == "statement_too_large"


def test_csv_over_the_row_limit_is_refused():
    content = "Date,Payee,Amount\n" + "2026-03-02,A,-1\n" * (MAX_ROW_COUNT + 1)

    assert get_refusal_cause(content) == "statement_too_many_rows"


def test_ofx_over_the_row_limit_is_refused():
    content = create_ofx(["<TRNAMT>1"] * (MAX_ROW_COUNT + 1))

    assert get_refusal_cause(content) == "statement_too_many_rows"


def test_csv_at_the_row_limit_is_read():
    content = "Date,Payee,Amount\n" + "2026-03-02,A,-1\n" * MAX_ROW_COUNT

    assert len(read_rows(content)) == MAX_ROW_COUNT


@settings(max_examples=300)
@given(
    text=st.sampled_from([path.read_text("utf-8") for path in sorted(FILES_DIRECTORY.iterdir())]),
    edits=st.lists(
        st.tuples(
            st.integers(0, 900), st.integers(0, 40), st.text('0139,;."/-<>\n aé日', max_size=6)
        ),
        max_size=5,
    ),
    account_type=st.sampled_from(["checking", "credit"]),
)
def test_corrupted_file_is_read_refused_or_questioned(text, edits, account_type):
    for position, removed_count, inserted_text in edits:
        index = position % (len(text) + 1)
        text = text[:index] + inserted_text + text[index + removed_count :]

    with contextlib.suppress(StatementRefusedError, UnansweredQuestionError):
        assert read_file(text, account_type).statements
