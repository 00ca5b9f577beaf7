import { RECIPE_LIMITS } from '../domain/recipes/recipeDraft';
import { pressButton } from './support/editor';
import { expect, test } from './support/fixtures';

test('the list of steps opens at the current step of the longest recipe', async ({
  openSeededApp,
}) => {
  const steps = Array.from({ length: RECIPE_LIMITS.stepCount }, (_, index) => `Fold ${index + 1}.`);
  const app = await openSeededApp({ recipes: [{ title: 'Puff Pastry', steps }] });
  await app.getByTestId('recipe-card').click();
  await pressButton(app, 'Start cooking');
  await app.getByRole('button', { name: 'Step 1 of' }).click();
  await app.getByRole('button', { name: 'Fold 150.' }).click();
  await expect(app.getByRole('dialog')).toBeHidden();

  await app.getByRole('button', { name: 'Step 150 of' }).click();

  await expect(app.getByRole('button', { name: 'Fold 150.' })).toBeInViewport();
});
