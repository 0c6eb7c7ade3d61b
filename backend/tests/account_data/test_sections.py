from deskmate.account_data.sections import SECTIONS
from deskmate.core.database import Table

EXCLUDED_COLUMNS = {
    # Credentials and live state.
    "auth_tokens.user_id",
    "socket_connections.user_id",
    "presences.user_id",
    "room_members.user_id",
    "co_studies.host_id",
    "co_study_invitations.invitee_id",
    "co_study_invitations.inviter_id",
    # Derived from exported rows.
    "check_in_streaks.user_id",
    "weekly_focus_totals.user_id",
    # Other users' decisions.
    "blocks.blocked_id",
    "follows.followee_id",
    "reports.author_id",
    "room_restrictions.user_id",
    # Exported as `images`.
    "uploads.owner_id",
}


def test_every_reference_to_a_user_is_exported_or_deliberately_excluded():
    user_columns = {
        str(foreign_key.parent)
        for table in Table.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.target_fullname == "users.id"
    }
    exported_columns = {
        f"{section.model.__tablename__}.{section.owner_column}" for section in SECTIONS
    }

    assert user_columns - exported_columns == EXCLUDED_COLUMNS
