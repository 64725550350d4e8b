"""Everything that an entry point passes to the API and the worker."""

from collections.abc import Mapping
from dataclasses import dataclass

from celery import Celery
from redis import Redis
from sqlalchemy import Engine

from cashvane.auth.mailer import Mailer
from cashvane.bank_link.interface import BankLink
from cashvane.classification.interface import Classifier
from cashvane.clock import Clock, get_current_time
from cashvane.database import create_database_engine
from cashvane.jobs import create_celery
from cashvane.rates.table import RateTable, load_bundled_rates
from cashvane.settings import Settings

REDIS_TIMEOUT_SECONDS = 2


@dataclass
class Runtime:
    settings: Settings
    engine: Engine
    redis: Redis
    celery: Celery
    mailer: Mailer
    bank_links: Mapping[str, BankLink]
    classifier: Classifier
    rates: RateTable
    clock: Clock


def create_runtime(
    settings: Settings, mailer: Mailer, bank_links: Mapping[str, BankLink], classifier: Classifier
) -> Runtime:
    """Create the clients. None of them connects until its first use."""
    return Runtime(
        settings=settings,
        engine=create_database_engine(settings),
        redis=Redis.from_url(
            settings.redis_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        ),
        celery=create_celery(settings),
        mailer=mailer,
        bank_links=bank_links,
        classifier=classifier,
        rates=load_bundled_rates(),
        clock=get_current_time,
    )
