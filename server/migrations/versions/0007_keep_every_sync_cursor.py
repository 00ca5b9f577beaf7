"""Keep every sync cursor"""

from alembic import op

revision = "0007"
down_revision = "0006"

PULLED_TABLES = [
    "recipes",
    "ingredients",
    "steps",
    "cookbooks",
    "cookbook_entries",
    "pending_imports",
    "scheduled_recipes",
    "preferences",
    "record_conflicts",
    "tombstones",
]


def upgrade() -> None:
    op.drop_constraint("pk_sync_cursors", "sync_cursors")
    op.create_primary_key("pk_sync_cursors", "sync_cursors", ["user_id", "server_updated_at"])
    # A page of a pull can end at any stored write, and its cursor must be known.
    for table in PULLED_TABLES:
        op.execute(
            "INSERT INTO sync_cursors (user_id, server_updated_at)"
            f" SELECT DISTINCT user_id, server_updated_at FROM {table} ON CONFLICT DO NOTHING"
        )


def downgrade() -> None:
    op.execute(
        "DELETE FROM sync_cursors AS older USING sync_cursors AS newer"
        " WHERE older.user_id = newer.user_id AND older.server_updated_at < newer.server_updated_at"
    )
    op.drop_constraint("pk_sync_cursors", "sync_cursors")
    op.create_primary_key("pk_sync_cursors", "sync_cursors", ["user_id"])
