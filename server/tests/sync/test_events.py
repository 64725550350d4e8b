import json

import pytest

from cashvane.events.channels import get_event_channel
from tests.fixtures.sync import build_transaction

TIMEOUT_SECONDS = 30


@pytest.fixture
def bank(connect_bank):
    return connect_bank()


@pytest.fixture
def receive_resources(bank, owner, runtime):
    """Return the resources of the next event that is published after the first sync."""
    with runtime.redis.pubsub() as subscription:
        subscription.subscribe(get_event_channel(runtime.settings, owner.id))
        subscription.get_message(timeout=TIMEOUT_SECONDS)

        def receive_resources():
            message = subscription.get_message(timeout=TIMEOUT_SECONDS)
            return json.loads(message["data"])["resources"]

        yield receive_resources


def test_sync_without_changes_publishes_only_its_start_and_end(bank, receive_resources):
    bank.sync()

    assert [receive_resources(), receive_resources()] == [["accounts"], ["accounts"]]


def test_sync_with_new_rows_publishes_transactions(bank, receive_resources):
    bank.login.put_transactions("checking", [build_transaction("t1")])

    bank.sync()

    assert [receive_resources(), receive_resources()] == [
        ["accounts"],
        ["accounts", "transactions"],
    ]


def test_removal_publishes_accounts_and_transactions(bank, receive_resources):
    bank.remove()

    assert receive_resources() == ["accounts", "transactions"]
