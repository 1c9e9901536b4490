"""Session tokens: JWTs whose id must also exist in the database."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, delete, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection

from tilth_server.config import Config
from tilth_server.context import AppContext
from tilth_server.database import execute_read
from tilth_server.errors import UnauthorizedError
from tilth_server.models import DeviceSession

SESSION_LIFETIME = timedelta(days=365)
TOKEN_ALGORITHM = "HS256"

SELECT_ACCOUNT_ID = select(DeviceSession.account_id).where(
    DeviceSession.id == bindparam("session_id")
)


@dataclass(frozen=True)
class AuthenticatedSession:
    id: UUID
    account_id: UUID


async def create_session(
    connection: AsyncConnection, config: Config, account_id: UUID
) -> str:
    """Store a new session of `account_id` and return its token."""
    session_id = uuid4()
    expires_at = datetime.now(UTC) + SESSION_LIFETIME
    await connection.execute(
        insert(DeviceSession).values(
            id=session_id, account_id=account_id, expires_at=expires_at
        )
    )
    claims = {"jti": str(session_id), "sub": str(account_id), "exp": expires_at}
    return jwt.encode(claims, _load_key(config), TOKEN_ALGORITHM)


async def authenticate_token(context: AppContext, token: str) -> AuthenticatedSession:
    """Return the session of `token`, or raise `UnauthorizedError`."""
    try:
        claims = jwt.decode(
            token,
            _load_key(context.config),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["jti", "sub", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error

    session_id = UUID(claims["jti"])
    result = await execute_read(
        context.read_engine, SELECT_ACCOUNT_ID, {"session_id": session_id}
    )
    account_id = result.scalar()
    if account_id is None:
        raise UnauthorizedError
    return AuthenticatedSession(id=session_id, account_id=account_id)


async def revoke_session(context: AppContext, session_id: UUID) -> None:
    async with context.engine.begin() as connection:
        await connection.execute(
            delete(DeviceSession).where(DeviceSession.id == session_id)
        )


def _load_key(config: Config) -> jwt.Key:
    return jwt.Key.load(config.token_secret.get_secret_value(), TOKEN_ALGORITHM)
