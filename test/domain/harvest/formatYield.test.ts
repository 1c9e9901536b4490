import { METRIC_FORMAT } from '../../../dev/fakes/createFakeServices';
import { formatYieldPerVolume } from '../../../src/domain/harvest/formatYield';

it.each([
  [0.4, '0.40'],
  [0.391, '0.39'],
  [0.004, '0.0040'],
  [2, '2.0'],
])(
  'formats %d kg/L with two significant digits as %s',
  (yieldPerLitre, expected) => {
    expect(formatYieldPerVolume(yieldPerLitre, 'kg', METRIC_FORMAT).value).toBe(
      expected,
    );
  },
);
