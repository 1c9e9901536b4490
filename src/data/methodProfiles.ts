import type { CareType } from '../types/care';
import type { Method, ValueRange } from '../types/compost';

export interface MethodProfile {
  temperatureRangeC?: ValueRange;
  moistureRangePct?: ValueRange;
  /** Undefined for a method that is never turned. */
  turnIntervalDays?: number;
  isTurnOptional?: boolean;
  typicalDays: number;
  /** The care events that apply in the active phase. */
  careTypes: CareType[];
  supportsFilling?: boolean;
  supportsPartialHarvest?: boolean;
}

export const THERMOPHILIC_RANGE_C: ValueRange = { min: 55, max: 65 };
export const TUMBLER_RANGE_C: ValueRange = { min: 40, max: 60 };
export const CURING_MOISTURE_RANGE_PCT: ValueRange = { min: 35, max: 50 };
export const BOKASHI_FERMENT_DAYS = 14;
export const BOKASHI_INTEGRATION_DAYS = 14;

export const METHOD_PROFILES: Record<Method, MethodProfile> = {
  hot: {
    temperatureRangeC: THERMOPHILIC_RANGE_C,
    moistureRangePct: { min: 40, max: 60 },
    turnIntervalDays: 3,
    typicalDays: 60,
    careTypes: ['watered', 'added'],
  },
  vermi: {
    temperatureRangeC: { min: 15, max: 25 },
    moistureRangePct: { min: 60, max: 80 },
    typicalDays: 120,
    careTypes: ['added', 'watered', 'drained'],
    supportsPartialHarvest: true,
  },
  bokashi: {
    typicalDays: BOKASHI_FERMENT_DAYS + BOKASHI_INTEGRATION_DAYS,
    careTypes: ['added', 'drained'],
    supportsFilling: true,
  },
  cold: {
    temperatureRangeC: { min: 0, max: 40 },
    moistureRangePct: { min: 40, max: 60 },
    turnIntervalDays: 30,
    isTurnOptional: true,
    typicalDays: 365,
    careTypes: ['added', 'watered'],
    supportsPartialHarvest: true,
  },
  tumbler: {
    temperatureRangeC: TUMBLER_RANGE_C,
    moistureRangePct: { min: 40, max: 60 },
    turnIntervalDays: 2,
    typicalDays: 56,
    careTypes: ['added', 'watered'],
    supportsFilling: true,
  },
  johnsonSu: {
    temperatureRangeC: { min: 15, max: 35 },
    moistureRangePct: { min: 50, max: 65 },
    typicalDays: 365,
    careTypes: ['watered'],
  },
};
