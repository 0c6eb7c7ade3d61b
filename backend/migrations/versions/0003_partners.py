"""Create follows, presence, rankings and co-studies."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "co_studies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.String(), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("host_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("timing_mode", sa.String(32), nullable=False),
        sa.Column("study_mode", sa.String(32), nullable=False),
        sa.Column("target_minutes", sa.Integer(), nullable=False),
        sa.Column("pomodoro_target", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["host_id"], ["users.id"], name=op.f("fk_co_studies_host_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_co_studies")),
    )
    op.create_index(op.f("ix_co_studies_code"), "co_studies", ["code"], unique=False)
    op.create_index(op.f("ix_co_studies_host_id"), "co_studies", ["host_id"], unique=False)
    op.create_index(
        "ix_co_studies_open_code",
        "co_studies",
        ["code"],
        unique=True,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_table(
        "follows",
        sa.Column("follower_id", sa.Uuid(), nullable=False),
        sa.Column("followee_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["followee_id"], ["users.id"], name=op.f("fk_follows_followee_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["follower_id"], ["users.id"], name=op.f("fk_follows_follower_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("follower_id", "followee_id", name=op.f("pk_follows")),
    )
    op.create_index(
        op.f("ix_follows_followee_id_follower_id"),
        "follows",
        ["followee_id", "follower_id"],
        unique=False,
    )
    op.create_table(
        "presences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("in_room_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("focusing_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("socket_id", sa.String(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_presences_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_presences")),
    )
    op.create_index(op.f("ix_presences_expires_at"), "presences", ["expires_at"], unique=False)
    op.create_table(
        "weekly_focus_totals",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("focus_minutes", sa.Integer(), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_weekly_focus_totals_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "week_start", name=op.f("pk_weekly_focus_totals")),
    )
    op.create_index(
        "ix_weekly_focus_totals_ranking",
        "weekly_focus_totals",
        ["week_start", sa.literal_column("focus_minutes DESC"), "user_id"],
        unique=False,
        postgresql_where=sa.text("NOT is_hidden"),
    )
    op.create_table(
        "co_study_invitations",
        sa.Column("co_study_id", sa.Uuid(), nullable=False),
        sa.Column("invitee_id", sa.Uuid(), nullable=False),
        sa.Column("inviter_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_pending", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["co_study_id"],
            ["co_studies.id"],
            name=op.f("fk_co_study_invitations_co_study_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["invitee_id"],
            ["users.id"],
            name=op.f("fk_co_study_invitations_invitee_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["inviter_id"],
            ["users.id"],
            name=op.f("fk_co_study_invitations_inviter_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("co_study_id", "invitee_id", name=op.f("pk_co_study_invitations")),
    )
    op.create_index(
        op.f("ix_co_study_invitations_invitee_id"),
        "co_study_invitations",
        ["invitee_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_co_study_invitations_inviter_id"),
        "co_study_invitations",
        ["inviter_id"],
        unique=False,
    )
    op.create_table(
        "co_study_members",
        sa.Column("co_study_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("has_focused", sa.Boolean(), nullable=False),
        sa.Column("socket_id", sa.String(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_connected", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["co_study_id"],
            ["co_studies.id"],
            name=op.f("fk_co_study_members_co_study_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_co_study_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("co_study_id", "user_id", name=op.f("pk_co_study_members")),
    )
    op.create_index(
        "ix_co_study_members_active_user_id",
        "co_study_members",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'left'"),
    )
    op.create_index(
        op.f("ix_co_study_members_expires_at"), "co_study_members", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_co_study_members_user_id"), "co_study_members", ["user_id"], unique=False
    )
    op.create_table(
        "ranking_candidates",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("first_revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "session_id"],
            ["focus_sessions.user_id", "focus_sessions.id"],
            name=op.f("fk_ranking_candidates_user_id_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "session_id", name=op.f("pk_ranking_candidates")),
    )
    op.create_table(
        "weekly_focus_counts",
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("focus_minutes", sa.Integer(), nullable=False),
        sa.Column("user_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("week_start", "focus_minutes", name=op.f("pk_weekly_focus_counts")),
    )
    op.create_index(
        op.f("ix_users_target_exam_ids"), "users", ["target_exam_ids"], postgresql_using="gin"
    )
    op.create_index(op.f("ix_users_grade"), "users", ["grade"])
    op.create_index(op.f("ix_users_school_key"), "users", ["school_key"])
    op.create_index(op.f("ix_users_interests"), "users", ["interests"], postgresql_using="gin")


def downgrade() -> None:
    op.drop_index(op.f("ix_users_interests"), table_name="users")
    op.drop_index(op.f("ix_users_school_key"), table_name="users")
    op.drop_index(op.f("ix_users_grade"), table_name="users")
    op.drop_index(op.f("ix_users_target_exam_ids"), table_name="users")
    op.drop_table("weekly_focus_counts")
    op.drop_table("ranking_candidates")
    op.drop_table("co_study_members")
    op.drop_table("co_study_invitations")
    op.drop_table("weekly_focus_totals")
    op.drop_table("presences")
    op.drop_table("follows")
    op.drop_table("co_studies")
