import type { ValueRange } from '../types/compost';

export const TEMPERATURE_LIMITS_C: ValueRange = { min: -20, max: 90 };
export const PERCENTAGE_LIMITS: ValueRange = { min: 0, max: 100 };
export const LATITUDE_LIMITS: ValueRange = { min: -90, max: 90 };
export const LONGITUDE_LIMITS: ValueRange = { min: -180, max: 180 };
export const VOLUME_LIMITS_L: ValueRange = { min: 0.1, max: 10_000_000 };
export const PLANNED_DAYS_LIMITS: ValueRange = { min: 1, max: 730 };
export const INTERVAL_DAYS_LIMITS: ValueRange = { min: 1, max: 90 };
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 2000;
