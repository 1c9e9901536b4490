import fc from 'fast-check';
import { METRIC_FORMAT } from '../../../dev/fakes/createFakeServices';
import {
  formatNumber,
  formatTemperatureValue,
  localizeTemperatures,
} from '../../../src/domain/format/formatQuantities';
import {
  MASS_UNITS,
  RAINFALL_UNITS,
  TEMPERATURE_UNITS,
  VOLUME_UNITS,
} from '../../../src/domain/format/units';

const FAHRENHEIT_FORMAT = { ...METRIC_FORMAT, temperatureUnit: 'F' };
const PROPERTY_OPTIONS = { seed: 20270109 };

describe('units', () => {
  it.each([
    TEMPERATURE_UNITS.F,
    MASS_UNITS.us,
    VOLUME_UNITS.us,
    RAINFALL_UNITS.us,
  ])('round-trips a stored value through $symbol', (unit) => {
    fc.assert(
      fc.property(fc.double({ min: -1000, max: 1e6, noNaN: true }), (value) => {
        expect(unit.convertToStored(unit.convertToDisplay(value))).toBeCloseTo(
          value,
          6,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('shows a temperature typed in Fahrenheit as it was typed', () => {
    fc.assert(
      fc.property(fc.nat(1940), (tenths) => {
        const tempC = TEMPERATURE_UNITS.F.convertToStored(tenths / 10);
        expect(formatTemperatureValue(tempC, FAHRENHEIT_FORMAT)).toBe(
          String(tenths / 10),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('converts the temperatures and ranges in bundled text', () => {
    expect(localizeTemperatures('55–65°C, never 70°C', FAHRENHEIT_FORMAT)).toBe(
      '131–149°F, never 158°F',
    );
  });
});

describe('formatNumber', () => {
  it('uses the separators of the locale', () => {
    const format = {
      ...METRIC_FORMAT,
      decimalSeparator: ',',
      groupingSeparator: '.',
    };
    expect(formatNumber(1240.5, format, 1)).toBe('1.240,5');
  });

  it.each([
    [-240, '−240'],
    [-1240, '−1,240'],
  ])('formats %d as %s', (value, expected) => {
    expect(formatNumber(value, METRIC_FORMAT)).toBe(expected);
  });

  it('omits the sign of a value that rounds to zero', () => {
    expect(formatNumber(-0.2, METRIC_FORMAT)).toBe('0');
  });
});
