import os

from fastapi.testclient import TestClient

from tilth_server.app import create_app
from tilth_server.config import Config

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql:///postgres")


def test_health_returns_200_when_database_is_reachable():
    with TestClient(create_app(Config(database_url=DATABASE_URL))) as client:
        assert client.get("/health").json() == {"status": "ok"}
