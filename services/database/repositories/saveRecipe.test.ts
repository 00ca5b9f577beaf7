import { createTickingClock, openTestDatabase } from '../../../dev/testing/openTestDatabase';
import { saveTestRecipe } from '../../../dev/testing/saveTestRecipe';
import {
  createDraftFromRecipe,
  createEmptyDraft,
  createIngredientDraft,
} from '../../../domain/recipes/recipeDraft';
import { SYNCED_TABLE_NAMES } from '../rowMapping';
import { addRecipesToCookbook } from './cookbookEntries';
import { createCookbook } from './cookbooks';
import { deleteRecipe } from './deletedRecipes';
import { getRecipe } from './recipes';
import { saveRecipe } from './saveRecipe';

let database;
let original;
let draft;

const save = changes => saveRecipe(database, { draft: { ...draft, ...changes }, original });
const reloadRecipe = () => getRecipe(database, draft.id);
const getLines = async () => (await reloadRecipe()).ingredients.map(row => row.rawText);
const updateRecord = (table, patch) => database.write(writer => writer.update(table, [patch]));
const createNamedCookbook = name =>
  createCookbook(database, { name, description: null, coverUrl: null });

function editFirstLine(rawText) {
  const [first, ...rest] = draft.ingredients;
  return save({ ingredients: [{ ...first, rawText }, ...rest] });
}

async function getPendingIds() {
  const queries = SYNCED_TABLE_NAMES.map(table =>
    database.kysely.selectFrom(table).select('id').where('isPending', '=', 1).execute(),
  );
  return (await Promise.all(queries)).flat().map(row => row.id);
}

beforeEach(async () => {
  database = await openTestDatabase(createTickingClock());
  original = await saveTestRecipe(database, {
    ingredients: ['2 cups lentils', '1 onion', '3 carrots'],
    steps: ['Chop.', 'Simmer.'],
    mealTypes: ['lunch', 'dinner'],
  });
  draft = createDraftFromRecipe(original);
  for (const table of SYNCED_TABLE_NAMES) {
    await database.kysely.updateTable(table).set({ isPending: 0 }).execute();
  }
});

describe('a new recipe', () => {
  it('stores the parsed quantity, unit and name of each line', () => {
    expect(original.ingredients[0]).toMatchObject({ quantity: 2, unit: 'cup', name: 'lentils' });
  });

  it('is stored once when saved twice', async () => {
    await saveRecipe(database, { draft, original: null });
    expect(await reloadRecipe()).toEqual(original);
  });

  it('writes nothing when the draft is invalid', async () => {
    const edit = { draft: createEmptyDraft(), original: null };
    await expect(saveRecipe(database, edit)).rejects.toThrow('Give the recipe a title');
    expect(await getPendingIds()).toEqual([]);
  });

  it('can have the maximum number of lines and steps', async () => {
    const ingredients = Array.from({ length: 300 }, (_, index) => `${index + 1} g spice`);
    const saved = await saveTestRecipe(database, { ingredients, steps: Array(200).fill('Stir.') });
    expect(saved.ingredients.map(row => row.rawText)).toEqual(ingredients);
    expect(saved.steps).toHaveLength(200);
  });
});

describe('the rows that an edit writes', () => {
  it('are none when nothing changed', async () => {
    await save({ mealTypes: ['dinner', 'lunch'] });
    expect(await getPendingIds()).toEqual([]);
  });

  it('are only the recipe when the title changed', async () => {
    await save({ title: 'Red Lentil Soup' });
    expect(await getPendingIds()).toEqual([draft.id]);
  });

  it('are only the moved line', async () => {
    const [lentils, onion, carrots] = draft.ingredients;
    await save({ ingredients: [carrots, lentils, onion] });
    expect(await getLines()).toEqual(['3 carrots', '2 cups lentils', '1 onion']);
    expect(await getPendingIds()).toEqual([carrots.id]);
  });

  it('are only the inserted line', async () => {
    const leek = createIngredientDraft('1 leek');
    await save({ ingredients: draft.ingredients.toSpliced(1, 0, leek) });
    expect(await getLines()).toEqual(['2 cups lentils', '1 leek', '1 onion', '3 carrots']);
    expect(await getPendingIds()).toEqual([leek.id]);
  });

  it('are only the removed step', async () => {
    await save({ steps: draft.steps.slice(1) });
    expect((await reloadRecipe()).steps).toMatchObject([{ text: 'Simmer.' }]);
    expect(await getPendingIds()).toEqual([draft.steps[0].id]);
  });
});

describe('a change made while the editor was open', () => {
  it('stays in another field of the recipe', async () => {
    await updateRecord('recipes', { id: draft.id, servings: 8 });
    await save({ title: 'Dal' });
    expect((await reloadRecipe()).recipe).toMatchObject({ title: 'Dal', servings: 8 });
  });

  it('stays in a line that the editor only moved', async () => {
    const [lentils, onion, carrots] = draft.ingredients;
    await updateRecord('ingredients', { id: carrots.id, rawText: '4 carrots' });
    await save({ ingredients: [carrots, lentils, onion] });
    expect(await getLines()).toEqual(['4 carrots', '2 cups lentils', '1 onion']);
  });

  it('keeps a deleted line deleted when the editor only moved it', async () => {
    const [lentils, onion, carrots] = draft.ingredients;
    await database.write(writer => writer.softDelete('ingredients', [carrots.id]));
    await save({ ingredients: [carrots, lentils, onion] });
    expect(await getLines()).toEqual(['2 cups lentils', '1 onion']);
  });

  it('gives way when the editor changed the deleted line', async () => {
    await database.write(writer => writer.softDelete('ingredients', [draft.ingredients[0].id]));
    await editFirstLine('3 cups lentils');
    expect(await getLines()).toEqual(['3 cups lentils', '1 onion', '3 carrots']);
  });

  it('keeps an added cookbook', async () => {
    const soupsId = await createNamedCookbook('Soups');
    const winterId = await createNamedCookbook('Winter');
    await addRecipesToCookbook(database, { cookbookId: soupsId, recipeIds: [draft.id] });
    await save({ cookbookIds: [winterId] });
    expect((await reloadRecipe()).cookbookIds).toEqual([soupsId, winterId]);
  });

  it('does not lose the edit of a recipe that was deleted', async () => {
    await deleteRecipe(database, draft.id);
    await save({ title: 'Dal' });
    expect((await reloadRecipe()).recipe.title).toBe('Dal');
  });

  it('does not lose the edit of a recipe that was purged', async () => {
    await database.writeRemote(async writer => {
      await writer.purgeRows('recipes', [draft.id]);
      await writer.purgeRows('ingredients', [draft.ingredients[0].id]);
    });
    await save({ title: 'Dal' });
    expect(await getLines()).toEqual(['2 cups lentils', '1 onion', '3 carrots']);
  });
});

describe('the food match of an edited line', () => {
  it.each([
    ['is dropped when the food changes', '2 cups rice', null, null],
    ['stays, with a scaled weight, when the quantity changes', '3 cups lentils', '16069', 600],
    ['stays, without its weight, when the unit changes', '2 tbsp lentils', '16069', null],
  ])('%s', async (_name, rawText, foodMatchId, grams) => {
    const { id } = draft.ingredients[0];
    await updateRecord('ingredients', { id, foodMatchId: '16069', grams: 400 });
    await editFirstLine(rawText);
    expect((await reloadRecipe()).ingredients[0]).toMatchObject({ rawText, foodMatchId, grams });
  });
});
