import { getField, pressButton } from './support/editor';
import { expect, test } from './support/fixtures';
import { submitLink } from './support/imports';

test('an imported recipe survives a restart, is found by search and scales offline', async ({
  app,
}) => {
  await submitLink(app, 'https://kitchen.example/lentil-soup');
  await getField(app, 'Servings').fill('1', { timeout: 30_000 });
  await getField(app, 'Ingredient 1').fill('3 tbsp ghee');
  await pressButton(app, 'Save');
  await expect(app.getByRole('button', { name: 'More servings' })).toBeVisible();

  await app.reload();
  await getField(app, 'Search recipes').fill('ghee');
  await app.context().setOffline(true);
  await app.getByTestId('recipe-card').click();
  await pressButton(app, 'More servings');

  await expect(app.getByText('6 tbsp ghee', { exact: true }).first()).toBeVisible();
});
