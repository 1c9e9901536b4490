import { max } from 'd3-array';
import type { ProcessRecord } from '../../domain/processRecord/processRecord';
import type { ValueRange } from '../../types/compost';

const OPEN_BAND_MARGIN_C = 5;

/** The band of a rule with no upper limit ends above the highest temperature. */
export function getChartBand({ rule, days }: ProcessRecord): ValueRange {
  const rangeC = rule.temperatureRangeC;
  if (Number.isFinite(rangeC.max)) {
    return rangeC;
  }
  const highestC = max(days, (day) => day.temperatures?.highest.tempC) ?? 0;
  return {
    min: rangeC.min,
    max: Math.max(highestC, rangeC.min) + OPEN_BAND_MARGIN_C,
  };
}
