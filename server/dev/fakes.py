"""Stand-ins for the mail and forecast services."""

import sys

from tilth_server.weather.schemas import Forecast


class ConsoleMailer:
    async def send_code(self, email: str, code: str) -> None:
        # The app's tests parse this line. A single write keeps it whole when several
        # workers share stdout.
        sys.stdout.write(f"Sign-in code for {email}: {code}\n")
        sys.stdout.flush()


class FixedForecastProvider:
    async def fetch_forecast(self, latitude: float, longitude: float) -> Forecast:
        return Forecast(rain_mm=15, max_temp_c=18, min_temp_c=9)
