"""Add dropped pending rows, stored transaction counts and the indexes of an incremental sync"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

CREATE_COUNT_FUNCTION = """
    CREATE FUNCTION update_transaction_counts() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        IF TG_OP = 'INSERT' THEN
            UPDATE accounts SET transaction_count = transaction_count + change
            FROM (SELECT account_id, count(*) AS change FROM new_rows GROUP BY 1) AS changes
            WHERE id = account_id;
        ELSIF TG_OP = 'DELETE' THEN
            UPDATE accounts SET transaction_count = transaction_count - change
            FROM (SELECT account_id, count(*) AS change FROM old_rows GROUP BY 1) AS changes
            WHERE id = account_id;
        ELSE
            UPDATE accounts SET transaction_count = transaction_count + change
            FROM (
                SELECT account_id, sum(sign) AS change
                FROM (
                    SELECT account_id, 1 AS sign FROM new_rows
                    UNION ALL SELECT account_id, -1 FROM old_rows
                ) AS signed_rows
                GROUP BY 1
            ) AS changes
            WHERE id = account_id AND change <> 0;
        END IF;
        RETURN NULL;
    END $$
"""
TRANSITION_TABLES_BY_EVENT = {
    "insert": "NEW TABLE AS new_rows",
    "delete": "OLD TABLE AS old_rows",
    "update": "OLD TABLE AS old_rows NEW TABLE AS new_rows",
}


def upgrade() -> None:
    # This locks `transactions`, so no write falls between the count and its triggers.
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
    _add_transaction_counts()
    _create_dropped_transactions()


def downgrade() -> None:
    op.drop_table("dropped_transactions")
    op.execute("DROP FUNCTION update_transaction_counts CASCADE")
    op.drop_column("accounts", "transaction_count")
    op.drop_index("ix_transactions_owner_category", table_name="transactions")
    op.drop_index("ix_transactions_transfer_candidate", table_name="transactions")
    op.drop_column("transactions", "was_pending")


def _add_transaction_counts() -> None:
    op.add_column(
        "accounts", sa.Column("transaction_count", sa.Integer(), nullable=False, server_default="0")
    )
    op.execute("""
        UPDATE accounts
        SET transaction_count = (SELECT count(*) FROM transactions WHERE account_id = accounts.id)
    """)
    op.execute(CREATE_COUNT_FUNCTION)
    for event, transition_tables in TRANSITION_TABLES_BY_EVENT.items():
        op.execute(f"""
            CREATE TRIGGER update_transaction_counts_after_{event} AFTER {event} ON transactions
            REFERENCING {transition_tables} EXECUTE FUNCTION update_transaction_counts()
        """)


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
