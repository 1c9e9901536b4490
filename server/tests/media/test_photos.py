import pytest

from tests.helpers.media import list_media_files
from tests.helpers.records import (
    JPEG_BYTES,
    PHOTO_ID,
    PHOTO_TOMBSTONE,
    PROJECT_TOMBSTONE,
    build_jpeg,
    build_record,
)
from tests.helpers.responses import get_error

MAX_PHOTO_BYTES = 10 * 1024 * 1024
TOMBSTONES = [PHOTO_TOMBSTONE, PROJECT_TOMBSTONE]


def test_another_device_downloads_the_photo_at_its_cloud_ref(server, device):
    cloud_ref = device.add_photo().json()["cloudRef"]

    assert server.sign_in().get(cloud_ref).content == JPEG_BYTES


def test_photo_is_stored_only_in_the_account_directory(device, media_directory):
    device.add_photo()

    expected_path = media_directory / device.account_id / PHOTO_ID
    assert list_media_files(media_directory) == [expected_path]


@pytest.mark.parametrize(
    ("content", "expected_type"),
    [
        (JPEG_BYTES, "image/jpeg"),
        (b"\x89PNG\r\n\x1a\n\x00\x00\x00\x00IEND", "image/png"),
        (b"RIFF\x00\x00\x00\x00WEBPVP8 ", "image/webp"),
        (b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic", "image/heic"),
    ],
)
def test_content_type_is_detected_from_the_bytes(device, content, expected_type):
    device.add_photo(content)

    assert device.download_photo().headers["Content-Type"] == expected_type


@pytest.mark.parametrize("content", [b"", b"<svg></svg>", b"%PDF-1.7"])
def test_other_content_is_refused(device, content):
    assert get_error(device.add_photo(content)) == (415, "unsupportedMediaType")


def test_photo_at_the_size_limit_is_stored_whole(device):
    content = build_jpeg(MAX_PHOTO_BYTES)

    device.add_photo(content)

    assert device.download_photo().content == content


@pytest.mark.parametrize("size_bytes", [MAX_PHOTO_BYTES + 1, MAX_PHOTO_BYTES * 2])
def test_photo_past_the_size_limit_is_refused(device, size_bytes):
    response = device.add_photo(build_jpeg(size_bytes))

    assert get_error(response) == (413, "payloadTooLarge")


def test_photo_id_must_be_a_uuid(device):
    response = device.add_photo(photo_id="photo.jpg")

    assert get_error(response) == (422, "invalidRequest")


def test_repeated_upload_keeps_the_first_bytes(device):
    device.add_photo(JPEG_BYTES)

    device.upload_photo(build_jpeg(100)).raise_for_status()

    assert device.download_photo().content == JPEG_BYTES


def test_repeated_upload_restores_a_missing_file(device, media_directory):
    device.add_photo()
    (media_directory / device.account_id / PHOTO_ID).unlink()

    device.upload_photo()

    assert device.download_photo().content == JPEG_BYTES


def test_upload_before_the_record_is_refused(device, media_directory):
    assert get_error(device.upload_photo()) == (404, "notFound")
    assert list_media_files(media_directory) == []


def test_download_before_the_upload_is_not_found(device):
    device.push_records(build_record(kind="photo", id=PHOTO_ID))

    assert get_error(device.download_photo()) == (404, "notFound")


@pytest.mark.parametrize("tombstone", TOMBSTONES)
def test_deleted_photo_cannot_be_downloaded(device, tombstone):
    device.add_photo().raise_for_status()

    device.push_records(tombstone)

    assert get_error(device.download_photo()) == (404, "notFound")


@pytest.mark.parametrize("tombstone", TOMBSTONES)
def test_deleted_photo_cannot_be_uploaded(device, tombstone):
    device.push_records(tombstone)

    assert get_error(device.add_photo()) == (404, "notFound")
