"""A café in Taipei, with accounts in New Taiwan dollars."""

from decimal import Decimal

from dev.fake_bank.businesses.business import Business
from dev.fake_bank.businesses.schedules import (
    FRIDAY,
    MONDAY,
    THURSDAY,
    TUESDAY,
    WEDNESDAY,
    Schedule,
    repeat_biweekly,
    repeat_monthly,
    repeat_randomly,
    repeat_weekly,
)
from dev.fake_bank.schemas import FakeAccount

CHECKING, CARD = "cafe-checking", "cafe-card"

ACCOUNTS = [
    FakeAccount(
        reference=CHECKING, name="活期存款", mask="3068", currency="TWD", balance=Decimal(1)
    ),
    FakeAccount(
        reference=CARD,
        name="商務信用卡",
        type="CREDITCARD",
        mask="8852",
        currency="TWD",
        credit_limit=Decimal(200_000),
    ),
]

SCHEDULES = [
    Schedule(CHECKING, "聯合信用卡中心 撥款", repeat_weekly(*range(5)), 6900, 0.2),
    Schedule(CHECKING, "LINE PAY 撥款", repeat_weekly(WEDNESDAY), 17_500, 0.2),
    Schedule(CHECKING, "門市現金營收存入", repeat_weekly(MONDAY), 19_000, 0.2),
    Schedule(CHECKING, "foodpanda 撥款", repeat_biweekly(THURSDAY), 12_400, 0.2),
    Schedule(CHECKING, "員工薪資轉帳", repeat_monthly(5), -168_000, 0.03),
    Schedule(CHECKING, "店面租金", repeat_monthly(1), -72_000),
    Schedule(CHECKING, "勞保局 勞保費", repeat_monthly(26), -15_860),
    Schedule(CHECKING, "健保署 健保費", repeat_monthly(15), -8240),
    Schedule(CHECKING, "台灣電力公司 電費", repeat_monthly(12, interval_months=2), -24_500, 0.2),
    Schedule(CHECKING, "臺北自來水 水費", repeat_monthly(18, interval_months=2), -2300, 0.15),
    Schedule(CHECKING, "豆之鄉 咖啡生豆", repeat_biweekly(TUESDAY), -18_600, 0.2),
    Schedule(CHECKING, "光泉牧場 鮮乳", repeat_weekly(FRIDAY), -5200, 0.15),
    Schedule(CARD, "全聯福利中心 {number}", repeat_randomly(8), -1150, 0.6, "5411"),
    Schedule(CARD, "好市多 內湖店", repeat_randomly(2), -5400, 0.4, "5300"),
    Schedule(CARD, "開元食品", repeat_weekly(TUESDAY), -3800, 0.3, "5499"),
    Schedule(CARD, "中華電信", repeat_monthly(9), -1399, 0, "4814"),
    Schedule(CARD, "iCHEF 月費", repeat_monthly(3), -1950),
    Schedule(CARD, "FACEBK *ADS {number}", repeat_monthly(20), -4500, 0.3, "7311"),
    Schedule(CARD, "永順行", repeat_randomly(1.5), -1800, 0.5),
]

build_accounts = Business(
    accounts=ACCOUNTS,
    schedules=SCHEDULES,
    runway_months=Decimal("13.24"),
    card_payment_description="信用卡款自動扣繳",
    card_credit_description="信用卡繳款入帳",
    decimal_places=0,
).build_accounts
