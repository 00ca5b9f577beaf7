import type { Ingredient } from '../../../domain/records';
import type { Database } from '../database';

/** The user's choices for the ingredient `id`. Null leaves that choice to the server. */
export type FoodMatch = Pick<Ingredient, 'id' | 'foodMatchId' | 'grams'>;

export function setFoodMatch(database: Database, match: FoodMatch): Promise<void> {
  return database.write(writer => writer.update('ingredients', [match]));
}
