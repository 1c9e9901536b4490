import type { Page } from '@playwright/test';
import {
  createPresetItem,
  RECIPE_SAMPLE,
} from '../../dev/samples/recipeSample';
import { clickButton, clickOption } from '../helpers/browser/pageActions';
import { defineScene } from './defineScene';

const LONG_NAME =
  'The big spring windrow with everything from the lambing shed';

const EDGE_CASE_RECIPES = [
  {
    name: 'Charcoal trial',
    items: [
      {
        ingredientId: 'biochar',
        name: 'Biochar',
        massKg: 4,
        carbonPct: 70,
        nitrogenPct: 0,
      },
    ],
  },
  {
    name: LONG_NAME,
    items: [
      createPresetItem('beddedHeiferManure', 126_960, 'cubicMetre'),
      createPresetItem('hardwoodChips', 42_500),
      {
        ...createPresetItem('hay', 0.25),
        ingredientId: 'custom',
        name: LONG_NAME,
      },
    ],
  },
];

async function openRecipeList(
  page: Page,
  recipes = [...EDGE_CASE_RECIPES, ...RECIPE_SAMPLE],
) {
  for (const recipe of recipes) {
    await page.evaluate(
      (fields) => window.tilthPreview.stores.recipes.saveRecipe(fields),
      recipe,
    );
  }
  await page.getByRole('tab', { name: 'Recipes' }).click();
}

/** Defines a scene that starts in the builder of the recipe `recipeName`. */
function defineBuilderScene(
  name: string,
  recipeName: string,
  prepareScene?: (page: Page) => Promise<unknown>,
) {
  defineScene(name, undefined, async (page) => {
    await openRecipeList(page);
    await page.getByText(recipeName, { exact: true }).click();
    await prepareScene?.(page);
  });
}

function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function submitIngredientForm(page: Page, moisture: string) {
  await clickButton(page, 'Add ingredient');
  await clickButton(page, 'Create your own');
  await fillField(page, 'Name', 'Spent hops');
  await fillField(page, 'Carbon', '46');
  await fillField(page, 'Nitrogen', '3.2');
  await fillField(page, 'Moisture', moisture);
  await clickButton(page, 'Save');
}

defineScene('recipe-list-empty', undefined, (page) => openRecipeList(page, []));

defineScene('recipe-list', undefined, (page) => openRecipeList(page));

defineScene('recipe-builder-new', undefined, async (page) => {
  await openRecipeList(page, []);
  await clickButton(page, 'New recipe');
});

defineScene('recipe-builder-errors', undefined, async (page) => {
  await openRecipeList(page, []);
  await clickButton(page, 'New recipe');
  await clickButton(page, 'Save recipe');
});

defineBuilderScene('recipe-builder', 'Autumn mix');
defineBuilderScene('recipe-builder-volumes', 'Mowing day');
defineBuilderScene('recipe-builder-no-nitrogen', 'Charcoal trial');
defineBuilderScene('recipe-builder-long-name', LONG_NAME);

defineBuilderScene('recipe-builder-menu', 'Autumn mix', (page) =>
  clickButton(page, 'More actions'),
);

defineBuilderScene('recipe-amount', 'Mowing day', (page) =>
  clickButton(page, /^Amount of Grass/),
);

defineBuilderScene('recipe-picker', 'Autumn mix', (page) =>
  submitIngredientForm(page, ''),
);

defineBuilderScene('recipe-picker-no-results', 'Autumn mix', async (page) => {
  await clickButton(page, 'Add ingredient');
  await page.getByLabel('Search').fill('Bracken');
});

defineBuilderScene('recipe-ingredient-basis', 'Autumn mix', (page) =>
  submitIngredientForm(page, '75'),
);

defineBuilderScene('recipe-ingredient-edit', 'Autumn mix', async (page) => {
  await submitIngredientForm(page, '');
  await clickButton(page, 'Dismiss');
  await clickButton(page, 'Edit Spent hops');
});

defineBuilderScene('recipe-balance', 'Mowing day', async (page) => {
  await clickButton(page, 'Balance it for me');
  await clickOption(page, '60%');
});

defineBuilderScene('recipe-balance-too-wet', 'Kitchen and cardboard', (page) =>
  clickButton(page, 'Balance it for me'),
);

defineBuilderScene(
  'recipe-balance-unreachable',
  'Charcoal trial',
  async (page) => {
    await clickButton(page, 'Balance it for me');
    await clickButton(page, /^Grass clippings/);
    await clickButton(page, /^Dry leaves/);
  },
);

defineBuilderScene('recipe-balance-drying', 'Mowing day', async (page) => {
  await clickButton(page, 'Balance it for me');
  await clickOption(page, '50%');
  await page.getByRole('switch').click();
});

defineScene('recipe-link-menu', undefined, async (page) => {
  await openRecipeList(page);
  await clickButton(page, 'Start a batch from Autumn mix');
  await clickButton(page, 'Recipe, Autumn mix');
});

defineBuilderScene('recipe-project-copy', 'Mowing day', async (page) => {
  await clickButton(page, 'Start a batch');
  await clickButton(page, 'Save');
  await page.getByText('Batch started').waitFor();
  await clickButton(page, 'Dismiss');
  await clickButton(page, 'Recipe, Mowing day');
});
