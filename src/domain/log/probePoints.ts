import { max, mean, min } from 'd3-array';
import type { Method } from '../../types/compost';
import type { RecordBody } from '../records/recordKinds';

type ReadingTemperature = Pick<RecordBody<'reading'>, 'tempC' | 'probeTempsC'>;

const SELF_HEATING_METHODS: Method[] = ['hot', 'tumbler', 'johnsonSu'];

/** The temperature varies by position only in a project that produces heat. */
export function supportsProbePoints(method: Method): boolean {
  return SELF_HEATING_METHODS.includes(method);
}

/** Returns the mean as `tempC`, and the points if there are two or more. */
export function combineProbePoints(
  previousTempsC: number[],
  lastTempC: number | undefined,
): ReadingTemperature {
  const tempsC =
    lastTempC === undefined ? previousTempsC : [...previousTempsC, lastTempC];
  return {
    tempC: mean(tempsC),
    probeTempsC: tempsC.length > 1 ? tempsC : undefined,
  };
}

/** Returns the lowest probe point, or `tempC` for a reading without points. */
export function getMinTempC({
  tempC,
  probeTempsC,
}: ReadingTemperature): number | undefined {
  return probeTempsC ? min(probeTempsC) : tempC;
}

/** Returns the highest probe point, or `tempC` for a reading without points. */
export function getMaxTempC({
  tempC,
  probeTempsC,
}: ReadingTemperature): number | undefined {
  return probeTempsC ? max(probeTempsC) : tempC;
}
