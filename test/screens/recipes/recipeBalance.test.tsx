import { screen } from '@testing-library/react-native';
import { createPresetItem } from '../../../dev/samples/recipeSample';
import {
  renderSavedRecipe,
  selectIngredient,
} from '../../helpers/actions/recipeActions';
import {
  pressButton,
  selectOption,
  setSwitch,
} from '../../helpers/actions/userActions';
import { createItem } from '../../helpers/domain/recipeFixtures';

async function renderBalance(items) {
  await renderSavedRecipe(items);
  await pressButton('Balance it for me');
}

it('states how much of an ingredient and how much water to add', async () => {
  await renderBalance([createPresetItem('chickenLitter', 10)]);
  expect(screen.getByText('Add 14.8 kg')).toBeOnTheScreen();
  expect(screen.getByText('Water it with 17.2 L')).toBeOnTheScreen();
});

it('brings the recipe to 30:1 and the chosen moisture', async () => {
  await renderBalance([createPresetItem('chickenLitter', 10)]);
  await selectOption('60%');
  await pressButton('Add to recipe');
  expect(screen.getByText('Save recipe')).toBeOnTheScreen();
  expect(screen.getByText('30')).toBeOnTheScreen();
  expect(screen.getByText('60%')).toBeOnTheScreen();
});

it('answers in buckets for a recipe that is measured in buckets', async () => {
  await renderBalance([createPresetItem('chickenLitter', 10, 'bucket')]);
  expect(screen.getByText('Add about 12.5 buckets')).toBeOnTheScreen();
});

it('states why a chosen ingredient cannot reach 30:1', async () => {
  await renderBalance([createPresetItem('grassClippings', 10)]);
  await pressButton('Dry leaves');
  await selectIngredient('Coffee grounds');
  expect(screen.getByText(/^The mix needs carbon/)).toBeOnTheScreen();
});

it('dries a mix that is above the moisture target on request', async () => {
  await renderBalance([createPresetItem('vegetableProduce', 10)]);
  await setSwitch(/^Dry it with/, true);
  await pressButton('Add to recipe');
  expect(screen.getByText('55%')).toBeOnTheScreen();
});

it('suggests no water when a moisture value is missing', async () => {
  await renderBalance([createItem()]);
  expect(screen.getByText('The moisture is unknown')).toBeOnTheScreen();
});
