import { z } from 'zod';
import { VOLUME_MEASURE_IDS } from '../../data/volumeMeasures';
import { PERCENTAGE_LIMITS } from '../limits';
import { createRangeSchema, timestampSchema } from './valueSchemas';

/** Keeps a project with a recipe and a full note under the 32 KB sync limit. */
export const MAX_RECIPE_ITEM_COUNT = 25;

/** All percentages refer to the mass as weighed, not to dry matter. */
const ingredientValuesSchema = z.object({
  name: z.string().min(1),
  carbonPct: createRangeSchema(PERCENTAGE_LIMITS),
  nitrogenPct: createRangeSchema(PERCENTAGE_LIMITS),
  moisturePct: createRangeSchema(PERCENTAGE_LIMITS).optional(),
  /** Bulk density. Without it, an amount cannot be entered by volume. */
  densityKgM3: z.number().positive().optional(),
});

export const basisSchema = z.enum(['dryMatter', 'asWeighed']);

export const ingredientBodySchema = ingredientValuesSchema.extend({
  /** The basis that the form shows. It does not affect the stored values. */
  enteredBasis: basisSchema.optional(),
});

/** Includes the ingredient's values, so that it outlives the ingredient. */
const recipeItemSchema = ingredientValuesSchema.extend({
  ingredientId: z.string(),
  massKg: z.number().positive(),
  /** Present if `massKg` was estimated from a volume in this measure. */
  volumeMeasure: z.enum(VOLUME_MEASURE_IDS).optional(),
});

export const recipeItemsSchema = z
  .array(recipeItemSchema)
  .max(MAX_RECIPE_ITEM_COUNT);

export const recipeBodySchema = z.object({
  name: z.string().min(1),
  items: recipeItemsSchema,
  createdAt: timestampSchema,
});

/** A copy of a recipe's values, so that later edits do not change a project. */
export const recipeSnapshotSchema = z.object({
  recipeId: z.string(),
  name: z.string(),
  items: recipeItemsSchema,
});

export type Basis = z.infer<typeof basisSchema>;
export type IngredientValues = z.infer<typeof ingredientValuesSchema>;
export type RecipeItem = z.infer<typeof recipeItemSchema>;
export type RecipeSnapshot = z.infer<typeof recipeSnapshotSchema>;
