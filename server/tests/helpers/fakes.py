from dev.fakes import FixedForecastProvider


class RecordingMailer:
    def __init__(self):
        self.codes_by_email = {}

    async def send_code(self, email, code):
        self.codes_by_email[email] = code


class RecordingForecastProvider(FixedForecastProvider):
    def __init__(self):
        self.requested_coordinates = []

    async def fetch_forecast(self, latitude, longitude):
        self.requested_coordinates.append((latitude, longitude))
        return await super().fetch_forecast(latitude, longitude)
