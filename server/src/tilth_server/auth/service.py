"""Sign-in with a one-time code."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from tilth_server.accounts.service import get_or_create_account
from tilth_server.auth.schemas import VerifyResponse
from tilth_server.auth.sessions import create_session
from tilth_server.config import Config
from tilth_server.context import AppContext
from tilth_server.errors import ExpiredCodeError, RateLimitedError, WrongCodeError
from tilth_server.hashing import compute_keyed_hash
from tilth_server.models import SignInCode
from tilth_server.rate_limit import enforce_hourly_limit

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS_PER_CODE = 5
MAX_FAILURES_PER_WINDOW = 10
FAILURE_WINDOW = timedelta(days=1)


async def send_code(context: AppContext, email: str, client_address: str) -> None:
    """Replace the code of `email` with a new one and mail it."""
    config = context.config
    await enforce_hourly_limit(
        context, f"code-client:{client_address}", config.codes_per_client_per_hour
    )
    await enforce_hourly_limit(
        context, f"code-email:{email}", config.codes_per_email_per_hour
    )

    code = f"{secrets.randbelow(1_000_000):06d}"
    now = datetime.now(UTC)
    code_values = {
        "code_hash": _hash_code(config, email, code),
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
        "remaining_attempts": MAX_ATTEMPTS_PER_CODE,
    }
    async with context.engine.begin() as connection:
        await connection.execute(
            insert(SignInCode)
            .values(
                email_hash=_hash_email(config, email),
                failure_count=0,
                failures_expire_at=now,
                **code_values,
            )
            .on_conflict_do_update(
                index_elements=[SignInCode.email_hash], set_=code_values
            )
        )
    await context.services.mailer.send_code(email, code)


async def verify_code(context: AppContext, email: str, code: str) -> VerifyResponse:
    """Exchange `code` for a session token, creating the account on first use."""
    config = context.config
    email_hash = _hash_email(config, email)
    async with context.engine.begin() as connection:
        if await _consume_attempt(
            connection, email_hash, _hash_code(config, email, code)
        ):
            account_id = await get_or_create_account(connection, email_hash)
            token = await create_session(connection, config, account_id)
            return VerifyResponse(token=token, account_id=account_id)
    # Raised after the commit, because a rollback would discard the counted failure.
    raise WrongCodeError


async def _consume_attempt(
    connection: AsyncConnection, email_hash: bytes, code_hash: bytes
) -> bool:
    """Count one attempt and return whether `code_hash` matched.

    The row lock serializes simultaneous attempts, so none escapes the counters.
    """
    has_email = SignInCode.email_hash == email_hash
    result = await connection.execute(
        select(SignInCode).where(has_email).with_for_update()
    )
    stored = result.one_or_none()
    if stored is None:
        raise ExpiredCodeError

    now = datetime.now(UTC)
    failure_count, failures_expire_at = stored.failure_count, stored.failures_expire_at
    if failures_expire_at <= now:
        failure_count, failures_expire_at = 0, now + FAILURE_WINDOW
    if failure_count >= MAX_FAILURES_PER_WINDOW:
        raise RateLimitedError(failures_expire_at - now)
    if stored.expires_at <= now or stored.remaining_attempts == 0:
        raise ExpiredCodeError

    update_code = update(SignInCode).where(has_email)
    if hmac.compare_digest(stored.code_hash, code_hash):
        await connection.execute(update_code.values(remaining_attempts=0))
        return True
    await connection.execute(
        update_code.values(
            remaining_attempts=stored.remaining_attempts - 1,
            failure_count=failure_count + 1,
            failures_expire_at=failures_expire_at,
        )
    )
    return False


def _hash_email(config: Config, email: str) -> bytes:
    return compute_keyed_hash(config, f"email:{email}")


def _hash_code(config: Config, email: str, code: str) -> bytes:
    return compute_keyed_hash(config, f"code:{email}:{code}")
