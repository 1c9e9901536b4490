from fastapi import APIRouter, status

from tilth_server import errors
from tilth_server.accounts import service
from tilth_server.auth.dependencies import SessionDependency
from tilth_server.context import ContextDependency

router = APIRouter(tags=["account"])


@router.delete(
    "/account",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=errors.describe_errors(errors.UnauthorizedError),
)
async def delete_account(
    context: ContextDependency, session: SessionDependency
) -> None:
    """Erase the account's records and photos, and revoke all of its tokens."""
    await service.delete_account(context, session.account_id)
