import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import type { RecipeItem } from '../../../src/domain/records/recipeSchemas';
import { renderApp } from '../renderApp';
import {
  fillField,
  pressButton,
  pressControl,
  selectOption,
} from './userActions';

export async function renderNewRecipe(services?: Partial<FakeServices>) {
  const app = await renderApp({ services });
  await pressControl('tab', 'Recipes');
  await pressButton('New recipe');
  return app;
}

/** Stores a recipe named "Autumn mix", and opens it in the builder. */
export async function renderSavedRecipe(items: RecipeItem[]) {
  const app = await renderApp({
    seedData: ({ recipes }) =>
      recipes.saveRecipe({ name: 'Autumn mix', items }),
  });
  await pressControl('tab', 'Recipes');
  await pressButton('Autumn mix');
  return app;
}

/** Starts at the ingredient picker. */
export async function selectIngredient(name: string) {
  await fillField('Search', name);
  await pressButton(name);
}

/** Starts at the amount sheet and ends at the builder. */
export async function submitAmount(amount: string, measure?: string) {
  if (measure) {
    await selectOption(measure);
  }
  await fillField('Amount', amount);
  await pressButton(/^(Add to recipe|Update)$/);
}

/** Starts and ends at the builder. */
export async function addPresetIngredient(
  name: string,
  amount: string,
  measure?: string,
) {
  await pressButton('Add ingredient');
  await selectIngredient(name);
  await submitAmount(amount, measure);
}

/** Starts at the builder and ends at the filled, unsaved ingredient form. */
export async function fillIngredientForm({
  name = 'Spent hops',
  carbon = '40',
  nitrogen = '2',
  moisture = '',
} = {}) {
  await pressButton('Add ingredient');
  await pressButton('Create your own');
  await fillField('Name', name);
  await fillField('Carbon', carbon);
  await fillField('Nitrogen', nitrogen);
  await fillField('Moisture', moisture);
}

/** Starts and ends at the builder. */
export async function addCustomIngredient({
  name = 'Spent hops',
  carbon = '40',
  nitrogen = '2',
  amount = '10',
} = {}) {
  await fillIngredientForm({ name, carbon, nitrogen });
  await pressButton('Save');
  await selectIngredient(name);
  await submitAmount(amount);
}
