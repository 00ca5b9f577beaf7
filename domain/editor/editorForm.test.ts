import {
  createEmptyDraft,
  createIngredientDraft,
  createStepDraft,
  type RecipeDraft,
} from '../recipes/recipeDraft';
import {
  applyEditorValues,
  createEditorValues,
  editorFormSchema,
  type EditorValues,
} from './editorForm';

const draft: RecipeDraft = {
  ...createEmptyDraft(),
  title: 'Flatbread',
  prepMin: 10,
  cookMin: 5,
  totalMin: 75,
  ingredients: [createIngredientDraft('300 g flour', 'Dough'), createIngredientDraft('Salt')],
  steps: [createStepDraft('Knead.')],
};

function parseEdits(edits: Partial<EditorValues>) {
  return editorFormSchema.safeParse({ ...createEditorValues(draft), ...edits });
}

function applyEdits(edits: Partial<EditorValues>) {
  return applyEditorValues(draft, parseEdits(edits).data!);
}

test('an unedited form gives back its draft', () => {
  expect(applyEdits({})).toEqual(draft);
});

test.each([' 6 ', '６', '06'])('reads servings %j as 6', servings => {
  expect(applyEdits({ servings }).servings).toBe(6);
});

test.each(['', '0', '101', '2.5', '1e1', 'four'])('rejects servings %j', servings => {
  expect(parseEdits({ servings }).error?.issues).toMatchObject([
    { path: ['servings'], message: 'Enter a whole number from 1 to 100' },
  ]);
});

test('reads blank minutes as unknown', () => {
  expect(applyEdits({ cookMin: '' }).cookMin).toBeNull();
});

test('joins a title that was pasted on two lines', () => {
  expect(applyEdits({ title: 'Garlic\nFlatbread ' }).title).toBe('Garlic Flatbread');
});

test('an unedited total follows the cook time', () => {
  expect(applyEdits({ cookMin: '15' }).totalMin).toBe(85);
});

test('an edited total is kept', () => {
  expect(applyEdits({ cookMin: '15', totalMin: '40' }).totalMin).toBe(40);
});

test('reports an overlong step on its own row', () => {
  const { steps } = createEditorValues({ ...draft, steps: [createStepDraft('x'.repeat(2001))] });

  expect(parseEdits({ steps }).error?.issues).toMatchObject([
    { path: ['steps', 'texts', steps.rows[0]!.key] },
  ]);
});

test('reports a heading with only blank lines under it', () => {
  const { steps } = createEditorValues({ ...draft, steps: [createStepDraft(' ', 'Glaze')] });

  expect(parseEdits({ steps }).error?.issues).toMatchObject([
    { path: ['steps', 'texts', steps.rows[0]!.key] },
  ]);
});

test('reports the first step over the limit', () => {
  const tooManySteps = Array.from({ length: 202 }, () => createStepDraft('Stir.'));
  const { steps } = createEditorValues({ ...draft, steps: tooManySteps });

  expect(parseEdits({ steps }).error?.issues).toMatchObject([
    {
      path: ['steps', 'texts', steps.rows[200]!.key],
      message: 'A recipe can have up to 200 steps',
    },
  ]);
});
