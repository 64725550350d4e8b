from collections import Counter

import pytest

from cashvane.categories.taxonomy import GENERAL_KEYS, RESTAURANT_KEYS
from cashvane.classification.knowledge import read_phrase_files, read_phrases, read_trades


def test_trades_cover_exactly_the_general_set():
    assert {trade.general_key for trade in read_trades().values()} == set(GENERAL_KEYS)


def test_trades_cover_exactly_the_restaurant_set():
    assert {trade.restaurant_key for trade in read_trades().values()} == set(RESTAURANT_KEYS)


@pytest.mark.parametrize(
    "pattern",
    ["merchants/*.txt", "words/*.txt", "purposes.txt", "inflows.txt", "merchant_codes.txt"],
)
def test_no_entry_is_listed_twice(pattern):
    counts = Counter(phrase.text for phrase in read_phrase_files(pattern, read_trades()))
    assert [text for text, count in counts.items() if count > 1] == []


def test_confidence_is_capped_by_the_limit_of_the_trade(tmp_path):
    path = tmp_path / "words.txt"
    path.write_text("[grocery 0.9]\nbodega\n")
    [phrase] = read_phrases(path, read_trades())
    assert (phrase.general_confidence, phrase.restaurant_confidence) == (0.55, 0.9)


@pytest.mark.parametrize("line", ["[no_such_trade 0.9]", "[grocery]", "bodega"])
def test_malformed_line_is_reported_with_its_location(tmp_path, line):
    path = tmp_path / "words.txt"
    path.write_text(f"# Comment\n{line}\n")
    with pytest.raises(ValueError, match=r"words\.txt:2"):
        list(read_phrases(path, read_trades()))
