export type TemperatureUnit = 'C' | 'F';
export type UnitSystem = 'metric' | 'us';

/** The units and locale conventions used to show and parse values. */
export interface DisplayFormat {
  temperatureUnit: TemperatureUnit;
  unitSystem: UnitSystem;
  decimalSeparator: string;
  groupingSeparator: string;
  uses24HourClock: boolean;
  isMonthFirst: boolean;
}
