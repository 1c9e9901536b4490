from fastapi import APIRouter, status

from tilth_server import errors
from tilth_server.auth import service
from tilth_server.auth.dependencies import SessionDependency
from tilth_server.auth.schemas import CodeRequest, VerifyRequest, VerifyResponse
from tilth_server.auth.sessions import revoke_session
from tilth_server.context import ClientAddressDependency, ContextDependency
from tilth_server.request_body import LimitedBodyRoute

router = APIRouter(prefix="/auth", tags=["auth"], route_class=LimitedBodyRoute)


@router.post(
    "/code",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=errors.describe_errors(
        errors.MalformedBodyError,
        errors.PayloadTooLargeError,
        errors.InvalidRequestError,
        errors.RateLimitedError,
        errors.MailUnavailableError,
    ),
)
async def request_code(
    body: CodeRequest,
    context: ContextDependency,
    client_address: ClientAddressDependency,
) -> None:
    """Mail a six-digit code. Known and unknown addresses get the same response."""
    await service.send_code(context, body.email, client_address)


@router.post(
    "/verify",
    responses=errors.describe_errors(
        errors.WrongCodeError,
        errors.ExpiredCodeError,
        errors.MalformedBodyError,
        errors.PayloadTooLargeError,
        errors.InvalidRequestError,
        errors.RateLimitedError,
    ),
)
async def verify_code(
    body: VerifyRequest, context: ContextDependency
) -> VerifyResponse:
    """Exchange a code for a session token.

    `expiredCode` covers a code that is older than 10 minutes, was used, had five
    wrong attempts or was never requested.
    """
    return await service.verify_code(context, body.email, body.code)


@router.delete(
    "/session",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=errors.describe_errors(errors.UnauthorizedError),
)
async def delete_session(
    context: ContextDependency, session: SessionDependency
) -> None:
    """Revoke the token of this request."""
    await revoke_session(context, session.id)
