"""Creation and deletion of accounts."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from tilth_server.context import AppContext
from tilth_server.media.cleanup import purge_account_media
from tilth_server.models import Account, Record
from tilth_server.sync.changes import publish_change


async def get_or_create_account(connection: AsyncConnection, email_hash: bytes) -> UUID:
    # DO NOTHING would return no row for an existing account.
    result = await connection.execute(
        insert(Account)
        .values(email_hash=email_hash)
        .on_conflict_do_update(
            index_elements=[Account.email_hash], set_={"email_hash": email_hash}
        )
        .returning(Account.id)
    )
    return result.scalar_one()


async def delete_account(context: AppContext, account_id: UUID) -> None:
    """Erase the account with its sessions, records and photos."""
    async with context.engine.begin() as connection:
        # The account is first: its row lock waits for any push in progress.
        await connection.execute(delete(Account).where(Account.id == account_id))
        await connection.execute(delete(Record).where(Record.account_id == account_id))
        await publish_change(connection, account_id)
    # If this step is interrupted, the purge job removes the remaining files.
    async with context.engine.begin() as connection:
        await purge_account_media(
            connection, context.config.media_directory, account_id
        )
