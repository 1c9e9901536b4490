import { z } from 'zod';
import type { ValueRange } from '../../types/compost';
import { isInRange } from '../ranges';

export const timestampSchema = z.int().min(0).max(Date.UTC(9999, 0));

export function createRangeSchema(range: ValueRange): z.ZodNumber {
  return z
    .number()
    .refine(
      (value) => isInRange(value, range),
      `Expected a number from ${range.min} to ${range.max}`,
    );
}
