import json
import shutil
from pathlib import Path

import psycopg
import pytest

from dev import databases
from tests.helpers.processes import run_module

# One directory per released schema, named after its Alembic revision.
FIXTURE_DIRECTORIES = sorted((Path(__file__).parents[1] / "fixtures").glob("[0-9]*"))


def test_migrations_match_the_models(database_url):
    result = run_module(["alembic", "check"], {"database_url": database_url})

    assert result.returncode == 0, result.stdout + result.stderr


@pytest.fixture(params=FIXTURE_DIRECTORIES, ids=lambda directory: directory.name)
def fixture_directory(request):
    return request.param


@pytest.fixture
def expected(fixture_directory):
    return json.loads((fixture_directory / "expected.json").read_bytes())


@pytest.fixture
def migrated_database_url(fixture_directory):
    with databases.create_temporary_database(databases.get_admin_url()) as url:
        databases.migrate_database(url, revision=fixture_directory.name)
        with psycopg.connect(url) as connection:
            connection.execute((fixture_directory / "data.sql").read_bytes())
        databases.migrate_database(url)
        yield url


@pytest.fixture
def device(migrated_database_url, start_server, fixture_directory, expected, tmp_path):
    media_directory = shutil.copytree(fixture_directory / "media", tmp_path / "media")
    server = start_server(
        database_url=migrated_database_url,
        media_directory=media_directory,
        hash_secret=expected["hashSecret"],
    )
    return server.sign_in(expected["email"])


def test_released_account_keeps_its_id(device, expected):
    assert device.account_id == expected["accountId"]


def test_released_records_are_unchanged(device, expected):
    assert device.pull_records() == expected["records"]


def test_released_cursor_stays_valid(device, expected):
    assert device.pull_records(expected["since"]) == []


def test_released_photo_can_be_downloaded(device, fixture_directory):
    [photo_path] = fixture_directory.glob("media/*/*")

    assert device.download_photo(photo_path.name).content == photo_path.read_bytes()
