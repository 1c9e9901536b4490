import { screen } from '@testing-library/react-native';
import {
  addCustomIngredient,
  fillIngredientForm,
  renderNewRecipe,
} from '../../helpers/actions/recipeActions';
import {
  fillField,
  pressButton,
  selectOption,
} from '../../helpers/actions/userActions';

it('takes its name from a search without results', async () => {
  await renderNewRecipe();
  await pressButton('Add ingredient');
  await fillField('Search', 'Bracken');
  await pressButton('Create your own');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bracken');
});

describe('with a moisture value', () => {
  it('is not saved until a basis is chosen', async () => {
    await renderNewRecipe();
    await fillIngredientForm({ moisture: '75' });
    await pressButton('Save');
    expect(screen.getByText(/^Choose what your carbon/)).toBeOnTheScreen();
  });

  it('is stored as weighed when entered as dry matter', async () => {
    const { stores } = await renderNewRecipe();
    await fillIngredientForm({ carbon: '40', nitrogen: '2', moisture: '75' });
    await selectOption('Dry matter');
    await pressButton('Save');
    expect(stores.recipes.customIngredients).toMatchObject([
      { carbonPct: 10, nitrogenPct: 0.5 },
    ]);
  });
});

describe('edited while a draft uses it', () => {
  beforeEach(async () => {
    await renderNewRecipe();
    await addCustomIngredient({
      name: 'Spent hops',
      carbon: '40',
      nitrogen: '2',
    });
    await pressButton('Add ingredient');
    await pressButton('Edit Spent hops');
    await fillField('Nitrogen', '1');
    await pressButton('Save');
  });

  it('changes the ratio of the draft', async () => {
    await pressButton('Back');
    expect(screen.getByText('40')).toBeOnTheScreen();
  });

  describe('and then deleted', () => {
    beforeEach(async () => {
      await pressButton('Edit Spent hops');
      await pressButton('Delete ingredient');
      await pressButton('Delete');
    });

    it('is removed from the picker', () => {
      expect(screen.queryByText('Spent hops')).toBeNull();
    });

    it('keeps its last values in the draft', async () => {
      await pressButton('Back');

      expect(screen.getByText('Brown · 40:1')).toBeOnTheScreen();
    });
  });
});
