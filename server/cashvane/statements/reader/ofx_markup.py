"""Parses OFX markup, SGML or XML, into an element tree."""

import html
import re
from xml.etree.ElementTree import Element

from ofxtools.Parser import TreeBuilder

from cashvane.statements.reader.errors import (
    MAX_ROW_COUNT,
    RefusalCause,
    StatementRefusedError,
    check_row_count,
)

_ROOT_START = re.compile(r"<OFX[\s>]", re.IGNORECASE)
_MAX_HEADER_LENGTH = 4096
_MAX_TAG_COUNT = 12 * MAX_ROW_COUNT
# The terminators are optional so that an unterminated section is scanned only once.
_CDATA = re.compile(r"<!\[CDATA\[(.*?)(?:\]\]>|\Z)", re.DOTALL)
_COMMENT = re.compile(r"<!--.*?(?:-->|\Z)", re.DOTALL)
# Any "<" that does not start a plain upper-case tag.
_IRREGULAR_TAG = re.compile(
    r"<(?!/?[A-Z][A-Z0-9._]*>)(?:(/?[A-Za-z][A-Za-z0-9._]*)(?:\s+xmlns[^<>]*|\s*)(/?)>)?"
)
_END_TAG = re.compile(r"</([A-Z0-9._]+)>")
_START_TAG_WITH_TEXT = re.compile(r"<([A-Z0-9._]+)>\s*[^\s<]")
_START_TAG_WITHOUT_TEXT = re.compile(r"<([A-Z0-9._]+)>(?:\s*</\1>|(?=\s*<))")


def is_ofx(text: str) -> bool:
    return _ROOT_START.search(text, 0, _MAX_HEADER_LENGTH) is not None


def parse_markup(text: str) -> Element:
    """Return the <OFX> element.

    Only the library's tree builder is used. Its header parser and its models enforce the OFX
    specification, which the files of many banks break with empty or overlong fields.
    """
    check_row_count(text.count("<"), _MAX_TAG_COUNT)
    markup = _normalize_markup(text)
    start_index, end_index = markup.find("<OFX>"), markup.rfind("</OFX>")
    if not 0 <= start_index < end_index:
        raise StatementRefusedError(RefusalCause.DAMAGED, "The OFX file ends before </OFX>.")
    builder = TreeBuilder()
    try:
        builder.feed(markup[start_index:end_index] + "</OFX>")
        return builder.close()
    except (SyntaxError, IndexError) as error:
        raise StatementRefusedError(RefusalCause.DAMAGED, "The OFX markup is malformed.") from error


def get_text(element: Element, path: str) -> str:
    return html.unescape(element.findtext(path, ""))


def _normalize_markup(text: str) -> str:
    """Rewrite `text` to upper-case tags and escaped text, which the tree builder requires."""
    text = _CDATA.sub(lambda match: html.escape(match[1]), text)
    text = _IRREGULAR_TAG.sub(_normalize_tag, _COMMENT.sub("", text))
    # The builder would take an empty SGML field for an aggregate that contains what follows it.
    aggregate_tags = set(_END_TAG.findall(text)) - set(_START_TAG_WITH_TEXT.findall(text))
    return _START_TAG_WITHOUT_TEXT.sub(
        lambda match: match[0] if match[1] in aggregate_tags else "", text
    )


def _normalize_tag(match: re.Match[str]) -> str:
    name, self_closing_slash = match.groups()
    if name is None:
        return "&lt;"
    return "" if self_closing_slash else f"<{name.upper()}>"
