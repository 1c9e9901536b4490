import type { ValueRange } from '../../types/compost';
import type { DisplayFormat } from '../format/displayFormat';
import { formatTemperatureValue } from '../format/formatQuantities';
import type {
  ProcessRule,
  ProcessStandard,
  ProcessSystem,
} from './processRules';

export const STANDARD_LABELS: Record<
  ProcessStandard,
  { name: string; citation: string }
> = {
  usda: { name: 'USDA organic', citation: '7 CFR 205.203(c)(2)' },
  fda: { name: 'FDA', citation: '21 CFR 112.54(b)' },
  epa: { name: 'EPA', citation: '40 CFR 503, Appendix B' },
};

export const SYSTEM_LABELS: Record<
  ProcessSystem,
  { name: string; subject: string }
> = {
  turned: { name: 'Turned', subject: 'a turned pile' },
  static: { name: 'Static', subject: 'an aerated static pile or a vessel' },
};

export const COUNTING_EXPLANATION =
  'A day qualifies when it has a temperature and every reading and probe point is in range. A day without one is never filled in.';

export const RECORD_DISCLAIMER =
  'This record shows what was logged. Your certifier or inspector decides how the rule applies.';

/** Returns "131–170°F", "55–76.67°C" or "55°C or more". */
export function formatRuleRange(
  { min, max }: ValueRange,
  format: DisplayFormat,
): string {
  const minText = formatTemperatureValue(min, format);
  return Number.isFinite(max)
    ? `${minText}–${formatTemperatureValue(max, format, 2)}°${format.temperatureUnit}`
    : `${minText}°${format.temperatureUnit} or more`;
}

export function formatRatioRange({ min, max }: ValueRange): string {
  return `${min}:1 to ${max}:1`;
}

export function describeRule(rule: ProcessRule, format: DisplayFormat): string {
  const { minDayCount, minTurnCount, startingRatioRange } = rule;
  const clauses = [
    `${formatRuleRange(rule.temperatureRangeC, format)} for ${minDayCount} days${rule.requiresConsecutiveDays ? ' in a row' : ''}`,
    minTurnCount &&
      `at least ${minTurnCount} turns ${rule.requiresTurnsInRange ? 'while that hot' : 'in that time'}`,
    startingRatioRange &&
      `from a starting C:N of ${formatRatioRange(startingRatioRange)}`,
    rule.requiresCuring && 'then curing',
  ];
  return `${STANDARD_LABELS[rule.standard].citation}, for ${SYSTEM_LABELS[rule.system].subject}: ${clauses.filter(Boolean).join(', ')}.`;
}
