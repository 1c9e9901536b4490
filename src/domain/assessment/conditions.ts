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
import type { LogSummary } from '../log/logSummary';
import type { Project } from '../project/project';
import { isAbove, measureDeviation } from '../ranges';

const TEMPERATURE_PROBLEM_MARGIN_C = 10;
const MOISTURE_PROBLEM_MARGIN_PCT = 15;
const STALE_AFTER_DAYS = 7;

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

/** The facts from which both the status and the guidance are derived. */
export interface Conditions {
  /** The latest values of the current phase. */
  temperature?: Measurement & Rating;
  moisture?: Measurement & Rating;
  isReheating: boolean;
  isStale: boolean;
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

/** Returns the date from which a period without readings is counted. */
export function getLastActivityDate(
  project: Project,
  summary: LogSummary,
): LocalDate {
  return summary.lastReadingAt === undefined
    ? project.startedAt
    : getLocalDate(summary.lastReadingAt);
}

export function evaluateConditions(
  project: Project,
  summary: LogSummary,
  today: LocalDate,
): Conditions {
  if (project.phase === 'finished') {
    return { isReheating: false, isStale: false };
  }
  const findLatestInPhase = (
    recent: Measurement[],
  ): Measurement | undefined => {
    const latest = recent.at(-1);
    return latest && latest.takenAt >= (project.phaseChangedAt ?? 0)
      ? latest
      : undefined;
  };
  const targets = getTargets(project);
  const temperature = findLatestInPhase(summary.recentTemperatures);
  const moisture = findLatestInPhase(summary.recentMoistures);
  return {
    temperature: temperature && {
      ...temperature,
      ...rateTemperature(temperature.value, targets),
    },
    moisture: moisture && {
      ...moisture,
      ...rateMoisture(moisture.value, targets),
    },
    isReheating:
      project.phase === 'curing' && summary.reheatStartedAt !== undefined,
    isStale:
      countDaysBetween(getLastActivityDate(project, summary), today) >=
      STALE_AFTER_DAYS,
  };
}

export function getStatus({
  temperature,
  moisture,
  isReheating,
  isStale,
}: Conditions): Status {
  const statuses = [temperature?.status, moisture?.status];
  if (isReheating || statuses.includes('problem')) {
    return 'problem';
  }
  return isStale || statuses.includes('attention') ? 'attention' : 'ok';
}
