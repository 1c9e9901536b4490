"""Fixed-window rate limits, counted in PostgreSQL so that workers share them."""

from datetime import timedelta

from sqlalchemy import case, func
from sqlalchemy.dialects.postgresql import insert

from tilth_server.context import AppContext
from tilth_server.errors import RateLimitedError
from tilth_server.hashing import compute_keyed_hash
from tilth_server.models import RateLimitCounter


async def enforce_hourly_limit(context: AppContext, key: str, limit: int) -> None:
    """Count one request for `key`, and raise `RateLimitedError` above `limit`."""
    window_end = func.now() + timedelta(hours=1)
    is_expired = RateLimitCounter.expires_at <= func.now()
    statement = (
        insert(RateLimitCounter)
        .values(
            key_hash=compute_keyed_hash(context.config, key),
            request_count=1,
            expires_at=window_end,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "request_count": case(
                    (is_expired, 1), else_=RateLimitCounter.request_count + 1
                ),
                "expires_at": case(
                    (is_expired, window_end), else_=RateLimitCounter.expires_at
                ),
            },
        )
        .returning(
            RateLimitCounter.request_count, RateLimitCounter.expires_at, func.now()
        )
    )
    async with context.engine.begin() as connection:
        request_count, expires_at, now = (await connection.execute(statement)).one()
    if request_count > limit:
        raise RateLimitedError(expires_at - now)
