import { METRIC_FORMAT } from '../../../dev/fakes/createFakeServices';
import {
  formatAmount,
  stepAmount,
} from '../../../src/domain/recipes/itemAmounts';
import {
  createItem,
  US_UNITS_FORMAT,
} from '../../helpers/domain/recipeFixtures';

describe('formatAmount', () => {
  it.each([
    [5, 'bucket', '1 bucket'],
    [7.5, 'bucket', '1.5 buckets'],
    [20, 'cubicMetre', '0.04 m³'],
    [0.004, undefined, '0.004 kg'],
  ])(
    'shows %d kg in the measure %s as "%s"',
    (massKg, volumeMeasure, expectedText) => {
      expect(
        formatAmount(
          createItem({ massKg, volumeMeasure, densityKgM3: 500 }),
          METRIC_FORMAT,
        ),
      ).toBe(expectedText);
    },
  );
});

describe('stepAmount', () => {
  it.each([
    [18, 1, 19],
    [4.2, 1, 5],
    [4.2, -1, 4],
    [1, -1, 0.75],
    [100, -1, 99],
    [100, 1, 110],
    [0.25, -1, undefined],
    [1_000_000, 1, undefined],
  ])(
    'moves %d kg in direction %d to %s',
    (massKg, direction, expectedMassKg) => {
      expect(
        stepAmount(createItem({ massKg }), direction, METRIC_FORMAT)?.massKg,
      ).toBe(expectedMassKg);
    },
  );

  it('steps in the displayed unit', () => {
    const item = stepAmount(createItem({ massKg: 10 }), 1, US_UNITS_FORMAT);
    expect(formatAmount(item, US_UNITS_FORMAT)).toBe('23 lb');
  });
});
