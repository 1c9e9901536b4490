import {
  CURING_MOISTURE_RANGE_PCT,
  METHOD_PROFILES,
} from '../../data/methodProfiles';
import type {
  LocalDate,
  Measurement,
  Status,
  ValueRange,
} from '../../types/compost';
import { countDaysBetween, getLocalDate } from '../calendar';
import { isWateredSince } from '../care/careEvents';
import {
  isSymptomOpen,
  listOpenSymptoms,
  type Symptom,
} from '../care/symptoms';
import type { LogSummary } from '../log/logSummary';
import type { Project } from '../project/project';
import { getReadingIntervalDays } from '../project/projectSchedule';
import { isAbove, isAtLeast, measureDeviation } from '../ranges';

export const FIRE_RISK_C = 80;
const OVERHEATED_C = 70;
const TEMPERATURE_PROBLEM_MARGIN_C = 10;
const MOISTURE_PROBLEM_MARGIN_PCT = 15;
const MIN_STALE_AFTER_DAYS = 7;
/** How long a reading can be overdue before the project is stale. */
const READING_GRACE_DAYS = 4;

export const STATUS_RANKS: Record<Status, number> = {
  ok: 0,
  attention: 1,
  problem: 2,
};

export interface Targets {
  temperatureRangeC?: ValueRange;
  moistureRangePct?: ValueRange;
}

export interface Rating {
  status: Status;
  /** Signed distance from the target range; 0 inside it or without one. */
  deviation: number;
}

export type RatedMeasurement = Measurement & Rating;

/** The facts from which both the status and the guidance are derived. */
export interface Conditions {
  /** The latest values of the current phase. */
  temperature?: RatedMeasurement;
  moisture?: RatedMeasurement;
  /** The highest probe point of `temperature`, if it is above `OVERHEATED_C`. */
  overheatedPoint?: RatedMeasurement;
  /** The project is at `FIRE_RISK_C` or smoking, so it must not be turned. */
  isFireRisk: boolean;
  /** `moisture` is below range, and a watering has followed it. */
  isMoistureOutdated: boolean;
  isReheating: boolean;
  isStale: boolean;
  openSymptoms: Symptom[];
}

export function getTargets({
  method,
  phase,
}: Pick<Project, 'method' | 'phase'>): Targets {
  return phase === 'curing'
    ? { moistureRangePct: CURING_MOISTURE_RANGE_PCT }
    : METHOD_PROFILES[method];
}

function rateValue(
  value: number,
  range: ValueRange | undefined,
  problemMargin: number,
): Rating {
  const deviation = range ? measureDeviation(value, range) : 0;
  if (deviation === 0) {
    return { status: 'ok', deviation };
  }
  const isProblem = isAbove(Math.abs(deviation), problemMargin);
  return { status: isProblem ? 'problem' : 'attention', deviation };
}

export function rateTemperature(tempC: number, targets: Targets): Rating {
  return rateValue(
    tempC,
    targets.temperatureRangeC,
    TEMPERATURE_PROBLEM_MARGIN_C,
  );
}

export function rateMoisture(moisturePct: number, targets: Targets): Rating {
  return rateValue(
    moisturePct,
    targets.moistureRangePct,
    MOISTURE_PROBLEM_MARGIN_PCT,
  );
}

export function isFireTemperature(tempC: number | undefined): boolean {
  return tempC !== undefined && isAtLeast(tempC, FIRE_RISK_C);
}

/** Returns the temperature that selects the advice. A mean can hide overheating. */
export function getAdviceTemperature({
  overheatedPoint,
  temperature,
}: Conditions): RatedMeasurement | undefined {
  return overheatedPoint ?? temperature;
}

/** The next phase or the harvest stays available, but is not suggested. */
export function isPhaseEndDeferred({
  isReheating,
  openSymptoms,
}: Conditions): boolean {
  return (
    isReheating || openSymptoms.some(({ severity }) => severity === 'problem')
  );
}

/** Returns the date of the latest reading or care event, or else the start. */
export function getLastActivityDate(
  project: Project,
  summary: LogSummary,
): LocalDate {
  const lastActivityAt = Math.max(
    summary.lastReadingAt ?? -Infinity,
    ...Object.values(summary.lastCareAt),
  );
  return Number.isFinite(lastActivityAt)
    ? getLocalDate(lastActivityAt)
    : project.startedAt;
}

function findLatestInPhase(
  measurements: Measurement[],
  { phaseChangedAt = 0 }: Project,
): Measurement | undefined {
  const latest = measurements.at(-1);
  return latest && latest.takenAt >= phaseChangedAt ? latest : undefined;
}

function isProjectStale(
  project: Project,
  summary: LogSummary,
  today: LocalDate,
): boolean {
  const idleDayCount = countDaysBetween(
    getLastActivityDate(project, summary),
    today,
  );
  const staleAfterDays = Math.max(
    MIN_STALE_AFTER_DAYS,
    getReadingIntervalDays(project) + READING_GRACE_DAYS,
  );
  return idleDayCount >= staleAfterDays;
}

export function evaluateConditions(
  project: Project,
  summary: LogSummary,
  today: LocalDate,
): Conditions {
  if (project.phase === 'finished') {
    return {
      isFireRisk: false,
      isMoistureOutdated: false,
      isReheating: false,
      isStale: false,
      openSymptoms: [],
    };
  }
  const targets = getTargets(project);
  const temperature = findLatestInPhase(summary.recentTemperatures, project);
  const latestMoisture = findLatestInPhase(summary.recentMoistures, project);
  const moisture = latestMoisture && {
    ...latestMoisture,
    ...rateMoisture(latestMoisture.value, targets),
  };
  const openSymptoms = listOpenSymptoms(project, summary);
  const maxTempC = summary.latestMaxTempC ?? -Infinity;
  const overheatedPoint =
    temperature && isAbove(maxTempC, OVERHEATED_C)
      ? {
          takenAt: temperature.takenAt,
          value: maxTempC,
          ...rateTemperature(maxTempC, targets),
        }
      : undefined;
  return {
    temperature: temperature && {
      ...temperature,
      ...rateTemperature(temperature.value, targets),
    },
    moisture,
    overheatedPoint,
    isFireRisk:
      isFireTemperature(overheatedPoint?.value) ||
      isSymptomOpen(openSymptoms, 'smoke'),
    isMoistureOutdated:
      moisture !== undefined &&
      moisture.deviation < 0 &&
      isWateredSince(summary, moisture.takenAt),
    isReheating:
      project.phase === 'curing' && summary.reheatStartedAt !== undefined,
    isStale: isProjectStale(project, summary, today),
    openSymptoms,
  };
}

export function getStatus({
  temperature,
  moisture,
  overheatedPoint,
  isFireRisk,
  isReheating,
  isStale,
  openSymptoms,
}: Conditions): Status {
  const statuses = [
    temperature?.status,
    moisture?.status,
    overheatedPoint?.status,
    ...openSymptoms.map(({ severity }) => severity),
  ];
  if (isFireRisk || isReheating || statuses.includes('problem')) {
    return 'problem';
  }
  return isStale || statuses.includes('attention') ? 'attention' : 'ok';
}
