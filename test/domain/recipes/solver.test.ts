import { range } from 'd3-array';
import { createPresetItem } from '../../../dev/samples/recipeSample';
import { getPresetIngredient } from '../../../src/domain/recipes/ingredient';
import {
  selectDefaultCandidate,
  solveForMoisture,
  solveForRatio,
} from '../../../src/domain/recipes/solver';
import { MAX_RECIPE_ITEM_COUNT } from '../../../src/domain/records/recipeSchemas';
import { createItem } from '../../helpers/domain/recipeFixtures';

const GRASS = createPresetItem('grassClippings', 10);
const STRAW = getPresetIngredient('straw');
const WATER = getPresetIngredient('water');

describe('solveForMoisture', () => {
  it('gives the published 6.8 kg of leaves for 10 kg of grass', () => {
    const grass = createItem({
      ingredientId: 'grass',
      massKg: 10,
      moisturePct: 77,
    });
    const leaves = createItem({ ingredientId: 'leaves', moisturePct: 35 });
    expect(solveForMoisture([grass], leaves, 60)).toMatchObject({
      addition: { massKg: expect.closeTo(6.8, 9) },
    });
  });

  it('cannot lower the moisture with water', () => {
    expect(solveForMoisture([GRASS], WATER, 60).status).toBe('unreachable');
  });

  it('reports a candidate without a moisture value', () => {
    expect(solveForMoisture([GRASS], createItem(), 60).status).toBe(
      'unknownMoisture',
    );
  });
});

describe('solveForRatio', () => {
  it.each(['foodScraps', 'horseManure', 'water'])(
    'cannot raise the ratio to 30 with %s',
    (presetId) => {
      expect(solveForRatio([GRASS], getPresetIngredient(presetId)).status).toBe(
        'unreachable',
      );
    },
  );

  it('suggests nothing for a mix that is shown as 30', () => {
    const items = [createItem({ carbonPct: 29.8, nitrogenPct: 1 })];
    expect(solveForRatio(items, STRAW).status).toBe('onTarget');
  });

  it('solves a mix without nitrogen', () => {
    const items = [createItem({ massKg: 10, carbonPct: 40, nitrogenPct: 0 })];
    const green = createItem({
      ingredientId: 'green',
      carbonPct: 40,
      nitrogenPct: 2,
    });
    expect(solveForRatio(items, green)).toMatchObject({
      addition: { massKg: 20 },
    });
  });

  it('rejects a mass above the limit', () => {
    const items = [createPresetItem('featherMeal', 900_000)];
    expect(solveForRatio(items, STRAW).status).toBe('exceedsMassLimit');
  });

  it('rejects a new item for a full recipe', () => {
    const items = range(MAX_RECIPE_ITEM_COUNT).map((index) =>
      createItem({ ingredientId: `custom${index}` }),
    );
    expect(solveForRatio(items, STRAW).status).toBe('exceedsItemLimit');
  });
});

describe('selectDefaultCandidate', () => {
  it('prefers the item that needs the least added mass', () => {
    const items = [
      GRASS,
      createPresetItem('dryLeaves', 0.1),
      createPresetItem('cardboard', 0.1),
    ];
    expect(selectDefaultCandidate(items).ingredientId).toBe('cardboard');
  });

  it('falls back to a green for a mix of browns', () => {
    expect(
      selectDefaultCandidate([createPresetItem('straw', 5)]).ingredientId,
    ).toBe('grassClippings');
  });
});
