import { extent } from 'd3-array';
import fc from 'fast-check';
import { downsampleMeasurements } from '../../../src/domain/log/downsampleMeasurements';

const BUCKET_COUNT = 10;
const PROPERTY_OPTIONS = { seed: 20270109 };

const measurementsArbitrary = fc
  .array(fc.integer({ min: -20, max: 90 }), { minLength: 50, maxLength: 500 })
  .map((values) =>
    values.map((value, index) => ({ takenAt: index ** 2, value })),
  );

const getExtremes = (measurements) =>
  extent(measurements, ({ value }) => value);

describe('downsampleMeasurements', () => {
  it('keeps the minimum and the maximum', () => {
    fc.assert(
      fc.property(measurementsArbitrary, (measurements) => {
        expect(
          getExtremes(downsampleMeasurements(measurements, BUCKET_COUNT)),
        ).toEqual(getExtremes(measurements));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns at most two points per bucket and both endpoints', () => {
    fc.assert(
      fc.property(measurementsArbitrary, (measurements) => {
        expect(
          downsampleMeasurements(measurements, BUCKET_COUNT).length,
        ).toBeLessThanOrEqual(BUCKET_COUNT * 2 + 2);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
