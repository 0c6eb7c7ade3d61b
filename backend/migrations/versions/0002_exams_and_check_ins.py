"""Create exams, prep groups and check-ins."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "check_in_settings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("wake_start", sa.String(), nullable=False),
        sa.Column("wake_end", sa.String(), nullable=False),
        sa.Column("sleep_start", sa.String(), nullable=False),
        sa.Column("sleep_end", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_check_in_settings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_check_in_settings")),
    )
    op.create_table(
        "check_in_streaks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("day_count", sa.Integer(), nullable=False),
        sa.Column("last_date", sa.Date(), nullable=False),
        sa.Column("tz_offset_min", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_check_in_streaks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_check_in_streaks")),
    )
    op.create_index(
        "ix_check_in_streaks_ranking",
        "check_in_streaks",
        ["day_count", "expires_at"],
        unique=False,
    )
    op.create_table(
        "check_ins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("tz_offset_min", sa.Integer(), nullable=False),
        sa.Column("day_second", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_check_ins_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_check_ins")),
        sa.UniqueConstraint(
            "user_id",
            "local_date",
            "kind",
            name=op.f("uq_check_ins_user_id_local_date_kind"),
            postgresql_include=["day_second"],
        ),
    )
    op.create_index(
        "ix_check_ins_ranking",
        "check_ins",
        ["local_date", "kind", "day_second"],
        unique=False,
    )
    op.create_table(
        "exams",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("name_en", sa.String(), nullable=False),
        sa.Column("name_zh", sa.String(), nullable=False),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("date_status", sa.String(32), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("member_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_exams_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_exams")),
    )
    op.create_index(op.f("ix_exams_owner_id"), "exams", ["owner_id"], unique=False)
    op.create_table(
        "exam_group_members",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("exam_id", sa.Uuid(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["exam_id"],
            ["exams.id"],
            name=op.f("fk_exam_group_members_exam_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_exam_group_members_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "exam_id", name=op.f("pk_exam_group_members")),
    )
    op.create_index(
        op.f("ix_exam_group_members_exam_id_joined_at_user_id"),
        "exam_group_members",
        ["exam_id", "joined_at", "user_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("exam_group_members")
    op.drop_table("exams")
    op.drop_table("check_ins")
    op.drop_table("check_in_streaks")
    op.drop_table("check_in_settings")
