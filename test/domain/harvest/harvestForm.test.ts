import { METRIC_FORMAT } from '../../../dev/fakes/createFakeServices';
import { formatYield } from '../../../src/domain/harvest/formatYield';
import { defineHarvestForm } from '../../../src/domain/harvest/harvestForm';
import {
  assessOnDay,
  createReading,
  getDayTime,
} from '../../helpers/domain/assessment';

const US_FORMAT = { ...METRIC_FORMAT, unitSystem: 'us' };

function parseForm(values: object, format = METRIC_FORMAT) {
  const state = assessOnDay(50, {
    entries: [createReading(40, { tempC: 30 })],
  });
  const { schema, initialValues } = defineHarvestForm(
    {
      startedAt: state.project.startedAt,
      format,
      getCurrentTime: () => getDayTime(50),
    },
    state,
  );
  return schema.safeParse({
    ...initialValues,
    yieldAmount: '20',
    rating: 4,
    ...values,
  });
}

it.each([
  [{ yieldAmount: '' }, /^Enter how much/],
  [{ yieldAmount: '0' }, /^Enter a yield above 0/],
  [{ yieldAmount: '-3' }, /^Enter a yield above 0/],
  [{ yieldAmount: '10000001' }, /up to 10,000,000/],
  [{ yieldAmount: 'lots' }, /^Enter a number/],
  [{ yieldAmount: '1,200' }, /^That could mean two numbers/],
  [{ rating: null }, /^Choose from 1 to 5 stars/],
  [{ harvestedAt: getDayTime(39) }, /before the last thing you logged/],
  [{ harvestedAt: getDayTime(51) }, /in the future/],
])('rejects %j', (values, expectedMessage) => {
  expect(parseForm(values).error.issues[0].message).toMatch(expectedMessage);
});

it('accepts a harvest backdated to the last entry', () => {
  const harvestedAt = getDayTime(40);

  expect(parseForm({ harvestedAt }).data).toMatchObject({ harvestedAt });
});

it.each([
  ['kg', 9.0718474],
  ['L', 75.70823568],
])('stores 20 US units as unrounded %s', (yieldUnit, expectedAmount) => {
  expect(parseForm({ yieldUnit }, US_FORMAT).data.yieldAmount).toBeCloseTo(
    expectedAmount,
    8,
  );
});

it.each([
  ['0.04', '0.04 lb'],
  ['2,25', '2.25 lb'],
  ['44.5', '44.5 lb'],
  ['1240', '1,240 lb'],
])('shows a yield typed as %s as %s', (yieldAmount, expectedText) => {
  const { data } = parseForm({ yieldAmount }, US_FORMAT);

  expect(formatYield(data, US_FORMAT)).toBe(expectedText);
});
