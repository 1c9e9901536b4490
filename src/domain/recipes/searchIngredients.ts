import { PRESET_GROUPS } from '../../data/ingredientPresets';
import { createQueryMatcher } from '../../utils/textSearch';
import { convertPreset, findPreset, type Ingredient } from './ingredient';

export interface IngredientGroup {
  title: string;
  ingredients: Ingredient[];
}

const PRESET_INGREDIENT_GROUPS: IngredientGroup[] = PRESET_GROUPS.map(
  ({ title, presets }) => ({ title, ingredients: presets.map(convertPreset) }),
);

/** Returns the ingredients that match every word of `query`, custom ones first. */
export function searchIngredients(
  query: string,
  customIngredients: Ingredient[],
): IngredientGroup[] {
  const matchesText = createQueryMatcher(query);

  function matchesQuery(ingredient: Ingredient, groupTitle: string): boolean {
    const keywords = findPreset(ingredient.ingredientId)?.keywords ?? '';
    return matchesText(`${ingredient.name} ${keywords} ${groupTitle}`);
  }

  return [
    { title: 'Your own', ingredients: customIngredients },
    ...PRESET_INGREDIENT_GROUPS,
  ]
    .map(({ title, ingredients }) => ({
      title,
      ingredients: ingredients.filter((ingredient) =>
        matchesQuery(ingredient, title),
      ),
    }))
    .filter(({ ingredients }) => ingredients.length > 0);
}
