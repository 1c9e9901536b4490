import { createPresetItem } from '../../../dev/samples/recipeSample';
import { analyzeMix } from '../../../src/domain/recipes/analyzeMix';
import { createItem } from '../../helpers/domain/recipeFixtures';

it.each([
  [19.4, 19, 'nitrogenRich'],
  [19.6, 19.6, 'nitrogenRich'],
  [19.96, 20, 'balanced'],
  [20, 20, 'balanced'],
  [34.6, 35, 'balanced'],
  [35.04, 35, 'balanced'],
  [35.4, 35.4, 'carbonRich'],
  [35.6, 36, 'carbonRich'],
])(
  'shows a ratio of %d as %d with the verdict %s',
  (carbonPct, ratio, verdict) => {
    expect(
      analyzeMix([createItem({ carbonPct, nitrogenPct: 1 })]),
    ).toMatchObject({ ratio, verdict });
  },
);

it('has no ratio without nitrogen', () => {
  expect(analyzeMix([createItem({ nitrogenPct: 0 })])).toMatchObject({
    ratio: undefined,
    verdict: 'noNitrogen',
  });
});

it('does not count litres of water as an estimate', () => {
  expect(analyzeMix([createPresetItem('water', 5, 'litre')]).isEstimate).toBe(
    false,
  );
});

it('weights the moisture by mass', () => {
  const items = [
    createItem({ massKg: 30, moisturePct: 80 }),
    createItem({ massKg: 10, moisturePct: 0 }),
  ];
  expect(analyzeMix(items).moisturePct).toBe(60);
});
