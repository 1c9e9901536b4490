import type { WeatherAdviceId } from '../../data/weatherText';
import type { Forecast } from '../../services/sync/ApiClient';
import type { Status } from '../../types/compost';
import type { ProjectState } from '../assessment/projectState';
import { VERMI_OVERHEATED_C } from '../assessment/temperatureGuidance';
import { getStartOfDay } from '../calendar';
import { isWateredSince } from '../care/careEvents';
import { isAbove, isAtLeast } from '../ranges';
import { isExposedToWeather } from './forecast';

const HEAVY_RAIN_MM = 10;
const DRYING_HEAT_C = 30;
const FREEZING_POINT_C = 0;

export interface WeatherAdvice {
  id: WeatherAdviceId;
  /** Sets the advice's colour and order. It does not affect the status badge. */
  severity: Status;
}

/** Returns the advice that `forecast` adds for a project, most severe first. */
export function selectWeatherAdvice(
  { project, summary, conditions, today }: ProjectState,
  { rainNext24hMm, maxTempNext24hC, minTempNext24hC }: Forecast,
): WeatherAdvice[] {
  // Covering a pile at fire risk would trap its heat.
  if (!isExposedToWeather(project) || conditions.isFireRisk) {
    return [];
  }
  const isVermi = project.method === 'vermi';
  const needsWater =
    (conditions.moisture?.deviation ?? 0) < 0 &&
    !isWateredSince(summary, getStartOfDay(today));
  const advice: WeatherAdvice[] = [];
  if (isVermi && isAbove(maxTempNext24hC, VERMI_OVERHEATED_C)) {
    advice.push({ id: 'shadeBin', severity: 'problem' });
  }
  if (isVermi && !isAtLeast(minTempNext24hC, FREEZING_POINT_C)) {
    advice.push({ id: 'insulateBin', severity: 'problem' });
  }
  if (isAbove(rainNext24hMm, HEAVY_RAIN_MM)) {
    advice.push({ id: 'coverPile', severity: 'attention' });
  }
  if (needsWater && isAbove(maxTempNext24hC, DRYING_HEAT_C)) {
    advice.push({ id: 'waterToday', severity: 'attention' });
  }
  return advice;
}
