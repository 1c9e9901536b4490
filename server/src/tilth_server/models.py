"""The database tables. Every change here needs an Alembic migration."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    DateTime,
    Double,
    ForeignKey,
    Index,
    MetaData,
    Text,
    func,
    text,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

BigInt = Annotated[int, mapped_column(BigInteger)]
# The "C" collation compares bytes, which keeps index maintenance cheap.
Identifier = Annotated[str, mapped_column(Text(collation="C"))]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
                "uq": "uq_%(table_name)s_%(column_0_name)s",
                "ix": "ix_%(table_name)s_%(column_0_name)s",
            }
        ),
        type_annotation_map={
            datetime: DateTime(timezone=True),
            float: Double,
            str: Text,
        },
    )


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(
        primary_key=True, server_default=func.gen_random_uuid()
    )
    email_hash: Mapped[bytes] = mapped_column(unique=True)
    # Random, so that restoring one backup twice cannot repeat an epoch.
    epoch: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())
    last_sequence: Mapped[BigInt] = mapped_column(server_default="0")
    # An upper bound of the stored bytes; see `accounts.quota`.
    reserved_bytes: Mapped[BigInt] = mapped_column(server_default="0")


class DeviceSession(Base):
    __tablename__ = "device_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]


class SignInCode(Base):
    """The latest code of an email address, and that address's failure counter."""

    __tablename__ = "sign_in_codes"

    email_hash: Mapped[bytes] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    expires_at: Mapped[datetime]
    remaining_attempts: Mapped[int]
    failure_count: Mapped[int]
    failures_expire_at: Mapped[datetime]


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


class Record(Base):
    __tablename__ = "records"
    __table_args__ = (
        # The predicate is true of every row and reserves this index for pulls. With
        # stale statistics, lookups by primary key would scan an account through it.
        Index(
            "ix_records_sequence",
            "account_id",
            "sequence",
            postgresql_where=text("sequence > 0"),
        ),
        Index(
            "ix_records_project_id",
            "project_id",
            "account_id",
            postgresql_where=text("project_id IS NOT NULL"),
        ),
    )

    # Not a foreign key, whose check would take 40 % of an insert. A push holds the
    # lock of its account row, and `delete_account` deletes records under that lock.
    account_id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[Identifier] = mapped_column(primary_key=True)
    id: Mapped[Identifier] = mapped_column(primary_key=True)
    project_id: Mapped[Identifier | None]
    sequence: Mapped[BigInt]
    updated_at: Mapped[BigInt]
    deleted: Mapped[bool]
    body: Mapped[str | None]


class MediaFile(Base):
    """A photo file that may exist on disk.

    The row is committed before the file is created and deleted after the file is
    removed, so a crash never leaves a file that the purge cannot find. For the same
    reason it has no foreign key: it must outlive its record and its account.
    """

    __tablename__ = "media_files"

    account_id: Mapped[UUID] = mapped_column(primary_key=True)
    photo_id: Mapped[Identifier] = mapped_column(primary_key=True)
    content_type: Mapped[str]
    size_bytes: Mapped[int]


class CachedForecast(Base):
    __tablename__ = "cached_forecasts"

    latitude_tenths: Mapped[int] = mapped_column(primary_key=True)
    longitude_tenths: Mapped[int] = mapped_column(primary_key=True)
    rain_mm: Mapped[float]
    max_temp_c: Mapped[float]
    min_temp_c: Mapped[float]
    expires_at: Mapped[datetime]
