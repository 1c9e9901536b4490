import { act, screen } from '@testing-library/react-native';
import { createPresetItem } from '../../../dev/samples/recipeSample';
import {
  addPresetIngredient,
  renderSavedRecipe,
} from '../../helpers/actions/recipeActions';
import {
  fillField,
  pressButton,
  pressControl,
  selectMenuItem,
} from '../../helpers/actions/userActions';
import { renderApp, renderProjectDetail } from '../../helpers/renderApp';

const RECIPE = { name: 'Autumn mix', items: [createPresetItem('straw', 2)] };
const SNAPSHOT = { ...RECIPE, recipeId: 'deleted' };

function renderAppWithRecipe() {
  return renderApp({ seedData: ({ recipes }) => recipes.saveRecipe(RECIPE) });
}

describe('the project form', () => {
  it('links a saved recipe', async () => {
    const { stores } = await renderAppWithRecipe();
    await pressButton('New batch');
    await fillField('Name', 'North bay');
    await pressButton('Recipe, Optional');
    await pressButton('Autumn mix');
    await pressButton('Save');
    expect(stores.projects.assessments[0].project.recipe).toEqual(
      stores.recipes.savedRecipes[0],
    );
  });

  it('links a recipe that is built from it, and keeps the typed name', async () => {
    const { stores } = await renderApp();
    await pressButton('New batch');
    await fillField('Name', 'North bay');
    await pressButton('Recipe, Optional');
    await pressButton('Build a new recipe');
    await fillField('Recipe name', 'Leaves');
    await addPresetIngredient('Dry leaves', '4');
    await pressButton('Save recipe');
    await pressButton('Save');
    expect(stores.projects.assessments[0].project).toMatchObject({
      name: 'North bay',
      recipe: { name: 'Leaves' },
    });
  });

  it('unlinks a recipe', async () => {
    const { stores, projectId } = await renderProjectDetail({
      recipe: SNAPSHOT,
    });
    await selectMenuItem('Edit batch');
    await pressButton('Recipe, Autumn mix');
    await pressButton('No recipe');
    await pressButton('Save');
    expect(stores.projects.getProject(projectId).recipe).toBeUndefined();
  });
});

it('starts a project from the builder with the unsaved changes', async () => {
  const { stores } = await renderSavedRecipe(RECIPE.items);
  await pressButton('More Straw');
  await pressButton('Start a batch');
  await pressButton('Save');
  expect(stores.projects.assessments[0].project).toMatchObject({
    name: 'Autumn mix',
    recipe: { items: [{ massKg: 3 }] },
  });
});

describe('a project’s copy', () => {
  it('is unchanged by a later edit of the recipe', async () => {
    const { stores } = await renderAppWithRecipe();
    const [recipe] = stores.recipes.savedRecipes;
    await pressControl('tab', 'Recipes');
    await pressButton('Start a batch from Autumn mix');
    await pressButton('Save');
    await act(() =>
      stores.recipes.saveRecipe(
        { name: 'Hay only', items: [createPresetItem('hay', 9)] },
        recipe,
      ),
    );
    await pressButton('Recipe, Autumn mix');
    expect(screen.getByText('Straw')).toBeOnTheScreen();
    expect(screen.getByText('80')).toBeOnTheScreen();
  });

  it('can be saved as a new recipe', async () => {
    const { stores } = await renderProjectDetail({ recipe: SNAPSHOT });
    await pressButton('Recipe, Autumn mix');
    await pressButton('Save as a new recipe');
    expect(stores.recipes.savedRecipes).toMatchObject([{ name: 'Autumn mix' }]);
  });
});
