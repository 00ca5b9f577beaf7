import { z } from 'zod';

/** NUL and lone surrogates, which arrive in pasted text and which PostgreSQL cannot store. */
const UNSTORABLE_CHARACTER = /\0|\p{Surrogate}/gu;

export function formatNumber(value: number): string {
  return value.toLocaleString('en-GB');
}

/** Trimmed text of at most `maxLength` code points. `subject` is its name in the error message. */
export function createTextSchema(subject: string, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(text => text.replace(UNSTORABLE_CHARACTER, '').trim())
    .refine(
      text => text.length <= maxLength || [...text].length <= maxLength,
      `Keep ${subject} to ${formatNumber(maxLength)} characters or fewer`,
    );
}

/** As `createTextSchema`, with blank text parsed as null. */
export function createOptionalTextSchema(
  subject: string,
  maxLength: number,
): z.ZodType<string | null, string | null> {
  return createTextSchema(subject, maxLength)
    .nullable()
    .transform(text => text || null);
}
