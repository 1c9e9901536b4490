"""Builders of request data."""

PHOTO_ID = "0b0e7a52-6c1d-4c53-9a55-3f1f6a1d2c01"
JPEG_SIGNATURE = b"\xff\xd8\xff\xe0"
JPEG_BYTES = JPEG_SIGNATURE + b"first photo"


def build_record(**overrides):
    defaults = {
        "kind": "reading",
        "id": "reading-1",
        "updatedAt": 1000,
        "deleted": False,
        "body": '{"tempC":55}',
    }
    return defaults | overrides


def build_tombstone(**overrides):
    return build_record(deleted=True, body=None, **overrides)


def build_records(record_count, id_prefix="reading", **overrides):
    return [
        build_record(id=f"{id_prefix}-{index}", **overrides)
        for index in range(record_count)
    ]


def build_jpeg(size_bytes):
    return JPEG_SIGNATURE.ljust(size_bytes, b"\x00")


PHOTO_TOMBSTONE = build_tombstone(kind="photo", id=PHOTO_ID)
PROJECT_TOMBSTONE = build_tombstone(kind="project", id="project-1")
