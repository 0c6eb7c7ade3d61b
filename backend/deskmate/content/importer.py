from pathlib import Path

from deskmate.core.context import Context


async def import_content(context: Context, *, directory: Path) -> None:
    """Import the starter content in `directory`. Running it again changes nothing."""
