from pydantic import Field

from tilth_server.schemas import ApiModel


class UploadResponse(ApiModel):
    cloud_ref: str = Field(description="The download path, `/media/{photoId}`.")
