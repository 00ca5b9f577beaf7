import { appendCookingNote } from '../../../domain/cooking/appendCookingNote';
import type { Database } from '../database';

export interface CookingResult {
  recipeId: string;
  shouldMarkTried: boolean;
  note: string;
}

/** Reads the notes in the same transaction, so an edit made during cooking is kept. */
export function saveCookingResult(
  database: Database,
  { recipeId, shouldMarkTried, note }: CookingResult,
): Promise<void> {
  return database.write(async writer => {
    const { notes } = await writer.transaction
      .selectFrom('recipes')
      .select('notes')
      .where('id', '=', recipeId)
      .executeTakeFirstOrThrow();
    await writer.update('recipes', [
      {
        id: recipeId,
        notes: appendCookingNote(notes, note, new Date(writer.now)),
        ...(shouldMarkTried && { tried: true, triedAt: writer.now }),
      },
    ]);
  });
}
