import { METRIC_FORMAT } from '../../../dev/fakes/createFakeServices';
import type { RecipeItem } from '../../../src/domain/records/recipeSchemas';

export const US_UNITS_FORMAT = { ...METRIC_FORMAT, unitSystem: 'us' } as const;

export function createItem(fields: Partial<RecipeItem> = {}): RecipeItem {
  return {
    ingredientId: 'custom',
    name: 'Spent hops',
    massKg: 10,
    carbonPct: 40,
    nitrogenPct: 2,
    ...fields,
  };
}
