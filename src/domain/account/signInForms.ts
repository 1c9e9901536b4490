import { z } from 'zod';
import type { FormDefinition } from '../forms/formDefinition';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const RESEND_DELAY_MS = 30_000;

const COMPLETE_CODE_PATTERN = /\b\d{3}[\s-]?\d{3}\b/;

interface EmailFormValues {
  email: string;
}

export function defineEmailForm(
  email = '',
): FormDefinition<EmailFormValues, EmailFormValues> {
  return {
    initialValues: { email },
    schema: z.object({
      email: z
        .string()
        .trim()
        .toLowerCase()
        .min(1, 'Enter your email address.')
        .pipe(
          z.email({
            // Loose, because the server also accepts international addresses.
            pattern: /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/,
            error: 'Enter an address like name@example.com.',
          }),
        ),
    }),
  };
}

/**
 * Returns the code after the field changed from `previousCode` to `text`. A
 * complete code in pasted text replaces the digits that were typed before it.
 */
export function applyCodeInput(previousCode: string, text: string): string {
  const insertedText = text.replace(previousCode, '');
  const codeText = COMPLETE_CODE_PATTERN.exec(insertedText)?.[0] ?? text;
  return codeText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
