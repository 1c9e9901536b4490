"""Forecasts, cached by 0.1° grid cell with no link to an account."""

from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from tilth_server.context import AppContext
from tilth_server.models import CachedForecast
from tilth_server.rate_limit import enforce_hourly_limit
from tilth_server.weather.schemas import Forecast

CACHE_LIFETIME = timedelta(minutes=30)


async def fetch_forecast(
    context: AppContext, latitude: float, longitude: float, client_address: str
) -> Forecast:
    latitude_tenths, longitude_tenths = round(latitude * 10), round(longitude * 10)
    cell = {"latitude_tenths": latitude_tenths, "longitude_tenths": longitude_tenths}
    async with context.engine.connect() as connection:
        result = await connection.execute(
            select(CachedForecast)
            .filter_by(**cell)
            .where(CachedForecast.expires_at > func.now())
        )
    if cached := result.one_or_none():
        return Forecast.model_validate(cached, from_attributes=True)

    # The route needs no sign-in, and all users share the provider's quota.
    await enforce_hourly_limit(
        context,
        f"forecast-client:{client_address}",
        context.config.forecasts_per_client_per_hour,
    )
    forecast = await context.services.forecast_provider.fetch_forecast(
        latitude_tenths / 10, longitude_tenths / 10
    )
    values = {**forecast.model_dump(), "expires_at": func.now() + CACHE_LIFETIME}
    async with context.engine.begin() as connection:
        await connection.execute(
            insert(CachedForecast)
            .values(**cell, **values)
            .on_conflict_do_update(index_elements=list(cell), set_=values)
        )
    return forecast
