"""Create the tables of Celery's PostgreSQL broker

Kombu would create them and its queue on first use, but a worker and beat that start together
race to do so.
"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("CREATE SEQUENCE queue_id_sequence")
    op.execute("CREATE SEQUENCE message_id_sequence")
    op.create_table(
        "kombu_queue",
        sa.Column("id", sa.Integer(), primary_key=True, autoincrement=False),
        sa.Column("name", sa.String(200), unique=True),
    )
    op.create_table(
        "kombu_message",
        sa.Column("id", sa.Integer(), primary_key=True, autoincrement=False),
        sa.Column("visible", sa.Boolean(), index=True),
        sa.Column("timestamp", sa.DateTime()),
        sa.Column("payload", sa.Text(), nullable=False),
        sa.Column("version", sa.SmallInteger(), nullable=False),
        sa.Column("queue_id", sa.Integer(), sa.ForeignKey("kombu_queue.id")),
    )
    op.execute("INSERT INTO kombu_queue VALUES (nextval('queue_id_sequence'), 'celery')")


def downgrade() -> None:
    op.drop_table("kombu_message")
    op.drop_table("kombu_queue")
    op.execute("DROP SEQUENCE message_id_sequence, queue_id_sequence")
