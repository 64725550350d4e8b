from dev.backtest.business_kinds import BUSINESS_KINDS
from dev.backtest.businesses import generate_business
from dev.backtest.evaluation import compute_pooled_ratio, evaluate_business

MAX_TUNING_SAMPLE_RATIO = 0.53


def test_a_seed_always_generates_the_same_business():
    assert generate_business(5).entries == generate_business(5).entries


def test_accuracy_does_not_regress_on_one_tuning_business_of_each_kind():
    results = [evaluate_business(seed) for seed in range(len(BUSINESS_KINDS))]

    assert compute_pooled_ratio(results) <= MAX_TUNING_SAMPLE_RATIO
