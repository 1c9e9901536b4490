import type { ValueRange } from '../../types/compost';
import type { DisplayFormat } from '../format/displayFormat';
import {
  formatTemperatureValue,
  roundNumber,
} from '../format/formatQuantities';
import { TEMPERATURE_UNITS } from '../format/units';
import { isInRange } from '../ranges';
import type { DayStatus } from './processDays';

export const DAY_STATUS_LABELS: Record<DayStatus, string> = {
  inRange: 'In range',
  below: 'Below range',
  above: 'Above range',
  belowAndAbove: 'Below and above',
  missing: 'No temperature',
};

/** Adds decimals where rounding would cross a limit of `rangeC`, as for 54.96. */
export function formatRecordedTemperature(
  tempC: number,
  rangeC: ValueRange,
  format: DisplayFormat,
): string {
  const unit = TEMPERATURE_UNITS[format.temperatureUnit];
  const preservesStatus = (decimalCount: number): boolean => {
    const rounded = roundNumber(unit.convertToDisplay(tempC), decimalCount);
    return (
      isInRange(unit.convertToStored(rounded), rangeC) ===
      isInRange(tempC, rangeC)
    );
  };
  // 170 °F rounds upwards in °C at any precision, so it is shown as the limit is.
  const decimalCount = [1, 2, 3].find(preservesStatus) ?? 2;
  return formatTemperatureValue(tempC, format, decimalCount) + unit.symbol;
}
