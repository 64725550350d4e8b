"""The production classifier: local, deterministic and driven by the files in data/."""

import re
from collections.abc import Iterable

from cashvane.categories.models import Taxonomy
from cashvane.categories.taxonomy import get_taxonomy
from cashvane.classification.descriptors import Descriptor, parse_descriptor
from cashvane.classification.evidence import (
    PARTIAL_NAME_WEIGHT,
    Payee,
    create_payee,
    find_merchants,
    find_trade_words,
)
from cashvane.classification.interface import (
    ClassifierInput,
    Suggestion,
    SuggestionReason,
)
from cashvane.classification.knowledge import Knowledge, load_knowledge
from cashvane.classification.merchants import extract_merchant_key
from cashvane.classification.non_merchants import is_money_movement, is_own_account_transfer
from cashvane.classification.phrases import Anchor, Phrase, PhraseMatch
from cashvane.classification.text import fold_text
from cashvane.classification.trades import Trade
from cashvane.classification.votes import Vote, combine_votes

AMBIGUOUS_CONFIDENCE = 0.7
PAYOUT_CONFIDENCE = 0.93
RECEIPT_CONFIDENCE = 0.6
SHOP_NAME_CONFIDENCE = 0.4
MOVEMENT_CONFIDENCE = 0.3
PRIOR_CONFIDENCE = 0.2

_REFUND = re.compile(
    r"\b(?:refund|rfnd|return|reversal|rebate|credit (?:memo|voucher|adj))"
    r"|退[款貨货費费刷回]|[沖冲]正|折讓"
)
# Card refunds carry none of these marks of a bank-to-bank payment.
_SETTLEMENT = re.compile(
    r"\b(?:ach|ccd|ppd|ctx|edi|eft|des(?=:)|payouts?|payments?|paymnt|payables?|transfer|deposit|wire"
    r"|settlement|invoice|inv)\b|[撥拨][款付]|[結结]算|提[現现領]|入[帳账]|[貨货]款|[匯汇]入"
)
_SHOP_NAME = re.compile(r"^the |\w['’ ]s\b", re.IGNORECASE)


class RuleBasedClassifier:
    def __init__(self) -> None:
        self._knowledge = load_knowledge()

    def classify_transaction(self, transaction: ClassifierInput) -> Suggestion | None:
        descriptor = parse_descriptor(transaction.description)
        if not descriptor.text and not transaction.merchant_category_code:
            return None
        vote = _Classification(self._knowledge, transaction, descriptor).select_vote()
        return Suggestion(vote.category_key, round(vote.confidence, 2), vote.reason)


class _Classification:
    """The evaluation of one transaction's evidence, strongest kind first."""

    def __init__(
        self, knowledge: Knowledge, transaction: ClassifierInput, descriptor: Descriptor
    ) -> None:
        self._knowledge = knowledge
        self._descriptor = descriptor
        self._is_inflow = transaction.is_inflow
        self._is_restaurant = get_taxonomy(transaction.business_type) is Taxonomy.RESTAURANT
        self._code = knowledge.merchant_codes.get(transaction.merchant_category_code or "")

    def select_vote(self) -> Vote:
        merchant_key = extract_merchant_key(self._descriptor)
        if merchant_key is None:
            return self._classify_without_merchant()
        payee = create_payee(self._descriptor, merchant_key)
        return self._classify_inflow(payee) if self._is_inflow else self._classify_payee(payee)

    def _classify_without_merchant(self) -> Vote:
        text = self._descriptor.text
        if self._code and not is_money_movement(text) and not self._is_inflow:
            return self._create_vote(self._code, SuggestionReason.MERCHANT_CODE)
        if self._is_inflow and not is_own_account_transfer(text):
            return self._create_guess("sale", RECEIPT_CONFIDENCE)
        return self._create_guess("money_movement", MOVEMENT_CONFIDENCE)

    def _classify_inflow(self, payee: Payee) -> Vote:
        text = fold_text(self._descriptor.text)
        vote = self._classify_payee(payee)
        if _REFUND.search(text):
            return vote
        stated = self._combine_matches(self._knowledge.inflows.find_matches(payee.tokens))
        if stated and (stated.is_confident or stated.trade.name == "financing"):
            return stated
        is_settlement = self._descriptor.is_direct_payment or _SETTLEMENT.search(text) is not None
        if vote.reason not in (SuggestionReason.KNOWN_MERCHANT, SuggestionReason.MERCHANT_CODE):
            # A trade word alone does not tell a supplier's refund from a customer's payment.
            if vote.is_confident and not is_settlement and not stated:
                return vote.limit_confidence(RECEIPT_CONFIDENCE)
            return stated or self._create_guess("sale", RECEIPT_CONFIDENCE)
        if vote.trade.is_payout(is_settlement=is_settlement):
            return self._create_guess("sale", PAYOUT_CONFIDENCE)
        return vote.limit_confidence(AMBIGUOUS_CONFIDENCE) if is_settlement else vote

    def _classify_payee(self, payee: Payee) -> Vote:
        if purpose := self._combine_matches(self._knowledge.purposes.find_matches(payee.tokens)):
            return purpose
        matches = find_merchants(self._knowledge.merchants, payee)
        known_matches = [match for match in matches if match.weight > PARTIAL_NAME_WEIGHT]
        if known_matches:
            return self._classify_merchant(known_matches, payee)
        vote = self._classify_by_trade(payee, guesses=self._create_word_votes(matches))
        if self._descriptor.is_direct_payment:
            # The payee may be a person whose surname is a trade word, or the owner's own account.
            return vote.limit_confidence(AMBIGUOUS_CONFIDENCE)
        return vote

    def _classify_merchant(self, matches: list[PhraseMatch], payee: Payee) -> Vote:
        votes = [
            self._create_vote(match.phrase, SuggestionReason.KNOWN_MERCHANT, match.weight)
            for match in matches
        ]
        index = next((index for index, vote in enumerate(votes) if vote.is_confident), 0)
        merchant, phrase = votes[index], matches[index].phrase
        may_be_namesake = phrase.anchor is Anchor.START and phrase.text not in payee.compact_names
        if merchant.is_confident and not may_be_namesake:
            return merchant
        # Other evidence can change the category of a marketplace or of a namesake such as
        # "GUSTO PIZZA", but the result stays below the threshold.
        other = self._classify_by_trade(payee, guesses=[])
        if other.is_decisive and other.category_key != merchant.category_key:
            return other.limit_confidence(AMBIGUOUS_CONFIDENCE)
        return merchant

    def _classify_by_trade(self, payee: Payee, guesses: list[Vote]) -> Vote:
        votes = list(guesses)
        if self._code:
            code_vote = self._create_vote(self._code, SuggestionReason.MERCHANT_CODE)
            if code_vote.is_confident:
                return code_vote
            votes.append(code_vote)
        if hint := self._knowledge.processors.get(self._descriptor.processor):
            votes.append(self._create_vote(hint, SuggestionReason.TRADE_WORD))
        votes.extend(self._create_word_votes(find_trade_words(self._knowledge.words, payee)))
        prior = self._guess_from_name(payee)
        return combine_votes([prior, *votes]) or prior

    def _guess_from_name(self, payee: Payee) -> Vote:
        if self._descriptor.is_direct_payment:
            return self._create_guess("unknown_person", MOVEMENT_CONFIDENCE)
        if _SHOP_NAME.search(self._descriptor.payee_text):
            return self._create_guess("unknown_shop", SHOP_NAME_CONFIDENCE)
        trade_name = "unknown_product" if len(payee.tokens) == 1 else "unknown"
        return self._create_guess(trade_name, PRIOR_CONFIDENCE)

    def _combine_matches(self, matches: Iterable[PhraseMatch]) -> Vote | None:
        return combine_votes(self._create_word_votes(matches))

    def _create_word_votes(self, matches: Iterable[PhraseMatch]) -> list[Vote]:
        """Return one vote per distinct phrase, so that a repeated word does not confirm itself."""
        distinct_matches = {match.phrase.text: match for match in matches}.values()
        return [
            self._create_vote(match.phrase, SuggestionReason.TRADE_WORD, match.weight)
            for match in distinct_matches
        ]

    def _create_vote(self, phrase: Phrase, reason: SuggestionReason, weight: float = 1.0) -> Vote:
        confidence = (
            phrase.restaurant_confidence if self._is_restaurant else phrase.general_confidence
        )
        return self._create_trade_vote(phrase.trade, confidence * weight, reason)

    def _create_guess(self, trade_name: str, confidence: float) -> Vote:
        trade = self._knowledge.trades[trade_name]
        return self._create_trade_vote(trade, confidence, SuggestionReason.DIRECTION)

    def _create_trade_vote(self, trade: Trade, confidence: float, reason: SuggestionReason) -> Vote:
        if self._is_restaurant:
            return Vote(trade, trade.restaurant_key, confidence, trade.restaurant_limit, reason)
        return Vote(trade, trade.general_key, confidence, trade.general_limit, reason)
