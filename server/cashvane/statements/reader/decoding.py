"""Turns a file's bytes into text, and refuses formats that are not text."""

import re
from enum import StrEnum

from charset_normalizer import CharsetMatch, from_bytes

from cashvane.profiles.models import Language
from cashvane.statements.reader.errors import RefusalCause, StatementRefusedError


class StatementEncoding(StrEnum):
    """The encodings that the owner can name. Each value is a Python codec name."""

    UTF_8 = "utf_8"
    UTF_16 = "utf_16"
    BIG5 = "cp950"
    BIG5_HONG_KONG = "big5hkscs"
    GB18030 = "gb18030"
    WESTERN_EUROPEAN = "cp1252"
    CENTRAL_EUROPEAN = "cp1250"
    CYRILLIC = "cp1251"
    JAPANESE = "cp932"
    KOREAN = "cp949"


_UNICODE_ENCODINGS = ["utf_8", "utf_16", "utf_16_le"]
_LIKELY_ENCODINGS = {
    Language.ENGLISH: [*_UNICODE_ENCODINGS, "cp1252", "cp950", "gb18030"],
    Language.TRADITIONAL_CHINESE: [*_UNICODE_ENCODINGS, "cp950", "big5hkscs", "gb18030"],
    Language.SIMPLIFIED_CHINESE: [*_UNICODE_ENCODINGS, "gb18030", "cp950"],
}
# Big5 text that is decoded as GB18030 has characters of Unicode's private use area.
_PRIVATE_USE_CHARACTER = re.compile("[\ue000-\uf8ff]")

_FILE_SIGNATURES = [
    (re.compile(signature, re.DOTALL), cause, format_name)
    for signature, cause, format_name in [
        (rb"\s*%PDF-", RefusalCause.PDF, "a PDF document"),
        (rb"\xd0\xcf\x11\xe0", RefusalCause.SPREADSHEET, "an Excel workbook"),
        (
            rb"PK\x03\x04.*(xl/|\[Content_Types\]|opendocument\.spreadsheet|\.iwa)",
            RefusalCause.SPREADSHEET,
            "a spreadsheet workbook",
        ),
        (rb"PK\x03\x04|\x1f\x8b|Rar!|7z\xbc\xaf", RefusalCause.ARCHIVE, "a compressed archive"),
        (
            rb"\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF....WEBP|II\*\x00|MM\x00\*|....ftyp(hei|mif|avi)",
            RefusalCause.IMAGE,
            "an image",
        ),
    ]
]
_SIGNATURE_BYTE_COUNT = 4096


def reject_binary_formats(content: bytes) -> None:
    for signature, cause, format_name in _FILE_SIGNATURES:
        if signature.match(content[:_SIGNATURE_BYTE_COUNT]):
            raise StatementRefusedError(cause, f"The file is {format_name}, not OFX, QFX or CSV.")


def list_likely_encodings(
    language: Language, usual_encoding: StatementEncoding | None
) -> list[str]:
    """Return the candidates for a file; `usual_encoding` is that of the account's earlier files."""
    return [*_UNICODE_ENCODINGS, usual_encoding] if usual_encoding else _LIKELY_ENCODINGS[language]


def decode_text(content: bytes, candidates: list[str], language: Language) -> str:
    # The default threshold rejects valid statements, which are mostly digits and punctuation.
    matches = from_bytes(content, cp_isolation=candidates, threshold=float("inf"))
    if not matches:
        raise StatementRefusedError(
            RefusalCause.WRONG_ENCODING, f"The file is not text in any of {candidates}."
        )
    return str(max(matches, key=lambda match: _rank_match(match, language)))


def _rank_match(match: CharsetMatch, language: Language) -> tuple[bool, bool]:
    """Correct the library's order, which decides between matches of equal rank.

    It ranks UTF-8 with a "€" below Windows-1252, and a short GB18030 file below Big5.
    """
    is_expected = language == Language.SIMPLIFIED_CHINESE and match.encoding == "gb18030"
    return match.encoding == "utf_8", is_expected and not _PRIVATE_USE_CHARACTER.search(str(match))
