import { createTickingClock, openTestDatabase } from '../../../dev/testing/openTestDatabase';
import { saveTestRecipe } from '../../../dev/testing/saveTestRecipe';
import { createDraftFromRecipe } from '../../../domain/recipes/recipeDraft';
import { DEFAULT_SEARCH_CRITERIA } from '../../../domain/search/types';
import { toRow } from '../rowMapping';
import { createCookbook, deleteCookbook, updateCookbook } from './cookbooks';
import { deleteRecipe } from './deletedRecipes';
import { setRecipeTried } from './recipes';
import { saveRecipe } from './saveRecipe';
import { SEARCH_PAGE_SIZE, searchRecipes } from './searchRecipes';

let database;

const runSearch = (criteria, offset) =>
  searchRecipes(database, { ...DEFAULT_SEARCH_CRITERIA, ...criteria }, offset);
const findTitles = async criteria =>
  (await runSearch(criteria)).recipes.map(recipe => recipe.title);
const markTried = ({ recipe }) => setRecipeTried(database, { recipeId: recipe.id, tried: true });

async function saveTitles(titles) {
  const saved = [];
  for (const title of titles) {
    saved.push(await saveTestRecipe(database, { title }));
  }
  return saved;
}

beforeEach(async () => {
  database = await openTestDatabase(createTickingClock());
});

describe('search text', () => {
  it.each([
    ['soup carrot', 'Carrot, Ginger and Lentil Soup'],
    ['no knead', 'No-Knead Rye'],
    ['no-knead rye', 'No-Knead Rye'],
    ['no-knead', 'No Knead Rye'],
    ['souffle', 'Soufflé'],
    ['SOUFFLÉ'.normalize('NFD'), 'Souffle'],
    ['griess', 'Grießbrei'],
    ['smorrebrod', 'Smørrebrød'],
    ['pho bo', 'Phở Bò'],
    ['БОРЩ', 'Борщ'],
    ['豆腐', '麻婆豆腐'],
    ['suppe', 'Linsensuppe'],
    ['shepherds', 'Shepherd’s Pie'],
    ["shepherd's", 'Shepherds Pie'],
    ['tomatoes', 'Tomato Tart'],
    ['berries', 'Blueberry Buns'],
    ['mac & cheese', 'Mac and Cheese'],
    ['  rye,\u00a0', 'No-Knead Rye'],
    ['100%', '100% Rye'],
    ['[5*]', 'Rye [5*]'],
    ['a_b', 'Test a_b'],
  ])('%j finds only %j', async (text, title) => {
    await saveTitles([title, '1000 Layer Cake arb']);
    expect(await findTitles({ text })).toEqual([title]);
  });

  it.each(['__', '%%', '**', '??', '[a-z]', '[l]', "''", '\\%', '--', "'; drop table recipes; --"])(
    '%j is plain text, not a pattern',
    async text => {
      await saveTitles(['Lentil Soup']);
      expect(await findTitles({ text })).toEqual([]);
    },
  );

  it.each(['z', ' z ', '_', "'"])('%j is too short to filter', async text => {
    await saveTitles(['Lentil Soup']);
    expect(await findTitles({ text })).toEqual(['Lentil Soup']);
  });

  it('accepts more words than one statement can bind', async () => {
    const text = Array.from({ length: 1000 }, (_, index) => `word${index}`).join(' ');
    expect(await findTitles({ text })).toEqual([]);
  });

  it('requires every word, in any field', async () => {
    await saveTestRecipe(database, { title: 'Stew', ingredients: ['1 leek'], notes: 'Freezes' });
    await saveTestRecipe(database, { title: 'Stew Two', ingredients: ['1 leek'] });
    expect(await findTitles({ text: 'freeze leek stew' })).toEqual(['Stew']);
  });

  it('ranks the start of a word above its interior, in the title and then elsewhere', async () => {
    await saveTitles(['Fried-Rice Bowl', 'Liquorice Twists']);
    await saveTestRecipe(database, { title: 'Paella', ingredients: ['1 cup rice'] });
    await saveTestRecipe(database, { title: 'Toffee', ingredients: ['50 g liquorice'] });
    expect(await findTitles({ text: 'rice' })).toEqual([
      'Fried-Rice Bowl',
      'Liquorice Twists',
      'Paella',
      'Toffee',
    ]);
  });

  it('ranks a short term inside a title’s word last', async () => {
    await saveTestRecipe(database, { title: 'Quiche', ingredients: ['3 eggs'] });
    await saveTitles(['Veggie Burgers']);
    expect(await findTitles({ text: 'egg' })).toEqual(['Quiche', 'Veggie Burgers']);
  });

  it('names the ingredient that has a word starting with the term', async () => {
    await saveTestRecipe(database, { ingredients: ['1 l veggie stock', '3 eggs'] });
    const { recipes } = await runSearch({ text: 'egg' });
    expect(recipes[0].match).toEqual({ field: 'ingredient', name: 'eggs' });
  });

  it('puts title matches first and says where the others matched', async () => {
    const cookbook = { name: 'Crème Classics', description: null, coverUrl: null };
    const cookbookIds = [await createCookbook(database, cookbook)];
    await saveTestRecipe(database, { title: 'Crème Brûlée' });
    await saveTestRecipe(database, { ingredients: ['1 leek', '2 tbsp crème fraîche'] });
    await saveTestRecipe(database, { notes: 'Good with crème anglaise' });
    await saveTestRecipe(database, { cookbookIds });
    expect((await runSearch({ text: 'creme' })).recipes.map(recipe => recipe.match)).toEqual([
      null,
      { field: 'cookbook', name: 'Crème Classics' },
      { field: 'notes' },
      { field: 'ingredient', name: 'crème fraîche' },
    ]);
  });
});

describe('the search index', () => {
  it('drops a removed ingredient', async () => {
    const original = await saveTestRecipe(database, { ingredients: ['1 leek'] });
    const draft = { ...createDraftFromRecipe(original), ingredients: [] };
    await saveRecipe(database, { draft, original });
    expect(await findTitles({ text: 'leek' })).toEqual([]);
  });

  it('drops a deleted recipe', async () => {
    await deleteRecipe(database, (await saveTestRecipe(database)).recipe.id);
    expect(await runSearch({})).toMatchObject({ recipes: [], totalCount: 0 });
  });

  it('follows the renaming and deletion of a cookbook', async () => {
    const cookbook = { name: 'Weeknights', description: null, coverUrl: null };
    const cookbookId = await createCookbook(database, cookbook);
    await saveTestRecipe(database, { cookbookIds: [cookbookId] });
    await updateCookbook(database, { cookbookId, changes: { name: 'Sundays' } });
    expect(await findTitles({ text: 'sundays' })).toEqual(['Lentil Soup']);
    await deleteCookbook(database, cookbookId);
    expect(await findTitles({ text: 'sundays' })).toEqual([]);
  });

  it.each([
    ['ingredients', 'recipes'],
    ['recipes', 'ingredients'],
  ])('is complete when %s are pulled before %s', async (...tables) => {
    const source = await saveTestRecipe(await openTestDatabase(), { ingredients: ['1 leek'] });
    const records = { recipes: source.recipe, ingredients: source.ingredients[0] };
    for (const table of tables) {
      const row = toRow(table, records[table], {
        isPending: 0,
        baseUpdatedAt: null,
        syncError: null,
      });
      await database.writeRemote(writer => writer.replaceRows(table, [row]));
    }
    expect(await findTitles({ text: 'leek' })).toEqual(['Lentil Soup']);
  });

  it('drops a purged recipe', async () => {
    const { recipe } = await saveTestRecipe(database);
    await database.writeRemote(writer => writer.purgeRows('recipes', [recipe.id]));
    expect((await runSearch({})).totalCount).toBe(0);
  });
});

describe('filters', () => {
  beforeEach(async () => {
    await saveTestRecipe(database, { title: 'Oat Porridge', mealTypes: ['breakfast'] });
    await saveTestRecipe(database, { title: 'Oat Milk' });
    await markTried(
      await saveTestRecipe(database, { title: 'Stew', mealTypes: ['lunch', 'dinner'] }),
    );
  });

  it.each([
    [{}, ['Stew', 'Oat Milk', 'Oat Porridge']],
    [{ mealTypes: ['breakfast'] }, ['Oat Porridge']],
    [{ mealTypes: ['breakfast', 'dinner'] }, ['Stew', 'Oat Porridge']],
    [{ tried: 'tried' }, ['Stew']],
    [{ tried: 'untried' }, ['Oat Milk', 'Oat Porridge']],
    [{ text: 'oat', mealTypes: ['breakfast', 'dinner'] }, ['Oat Porridge']],
    [{ text: 'oat', tried: 'tried' }, []],
  ])('%j lists %j', async (criteria, expectedTitles) => {
    expect(await findTitles(criteria)).toEqual(expectedTitles);
  });
});

describe('sorts', () => {
  it('order A–Z whatever the case, accents or leading emoji', async () => {
    await saveTitles(['Focaccia', '🥕 Carrot Cake', 'Éclairs', 'apple pie']);
    expect(await findTitles({ sort: 'title' })).toEqual([
      'apple pie',
      '🥕 Carrot Cake',
      'Éclairs',
      'Focaccia',
    ]);
  });

  it('order by the last time cooked, with untried recipes last', async () => {
    const [first, second] = await saveTitles(['First', 'Second', 'Untried']);
    await markTried(second);
    await markTried(first);
    expect(await findTitles({ sort: 'recentlyCooked' })).toEqual(['First', 'Second', 'Untried']);
  });
});

it.each(['newest', 'title', 'recentlyCooked'])(
  'pages by %s cover tied recipes once',
  async sort => {
    database = await openTestDatabase(() => 0);
    const recipeCount = SEARCH_PAGE_SIZE + 2;
    await saveTitles(Array(recipeCount).fill('Soup'));
    const pages = [await runSearch({ sort }), await runSearch({ sort }, SEARCH_PAGE_SIZE)];
    expect(pages.map(page => page.totalCount)).toEqual([recipeCount, recipeCount]);
    expect(new Set(pages.flatMap(page => page.recipes.map(({ id }) => id))).size).toBe(recipeCount);
  },
);
