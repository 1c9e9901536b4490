"""Invalidate every sync cursor after a restore: `python -m tilth_server.reset_epoch`.

Each device's next pull gets 409, so it pushes the records that the backup lacks.
"""

from sqlalchemy import NullPool, create_engine, func, update

from tilth_server.config import DatabaseConfig, load_config
from tilth_server.database import parse_database_url
from tilth_server.models import Account


def main() -> None:
    config = load_config(DatabaseConfig)
    engine = create_engine(parse_database_url(config.database_url), poolclass=NullPool)
    with engine.begin() as connection:
        result = connection.execute(
            update(Account).values(epoch=func.gen_random_uuid())
        )
    print(f"Accounts with a new epoch: {result.rowcount}")


if __name__ == "__main__":
    main()
