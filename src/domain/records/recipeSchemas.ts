import { z } from 'zod';
import { PERCENTAGE_LIMITS } from '../limits';
import { createRangeSchema, timestampSchema } from './valueSchemas';

/** All percentages refer to the mass as weighed, not to dry matter. */
export const ingredientBodySchema = z.object({
  name: z.string().min(1),
  carbonPct: createRangeSchema(PERCENTAGE_LIMITS),
  nitrogenPct: createRangeSchema(PERCENTAGE_LIMITS),
  moisturePct: createRangeSchema(PERCENTAGE_LIMITS).optional(),
});

const recipeItemSchema = z.object({
  ingredientId: z.string(),
  massKg: z.number().positive(),
});

export const recipeBodySchema = z.object({
  name: z.string().min(1),
  items: z.array(recipeItemSchema),
  createdAt: timestampSchema,
});

/** A copy of a recipe's values, so that later edits do not change a project. */
export const recipeSnapshotSchema = z.object({
  recipeId: z.string(),
  name: z.string(),
  items: z.array(recipeItemSchema.extend(ingredientBodySchema.shape)),
});

export type RecipeSnapshot = z.infer<typeof recipeSnapshotSchema>;
