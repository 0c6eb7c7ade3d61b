"""Runs `alembic check` on a throwaway database: `python -m dev.check_migrations`."""

from alembic import command

from dev.databases import build_alembic_config, create_throwaway_database

if __name__ == "__main__":
    with create_throwaway_database() as database_url:
        command.check(build_alembic_config(database_url))
