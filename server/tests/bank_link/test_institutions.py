import json

import pytest

from cashvane.bank_link.institutions import load_bank_links
from dev.fake_bank.institutions import (
    CLIENT_SECRET,
    INSTITUTIONS,
    REDIRECT_URI,
    build_institution_entry,
)

ENTRY = build_institution_entry("https://bank.example", INSTITUTIONS[0])


@pytest.fixture
def load_entries(tmp_path):
    def write_and_load(*entries):
        path = tmp_path / "institutions.json"
        path.write_text(json.dumps(entries))
        return load_bank_links(path, REDIRECT_URI)

    return write_and_load


def test_institutions_keep_the_order_of_the_file(load_entries):
    bank_links = load_entries(ENTRY | {"id": "z", "name": "Z"}, ENTRY | {"id": "a", "name": "A"})

    assert [(key, link.institution_name) for key, link in bank_links.items()] == [
        ("z", "Z"),
        ("a", "A"),
    ]


def test_file_may_list_no_institution(load_entries):
    assert load_entries() == {}


def test_repeated_id_is_refused(load_entries):
    with pytest.raises(ValueError, match="repeats the institution id 'fake-bank'"):
        load_entries(ENTRY, ENTRY)


def test_plain_http_is_refused_for_a_remote_host(load_entries):
    with pytest.raises(ValueError, match="must use https"):
        load_entries(ENTRY | {"token_url": "http://bank.example/token"})


def test_misspelled_field_is_refused_without_printing_the_secret(load_entries):
    with pytest.raises(ValueError, match="clientSecret") as raised:
        load_entries(ENTRY | {"clientSecret": CLIENT_SECRET})

    assert CLIENT_SECRET not in str(raised.value)
