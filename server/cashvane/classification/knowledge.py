"""Loading of the data files. Their format is described in docs/categories.md."""

import tomllib
from collections.abc import Iterable, Iterator, Mapping
from dataclasses import dataclass
from functools import cache, partial
from pathlib import Path

from cashvane.classification.phrases import Anchor, Phrase, PhraseIndex
from cashvane.classification.text import split_tokens
from cashvane.classification.trades import InflowMeaning, Trade

DATA_DIRECTORY = Path(__file__).parent / "data"
BRANDS_PATH = DATA_DIRECTORY / "brands.txt"

_ANCHORS = {anchor.value: anchor for anchor in Anchor}


@dataclass(frozen=True, slots=True)
class Knowledge:
    trades: Mapping[str, Trade]
    inflows: PhraseIndex
    purposes: PhraseIndex
    merchants: PhraseIndex
    words: PhraseIndex
    merchant_codes: Mapping[str, Phrase]
    processors: Mapping[str, Phrase]


@cache
def load_knowledge() -> Knowledge:
    trades = read_trades()
    read_files = partial(read_phrase_files, trades=trades)
    return Knowledge(
        trades=trades,
        inflows=PhraseIndex(_add_plurals(read_files("inflows.txt"))),
        purposes=PhraseIndex(_add_plurals(read_files("purposes.txt"))),
        merchants=PhraseIndex(read_files("merchants/*.txt") + read_files(BRANDS_PATH.name)),
        words=PhraseIndex(_add_plurals(read_files("words/*.txt"))),
        merchant_codes=_index_merchant_codes(read_files("merchant_codes.txt")),
        processors={phrase.text: phrase for phrase in read_files("processors.txt")},
    )


def read_trades() -> dict[str, Trade]:
    table = tomllib.loads((DATA_DIRECTORY / "trades.toml").read_text(encoding="utf-8"))
    return {
        name: Trade(
            name=name,
            general_key=fields["general"],
            restaurant_key=fields["restaurant"],
            general_limit=fields.get("general_limit", 1.0),
            restaurant_limit=fields.get("restaurant_limit", 1.0),
            inflow_meaning=InflowMeaning(fields.get("inflow", InflowMeaning.REFUND)),
        )
        for name, fields in table.items()
    }


def read_phrase_files(pattern: str, trades: Mapping[str, Trade]) -> list[Phrase]:
    paths = sorted(DATA_DIRECTORY.glob(pattern))
    return [phrase for path in paths for phrase in read_phrases(path, trades)]


def read_phrases(path: Path, trades: Mapping[str, Trade]) -> Iterator[Phrase]:
    """Yield the comma-separated entries under each `[trade confidence]` heading of `path`."""
    heading: tuple[Trade, float, float] | None = None
    for line_number, line in enumerate(path.read_text(encoding="utf-8").splitlines(), start=1):
        if not line or line.startswith("#"):
            continue
        if line.startswith("["):
            heading = _parse_heading(line, trades, f"{path.name}:{line_number}")
            continue
        if heading is None:
            raise ValueError(f"{path.name}:{line_number}: entries precede the first heading")
        for entry in line.split(","):
            if tokens := split_tokens(entry):
                anchor = _ANCHORS.get(entry.lstrip()[0], Anchor.ANYWHERE)
                yield Phrase("".join(tokens), len(tokens), anchor, *heading)


def _parse_heading(
    line: str, trades: Mapping[str, Trade], location: str
) -> tuple[Trade, float, float]:
    name, *confidences = line.strip("[]").split()
    if name not in trades or len(confidences) not in (1, 2):
        raise ValueError(f"{location}: expected a known trade and 1 or 2 confidences, got {line}")
    trade = trades[name]
    return (
        trade,
        min(float(confidences[0]), trade.general_limit),
        min(float(confidences[-1]), trade.restaurant_limit),
    )


def _add_plurals(phrases: list[Phrase]) -> list[Phrase]:
    latin_phrases = (phrase for phrase in phrases if phrase.text.isascii())
    return phrases + [phrase._replace(text=phrase.text + "s") for phrase in latin_phrases]


def _index_merchant_codes(phrases: Iterable[Phrase]) -> dict[str, Phrase]:
    """Index by four-digit code. The range "3000-3350" is read as the text "30003350"."""
    return {
        f"{code:04d}": phrase
        for phrase in phrases
        for code in range(int(phrase.text[:4]), int(phrase.text[-4:]) + 1)
    }
