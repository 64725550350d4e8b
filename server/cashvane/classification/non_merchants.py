"""Recognition of descriptions that name no merchant: card payments, transfers, checks and cash."""

import re

from cashvane.classification.text import fold_text, limit_description

_ISSUER = (
    r"(?-x:amex|american express|chase|citi(?:bank|card)?|capital ?one|discover|barclay(?:s|card)"
    r"|bank of america|bk of amer|bofa|wells fargo|wf|us bank|synchrony|brex|ramp|divvy"
    r"|apple ?card|visa|master ?card|mbna|rbc|td|bmo|cibc|scotia(?:bank)?)"
)
_STORE_CARD_ISSUER = r"(?-x:amazon|costco|(?:the )?home depot|lowe ?s|sam ?s club|staples|target)"
_ISSUER_QUALIFIER = (
    r"(?:des|inc|us|bank|gsbank|business|credit|card|crd|visa|mc|online|mobile|ach|bill|auto|e)"
)
_PAYMENT = r"(?:e?payments?|e?pay|e?pmt|pymt|pymnt|paymnt|auto\ ?pay|crcardpmt|ccpymt)"
_CARD_PAYMENT = re.compile(
    rf"""
    \b(?:credit\ ?(?:card|crd)|cr\ card|cc)\ (?:des\ |bill\ |auto\ |online\ )?{_PAYMENT}\b
        (?!\ (?:processing|to\ [a-z]))
    | ^(?:(?:business|online|mobile|ach|debit|auto|autopay)\ )*card\ {_PAYMENT}
        (?:[\ \d]|received|to|from|ending|in|ach|ccd|ppd|web|ref|x|checking|chk|savings|business
           |{_ISSUER})*$
    | ^(?:(?:ach|debit|orig|co|name|online|bill|payment|to|business)\ )*{_ISSUER}
        (?:\ {_ISSUER_QUALIFIER}|\ \d+)*\ {_PAYMENT}\b
    | \b{_PAYMENT}\ (?:[\d\ ]+\ )?to\ (?:{_ISSUER}\ )?(?:business\ |credit\ )*(?:card|crd)\b
    | ^{_STORE_CARD_ISSUER}\ (?:business\ |store\ )?card\ {_PAYMENT}\b | ^ba\ electronic\ payment\b
    | \b{_PAYMENT}\ to\ {_ISSUER}[\ \dx]*$
    | \b{_PAYMENT}\ (?:received\ )?thank\ ?you\b | \bthank\ you\ for\ your\ payment\b
    | \bcredit\ crd\b | ^auto(?:pay|matic)\ payment[\ \d]*$
    | \bcardmember\ serv | \bpaiement\ merci\b
    | 信用卡\ ?(?:自[動动])?(?:款|費|[還还]款|[繳缴][款費费]|扣[繳缴款]|[帳账][單单])
    | [繳缴還还]信用卡 | 卡[費款]\ ?(?:扣繳|繳納|自動) | 繳卡[費款]
    | 自[動动][還还]款 | 感謝您的?繳款
    """,
    re.VERBOSE,
)

_OWN_ACCOUNT = (
    r"(?:chk|checking|chequing|sav|savings?|mma|money market|acct|account|share|reserves?"
    r"|card|crd|dda|brokerage|line of credit|(?:operating|payroll|tax(?:es)?)[ \d]*$)"
)
_TRANSFER = r"(?:transfer|xfer|trnsfr|tfr|trf|sweep)"
_ACCOUNT_TRANSFER = re.compile(
    rf"""
    ^(?:(?:online|mobile|internet|banking|internal|external|funds?|book|automatic|auto|recurring
        |scheduled|bank|ach|wire|web|deposit|withdrawal|overdraft|protection|business|\d+)\ )*
        {_TRANSFER}\ (?:\w+\ ){{0,6}}?(?-x:{_OWN_ACCOUNT})(?![a-z])
    | ^(?:business\ )?(?-x:{_OWN_ACCOUNT})\ {_TRANSFER}\b
    | ^(?:internal|account|inter\ ?account|own\ account)\ {_TRANSFER}\b
    | 本人[帳账賬][戶户] | 同名[帳账賬轉转划] | [內内]部[轉转調调] | [帳账賬][戶户][間间互]
    | [轉转][入出至存到自]\ ?(?:活期|活存|定存|定期|[儲储]蓄|支票|基本[戶户]|一般[戶户])
    """,
    re.VERBOSE,
)
_CASH_OR_CHECK = re.compile(
    r"^(?:\w+ ){0,3}?(?:atm|abm)(?![a-z])"
    r"|^(?:e ?)?(?:check|cheque|chk|chq) ?(?:no |number |paid )?\d+$"
    r"|^(?:mobile|remote|branch|counter|teller|cash|night) (?:\w+ )?(?:deposit|withdrawal)\b"
    r"|^(?:deposit|withdrawal) (?:made|id|at)\b"
    r"|^(?:atm|自[動动][櫃柜][員员]機?)"
)
_FEE = re.compile(r"\b(?:fees?|surcharge)\b|手[續续][費费]|年[費费]")
_SEPARATORS = re.compile(r"(?:orig id:.*?entry descr:|[\W_])+")

# A description made only of these words and of references describes a channel, not a merchant.
_CHANNEL_WORDS = re.compile(
    r"\b(?:ach|atm|auto|automatic|autopay|bank|banking|bill|book|branch|business|card|cash|ccd"
    r"|checks?|checking|cheque|chk|conf|confirmation|counter|credit|debit|deposit|direct|domestic"
    r"|draft|e|eft|electronic|ending|epayment|external|from|funds?|id|in|incoming|interac|internet"
    r"|international|misc|mobile|no|number|on|online|out|outgoing|paid|pay|payment|pending|pmt|pos"
    r"|ppd|preauthorized|purchase|received|recurring|ref|reference|refund|regular|remote|return"
    r"|savings|scheduled|sent|teller|tfr|the|to|transaction|transfer|venmo|web|wire|withdrawal"
    r"|x+|xfer|zelle|client|customer|vendor|invoice)\b"
    r"|跨行|行[內内]|[網网][銀银路上]|[銀银]行|手[機机]|行動|自[動动]|[轉转][帳账賬入出]|[匯汇][款入出]|[電电][匯汇]"
    r"|[現现]金|[存提取][款入現现領]|支票|票[據据]|交換|[兌兑][現现付]|[臨临][櫃柜]|柜面|消[費费]|刷卡|退款"
    r"|支付[寶宝]|微信|[財财]付通|[銀银][聯联]|快捷|支付|[付收扣繳缴還还]款|支出|收入|尾[號号]|[帳账][號号戶户]"
    r"|[\W\d_]"
)


def _matches_any(description: str, patterns: tuple[re.Pattern[str], ...]) -> bool:
    """Return whether one of `patterns` matches. The fee for such a movement is not one itself."""
    words = _SEPARATORS.sub(" ", fold_text(limit_description(description))).strip()
    return any(pattern.search(words) for pattern in patterns) and _FEE.search(words) is None


def is_card_payment(description: str) -> bool:
    """Return whether `description` is either side of a credit card bill payment."""
    return _matches_any(description, (_CARD_PAYMENT,))


def is_own_account_transfer(description: str) -> bool:
    """Return whether `description` is a card payment or a transfer between the owner's accounts."""
    return _matches_any(description, (_CARD_PAYMENT, _ACCOUNT_TRANSFER))


def is_money_movement(description: str) -> bool:
    """Return whether `description` is a card payment, own-account transfer, check or cash."""
    return _matches_any(description, (_CARD_PAYMENT, _ACCOUNT_TRANSFER, _CASH_OR_CHECK))


def has_only_channel_words(folded_name: str) -> bool:
    """Return whether `folded_name` is only banking terms and digits, as "wire out 4411" is."""
    return not _CHANNEL_WORDS.sub("", folded_name)
