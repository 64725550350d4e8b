"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "pending_revocations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institution_id", sa.String(), nullable=False),
        sa.Column("provider_item_ref", sa.String(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_revocations")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email_digest", sa.String(), nullable=False),
        sa.Column("client_digest", sa.String(), nullable=False),
        sa.Column("code_digest", sa.String(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_client_digest"), "sign_in_codes", ["client_digest"], unique=False
    )
    op.create_index(
        op.f("ix_sign_in_codes_created_at"), "sign_in_codes", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_sign_in_codes_email_digest"), "sign_in_codes", ["email_digest"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(length=254), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("data_version", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "applied_edits",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_applied_edits_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "client_id", name=op.f("pk_applied_edits")),
    )
    op.create_table(
        "categories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.String(), nullable=True),
        sa.Column("name", sa.String(length=40), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "expense",
                "income",
                name="kind",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column(
            "taxonomy",
            sa.Enum(
                "general",
                "restaurant",
                "custom",
                name="taxonomy",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("group", sa.String(), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("merged_into_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("name <> ''", name=op.f("ck_categories_name")),
        sa.CheckConstraint(
            "key IS NOT NULL OR name IS NOT NULL", name=op.f("ck_categories_key_or_name")
        ),
        sa.ForeignKeyConstraint(
            ["merged_into_id"],
            ["categories.id"],
            name=op.f("fk_categories_merged_into_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_categories_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_categories")),
        sa.UniqueConstraint("user_id", "key", name=op.f("uq_categories_user_id_key")),
    )
    op.create_index(
        op.f("ix_categories_merged_into_id"), "categories", ["merged_into_id"], unique=False
    )
    op.create_table(
        "connections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("institution_id", sa.String(), nullable=False),
        sa.Column("institution_name", sa.String(), nullable=False),
        sa.Column("provider_item_ref", sa.String(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "linking",
                "active",
                "syncing",
                "needs_reauth",
                "error",
                "removed",
                name="status",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sync_cursor", sa.String(), nullable=True),
        sa.Column("next_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_connections_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_connections")),
    )
    op.create_index(
        op.f("ix_connections_next_sync_at"), "connections", ["next_sync_at"], unique=False
    )
    op.create_index(op.f("ix_connections_user_id"), "connections", ["user_id"], unique=False)
    op.create_table(
        "planned_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column("label", sa.String(length=80), nullable=False),
        sa.CheckConstraint("extract(day FROM month) = 1", name=op.f("ck_planned_items_month")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_planned_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_planned_items")),
    )
    op.create_index(op.f("ix_planned_items_user_id"), "planned_items", ["user_id"], unique=False)
    op.create_table(
        "profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("business_name", sa.String(length=80), nullable=False),
        sa.Column(
            "business_type",
            sa.Enum(
                "general",
                "hospitality",
                "freelance",
                name="business_type",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("base_currency", sa.String(length=3), nullable=False),
        sa.Column(
            "language",
            sa.Enum(
                "en",
                "zh-Hant",
                "zh-Hans",
                name="language",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("time_zone", sa.String(length=64), nullable=False),
        sa.Column("lock_enabled", sa.Boolean(), nullable=False),
        sa.Column("burn_window_months", sa.Integer(), nullable=False),
        sa.CheckConstraint("business_name <> ''", name=op.f("ck_profiles_business_name")),
        sa.CheckConstraint(
            "burn_window_months IN (3, 6)", name=op.f("ck_profiles_burn_window_months")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_profiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_profiles")),
    )
    op.create_table(
        "recurring_dismissals",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("item_key", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_recurring_dismissals_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "item_key", name=op.f("pk_recurring_dismissals")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=True),
        sa.Column("provider_account_ref", sa.String(), nullable=True),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column("mask", sa.String(length=4), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "checking",
                "savings",
                "credit",
                name="type",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column("current_balance", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("credit_limit", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("last_statement_date", sa.Date(), nullable=True),
        sa.Column("payment_due_date", sa.Date(), nullable=True),
        sa.Column("is_closed", sa.Boolean(), nullable=False),
        sa.Column("is_unavailable", sa.Boolean(), nullable=False),
        sa.Column("is_relinked", sa.Boolean(), nullable=False),
        sa.Column("data_end_date", sa.Date(), nullable=True),
        sa.Column("gap_end_date", sa.Date(), nullable=True),
        sa.Column("balance_date", sa.Date(), nullable=True),
        sa.Column("import_options", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.CheckConstraint("currency ~ '^[A-Z]{3}$'", name=op.f("ck_accounts_currency")),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["connections.id"],
            name=op.f("fk_accounts_connection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_accounts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint(
            "connection_id",
            "provider_account_ref",
            name=op.f("uq_accounts_connection_id_provider_account_ref"),
        ),
    )
    op.create_index(op.f("ix_accounts_user_id"), "accounts", ["user_id"], unique=False)
    op.create_table(
        "category_rules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("match_text", sa.String(), nullable=False),
        sa.Column("merchant_name", sa.String(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.Column("source_transaction_id", sa.Uuid(), nullable=True),
        sa.Column("replaced_category_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["category_id"],
            ["categories.id"],
            name=op.f("fk_category_rules_category_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["replaced_category_id"],
            ["categories.id"],
            name=op.f("fk_category_rules_replaced_category_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_category_rules_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_category_rules")),
        sa.UniqueConstraint(
            "user_id", "match_text", name=op.f("uq_category_rules_user_id_match_text")
        ),
    )
    op.create_index(
        op.f("ix_category_rules_category_id"), "category_rules", ["category_id"], unique=False
    )
    op.create_index(
        op.f("ix_category_rules_replaced_category_id"),
        "category_rules",
        ["replaced_category_id"],
        unique=False,
    )
    op.create_table(
        "link_sessions",
        sa.Column("state", sa.String(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("institution_id", sa.String(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=True),
        sa.Column("code_verifier", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["connections.id"],
            name=op.f("fk_link_sessions_connection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_link_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("state", name=op.f("pk_link_sessions")),
    )
    op.create_index(
        op.f("ix_link_sessions_connection_id"), "link_sessions", ["connection_id"], unique=False
    )
    op.create_index(op.f("ix_link_sessions_user_id"), "link_sessions", ["user_id"], unique=False)
    op.create_table(
        "transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("provider_txn_ref", sa.String(), nullable=False),
        sa.Column("posted_date", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("description", sa.String(length=500), nullable=False),
        sa.Column("pending", sa.Boolean(), nullable=False),
        sa.Column("merchant_category_code", sa.String(), nullable=True),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.Column("merchant_key", sa.String(), nullable=True),
        sa.Column("merchant_name", sa.String(), nullable=False),
        sa.Column("is_recognized_merchant", sa.Boolean(), nullable=False),
        sa.Column("suggested_category_id", sa.Uuid(), nullable=True),
        sa.Column("suggestion_confidence", sa.Float(), nullable=True),
        sa.Column("suggestion_reason", sa.String(), nullable=True),
        sa.Column("category_id", sa.Uuid(), nullable=True),
        sa.Column(
            "review_state",
            sa.Enum(
                "unreviewed",
                "reviewed",
                name="review_state",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("is_transfer", sa.Boolean(), nullable=False),
        sa.Column("is_one_time", sa.Boolean(), nullable=False),
        sa.Column("note", sa.String(length=500), nullable=True),
        sa.Column("transfer_pair_id", sa.Uuid(), nullable=True),
        sa.Column("is_correction", sa.Boolean(), nullable=False),
        sa.Column("category_edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("review_edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("transfer_edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("one_time_edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("note_edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "suggestion_confidence BETWEEN 0 AND 1",
            name=op.f("ck_transactions_suggestion_confidence"),
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_transactions_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["category_id"],
            ["categories.id"],
            name=op.f("fk_transactions_category_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["suggested_category_id"],
            ["categories.id"],
            name=op.f("fk_transactions_suggested_category_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["transfer_pair_id"],
            ["transactions.id"],
            name=op.f("fk_transactions_transfer_pair_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_transactions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transactions")),
        sa.UniqueConstraint(
            "account_id",
            "provider_txn_ref",
            name=op.f("uq_transactions_account_id_provider_txn_ref"),
        ),
    )
    op.create_index(
        "ix_transactions_account_date", "transactions", ["account_id", "posted_date"], unique=False
    )
    op.create_index("ix_transactions_category", "transactions", ["category_id"], unique=False)
    op.create_index(
        "ix_transactions_pending",
        "transactions",
        ["account_id"],
        unique=False,
        postgresql_where=sa.text("pending"),
    )
    op.create_index(
        "ix_transactions_review_queue",
        "transactions",
        ["user_id", "posted_date", "id"],
        unique=False,
        postgresql_where=sa.text("review_state = 'unreviewed' AND NOT is_transfer"),
    )
    op.create_index(
        "ix_transactions_suggested_category",
        "transactions",
        ["suggested_category_id"],
        unique=False,
    )
    op.create_index(
        "ix_transactions_transfer_pair",
        "transactions",
        ["transfer_pair_id"],
        unique=False,
        postgresql_where=sa.text("transfer_pair_id IS NOT NULL"),
    )
    op.create_index(
        "ix_transactions_user_date", "transactions", ["user_id", "posted_date", "id"], unique=False
    )
    op.create_index(
        "ix_transactions_user_merchant",
        "transactions",
        ["user_id", "merchant_key"],
        unique=False,
        postgresql_where=sa.text("merchant_key IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index(
        "ix_transactions_user_merchant",
        table_name="transactions",
        postgresql_where=sa.text("merchant_key IS NOT NULL"),
    )
    op.drop_index("ix_transactions_user_date", table_name="transactions")
    op.drop_index(
        "ix_transactions_transfer_pair",
        table_name="transactions",
        postgresql_where=sa.text("transfer_pair_id IS NOT NULL"),
    )
    op.drop_index("ix_transactions_suggested_category", table_name="transactions")
    op.drop_index(
        "ix_transactions_review_queue",
        table_name="transactions",
        postgresql_where=sa.text("review_state = 'unreviewed' AND NOT is_transfer"),
    )
    op.drop_index(
        "ix_transactions_pending", table_name="transactions", postgresql_where=sa.text("pending")
    )
    op.drop_index("ix_transactions_category", table_name="transactions")
    op.drop_index("ix_transactions_account_date", table_name="transactions")
    op.drop_table("transactions")
    op.drop_index(op.f("ix_link_sessions_user_id"), table_name="link_sessions")
    op.drop_index(op.f("ix_link_sessions_connection_id"), table_name="link_sessions")
    op.drop_table("link_sessions")
    op.drop_index(op.f("ix_category_rules_replaced_category_id"), table_name="category_rules")
    op.drop_index(op.f("ix_category_rules_category_id"), table_name="category_rules")
    op.drop_table("category_rules")
    op.drop_index(op.f("ix_accounts_user_id"), table_name="accounts")
    op.drop_table("accounts")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_table("recurring_dismissals")
    op.drop_table("profiles")
    op.drop_index(op.f("ix_planned_items_user_id"), table_name="planned_items")
    op.drop_table("planned_items")
    op.drop_index(op.f("ix_connections_user_id"), table_name="connections")
    op.drop_index(op.f("ix_connections_next_sync_at"), table_name="connections")
    op.drop_table("connections")
    op.drop_index(op.f("ix_categories_merged_into_id"), table_name="categories")
    op.drop_table("categories")
    op.drop_table("applied_edits")
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_codes_email_digest"), table_name="sign_in_codes")
    op.drop_index(op.f("ix_sign_in_codes_created_at"), table_name="sign_in_codes")
    op.drop_index(op.f("ix_sign_in_codes_client_digest"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_table("pending_revocations")
