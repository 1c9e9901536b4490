import { PRESET_GROUPS } from '../../data/ingredientPresets';
import { convertPreset, findPreset, type Ingredient } from './ingredient';

export interface IngredientGroup {
  title: string;
  ingredients: Ingredient[];
}

const PRESET_INGREDIENT_GROUPS: IngredientGroup[] = PRESET_GROUPS.map(
  ({ title, presets }) => ({ title, ingredients: presets.map(convertPreset) }),
);

/** Removes case and diacritics. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns the ingredients that match every word of `query`, custom ones first. */
export function searchIngredients(
  query: string,
  customIngredients: Ingredient[],
): IngredientGroup[] {
  const terms = normalizeText(query).split(/[\s,]+/);

  function matchesQuery(ingredient: Ingredient, groupTitle: string): boolean {
    const keywords = findPreset(ingredient.ingredientId)?.keywords ?? '';
    const text = normalizeText(`${ingredient.name} ${keywords} ${groupTitle}`);
    return terms.every((term) => text.includes(term));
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
