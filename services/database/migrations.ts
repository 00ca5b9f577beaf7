/**
 * `MIGRATIONS[n]` holds the statements that take `PRAGMA user_version` from n to n + 1. Append a
 * migration for each schema change; never edit a released one.
 *
 * Synced tables have no foreign keys or unique constraints other than their key, because a pull
 * can deliver a child before its parent.
 */

function defineSyncedTable(table: string, columns: string): string[] {
  return [
    `create table ${table} (
      id text not null primary key,
      ${columns},
      updatedAt text not null,
      deletedAt text,
      isPending integer not null,
      baseUpdatedAt text,
      syncError text
    )`,
    `create index ${table}ByIsPending on ${table} (isPending)`,
  ];
}

const INITIAL_SCHEMA = [
  ...defineSyncedTable(
    'recipes',
    `title text not null,
     imageUrl text,
     sourceUrl text,
     sourceKey text,
     sourceType text not null,
     servings integer not null,
     yieldText text,
     prepMin integer,
     cookMin integer,
     totalMin integer,
     mealTypes text not null,
     notes text,
     tried integer not null,
     triedAt text,
     createdAt text not null`,
  ),
  'create index recipesBySourceKey on recipes (sourceKey) where sourceKey is not null',
  'create index recipesByDeletedAt on recipes (deletedAt) where deletedAt is not null',

  ...defineSyncedTable(
    'ingredients',
    `recipeId text not null,
     position integer not null,
     section text,
     rawText text not null,
     quantity real,
     quantityMax real,
     unit text,
     name text,
     foodMatchId text,
     grams real`,
  ),
  'create index ingredientsByRecipeId on ingredients (recipeId)',

  ...defineSyncedTable(
    'steps',
    `recipeId text not null,
     position integer not null,
     section text,
     text text not null`,
  ),
  'create index stepsByRecipeId on steps (recipeId)',

  ...defineSyncedTable(
    'cookbooks',
    `name text not null,
     description text,
     coverUrl text,
     createdAt text not null`,
  ),

  ...defineSyncedTable(
    'cookbookEntries',
    `cookbookId text not null,
     recipeId text not null,
     position integer not null`,
  ),
  `create index cookbookEntriesByCookbookId
     on cookbookEntries (cookbookId, deletedAt, position, recipeId)`,
  'create index cookbookEntriesByRecipeId on cookbookEntries (recipeId, deletedAt)',

  ...defineSyncedTable(
    'pendingImports',
    `url text not null,
     status text not null,
     error text,
     draft text,
     attemptCount integer not null,
     createdAt text not null`,
  ),

  ...defineSyncedTable(
    'scheduledRecipes',
    `recipeId text not null,
     date text not null,
     mealType text not null,
     servings integer not null,
     createdAt text not null`,
  ),
  'create index scheduledRecipesByDate on scheduledRecipes (date)',

  ...defineSyncedTable('preferences', 'unitPref text not null'),

  ...defineSyncedTable(
    'recordConflicts',
    `recordType text not null,
     recordKey text not null,
     recipeId text,
     losingVersion text not null,
     createdAt text not null`,
  ),
  'create index recordConflictsByRecipeId on recordConflicts (recipeId)',

  `create table nutritionCaches (
    recipeId text not null primary key,
    request text not null,
    response text not null,
    computedAt text not null
  )`,

  'create table deviceIdentity (deviceId text not null)',

  `create table imageUploads (
    imageId text not null primary key,
    error text,
    createdAt text not null
  )`,

  `create table recipeSearch (
    recipeId text not null primary key,
    createdAt text not null,
    tried integer not null,
    triedAt text,
    mealTypes text not null,
    sortKey text not null,
    titleText text not null,
    searchText text not null,
    ingredientNames text not null,
    cookbookNames text not null
  )`,
  'create index recipeSearchByCreatedAt on recipeSearch (createdAt, recipeId)',
  'create index recipeSearchBySortKey on recipeSearch (sortKey, recipeId)',
  'create index recipeSearchByTriedAt on recipeSearch (triedAt, createdAt, recipeId)',
];

export const MIGRATIONS: readonly (readonly string[])[] = [INITIAL_SCHEMA];
