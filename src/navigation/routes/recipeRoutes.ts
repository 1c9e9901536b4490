import { IngredientFormScreen } from '../../screens/IngredientForm/IngredientFormScreen';
import { IngredientPickerScreen } from '../../screens/IngredientPicker/IngredientPickerScreen';
import { ProjectRecipeScreen } from '../../screens/ProjectRecipe/ProjectRecipeScreen';
import { RecipeAmountScreen } from '../../screens/RecipeAmount/RecipeAmountScreen';
import { RecipeBalanceScreen } from '../../screens/RecipeBalance/RecipeBalanceScreen';
import { RecipeBuilderScreen } from '../../screens/RecipeBuilder/RecipeBuilderScreen';
import { RecipeListScreen } from '../../screens/RecipeList/RecipeListScreen';
import { FORM_OPTIONS, SHEET_OPTIONS, TAB_OPTIONS } from '../screenOptions';

export const recipeRoutes = {
  RecipeList: { screen: RecipeListScreen, options: TAB_OPTIONS },
  RecipeBuilder: { screen: RecipeBuilderScreen },
  RecipeAmount: { screen: RecipeAmountScreen, options: SHEET_OPTIONS },
  RecipeBalance: { screen: RecipeBalanceScreen, options: FORM_OPTIONS },
  IngredientPicker: { screen: IngredientPickerScreen },
  IngredientForm: { screen: IngredientFormScreen, options: FORM_OPTIONS },
  ProjectRecipe: { screen: ProjectRecipeScreen },
};
