from alembic import context

from cashvane.database import create_database_engine
from cashvane.settings import DatabaseSettings
from cashvane.tables import metadata

# dev.databases passes its own settings; the alembic command reads DATABASE_URL.
settings = context.config.attributes.get("settings") or DatabaseSettings.model_validate({})
engine = create_database_engine(settings)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
