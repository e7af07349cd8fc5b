"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from rifqa.core.geography import Cube

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "one_time_codes",
        sa.Column("identifier", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failed_attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("last_failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("identifier", name=op.f("pk_one_time_codes")),
    )
    op.create_table(
        "sent_reminders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sent_reminders")),
        sa.UniqueConstraint(
            "subject_id", "kind", "due_at", name=op.f("uq_sent_reminders_subject_id_kind_due_at")
        ),
    )
    op.create_table(
        "status_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column(
            "actor",
            sa.Enum(
                "owner",
                "provider",
                "courier",
                "moderator",
                "system",
                name="actor",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_status_changes")),
    )
    op.create_index(
        op.f("ix_status_changes_subject_id"), "status_changes", ["subject_id"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "owner",
                "provider",
                "courier",
                "moderator",
                name="role",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("ar", "en", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("avatar_id", sa.Uuid(), nullable=True),
        sa.Column("premium_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("premium_discount_percent", sa.BigInteger(), nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("purged_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "premium_discount_percent BETWEEN 0 AND 30", name=op.f("ck_users_discount_range")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_index(
        op.f("ix_users_created_at_id"),
        "users",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("role = 'courier'"),
    )
    op.create_index(
        op.f("ix_users_id"),
        "users",
        ["id"],
        unique=False,
        postgresql_where=sa.text("suspended_at IS NOT NULL OR deleted_at IS NOT NULL"),
    )
    op.create_table(
        "addresses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "label",
            sa.Enum("home", "work", "other", name="addresslabel", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("latitude", sa.Double(), nullable=False),
        sa.Column("longitude", sa.Double(), nullable=False),
        sa.Column("district", sa.Text(), nullable=False),
        sa.Column("building", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_addresses_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_addresses")),
    )
    op.create_index(op.f("ix_addresses_owner_id"), "addresses", ["owner_id"], unique=False)
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("moderator_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "confirm_payment",
                "fail_payment",
                "retry_refund",
                "refund_to_wallet",
                "pay_withdrawal",
                "reject_withdrawal",
                "refund_dispute",
                "reject_dispute",
                "grant_premium",
                "verify_listing",
                "unverify_listing",
                "suspend_listing",
                "restore_listing",
                "suspend_account",
                "restore_account",
                "invite_courier",
                "assign_trip",
                "cancel_trip",
                "hide_content",
                "dismiss_reports",
                name="auditaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "summary", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["moderator_id"], ["users.id"], name=op.f("fk_audit_entries_moderator_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_audit_entries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_created_at_id"), "audit_entries", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_subject_id"), "audit_entries", ["subject_id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_user_id_created_at_id"),
        "audit_entries",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_users")),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_blocks")),
        sa.UniqueConstraint(
            "blocker_id", "blocked_id", name=op.f("uq_blocks_blocker_id_blocked_id")
        ),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_index(
        op.f("ix_blocks_blocker_id_created_at_id"),
        "blocks",
        ["blocker_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("photo", "video", "voice", name="mediakind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "uploading", "ready", "failed", name="mediastatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "failure",
            sa.Enum(
                "unsupported_photo",
                "unsupported_video",
                "unsupported_voice",
                "corrupt_file",
                "too_many_pixels",
                "video_too_long",
                "voice_too_long",
                "conversion_failed",
                name="mediafailure",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("received_bytes", sa.BigInteger(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("conversion_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("conversion_attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("width", sa.BigInteger(), nullable=True),
        sa.Column("height", sa.BigInteger(), nullable=True),
        sa.Column("duration_seconds", sa.Double(), nullable=True),
        sa.Column("placeholder", sa.Text(), nullable=True),
        sa.Column("waveform", postgresql.ARRAY(sa.SmallInteger()), nullable=True),
        sa.CheckConstraint(
            "received_bytes <= size_bytes", name=op.f("ck_media_received_within_size")
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_media_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(
        op.f("ix_media_last_used_at"),
        "media",
        ["last_used_at"],
        unique=False,
        postgresql_where=sa.text("status = 'uploading'"),
    )
    op.create_index(
        op.f("ix_media_owner_id_created_at"), "media", ["owner_id", "created_at"], unique=False
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "title", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "body", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "target",
            sa.Enum(
                "booking",
                "order",
                "trip",
                "conversation",
                "reel",
                "pet",
                "provider",
                "clinics",
                "wallet",
                "premium",
                "business",
                name="target",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("alert_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("alert_attempt_count", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_alert_due_at"),
        "notifications",
        ["alert_due_at"],
        unique=False,
        postgresql_where=sa.text("alert_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id"),
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_user_id_target_id"),
        "notifications",
        ["user_id", "target_id"],
        unique=False,
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "booking", "order", "premium", name="paymentpurpose", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("purchase_id", sa.Uuid(), nullable=True),
        sa.Column(
            "description",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("card", "wallet", name="paymentmethod", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "initiated",
                "under_review",
                "succeeded",
                "failed",
                "refunded",
                name="paymentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "payment_declined",
                "payment_expired",
                "payment_cancelled",
                "payment_rejected",
                name="failurereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("processor_reference", sa.Text(), nullable=True),
        sa.Column("checkout_url", sa.Text(), nullable=True),
        sa.Column("review_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deadline", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_disputed", sa.Boolean(), nullable=False),
        sa.Column(
            "refund_status",
            sa.Enum(
                "none",
                "requested",
                "processing",
                "refunded",
                "rejected",
                name="refundstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "refund_destination",
            sa.Enum("card", "wallet", name="paymentmethod", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("refund_attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("refund_retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("amount_minor > 0", name=op.f("ck_payments_positive_amount")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_payments_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_payments_user_id_idempotency_key")
        ),
    )
    op.create_index(op.f("ix_payments_failed_at"), "payments", ["failed_at"], unique=False)
    op.create_index(
        op.f("ix_payments_refund_retry_at"), "payments", ["refund_retry_at"], unique=False
    )
    op.create_index(op.f("ix_payments_refund_status"), "payments", ["refund_status"], unique=False)
    op.create_index(
        op.f("ix_payments_status_created_at_id"),
        "payments",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target",
            sa.Enum(
                "comment",
                "reel",
                "review",
                "message",
                name="reporttarget",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "harassment",
                "animal_abuse",
                "inappropriate",
                "misleading",
                "other",
                name="reportreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "open", "hidden", "dismissed", name="reportstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_reports_author_id")),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint(
            "target_id", "reporter_id", name=op.f("uq_reports_target_id_reporter_id")
        ),
    )
    op.create_index(
        op.f("ix_reports_created_at_id"),
        "reports",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("socket_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "wallet_transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "earning",
                "reversal",
                "refund",
                "payment",
                "withdrawal",
                name="transactionkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column(
            "description",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("available_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_held", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_wallet_transactions_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_wallet_transactions")),
        sa.UniqueConstraint(
            "source_id",
            "kind",
            "user_id",
            name=op.f("uq_wallet_transactions_source_id_kind_user_id"),
        ),
    )
    op.create_index(
        op.f("ix_wallet_transactions_user_id_created_at_id"),
        "wallet_transactions",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "withdrawals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "paid",
                "rejected",
                name="withdrawalstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("is_account_closure", sa.Boolean(), nullable=False),
        sa.Column("iban", sa.Text(), nullable=True),
        sa.Column("holder_name", sa.Text(), nullable=True),
        sa.Column("bank_reference", sa.Text(), nullable=True),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("amount_minor > 0", name=op.f("ck_withdrawals_positive_amount")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_withdrawals_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_withdrawals")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_withdrawals_user_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_withdrawals_status_created_at_id"),
        "withdrawals",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "pets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "species",
            sa.Enum(
                "cat",
                "dog",
                "bird",
                "rabbit",
                "rodent",
                "reptile",
                "fish",
                "other",
                name="species",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("breed", sa.Text(), nullable=True),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column("weight_kg", sa.Double(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("media_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("cover_id", sa.Uuid(), nullable=True),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["cover_id"], ["media.id"], name=op.f("fk_pets_cover_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_pets_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pets")),
    )
    op.create_index(op.f("ix_pets_cover_id"), "pets", ["cover_id"], unique=False)
    op.create_index(op.f("ix_pets_owner_id"), "pets", ["owner_id"], unique=False)
    op.create_table(
        "providers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "name", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "description", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "category",
            sa.Enum(
                "clinic",
                "shop",
                "grooming",
                "boarding",
                "training",
                "transport",
                name="category",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column(
            "address", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("latitude", sa.Double(), nullable=True),
        sa.Column("longitude", sa.Double(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("hours", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("slot_minutes", sa.BigInteger(), nullable=False),
        sa.Column("check_in_minute", sa.BigInteger(), nullable=False),
        sa.Column("check_out_minute", sa.BigInteger(), nullable=False),
        sa.Column("delivery_radius_km", sa.BigInteger(), nullable=False),
        sa.Column("media_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("cover_id", sa.Uuid(), nullable=True),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("is_verified", sa.Boolean(), nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
        sa.Column("starting_price_minor", sa.BigInteger(), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column(
            "open_week_minutes", postgresql.INT4MULTIRANGE(), server_default="{}", nullable=False
        ),
        sa.Column(
            "position",
            Cube(),
            sa.Computed(
                "CASE WHEN latitude IS NOT NULL AND longitude IS NOT NULL THEN cube(ARRAY[6371.0 * cos(radians(latitude)) * cos(radians(longitude)), 6371.0 * cos(radians(latitude)) * sin(radians(longitude)), 6371.0 * sin(radians(latitude))]) END",
                persisted=True,
            ),
            nullable=True,
        ),
        sa.Column("next_available_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "next_available_kind",
            sa.Enum("visit", "stay", "transport", name="servicekind", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("next_available_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rating_average", sa.Double(), nullable=True),
        sa.Column("rating_count", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["cover_id"], ["media.id"], name=op.f("fk_providers_cover_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_providers_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_providers")),
        sa.UniqueConstraint("user_id", name=op.f("uq_providers_user_id")),
    )
    op.create_index(op.f("ix_providers_cover_id"), "providers", ["cover_id"], unique=False)
    op.create_index(
        op.f("ix_providers_created_at_id"),
        "providers",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("is_listed AND NOT is_verified"),
    )
    op.create_index(
        op.f("ix_providers_next_available_expires_at"),
        "providers",
        ["next_available_expires_at"],
        unique=False,
    )
    op.create_index(
        "ix_providers_position",
        "providers",
        ["position", "category", "rating_average", "starting_price_minor"],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("is_listed"),
    )
    op.create_index(
        op.f("ix_providers_search_text"),
        "providers",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "reels",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column("caption", sa.Text(), nullable=True),
        sa.Column("pinned_comment_id", sa.Uuid(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_reels_author_id")),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_reels_media_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reels")),
        sa.UniqueConstraint("media_id", name=op.f("uq_reels_media_id")),
    )
    op.create_index(
        op.f("ix_reels_author_id_created_at_id"),
        "reels",
        ["author_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_reels_created_at_id"), "reels", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_reels_pinned_comment_id"), "reels", ["pinned_comment_id"], unique=False
    )
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reel_id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("like_count", sa.BigInteger(), nullable=False),
        sa.Column("dislike_count", sa.BigInteger(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "like_count >= 0 AND dislike_count >= 0", name=op.f("ck_comments_non_negative_counts")
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_comments_author_id")),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["comments.id"], name=op.f("fk_comments_parent_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reel_id"], ["reels.id"], name=op.f("fk_comments_reel_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
    )
    op.create_index(
        op.f("ix_comments_author_id_parent_id_created_at"),
        "comments",
        ["author_id", "parent_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_comments_parent_id_created_at_id"),
        "comments",
        ["parent_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_comments_reel_id"), "comments", ["reel_id"], unique=False)
    op.create_index(
        op.f("ix_comments_reel_id_created_at_id"),
        "comments",
        ["reel_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("parent_id IS NULL"),
    )
    op.create_index(
        op.f("ix_comments_reel_id_parent_id"),
        "comments",
        ["reel_id", "parent_id"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL OR hidden_at IS NOT NULL"),
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("last_sequence", sa.BigInteger(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_conversations_owner_id")),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_conversations_provider_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint(
            "owner_id", "provider_id", name=op.f("uq_conversations_owner_id_provider_id")
        ),
    )
    op.create_index(
        op.f("ix_conversations_owner_id_last_message_at_id"),
        "conversations",
        ["owner_id", "last_message_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_conversations_provider_id_last_message_at_id"),
        "conversations",
        ["provider_id", "last_message_at", "id"],
        unique=False,
    )
    op.create_table(
        "disputes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "not_provided",
                "not_as_described",
                "pet_safety",
                "other",
                name="disputecategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open", "refunded", "rejected", name="disputestatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("decision_reason", sa.Text(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_disputes_owner_id")),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_disputes_payment_id")
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_disputes_provider_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_disputes")),
        sa.UniqueConstraint("payment_id", name=op.f("uq_disputes_payment_id")),
    )
    op.create_index(op.f("ix_disputes_owner_id"), "disputes", ["owner_id"], unique=False)
    op.create_index(op.f("ix_disputes_provider_id"), "disputes", ["provider_id"], unique=False)
    op.create_index(
        op.f("ix_disputes_status_created_at_id"),
        "disputes",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "favorites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_favorites_provider_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_favorites_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_favorites")),
        sa.UniqueConstraint(
            "user_id", "provider_id", name=op.f("uq_favorites_user_id_provider_id")
        ),
    )
    op.create_index(
        op.f("ix_favorites_user_id_created_at_id"),
        "favorites",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column(
            "title", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "description", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "category",
            sa.Enum(
                "food",
                "treats",
                "toys",
                "grooming",
                "health",
                "litter",
                "accessories",
                "housing",
                "other",
                name="productcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "species",
            sa.Enum(
                "cat",
                "dog",
                "bird",
                "rabbit",
                "rodent",
                "reptile",
                "fish",
                "other",
                name="species",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("price_minor", sa.BigInteger(), nullable=False),
        sa.Column("stock", sa.BigInteger(), nullable=False),
        sa.Column("media_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("cover_id", sa.Uuid(), nullable=True),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("price_minor > 0", name=op.f("ck_products_positive_price")),
        sa.CheckConstraint("stock >= 0", name=op.f("ck_products_non_negative_stock")),
        sa.ForeignKeyConstraint(
            ["cover_id"], ["media.id"], name=op.f("fk_products_cover_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_products_provider_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
    )
    op.create_index(op.f("ix_products_cover_id"), "products", ["cover_id"], unique=False)
    op.create_index(
        op.f("ix_products_provider_id_created_at_id"),
        "products",
        ["provider_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "ratings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum("visit", "trip", "courier", name="ratingtarget", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=True),
        sa.Column("courier_id", sa.Uuid(), nullable=True),
        sa.Column(
            "service_title",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("stars", sa.BigInteger(), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_ratings_star_range")),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_ratings_author_id")),
        sa.ForeignKeyConstraint(["courier_id"], ["users.id"], name=op.f("fk_ratings_courier_id")),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_ratings_provider_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ratings")),
        sa.UniqueConstraint(
            "target_id", "target_type", name=op.f("uq_ratings_target_id_target_type")
        ),
    )
    op.create_index(op.f("ix_ratings_author_id"), "ratings", ["author_id"], unique=False)
    op.create_index(op.f("ix_ratings_courier_id"), "ratings", ["courier_id"], unique=False)
    op.create_index(
        op.f("ix_ratings_provider_id_created_at_id"),
        "ratings",
        ["provider_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "resources",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("staff", "room", name="resourcekind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "name", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column(
            "hours", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_resources_provider_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_resources")),
    )
    op.create_index(op.f("ix_resources_provider_id"), "resources", ["provider_id"], unique=False)
    op.create_table(
        "services",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("visit", "stay", "transport", name="servicekind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "title", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("price_minor", sa.BigInteger(), nullable=False),
        sa.Column("duration_minutes", sa.BigInteger(), nullable=False),
        sa.Column("species", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_premium_eligible", sa.Boolean(), nullable=False),
        sa.Column("cancel_window_hours", sa.BigInteger(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("price_minor > 0", name=op.f("ck_services_positive_price")),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_services_provider_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_services")),
    )
    op.create_index(op.f("ix_services_provider_id"), "services", ["provider_id"], unique=False)
    op.create_table(
        "trips",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("order", "booking", name="trippurpose", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("courier_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "unassigned",
                "assigned",
                "picked_up",
                "delivered",
                "failed",
                "cancelled",
                name="tripstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "title", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("fee_minor", sa.BigInteger(), nullable=False),
        sa.Column(
            "pickup", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("dropoff", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("distance_km", sa.Double(), nullable=False),
        sa.Column("latitude", sa.Double(), nullable=False),
        sa.Column("longitude", sa.Double(), nullable=False),
        sa.Column(
            "position",
            Cube(),
            sa.Computed(
                "cube(ARRAY[6371.0 * cos(radians(latitude)) * cos(radians(longitude)), 6371.0 * cos(radians(latitude)) * sin(radians(longitude)), 6371.0 * sin(radians(latitude))])",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("picked_up_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "status = 'cancelled' OR (status = 'unassigned') = (courier_id IS NULL)",
            name=op.f("ck_trips_courier_matches_status"),
        ),
        sa.ForeignKeyConstraint(["courier_id"], ["users.id"], name=op.f("fk_trips_courier_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_trips_owner_id")),
        sa.ForeignKeyConstraint(["payment_id"], ["payments.id"], name=op.f("fk_trips_payment_id")),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_trips_provider_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trips")),
    )
    op.create_index(
        op.f("ix_trips_courier_id_updated_at_id"),
        "trips",
        ["courier_id", "updated_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_trips_owner_id"), "trips", ["owner_id"], unique=False)
    op.create_index(
        op.f("ix_trips_position"),
        "trips",
        ["position"],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("status = 'unassigned'"),
    )
    op.create_index(
        op.f("ix_trips_status_created_at_id"), "trips", ["status", "created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_trips_subject_id"),
        "trips",
        ["subject_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'cancelled'"),
    )
    op.create_table(
        "vaccinations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pet_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("given_on", sa.Date(), nullable=True),
        sa.Column("due_on", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(["pet_id"], ["pets.id"], name=op.f("fk_vaccinations_pet_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vaccinations")),
    )
    op.create_index(op.f("ix_vaccinations_due_on"), "vaccinations", ["due_on"], unique=False)
    op.create_index(op.f("ix_vaccinations_pet_id"), "vaccinations", ["pet_id"], unique=False)
    op.create_table(
        "comment_votes",
        sa.Column("comment_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "value",
            sa.Enum("like", "dislike", name="votevalue", native_enum=False, length=40),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["comment_id"],
            ["comments.id"],
            name=op.f("fk_comment_votes_comment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_comment_votes_user_id")),
        sa.PrimaryKeyConstraint("comment_id", "user_id", name=op.f("pk_comment_votes")),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "text", "voice", "video", "photo", name="messagetype", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=True),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("viewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_messages_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_messages_media_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["users.id"], name=op.f("fk_messages_recipient_id")
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "conversation_id", "sequence", name=op.f("uq_messages_conversation_id_sequence")
        ),
        sa.UniqueConstraint(
            "sender_id",
            "conversation_id",
            "client_id",
            name=op.f("uq_messages_sender_id_conversation_id_client_id"),
        ),
    )
    op.create_index(op.f("ix_messages_media_id"), "messages", ["media_id"], unique=False)
    op.create_index(
        op.f("ix_messages_recipient_id_conversation_id"),
        "messages",
        ["recipient_id", "conversation_id"],
        unique=False,
        postgresql_where=sa.text("viewed_at IS NULL"),
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "number", sa.BigInteger(), sa.Identity(always=False, start=50001), nullable=False
        ),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "awaiting_payment",
                "placed",
                "preparing",
                "out_for_delivery",
                "delivered",
                "cancelled",
                name="orderstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("address", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("subtotal_minor", sa.BigInteger(), nullable=False),
        sa.Column("delivery_fee_minor", sa.BigInteger(), nullable=False),
        sa.Column("total_minor", sa.BigInteger(), nullable=False),
        sa.Column("response_deadline", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "total_minor = subtotal_minor + delivery_fee_minor", name=op.f("ck_orders_total")
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_orders_owner_id")),
        sa.ForeignKeyConstraint(["payment_id"], ["payments.id"], name=op.f("fk_orders_payment_id")),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_orders_provider_id")
        ),
        sa.ForeignKeyConstraint(["trip_id"], ["trips.id"], name=op.f("fk_orders_trip_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint("number", name=op.f("uq_orders_number")),
        sa.UniqueConstraint("payment_id", name=op.f("uq_orders_payment_id")),
        sa.UniqueConstraint("trip_id", name=op.f("uq_orders_trip_id")),
    )
    op.create_index(
        "ix_orders_owner_id_active",
        "orders",
        ["owner_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text(
            "status IN ('awaiting_payment', 'placed', 'preparing', 'out_for_delivery')"
        ),
    )
    op.create_index(
        op.f("ix_orders_owner_id_created_at_id"),
        "orders",
        ["owner_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_orders_provider_id_active",
        "orders",
        ["provider_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text(
            "status IN ('awaiting_payment', 'placed', 'preparing', 'out_for_delivery')"
        ),
    )
    op.create_index(
        op.f("ix_orders_provider_id_created_at_id"),
        "orders",
        ["provider_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_status_response_deadline"),
        "orders",
        ["status", "response_deadline"],
        unique=False,
    )
    op.create_table(
        "reservations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("resource_id", sa.Uuid(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("resource_id"), "="),
            (sa.text("tstzrange(start_at, end_at)"), "&&"),
            using="gist",
            name="ex_reservations_no_overlap",
        ),
        sa.CheckConstraint("start_at < end_at", name=op.f("ck_reservations_positive_duration")),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_reservations_provider_id")
        ),
        sa.ForeignKeyConstraint(
            ["resource_id"], ["resources.id"], name=op.f("fk_reservations_resource_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reservations")),
    )
    op.create_index(
        op.f("ix_reservations_provider_id_end_at"),
        "reservations",
        ["provider_id", "end_at"],
        unique=False,
    )
    op.create_table(
        "time_off",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("resource_id", sa.Uuid(), nullable=True),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.CheckConstraint("start_at < end_at", name=op.f("ck_time_off_positive_duration")),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_time_off_provider_id")
        ),
        sa.ForeignKeyConstraint(
            ["resource_id"], ["resources.id"], name=op.f("fk_time_off_resource_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_off")),
    )
    op.create_index(
        op.f("ix_time_off_provider_id_end_at"), "time_off", ["provider_id", "end_at"], unique=False
    )
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "number", sa.BigInteger(), sa.Identity(always=False, start=10001), nullable=False
        ),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("pet_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("service_id", sa.Uuid(), nullable=False),
        sa.Column("resource_id", sa.Uuid(), nullable=False),
        sa.Column("reservation_id", sa.Uuid(), nullable=True),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "awaiting_payment",
                "pending",
                "confirmed",
                "declined",
                "cancelled",
                "completed",
                "no_show",
                name="bookingstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("response_deadline", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancel_deadline", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("night_count", sa.BigInteger(), nullable=True),
        sa.Column("feeding_notes", sa.Text(), nullable=True),
        sa.Column("medication_notes", sa.Text(), nullable=True),
        sa.Column("emergency_contact_name", sa.Text(), nullable=True),
        sa.Column("emergency_contact_phone", sa.Text(), nullable=True),
        sa.Column(
            "pickup_address",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column(
            "dropoff_address",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("picked_up_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("visit", "stay", "transport", name="servicekind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "title", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("cancel_window_hours", sa.BigInteger(), nullable=False),
        sa.Column("base_price_minor", sa.BigInteger(), nullable=False),
        sa.Column("discount_percent", sa.BigInteger(), nullable=False),
        sa.Column("discount_minor", sa.BigInteger(), nullable=False),
        sa.Column("fee_minor", sa.BigInteger(), nullable=False),
        sa.Column("total_minor", sa.BigInteger(), nullable=False),
        sa.Column("courier_fee_minor", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "total_minor = base_price_minor - discount_minor + fee_minor",
            name=op.f("ck_bookings_total"),
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_bookings_owner_id")),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_bookings_payment_id")
        ),
        sa.ForeignKeyConstraint(["pet_id"], ["pets.id"], name=op.f("fk_bookings_pet_id")),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_bookings_provider_id")
        ),
        sa.ForeignKeyConstraint(
            ["reservation_id"],
            ["reservations.id"],
            name=op.f("fk_bookings_reservation_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["resource_id"], ["resources.id"], name=op.f("fk_bookings_resource_id")
        ),
        sa.ForeignKeyConstraint(
            ["service_id"], ["services.id"], name=op.f("fk_bookings_service_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
        sa.UniqueConstraint("number", name=op.f("uq_bookings_number")),
        sa.UniqueConstraint("payment_id", name=op.f("uq_bookings_payment_id")),
        sa.UniqueConstraint("reservation_id", name=op.f("uq_bookings_reservation_id")),
    )
    op.create_index(
        "ix_bookings_owner_id_active",
        "bookings",
        ["owner_id", "start_at", "id"],
        unique=False,
        postgresql_where=sa.text("status IN ('awaiting_payment', 'pending', 'confirmed')"),
    )
    op.create_index(
        op.f("ix_bookings_owner_id_start_at_id"),
        "bookings",
        ["owner_id", "start_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bookings_pet_id_start_at_id"),
        "bookings",
        ["pet_id", "start_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bookings_provider_id_start_at_id"),
        "bookings",
        ["provider_id", "start_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bookings_provider_id_status_end_at"),
        "bookings",
        ["provider_id", "status", "end_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bookings_status_end_at"), "bookings", ["status", "end_at"], unique=False
    )
    op.create_index(
        op.f("ix_bookings_status_response_deadline"),
        "bookings",
        ["status", "response_deadline"],
        unique=False,
    )
    op.create_table(
        "order_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("line_index", sa.BigInteger(), nullable=False),
        sa.Column(
            "title", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("unit_price_minor", sa.BigInteger(), nullable=False),
        sa.Column("quantity", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("quantity > 0", name=op.f("ck_order_items_positive_quantity")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_order_items_order_id")),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_order_items_product_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_items")),
        sa.UniqueConstraint(
            "order_id", "product_id", name=op.f("uq_order_items_order_id_product_id")
        ),
    )
    op.create_foreign_key(
        "fk_reels_pinned_comment_id",
        "reels",
        "comments",
        ["pinned_comment_id"],
        ["id"],
        ondelete="SET NULL",
    )
    op.create_foreign_key(
        "fk_users_avatar_id", "users", "media", ["avatar_id"], ["id"], ondelete="SET NULL"
    )
    # With the default sample, a search for a rare name can skip the trigram index.
    op.execute("ALTER TABLE providers ALTER search_text SET STATISTICS 1000")


def downgrade() -> None:
    op.drop_constraint("fk_reels_pinned_comment_id", "reels")
    op.drop_constraint("fk_users_avatar_id", "users")
    op.drop_table("order_items")
    op.drop_index(op.f("ix_bookings_status_response_deadline"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_status_end_at"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_provider_id_status_end_at"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_provider_id_start_at_id"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_pet_id_start_at_id"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_owner_id_start_at_id"), table_name="bookings")
    op.drop_index(
        "ix_bookings_owner_id_active",
        table_name="bookings",
        postgresql_where=sa.text("status IN ('awaiting_payment', 'pending', 'confirmed')"),
    )
    op.drop_table("bookings")
    op.drop_index(op.f("ix_time_off_provider_id_end_at"), table_name="time_off")
    op.drop_table("time_off")
    op.drop_index(op.f("ix_reservations_provider_id_end_at"), table_name="reservations")
    op.drop_table("reservations")
    op.drop_index(op.f("ix_orders_status_response_deadline"), table_name="orders")
    op.drop_index(op.f("ix_orders_provider_id_created_at_id"), table_name="orders")
    op.drop_index(
        "ix_orders_provider_id_active",
        table_name="orders",
        postgresql_where=sa.text(
            "status IN ('awaiting_payment', 'placed', 'preparing', 'out_for_delivery')"
        ),
    )
    op.drop_index(op.f("ix_orders_owner_id_created_at_id"), table_name="orders")
    op.drop_index(
        "ix_orders_owner_id_active",
        table_name="orders",
        postgresql_where=sa.text(
            "status IN ('awaiting_payment', 'placed', 'preparing', 'out_for_delivery')"
        ),
    )
    op.drop_table("orders")
    op.drop_index(
        op.f("ix_messages_recipient_id_conversation_id"),
        table_name="messages",
        postgresql_where=sa.text("viewed_at IS NULL"),
    )
    op.drop_index(op.f("ix_messages_media_id"), table_name="messages")
    op.drop_table("messages")
    op.drop_table("comment_votes")
    op.drop_index(op.f("ix_vaccinations_pet_id"), table_name="vaccinations")
    op.drop_index(op.f("ix_vaccinations_due_on"), table_name="vaccinations")
    op.drop_table("vaccinations")
    op.drop_index(
        op.f("ix_trips_subject_id"),
        table_name="trips",
        postgresql_where=sa.text("status <> 'cancelled'"),
    )
    op.drop_index(op.f("ix_trips_status_created_at_id"), table_name="trips")
    op.drop_index(
        op.f("ix_trips_position"),
        table_name="trips",
        postgresql_using="gist",
        postgresql_where=sa.text("status = 'unassigned'"),
    )
    op.drop_index(op.f("ix_trips_owner_id"), table_name="trips")
    op.drop_index(op.f("ix_trips_courier_id_updated_at_id"), table_name="trips")
    op.drop_table("trips")
    op.drop_index(op.f("ix_services_provider_id"), table_name="services")
    op.drop_table("services")
    op.drop_index(op.f("ix_resources_provider_id"), table_name="resources")
    op.drop_table("resources")
    op.drop_index(op.f("ix_ratings_provider_id_created_at_id"), table_name="ratings")
    op.drop_index(op.f("ix_ratings_courier_id"), table_name="ratings")
    op.drop_index(op.f("ix_ratings_author_id"), table_name="ratings")
    op.drop_table("ratings")
    op.drop_index(op.f("ix_products_provider_id_created_at_id"), table_name="products")
    op.drop_index(op.f("ix_products_cover_id"), table_name="products")
    op.drop_table("products")
    op.drop_index(op.f("ix_favorites_user_id_created_at_id"), table_name="favorites")
    op.drop_table("favorites")
    op.drop_index(op.f("ix_disputes_status_created_at_id"), table_name="disputes")
    op.drop_index(op.f("ix_disputes_provider_id"), table_name="disputes")
    op.drop_index(op.f("ix_disputes_owner_id"), table_name="disputes")
    op.drop_table("disputes")
    op.drop_index(
        op.f("ix_conversations_provider_id_last_message_at_id"), table_name="conversations"
    )
    op.drop_index(op.f("ix_conversations_owner_id_last_message_at_id"), table_name="conversations")
    op.drop_table("conversations")
    op.drop_index(
        op.f("ix_comments_reel_id_parent_id"),
        table_name="comments",
        postgresql_where=sa.text("deleted_at IS NOT NULL OR hidden_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_comments_reel_id_created_at_id"),
        table_name="comments",
        postgresql_where=sa.text("parent_id IS NULL"),
    )
    op.drop_index(op.f("ix_comments_reel_id"), table_name="comments")
    op.drop_index(op.f("ix_comments_parent_id_created_at_id"), table_name="comments")
    op.drop_index(op.f("ix_comments_author_id_parent_id_created_at"), table_name="comments")
    op.drop_table("comments")
    op.drop_index(op.f("ix_reels_pinned_comment_id"), table_name="reels")
    op.drop_index(op.f("ix_reels_created_at_id"), table_name="reels")
    op.drop_index(op.f("ix_reels_author_id_created_at_id"), table_name="reels")
    op.drop_table("reels")
    op.drop_index(
        op.f("ix_providers_search_text"),
        table_name="providers",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(
        "ix_providers_position",
        table_name="providers",
        postgresql_using="gist",
        postgresql_where=sa.text("is_listed"),
    )
    op.drop_index(op.f("ix_providers_next_available_expires_at"), table_name="providers")
    op.drop_index(
        op.f("ix_providers_created_at_id"),
        table_name="providers",
        postgresql_where=sa.text("is_listed AND NOT is_verified"),
    )
    op.drop_index(op.f("ix_providers_cover_id"), table_name="providers")
    op.drop_table("providers")
    op.drop_index(op.f("ix_pets_owner_id"), table_name="pets")
    op.drop_index(op.f("ix_pets_cover_id"), table_name="pets")
    op.drop_table("pets")
    op.drop_index(op.f("ix_withdrawals_status_created_at_id"), table_name="withdrawals")
    op.drop_table("withdrawals")
    op.drop_index(
        op.f("ix_wallet_transactions_user_id_created_at_id"), table_name="wallet_transactions"
    )
    op.drop_table("wallet_transactions")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(
        op.f("ix_reports_created_at_id"),
        table_name="reports",
        postgresql_where=sa.text("status = 'open'"),
    )
    op.drop_table("reports")
    op.drop_index(op.f("ix_payments_status_created_at_id"), table_name="payments")
    op.drop_index(op.f("ix_payments_refund_status"), table_name="payments")
    op.drop_index(op.f("ix_payments_refund_retry_at"), table_name="payments")
    op.drop_index(op.f("ix_payments_failed_at"), table_name="payments")
    op.drop_table("payments")
    op.drop_index(op.f("ix_notifications_user_id_target_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index(
        op.f("ix_notifications_user_id"),
        table_name="notifications",
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.drop_index(
        op.f("ix_notifications_alert_due_at"),
        table_name="notifications",
        postgresql_where=sa.text("alert_due_at IS NOT NULL"),
    )
    op.drop_table("notifications")
    op.drop_index(op.f("ix_media_owner_id_created_at"), table_name="media")
    op.drop_index(
        op.f("ix_media_last_used_at"),
        table_name="media",
        postgresql_where=sa.text("status = 'uploading'"),
    )
    op.drop_table("media")
    op.drop_index(op.f("ix_blocks_blocker_id_created_at_id"), table_name="blocks")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_audit_entries_user_id_created_at_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_subject_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_created_at_id"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index(op.f("ix_addresses_owner_id"), table_name="addresses")
    op.drop_table("addresses")
    op.drop_index(
        op.f("ix_users_id"),
        table_name="users",
        postgresql_where=sa.text("suspended_at IS NOT NULL OR deleted_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_users_created_at_id"),
        table_name="users",
        postgresql_where=sa.text("role = 'courier'"),
    )
    op.drop_table("users")
    op.drop_index(op.f("ix_status_changes_subject_id"), table_name="status_changes")
    op.drop_table("status_changes")
    op.drop_table("sent_reminders")
    op.drop_table("one_time_codes")
