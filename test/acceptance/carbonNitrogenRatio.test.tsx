import { screen } from '@testing-library/react-native';
import {
  addCustomIngredient,
  renderNewRecipe,
} from '../helpers/actions/recipeActions';

describe('10 kg at C 40 %, N 0.8 % with 5 kg at C 40 %, N 2 %', () => {
  beforeEach(async () => {
    await renderNewRecipe();
    await addCustomIngredient({
      name: 'Bracken',
      carbon: '40',
      nitrogen: '0.8',
      amount: '10',
    });
    await addCustomIngredient({
      name: 'Spent hops',
      carbon: '40',
      nitrogen: '2',
      amount: '5',
    });
  });

  it('shows a ratio of 33', () => {
    expect(screen.getByText('33')).toBeOnTheScreen();
  });

  it('has the verdict Balanced', () => {
    expect(screen.getByText('Balanced')).toBeOnTheScreen();
  });
});
