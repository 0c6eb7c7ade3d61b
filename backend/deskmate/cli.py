"""Command-line tasks: `python -m deskmate.cli --help`."""

import argparse
import asyncio
import json
from collections.abc import Awaitable, Callable
from functools import partial
from pathlib import Path

from deskmate.content.importer import import_content
from deskmate.core.clock import SystemClock
from deskmate.core.context import Context
from deskmate.core.errors import ApiError
from deskmate.core.settings import BACKEND_DIRECTORY, Settings, SmtpSettings
from deskmate.core.smtp_mailer import SmtpMailer
from deskmate.main import create_api, create_resources
from deskmate.openapi import build_openapi_document
from deskmate.registry import FEATURES
from deskmate.server import run_server
from deskmate.sync.service import rotate_sync_epoch
from deskmate.users.service import grant_admin_role

OPENAPI_PATH = BACKEND_DIRECTORY / "openapi.json"
CONTENT_DIRECTORY = BACKEND_DIRECTORY / "content"


def export_openapi(*, output_path: Path, check: bool) -> None:
    document = build_openapi_document(create_api(), FEATURES)
    text = json.dumps(document, indent=2, ensure_ascii=False) + "\n"
    if not check:
        output_path.write_text(text, encoding="utf-8")
    elif output_path.read_text(encoding="utf-8") != text:
        raise SystemExit(f"{output_path.name} is out of date: run `npm run generate:api`")


async def run_in_transaction(task: Callable[[Context], Awaitable[None]]) -> None:
    resources = create_resources(Settings.load(), SmtpMailer(SmtpSettings.load()), SystemClock())
    try:
        async with resources.open_context() as context:
            await task(context)
    except ApiError as error:
        raise SystemExit(error.message) from None
    finally:
        await resources.close()


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m deskmate.cli")
    commands = parser.add_subparsers(dest="command", required=True)

    serve = commands.add_parser("serve", help="run the production server")
    serve.add_argument("--host", default="127.0.0.1")
    serve.add_argument("--workers", type=int, default=1)

    export = commands.add_parser("export-openapi", help="write openapi.json")
    export.add_argument("--output", type=Path, default=OPENAPI_PATH)
    export.add_argument("--check", action="store_true", help="fail if the file is out of date")

    content = commands.add_parser("import-content", help="import the starter content")
    content.add_argument("directory", type=Path, nargs="?", default=CONTENT_DIRECTORY)

    grant_admin = commands.add_parser("grant-admin", help="make an existing account an admin")
    grant_admin.add_argument("email")

    commands.add_parser(
        "rotate-sync-epoch", help="after restoring a backup, make every device upload its rows"
    )
    return parser


def main() -> None:
    arguments = build_parser().parse_args()
    match arguments.command:
        case "serve":
            run_server(host=arguments.host, worker_count=arguments.workers)
        case "export-openapi":
            export_openapi(output_path=arguments.output, check=arguments.check)
        case "import-content":
            asyncio.run(run_in_transaction(partial(import_content, directory=arguments.directory)))
        case "grant-admin":
            asyncio.run(run_in_transaction(partial(grant_admin_role, email=arguments.email)))
        case "rotate-sync-epoch":
            asyncio.run(run_in_transaction(rotate_sync_epoch))


if __name__ == "__main__":
    main()
