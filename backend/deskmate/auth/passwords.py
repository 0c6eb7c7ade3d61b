"""Argon2 password hashes."""

import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

_crypt_context = CryptContext(schemes=["argon2"])
# One hash takes 64 MiB, so the thread count bounds the memory that sign-ins can use.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="argon2")


async def hash_password(password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(
        _executor, _crypt_context.hash, _normalize_password(password)
    )


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Take as long without a hash as with one, so that timing does not reveal an account."""
    return await asyncio.get_running_loop().run_in_executor(
        _executor, _crypt_context.verify, _normalize_password(password), password_hash
    )


def _normalize_password(password: str) -> str:
    """Make a password independent of the keyboard's full-width mode and accent composition."""
    return unicodedata.normalize("NFKC", password)
