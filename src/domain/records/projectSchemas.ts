import { z } from 'zod';
import { METHODS } from '../../types/compost';
import {
  INTERVAL_DAYS_LIMITS,
  LATITUDE_LIMITS,
  LONGITUDE_LIMITS,
  PLANNED_DAYS_LIMITS,
} from '../limits';
import { recipeSnapshotSchema } from './recipeSchemas';
import { createRangeSchema, timestampSchema } from './valueSchemas';

export const projectBodySchema = z.object({
  name: z.string().min(1),
  method: z.enum(METHODS),
  isOutdoor: z.boolean(),
  lat: createRangeSchema(LATITUDE_LIMITS).optional(),
  lon: createRangeSchema(LONGITUDE_LIMITS).optional(),
  recipe: recipeSnapshotSchema.optional(),
  volumeL: z.number().positive().optional(),
  startedAt: z.iso.date(),
  note: z.string().optional(),
});

/** The record's id is the project's id. A project without one is active. */
export const phaseBodySchema = z.object({
  phase: z.enum(['active', 'curing', 'soilIntegration']),
  changedAt: timestampSchema,
  plannedDays: createRangeSchema(PLANNED_DAYS_LIMITS).int().optional(),
});

/** Overrides `plannedDays` of the phase record with the same `changedAt`. */
export const plannedLengthBodySchema = phaseBodySchema.pick({
  changedAt: true,
  plannedDays: true,
});

/** The record's id is the project's id, so a project has at most one. */
export const harvestBodySchema = z.object({
  yieldAmount: z.number().positive(),
  yieldUnit: z.enum(['kg', 'L']),
  rating: z.int().min(1).max(5),
  note: z.string().optional(),
  harvestedAt: timestampSchema,
  /** Start of the undo period. `harvestedAt` may be backdated. */
  enteredAt: timestampSchema,
  /** Undo sets this flag, because a deleted id can never be written again. */
  isUndone: z.boolean(),
});

/** Overrides `note` of the harvest record with the same `enteredAt`. */
export const harvestNoteBodySchema = harvestBodySchema.pick({
  enteredAt: true,
  note: true,
});

/** The record's id is the project's id. A project without one started full. */
export const fillingBodySchema = z.object({
  isFilling: z.boolean(),
  /** When the project was marked full. */
  filledAt: timestampSchema.optional(),
});

/** The record's id is the project's id. Without `days`, the default applies. */
export const intervalBodySchema = z.object({
  days: createRangeSchema(INTERVAL_DAYS_LIMITS).int().optional(),
});
