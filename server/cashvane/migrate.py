"""The production migration entry point: `python -m cashvane.migrate`."""

from alembic import command
from alembic.config import Config

from cashvane.logs import configure_logging
from cashvane.settings import DatabaseSettings, load_settings


def create_alembic_config(settings: DatabaseSettings) -> Config:
    config = Config(attributes={"settings": settings})
    config.set_main_option("script_location", "cashvane:migrations")
    return config


def upgrade_database(settings: DatabaseSettings) -> None:
    command.upgrade(create_alembic_config(settings), "head")


if __name__ == "__main__":
    configure_logging()
    upgrade_database(load_settings(DatabaseSettings))
