import type { CoreStores } from '../createCoreStores';
import { RecipeStore } from './RecipeStore';

export interface RecipeStores {
  recipes: RecipeStore;
}

export function createRecipeStores({
  catalog,
  writer,
  services,
}: CoreStores): RecipeStores {
  return { recipes: new RecipeStore(catalog, writer, services.clock) };
}
