import { z } from 'zod';

import { createOptionalTextSchema, createTextSchema } from '../textSchemas';

const COOKBOOK_LIMITS = { nameLength: 60, descriptionLength: 500 } as const;

export const cookbookDraftSchema = z.object({
  name: createTextSchema('the name', COOKBOOK_LIMITS.nameLength).min(1, 'Give the cookbook a name'),
  description: createOptionalTextSchema('the description', COOKBOOK_LIMITS.descriptionLength),
  coverUrl: z.string().nullable(),
});

export type CookbookDraft = z.infer<typeof cookbookDraftSchema>;

/** Returns a key that is equal for names differing only in case, spacing or Unicode form. */
export function getCookbookNameKey(name: string): string {
  // Uppercasing first folds letters such as ß that have no one-letter capital.
  return name.normalize('NFKC').toUpperCase().toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Its message is for the user. */
export class DuplicateCookbookNameError extends Error {
  constructor(existingName: string) {
    super(`You already have a cookbook called “${existingName}”`);
    this.name = 'DuplicateCookbookNameError';
  }
}
