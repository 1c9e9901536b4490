import { z } from 'zod';
import { SQUEEZE_LEVELS } from '../../types/compost';
import { PERCENTAGE_LIMITS, TEMPERATURE_LIMITS_C } from '../limits';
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
