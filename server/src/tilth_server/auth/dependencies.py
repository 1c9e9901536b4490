from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tilth_server.auth.sessions import AuthenticatedSession, authenticate_token
from tilth_server.context import ContextDependency
from tilth_server.errors import UnauthorizedError

bearer_scheme = HTTPBearer(bearerFormat="JWT", auto_error=False)


async def get_session(
    context: ContextDependency,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> AuthenticatedSession:
    if credentials is None:
        raise UnauthorizedError
    return await authenticate_token(context, credentials.credentials)


SessionDependency = Annotated[AuthenticatedSession, Depends(get_session)]
