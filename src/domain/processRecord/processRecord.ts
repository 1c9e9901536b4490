import { greatest, sum } from 'd3-array';
import type { LocalDate } from '../../types/compost';
import { roundNumber } from '../format/formatQuantities';
import type { LogEntry } from '../log/logEntry';
import { computeRatio } from '../recipes/analyzeMix';
import { hasTimeOfDay } from '../records/hasTimeOfDay';
import type { RecipeSnapshot } from '../records/recipeSchemas';
import {
  type DayStatus,
  listProcessDays,
  type ProcessDay,
} from './processDays';
import type { ProcessRule } from './processRules';

/** Consecutive calendar days. Both dates are inclusive. */
export interface DayInterval {
  startDate: LocalDate;
  endDate: LocalDate;
  dayCount: number;
  turnCount: number;
  /** From the first reading to the last. Undefined if either day has no times. */
  elapsedMs?: number;
}

export interface ProcessRecord {
  rule: ProcessRule;
  days: ProcessDay[];
  readingCount: number;
  qualifyingDayCount: number;
  longestRun?: DayInterval;
  /** From the first qualifying day to the last, with every day between. */
  qualifyingPeriod?: DayInterval;
  /** The figure that is compared with `rule.minDayCount`. */
  countedDayCount: number;
  /** The figure that is compared with `rule.minTurnCount`. */
  countedTurnCount: number;
  gaps: DayInterval[];
  /** Carbon to nitrogen, to one decimal. */
  startingRatio?: number;
}

/** Tests each day's last reading, because a logger's first one is at 00:00. */
function measureElapsedTime(
  { temperatures: first }: ProcessDay,
  { temperatures: last }: ProcessDay,
): number | undefined {
  return first &&
    last &&
    hasTimeOfDay(first.lastTakenAt) &&
    hasTimeOfDay(last.lastTakenAt)
    ? last.lastTakenAt - first.firstTakenAt
    : undefined;
}

function summarizeInterval(days: ProcessDay[]): DayInterval | undefined {
  const firstDay = days[0];
  const lastDay = days.at(-1);
  if (!firstDay || !lastDay) {
    return undefined;
  }
  return {
    startDate: firstDay.date,
    endDate: lastDay.date,
    dayCount: days.length,
    turnCount: sum(days, (day) => day.turnCount),
    elapsedMs: measureElapsedTime(firstDay, lastDay),
  };
}

function listRuns(days: ProcessDay[], status: DayStatus): DayInterval[] {
  const runs: ProcessDay[][] = [[]];
  for (const day of days) {
    if (day.status === status) {
      runs.at(-1)?.push(day);
    } else {
      runs.push([]);
    }
  }
  return runs.flatMap((run) => summarizeInterval(run) ?? []);
}

function compareRuns(first: DayInterval, second: DayInterval): number {
  return (
    first.dayCount - second.dayCount ||
    (first.elapsedMs ?? 0) - (second.elapsedMs ?? 0)
  );
}

function findQualifyingPeriod(days: ProcessDay[]): DayInterval | undefined {
  const statuses = days.map((day) => day.status);
  return summarizeInterval(
    days.slice(
      statuses.indexOf('inRange'),
      statuses.lastIndexOf('inRange') + 1,
    ),
  );
}

/** Counts a project's log against `rule`. `entries` must be oldest first. */
export function buildProcessRecord(
  entries: readonly LogEntry[],
  rule: ProcessRule,
  recipe?: RecipeSnapshot,
): ProcessRecord {
  const days = listProcessDays(entries, rule.temperatureRangeC);
  const runs = listRuns(days, 'inRange');
  const longestRun = greatest(runs, compareRuns);
  const qualifyingDayCount = sum(runs, (run) => run.dayCount);
  const qualifyingPeriod = findQualifyingPeriod(days);
  const ratio = recipe && computeRatio(recipe.items);
  return {
    rule,
    days,
    readingCount: sum(days, (day) => day.temperatures?.readingCount),
    qualifyingDayCount,
    longestRun,
    qualifyingPeriod,
    countedDayCount: rule.requiresConsecutiveDays
      ? (longestRun?.dayCount ?? 0)
      : qualifyingDayCount,
    countedTurnCount: rule.requiresTurnsInRange
      ? sum(runs, (run) => run.turnCount)
      : (qualifyingPeriod?.turnCount ?? 0),
    gaps: listRuns(days, 'missing'),
    startingRatio: ratio === undefined ? undefined : roundNumber(ratio, 1),
  };
}
