"""The external services that an entry point passes to `create_app`."""

from dataclasses import dataclass
from typing import Protocol

from tilth_server.weather.schemas import Forecast


class Mailer(Protocol):
    async def send_code(self, email: str, code: str) -> None:
        """Deliver `code` to `email`, or raise `MailUnavailableError`."""


class ForecastProvider(Protocol):
    async def fetch_forecast(self, latitude: float, longitude: float) -> Forecast:
        """Return the next 24 hours, or raise `ForecastUnavailableError`."""


@dataclass(frozen=True)
class Services:
    mailer: Mailer
    forecast_provider: ForecastProvider
