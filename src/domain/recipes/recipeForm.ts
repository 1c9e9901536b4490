import { z } from 'zod';
import { nameFieldSchema } from '../forms/fieldSchemas';
import type { FormDefinition } from '../forms/formDefinition';
import { type RecipeItem, recipeItemsSchema } from '../records/recipeSchemas';

export interface RecipeFields {
  name: string;
  items: RecipeItem[];
}

const recipeFormSchema = z.object({
  name: nameFieldSchema,
  items: recipeItemsSchema.min(1, 'Add at least one ingredient.'),
});

export function defineRecipeForm(
  stored?: RecipeFields,
): FormDefinition<RecipeFields, RecipeFields> {
  return {
    schema: recipeFormSchema,
    initialValues: { name: stored?.name ?? '', items: stored?.items ?? [] },
  };
}
