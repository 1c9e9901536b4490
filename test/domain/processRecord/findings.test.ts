import { range } from 'd3-array';
import dayjs from 'dayjs';
import { METRIC_FORMAT } from '../../../dev/fakes/createFakeServices';
import { listFindings } from '../../../src/domain/processRecord/findings';
import {
  buildRecord,
  createDailyLog,
  createRecipe,
} from '../../helpers/domain/processRecord';

function getFinding(title: string, entries, options = {}) {
  return listFindings(buildRecord(entries, options), METRIC_FORMAT, (date) =>
    dayjs(date).format('D MMMM'),
  ).find((finding) => finding.title === title);
}

describe.each([
  ['usda', 'turned', 15, 'Qualifying days'],
  ['fda', 'turned', 15, 'Qualifying days'],
  ['epa', 'turned', 15, 'Qualifying days'],
  ['usda', 'static', 3, 'Qualifying days'],
  ['fda', 'static', 3, 'Longest run'],
  ['epa', 'static', 3, 'Qualifying days'],
])('the %s %s rule', (standard, system, minDayCount, title) => {
  function compareDayCount(dayCount: number) {
    const entries = createDailyLog(Array(dayCount).fill(60));
    return getFinding(title, entries, { standard, system }).comparison;
  }

  it(`is reached at ${minDayCount} days`, () => {
    expect(compareDayCount(minDayCount).isReached).toBe(true);
  });

  it('reports the shortfall one day earlier', () => {
    expect(compareDayCount(minDayCount - 1)).toEqual({
      isReached: false,
      label: `1 short of ${minDayCount}`,
    });
  });
});

describe.each(['usda', 'fda', 'epa'])('%s', (standard) => {
  it.each([
    [4, false],
    [5, true],
  ])('compares %d turns with the turned rule', (turnCount, expected) => {
    const entries = createDailyLog(Array(15).fill(60), range(turnCount));
    expect(
      getFinding('Turns', entries, { standard }).comparison.isReached,
    ).toBe(expected);
  });

  it('requires no turns of a static pile', () => {
    expect(
      getFinding('Turns', createDailyLog([60]), { standard, system: 'static' })
        .comparison,
    ).toBeUndefined();
  });
});

it('does not add separate runs for the FDA static rule', () => {
  const entries = createDailyLog([60, 60, null, 60, 60]);
  expect(
    getFinding('Longest run', entries, { standard: 'fda', system: 'static' })
      .comparison.isReached,
  ).toBe(false);
});

it('states that the qualifying days were interrupted', () => {
  expect(
    getFinding('Qualifying days', createDailyLog([60, 50, 60])).detail,
  ).toBe('1 March to 3 March, not all in a row.');
});

it('lists four gaps and counts the rest', () => {
  const entries = createDailyLog(range(13).map((day) => (day % 2 ? null : 60)));
  expect(getFinding('Gaps', entries).detail).toBe(
    'No temperature: 2 March; 4 March; 6 March; 8 March; and 2 more gaps.',
  );
});

it.each([
  [24.6, false],
  [25, true],
  [40, true],
  [40.4, false],
])('compares a starting ratio of %d with the USDA range', (ratio, expected) => {
  expect(
    getFinding('Starting C:N', [], { recipe: createRecipe(ratio) }),
  ).toMatchObject({
    value: `${ratio}:1`,
    comparison: { isReached: expected },
  });
});

it.each(['fda', 'epa'])('sets no starting ratio for %s', (standard) => {
  expect(
    getFinding('Starting C:N', [], { standard, recipe: createRecipe(60) })
      .comparison,
  ).toBeUndefined();
});

it('reports the ratio as not recorded without a recipe', () => {
  expect(getFinding('Starting C:N', []).value).toBe('Not recorded');
});
