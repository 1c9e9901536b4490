import re

from tests.helpers.processes import run_module


def test_start_names_every_missing_setting():
    result = run_module(["tilth_server.main"], settings={})

    assert result.returncode == 1
    assert set(re.findall(r"^([A-Z_]+):", result.stderr, re.MULTILINE)) == {
        "DATABASE_URL",
        "HASH_SECRET",
        "MEDIA_DIRECTORY",
        "SMTP_HOST",
        "SMTP_SENDER",
        "TOKEN_SECRET",
        "WEATHER_API_URL",
    }


def test_short_secret_is_refused_without_being_printed(production_settings):
    settings = production_settings | {"token_secret": "secret-value"}

    result = run_module(["tilth_server.main"], settings)

    assert "TOKEN_SECRET" in result.stderr
    assert "secret-value" not in result.stderr


def test_missing_media_directory_is_refused(production_settings, tmp_path):
    settings = production_settings | {"media_directory": tmp_path / "missing"}

    result = run_module(["tilth_server.main"], settings)

    assert result.returncode == 1
    assert result.stderr.startswith("MEDIA_DIRECTORY")
