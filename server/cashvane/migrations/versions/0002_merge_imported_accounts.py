"""Merge imported accounts into connected ones"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("accounts", sa.Column("imported_row_count", sa.Integer(), nullable=True))
    op.add_column(
        "accounts",
        sa.Column("has_older_statements", sa.Boolean(), server_default="false", nullable=False),
    )
    op.add_column("accounts", sa.Column("merged_gap_end_date", sa.Date(), nullable=True))
    op.add_column("accounts", sa.Column("merged_account_name", sa.String(length=80), nullable=True))
    op.create_table(
        "imported_rows",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("posted_date", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("description", sa.String(length=500), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_imported_rows_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_imported_rows")),
    )
    op.create_index(op.f("ix_imported_rows_account_id"), "imported_rows", ["account_id"])
    op.create_index(op.f("ix_imported_rows_transaction_id"), "imported_rows", ["transaction_id"])


def downgrade() -> None:
    op.drop_table("imported_rows")
    op.drop_column("accounts", "merged_account_name")
    op.drop_column("accounts", "merged_gap_end_date")
    op.drop_column("accounts", "has_older_statements")
    op.drop_column("accounts", "imported_row_count")
