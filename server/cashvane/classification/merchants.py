"""Merchant normalization: a stable key for rules and a clean name for display."""

import re
from dataclasses import dataclass
from functools import lru_cache

from cashvane.classification.descriptors import Descriptor, parse_descriptor
from cashvane.classification.display_names import format_name
from cashvane.classification.non_merchants import (
    has_only_channel_words,
    is_card_payment,
    is_money_movement,
)
from cashvane.classification.text import HAN_RANGE, fold_text

__all__ = ["Merchant", "extract_merchant_key", "is_card_payment", "parse_merchant"]

_REGION = (
    "A[BKLRZ]|BC|C[AOT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ABDEINOST]|N[BCDEHJLMSVY]|O[HKNR]|P[AE]"
    "|QC|RI|S[CDK]|T[NX]|UT|V[AT]|W[AIVY]"
)
_MONTH = (
    "jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?"
    "|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?"
)
# A store number or phone number ends the name when only a location follows it.
_LOCATION_SUFFIX = re.compile(
    rf"""
    (?<=\S)(?: \ ?\#\ ?\d.* | \ (?i:store)\ \d.*
             | \ \d[\d-]{{2,}}+\ (?:\D+\ )?(?:{_REGION})(?:\ [A-Z]?\d+)*$
             | \ \S+\.(?i:com?|ca|net|io)\S*\ (?:{_REGION})$
             | \ (?i:help)\.\S+$ )
    """,
    re.VERBOSE,
)
_BILLING_MONTH = re.compile(
    rf"\b(rent|payroll|salary|wages|invoice|fees?|retainer|bill)\W+(?:for )?(?:{_MONTH})\b",
    re.IGNORECASE,
)
_NUMBERED_COMPANY = re.compile(r"(\d{6,8}) (ontario|canada|alberta|bc|quebec)\b", re.IGNORECASE)
# These merchants put an order code, which may have no digit, after the asterisk.
_ORDER_CODE = re.compile(
    r"^(amzn mktp(?: \w\w)?|amazon(?:\.com|\.ca| mktpl| prime| reta)?|airbnb|facebk|lyft|vrbo"
    r"|audible|prime video|dropbox|canva|expedia) *\*.*|^(amazon)\.\w*\d\w*",
    re.IGNORECASE,
)
_DATES_AND_REFERENCES = re.compile(
    rf"""
    \b\d{{1,4}}[/.]\d{{1,2}}(?:[/.]\d{{2,4}})?\b | \b\d{{1,4}}(?:-\d{{1,8}})+\b
    | (?<=\s)(?:on\ |for\ )?(?:\d{{1,2}}\ ?)?(?:{_MONTH})\ ?\d{{1,4}}\b
    | \b(?:inv|invoice|ref|order|acct|policy|conf|wk|week|store|no)\b[\s.:\#]*[a-z-]{{0,4}}\d[\w-]*
    | \b(?:inv|ref|x{{2,}})\d+ | \bq[1-4]\b | \ -\ ?\d+\b | \$[\d,.]+ | \bdes: | \bwww\. | https?://
    | (?<=\w)\.(?:com|net|org|io|ca|co|us|ai)\b(?:/\S*)?
    | \d+\s?年度? | [\d一二三四五六七八九十]+月份? | \d+[日期] | 第?[\d一二三四]季度?
    | \([^()]{{1,20}}(?:店|門市)\) | (?<=[\s-])[^\s-]{{1,10}}(?:分店|門市|门店|旗[艦舰]店|分公司)
    | (?<=[\s-])[{HAN_RANGE}]{{2,3}}店$
    | (?:股份)?有限(?:[責责]任)?公司 | (?<=[{HAN_RANGE}])\d{{3,}}
    """,
    re.IGNORECASE | re.VERBOSE,
)
_WORD = re.compile(r"[^\W_]+(?:['’&.+-][^\W_]+)*|&")
_DIGIT_RUN = re.compile(r"\d+")
_NAME_WITH_STORE_NUMBER = re.compile(r"([^\W\d]{3}\D*?)-?\d{3,}(?:qps)?", re.IGNORECASE)
_TRAILING_WORD = re.compile(
    r"ach|ccd|ppd|web|pos|eft|debit|credit|payments?|pmts?|pymt|purchase|autopay|recurring|refund"
    r"|return|pending|inc|llc|llp|lp|ltd|limited|corp|corporation|co|ulc|pllc|qps|&|退款|退[貨货]"
)
_KEY_SEPARATORS = re.compile(rf"[\W_]+(?=[{HAN_RANGE}])|(?<=[{HAN_RANGE}])[\W_]+")
_PUNCTUATION = re.compile(r"[\W_]+")


@dataclass(frozen=True, slots=True)
class Merchant:
    """`key` is equal for all of one merchant's descriptions, and None when there is no merchant."""

    key: str | None
    name: str


def parse_merchant(description: str) -> Merchant:
    """Return the merchant of `description`, without prefixes, store numbers or references."""
    return _extract_merchant(parse_descriptor(description))


def extract_merchant_key(descriptor: Descriptor) -> str | None:
    """Return the merchant key of an already parsed `descriptor`."""
    return _extract_merchant(descriptor).key


# The categorizer and its classifier each ask for one description's merchant, one after the other.
@lru_cache(maxsize=64)
def _extract_merchant(descriptor: Descriptor) -> Merchant:
    words = _extract_name_words(descriptor)
    key = _create_key(words)
    return Merchant(key=key, name=format_name(words) if key else _describe_channel(descriptor))


def _create_key(words: list[str]) -> str | None:
    folded_name = fold_text(" ".join(words))
    if has_only_channel_words(folded_name):
        return None
    return _PUNCTUATION.sub(" ", _KEY_SEPARATORS.sub("", folded_name)).strip()


def _describe_channel(descriptor: Descriptor) -> str:
    """Return the whole description as a name, except for the addenda of an ACH entry."""
    has_addenda = " ID:" in descriptor.text and descriptor.payee_text.strip()
    text = descriptor.payee_text if has_addenda else descriptor.text
    return format_name(text.replace("DES:", " ").split())


def _extract_name_words(descriptor: Descriptor) -> list[str]:
    if is_money_movement(descriptor.text):
        return []
    text = " ".join(descriptor.payee_text.split())
    if company := _NUMBERED_COMPANY.match(text):
        return list(company.groups())
    if text.startswith("7-11"):
        return ["7-Eleven"]
    text = _BILLING_MONTH.sub(r"\1", _ORDER_CODE.sub(r"\1\2", text))
    text = _DATES_AND_REFERENCES.sub(" ", _LOCATION_SUFFIX.sub("", text))
    words: list[str] = []
    for word in _WORD.findall(text):
        if name_part := _remove_reference(word, is_first=not words):
            words.append(name_part)
    while len(words) > 1 and _TRAILING_WORD.fullmatch(words[-1].lower()):
        words.pop()
    return words


def _remove_reference(word: str, *, is_first: bool) -> str:
    """Return the part of `word` that belongs to a name: all of "7-Eleven", none of "0412"."""
    digit_runs = _DIGIT_RUN.findall(word)
    if not digit_runs:
        return word
    if store := _NAME_WITH_STORE_NUMBER.fullmatch(word):
        return store[1]
    digit_count = sum(map(len, digit_runs))
    if word.startswith("0"):
        return ""
    if is_first:
        return word if digit_count <= 4 and len(digit_runs) <= 2 else ""
    is_short = digit_count <= 2 and (len(word) <= 3 or not word.isascii())
    return word if is_short else ""
