from typing import Annotated

from fastapi import APIRouter, Query

from tilth_server import errors
from tilth_server.context import ClientAddressDependency, ContextDependency
from tilth_server.weather.schemas import Forecast
from tilth_server.weather.service import fetch_forecast

router = APIRouter(tags=["weather"])


@router.get(
    "/weather",
    responses=errors.describe_errors(
        errors.InvalidRequestError,
        errors.RateLimitedError,
        errors.ForecastUnavailableError,
    ),
)
async def get_weather(
    latitude: Annotated[float, Query(alias="lat", ge=-90, le=90)],
    longitude: Annotated[float, Query(alias="lon", ge=-180, le=180)],
    context: ContextDependency,
    client_address: ClientAddressDependency,
) -> Forecast:
    """Return the forecast at the coordinates, rounded to 0.1°. Needs no sign-in."""
    return await fetch_forecast(context, latitude, longitude, client_address)
