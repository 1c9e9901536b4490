import { screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import { createPresetItem } from '../../../dev/samples/recipeSample';
import { MAX_RECIPE_ITEM_COUNT } from '../../../src/domain/records/recipeSchemas';
import {
  addPresetIngredient,
  renderNewRecipe,
  renderSavedRecipe,
  submitAmount,
} from '../../helpers/actions/recipeActions';
import { fillField, pressButton } from '../../helpers/actions/userActions';
import {
  createItem,
  US_UNITS_FORMAT,
} from '../../helpers/domain/recipeFixtures';

const STRAW = createPresetItem('straw', 2);

describe('the computed values', () => {
  it('are 82 and 61 % for 10 kg of vegetable produce with 5 kg of cardboard', async () => {
    await renderNewRecipe();
    await addPresetIngredient('Vegetable produce', '10');
    await addPresetIngredient('Corrugated cardboard', '5');
    expect(screen.getByText('82')).toBeOnTheScreen();
    expect(screen.getByText('61%')).toBeOnTheScreen();
    expect(screen.getByText('15 kg')).toBeOnTheScreen();
    expect(screen.getByText('Too carbon-rich')).toBeOnTheScreen();
  });

  it('are updated by the stepper', async () => {
    await renderSavedRecipe([STRAW, createPresetItem('foodScraps', 10)]);
    await pressButton('More Straw');
    expect(screen.getByText('13 kg')).toBeOnTheScreen();
  });

  it('ask for a nitrogen source in place of a ratio when nitrogen is zero', async () => {
    await renderSavedRecipe([createItem({ nitrogenPct: 0 })]);
    expect(screen.getByText('Add a nitrogen source')).toBeOnTheScreen();
    expect(screen.queryByText(':1')).toBeNull();
  });

  it('show an unknown moisture if one ingredient has none', async () => {
    await renderSavedRecipe([STRAW, createItem()]);
    expect(screen.getByText('Unknown')).toBeOnTheScreen();
  });
});

describe('an amount', () => {
  it('is typed in pounds and stored in kilograms with US units', async () => {
    const { stores } = await renderNewRecipe({
      getLocaleFormat: () => US_UNITS_FORMAT,
    });
    await addPresetIngredient('Dry leaves', '10');
    await fillField('Recipe name', 'Leaves');
    await pressButton('Save recipe');
    expect(screen.getByText('1 ingredient · 10 lb')).toBeOnTheScreen();
    expect(stores.recipes.savedRecipes[0].items[0].massKg).toBeCloseTo(4.536);
  });

  it('by volume is marked as an estimate', async () => {
    await renderNewRecipe();
    await addPresetIngredient('Grass clippings', '3', '10 L buckets');
    expect(screen.getByText('3 buckets')).toBeOnTheScreen();
    expect(screen.getByText('≈5.4 kg')).toBeOnTheScreen();
    expect(
      screen.getByText('Amounts by volume are estimates'),
    ).toBeOnTheScreen();
  });

  it('of zero is refused beside the field', async () => {
    await renderSavedRecipe([STRAW]);
    await pressButton('Amount of Straw, 2 kg');
    await submitAmount('0');
    expect(screen.getByText(/^Enter an amount that weighs/)).toBeOnTheScreen();
  });

  it('replaces the earlier one when an ingredient is picked again', async () => {
    await renderSavedRecipe([STRAW]);
    await addPresetIngredient('Straw', '7');
    expect(screen.getByLabelText(/^Amount of Straw/)).toHaveTextContent('7 kg');
  });
});

describe('the items', () => {
  it('can be removed from the amount sheet', async () => {
    await renderSavedRecipe([STRAW]);
    await pressButton('Amount of Straw, 2 kg');
    await pressButton('Remove');
    expect(screen.getByText('No ingredients yet')).toBeOnTheScreen();
  });

  it('are limited, with a message that states the limit', async () => {
    await renderSavedRecipe(
      range(MAX_RECIPE_ITEM_COUNT).map((index) =>
        createItem({ ingredientId: `custom${index}` }),
      ),
    );
    await pressButton('Add ingredient');
    expect(screen.getByText(/holds up to 25 ingredients/)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('requires a name and an ingredient', async () => {
    await renderNewRecipe();
    await pressButton('Save recipe');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one ingredient.')).toBeOnTheScreen();
  });

  it('shows a storage failure and keeps the draft', async () => {
    const { stores } = await renderSavedRecipe([STRAW]);
    jest
      .spyOn(stores.writer, 'saveEdits')
      .mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('More Straw');
    await pressButton('Save recipe');
    expect(screen.getByText(/couldn’t save this/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount of Straw, 3 kg')).toBeOnTheScreen();
  });

  it('updates the same recipe after a visit to the picker', async () => {
    const { stores } = await renderSavedRecipe([STRAW]);
    await addPresetIngredient('Coffee grounds', '4');
    await pressButton('Save recipe');
    expect(stores.recipes.savedRecipes).toMatchObject([
      { items: [{ massKg: 2 }, { massKg: 4 }] },
    ]);
  });
});

it('asks before unsaved changes are discarded', async () => {
  await renderSavedRecipe([STRAW]);
  await pressButton('More Straw');
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
