import socket

import httpx
import pytest

from tests.helpers.responses import get_error
from tests.helpers.upstream import build_open_meteo_body
from tilth_server.config import WeatherConfig
from tilth_server.weather import open_meteo


@pytest.fixture
def fetch_weather(start_server, forecast_server):
    def fetch_with_overrides(**overrides):
        config = WeatherConfig(**{"weather_api_url": forecast_server.url} | overrides)
        server = start_server(forecast_provider=open_meteo.OpenMeteoProvider(config))
        return server.client.get("/weather", params={"lat": 51.5, "lon": -0.1})

    return fetch_with_overrides


def test_request_follows_the_open_meteo_format(fetch_weather, forecast_server):
    fetch_weather(weather_api_key="test-key")

    url = httpx.URL(forecast_server.requested_paths[0])
    assert url.path == "/v1/forecast"
    assert dict(url.params) == {
        "latitude": "51.5",
        "longitude": "-0.1",
        "hourly": "temperature_2m,precipitation",
        "forecast_hours": "25",
        "timeformat": "unixtime",
        "apikey": "test-key",
    }


def test_response_has_total_rain_and_extreme_temperatures(
    fetch_weather, forecast_server
):
    forecast_server.body = build_open_meteo_body(
        temperatures=[31.5, -2] + [10] * 23, precipitation=[0] + [0.1] * 24
    )

    assert fetch_weather().json() == {
        "rainNext24hMm": 2.4,
        "maxTempNext24hC": 31.5,
        "minTempNext24hC": -2,
    }


def test_rain_of_the_past_hour_is_excluded(fetch_weather, forecast_server):
    forecast_server.body = build_open_meteo_body(precipitation=[50] + [0] * 24)

    assert fetch_weather().json()["rainNext24hMm"] == 0


def test_single_null_hour_is_skipped(fetch_weather, forecast_server):
    forecast_server.body = build_open_meteo_body(precipitation=[1] * 24 + [None])

    assert fetch_weather().json()["rainNext24hMm"] == 23


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(build_open_meteo_body(precipitation=[None] * 25), id="null rain"),
        pytest.param(
            build_open_meteo_body(temperatures=[None] * 25), id="null temperatures"
        ),
        pytest.param(
            build_open_meteo_body(precipitation=[None] * 8 + [0] * 17),
            id="17 rain values",
        ),
        pytest.param(
            build_open_meteo_body(temperatures=[None] * 8 + [10] * 17),
            id="17 temperatures",
        ),
        pytest.param(build_open_meteo_body(precipitation=[0, 0]), id="too few hours"),
        pytest.param(build_open_meteo_body() + "Stream failed", id="invalid JSON"),
        pytest.param("{}", id="no hourly data"),
    ],
)
def test_unusable_data_returns_503(fetch_weather, forecast_server, body):
    forecast_server.body = body

    assert get_error(fetch_weather()) == (503, "forecastUnavailable")


@pytest.mark.parametrize("status", [400, 429, 500])
def test_upstream_error_returns_503(fetch_weather, forecast_server, status):
    forecast_server.status = status

    assert get_error(fetch_weather()) == (503, "forecastUnavailable")


def test_upstream_timeout_returns_503(fetch_weather, monkeypatch):
    monkeypatch.setattr(open_meteo, "REQUEST_TIMEOUT_SECONDS", 0.1)

    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        response = fetch_weather(weather_api_url=url)

    assert get_error(response) == (503, "forecastUnavailable")
