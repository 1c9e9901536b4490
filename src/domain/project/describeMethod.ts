import {
  BOKASHI_FERMENT_DAYS,
  BOKASHI_INTEGRATION_DAYS,
  METHOD_PROFILES,
  type MethodProfile,
} from '../../data/methodProfiles';
import type { Method } from '../../types/compost';
import type { DisplayFormat } from '../format/displayFormat';
import {
  formatMoistureRange,
  formatTemperatureRange,
} from '../format/formatQuantities';

function describeTurning({
  turnIntervalDays,
  isTurnOptional,
}: MethodProfile): string {
  if (turnIntervalDays === undefined) {
    return 'It is never turned.';
  }
  return `Turn every ${turnIntervalDays} days${isTurnOptional ? ' if you like' : ''}.`;
}

/** Returns the targets and schedule of `method` as user-facing sentences. */
export function describeMethod(method: Method, format: DisplayFormat): string {
  const profile = METHOD_PROFILES[method];
  if (!profile.temperatureRangeC || !profile.moistureRangePct) {
    return `Keep it sealed to ferment for ${BOKASHI_FERMENT_DAYS} days, then dig it into soil for ${BOKASHI_INTEGRATION_DAYS} more. No thermometer needed.`;
  }
  const temperature = formatTemperatureRange(profile.temperatureRangeC, format);
  const moisture = formatMoistureRange(profile.moistureRangePct);
  return `Aim for ${temperature} and ${moisture} moisture. ${describeTurning(profile)} Ready in about ${profile.typicalDays} days.`;
}
