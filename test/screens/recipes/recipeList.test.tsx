import { screen } from '@testing-library/react-native';
import { createPresetItem } from '../../../dev/samples/recipeSample';
import { renderSavedRecipe } from '../../helpers/actions/recipeActions';
import {
  fillField,
  pressButton,
  pressControl,
  selectMenuItem,
} from '../../helpers/actions/userActions';
import { renderApp } from '../../helpers/renderApp';

const ITEMS = [createPresetItem('straw', 2)];

it('leads from the empty list to the builder', async () => {
  await renderApp();
  await pressControl('tab', 'Recipes');
  await pressButton('Build your first recipe');
  expect(screen.getByText('No ingredients yet')).toBeOnTheScreen();
});

it('shows the new name of a renamed recipe', async () => {
  await renderSavedRecipe(ITEMS);
  await selectMenuItem('Rename');
  await fillField('Recipe name', 'Winter mix');
  await pressButton('Save recipe');
  expect(screen.getByRole('button', { name: 'Winter mix' })).toBeOnTheScreen();
});

it('applies unsaved changes to a duplicate and not to the original', async () => {
  await renderSavedRecipe(ITEMS);
  await pressButton('More Straw');
  await selectMenuItem('Duplicate');
  expect(
    screen.getByRole('button', { name: 'Autumn mix copy' }),
  ).toHaveTextContent(/3 kg/);
  expect(screen.getByRole('button', { name: 'Autumn mix' })).toHaveTextContent(
    /2 kg/,
  );
});

it('removes a recipe after its deletion is confirmed', async () => {
  await renderSavedRecipe(ITEMS);
  await selectMenuItem('Delete recipe');
  await pressButton('Delete');
  expect(screen.getByText('Build your first recipe')).toBeOnTheScreen();
});
