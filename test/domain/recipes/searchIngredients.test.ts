import { searchIngredients } from '../../../src/domain/recipes/searchIngredients';
import { ingredientBodySchema } from '../../../src/domain/records/recipeSchemas';
import { createItem } from '../../helpers/domain/recipeFixtures';

function listResults(query, customIngredients = []) {
  return searchIngredients(query, customIngredients).flatMap(
    ({ ingredients }) => ingredients,
  );
}

it('lists custom ingredients, then household materials, then farm materials', () => {
  expect(
    searchIngredients('', [createItem()]).map(({ title }) => title),
  ).toEqual([
    'Your own',
    'Kitchen',
    'Garden',
    'Paper and wood',
    'Manure',
    'Farm and trade',
  ]);
});

it.each([
  ['lawn', 'Grass clippings'],
  [' COFFEE ', 'Coffee grounds'],
  ['leaves, dry', 'Dry leaves'],
])('finds for "%s" only %s', (query, name) => {
  expect(listResults(query)).toMatchObject([{ name }]);
});

it('ignores diacritics', () => {
  expect(listResults('dreche', [createItem({ name: 'Drêche' })])).toHaveLength(
    1,
  );
});

it('has only presets that can be stored', () => {
  expect(
    listResults('').filter(
      (preset) => !ingredientBodySchema.safeParse(preset).success,
    ),
  ).toEqual([]);
});

it('has a distinct id for each of the 55 presets', () => {
  expect(
    new Set(listResults('').map(({ ingredientId }) => ingredientId)).size,
  ).toBe(55);
});
