import type { Method, ValueRange } from '../../types/compost';
import { TEMPERATURE_UNITS } from '../format/units';

export const PROCESS_STANDARDS = ['usda', 'fda', 'epa'] as const;
export const PROCESS_SYSTEMS = ['turned', 'static'] as const;

export type ProcessStandard = (typeof PROCESS_STANDARDS)[number];
export type ProcessSystem = (typeof PROCESS_SYSTEMS)[number];

interface Requirements {
  /** Inclusive. `max` is `Infinity` if the rule has no upper limit. */
  temperatureRangeC: ValueRange;
  minDayCount: number;
  /** True only where the rule's text says "consecutive". */
  requiresConsecutiveDays?: boolean;
  minTurnCount?: number;
  /** If true, a turn counts only on a qualifying day. */
  requiresTurnsInRange?: boolean;
  startingRatioRange?: ValueRange;
  requiresCuring?: boolean;
}

export interface ProcessRule extends Requirements {
  standard: ProcessStandard;
  system: ProcessSystem;
}

const USDA_REQUIREMENTS = {
  temperatureRangeC: {
    min: TEMPERATURE_UNITS.F.convertToStored(131),
    max: TEMPERATURE_UNITS.F.convertToStored(170),
  },
  startingRatioRange: { min: 25, max: 40 },
};
const FDA_REQUIREMENTS = {
  temperatureRangeC: { min: 55, max: Infinity },
  requiresCuring: true,
};
const EPA_REQUIREMENTS = { temperatureRangeC: { min: 55, max: Infinity } };
const TURNED_COUNTS = { minDayCount: 15, minTurnCount: 5 };
const STATIC_COUNTS = { minDayCount: 3 };

/** docs/process-record.md names the source of each figure. */
const REQUIREMENTS: Record<
  ProcessStandard,
  Record<ProcessSystem, Requirements>
> = {
  usda: {
    turned: { ...USDA_REQUIREMENTS, ...TURNED_COUNTS },
    static: { ...USDA_REQUIREMENTS, ...STATIC_COUNTS },
  },
  fda: {
    turned: { ...FDA_REQUIREMENTS, ...TURNED_COUNTS },
    static: {
      ...FDA_REQUIREMENTS,
      ...STATIC_COUNTS,
      requiresConsecutiveDays: true,
    },
  },
  epa: {
    turned: {
      ...EPA_REQUIREMENTS,
      ...TURNED_COUNTS,
      requiresTurnsInRange: true,
    },
    static: { ...EPA_REQUIREMENTS, ...STATIC_COUNTS },
  },
};

export function getProcessRule(
  standard: ProcessStandard,
  system: ProcessSystem,
): ProcessRule {
  return { standard, system, ...REQUIREMENTS[standard][system] };
}

export function hasProcessRecord(method: Method): boolean {
  return method === 'hot' || method === 'tumbler';
}
