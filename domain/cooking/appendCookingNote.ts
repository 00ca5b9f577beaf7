import { format } from 'date-fns';

import { RECIPE_LIMITS } from '../recipes/recipeDraft';
import { createTextSchema } from '../textSchemas';

const notesSchema = createTextSchema('the notes', RECIPE_LIMITS.notesLength);

export class NotesTooLongError extends Error {
  constructor() {
    super(`The notes would exceed ${RECIPE_LIMITS.notesLength} characters.`);
  }
}

/** Returns `notes` with `note` as a last paragraph, dated in the device's time zone. */
export function appendCookingNote(notes: string | null, note: string, date: Date): string | null {
  if (note.trim() === '') {
    return notes;
  }
  const result = notesSchema.safeParse(
    `${notes ?? ''}\n\n${format(date, 'd MMM yyyy')}: ${note.trim()}`,
  );
  if (!result.success) {
    throw new NotesTooLongError();
  }
  return result.data;
}
