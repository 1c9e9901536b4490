import { z } from 'zod';
import type { Timestamp } from '../../types/compost';
import { HOUR_MS } from '../calendar';
import { roundNumber } from '../format/formatQuantities';
import type { Project } from '../project/project';
import { timestampSchema } from '../records/valueSchemas';

const STALE_AFTER_MS = 3 * HOUR_MS;
export const FORECAST_PERIOD_MS = 24 * HOUR_MS;
/** A cell of 0.1° is about 11 km across, so it does not identify an address. */
const CELL_DECIMAL_COUNT = 1;

export const weatherSnapshotSchema = z.object({
  fetchedAt: timestampSchema,
  rainNext24hMm: z.number(),
  maxTempNext24hC: z.number(),
  minTempNext24hC: z.number(),
});

export type WeatherSnapshot = z.infer<typeof weatherSnapshotSchema>;

/** The rounded coordinates that leave the phone. Nearby projects share them. */
export interface ForecastCell {
  key: string;
  lat: number;
  lon: number;
}

export function isExposedToWeather(
  project: Pick<Project, 'isOutdoor' | 'phase'>,
): boolean {
  return project.isOutdoor && project.phase !== 'finished';
}

/** Returns undefined if `project` is not exposed or has no coordinates. */
export function findForecastCell(
  project: Pick<Project, 'isOutdoor' | 'phase' | 'lat' | 'lon'>,
): ForecastCell | undefined {
  if (
    !isExposedToWeather(project) ||
    project.lat === undefined ||
    project.lon === undefined
  ) {
    return undefined;
  }
  const lat = roundNumber(project.lat, CELL_DECIMAL_COUNT);
  const lon = roundNumber(project.lon, CELL_DECIMAL_COUNT);
  return { key: `${lat},${lon}`, lat, lon };
}

/** A stale snapshot is shown with its age. An expired one is not shown. */
export function getFreshness(
  { fetchedAt }: Pick<WeatherSnapshot, 'fetchedAt'>,
  now: Timestamp,
): 'fresh' | 'stale' | 'expired' {
  // Absolute, so that a snapshot also ages when the device's clock is set back.
  const ageMs = Math.abs(now - fetchedAt);
  if (ageMs >= FORECAST_PERIOD_MS) {
    return 'expired';
  }
  return ageMs >= STALE_AFTER_MS ? 'stale' : 'fresh';
}
