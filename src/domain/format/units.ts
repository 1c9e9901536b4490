import { VOLUME_MEASURES } from '../../data/volumeMeasures';
import type { TemperatureUnit, UnitSystem } from './displayFormat';

/** Converts between a stored metric value and the unit that the user sees. */
export interface DisplayUnit {
  symbol: string;
  convertToDisplay(storedValue: number): number;
  convertToStored(displayValue: number): number;
}

export function createScaledUnit(
  symbol: string,
  storedUnitsPerUnit = 1,
): DisplayUnit {
  return {
    symbol,
    convertToDisplay: (storedValue) => storedValue / storedUnitsPerUnit,
    convertToStored: (displayValue) => displayValue * storedUnitsPerUnit,
  };
}

export const PERCENT_UNIT = createScaledUnit('%');

export const TEMPERATURE_UNITS: Record<TemperatureUnit, DisplayUnit> = {
  C: createScaledUnit('°C'),
  F: {
    symbol: '°F',
    convertToDisplay: (tempC) => (tempC * 9) / 5 + 32,
    convertToStored: (tempF) => ((tempF - 32) * 5) / 9,
  },
};

export const MASS_UNITS: Record<UnitSystem, DisplayUnit> = {
  metric: createScaledUnit('kg'),
  us: createScaledUnit('lb', 0.45359237),
};

export const VOLUME_UNITS: Record<UnitSystem, DisplayUnit> = {
  metric: createScaledUnit('L'),
  us: createScaledUnit('gal', VOLUME_MEASURES.usGallon.volumeL),
};

export const RAINFALL_UNITS: Record<UnitSystem, DisplayUnit> = {
  metric: createScaledUnit('mm'),
  us: createScaledUnit('in', 25.4),
};
