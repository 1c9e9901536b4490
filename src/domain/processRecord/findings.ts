import { sum } from 'd3-array';
import type { LocalDate } from '../../types/compost';
import type { IconName } from '../../types/icon';
import { formatCount } from '../../utils/formatCount';
import { pluralizeNoun } from '../../utils/pluralizeNoun';
import { HOUR_MS } from '../calendar';
import type { DisplayFormat } from '../format/displayFormat';
import { formatNumber } from '../format/formatQuantities';
import { isInRange } from '../ranges';
import { formatRatio } from '../recipes/describeMix';
import { formatRatioRange } from './describeRule';
import type { DayInterval, ProcessRecord } from './processRecord';

const MAX_LISTED_GAP_COUNT = 4;

export interface Comparison {
  isReached: boolean;
  label: string;
}

/** One figure of a record, worded for the screen and the PDF. */
export interface Finding {
  title: string;
  icon: IconName;
  value: string;
  detail: string;
  /** Undefined if the rule sets no requirement for this figure. */
  comparison?: Comparison;
}

type IntervalFormatter = (interval: DayInterval) => string;

export function compareCount(count: number, minCount: number): Comparison {
  return count >= minCount
    ? { isReached: true, label: `Reaches ${minCount}` }
    : { isReached: false, label: `${minCount - count} short of ${minCount}` };
}

/** Rounds down, so that a run is never shown as longer than it was. */
export function countElapsedHours({
  elapsedMs,
}: DayInterval): number | undefined {
  return elapsedMs === undefined ? undefined : Math.floor(elapsedMs / HOUR_MS);
}

function describeRun(
  run: DayInterval,
  formatInterval: IntervalFormatter,
  format: DisplayFormat,
): string {
  const hourCount = countElapsedHours(run);
  const turnText = formatCount(run.turnCount, 'turn');
  return hourCount === undefined
    ? `${formatInterval(run)}, with ${turnText}. The hours are unknown, because its first or last reading has no time.`
    : `${formatInterval(run)}: ${formatNumber(hourCount, format)} ${pluralizeNoun(hourCount, 'hour')} from first reading to last, with ${turnText}.`;
}

function describeQualifyingDays(
  { rule, qualifyingDayCount, qualifyingPeriod }: ProcessRecord,
  formatInterval: IntervalFormatter,
): Finding {
  const isInterrupted = qualifyingDayCount !== qualifyingPeriod?.dayCount;
  return {
    title: 'Qualifying days',
    icon: 'calendar-check-outline',
    value: String(qualifyingDayCount),
    detail: qualifyingPeriod
      ? `${formatInterval(qualifyingPeriod)}${isInterrupted ? ', not all in a row' : ''}.`
      : 'No day has all its readings in range.',
    comparison: rule.requiresConsecutiveDays
      ? undefined
      : compareCount(qualifyingDayCount, rule.minDayCount),
  };
}

function describeLongestRun(
  { rule, longestRun }: ProcessRecord,
  formatInterval: IntervalFormatter,
  format: DisplayFormat,
): Finding {
  const dayCount = longestRun?.dayCount ?? 0;
  return {
    title: 'Longest run',
    icon: 'timer-outline',
    value: formatCount(dayCount, 'day'),
    detail: longestRun
      ? describeRun(longestRun, formatInterval, format)
      : 'A run is qualifying days in a row.',
    comparison: rule.requiresConsecutiveDays
      ? compareCount(dayCount, rule.minDayCount)
      : undefined,
  };
}

function describeTurns({
  rule,
  days,
  countedTurnCount,
}: ProcessRecord): Finding {
  const scope = rule.requiresTurnsInRange
    ? 'On qualifying days'
    : 'From the first qualifying day to the last';
  return {
    title: 'Turns',
    icon: 'shovel',
    value: String(countedTurnCount),
    detail: `${scope}. The whole log has ${sum(days, (day) => day.turnCount)}.`,
    comparison:
      rule.minTurnCount === undefined
        ? undefined
        : compareCount(countedTurnCount, rule.minTurnCount),
  };
}

function describeGaps(
  { gaps }: ProcessRecord,
  formatInterval: IntervalFormatter,
): Finding {
  const heading = { title: 'Gaps', icon: 'calendar-remove-outline' } as const;
  if (gaps.length === 0) {
    return {
      ...heading,
      value: 'None',
      detail: 'Every day from the first reading to the last has a temperature.',
    };
  }
  const listedGaps = gaps.slice(0, MAX_LISTED_GAP_COUNT);
  const unlistedCount = gaps.length - listedGaps.length;
  const suffix =
    unlistedCount > 0 ? `; and ${formatCount(unlistedCount, 'more gap')}` : '';
  return {
    ...heading,
    value: formatCount(
      sum(gaps, (gap) => gap.dayCount),
      'day',
    ),
    detail: `No temperature: ${listedGaps.map(formatInterval).join('; ')}${suffix}.`,
  };
}

function describeStartingRatio(
  { rule, startingRatio }: ProcessRecord,
  format: DisplayFormat,
): Finding {
  const heading = { title: 'Starting C:N', icon: 'scale-balance' } as const;
  const range = rule.startingRatioRange;
  const requirement = range
    ? `The rule asks for ${formatRatioRange(range)}.`
    : 'This rule sets no ratio.';
  if (startingRatio === undefined) {
    return {
      ...heading,
      value: 'Not recorded',
      detail: `The batch has no recipe with a C:N ratio. ${requirement}`,
    };
  }
  const isReached = range !== undefined && isInRange(startingRatio, range);
  return {
    ...heading,
    value: formatRatio(startingRatio, format),
    detail: `Calculated from the recipe. ${requirement}`,
    comparison: range && {
      isReached,
      label: isReached ? 'Inside the range' : 'Outside the range',
    },
  };
}

export function listFindings(
  record: ProcessRecord,
  format: DisplayFormat,
  formatLocalDate: (date: LocalDate) => string,
): Finding[] {
  const formatInterval: IntervalFormatter = ({ startDate, endDate }) =>
    startDate === endDate
      ? formatLocalDate(startDate)
      : `${formatLocalDate(startDate)} to ${formatLocalDate(endDate)}`;
  return [
    describeQualifyingDays(record, formatInterval),
    describeLongestRun(record, formatInterval, format),
    describeTurns(record),
    describeGaps(record, formatInterval),
    describeStartingRatio(record, format),
  ];
}
