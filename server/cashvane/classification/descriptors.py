"""Separation of a bank descriptor into its channel, payment processor and payee text."""

import re
from dataclasses import dataclass
from functools import lru_cache

from cashvane.classification.text import compact_text, limit_description

_DATE = r"(?:\d{2,4}[/.-]|\d/)\d{1,2}(?:[/.-]\d{2,4})?"
_NOT_A_FEE = r"(?!\W*(?:(?:transfer|transaction|payment)\ )?(?:fees?\b|手[續续][費费]))"
_DIRECT_PAYMENT_PREFIX = re.compile(
    rf"""
    (?: (?:zelle|venmo|cash\ ?app|(?:interac\ )?e-?transfer)
          (?:\ (?:business|payment|transfer|sent|received|debit|credit))*\ ?(?:\*|(?:to|from)\b|-)
      | (?:(?:online|domestic|international|intl|incoming|outgoing|bank|ach)\ )*
          (?:wire(?:\ transfer)?|transfer|payment|bill\ ?pay(?:ment)?)(?:\ (?:out|in|sent))?
          \ (?:to|from)\b
      | (?:(?:online|domestic|international|intl|incoming|outgoing)\ )*wire\ (?:transfer|out|in)\b
      | wire\ type:.{{0,80}}?\b(?:bnf|orig):
      | (?:check|cheque)\ \#?\d+\ (?:to\b)?
      | (?:跨行|[網网][銀银路]|手[機机]|行[內内動]|微信|支付[寶宝])?
          (?:[轉转][帳账賬出入]|[匯汇][款出入])[給给至]?
    ){_NOT_A_FEE}[\s:-]*
    """,
    re.IGNORECASE | re.VERBOSE,
)
_CHANNEL_PREFIX = re.compile(
    rf"""
    (?:(?: (?:(?:recurring|pos|debit|visa|check|card|dbt|crd|pin|interac|contactless)\ )*
             (?:purchase|payment|purchase\ return)\ authorized\ on\b
         | (?:(?:recurring|pos|debit|visa|check|card|pin|interac|contactless|point\ of\ sale)\ )+
             (?:purchase|payment|debit|withdrawal|refund)\b(?:\ (?:to|at|with\ pin)\b)?
         | (?:check\ ?card|chkcard|dbt\ crd|debit\ card|purchase)\b(?:\ \d{{4}}\b)?
         | (?:ach|eft|electronic|direct|pre-?authori[sz]ed)
             \ (?:debit|credit|payment|pmt|withdrawal|deposit)\b(?:\ (?:to|from)\b)?
         | (?:pos|ach|pending|refund(?:\ from)?|(?:online\ )?bill\ ?pay(?:ment)?)(?=[\s:])
         | orig\ co\ name: | {_DATE}(?=\s)
         | paypal\ +(?:des:)?(?:inst\ xfer|echeck|purchase)(?:\ +id:)?
         | (?:[財财]付通|支付[寶宝]|微信支付|[銀银][聯联]|京东支付|云闪付|快捷支付
             |刷卡消[費费]|消[費费]|退款|連加|街口支付|綠界|藍新|line\ ?pay)(?=\s*[-*:_]|\s)
             (?![\s:*_-]*(?:[撥拨]款|請款|提領))  # In its own payout the channel is the merchant.
         | 代[繳扣缴](?!代)
       ){_NOT_A_FEE}[\s:*_-]*)+
    """,
    re.IGNORECASE | re.VERBOSE,
)
# Some banks replace the asterisk after a processor's prefix with a space.
_PROCESSOR_PREFIX = re.compile(
    r"(?:sq|squ|gosq\.com|tst|toast|paypal|pp|sp|in|int|py|pay|fs|fsp|wpy|clv|clover|bt|dri|cbi"
    r"|2co|2co\.com|paddle\.net|paddle|stripe|sumup|zettle|iz|ztl|ls|eb|dd|par|spo|olo|cke|act"
    r"|wl|nnt|dnh|ssp)(?: ?\*|  )\s*(?!\s|des:|transfer\b|payout\b)"
    r"|(?:sq|tst|sp)[ -]+(?!plus\b)",
    re.IGNORECASE,
)
# ACH addenda hold references and the account holder's own name.
_ADDENDA = re.compile(
    r"\b(?:(?:co |orig |web |ppd |ccd |ind )?id|indn|ind name|trace#?|trn|details|desc date)\s?:"
    r"|\bref[*#:]|\bconf(?:irmation)?\s?#|\bcard \d{4}$|\bcard ending\b",
    re.IGNORECASE,
)
_ENTRY_DESCRIPTION = re.compile(r"\bentry descr:(.{1,20}?)\s*(?:sec:|$)", re.IGNORECASE)


@dataclass(frozen=True, slots=True)
class Descriptor:
    """The parts of a description. `text` is all of it in half width; `processor` may be empty."""

    text: str
    payee_text: str
    processor: str
    is_direct_payment: bool


# Ingestion, the categorizer and the classifier each parse one description, in quick succession.
@lru_cache(maxsize=64)
def parse_descriptor(description: str) -> Descriptor:
    text = payee_text = limit_description(description)
    if channel := _CHANNEL_PREFIX.match(payee_text):
        payee_text = payee_text[channel.end() :]
    if direct_payment := _DIRECT_PAYMENT_PREFIX.match(payee_text):
        payee_text = payee_text[direct_payment.end() :]
    if processor := _PROCESSOR_PREFIX.match(payee_text):
        payee_text = payee_text[processor.end() :]
    if addenda := _ADDENDA.search(payee_text):
        entry = _ENTRY_DESCRIPTION.search(payee_text, addenda.start())
        payee_text = payee_text[: addenda.start()] + (f" {entry[1]}" if entry else "")
    return Descriptor(
        text=text,
        payee_text=payee_text,
        processor=compact_text(processor[0]) if processor else "",
        is_direct_payment=direct_payment is not None,
    )
