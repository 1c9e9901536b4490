import type { z } from 'zod';

/** A form's initial field values, and the schema that parses them to `Output`. */
export interface FormDefinition<Values, Output> {
  initialValues: Values;
  schema: z.ZodType<Output, Values>;
}
