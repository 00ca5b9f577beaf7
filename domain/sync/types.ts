import type { Difference } from './findDifferences';

export interface ConflictSummary {
  id: string;
  /** The name of the recipe or cookbook that the record belongs to. */
  subject: string;
  /** When the losing version was written. */
  editedAt: string;
  differences: Difference[];
}

/** A pending record that the server refused. */
export interface RefusedRecord {
  key: string;
  subject: string;
  /** The recipe in which the user can correct the record, if there is one. */
  recipeId: string | null;
  reason: string;
}
