"""Create grocery lists"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "grocery_lists",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_grocery_lists_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_grocery_lists")),
    )
    op.create_index(
        op.f("ix_grocery_lists_expires_at"), "grocery_lists", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_grocery_lists_user_id"), "grocery_lists", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_grocery_lists_user_id"), table_name="grocery_lists")
    op.drop_index(op.f("ix_grocery_lists_expires_at"), table_name="grocery_lists")
    op.drop_table("grocery_lists")
