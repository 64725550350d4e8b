"""Add dropped pending rows and the indexes of an incremental sync"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column(
        "transactions",
        sa.Column("was_pending", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.create_index(
        "ix_transactions_transfer_candidate",
        "transactions",
        ["user_id", "amount"],
        postgresql_where=sa.text(
            "NOT is_recognized_merchant OR is_transfer OR transfer_pair_id IS NOT NULL"
        ),
    )
    op.create_index(
        "ix_transactions_owner_category",
        "transactions",
        ["user_id", "merchant_key"],
        postgresql_where=sa.text("review_state = 'reviewed' OR category_edited_at IS NOT NULL"),
    )
    _create_dropped_transactions()


def downgrade() -> None:
    op.drop_table("dropped_transactions")
    op.drop_index("ix_transactions_owner_category", table_name="transactions")
    op.drop_index("ix_transactions_transfer_candidate", table_name="transactions")
    op.drop_column("transactions", "was_pending")


def _create_dropped_transactions() -> None:
    review_state = sa.Enum(
        "unreviewed",
        "reviewed",
        name="review_state",
        native_enum=False,
        create_constraint=True,
        length=20,
    )
    op.create_table(
        "dropped_transactions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column(
            "account_id",
            sa.Uuid(),
            sa.ForeignKey("accounts.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("dropped_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("provider_txn_ref", sa.String(), nullable=False),
        sa.Column("posted_date", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("description", sa.String(length=500), nullable=False),
        sa.Column(
            "category_id",
            sa.Uuid(),
            sa.ForeignKey("categories.id", ondelete="SET NULL"),
            index=True,
        ),
        sa.Column("review_state", review_state, nullable=False),
        sa.Column("is_transfer", sa.Boolean(), nullable=False),
        sa.Column("is_one_time", sa.Boolean(), nullable=False),
        sa.Column("is_correction", sa.Boolean(), nullable=False),
        sa.Column("note", sa.String(length=500)),
        sa.Column("category_edited_at", sa.DateTime(timezone=True)),
        sa.Column("review_edited_at", sa.DateTime(timezone=True)),
        sa.Column("transfer_edited_at", sa.DateTime(timezone=True)),
        sa.Column("one_time_edited_at", sa.DateTime(timezone=True)),
        sa.Column("note_edited_at", sa.DateTime(timezone=True)),
    )
