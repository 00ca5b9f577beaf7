"""Create Apple tokens"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "apple_tokens",
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("client_id", "subject", name=op.f("pk_apple_tokens")),
    )
    op.create_index(op.f("ix_apple_tokens_user_id"), "apple_tokens", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_table("apple_tokens")
