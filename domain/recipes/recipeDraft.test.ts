import {
  createEmptyDraft,
  createIngredientDraft,
  createStepDraft,
  recipeDraftSchema,
} from './recipeDraft';

const parse = fields =>
  recipeDraftSchema.safeParse({ ...createEmptyDraft(), title: 'Soup', ...fields });
const createLines = (count, rawText = 'salt') =>
  Array.from({ length: count }, () => createIngredientDraft(rawText));

it.each([
  ['a blank title', { title: ' \n' }, 'Give the recipe a title'],
  ['a long title', { title: 'a'.repeat(201) }, 'Keep the title to 200 characters or fewer'],
  ['0 servings', { servings: 0 }, 'Enter a whole number from 1 to 100'],
  ['101 servings', { servings: 101 }, 'Enter a whole number from 1 to 100'],
  ['fractional servings', { servings: 2.5 }, 'Enter a whole number from 1 to 100'],
  ['NaN servings', { servings: NaN }, 'Enter a whole number from 1 to 100'],
  ['negative minutes', { prepMin: -1 }, 'Enter a whole number from 0 to 1,000,000'],
  ['long notes', { notes: 'a'.repeat(20_001) }, 'Keep the notes to 20,000 characters or fewer'],
  ['301 lines', { ingredients: createLines(301) }, 'A recipe can have up to 300 ingredients'],
  [
    'a long step',
    { steps: [createStepDraft('a'.repeat(2_001))] },
    'Keep a step to 2,000 characters or fewer',
  ],
])('rejects %s', (_name, fields, expectedMessage) => {
  expect(parse(fields).error.issues.map(issue => issue.message)).toEqual([expectedMessage]);
});

it('counts an emoji as one character, as the server does', () => {
  expect(parse({ title: '🍝'.repeat(200) }).success).toBe(true);
});

it('removes NUL and lone surrogates', () => {
  expect(parse({ title: 'So\0up\ud83c 🍝' }).data.title).toBe('Soup 🍝');
});

it('parses blank notes as null', () => {
  expect(parse({ notes: '  ' }).data.notes).toBeNull();
});

it('drops blank lines before counting them', () => {
  const ingredients = [...createLines(300), ...createLines(1, ' ')];
  expect(parse({ ingredients }).data.ingredients).toHaveLength(300);
});

it('reports a line at its index among the lines as typed', () => {
  const ingredients = [...createLines(1, ''), ...createLines(1, 'a'.repeat(1_001))];
  expect(parse({ ingredients }).error.issues).toMatchObject([
    { path: ['ingredients', 1, 'rawText'] },
  ]);
});
