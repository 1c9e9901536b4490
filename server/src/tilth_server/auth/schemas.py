from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from tilth_server.schemas import ApiModel

NormalizedEmail = Annotated[EmailStr, AfterValidator(str.lower)]


class CodeRequest(ApiModel):
    email: NormalizedEmail


class VerifyRequest(ApiModel):
    email: NormalizedEmail
    code: str = Field(pattern=r"^[0-9]{6}$")


class VerifyResponse(ApiModel):
    token: str
    account_id: UUID
