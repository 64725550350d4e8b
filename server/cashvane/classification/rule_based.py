"""The production classifier: local, deterministic and driven by the files in data/."""

import re
from collections.abc import Iterable

from cashvane.categories.models import Taxonomy
from cashvane.categories.taxonomy import get_taxonomy
from cashvane.classification.descriptors import Descriptor, parse_descriptor
from cashvane.classification.evidence import Payee, create_payee, find_merchants, find_trade_words
from cashvane.classification.interface import (
    CONFIDENCE_THRESHOLD,
    ClassifierInput,
    Suggestion,
    SuggestionReason,
)
from cashvane.classification.knowledge import Knowledge, load_knowledge
from cashvane.classification.merchants import extract_merchant
from cashvane.classification.non_merchants import is_money_movement, is_own_account_transfer
from cashvane.classification.phrases import Phrase, PhraseMatch
from cashvane.classification.text import compact_text, fold_text
from cashvane.classification.trades import InflowMeaning, Trade
from cashvane.classification.votes import GUESS_CONFIDENCE, Vote, combine_votes

AMBIGUOUS_CONFIDENCE = 0.7
PAYOUT_CONFIDENCE = 0.93
RECEIPT_CONFIDENCE = 0.6
MOVEMENT_CONFIDENCE = 0.3
PRIOR_CONFIDENCE = 0.2

_REFUND = re.compile(
    r"\b(?:refund|rfnd|return|reversal|rebate|credit (?:memo|voucher|adj))|退[款貨货費费刷回]|[沖冲]正|折讓"
)
# Card refunds carry none of these marks of a bank-to-bank payment.
_SETTLEMENT = re.compile(
    r"\b(?:ach|ccd|ppd|ctx|edi|eft|des|payouts?|payments?|paymnt|payables?|transfer|deposit|wire"
    r"|settlement|invoice|inv)\b|[撥拨][款付]|[結结]算|提[現现領]|入[帳账]|[貨货]款|[匯汇]入"
)
_POSSESSIVE_NAME = re.compile(r"\w['’ ]s\b", re.IGNORECASE)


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
        merchant_key = extract_merchant(self._descriptor).key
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
        is_refund = _REFUND.search(text) is not None
        stated = self._combine_matches(self._knowledge.inflows.find_matches(payee.tokens))
        if stated and stated.confidence >= CONFIDENCE_THRESHOLD:
            if not (is_refund and stated.trade.name == "sale"):
                return stated
        vote = self._classify_payee(payee)
        if is_refund:
            return vote
        is_settlement = self._descriptor.is_direct_payment or _SETTLEMENT.search(text) is not None
        is_recognized = vote.reason in (
            SuggestionReason.KNOWN_MERCHANT,
            SuggestionReason.MERCHANT_CODE,
        )
        if not is_recognized:
            return stated or self._create_guess("sale", RECEIPT_CONFIDENCE)
        meaning = vote.trade.inflow_meaning
        if meaning is InflowMeaning.PAYOUT or (
            meaning is InflowMeaning.PAYOUT_IF_SETTLED and is_settlement
        ):
            return self._create_guess("sale", PAYOUT_CONFIDENCE)
        return vote.limit_confidence(AMBIGUOUS_CONFIDENCE) if is_settlement else vote

    def _classify_payee(self, payee: Payee) -> Vote:
        if purpose := self._combine_matches(self._knowledge.purposes.find_matches(payee.tokens)):
            return purpose
        matches = find_merchants(self._knowledge.merchants, payee)
        merchants = [
            self._create_vote(match.phrase, SuggestionReason.KNOWN_MERCHANT, match.weight)
            for match in matches
        ]
        for merchant in merchants:
            if merchant.confidence >= CONFIDENCE_THRESHOLD:
                return merchant
        exact_merchants = [
            vote for vote, match in zip(merchants, matches, strict=True) if match.weight > 0.5
        ]
        vote = self._classify_by_code_and_words(payee)
        if exact_merchants:
            # A marketplace stays ambiguous whatever its merchant code and its words say.
            if vote is None or vote.confidence < CONFIDENCE_THRESHOLD:
                return exact_merchants[0]
            return vote.limit_confidence(AMBIGUOUS_CONFIDENCE)
        if merchants and (vote is None or vote.confidence < merchants[0].confidence):
            return merchants[0]._replace(reason=SuggestionReason.TRADE_WORD)
        return vote or self._guess_from_name()

    def _classify_by_code_and_words(self, payee: Payee) -> Vote | None:
        votes = []
        if self._code:
            code_vote = self._create_vote(self._code, SuggestionReason.MERCHANT_CODE)
            if code_vote.confidence >= CONFIDENCE_THRESHOLD:
                return code_vote
            votes.append(code_vote)
        processor = self._descriptor.processor
        if processor and (hint := self._knowledge.processors.get(compact_text(processor))):
            votes.append(self._create_vote(hint, SuggestionReason.TRADE_WORD))
        votes.extend(self._create_word_votes(find_trade_words(self._knowledge.words, payee)))
        vote = combine_votes(votes)
        if vote and self._descriptor.is_direct_payment:
            # The payee may be a person whose surname is a trade word, or the owner's own account.
            return vote.limit_confidence(AMBIGUOUS_CONFIDENCE)
        return vote

    def _guess_from_name(self) -> Vote:
        if self._descriptor.is_direct_payment:
            return self._create_guess("unknown_person", MOVEMENT_CONFIDENCE)
        if _POSSESSIVE_NAME.search(self._descriptor.payee_text):
            return self._create_guess("unknown_shop", GUESS_CONFIDENCE)
        return self._create_guess("unknown", PRIOR_CONFIDENCE)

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
