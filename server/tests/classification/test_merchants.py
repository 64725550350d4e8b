import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from cashvane.classification.merchants import is_card_payment, parse_merchant


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("SQ *BLUE OAK 0412", "SQ *BLUE OAK 0419"),
        ("SQ *BLUE OAK 0412", "Blue Oak"),
        ("PAYPAL *BLUE OAK", "PAYPAL  BLUE OAK"),
        ("TST* BLUE OAK - 12", "BLUE OAK #7 AUSTIN TX"),
        ("ＢＬＵＥ　ＯＡＫ　０４１２", "blue oak"),
        ("CAFÉ RENÉ", "CAFE RENE"),
        ("JOE'S PIZZA, INC.", "JOES PIZZA"),
        ("BLUE OAK 03/14", "BLUE OAK 2026-04-02"),
        ("OAK PARTNERS RENT MARCH", "OAK PARTNERS RENT APRIL 2026"),
        ("BLUE OAK INV 1042", "BLUE OAK INV-A77"),
        ("AMZN Mktp US*2K4LM81Q2", "AMZN Mktp US*ABCDEFG"),
        ("GOOGLE *ADS8812345", "GOOGLE *ADS1200987"),
        ("CHECKCARD 0314 SHELL OIL 57444 AUSTIN TX 2469", "SHELL OIL 57445 DALLAS TX"),
        ("PURCHASE AUTHORIZED ON 03/14 STARBUCKS STORE 123 SEATTLE WA", "STARBUCKS"),
        ("GUSTO DES:NET ID:6SEM INDN:OAK LLC", "ORIG CO NAME:GUSTO ORIG ID:91 CO ENTRY DESCR:NET"),
        ("Zelle payment to Mary Lee JPM99b3kq7", "ZELLE TO MARY LEE CONF# abcde"),
        ("薪資轉帳 114年03月", "薪資轉帳 114年04月"),
        ("全聯福利中心-大安店", "全聯福利中心 信義門市"),
        ("财付通-瑞幸咖啡(西湖店)", "支付宝-瑞幸咖啡"),
        ("7-11 信義門市", "7-ELEVEN 33412"),
    ],
)
def test_descriptions_of_one_merchant_share_a_key(first, second):
    assert parse_merchant(first).key is not None
    assert parse_merchant(first).key == parse_merchant(second).key


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("SQ *BLUE OAK", "SQ *BLUE BOTTLE"),
        ("PAYPAL *ADOBE", "PAYPAL *SPOTIFY"),
        ("UBER *TRIP", "UBER *EATS"),
        ("GOOGLE *ADS", "GOOGLE *CLOUD"),
        ("INTUIT 4821 DES:PAYROLL", "INTUIT 6112 TRAN FEE"),
        ("STUDIO 54", "STUDIO 21"),
        ("2468013 ONTARIO INC", "1357924 ONTARIO INC"),
        ("ZELLE TO SALLY MAY", "ZELLE TO SALLY JUNE"),
        ("WIRE TRANSFER TO ACME GMBH", "WIRE TRANSFER TO BOLT GMBH"),
        ("轉帳 王小明", "轉帳 陳大文"),
        ("支付宝-瑞幸咖啡", "支付宝-顺丰速运"),
    ],
)
def test_different_merchants_have_different_keys(first, second):
    assert len({parse_merchant(first).key, parse_merchant(second).key, None}) == 3


@pytest.mark.parametrize(
    "description",
    [
        "",
        "12345",
        "CHECK 1043",
        "CHECK #1043",
        "ATM DEPOSIT",
        "ATM WITHDRAWAL 004821 100 BROADWAY",
        "MOBILE DEPOSIT REF 4182",
        "WIRE OUT 4411",
        "VENMO PAYMENT 1029384",
        "ONLINE TRANSFER TO SAVINGS 1234",
        "Online Banking transfer from CHK 1234",
        "TRANSFER TO PAYROLL",
        "PAYMENT THANK YOU",
        "ATM提款",
        "跨行轉帳",
        "本人帳戶互轉",
        "支付宝-转账",
        "信用卡还款",
    ],
)
def test_description_without_a_merchant_has_no_key(description):
    assert parse_merchant(description).key is None


@pytest.mark.parametrize(
    ("description", "expected"),
    [
        ("SYSCO FOOD SUPPLY 0482 ACH", "Sysco Food Supply"),
        ("SQ *BLUE OAK 0412", "Blue Oak"),
        ("JOE'S BBQ #12", "Joe's BBQ"),
        ("FACEBK *XKQPLM", "Facebook"),
        ("DigitalOcean.com", "DigitalOcean"),
        ("MOTEL 6 #1234", "Motel 6"),
        ("統一速達股份有限公司", "統一速達"),
        ("CHECK 1043", "Check 1043"),
        ("AMERICAN EXPRESS DES:ACH PMT ID:M12 INDN:OAK LLC", "American Express ACH Payment"),
    ],
)
def test_name_is_clean_for_display(description, expected):
    assert parse_merchant(description).name == expected


@pytest.mark.parametrize(
    "description",
    [
        "CREDIT CARD PAYMENT",
        "CARD PAYMENT - BUSINESS VISA 4821",
        "CHASE CREDIT CRD AUTOPAY",
        "AMEX EPAYMENT ACH PMT",
        "CAPITAL ONE CRCARDPMT",
        "ORIG CO NAME:AMERICAN EXPRESS ORIG ID:47 DESC DATE:250301 CO ENTRY DESCR:ACH PMT",
        "Payment to Chase card ending in 1234",
        "AUTOMATIC PAYMENT - THANK YOU",
        "繳信用卡費",
        "信用卡还款",
    ],
)
def test_card_payment_is_recognized(description):
    assert is_card_payment(description)


@pytest.mark.parametrize(
    "description",
    [
        "CARD PAYMENT TO TESCO",
        "CREDIT CARD PAYMENT FEE",
        "AMEX SETTLEMENT",
        "TRANSFER TO SAVINGS",
        "聯合信用卡處理中心 請款入帳",
    ],
)
def test_other_use_of_card_words_is_not_a_card_payment(description):
    assert not is_card_payment(description)


@settings(derandomize=True, deadline=None, max_examples=200)
@given(st.text(max_size=500))
def test_key_is_never_an_empty_string(description):
    assert parse_merchant(description).key != ""
