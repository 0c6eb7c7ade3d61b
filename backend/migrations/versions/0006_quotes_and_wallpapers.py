"""Create quotes and wallpapers."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "quotes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("text_en", sa.String(), nullable=False),
        sa.Column("text_zh", sa.String(), nullable=False),
        sa.Column("author_en", sa.String(), nullable=True),
        sa.Column("author_zh", sa.String(), nullable=True),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quotes")),
    )
    op.create_table(
        "wallpapers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("bundled_name", sa.String(32), nullable=True),
        sa.Column("upload_id", sa.Uuid(), nullable=True),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(bundled_name IS NULL) <> (upload_id IS NULL)", name=op.f("ck_wallpapers_one_image")
        ),
        sa.ForeignKeyConstraint(
            ["upload_id"], ["uploads.id"], name=op.f("fk_wallpapers_upload_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_wallpapers")),
    )
    op.create_index(op.f("ix_wallpapers_upload_id"), "wallpapers", ["upload_id"], unique=False)


def downgrade() -> None:
    op.drop_table("wallpapers")
    op.drop_table("quotes")
