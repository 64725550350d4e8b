"""Add the monthly sums of transactions and the triggers that maintain them"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

# hash_record_extended is linear in its fields, so a sum of it would miss two rows that exchange a
# value. The outer hash removes that linearity.
COLUMNS = """
    account_id, posted_date, category_id, amount, pending, is_transfer, is_one_time, review_state,
    hashtextextended(
        hash_record_extended(
            ROW(
                id, posted_date, amount, description, merchant_key, merchant_name, pending,
                is_transfer, is_one_time, transfer_pair_id
            ),
            0
        )::text,
        0
    ) >> 20 AS row_hash
"""
KEY_COLUMNS = (
    "account_id, month, category_id, is_inflow, pending, is_transfer, is_one_time, review_state"
)

# `signed_rows` selects COLUMNS and `sign`: 1 for a row to add, and -1 for a row to subtract.
ADD_TO_SUMS = f"""
    INSERT INTO monthly_sums ({KEY_COLUMNS}, amount, row_count, checksum)
    SELECT
        account_id,
        date_trunc('month', posted_date::timestamp)::date,
        coalesce(category_id, '00000000-0000-0000-0000-000000000000'),
        amount > 0,
        pending,
        is_transfer,
        is_one_time,
        review_state,
        sum(sign * amount),
        sum(sign),
        sum(sign * row_hash)
    FROM ({{signed_rows}}) AS signed_rows
    GROUP BY 1, 2, 3, 4, 5, 6, 7, 8
    HAVING (sum(sign) <> 0 OR sum(sign * amount) <> 0 OR sum(sign * row_hash) <> 0)
        -- The deletion of an account cascades to its sums as well as to its transactions.
        AND EXISTS (SELECT FROM accounts WHERE accounts.id = account_id)
    ON CONFLICT ({KEY_COLUMNS}) DO UPDATE SET
        amount = monthly_sums.amount + excluded.amount,
        row_count = monthly_sums.row_count + excluded.row_count,
        checksum = monthly_sums.checksum + excluded.checksum
"""
CREATE_TRIGGER = """
    CREATE FUNCTION {name}() RETURNS trigger LANGUAGE plpgsql AS $$
    DECLARE
        account_ids uuid[];
    BEGIN
        WITH changed_sums AS ({add_to_sums} RETURNING account_id, row_count)
        SELECT array_agg(DISTINCT account_id) INTO account_ids
        FROM changed_sums WHERE row_count = 0;
        IF account_ids IS NOT NULL THEN
            DELETE FROM monthly_sums WHERE account_id = ANY(account_ids) AND row_count = 0;
        END IF;
        RETURN NULL;
    END $$;

    CREATE TRIGGER {name} AFTER {event} ON transactions
    REFERENCING {transition_tables} EXECUTE FUNCTION {name}()
"""
ADDED_ROWS = f"SELECT {COLUMNS}, 1 AS sign FROM new_rows"
REMOVED_ROWS = f"SELECT {COLUMNS}, -1 AS sign FROM old_rows"
TRIGGERS = (
    ("insert", "NEW TABLE AS new_rows", ADDED_ROWS),
    ("delete", "OLD TABLE AS old_rows", REMOVED_ROWS),
    (
        "update",
        "OLD TABLE AS old_rows NEW TABLE AS new_rows",
        f"{REMOVED_ROWS} UNION ALL {ADDED_ROWS}",
    ),
)


def upgrade() -> None:
    review_state = sa.Enum(
        "unreviewed",
        "reviewed",
        name="review_state",
        native_enum=False,
        create_constraint=True,
        length=20,
    )
    op.create_table(
        "monthly_sums",
        sa.Column(
            "account_id",
            sa.Uuid(),
            sa.ForeignKey("accounts.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("month", sa.Date(), primary_key=True),
        sa.Column("category_id", sa.Uuid(), primary_key=True),
        sa.Column("is_inflow", sa.Boolean(), primary_key=True),
        sa.Column("pending", sa.Boolean(), primary_key=True),
        sa.Column("is_transfer", sa.Boolean(), primary_key=True),
        sa.Column("is_one_time", sa.Boolean(), primary_key=True),
        sa.Column("review_state", review_state, primary_key=True),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("checksum", sa.BigInteger(), nullable=False),
    )
    # CREATE TRIGGER blocks writers until the commit, so none falls before the initial sums.
    for event, transition_tables, signed_rows in TRIGGERS:
        op.execute(
            CREATE_TRIGGER.format(
                name=f"update_monthly_sums_after_{event}",
                event=event,
                transition_tables=transition_tables,
                add_to_sums=ADD_TO_SUMS.format(signed_rows=signed_rows),
            )
        )
    op.execute(ADD_TO_SUMS.format(signed_rows=f"SELECT {COLUMNS}, 1 AS sign FROM transactions"))


def downgrade() -> None:
    for event, _, _ in TRIGGERS:
        op.execute(f"DROP FUNCTION update_monthly_sums_after_{event} CASCADE")
    op.drop_table("monthly_sums")
