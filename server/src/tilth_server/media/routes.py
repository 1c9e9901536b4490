from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, UploadFile
from fastapi.responses import FileResponse

from tilth_server import errors
from tilth_server.auth.dependencies import SessionDependency
from tilth_server.context import ContextDependency
from tilth_server.media import service
from tilth_server.media.schemas import UploadResponse
from tilth_server.request_body import LimitedBodyRoute

MULTIPART_OVERHEAD_BYTES = 16 * 1024

PhotoId = Annotated[UUID, Path(alias="photoId")]


class MediaRoute(LimitedBodyRoute):
    max_body_bytes = service.MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES


router = APIRouter(prefix="/media", tags=["media"], route_class=MediaRoute)


@router.put(
    "/{photoId}",
    responses=errors.describe_errors(
        errors.MalformedBodyError,
        errors.UnauthorizedError,
        errors.StorageFullError,
        errors.NotFoundError,
        errors.PayloadTooLargeError,
        errors.UnsupportedMediaTypeError,
        errors.InvalidRequestError,
    ),
)
async def upload_photo(
    photo_id: PhotoId,
    file: UploadFile,
    context: ContextDependency,
    session: SessionDependency,
) -> UploadResponse:
    """Store the multipart field `file` (up to 10 MiB); its bytes decide its type.

    Push the `photo` record first, or the response is 404. A repeated upload succeeds
    and keeps the first bytes.
    """
    await service.store_photo(context, session.account_id, photo_id, file)
    return UploadResponse(cloud_ref=f"/media/{photo_id}")


@router.get(
    "/{photoId}",
    response_class=FileResponse,
    responses={
        200: {
            "content": {"image/*": {"schema": {"type": "string", "format": "binary"}}}
        },
        **errors.describe_errors(
            errors.UnauthorizedError, errors.NotFoundError, errors.InvalidRequestError
        ),
    },
)
async def download_photo(
    photo_id: PhotoId, context: ContextDependency, session: SessionDependency
) -> FileResponse:
    """Return the photo's bytes. 404 means deleted or not uploaded yet."""
    photo = await service.find_photo(context, session.account_id, photo_id)
    if photo is None:
        raise errors.NotFoundError("This photo has not been uploaded yet.")
    return FileResponse(
        photo.path,
        media_type=photo.content_type,
        headers={"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"},
    )
