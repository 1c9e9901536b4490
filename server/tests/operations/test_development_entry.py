import re
import signal
import time
from uuid import uuid4

import httpx
import pytest

from dev.databases import get_admin_url
from tests.helpers.processes import run_module, run_server_process


@pytest.fixture(scope="module")
def development_process(tmp_path_factory):
    with run_server_process(
        ["dev", "--temporary"],
        {"database_url": get_admin_url()},
        tmp_path_factory.mktemp("output"),
    ) as process:
        yield process


@pytest.fixture
def client(development_process):
    with httpx.Client(base_url=development_process.url) as client:
        yield client


def test_printed_code_signs_in(client, development_process):
    email = "owner@example.test"
    client.post("/auth/code", json={"email": email})

    output = development_process.read_output()
    code = re.search(rf"^Sign-in code for {email}: (\d+)$", output, re.MULTILINE)[1]

    response = client.post("/auth/verify", json={"email": email, "code": code})
    assert response.status_code == 200


def test_forecast_has_15_mm_of_rain(client):
    assert client.get("/weather?lat=0&lon=0").json()["rainNext24hMm"] == 15


def test_loopback_origin_can_read_retry_after(client):
    response = client.get("/health", headers={"Origin": "http://localhost:5173"})

    assert response.headers["Access-Control-Allow-Origin"] == "http://localhost:5173"
    assert response.headers["Access-Control-Expose-Headers"] == "Retry-After"


def test_other_origin_is_not_allowed(client):
    response = client.get("/health", headers={"Origin": "http://localhost.example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers


@pytest.mark.parametrize("worker_count", ["1", "2"])
def test_temporary_data_is_removed_on_exit(database, tmp_path, worker_count):
    application_name = uuid4().hex
    settings = {
        "database_url": get_admin_url(),
        "pgappname": application_name,
        "tmpdir": tmp_path,
    }

    arguments = ["dev", "--temporary", "--workers", worker_count]
    with run_server_process(arguments, settings, tmp_path) as process:
        httpx.get(f"{process.url}/health", timeout=30).raise_for_status()
        [media_directory] = tmp_path.glob("tilth-media-*")
        database_row = database.execute(
            "SELECT datname FROM pg_stat_activity WHERE application_name = %s",
            [application_name],
        ).fetchall()[0]

    assert not media_directory.exists()
    assert database_row not in database.execute("SELECT datname FROM pg_database")


def test_repeated_interrupt_prints_no_traceback(tmp_path):
    settings = {"database_url": get_admin_url()}
    with run_server_process(["dev", "--temporary"], settings, tmp_path) as server:
        server.process.send_signal(signal.SIGINT)
        # The kernel merges a signal with an identical one that is still pending.
        time.sleep(0.02)
        server.process.send_signal(signal.SIGINT)
        server.process.wait(timeout=30)

    assert "Traceback" not in server.read_output()


def test_unreachable_database_prints_one_line(unreachable_database_url):
    result = run_module(["dev"], {"database_url": unreachable_database_url})

    [line] = (result.stdout + result.stderr).splitlines()
    assert "DATABASE_URL" in line
    assert result.returncode == 1
