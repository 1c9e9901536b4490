from pydantic import BaseModel, Field


class Forecast(BaseModel):
    """The weather of the next 24 hours."""

    rain_mm: float = Field(serialization_alias="rainNext24hMm")
    max_temp_c: float = Field(serialization_alias="maxTempNext24hC")
    min_temp_c: float = Field(serialization_alias="minTempNext24hC")
