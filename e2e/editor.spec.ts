import { getField, openNewRecipe, pressButton, readRows } from './support/editor';
import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => openNewRecipe(app, 'Flatbread'));

test('shows each error beside its field and scrolls to the first', async ({ app }) => {
  await getField(app, 'Title').clear();
  await getField(app, 'Servings').fill('0');
  await getField(app, 'Ingredient 1').fill('1 egg\n'.repeat(15));
  await getField(app, 'Notes').click();

  await pressButton(app, 'Save');

  await expect(app.getByText('Give the recipe a title')).toBeInViewport();
  await expect(app.getByText('Enter a whole number from 1 to 100')).toBeVisible();
  await expect(getField(app, 'Title')).toBeFocused();
});

test('scrolls to an overlong step', async ({ app }) => {
  await getField(app, 'Ingredient 1').fill('1 egg\n'.repeat(15));
  await getField(app, 'Step 1').fill('Stir well. '.repeat(200));
  await getField(app, 'Title').click();

  await pressButton(app, 'Save');

  await expect(getField(app, 'Step 1')).toBeFocused();
  await expect(app.getByText('Keep a step to 2,000 characters or fewer')).toBeInViewport();
});

test('shows how each line was read', async ({ app }) => {
  await getField(app, 'Ingredient 1').fill('2 tbsp olive oil\nCrusty bread, to serve');

  await expect(app.getByText('olive oil', { exact: true })).toBeVisible();
  await expect(app.getByText('Kept as written')).toHaveCount(1);
});

test('Return adds the next line and loses no keystroke', async ({ app }) => {
  await getField(app, 'Ingredient 1').pressSequentially('300 g flour\n1 tsp salt\n2 eggs');

  expect(await readRows(app, 'Ingredient')).toEqual(['300 g flour', '1 tsp salt', '2 eggs']);
});

test('Return in the middle of a step splits it', async ({ app }) => {
  await getField(app, 'Step 1').fill('Mix. B');
  await app.keyboard.press('ArrowLeft');

  await app.keyboard.press('Enter');

  expect(await readRows(app, 'Step')).toEqual(['Mix.', 'B']);
});

test('a heading is invalid until it has a line', async ({ app }) => {
  const error = app.getByText('Add a line under this heading, or remove it');
  await getField(app, 'Ingredient 1').pressSequentially('Dough:\n');
  await pressButton(app, 'Save');
  await expect(error).toBeVisible();

  await getField(app, 'Ingredient 1').fill('300 g flour');

  await expect(error).toBeHidden();
});

test('Backspace removes a blank line', async ({ app }) => {
  await getField(app, 'Ingredient 1').pressSequentially('2 eggs\n');

  await app.keyboard.press('Backspace');

  await expect(getField(app, 'Ingredient 1')).toBeFocused();
  expect(await readRows(app, 'Ingredient')).toEqual(['2 eggs']);
});

test('Add ingredient focuses a new line', async ({ app }) => {
  await getField(app, 'Ingredient 1').fill('2 eggs');

  await pressButton(app, 'Add ingredient');

  await expect(getField(app, 'Ingredient 2')).toBeFocused();
});

test('a paste splits into headings and lines without their markers', async ({ app }) => {
  await app.evaluate(() => navigator.clipboard.writeText('Dough:\n1. Mix.\n\n2) Knead.'));

  await getField(app, 'Step 1').press('ControlOrMeta+V');

  await expect(getField(app, 'Step heading 1')).toHaveValue('Dough');
  expect(await readRows(app, 'Step')).toEqual(['Dough', 'Mix.', 'Knead.']);
});

test('a long paste shows every line in order and keeps the focus', async ({ app }) => {
  const lines = Array.from({ length: 50 }, (_, index) => `${index + 1} g flour`);

  await getField(app, 'Ingredient 1').fill(lines.join('\n'));

  await expect.poll(() => readRows(app, 'Ingredient')).toEqual(lines);
  await expect(getField(app, 'Ingredient 50')).toBeFocused();
});

test('a paste over the limit names it and changes nothing', async ({ app }) => {
  await getField(app, 'Ingredient 1').fill('1 egg\n'.repeat(301));

  await expect(app.getByText('A recipe can have up to 300 ingredients')).toBeVisible();
  expect(await readRows(app, 'Ingredient')).toEqual(['']);
});

test('Undo brings back a removed line', async ({ app }) => {
  await getField(app, 'Ingredient 1').fill('Flour\nSalt\nEggs');
  await pressButton(app, 'Remove Salt');
  expect(await readRows(app, 'Ingredient')).toEqual(['Flour', 'Eggs']);

  await pressButton(app, 'Undo');

  await expect.poll(() => readRows(app, 'Ingredient')).toEqual(['Flour', 'Salt', 'Eggs']);
});

test('a line is reordered by dragging its handle', async ({ app }) => {
  await getField(app, 'Ingredient 1').fill('Flour\nSalt\nEggs');
  await app.getByRole('button', { name: 'Reorder Flour' }).hover();
  const target = (await getField(app, 'Ingredient 3').boundingBox())!;

  await app.mouse.down();
  await app.mouse.move(42, target.y + target.height, { steps: 40 });
  await app.mouse.up();

  await expect.poll(() => readRows(app, 'Ingredient')).toEqual(['Salt', 'Eggs', 'Flour']);
});

test('Keep editing returns to the draft', async ({ app }) => {
  await pressButton(app, 'Cancel');

  await pressButton(app, 'Keep editing');

  await expect(getField(app, 'Title')).toHaveValue('Flatbread');
});

test('a discarded draft does not come back after a restart', async ({ app }) => {
  await pressButton(app, 'Cancel');
  await pressButton(app, 'Discard');
  await expect(getField(app, 'Title')).toBeHidden();

  await app.reload();

  await expect(app.getByText('No recipes yet')).toBeVisible();
  await expect(getField(app, 'Title')).toBeHidden();
});

test('Cancel without changes does not ask', async ({ app }) => {
  await getField(app, 'Title').clear();

  await pressButton(app, 'Cancel');

  await expect(app.getByText('No recipes yet')).toBeVisible();
});

test('a draft is reopened after a restart', async ({ app }) => {
  await getField(app, 'Ingredient 1').fill('Flour\nSalt');
  await app.waitForFunction(() => JSON.stringify(localStorage).includes('Salt'));

  await app.reload();

  await expect(getField(app, 'Title')).toHaveValue('Flatbread');
  expect(await readRows(app, 'Ingredient')).toEqual(['Flour', 'Salt']);
});

test('a long title moves below the photo and keeps the focus', async ({ app }) => {
  const titleField = getField(app, 'Title');

  await titleField.fill('Kartoffelgemüseauflauf');

  await expect.poll(async () => (await titleField.boundingBox())!.width).toBeGreaterThan(300);
  await expect(titleField).toBeFocused();
});
