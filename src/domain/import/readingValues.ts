import type { ImportedReading } from './csvTypes';

export function hasMeasurement({
  tempC,
  moisturePct,
}: ImportedReading): boolean {
  return tempC !== undefined || moisturePct !== undefined;
}

export function getEpochSecond({ takenAt }: ImportedReading): number {
  return Math.floor(takenAt / 1000);
}

/** Ignores the precision that a spreadsheet drops, and notes added to a value. */
export function getDuplicateKey(reading: ImportedReading): string {
  const { tempC = NaN, moisturePct = NaN, note } = reading;
  const second = getEpochSecond(reading);
  return hasMeasurement(reading)
    ? `${second}/${Math.round(tempC * 100)}/${Math.round(moisturePct * 100)}`
    : `${second}/${note}`;
}

/**
 * Takes each quantity from `reading` if it has it, and otherwise from `fallback`.
 * Every field is present, so that an upsert clears the undefined ones.
 */
export function mergeValues(
  reading: ImportedReading,
  fallback: Partial<ImportedReading> = {},
): ImportedReading {
  const { tempC, probeTempsC } =
    reading.tempC === undefined ? fallback : reading;
  const { moisturePct, squeezeLevel } =
    reading.moisturePct === undefined ? fallback : reading;
  const { takenAt, note = fallback.note } = reading;
  return { takenAt, tempC, probeTempsC, moisturePct, squeezeLevel, note };
}
