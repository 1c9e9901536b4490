import { TREND_TEXT } from '../../data/care/trendText';
import { GUIDANCE_TEXT } from '../../data/guidanceText';
import {
  MOISTURE_TASKS,
  type TaskAction,
  TEMPERATURE_TASKS,
  WEATHER_TASKS,
} from '../../data/taskText';
import type { WeatherAdviceId } from '../../data/weatherText';
import type { Timestamp } from '../../types/compost';
import type { Assessment } from '../assessment/assessProject';
import { getAdviceTemperature } from '../assessment/conditions';
import { DAY_MS, getLocalDate, getStartOfDay } from '../calendar';
import { isWateredSince } from '../care/careEvents';
import type { LogSummary } from '../log/logSummary';
import type { WeatherSnapshot } from '../weather/forecast';
import { selectWeatherAdvice } from '../weather/weatherAdvice';
import type { Dismissals, TaskCandidate, TaskCause } from './task';

const MEASUREMENT_TASKS = {
  temperature: TEMPERATURE_TASKS,
  moisture: MOISTURE_TASKS,
};

function isDismissed(
  dismissals: Dismissals,
  adviceId: string,
  evidenceAt: Timestamp,
): boolean {
  return evidenceAt <= (dismissals[adviceId] ?? -Infinity);
}

function isLoggedSince(
  summary: LogSummary,
  action: TaskAction,
  evidenceAt: Timestamp,
): boolean {
  switch (action) {
    case 'turn':
      return (summary.lastTurnAt ?? -Infinity) >= evidenceAt;
    case 'water':
      return isWateredSince(summary, evidenceAt);
    default:
      return false;
  }
}

/** Returns the open tasks from the guidance on the latest measurement of `kind`. */
export function listMeasurementCandidates(
  { conditions, guidance, summary, today }: Assessment,
  kind: 'temperature' | 'moisture',
  dismissals: Dismissals,
): TaskCandidate[] {
  const measurement =
    kind === 'temperature'
      ? getAdviceTemperature(conditions)
      : conditions.moisture;
  if (!measurement) {
    return [];
  }
  const { takenAt, value, deviation } = measurement;
  // A pile reads cool just after a turn, so an earlier turn on that date counts.
  const earliestCompletionAt =
    kind === 'temperature' && deviation < 0
      ? getStartOfDay(getLocalDate(takenAt))
      : takenAt;
  return guidance.flatMap(({ id, severity }) => {
    const text = MEASUREMENT_TASKS[kind][id];
    if (
      !text ||
      isDismissed(dismissals, id, takenAt) ||
      isLoggedSince(summary, text.action, earliestCompletionAt)
    ) {
      return [];
    }
    return {
      ...text,
      cause: {
        kind,
        value,
        deviation,
        squeezeLevel: summary.latestSqueezeLevel,
        isTrend: id in TREND_TEXT,
      },
      // A pile that is ready to cure is far below range, but not at risk.
      severity: text.action === 'changePhase' ? 'ok' : severity,
      dueDate: today,
      dismissals: { [id]: takenAt },
    };
  });
}

export function listSymptomCandidates({
  guidance,
  today,
}: Assessment): TaskCandidate[] {
  return guidance
    .filter(({ symptomId }) => symptomId !== undefined)
    .map(({ id, severity, symptomId }) => ({
      title: GUIDANCE_TEXT[id].title,
      action: 'resolve',
      cause: { kind: 'symptom' },
      severity,
      dueDate: today,
      symptomId,
    }));
}

function getWeatherCause(
  id: WeatherAdviceId,
  forecast: WeatherSnapshot,
): TaskCause {
  switch (id) {
    case 'coverPile':
      return { kind: 'forecastRain', value: forecast.rainNext24hMm };
    case 'insulateBin':
      return { kind: 'forecastTemperature', value: forecast.minTempNext24hC };
    case 'shadeBin':
    case 'waterToday':
      return { kind: 'forecastTemperature', value: forecast.maxTempNext24hC };
  }
}

export function listWeatherCandidates(
  assessment: Assessment,
  forecast: WeatherSnapshot,
  dismissals: Dismissals,
): TaskCandidate[] {
  const { today } = assessment;
  const { fetchedAt } = forecast;
  return selectWeatherAdvice(assessment, forecast)
    .filter(({ id }) => !isDismissed(dismissals, id, fetchedAt))
    .map(({ id, severity }) => ({
      ...WEATHER_TASKS[id],
      cause: getWeatherCause(id, forecast),
      severity,
      dueDate: today,
      // A forecast within `DAY_MS` overlaps this one, so it is not new evidence.
      dismissals: { [id]: fetchedAt + DAY_MS - 1 },
    }));
}
