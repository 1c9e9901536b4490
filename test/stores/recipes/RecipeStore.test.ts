import { defineRecipeForm } from '../../../src/domain/recipes/recipeForm';
import { createItem } from '../../helpers/domain/recipeFixtures';
import { openStores } from '../../helpers/openStores';

const HOPS = {
  name: 'Spent hops',
  carbonPct: 40,
  nitrogenPct: 2,
  densityKgM3: 400,
};

/** Stores a recipe with two buckets of a custom ingredient. */
async function openStoresWithRecipe() {
  const { stores, services } = await openStores();
  const { recipes } = stores;
  await recipes.saveIngredient(HOPS);
  const [ingredient] = recipes.customIngredients;
  const recipe = await recipes.saveRecipe({
    name: 'Brewery mix',
    items: [{ ...ingredient, massKg: 8, volumeMeasure: 'bucket' }],
  });
  return { recipes, services, recipe, ingredientId: ingredient.ingredientId };
}

describe('editing a custom ingredient', () => {
  it('changes the recipes that use it', async () => {
    const { recipes, ingredientId } = await openStoresWithRecipe();
    await recipes.saveIngredient({ ...HOPS, nitrogenPct: 1 }, ingredientId);
    expect(recipes.savedRecipes[0].items).toMatchObject([{ nitrogenPct: 1 }]);
  });

  it('keeps the entered volume when the density changes', async () => {
    const { recipes, ingredientId } = await openStoresWithRecipe();
    await recipes.saveIngredient({ ...HOPS, densityKgM3: 600 }, ingredientId);
    expect(recipes.savedRecipes[0].items).toMatchObject([
      { massKg: 12, volumeMeasure: 'bucket' },
    ]);
  });

  it('keeps the mass when the density is cleared', async () => {
    const { recipes, ingredientId } = await openStoresWithRecipe();
    const body = { ...HOPS, densityKgM3: undefined };
    await recipes.saveIngredient(body, ingredientId);
    expect(recipes.savedRecipes[0].items).toEqual([
      { ...body, ingredientId, massKg: 8 },
    ]);
  });
});

it('keeps the last values of a deleted ingredient across a restart', async () => {
  const { recipes, services, ingredientId } = await openStoresWithRecipe();
  await recipes.saveIngredient({ ...HOPS, nitrogenPct: 1 }, ingredientId);
  await recipes.deleteIngredient(recipes.customIngredients[0]);
  const { stores } = await openStores({ storage: services.storage });
  expect(stores.recipes.savedRecipes[0].items).toMatchObject([
    { name: 'Spent hops', nitrogenPct: 1, massKg: 8 },
  ]);
});

it('does not rewrite a recipe that is saved unchanged', async () => {
  const { services } = await openStoresWithRecipe();
  const { recipes, catalog } = (await openStores({ storage: services.storage }))
    .stores;
  const [{ id, updatedAt }] = catalog.listEntities('recipe');
  const { schema, initialValues } = defineRecipeForm(recipes.findRecipe(id));
  await recipes.saveRecipe(schema.parse(initialValues), recipes.findRecipe(id));
  expect(catalog.findEntity('recipe', id).updatedAt).toBe(updatedAt);
});

describe('an edit that arrives while a form is open', () => {
  it('is returned by the save of an untouched recipe', async () => {
    const { recipes, recipe } = await openStoresWithRecipe();
    await recipes.saveRecipe({ ...recipe, name: 'Mix v2' }, recipe);
    const savedRecipe = await recipes.saveRecipe(recipe, recipe);
    expect([savedRecipe, ...recipes.savedRecipes]).toMatchObject([
      { name: 'Mix v2' },
      { name: 'Mix v2' },
    ]);
  });

  it('keeps its amounts when the recipe is renamed', async () => {
    const { recipes, recipe } = await openStoresWithRecipe();
    const items = [{ ...recipe.items[0], massKg: 99 }];
    await recipes.saveRecipe({ ...recipe, items }, recipe);
    await recipes.saveRecipe({ ...recipe, name: 'Mix v2' }, recipe);
    expect(recipes.savedRecipes).toMatchObject([{ name: 'Mix v2', items }]);
  });

  it('keeps its percentages when the ingredient is renamed', async () => {
    const { recipes, ingredientId } = await openStoresWithRecipe();
    await recipes.saveIngredient({ ...HOPS, nitrogenPct: 1 }, ingredientId);
    await recipes.saveIngredient({ ...HOPS, name: 'Hops' }, ingredientId, HOPS);
    expect(recipes.customIngredients).toMatchObject([
      { name: 'Hops', nitrogenPct: 1 },
    ]);
  });
});

it('saves the draft of a deleted recipe as a new recipe', async () => {
  const { recipes, recipe } = await openStoresWithRecipe();
  await recipes.deleteRecipe(recipe.recipeId);
  await recipes.saveRecipe(recipe, recipe);
  expect(recipes.savedRecipes).toMatchObject([{ name: 'Brewery mix' }]);
});

describe('duplicateRecipe', () => {
  it('numbers the second copy', async () => {
    const { recipes, recipe } = await openStoresWithRecipe();
    await recipes.duplicateRecipe(recipe);
    expect((await recipes.duplicateRecipe(recipe)).name).toBe(
      'Brewery mix copy 2',
    );
  });

  it('keeps the name within 60 characters', async () => {
    const { recipes } = (await openStores()).stores;
    const recipe = await recipes.saveRecipe({
      name: '🍂'.repeat(60),
      items: [createItem()],
    });
    expect((await recipes.duplicateRecipe(recipe)).name).toBe(
      `${'🍂'.repeat(55)} copy`,
    );
  });
});
