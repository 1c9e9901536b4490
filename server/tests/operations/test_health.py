from tests.helpers.responses import get_error


def test_health_returns_200_when_database_is_reachable(server):
    assert server.client.get("/health").json() == {"status": "ok"}


def test_health_returns_503_when_database_is_unreachable(
    start_server, unreachable_database_url
):
    server = start_server(database_url=unreachable_database_url)

    assert get_error(server.client.get("/health")) == (503, "databaseUnavailable")
