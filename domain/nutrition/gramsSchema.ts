import { z } from 'zod';

const MAX_GRAMS = 100_000;
const MESSAGE = 'Enter a weight from 0 to 100,000 g';

/** Reads a typed weight, with a decimal point or comma. A blank gives null. */
export const gramsSchema = z
  .string()
  .transform(text =>
    text
      .normalize('NFKC')
      .trim()
      .replace(/^([1-9]\d*),(?=\d{3}\b)/, '$1')
      .replace(',', '.'),
  )
  .pipe(z.string().regex(/^(\d+\.?\d*|\.\d+)? ?g?$/i, MESSAGE))
  .transform(text => (/\d/.test(text) ? parseFloat(text) : null))
  .pipe(z.number().max(MAX_GRAMS, MESSAGE).nullable());
