import pytest

from tests.helpers.responses import get_error


def fetch_weather(server, latitude=51.5, longitude=-0.1):
    return server.client.get("/weather", params={"lat": latitude, "lon": longitude})


@pytest.fixture
def requested_coordinates(server):
    coordinates = server.services.forecast_provider.requested_coordinates
    coordinates.clear()
    return coordinates


def test_provider_receives_coordinates_rounded_to_a_tenth(
    server, requested_coordinates
):
    fetch_weather(server, 51.47783, -0.29561)

    assert requested_coordinates == [(51.5, -0.3)]


def test_coordinates_in_one_cell_share_a_cached_forecast(server, requested_coordinates):
    first_response = fetch_weather(server, latitude=51.48)
    second_response = fetch_weather(server, latitude=51.52)

    assert second_response.json() == first_response.json()
    assert len(requested_coordinates) == 1


def test_each_cell_has_its_own_forecast(server, requested_coordinates):
    fetch_weather(server, 51.5, 0.1)
    fetch_weather(server, 51.5, 0.2)

    assert requested_coordinates == [(51.5, 0.1), (51.5, 0.2)]


def test_expired_forecast_is_fetched_again(server, database, requested_coordinates):
    fetch_weather(server)
    database.execute("UPDATE cached_forecasts SET expires_at = now()")

    fetch_weather(server).raise_for_status()

    assert len(requested_coordinates) == 2


def test_cache_misses_are_limited_per_client(start_server):
    server = start_server(forecasts_per_client_per_hour=1)
    fetch_weather(server, latitude=10)

    assert get_error(fetch_weather(server, latitude=20)) == (429, "rateLimited")


def test_cache_hits_are_not_limited(start_server):
    server = start_server(forecasts_per_client_per_hour=1)
    fetch_weather(server)

    assert fetch_weather(server).status_code == 200


@pytest.mark.parametrize(
    ("latitude", "longitude"), [(90.1, 0), (0, -180.1), ("nan", 0), ("north", 0)]
)
def test_invalid_coordinates_are_refused(server, latitude, longitude):
    response = fetch_weather(server, latitude, longitude)

    assert get_error(response) == (422, "invalidRequest")
