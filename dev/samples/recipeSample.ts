import type { VolumeMeasureId } from '../../src/data/volumeMeasures';
import { getPresetIngredient } from '../../src/domain/recipes/ingredient';
import type { RecipeFields } from '../../src/domain/recipes/recipeForm';
import type { RecipeItem } from '../../src/domain/records/recipeSchemas';
import type { RecipeStores } from '../../src/stores/recipes/createRecipeStores';

export function createPresetItem(
  presetId: string,
  massKg: number,
  volumeMeasure?: VolumeMeasureId,
): RecipeItem {
  return { ...getPresetIngredient(presetId), massKg, volumeMeasure };
}

export const RECIPE_SAMPLE: RecipeFields[] = [
  {
    name: 'Kitchen and cardboard',
    items: [
      createPresetItem('vegetableProduce', 10),
      createPresetItem('cardboard', 5),
    ],
  },
  {
    name: 'Mowing day',
    items: [
      createPresetItem('grassClippings', 45.9, 'wheelbarrow'),
      createPresetItem('chickenLitter', 10.26, 'bucket'),
      createPresetItem('straw', 3),
    ],
  },
  {
    name: 'Autumn mix',
    items: [
      createPresetItem('dampLeaves', 16),
      createPresetItem('grassClippings', 16),
      createPresetItem('foodScraps', 10),
      createPresetItem('straw', 2),
    ],
  },
];

export async function loadRecipeSample({
  recipes,
}: RecipeStores): Promise<void> {
  for (const recipe of RECIPE_SAMPLE) {
    await recipes.saveRecipe(recipe);
  }
}
