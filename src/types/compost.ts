export const METHODS = [
  'hot',
  'vermi',
  'bokashi',
  'cold',
  'tumbler',
  'johnsonSu',
] as const;
export type Method = (typeof METHODS)[number];

export type Phase = 'active' | 'curing' | 'soilIntegration' | 'finished';

export type Status = 'ok' | 'attention' | 'problem';

export const SQUEEZE_LEVELS = ['dry', 'damp', 'wet'] as const;
export type SqueezeLevel = (typeof SQUEEZE_LEVELS)[number];

/** Both bounds are inclusive. */
export interface ValueRange {
  min: number;
  max: number;
}

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A calendar date with no time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

export interface Measurement {
  takenAt: Timestamp;
  value: number;
}
