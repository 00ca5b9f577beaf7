from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import NullPool, create_engine

import dogear
from dogear.database import Base
from dogear.settings import DatabaseSettings, load_settings

# Importing a domain's models adds its tables to Base.metadata.
for models_path in Path(dogear.__file__).parent.glob("*/models.py"):
    import_module(f"dogear.{models_path.parent.name}.models")
import_module("dogear.rate_limits")

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        # Celery's PostgreSQL transport defines its own models.
        include_name=lambda name, *_: name not in ("kombu_queue", "kombu_message"),
    )
    with context.begin_transaction():
        context.run_migrations()
