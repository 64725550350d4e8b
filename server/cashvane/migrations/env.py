from alembic import context

from cashvane.database import create_database_engine
from cashvane.settings import DatabaseSettings, load_settings
from cashvane.tables import metadata

# cashvane.migrate passes its own settings; the alembic command reads DATABASE_URL.
settings = context.config.attributes.get("settings") or load_settings(DatabaseSettings)
engine = create_database_engine(settings)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
