import {
  getCountry,
  getNumberFormatSettings,
  getTemperatureUnit,
  uses24HourClock,
} from 'react-native-localize';
import type { DisplayFormat } from '../../domain/format/displayFormat';

export function getLocaleFormat(): DisplayFormat {
  // `usesMetricSystem` can be false in the UK, whose gallon is not the US one.
  const isUnitedStates = getCountry() === 'US';
  return {
    ...getNumberFormatSettings(),
    temperatureUnit: getTemperatureUnit() === 'fahrenheit' ? 'F' : 'C',
    unitSystem: isUnitedStates ? 'us' : 'metric',
    uses24HourClock: uses24HourClock(),
    isMonthFirst: isUnitedStates,
  };
}
