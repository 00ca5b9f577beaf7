import { format, parseISO } from 'date-fns';

import { MEAL_TYPE_LABELS } from '../recipes/mealTypeLabels';
import { formatMinutes } from '../recipes/recipeTimes';
import type { SyncedRecords, SyncedTableName, UnitPref } from '../records';

/** One field of a record in the user's words. `value` is null if the field is empty. */
export interface FieldDescription {
  label: string;
  value: string | null;
  /** Whether `value` is an image URL. */
  isImage?: boolean;
}

const UNIT_PREF_LABELS: Record<UnitPref, string> = {
  original: 'As written',
  metric: 'Metric',
  us: 'US',
};

function describeMinutes(minutes: number | null): string | null {
  return minutes === null ? null : formatMinutes(minutes);
}

function describeTried({ tried, triedAt }: SyncedRecords['recipes']): string {
  if (!tried) {
    return 'Not yet';
  }
  return triedAt ? format(triedAt, 'd MMM yyyy') : 'Yes';
}

const DESCRIBERS: {
  [Table in SyncedTableName]: (record: SyncedRecords[Table]) => FieldDescription[];
} = {
  recipes: recipe => [
    { label: 'Title', value: recipe.title },
    { label: 'Photo', value: recipe.imageUrl, isImage: true },
    { label: 'Servings', value: String(recipe.servings) },
    { label: 'Makes', value: recipe.yieldText },
    { label: 'Prep time', value: describeMinutes(recipe.prepMin) },
    { label: 'Cook time', value: describeMinutes(recipe.cookMin) },
    { label: 'Total time', value: describeMinutes(recipe.totalMin) },
    {
      label: 'Meal types',
      value: recipe.mealTypes.map(mealType => MEAL_TYPE_LABELS[mealType]).join(', ') || null,
    },
    { label: 'Source', value: recipe.sourceUrl },
    { label: 'Notes', value: recipe.notes },
    { label: 'Tried', value: describeTried(recipe) },
    { label: 'Recipe', value: recipe.deletedAt ? 'Deleted' : 'In your library' },
  ],
  ingredients: ({ rawText, section, deletedAt }) => [
    { label: 'Ingredient', value: deletedAt ? 'Removed' : rawText },
    { label: 'Ingredient heading', value: section },
  ],
  steps: ({ text, section, deletedAt }) => [
    { label: 'Step', value: deletedAt ? 'Removed' : text },
    { label: 'Step heading', value: section },
  ],
  cookbooks: ({ name, description, coverUrl, deletedAt }) => [
    { label: 'Name', value: name },
    { label: 'Description', value: description },
    { label: 'Cover', value: coverUrl, isImage: true },
    { label: 'Cookbook', value: deletedAt ? 'Deleted' : 'In your cookbooks' },
  ],
  cookbookEntries: ({ deletedAt }) => [
    { label: 'Cookbook', value: deletedAt ? 'Taken out' : 'Included' },
  ],
  scheduledRecipes: ({ date, mealType, servings, deletedAt }) => [
    { label: 'Planned for', value: deletedAt ? 'Removed' : format(parseISO(date), 'EEE d MMM') },
    { label: 'Planned meal', value: MEAL_TYPE_LABELS[mealType] },
    { label: 'Planned servings', value: String(servings) },
  ],
  preferences: ({ unitPref }) => [{ label: 'Units', value: UNIT_PREF_LABELS[unitPref] }],
  pendingImports: () => [],
  recordConflicts: () => [],
};

/** Returns the fields that the user enters. Positions and derived fields are left out. */
export function describeRecord<Table extends SyncedTableName>(
  table: Table,
  record: SyncedRecords[Table],
): FieldDescription[] {
  return DESCRIBERS[table](record);
}
