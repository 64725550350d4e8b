"""Write the classifier's brand list from the npm packages name-suggestion-index and word-list.

Install both outside the project and pass that node_modules directory.
"""

import argparse
import json
import re
import textwrap
from collections import defaultdict
from collections.abc import Iterator, Mapping
from pathlib import Path
from typing import Any

from cashvane.classification.knowledge import BRANDS_PATH, read_phrase_files, read_trades
from cashvane.classification.phrases import Anchor, PhraseIndex
from cashvane.classification.text import HAN_RANGE, split_tokens

# Each heading of the brand list, and the OpenStreetMap tag values that it takes.
TAG_VALUES = {
    "restaurant 0.9": "restaurant fast_food cafe pub bar ice_cream food_court",
    "bakery 0.85": "bakery pastry confectionery chocolate deli",
    "grocery 0.88": "supermarket greengrocer butcher seafood frozen_food health_food cheese spices",
    "liquor_store 0.9": "alcohol wine beverages",
    "coffee_roaster 0.8": "coffee tea",
    "convenience_store 0.5": "convenience",
    "fuel 0.85": "fuel charging_station",
    "automotive 0.88": "car car_repair car_parts tyres car_wash truck truck_repair",
    "parking 0.85": "parking",
    "ground_transport 0.88": "car_rental car_sharing bicycle_rental",
    "lodging 0.92": "hotel motel hostel",
    "travel_agency 0.88": "travel_agency",
    "hardware 0.85": "doityourself hardware paint trade flooring tiles",
    "electronics 0.85": "electronics computer camera hifi appliance",
    "furniture 0.75": "furniture",
    "equipment_rental 0.85": "tool_hire plant_hire",
    "office_supplies 0.85": "stationery printer_ink",
    "printing 0.7": "copyshop",
    "telecom 0.8": "mobile_phone telecommunication",
    "shipping 0.85": "post_office",
    "storage 0.9": "storage_rental",
    "rent 0.88": "coworking",
    "insurance 0.88": "insurance",
    "professional 0.88": "tax_advisor accountant lawyer",
    "staffing 0.85": "employment_agency",
    "laundry 0.88": "laundry dry_cleaning",
    "general_retailer 0.4": "department_store variety_store pharmacy chemist craft",
}
# The world, the Americas, North America, and the countries of the app's users.
LOCATION = re.compile(r"(?:001|019|003|021|us|ca|tw|cn|hk)(?:-.*)?")
NAME_TAGS = ("brand", "name", "brand:en", "brand:zh", "brand:zh-Hant", "brand:zh-Hans")
LATIN_NAME = re.compile(r"[a-z0-9 ]{4,}")
HAN_NAME = re.compile(rf"[{HAN_RANGE}]{{3,}}")
MIN_DISTINCTIVE_LENGTH = 8


def list_brands(index: Mapping[str, Any]) -> Iterator[tuple[str, str]]:
    """Yield (name, heading) for each brand that trades in a supported location."""
    headings = {value: key for key, values in TAG_VALUES.items() for value in values.split()}
    for path, category in index.items():
        tree, _, tag_value = path.split("/")
        if tree != "brands" or tag_value not in headings:
            continue
        for item in category["items"]:
            if any(LOCATION.fullmatch(str(code)) for code in item["locationSet"]["include"]):
                for tag in NAME_TAGS:
                    if name := normalize_name(item["tags"].get(tag, "")):
                        yield name, headings[tag_value]


def normalize_name(name: str) -> str | None:
    if HAN_NAME.fullmatch(name):
        return name
    words = " ".join(split_tokens(name)).removeprefix("the ")
    return words if LATIN_NAME.fullmatch(words) else None


def is_curated(name: str, curated: PhraseIndex) -> bool:
    """Return whether a curated merchant covers `name`, as "walmart" does "walmart supercenter"."""
    matches = curated.find_matches(split_tokens(name))
    return any(match.phrase.anchor is not Anchor.WHOLE_NAME for match in matches)


def select_anchor(name: str, dictionary: set[str]) -> Anchor:
    """Require the whole name where another business could start with the same text."""
    if not name.isascii():
        return Anchor.START
    words = name.split()
    is_ordinary = len(words) <= 2 and all(word in dictionary for word in words)
    is_short = len("".join(words)) < MIN_DISTINCTIVE_LENGTH
    return Anchor.WHOLE_NAME if is_ordinary or is_short or len(words) == 1 else Anchor.START


def format_brand_list(node_modules: Path) -> str:
    package = node_modules / "name-suggestion-index"
    index = json.loads((package / "dist/json/nsi.json").read_text(encoding="utf-8"))["nsi"]
    version = json.loads((package / "package.json").read_text(encoding="utf-8"))["version"]
    dictionary = set((node_modules / "word-list/words.txt").read_text(encoding="utf-8").split())
    headings_by_name: dict[str, set[str]] = defaultdict(set)
    curated = PhraseIndex(read_phrase_files("merchants/*.txt", read_trades()))
    for name, heading in list_brands(index):
        if name not in dictionary and not is_curated(name, curated):
            headings_by_name[name].add(heading)
    entries: dict[str, list[str]] = defaultdict(list)
    for name, headings in sorted(headings_by_name.items()):
        # A brand of several trades, such as a supermarket with fuel pumps, takes the least certain.
        heading = min(headings, key=lambda heading: (float(heading.split()[1]), heading))
        entries[heading].append(select_anchor(name, dictionary) + name)
    notice = (package / "LICENSE.md").read_text(encoding="utf-8").strip()
    header = f"Generated by dev.generate_brands from name-suggestion-index {version}.\n\n{notice}"
    sections = (f"[{heading}]\n" + "\n".join(entries[heading]) for heading in sorted(entries))
    comment = textwrap.indent(header, "# ", lambda _: True).replace("# \n", "#\n")
    return "\n\n".join((comment, *sections)) + "\n"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("node_modules", type=Path)
    BRANDS_PATH.write_text(format_brand_list(parser.parse_args().node_modules), encoding="utf-8")


if __name__ == "__main__":
    main()
