import type { CoreStores } from '../createCoreStores';
import { ForecastStore } from './ForecastStore';

export interface WeatherStores {
  forecasts: ForecastStore;
}

export function createWeatherStores(core: CoreStores): WeatherStores {
  return { forecasts: new ForecastStore(core) };
}
