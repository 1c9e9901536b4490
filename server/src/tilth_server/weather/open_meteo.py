"""The production `ForecastProvider`, for any service in the Open-Meteo format."""

import asyncio
from typing import Annotated

import httpx
from pydantic import BaseModel, Field, FiniteFloat, ValidationError

from tilth_server.config import WeatherConfig
from tilth_server.errors import ForecastUnavailableError
from tilth_server.weather.schemas import Forecast

REQUEST_TIMEOUT_SECONDS = 5
# The start of the current hour, and the 24 hours that follow.
FORECAST_HOURS = 25
# With fewer non-null hours, a sum or an extreme misrepresents the period.
MIN_HOURLY_VALUE_COUNT = 18

HourlyValues = Annotated[
    list[FiniteFloat | None],
    Field(min_length=FORECAST_HOURS, max_length=FORECAST_HOURS),
]


class HourlySeries(BaseModel):
    temperature_2m: HourlyValues
    precipitation: HourlyValues


class OpenMeteoResponse(BaseModel):
    hourly: HourlySeries


class OpenMeteoProvider:
    def __init__(self, config: WeatherConfig) -> None:
        self._config = config
        # Loading the CA bundle blocks, so it happens once and not per request.
        self._ssl_context = httpx.create_ssl_context()

    async def fetch_forecast(self, latitude: float, longitude: float) -> Forecast:
        try:
            async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
                series = await self._fetch_series(latitude, longitude)
        except (httpx.HTTPError, TimeoutError, ValidationError) as error:
            raise ForecastUnavailableError from error
        return _summarize_series(series)

    async def _fetch_series(self, latitude: float, longitude: float) -> HourlySeries:
        parameters: dict[str, str | float] = {
            "latitude": latitude,
            "longitude": longitude,
            "hourly": "temperature_2m,precipitation",
            "forecast_hours": FORECAST_HOURS,
            "timeformat": "unixtime",
        }
        if api_key := self._config.weather_api_key:
            parameters["apikey"] = api_key.get_secret_value()
        async with httpx.AsyncClient(
            base_url=str(self._config.weather_api_url), verify=self._ssl_context
        ) as client:
            response = await client.get("/v1/forecast", params=parameters)
        response.raise_for_status()
        return OpenMeteoResponse.model_validate_json(response.content).hourly


def _summarize_series(series: HourlySeries) -> Forecast:
    temperatures = [value for value in series.temperature_2m if value is not None]
    # Precipitation covers the hour that ends at its timestamp, so index 0 is past.
    rain_amounts = [value for value in series.precipitation[1:] if value is not None]
    if min(len(temperatures), len(rain_amounts)) < MIN_HOURLY_VALUE_COUNT:
        raise ForecastUnavailableError
    return Forecast(
        rain_mm=round(sum(rain_amounts), 2),
        max_temp_c=max(temperatures),
        min_temp_c=min(temperatures),
    )
