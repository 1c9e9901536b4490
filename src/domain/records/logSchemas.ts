import { z } from 'zod';
import { CARE_TYPES, SYMPTOM_IDS } from '../../types/care';
import { SQUEEZE_LEVELS } from '../../types/compost';
import { PERCENTAGE_LIMITS, TEMPERATURE_LIMITS_C } from '../limits';
import { harvestBodySchema } from './projectSchemas';
import { createRangeSchema, timestampSchema } from './valueSchemas';

export const readingBodySchema = z.object({
  takenAt: timestampSchema,
  tempC: createRangeSchema(TEMPERATURE_LIMITS_C).optional(),
  /** Present if several points were probed. `tempC` is their mean. */
  probeTempsC: z
    .array(createRangeSchema(TEMPERATURE_LIMITS_C))
    .min(2)
    .optional(),
  moisturePct: createRangeSchema(PERCENTAGE_LIMITS).optional(),
  /** Present if `moisturePct` was derived from a squeeze test. */
  squeezeLevel: z.enum(SQUEEZE_LEVELS).optional(),
  note: z.string().optional(),
  /** May refer to a photo that is deleted or has not synced yet. */
  photoId: z.string().optional(),
});

export const turnBodySchema = z.object({
  turnedAt: timestampSchema,
  note: z.string().optional(),
});

export const photoBodySchema = z.object({
  takenAt: timestampSchema,
  fileExtension: z.enum(['jpg', 'png']),
  byteCount: z.int().positive(),
});

export const careEventBodySchema = z.object({
  performedAt: timestampSchema,
  careType: z.enum(CARE_TYPES),
  note: z.string().optional(),
});

/**
 * A resolution is an entry of its own. It closes every earlier observation of
 * the symptom, from any device, and an edit to one of those cannot undo it.
 */
export const symptomBodySchema = z.object({
  observedAt: timestampSchema,
  symptomId: z.enum(SYMPTOM_IDS),
  isResolved: z.boolean(),
  note: z.string().optional(),
});

export const partialHarvestBodySchema = harvestBodySchema.pick({
  harvestedAt: true,
  yieldAmount: true,
  yieldUnit: true,
  note: true,
});
