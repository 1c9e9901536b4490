import { mean, sum } from 'd3-array';
import type { GuidanceId } from '../../data/guidanceText';
import type {
  LocalDate,
  Measurement,
  Method,
  ValueRange,
} from '../../types/compost';
import {
  addDays,
  countDaysBetween,
  DAY_MS,
  getLocalDate,
  getStartOfDay,
} from '../calendar';
import { isWateredSince } from '../care/careEvents';
import type { Project } from '../project/project';
import { isAbove, isInRange, measureDeviation } from '../ranges';
import { getAdviceTemperature, getTargets } from './conditions';
import type { ProjectState } from './projectState';
import { isEarlyHeatExpected } from './temperatureGuidance';

const PROJECTION_DAYS = 2;
const MIN_SAMPLE_SIZE = 3;
const MIN_SAMPLE_SPAN_MS = DAY_MS;
const MAX_SAMPLE_SPAN_MS = 7 * DAY_MS;
/** The calendar day of a turn and the next one. */
const TURN_RECOVERY_DAYS = 2;

type Direction = 'falling' | 'rising';

const TEMPERATURE_TREND_IDS: Partial<
  Record<Method, Record<Direction, GuidanceId>>
> = {
  hot: { falling: 'hotCoolingTrend', rising: 'hotWarmingTrend' },
  tumbler: { falling: 'tumblerCoolingTrend', rising: 'tumblerWarmingTrend' },
  cold: { falling: 'coldCoolingTrend', rising: 'coldWarmingTrend' },
  vermi: { falling: 'vermiCoolingTrend', rising: 'vermiWarmingTrend' },
  johnsonSu: {
    falling: 'johnsonSuCoolingTrend',
    rising: 'johnsonSuWarmingTrend',
  },
};

/** Returns the fewest latest measurements that suffice for a trend, or none. */
function selectSample(
  measurements: Measurement[],
  latest: Measurement,
): Measurement[] {
  for (let size = MIN_SAMPLE_SIZE; size <= measurements.length; size += 1) {
    const sample = measurements.slice(-size);
    const spanMs = latest.takenAt - (sample[0] ?? latest).takenAt;
    if (spanMs >= MIN_SAMPLE_SPAN_MS) {
      return spanMs <= MAX_SAMPLE_SPAN_MS ? sample : [];
    }
  }
  return [];
}

/** Returns the least-squares slope of `sample`, in units per day. */
function computeDailySlope(sample: Measurement[]): number {
  const meanTime = mean(sample, ({ takenAt }) => takenAt) ?? 0;
  const meanValue = mean(sample, ({ value }) => value) ?? 0;
  const getDayOffset = ({ takenAt }: Measurement): number =>
    (takenAt - meanTime) / DAY_MS;
  return (
    sum(sample, (point) => getDayOffset(point) * (point.value - meanValue)) /
    sum(sample, (point) => getDayOffset(point) ** 2)
  );
}

/** Returns the direction in which `measurements` are about to leave `range`. */
function detectTrend(
  measurements: Measurement[],
  range: ValueRange | undefined,
  today: LocalDate,
): Direction | undefined {
  const latest = measurements.at(-1);
  if (
    !range ||
    !latest ||
    countDaysBetween(getLocalDate(latest.takenAt), today) > PROJECTION_DAYS
  ) {
    return undefined;
  }
  const sample = selectSample(measurements, latest);
  const previous = sample.at(-2);
  if (!previous || !sample.every(({ value }) => isInRange(value, range))) {
    return undefined;
  }
  const projectedDeviation = measureDeviation(
    latest.value + computeDailySlope(sample) * PROJECTION_DAYS,
    range,
  );
  if (projectedDeviation < 0 && isAbove(previous.value, latest.value)) {
    return 'falling';
  }
  return projectedDeviation > 0 && isAbove(latest.value, previous.value)
    ? 'rising'
    : undefined;
}

function selectTemperatureTrend(state: ProjectState): GuidanceId | undefined {
  const { project, summary, conditions, today } = state;
  const temperature = getAdviceTemperature(conditions);
  // A turn since the latest reading has already interrupted the trend.
  if (
    temperature?.deviation !== 0 ||
    (summary.lastTurnAt ?? 0) >= temperature.takenAt
  ) {
    return undefined;
  }
  const recoveryPeriods = summary.recentTurnTimes.map((turnedAt) => ({
    turnedAt,
    recoveredAt: getStartOfDay(
      addDays(getLocalDate(turnedAt), TURN_RECOVERY_DAYS),
    ),
  }));
  const isInTurnRecovery = ({ takenAt }: Measurement): boolean =>
    recoveryPeriods.some(
      ({ turnedAt, recoveredAt }) =>
        takenAt > turnedAt && takenAt < recoveredAt,
    );
  if (isInTurnRecovery(temperature)) {
    return undefined;
  }
  const direction = detectTrend(
    summary.recentTemperatures.filter((point) => !isInTurnRecovery(point)),
    getTargets(project).temperatureRangeC,
    today,
  );
  if (direction === 'rising' && isEarlyHeatExpected(state)) {
    return undefined;
  }
  return direction && TEMPERATURE_TREND_IDS[project.method]?.[direction];
}

function getWettingTrendId({ method, phase }: Project): GuidanceId {
  if (phase === 'curing' || method === 'johnsonSu') {
    return 'restingWettingTrend';
  }
  return method === 'vermi' ? 'vermiWettingTrend' : 'pileWettingTrend';
}

function selectMoistureTrend({
  project,
  summary,
  conditions: { moisture },
  today,
}: ProjectState): GuidanceId | undefined {
  // The three levels of a squeeze test are too coarse to extrapolate.
  if (!moisture || summary.latestSqueezeLevel) {
    return undefined;
  }
  const direction = detectTrend(
    summary.recentMoistures.filter(
      ({ takenAt }) => takenAt >= (project.phaseChangedAt ?? 0),
    ),
    getTargets(project).moistureRangePct,
    today,
  );
  if (direction === 'rising') {
    return getWettingTrendId(project);
  }
  const isWatered = isWateredSince(summary, moisture.takenAt);
  return direction === 'falling' && !isWatered ? 'dryingTrend' : undefined;
}

/** Returns the warnings for values that are in range but about to leave it. */
export function selectTrendGuidance(state: ProjectState): GuidanceId[] {
  return [selectTemperatureTrend(state), selectMoistureTrend(state)].filter(
    (id) => id !== undefined,
  );
}
